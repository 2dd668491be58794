import union from 'lodash/union.js';

import { addDays, dayOf, monthOf } from '../../../domain/calendar/days.js';
import { fullName } from '../../../domain/clients/clients.js';
import { placeIdOf } from '../../../domain/clients/places.js';
import { isClientAway } from '../../../domain/readings/bowel-gap.js';
import { changedFields, sameValue, valuesOf } from '../../../domain/records/revisions.js';
import { clientIdsOf, houseName } from '../../../domain/shifts/houses.js';
import { CLOCK_IN_GRACE } from '../../../domain/shifts/no-clock-in.js';
import { patternIdOf, shiftIdOf } from '../../../domain/shifts/shift-ids.js';
import { isPlanFor } from '../../../domain/shifts/shifts.js';
import { isCorrected, visitSpan } from '../../../domain/visits/visit-span.js';
import { findClientRecordsSince } from '../clients/client-records.js';
import { reviewItem, reviseReviewItem } from '../records/review-items.js';
import { auditMissedVisit } from './missed-visits.js';
import { readShift } from './read-shifts.js';
import { isServed, readPlace, shiftIdsBegun, shiftIdsServedBy } from './visited-shifts.js';

export const NO_CLOCK_IN_SWEEP = { id: 'noClockIns', grace: CLOCK_IN_GRACE };

// An alert's `awaiting`, by which a punch finds it. It is null once the alert has cleared.
const awaitingKey = ({ placeId, clientId }) => (placeId ? `place ${placeId}` : `client ${clientId}`);

/** @returns {Promise<import('../../../domain/shifts/no-clock-in.js').AwaitedShift>} */
async function withNames(unit, shift) {
  const { clientId, placeId, workerId } = shift;
  const [worker, client, locations] = await Promise.all([
    workerId && unit.get('users', workerId),
    unit.get('clients', clientId),
    placeId ? readPlace(unit, shift.locationId) : [],
  ]);
  const residents = await Promise.all(locations.map((location) => unit.get('clients', location.clientId)));

  return {
    ...shift,
    clientId: placeId ? null : clientId,
    clientName: locations[0] ? houseName(locations[0]) : fullName(client),
    clientIds: clientIdsOf(shift, { locations, clientsById: new Map(residents.map((one) => [one.id, one])) }),
    userId: workerId,
    authorName: worker?.displayName ?? null,
    startDate: shift.day,
  };
}

// Nobody waits for care while the client is away, but her payer still wants a reason for the missed visit.
async function flagOf(unit, { clientId, placeId, startAt }) {
  const holds = placeId ? [] : await findClientRecordsSince(unit, 'holds', clientId, startAt);

  return isClientAway(holds, startAt) ? 'clientAway' : 'noClockIn';
}

// An open alert follows its shift, as when someone else is given it. One that was closed as missed stays as it is.
async function raise(unit, id, shift, alert) {
  if (alert?.missed) return;

  const [record, flag] = await Promise.all([withNames(unit, shift), flagOf(unit, shift)]);
  const details = { flags: [flag], awaiting: awaitingKey(shift), resolution: null };
  const item = reviewItem(unit, { id, entity: 'shiftPlans', record, ...details });

  if (alert?.status !== 'open') reviseReviewItem(unit, 'alerts', alert ?? item, item);
  else if (changedFields(alert.record, record).length > 0)
    reviseReviewItem(unit, 'alerts', alert, { ...item, createdAt: alert.createdAt });
}

function clear(unit, alert, actor) {
  if (alert.missed && actor) auditMissedVisit(unit, alert, { action: 'notMissed', actor });

  const cleared = { status: 'closed', flags: [], awaiting: null, missed: false, resolution: null };

  reviseReviewItem(unit, 'alerts', alert, cleared);
}

/**
 * Brings a shift's alert in step with the shift and its visits. A shift has one once the sweep has passed its start, for as long
 * as no visit serves it. `actor` is the person whose change led to this check.
 */
export async function checkShift(unit, shiftId, actor) {
  const swept = await unit.get('sweeps', NO_CLOCK_IN_SWEEP.id);

  if (!swept) return;

  const id = `noClockIn_${shiftId}`;
  const [shift, alert] = await Promise.all([readShift(unit, shiftId), unit.get('alerts', id)]);
  const isOverdue = shift && !shift.cancelled && shift.startAt >= swept.since && shift.startAt < swept.claimed;

  if (isOverdue && !(await isServed(unit, shift))) await raise(unit, id, shift, alert);
  else if (alert?.awaiting) clear(unit, alert, actor);
}

/**
 * Checks the shifts under way that a new or voided plan can have changed, and the others of that client and house, to or from which
 * a visit may have passed.
 */
export async function checkPlannedShifts(unit, plan, actor) {
  const today = dayOf(unit.now, unit.agency.timezone);
  const days = [addDays(today, -1), today].filter((one) => isPlanFor(plan, one));

  if (days.length === 0) return;

  const pattern = await unit.get('shiftPlans', patternIdOf(plan));
  const own = days.map((day) => shiftIdOf(pattern.id, day));

  for (const shiftId of union(own, await shiftIdsBegun(unit, { ...pattern, day: today })))
    await checkShift(unit, shiftId, actor);
}

/** The alerts that await a visit to this one's client or place. The day is rounded down, so that a push's visits share queries. */
export async function findAlertsAwaiting(unit, { clientId, locationId, day }) {
  const location = await unit.get('locations', locationId);
  const find = (served) =>
    unit.find('alerts', [
      ['day', '>=', `${monthOf(addDays(day, -7))}-01`],
      ['awaiting', '==', awaitingKey(served)],
    ]);

  return (await Promise.all([{ clientId }, { clientId, placeId: location && placeIdOf(location) }].map(find))).flat();
}

// Whether a change to a visit can have left a shift that it served without one. A sweep takes a visit for still going on until its
// clock-out arrives, so one that arrives late can show that the worker had already left.
async function mayServeFewer(unit, before, visit) {
  const [was, is] = [visitSpan(before), visitSpan(visit)];

  if (Boolean(before.deleted) !== Boolean(visit.deleted)) return true;
  if (changedFields(before, valuesOf(visit, ['shiftId', 'shiftLinked'])).length > 0) return true;
  if (sameValue(was, is)) return false;
  if (isCorrected(before) || isCorrected(visit)) return true;

  return is.end < (await unit.get('sweeps', NO_CLOCK_IN_SWEEP.id))?.claimed + CLOCK_IN_GRACE;
}

/**
 * Clears the alerts of the shifts that a visit serves, however late it arrives. A shift gets its alert back if its visit is removed,
 * is corrected to other times, is no longer linked to it, or turns out to have ended before it.
 */
export async function checkVisitedShifts(unit, visit, { before, actor }) {
  const { start, end } = visitSpan(visit);
  const near = (await findAlertsAwaiting(unit, visit))
    .map(({ record }) => record)
    .filter((shift) => shift.id === visit.shiftId || (shift.endAt > start && shift.startAt < (end ?? Infinity)));
  const shiftIds = union(
    near.map(({ id }) => id),
    before && (await mayServeFewer(unit, before, visit)) ? await shiftIdsServedBy(unit, before) : [],
  );

  for (const shiftId of shiftIds) await checkShift(unit, shiftId, actor);
}
