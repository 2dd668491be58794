/**
 * @typedef {object} Verdict The server's answer to one outbox item.
 * @property {string} status 'applied', 'conflict', 'refused' or `NEEDS_APPROVAL`.
 * @property {string} [cause] Why it was not applied.
 * @property {object} [changes] The fields to write or to set aside. For a new record, all of it.
 * @property {object} [superseded] The values of an applied edit that a later edit had already replaced.
 */

/** The status of a change that waits for a supervisor's approval, as stored data and the server's answers spell it. */
export const NEEDS_APPROVAL = 'held';

export const applied = (changes) => ({ status: 'applied', changes });
export const inConflict = (changes) => ({ status: 'conflict', cause: 'stale', changes });
export const needsApproval = (cause, changes) => ({ status: NEEDS_APPROVAL, cause, changes });
export const refused = (cause) => ({ status: 'refused', cause });
