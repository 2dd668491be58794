import { onWindow } from './events.js';

// Ctrl+1 and the like belong to the browser.
export const keyboard = {
  subscribe: (listener) =>
    onWindow(['keydown'], ({ key, altKey, ctrlKey, metaKey }) => altKey || ctrlKey || metaKey || listener(key), {
      capture: true,
    }),
};
