import { limitsFor, readingFlags } from '../../../domain/readings/reading-limits.js';
import { measuresOf, VALUE_FIELDS } from '../../../domain/readings/reading-types.js';
import { reflagRecordsOfReading } from '../medications/dose-readings.js';
import { checkBowelGap } from './bowel-alerts.js';

export const readingServerRules = {
  readings: {
    gather: (unit, { clientId }) => unit.get('clients', clientId),
    stamp: ({ readingType }, client, { before }) => (before ? {} : { limitsOnArrival: limitsFor(client, readingType) }),
    flags: readingFlags,
    flagsWithoutParents: readingFlags,
    raisesAgain: (flag, before, after) =>
      flag === 'outsideLimits' && VALUE_FIELDS[after.readingType].some((field) => before[field] !== after[field]),
    isRetracted: ({ voided }) => voided,

    async after(unit, reading, { before, gathered: client, annotate }) {
      const { readingType } = reading;

      if (before && measuresOf(readingType).length > 0) await reflagRecordsOfReading(unit, reading, annotate);
      // A new bowel movement matters only if it may end a gap that is in Review. A changed or voided one may also open a gap.
      if (readingType === 'bowel' && (before || client.bowelAlertId)) await checkBowelGap(unit, client.id);
    },
  },
};
