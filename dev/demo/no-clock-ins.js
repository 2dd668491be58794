import { addDays, dayOf, HOUR, MINUTE, timeOf } from '#domain/calendar/days.js';
import { decideReview } from '#functions/review/decide-review.js';

import { addSweptShift } from '../seed/no-clock-in.js';
import { TIMEZONE } from '../seed/people.js';
import { demoReasonCodes } from './reason-codes.js';

const QUARTER = 15 * MINUTE;

/** A shift that was closed as missed, and one under way to which Nadia has not clocked in. */
export async function addNoClockIns({ agency, members, locations, today, now }) {
  const made = { author: members.dana, timezone: TIMEZONE, now };
  const shift = (clientId, terms) => ({
    clientId,
    locationId: locations[clientId][0].id,
    programId: 'personalCare',
    serviceCode: 'S5130',
    workerId: members.nadia.id,
    ...terms,
  });
  const missed = await addSweptShift(
    agency,
    shift('mei', { day: addDays(today, -3), start: '19:00', end: '20:30' }),
    made,
  );

  await agency.asOf(missed.createdAt + 20 * MINUTE, (unit) =>
    decideReview({ ...unit, agency: { ...unit.agency, ...demoReasonCodes } }, members.dana, {
      collection: 'alerts',
      id: missed.id,
      seenAt: missed.updatedAt,
      decision: 'missed',
      reason: 'Her daughter was visiting, and she asked Nadia at the door to come another day.',
      reasonCode: demoReasonCodes.missedVisitCodes[0],
    }),
  );

  const startAt = Math.floor((now - 25 * MINUTE) / QUARTER) * QUARTER;
  const times = { start: timeOf(startAt, TIMEZONE), end: timeOf(startAt + 2 * HOUR, TIMEZONE) };
  // Eleanor has her usual visit in the morning and Mei in the afternoon, and it would serve this shift.
  const clientId = times.start < '12:00' ? 'mei' : 'eleanor';

  await addSweptShift(agency, shift(clientId, { day: dayOf(startAt, TIMEZONE), ...times }), made);
}
