import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { followFocus } from './focus.js';
import { currentStack, followHistory } from './history.js';
import { followKeyboard } from './keyboard.js';

/** A NavigationContainer that opens at the browser's address, and follows its history and its keyboard. */
export function DeskContainer({ pages, menu, ref: navigation, ...container }) {
  const names = useMemo(() => pages.map(({ name }) => name), [pages]);
  const [initialState] = useState(() => ({ routes: currentStack(names, menu) }));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => (isReady ? followHistory(navigation, names, menu) : undefined), [isReady, navigation, names, menu]);
  useEffect(() => followKeyboard(navigation), [navigation]);
  useEffect(followFocus, []);

  return (
    <NavigationContainer ref={navigation} {...container} initialState={initialState} onReady={() => setIsReady(true)} />
  );
}
