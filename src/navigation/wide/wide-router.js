import { StackRouter } from '@react-navigation/native';

import { LISTS } from './lists.js';

const LEAVES_THE_DETAIL = ['NAVIGATE', 'PUSH', 'GO_BACK'];

// A list can be used while its detail is open. What it opens then takes the detail's place.
function withoutDetail(state, { type, source }) {
  const index = state.routes.findIndex(({ key, name }) => key === source && LISTS[name]);

  return index >= 0 && LEAVES_THE_DETAIL.includes(type)
    ? { ...state, index, routes: state.routes.slice(0, index + 1) }
    : state;
}

/** The wide layout's stack, whose lowest route is the page chosen in the side menu. */
export function WideRouter(options) {
  const stack = StackRouter(options);

  return {
    ...stack,
    getStateForAction: (state, action, config) => stack.getStateForAction(withoutDetail(state, action), action, config),
  };
}
