import { createContext, useContext } from 'react';

export const PageColumnContext = createContext(null);

/**
 * The style that centres a view in its Screen's column, with the page's side margins as padding. It is null on a phone,
 * where a page has the whole width.
 */
export const usePageColumn = () => useContext(PageColumnContext);
