import { NavigationContainer } from '@react-navigation/native';
import { useContext, useMemo } from 'react';

import { guardScreen } from '#src/errors/error-boundary.jsx';
import { useServices } from '#src/hooks/use-services.js';

import { menuOf } from '../menu.js';
import { ScreensContext } from '../screens-context.js';
import { createWideNavigator } from './wide-navigator.jsx';

const Wide = createWideNavigator();

/** Every screen in the wide layout. It takes NavigationContainer's props. */
export function WideScreens(container) {
  const { deskLayout } = useServices();
  const screens = useContext(ScreensContext);
  const menu = useMemo(() => menuOf(screens, { onDesk: Boolean(deskLayout) }), [screens, deskLayout]);
  const pages = useMemo(() => screens.filter(({ profileTab }) => !profileTab), [screens]);
  const Container = deskLayout?.Container ?? NavigationContainer;

  return (
    <Container {...container} menu={menu} pages={pages}>
      <Wide.Navigator
        initialRouteName={menu[0].name}
        menu={menu}
        screenLayout={deskLayout?.screenLayout ?? guardScreen}
      >
        {pages.map(({ name, component, fullWidth }) => (
          <Wide.Screen key={name} component={component} name={name} options={{ fullWidth }} />
        ))}
      </Wide.Navigator>
    </Container>
  );
}
