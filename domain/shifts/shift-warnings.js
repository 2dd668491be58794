import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import memoize from 'lodash/memoize.js';
import uniq from 'lodash/uniq.js';

import { addDays, dayOf, HOUR, instantOf, startOfWeek } from '../calendar/days.js';
import { placeIdOf } from '../clients/places.js';
import { holdPeriods } from '../orders/holds.js';
import { FULL_WEEK_HOURS } from '../pay/overtime.js';
import { countedEntries, entrySpan } from '../pay/paid-time.js';
import { lengthOf, spanOf, within } from '../pay/spans.js';
import { PAID_KINDS } from '../pay/time-types.js';
import { isSupervisor } from '../records/access.js';
import { sharesProgram } from '../records/assignment.js';
import { credentialsOf } from '../team/credentials.js';
import { isClockedIn, visitLength, visitSpan } from '../visits/visit-span.js';
import { clientIdsOf } from './houses.js';
import { shiftIdOfReply, standingCallOuts } from './replies.js';
import { fitsInTime } from './shift-visits.js';
import { shiftsOverlap } from './shifts.js';

/**
 * @typedef {object} Warning Something that a supervisor should know about a shift. None keeps her from saving it.
 * @property {'inactive' | 'outsidePrograms' | 'workerBooked' | 'calledOut' | 'expired' | 'overForty' | 'clientAway' |
 *   'clientBooked' | 'serviceEnded'} kind
 * @property {import('./shifts.js').Shift} shift
 * @property {import('./shifts.js').Shift} [other] The shift that it overlaps.
 * @property {object} [credential]
 * @property {string} [week] The first day of the work week that goes over forty hours.
 * @property {number} [ms] The worker's time in that week.
 * @property {number} [count] In a summary, how many shifts or weeks have this warning.
 */

// A schedule is arranged again at each punch, which changes none of its thousands of shifts.
const arrangeShifts = memoize((shifts) => {
  const planned = shifts.filter(({ cancelled }) => !cancelled);

  return { planned, shiftsByWorker: groupBy(planned, 'workerId'), shiftsByClient: groupBy(planned, 'clientId') };
});

arrangeShifts.cache = new WeakMap();

/**
 * Arranges what shifts are checked against. `shifts`, `visits` and time `entries` must cover the whole work weeks of the shifts to check, and
 * the day before. `users`, `clients`, `programs` and `locations` are Maps by id. `now` says which shifts have ended.
 *
 * @typedef {ReturnType<typeof indexSchedule>} Schedule
 */
export function indexSchedule(records, agency, now) {
  const { shifts, visits = [], entries = [], holds = [], replies = [], users, clients, programs, locations } = records;
  const { planned, shiftsByWorker, shiftsByClient } = arrangeShifts(shifts);
  const absences = holdPeriods(holds).filter(({ kind, orderId }) => kind === 'away' && !orderId);
  // A call-out no longer counts once a supervisor has given her that shift again.
  const shiftsById = memoize(() => keyBy(planned, 'id'));
  const callOuts = standingCallOuts(replies).filter(
    (one) => shiftsById()[shiftIdOfReply(one)]?.workerId !== one.userId,
  );
  const locationsByPlace = memoize(() => groupBy([...locations.values()], placeIdOf));

  return {
    ...{ agency, now, users, clients, programs, locations, shiftsByWorker, shiftsByClient },
    visitsByWorker: groupBy(visits.filter(visitLength), 'userId'),
    openVisitsByWorker: groupBy(visits.filter(isClockedIn), 'userId'),
    entriesByWorker: groupBy(
      countedEntries(entries).filter(({ timeType }) => PAID_KINDS.includes(timeType)),
      'userId',
    ),
    callOutsByWorker: groupBy(callOuts, 'userId'),
    absencesByClient: groupBy(absences, 'clientId'),
    clientIdsOf: (shift) =>
      clientIdsOf(shift, {
        clientsById: clients,
        locations: (shift.placeId && locationsByPlace()[shift.placeId]) || [],
      }),
  };
}

const othersOf = (shift, shifts = []) => shifts.filter(({ id }) => id !== shift.id);

/**
 * The time that a shift's worker has in a work week, with that shift: all that she has worked or is to work, each minute once.
 * That includes the travel, training and meetings that she has entered. A shift that has ended counts only as her visits do, or as
 * planned while she has yet to clock out of it. `week` is the week's first day.
 */
export function weekTime(shift, week, schedule) {
  const { shiftsByWorker, visitsByWorker, openVisitsByWorker, entriesByWorker, now, agency } = schedule;
  const counts = (one) =>
    one.endAt > now || openVisitsByWorker[shift.workerId]?.some((visit) => fitsInTime(one, visit));
  const visits = visitsByWorker[shift.workerId] ?? [];
  const visitOf = (entry) => visits.find(({ id }) => id === entry.visitId);
  const spans = [
    ...[shift, ...othersOf(shift, shiftsByWorker[shift.workerId]).filter(counts)].map(spanOf),
    ...visits.map(visitSpan),
    ...(entriesByWorker[shift.workerId] ?? []).map((entry) => entrySpan(entry, visitOf(entry))),
  ];
  const [start, end] = [week, addDays(week, 7)].map((day) => instantOf(day, '00:00', agency.timezone));

  return lengthOf(within(spans, [{ start, end }]));
}

/** What speaks against a shift's worker. */
export function workerWarnings(shift, schedule) {
  const { weekStart, timezone } = schedule.agency;
  const worker = schedule.users.get(shift.workerId);

  if (!worker) return [];
  if (!worker.active) return [{ kind: 'inactive', shift }];

  const other = othersOf(shift, schedule.shiftsByWorker[worker.id]).find((one) => shiftsOverlap(one, shift));
  const client = schedule.clients?.get(shift.clientId);
  // A night shift can lie in two work weeks.
  const weeks = uniq([shift.day, dayOf(shift.endAt - 1, timezone)].map((day) => startOfWeek(day, weekStart)));

  return [
    !isSupervisor(worker) && client && !sharesProgram(worker, client) && { kind: 'outsidePrograms', shift },
    other && { kind: 'workerBooked', shift, other },
    schedule.callOutsByWorker[worker.id]?.some((callOut) => shiftsOverlap(callOut, shift)) && {
      kind: 'calledOut',
      shift,
    },
    ...credentialsOf(worker, shift.day)
      .filter(({ status }) => status === 'expired')
      .map((credential) => ({ kind: 'expired', shift, credential })),
    ...weeks
      .map((week) => ({ kind: 'overForty', shift, week, ms: weekTime(shift, week, schedule) }))
      .filter(({ ms }) => ms > FULL_WEEK_HOURS * HOUR),
  ].filter(Boolean);
}

// Whether a worker could no longer clock in as the shift was planned.
function hasServiceEnded({ clientId, programId, serviceCode, locationId }, { clients, programs, locations }) {
  const [client, program, location] = [clients.get(clientId), programs.get(programId), locations.get(locationId)];

  return (
    location?.archived ||
    program?.archived ||
    client?.programIds.includes(programId) === false ||
    (serviceCode && program?.serviceCodes.includes(serviceCode) === false)
  );
}

// A house is staffed until its last resident is away, and often by two workers at once.
function clientWarnings(shift, schedule) {
  const { clientIdsOf: servedBy, absencesByClient, shiftsByClient } = schedule;
  const isAway = (clientId) =>
    absencesByClient[clientId]?.some(({ startAt, until }) => shiftsOverlap(shift, { startAt, endAt: until }));
  const served = servedBy(shift);
  const other = othersOf(shift, shiftsByClient[shift.clientId]).find(
    (one) => !one.placeId && !shift.placeId && shiftsOverlap(one, shift),
  );

  return [
    served.length > 0 && served.every(isAway) && { kind: 'clientAway', shift },
    other && { kind: 'clientBooked', shift, other },
    hasServiceEnded(shift, schedule) && { kind: 'serviceEnded', shift },
  ].filter(Boolean);
}

/** @returns {Warning[]} */
export const warningsOf = (shift, schedule) =>
  shift.cancelled ? [] : [...workerWarnings(shift, schedule), ...clientWarnings(shift, schedule)];

/** The warnings of several shifts, each given once: for the first shift that has it, with its `count`. */
export function summarizeWarnings(shifts, schedule) {
  const alike = groupBy(
    shifts.flatMap((shift) => warningsOf(shift, schedule)),
    ({ kind, shift, credential }) => [kind, kind.startsWith('client') || shift.workerId, credential?.id],
  );

  return Object.values(alike).map((warnings) => ({
    ...warnings[0],
    count: uniq(warnings.map(({ week, shift }) => week ?? shift.id)).length,
  }));
}
