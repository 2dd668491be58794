import pick from 'lodash/pick.js';

import { care } from '../records/rows.js';
import { VALUE_FIELDS } from './reading-types.js';
import { readingSchema } from './schemas.js';

export const readingEntities = {
  readings: {
    ...care,
    schema: readingSchema,
    sinceFormat: 2,
    datedBy: ['at'],
    happenedAt: 'at',
    movesDay: true,
    // Two merged corrections could make a blood pressure that nobody measured.
    edits: 'kept',
    history: true,
    // A reading carries the limits of its type, so one of the wrong type is voided and entered again.
    refusal: ({ before, after }) => (before && before.readingType !== after.readingType ? 'malformed' : null),
    period: 'week',
    splitBy: 'client',
    describe: (reading) => ({
      at: reading.at,
      reading: pick(reading, 'readingType', VALUE_FIELDS[reading.readingType]),
    }),
  },
};
