import { noteRecounts } from './totals/note-recounts.js';

/**
 * What the subjects add to every transaction, once its own work is done. It is apart from server-rules.js because
 * records/unit-of-work.js imports it, and the subjects' rules import that.
 *
 * @type {(unit: import('./records/unit-of-work.js').Unit) => Promise<void>}
 */
export const afterWork = noteRecounts;
