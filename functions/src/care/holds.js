import { isSupervisor } from '../../../domain/access.js';
import { holdAt, holdPeriods, needsSupervisor } from '../../../domain/holds.js';
import { OPEN_ENDED } from '../../../domain/matters-until.js';
import { DOSE_WINDOW } from '../../../domain/slot-status.js';
import { ofClientSince, reflagDosesSince } from './dose-records.js';
import { closeAlert, resweep } from './missed-doses.js';

// A hold never matters for longer than its endings do, so a query that finds it finds them too.
async function noteEnd(unit, holdId, annotate) {
  const [hold, endings] = await Promise.all([
    unit.get('holds', holdId),
    unit.find('holds', [['endsHoldId', '==', holdId]]),
  ]);

  for (const { until } of holdPeriods([hold, ...endings]))
    await annotate(unit, 'holds', hold, { mattersUntil: Math.min(until, OPEN_ENDED) });
}

async function closeExplained(unit, clientId, since) {
  const [holds, alerts] = await Promise.all([
    ofClientSince(unit, 'holds', clientId, since),
    unit.find('alerts', [
      ['clientId', '==', clientId],
      ['entity', '==', 'medOrders'],
      ['status', '==', 'open'],
    ]),
  ]);
  const periods = holdPeriods(holds);

  for (const alert of alerts) {
    if (alert.slot && holdAt(periods, { clientId, orderId: alert.recordId }, alert.slot.scheduledAt))
      closeAlert(unit, alert);
  }
}

export const holdRules = {
  async refusal(unit, { after: hold, user }) {
    const ended = hold.endsHoldId && (await unit.get('holds', hold.endsHoldId));

    return !isSupervisor(user) && needsSupervisor(hold, ended) && 'notAllowed';
  },

  // An absence that is dated back clears missed doses from Review, so it goes there in their place.
  flags: ({ kind, startAt, createdAt }) =>
    kind === 'away' && createdAt - startAt > DOSE_WINDOW ? ['awayDatedBack'] : [],

  // An ending that arrives late is live at first, since its phone hears only afterwards that the hold no longer is.
  stamp: ({ endsHoldId, startAt, endAt }, gathered, { now }) => ({
    mattersUntil: endsHoldId ? Math.max(startAt, now) : (endAt ?? OPEN_ENDED),
  }),

  // A hold is often entered after it began, and an ending after the client came back.
  async after(unit, { id, clientId, orderId, endsHoldId, startAt }, { annotate }) {
    await noteEnd(unit, endsHoldId ?? id, annotate);

    if (endsHoldId) {
      const ended = await unit.get('holds', endsHoldId);

      await resweep(unit, { clientId, from: Math.max(startAt, ended.startAt), until: ended.endAt ?? Infinity });
    } else {
      await closeExplained(unit, clientId, startAt);
    }

    await reflagDosesSince(unit, { clientId, orderId, since: startAt, annotate });
  },
};
