import compact from 'lodash/compact.js';
import unionBy from 'lodash/unionBy.js';

import { DAY } from '../../../domain/calendar/days.js';
import { doseFlags, hadReaction } from '../../../domain/medications/dose-flags.js';
import { safeGapWithin } from '../../../domain/medications/dose-gaps.js';
import { LONGEST_REACH_DAYS } from '../../../domain/medications/dose-limits.js';
import { versionToGive } from '../../../domain/medications/dose-record.js';
import { sameValue } from '../../../domain/records/revisions.js';
import { findClientRecordsByDay, findClientRecordsSince } from '../clients/client-records.js';
import { readDrugContext } from '../drugs/same-drug.js';
import { judgeCountsAgain } from '../supplies/counts.js';
import { readReadingsTaken } from './dose-readings.js';
import { keepDoubleDoseInStep, keepNurseHoldInStep } from './double-doses.js';
import { findOpenMissedAlert, keepMissedInStep } from './missed-doses.js';
import { keepPatchInStep } from './patch-alerts.js';
import { findRecordsOnSlotDays, slotRefusal } from './slot-records.js';

const widestSafeGap = (order) => Math.max(0, ...order.versions.map((version) => safeGapWithin(order, version)));

// The doses on other days that a scheduled dose may come too close to. They are read only if the order's doses are over
// a day apart, the order has just changed, or one order for the drug has just replaced another. The usual daily dose
// reads none.
async function neighboursOf(unit, entry) {
  const order = await unit.get('medOrders', entry.orderId);
  const reach = 2 * widestSafeGap(order);
  const isWithin = (span, at) => Math.abs(entry.givenAt - at) < span;
  const isSparse = reach > DAY && 2 * safeGapWithin(order, versionToGive(order, entry)) > DAY;
  const changed = order.versions.slice(1).some(({ effectiveFrom }) => isWithin(reach, effectiveFrom));
  const ofDrug = [order, ...(order.sameDrug ?? [])];
  // The `mattersUntil` of an order that runs to its end date is up to two days past that date, hence the extra days.
  const replaced = ofDrug.length > 1 && ofDrug.some(({ mattersUntil }) => isWithin(reach + 2 * DAY, mattersUntil));

  if (!isSparse && !changed && !replaced) return [];

  const margin = Math.min(Math.ceil(reach / DAY), LONGEST_REACH_DAYS);
  const found = await findClientRecordsByDay(unit, 'medAdmins', { clientId: entry.clientId, from: entry.day, margin });

  return found.filter(({ orderId }) => (replaced ? ofDrug : [order]).some(({ id }) => id === orderId));
}

async function gather(unit, entry) {
  const { clientId, slotId, givenAt, scheduledAt } = entry;
  const [drug, holds, neighbours, omissions, readings] = await Promise.all([
    readDrugContext(unit, entry),
    findClientRecordsSince(unit, 'holds', clientId, Math.min(givenAt, scheduledAt ?? givenAt)),
    slotId ? neighboursOf(unit, entry) : [],
    slotId ? findRecordsOnSlotDays(unit, 'omissions', entry) : [],
    readReadingsTaken(unit, entry),
    slotId && findOpenMissedAlert(unit, entry),
  ]);

  return {
    ...drug,
    entries: unionBy(drug.entries, neighbours, 'id'),
    holds,
    omissions,
    readings,
    timezone: unit.agency.timezone,
  };
}

const movesSlot = ({ before, after }) =>
  ['slotId', 'scheduledAt'].some((field) => !sameValue(before[field], after[field]));

// Whether `entry` can change the flags of another entry for its drug.
function bearsOn(entry, other, order) {
  if (!other.slotId || other.orderId !== entry.orderId) return true;

  return other.slotId === entry.slotId
    ? other.status === 'refused'
    : Math.abs(other.givenAt - entry.givenAt) < widestSafeGap(order);
}

export const doseRules = {
  gather,

  refusal: (unit, change) => (change.before ? movesSlot(change) && 'notAllowed' : slotRefusal(unit, change)),

  flags: doseFlags,

  flagsWithoutParents: (entry) => (!entry.voided && hadReaction(entry) ? ['reaction'] : []),

  // A supervisor who has acknowledged "mild rash" must still hear that it now reads "throat swelling".
  raisesAgain: (flag, before, after) => flag === 'reaction' && !sameValue(before.reaction, after.reaction),

  // A double dose is about each of its entries, and a dose given against a nurse's word also about the record of that word.
  // A patch that was left on is about nobody's work.
  recordsInItem: ({ record, others = [], omission, removeAt }) =>
    removeAt ? [] : compact([omission, ...others, record]),

  async after(unit, entry, { before, gathered: { order, omissions, ...gathered }, annotate }) {
    const entries = unionBy([entry], gathered.entries, 'id');

    await keepDoubleDoseInStep(unit, entry, { order, entries });
    await keepPatchInStep(unit, entry.id);
    if (order.countedIn) await judgeCountsAgain(unit, order.id, [entry.givenAt, (before ?? entry).givenAt], annotate);

    if (entry.slotId) {
      await keepNurseHoldInStep(unit, entry.slotId, { entries, omissions });
      await keepMissedInStep(unit, entry);
      for (const omission of omissions)
        if (omission.slotId === entry.slotId) await annotate(unit, 'omissions', omission);
    }

    // A dose that arrives late can put a colleague's dose of that drug over a limit, and voiding a dose can clear that
    // flag.
    for (const other of entries)
      if (other.id !== entry.id && bearsOn(entry, other, order)) await annotate(unit, 'medAdmins', other);
  },
};
