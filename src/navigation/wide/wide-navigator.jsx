import { createNavigatorFactory, useNavigationBuilder } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { RenewalGate } from '#src/app/sign-in/renewal-gate.jsx';
import { useStableCallback } from '#src/hooks/use-stable-callback.js';
import { widths } from '#src/theme/tokens.js';

import { LISTS } from './lists.js';
import { NoDetail, Pane } from './pane.jsx';
import { SideMenu } from './side-menu.jsx';
import { WideRouter } from './wide-router.js';

/**
 * A side menu, and beside it the top screen of a stack. A list stays in view beside what was opened from it.
 *
 * @param {{ menu: import('../menu.js').MenuItem[] }} props And those of any navigator.
 */
function WideNavigator({ menu, ...options }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(WideRouter, options);
  const { routes, index: top } = state;
  const pageIndex = routes.map(({ name }) => menu.some((item) => item.name === name)).lastIndexOf(true);
  const page = routes[pageIndex];
  const isSplit = width >= widths.twoPanes && page?.name in LISTS && !descriptors[routes[top].key].options.fullWidth;

  // The page that is already open keeps its search and its place.
  const open = useStableCallback(({ name, params }) =>
    navigation.reset({ routes: [routes[0].name === name ? routes[0] : { name, params }] }),
  );

  return (
    <NavigationContent>
      <RenewalGate mayAsk={top === 0}>
        <View style={styles.row}>
          <SideMenu current={page?.name} items={menu} onOpen={open} />
          <SafeAreaInsetsContext value={{ ...insets, left: 0 }}>
            <View role="main" style={styles.row}>
              {routes.map((route, index) => {
                const isList = isSplit && index === pageIndex;

                return (
                  <Pane
                    key={route.key}
                    detailParams={isList ? routes[index + 1]?.params : undefined}
                    isFirst={index === 0}
                    isList={isList}
                    isTop={index === top}
                  >
                    {descriptors[route.key].render()}
                  </Pane>
                );
              })}
              {isSplit && top === pageIndex ? <NoDetail {...LISTS[page.name]} /> : null}
            </View>
          </SafeAreaInsetsContext>
        </View>
      </RenewalGate>
    </NavigationContent>
  );
}

export const createWideNavigator = createNavigatorFactory(WideNavigator);

const useStyles = makeStyles(({ colors }) => ({
  row: { backgroundColor: colors.page, flex: 1, flexDirection: 'row' },
}));
