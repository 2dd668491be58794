import { needsReading } from './reading-rules.js';

// Release 1.0.0 does not know that an order can need a reading, but it shows the order's instructions. This line therefore opens
// the stored instructions of such an order. Stored orders hold these exact words, so they must not change.
const UPDATE_FIRST =
  'STOP: this dose depends on a reading. Update Porchlight or call the nurse before giving it. ' +
  'ALTO: esta dosis depende de una medición. Actualice Porchlight o llame a enfermería antes de darla.';

/** The `instructions` to store for a version whose own are the supervisor's words. */
export const storedInstructions = (version) =>
  needsReading(version) ? [UPDATE_FIRST, version.instructions].filter(Boolean).join('\n') : version.instructions;

/** A stored version's instructions as the supervisor wrote them, or null. */
export const instructionsOf = ({ instructions }) => instructions?.replace(UPDATE_FIRST, '').trim() || null;
