import { onWindow } from './events.js';

// A hidden tab goes on syncing, so that an urgent item reaches it. The desk is therefore always active. It says so again when
// the tab is shown, hidden, focused or about to close, which makes listeners check the time and store their drafts.
export const lifecycle = {
  current: () => 'active',
  subscribe: (listener) => onWindow(['visibilitychange', 'focus', 'beforeunload'], () => listener('active')),
};
