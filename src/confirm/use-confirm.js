import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/**
 * @typedef {object} Question
 * @property {string} title
 * @property {string} [message]
 * @property {string} [confirmLabel]
 * @property {string|null} [cancelLabel] Null leaves out the Cancel button.
 * @property {boolean} [danger]
 * @property {true|{ label?: string, hint?: string, initial?: string }} [reason] Requires a typed reason.
 * @property {{ value: *, label: string, icon?: string, variant?: string }[]} [choices] Replace the confirming button.
 */

/**
 * Gives the function that asks a question in a dialog. Its answer is `true`, the typed reason or the chosen value, and
 * `false` whenever the person backs out.
 *
 * @returns {(question: Question) => Promise<*>}
 */
export const useConfirm = () => useContext(ConfirmContext);
