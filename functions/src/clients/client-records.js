import { addDays } from '../../../domain/calendar/days.js';
import { weekBound } from '../../../domain/records/matters-until.js';
import { findByDay } from '../records/unit-of-work.js';

/**
 * A client's holds or orders, without those that ended long before `at`. The instant is rounded down to a whole week,
 * so that the hundreds of doses in one push share a few queries.
 */
export const findClientRecordsSince = (unit, entity, clientId, at) =>
  unit.find(entity, [
    ['mattersUntil', '>=', weekBound(at)],
    ['clientId', '==', clientId],
  ]);

/** A client's records of the days `from` to `to`, and of `margin` more days on each side. */
export const findClientRecordsByDay = (unit, entity, { clientId, from, to = from, margin = 0 }) =>
  findByDay(unit, entity, ['clientId', '==', clientId], { from: addDays(from, -margin), to: addDays(to, margin) });
