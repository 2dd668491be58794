import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/**
 * Gives `await confirm({ title, message, confirmLabel, cancelLabel, danger, reason, choices })`. The answer is `true`,
 * the typed reason or the chosen value, and `false` whenever the person backs out.
 */
export const useConfirm = () => useContext(ConfirmContext);
