import { amountVaries } from './ordered-amounts.js';
import { needsReading } from './reading-rules.js';

// Release 1.0.0 cannot show all of some orders, but it shows their instructions. These lines therefore open the stored
// instructions of such an order. Stored orders hold these exact words, so they must not change.
const WARNINGS = [
  {
    applies: needsReading,
    line:
      'STOP: this dose depends on a reading. Update Porchlight or call the nurse before giving it. ' +
      'ALTO: esta dosis depende de una medición. Actualice Porchlight o llame a enfermería antes de darla.',
  },
  {
    applies: (version) => amountVaries(version) || version.monthDay,
    line:
      'STOP: this app cannot show this order’s amounts, days or times. Update Porchlight or call the nurse. ' +
      'ALTO: esta app no puede mostrar las cantidades, los días ni las horas de esta orden. Actualice Porchlight o llame a enfermería.',
  },
  {
    applies: ({ givenBy }) => givenBy,
    line:
      'STOP: the family or the client gives some of these doses. Update Porchlight or call the nurse before giving one. ' +
      'ALTO: la familia o el cliente da algunas de estas dosis. Actualice Porchlight o llame a enfermería antes de dar una.',
  },
];

/** The `instructions` to store for a version whose own are the supervisor's words. */
export function storedInstructions(version) {
  const lines = WARNINGS.filter(({ applies }) => applies(version)).map(({ line }) => line);

  return lines.length > 0 ? [...lines, version.instructions].filter(Boolean).join('\n') : version.instructions;
}

/** A stored version's instructions as the supervisor wrote them, or null. */
export const instructionsOf = ({ instructions }) =>
  WARNINGS.reduce((text, { line }) => text.replace(line, ''), instructions ?? '').trim() || null;
