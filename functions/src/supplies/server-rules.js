import { changesMoreThanVoiding } from '../../../domain/records/voiding.js';
import { supplyFlags } from '../../../domain/supplies/count-results.js';
import { isAboutWaste } from '../../../domain/supplies/witnesses.js';
import { judgeCount, judgeCountsAgain } from './counts.js';
import { judgeWaste, judgeWasteAgain } from './waste.js';

export const supplyServerRules = {
  supplyEntries: {
    // A worker sees the balance once she has counted, so her figure cannot be changed to fit it.
    refusal: (unit, change) => change.before && changesMoreThanVoiding(change) && 'notAllowed',
    gather: (unit, entry) => (isAboutWaste(entry) ? judgeWaste : judgeCount)(unit, entry),
    stamp: (entry, result) => result,
    flags: (entry, result) => supplyFlags({ ...entry, ...result }),
    isRetracted: ({ voided }) => voided,

    async after(unit, entry, { annotate }) {
      await judgeCountsAgain(unit, entry.orderId, [entry.at], annotate);
      if (isAboutWaste(entry)) await judgeWasteAgain(unit, entry, annotate);
    },

    async afterDecision(unit, { recordId, flags, resolution }, { annotate }) {
      const { decision, reason: note, authorName, at } = resolution;
      const settles = decision !== 'keep' && flags?.includes('countDiffers');
      const count = settles && (await unit.get('supplyEntries', recordId));

      return count ? annotate(unit, 'supplyEntries', count, { settlement: { at, authorName, note } }) : null;
    },
  },
};
