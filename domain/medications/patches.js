import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';

import { HOUR } from '../calendar/days.js';
import { versionRecorded } from './dose-record.js';
import { DOSE_WINDOW, wasGiven } from './slot-status.js';

// A patch's removal is an addendum to the dose that put it on. A later addendum corrects an earlier one.

// An unrecorded removal stays on the round for at least this many days after its time.
const CARRIED_DAYS = 2;

export const isAboutPatch = ({ patchRemoved }) => patchRemoved != null;

/** The addendum that says when a dose's patch was taken off, or null while it counts as on. */
export function removalOf(entry, addenda) {
  const latest = maxBy(
    addenda.filter((addendum) => addendum.medAdminId === entry.id && isAboutPatch(addendum)),
    'createdAt',
  );

  return latest?.patchRemoved ? latest : null;
}

/** When a given dose's patch is to come off, or null if its order sets no time. */
export function removalDueAt(entry, order) {
  const hours = wasGiven(entry) && versionRecorded(entry, order)?.removeAfterHours;

  return hours ? entry.givenAt + hours * HOUR : null;
}

/** 'pending', 'due' or 'overdue'. As with a dose, a removal is on time within an hour either way. */
export function removalStatus({ removeAt }, now) {
  if (now >= removeAt + DOSE_WINDOW) return 'overdue';

  return now >= removeAt - DOSE_WINDOW ? 'due' : 'pending';
}

export const hasRemovalTime = ({ versions }) => versions.some(({ removeAfterHours }) => removeAfterHours);

/** How many days back a dose of these orders can have been given whose patch is still on the round. */
export const patchReachDays = (orders) =>
  CARRIED_DAYS +
  Math.ceil(Math.max(0, ...orders.flatMap(({ versions }) => versions.map((one) => one.removeAfterHours ?? 0))) / 24);

/** The doses whose patch is not recorded as removed, each with its `removeAt`, the soonest first. */
export function patchesOn({ orders, entries, addenda }) {
  const ordersById = new Map(orders.map((order) => [order.id, order]));
  const addendaOn = groupBy(addenda, 'medAdminId');
  const patches = entries.flatMap((entry) => {
    const removeAt = ordersById.has(entry.orderId) && removalDueAt(entry, ordersById.get(entry.orderId));
    const isOn = removeAt && !removalOf(entry, addendaOn[entry.id] ?? []);

    return isOn ? { ...entry, removeAt } : [];
  });

  return sortBy(patches, 'removeAt');
}
