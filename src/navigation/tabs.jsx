import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';

import { Column } from '#src/components/layout/column.jsx';
import { guardScreen } from '#src/errors/error-boundary.jsx';
import { useWide } from '#src/hooks/use-wide.js';

import { ScreensContext } from './screens-context.js';
import { TabBar } from './tab-bar.jsx';
import { TopTabBar } from './top-tab-bar.jsx';

const Tab = createBottomTabNavigator();
// No navigator uses freezeOnBlur: after quick changes of screen, react-native-screens can leave the wrong one showing.
const OPTIONS = { headerShown: false };
const WIDE_OPTIONS = { ...OPTIONS, tabBarPosition: 'top' };

const sceneLayout = (screen) => <Scene>{guardScreen(screen)}</Scene>;

export function MainTabs() {
  return <Tabs backBehavior="firstRoute" kind="tab" />;
}

/** The tabs of a client's profile. Back leaves the profile from whichever tab is open. */
export function ProfileTabs({ clientId }) {
  return <Tabs key={clientId} backBehavior="none" kind="profileTab" params={{ clientId }} />;
}

function Tabs({ kind, params, backBehavior }) {
  const screens = useContext(ScreensContext).filter((screen) => screen[kind]);
  const isWide = useWide();
  const Bar = isWide ? TopTabBar : TabBar;
  const tabs = Object.fromEntries(screens.map((screen) => [screen.name, screen[kind]]));

  if (!screens.length) return null;

  return (
    <Tab.Navigator
      backBehavior={backBehavior}
      screenLayout={sceneLayout}
      screenOptions={isWide ? WIDE_OPTIONS : OPTIONS}
      tabBar={(bar) => <Bar {...bar} tabs={tabs} />}
    >
      {screens.map(({ name, component }) => (
        <Tab.Screen key={name} component={component} initialParams={params} name={name} />
      ))}
    </Tab.Navigator>
  );
}

// A hidden tab stays mounted. The navigator hides it from screen readers, and `inert` keeps a browser's keyboard focus
// out too.
function Scene({ children }) {
  const focused = useIsFocused();

  return (
    <Column grow inert={!focused}>
      {children}
    </Column>
  );
}
