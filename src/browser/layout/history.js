// Keeps the browser's history and the stack of screens in step. React Navigation's own linking has one entry for each
// screen in the stack, so its Back could not return to a page that the side menu has replaced.
import { getFocusedRouteNameFromRoute, StackActions } from '@react-navigation/native';

import { addressOf, routeAt, stackAt } from './addresses.js';

/**
 * @typedef {object} HistoryEntry What `history.state` holds. It outlives a reload, and has no more than addresses do.
 * @property {{ key: string, address: string }[]} stack
 * @property {string} [before] The keys of the entry that Back leads to.
 */

const keysOf = (stack) => stack.map(({ key }) => key).join();
const basePath = () => new URL(document.querySelector('base')?.href ?? location.origin).pathname;

const savedRoute = (route) => ({
  key: route.key,
  address: addressOf({ ...route, params: { ...route.params, screen: getFocusedRouteNameFromRoute(route) } }),
});

/** The routes that the browser's present entry stands for. `names` and `menu` are as for `stackAt`. */
export function currentStack(names, menu) {
  const saved = history.state?.stack?.map(({ key, address }) => ({ key, ...routeAt(address, names) }));

  return saved?.every(({ name }) => name)
    ? saved
    : stackAt(location.pathname.slice(basePath().length) + location.search, names, menu);
}

/** Follows the screens with the address, and Back and Forward with the screens, until the function it gives is called. */
export function followHistory(navigation, names, menu) {
  let isSteppingBack = false;

  function writeAddress({ inPlace = false } = {}) {
    if (isSteppingBack) return;

    const stack = navigation.getRootState().routes.map(savedRoute);
    const { stack: shown = stack, before } = history.state ?? {};
    const url = basePath() + stack.at(-1).address;
    // A saved form that gave way to its record, or one detail to the next, is not somewhere to go back to.
    const swapsTop = stack.length > 1 && keysOf(stack.slice(0, -1)) === keysOf(shown.slice(0, -1));

    if (inPlace || swapsTop || keysOf(stack) === keysOf(shown)) history.replaceState({ stack, before }, '', url);
    else if (keysOf(stack) !== before) history.pushState({ stack, before: keysOf(shown) }, '', url);
    else {
      isSteppingBack = true;
      history.back();
    }
  }

  function showEntry() {
    if (!isSteppingBack) {
      const open = navigation.getRootState().routes;
      const routes = currentStack(names, menu).map((route) => open.find(({ key }) => key === route.key) ?? route);
      const closesTop = routes.length === open.length - 1 && keysOf(routes) === keysOf(open.slice(0, -1));

      // A form repeats the action once its question is answered. A reset would by then carry old copies of the screens.
      if (closesTop) navigation.dispatch(StackActions.pop());
      else navigation.resetRoot({ routes });
    }

    isSteppingBack = false;
    // A form with unsaved changes stays while it asks about them, and so gets its address back.
    writeAddress();
  }

  const stopListening = navigation.addListener('state', () => writeAddress());

  writeAddress({ inPlace: true });
  addEventListener('popstate', showEntry);

  return () => {
    stopListening();
    removeEventListener('popstate', showEntry);
  };
}
