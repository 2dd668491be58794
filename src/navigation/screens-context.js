import { createContext } from 'react';

// The screens that this person may open. The client profile is one of them, so its tabs cannot import the list.
export const ScreensContext = createContext([]);
