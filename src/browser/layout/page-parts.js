// Finds the parts of the page by the `dataSet` that Pane, SideMenu, RecordList, FormScreen and ConfirmDialog give them.

export const CONTROL = ':is(button, [role=button]):not([disabled])';

export const isShown = (element) => Boolean(element?.isConnected) && element.checkVisibility();
export const shownIn = (parent, selector) => [...parent.querySelectorAll(selector)].filter(isShown);
export const topPane = () => document.querySelector('[data-pane=top]');
export const openDialog = () => [...document.querySelectorAll('[aria-modal]')].at(-1);

/** Each row's first control. */
export const rowsOf = (pane) => shownIn(pane, '[data-row]').flatMap((row) => row.querySelector(CONTROL) ?? []);
