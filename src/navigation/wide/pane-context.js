import { createContext } from 'react';

/**
 * @typedef {object} Pane Where the wide layout shows a screen.
 * @property {boolean} isFirst Nothing lies under the screen, so it has no Back.
 * @property {boolean} isList The screen is the narrow list beside a detail.
 * @property {object} [detailParams] For a list, the params of the route that it opened.
 */

/** @type {React.Context<Pane|null>} Null on a phone, and on the sign-in and lock screens. */
export const PaneContext = createContext(null);
