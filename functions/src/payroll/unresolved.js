import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import groupBy from 'lodash/groupBy.js';
import map from 'lodash/map.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

import { dayOf } from '../../../domain/calendar/days.js';
import { overtimeDaysFor } from '../../../domain/pay/overtime.js';
import { unconfirmedTrips } from '../../../domain/pay/trips.js';
import { unresolvedEntries } from '../../../domain/pay/unresolved-entries.js';
import { changedBeforeFirstPeriod } from '../../../domain/payroll/late-changes.js';
import { firstPayDay } from '../../../domain/payroll/pay-periods.js';
import { MOST_IN_VALUES } from '../../../domain/records/query.js';
import { isNoClockIn } from '../../../domain/shifts/no-clock-in.js';
import { visitSpan } from '../../../domain/visits/visit-span.js';
import { unresolvedIn } from '../visits/reports/unresolved.js';

/**
 * @typedef {object} Unresolved Something that may still change what a period pays a worker.
 * @property {string} id
 * @property {string[]} causes Review flags, or 'open', 'travel' or 'beforeFirstPeriod'.
 * @property {string} userId
 * @property {string} day
 * @property {?string} [clientName]
 * @property {string[]} recordIds The records whose Review items settle it.
 * @property {{ entity: string, subject: object }} [opens] The record to open if Review has no item for it.
 * @property {number} [trips] How many trips she has not confirmed, from `day` to `lastDay`.
 * @property {string} [lastDay]
 */

const opening = (entity, { id, day, deleted }) => ({ entity, subject: { id, day, removed: Boolean(deleted) } });

// What was left unresolved in a closed period is still owed, so the records of older Review items are read too.
async function withOlder({ database, agency }, collection, records, alerts) {
  const missing = difference(map(alerts, 'recordId'), map(records, 'id'));
  const older = await Promise.all(
    chunk(missing, MOST_IN_VALUES).map((ids) => database.find(agency.id, { collection, where: [['id', 'in', ids]] })),
  );

  return [...records, ...older.flat()];
}

const visitItems = (found, days, timezone) =>
  Object.entries(groupBy(unresolvedIn(found, days, timezone), 'visitId')).map(([id, items]) => {
    const [{ visit, proposed }] = items;
    const { userId, clientName } = visit ?? proposed;

    return {
      ...{ id, userId, clientName, causes: uniq(map(items, 'cause')) },
      day: dayOf(visitSpan(visit ?? proposed).start, timezone),
      recordIds: [id, ...items.flatMap((item) => item.proposed?.id ?? [])],
      opens: visit && opening('visits', visit),
    };
  });

const entryItems = (found, days, timezone) =>
  Object.entries(groupBy(unresolvedEntries(found, days, timezone), 'entry.id')).map(([id, items]) => {
    const [{ entry }] = items;

    return {
      ...{ id, userId: entry.userId, day: entry.day, causes: uniq(map(items, 'cause')) },
      recordIds: [id],
      opens: opening('timeEntries', entry),
    };
  });

// A worker's trips are one item, since her Time history asks about them one after the other.
function tripItems({ visits, entries }, { from, to }, timezone) {
  const entriesOf = groupBy(entries, 'userId');

  return Object.entries(groupBy(visits, 'userId')).flatMap(([userId, own]) => {
    const days = unconfirmedTrips({ visits: own, entries: entriesOf[userId] ?? [] }, timezone)
      .map((trip) => trip.to.day)
      .filter((day) => day >= from && day <= to);
    const item = { id: `travel_${userId}`, userId, causes: ['travel'], recordIds: [], trips: days.length };

    return days.length > 0 ? { ...item, day: days.at(-1), lastDay: days[0] } : [];
  });
}

// A shift without a clock-in may be a visit that is still on a phone.
const shiftItems = (alerts, { from, to }) =>
  alerts
    .filter(isNoClockIn)
    .filter(({ record }) => record.workerId && record.day >= from && record.day <= to)
    .map(({ id, flags, record: { workerId, day, clientName } }) => ({
      ...{ id, userId: workerId, day, clientName },
      causes: flags,
      recordIds: [id],
    }));

const earlyItems = (entity, records, agency) =>
  records
    .filter((record) => changedBeforeFirstPeriod(record, agency))
    .map(({ id, userId, day, clientName }) => ({
      ...{ id: `early_${id}`, userId, day, clientName, causes: ['beforeFirstPeriod'], recordIds: [] },
      opens: opening(entity, { id, day }),
    }));

/**
 * @param {object} found The answers to `payrollQueries`.
 * @param {{ visits: object[], entries: object[] }} changed What has been written since the last close.
 * @returns {Promise<Unresolved[]>} Oldest first.
 */
export async function findUnresolved(context, period, found, changed) {
  const { database, agency } = context;
  const days = overtimeDaysFor({ from: firstPayDay(agency), to: period.to }, agency.weekStart);
  const [visits, entries, requests, shiftAlerts] = await Promise.all([
    withOlder(context, 'visits', found.visits, found.alerts),
    withOlder(context, 'timeEntries', found.entries, found.entryAlerts),
    withOlder(context, 'timeRequests', found.requests, found.requestAlerts),
    database.find(agency.id, {
      collection: 'alerts',
      where: [
        ['status', '==', 'open'],
        ['entity', '==', 'shiftPlans'],
      ],
    }),
  ]);
  const all = { ...found, visits, entries, requests };
  const items = [
    ...visitItems(all, days, agency.timezone),
    ...entryItems(all, days, agency.timezone),
    ...tripItems(found, period, agency.timezone),
    ...shiftItems(shiftAlerts, days),
    ...earlyItems('visits', changed.visits, agency),
    ...earlyItems('timeEntries', changed.entries, agency),
  ];

  return sortBy(items, 'day', 'id');
}
