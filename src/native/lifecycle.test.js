import { AppState } from 'react-native';

import { lifecycle } from './lifecycle.js';

test('passes on the three states that the app knows, until it is ended', () => {
  const seen = [];
  const stop = lifecycle.subscribe((state) => seen.push(state));
  const { lastCall, results } = AppState.addEventListener.mock;

  ['inactive', 'background', 'unknown', 'active'].forEach(lastCall[1]);
  stop();

  expect(seen).toEqual(['inactive', 'background', 'active']);
  expect(results[0].value.remove).toHaveBeenCalledTimes(1);
});
