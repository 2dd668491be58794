import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import union from 'lodash/union.js';
import uniqBy from 'lodash/uniqBy.js';

import { addDays } from '../../../domain/calendar/days.js';
import { paidDays } from '../../../domain/pay/paid-time.js';
import { changedSinceClose, weeksTouchedBy } from '../../../domain/payroll/late-changes.js';
import { adjustmentLines } from '../../../domain/payroll/statements.js';
import { findAll, payrollQueries } from './read-pay.js';

const CHANGE_FIELDS = ['id', 'userId', 'clientName', 'day', 'pastDays', 'firstReceivedAt', 'outReceivedAt', 'history'];
const WEEKS_AT_ONCE = 20;

/**
 * The { visits, entries } that have been written since the last close. Visits of later days are left out: they are read with
 * the open period, and unlike an entry, a visit cannot have moved there from a closed day.
 */
export function findChanged(context) {
  const { agency } = context;
  const changed = changedSinceClose(agency);
  // Without this order Firestore would go by day, and so through the index of every visit that the agency has had.
  const query = { orderBy: 'receivedAt', fields: CHANGE_FIELDS };

  return findAll(context, {
    visits: { collection: 'visits', where: [changed, ['day', '<=', agency.lastPayClose.to]], ...query },
    entries: { collection: 'timeEntries', where: [changed], ...query },
  });
}

/** Each worker's `paidDays`, by her id. */
export function daysByWorker({ visits, entries }, timezone) {
  const [visitsOf, entriesOf] = [visits, entries].map((records) => groupBy(records, 'userId'));

  return Object.fromEntries(
    union(Object.keys(visitsOf), Object.keys(entriesOf)).map((userId) => [
      userId,
      paidDays({ visits: visitsOf[userId] ?? [], entries: entriesOf[userId] ?? [] }, timezone),
    ]),
  );
}

/** The adjustments for one closed week, as [{ userId, line }]. `days` is from `daysByWorker`, and has all of that week. */
export async function adjustWeek({ database, agency }, days, { week, userId }) {
  const where = [['weekStarts', 'array-contains', week], ...(userId ? [['userId', '==', userId]] : [])];
  const paid = groupBy(await database.find(agency.id, { collection: 'payStatements', where }), 'userId');

  return union(Object.keys(days), Object.keys(paid)).flatMap((id) =>
    adjustmentLines(days[id] ?? {}, [week], paid[id] ?? [], agency).map((line) => ({ userId: id, line })),
  );
}

/** Reads a closed week's records, of one worker or of all, and gives its adjustments. */
export async function recheckWeek(context, { week, userId }) {
  const { visits, entries } = payrollQueries({ from: week, to: addDays(week, 6) }, userId);
  const days = daysByWorker(await findAll(context, { visits, entries }), context.agency.timezone);

  return adjustWeek(context, days, { week, userId });
}

/** The adjustments that `changed` records call for, outside the weeks that are `checked` for everybody. */
export async function recheckChanged(context, changed, checked) {
  const touched = uniqBy([...changed.visits, ...changed.entries], ({ userId, day, pastDays }) =>
    [userId, day, pastDays].join(),
  ).flatMap((record) => weeksTouchedBy(record, context.agency).map((week) => ({ week, userId: record.userId })));
  const left = uniqBy(touched, ({ week, userId }) => week + userId).filter(({ week }) => !checked.includes(week));
  const found = [];

  for (const some of chunk(left, WEEKS_AT_ONCE))
    found.push(...(await Promise.all(some.map((one) => recheckWeek(context, one)))));

  return found.flat();
}
