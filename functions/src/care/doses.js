import { doseFlags } from '../../../domain/dose-flags.js';
import { limitReachDays } from '../../../domain/dose-limits.js';
import { sameValue } from '../../../domain/revisions.js';
import { ordersOfDrug } from '../../../domain/same-drug.js';
import { stands } from '../../../domain/slot-status.js';
import { ofClient, ofClientDays } from './dose-records.js';
import { keepDoubleDoseInStep } from './double-doses.js';
import { holdsReaching } from './holds.js';
import { closeAlert, missedAlertOf, resweep } from './missed-doses.js';

const crossedMidnight = ({ versions }) => versions.some(({ dayShifts }) => dayShifts?.some(Boolean));

async function gather(unit, { clientId, orderId, slotId, day, givenAt }) {
  const [all, holds, missedAlert] = await Promise.all([
    ofClient(unit, 'medOrders', clientId),
    holdsReaching(unit, clientId, givenAt),
    slotId && missedAlertOf(unit, slotId),
    ofClientDays(unit, 'medAdmins', { clientId, from: day }),
  ]);
  const order = all.find(({ id }) => id === orderId);
  const orders = ordersOfDrug(order, all);
  const margin = Math.max(limitReachDays(orders), Number(crossedMidnight(order)));
  const nearby = await ofClientDays(unit, 'medAdmins', { clientId, from: day, margin });
  const entries = nearby.filter((entry) => orders.some(({ id }) => id === entry.orderId));

  return { order, orders, holds, entries, missedAlert, timezone: unit.agency.timezone };
}

async function keepMissedInStep(unit, record) {
  const { clientId, slotId, scheduledAt } = record;

  if (stands(record)) closeAlert(unit, await missedAlertOf(unit, slotId));
  else await resweep(unit, { clientId, from: scheduledAt, until: scheduledAt + 1 });
}

export const doseRules = {
  gather,

  refusal: (unit, { before, after }) =>
    before && ['slotId', 'scheduledAt'].some((field) => !sameValue(before[field], after[field])) && 'notAllowed',

  flags: doseFlags,

  async after(unit, entry, { annotate }) {
    const { entries } = await gather(unit, entry);

    if (entry.slotId) {
      await keepDoubleDoseInStep(unit, entry.slotId, entries);
      await keepMissedInStep(unit, entry);
    }

    // A dose that arrives late can put a colleague's dose of that drug over a limit, and a voided one can clear it.
    for (const other of entries)
      if (other.slotId ? other.orderId !== entry.orderId : other.id !== entry.id)
        await annotate(unit, 'medAdmins', other);
  },
};

export const omissionRules = {
  gather: (unit, { slotId }) => missedAlertOf(unit, slotId),

  flags: () => ['omittedDose'],

  after: keepMissedInStep,
};
