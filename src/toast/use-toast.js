import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Gives `toast(message, { tone: 'success' | 'danger', onUndo })`. A new toast replaces the one showing. */
export const useToast = () => useContext(ToastContext);
