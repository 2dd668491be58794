import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

import { addDays, DAY, instantOf, MINUTE } from '../calendar/days.js';
import { shortHash } from '../totals/short-hash.js';
import { STATUSES, toGroups, withOwnDoses } from './dose-groups.js';
import { followUpAt, openFollowUps } from './follow-ups.js';
import { isAsNeededOn, recordersOf, roundSlots, slotChangeTimes } from './round.js';
import { chartSlots, statusOf } from './slot-status.js';

/** Tells an order from its client's other orders, in a quarter of the length of its id. */
export const orderCode = (orderId) => shortHash(orderId) % 10_000_000;

const live = () => ({ current: true });
const daysAround = ({ day }) => ({ from: addDays(day, -1), to: addDays(day, 1) });

// The statuses that `statusAt` gives through the day, looking at midnight and at each of `instants`.
function timelineOf(statusAt, instants, { midnight, end }) {
  const timeline = [];

  for (const at of [midnight, ...sortBy(instants.filter((one) => one > midnight && one < end))]) {
    const status = STATUSES.indexOf(statusAt(at));

    if (status !== (timeline.at(-1) ?? 0)) timeline.push((at - midnight) / MINUTE, status);
  }

  return timeline;
}

function count({ clients: [client], orders, holds, entries, omissions, addenda }, { day, timezone }) {
  if (!client) return null;

  const { from, to } = daysAround({ day });
  const [midnight, end] = [day, to].map((one) => instantOf(one, '00:00', timezone));
  const dose = (at, { orderId }, statusAt, instants, ...recorded) => ({
    order: orderCode(orderId),
    fate: [(at - midnight) / MINUTE, timelineOf(statusAt, instants, { midnight, end }), ...recorded],
  });
  const entryDose = (entry, ...when) => dose(entry.givenAt, entry, ...when, [entry.userId], [entry.id, entry.day, 1]);

  function slotDose(slot) {
    const isShown = (now) => roundSlots([slot], { now, today: day, midnight, orders, timezone }).length > 0;
    const { entry } = slot;
    const recorded = entry ? [uniq(recordersOf(slot)).sort()] : [];

    if (entry?.status === 'refused') recorded.push([entry.id, entry.day]);

    return dose(
      slot.scheduledAt,
      slot,
      (now) => (isShown(now) ? statusOf(slot, now) : null),
      slotChangeTimes(slot),
      ...recorded,
    );
  }

  function followUpDose(entry) {
    const [opens, closes] = [followUpAt(entry), entry.givenAt + DAY];

    return entryDose(entry, (now) => (now >= opens && now < closes ? 'followUp' : null), [opens, closes]);
  }

  const doses = [
    ...chartSlots({ client, orders, holds, entries, omissions, from, to, timezone }).map(slotDose),
    ...entries.filter((entry) => isAsNeededOn(day, entry)).map((entry) => entryDose(entry, () => entry.status, [])),
    ...openFollowUps(entries, addenda, midnight).map(followUpDose),
  ].filter(({ fate: [, timeline] }) => timeline.length > 0);

  return toGroups(doses);
}

/** @type {import('../totals/kinds.js').Kind} */
export const doseTotals = {
  by: 'clientId',
  reads: {
    clients: ['clients'],
    orders: ['medOrders', live],
    holds: ['holds', live],
    entries: ['medAdmins', daysAround],
    omissions: ['omissions', daysAround],
    addenda: ['addenda', daysAround],
  },
  count,
  layOver: withOwnDoses,
};

/**
 * @typedef {object} CountedDose A dose as the totals know it.
 * @property {string} id
 * @property {string} clientId
 * @property {number} orderCode
 * @property {number} [scheduledAt]
 * @property {number} [givenAt] In place of `scheduledAt`, for an as-needed dose.
 * @property {string} status A slot's status, or 'followUp' for an as-needed dose whose effect is due to be recorded.
 * @property {string[]} [workerIds] Who recorded it.
 * @property {{ id: string, day: string }} [entry] The entry of an as-needed dose, a follow-up or a refusal.
 */

// The places in a DoseGroup. The loops below run for every group in the agency, where destructuring is slow.
const [AT, TIMELINE, ORDERS, WORKERS, ENTRY] = [0, 1, 2, 3, 4];

// Calls `visit(status, group, clientId)` for each group that is on the round at `now`. With a `worker`, only her own entries
// and her clients' unrecorded doses are.
function visitGroups(parts, { now, midnight, worker }, visit) {
  const minute = (now - midnight) / MINUTE;
  const served = new Set(worker?.clientIds);

  parts.forEach((groups, clientId) =>
    groups.forEach((group) => {
      const timeline = group[TIMELINE];
      let status = null;

      for (let index = 0; index < timeline.length && timeline[index] <= minute; index += 2)
        status = STATUSES[timeline[index + 1]];
      if (status && (!worker || (group[WORKERS]?.includes(worker.id) ?? served.has(clientId))))
        visit(status, group, clientId);
    }),
  );
}

/**
 * How many doses have each status at `now`.
 *
 * @param {Map<string, import('./dose-groups.js').DoseGroup[]>} parts
 * @param {{ now: number, midnight: number, worker?: object }} view
 */
export function countDoses(parts, view) {
  const counts = Object.fromEntries(STATUSES.slice(1).map((status) => [status, 0]));

  visitGroups(parts, view, (status, group) => (counts[status] += group[ORDERS].length));

  return counts;
}

/**
 * The doses behind `countDoses` for which `isWanted(status, clientId)` is true.
 *
 * @returns {CountedDose[]}
 */
export function listDoses(parts, view, isWanted) {
  const doses = [];

  visitGroups(parts, view, (status, group, clientId) => {
    if (!isWanted(status, clientId)) return;

    const at = view.midnight + Math.round(group[AT] * MINUTE);
    const [id, day, asNeeded] = group[ENTRY] ?? [];

    group[ORDERS].forEach((code, index) =>
      doses.push({
        id: id ?? `${clientId}/${code}/${at}/${index}`,
        clientId,
        orderCode: code,
        status,
        scheduledAt: asNeeded ? undefined : at,
        givenAt: asNeeded ? at : undefined,
        workerIds: group[WORKERS],
        entry: id && { id, day },
      }),
    );
  });

  return doses;
}

/** Every instant at which a dose changes its status by time alone. */
export function doseChangeTimes(parts, midnight) {
  const minutes = new Set();

  parts.forEach((groups) =>
    groups.forEach((group) => {
      for (let index = 0; index < group[TIMELINE].length; index += 2) minutes.add(group[TIMELINE][index]);
    }),
  );

  return [...minutes].map((minute) => midnight + Math.round(minute * MINUTE));
}
