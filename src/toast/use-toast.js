import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/**
 * Gives the function that shows a brief message, in place of any that is showing. `onUndo` adds an Undo button.
 *
 * @returns {(message: string, options?: { tone?: 'danger', onUndo?: Function }) => void}
 */
export const useToast = () => useContext(ToastContext);
