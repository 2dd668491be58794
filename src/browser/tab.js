import { onWindow } from './events.js';

/** The browser tab. `setUnsent` is the function of that name from openDeskStorage. */
export const createTab = (setUnsent) => ({
  setTitle: (title) => void (document.title = title),
  setUnsent,

  // The browser asks in its own words. Gives the function that ends it.
  warnBeforeClosing: () => onWindow(['beforeunload'], (event) => event.preventDefault()),
});
