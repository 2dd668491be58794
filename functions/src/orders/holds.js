import { DOSE_WINDOW } from '../../../domain/medications/slot-status.js';
import { holdPeriods, needsSupervisor } from '../../../domain/orders/holds.js';
import { isSupervisor } from '../../../domain/records/access.js';
import { OPEN_ENDED } from '../../../domain/records/matters-until.js';
import { changesMoreThanVoiding, stillCounts } from '../../../domain/records/voiding.js';
import { closeExplainedAlerts, resweep } from '../medications/missed-doses.js';
import { reflagDosesSince } from '../medications/reflag-doses.js';

// Sets a hold's `mattersUntil` to its end. That is never later than its endings' own, so a query that finds the hold
// finds them too.
async function storeHoldEnd(unit, holdId, annotate) {
  const [hold, endings] = await Promise.all([
    unit.get('holds', holdId),
    unit.find('holds', [['endsHoldId', '==', holdId]]),
  ]);

  for (const { until } of holdPeriods([hold, ...endings]))
    await annotate(unit, 'holds', hold, { mattersUntil: Math.min(until, OPEN_ENDED) });
}

export const holdRules = {
  async refusal(unit, { before, after: hold, user }) {
    // An ending cannot be voided, because the absence would then cover past doses again with no flag. The worker marks
    // the client away again instead.
    if (before && (hold.endsHoldId || changesMoreThanVoiding({ before, after: hold }))) return 'notAllowed';

    const ended = hold.endsHoldId && (await unit.get('holds', hold.endsHoldId));

    return !isSupervisor(user) && needsSupervisor(hold, ended) && 'notAllowed';
  },

  // An absence that is dated back clears missed doses from Review, so the absence goes to Review in their place. The
  // delay is measured to its arrival, since a phone could give any `createdAt`.
  flags: (hold) =>
    hold.kind === 'away' && stillCounts(hold) && hold.firstReceivedAt - hold.startAt > DOSE_WINDOW
      ? ['awayDatedBack']
      : [],

  waitingFlags: (hold) => (hold.kind === 'hold' && stillCounts(hold) ? ['stopWaiting'] : []),

  // An ending that arrives late matters until its arrival. Otherwise its phone would drop the ending before hearing
  // that the hold is over, and would show the hold as open.
  stamp: (hold, gathered, { now }) => {
    if (!stillCounts(hold)) return { mattersUntil: now };

    return { mattersUntil: hold.endsHoldId ? Math.max(hold.startAt, now) : (hold.endAt ?? OPEN_ENDED) };
  },

  // A hold is often entered after it began, and an ending after the client came back.
  async after(unit, hold, { annotate }) {
    const { id, clientId, orderId, endsHoldId, startAt } = hold;

    await storeHoldEnd(unit, endsHoldId ?? id, annotate);

    if (endsHoldId || !stillCounts(hold)) {
      const lifted = endsHoldId ? await unit.get('holds', endsHoldId) : hold;
      const from = Math.max(startAt, lifted.startAt) - DOSE_WINDOW;

      await resweep(unit, { clientId, from, until: lifted.endAt ?? Infinity });
    } else {
      await closeExplainedAlerts(unit, clientId, startAt);
    }

    await reflagDosesSince(unit, { clientId, orderId, since: startAt, annotate });
  },
};
