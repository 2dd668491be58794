import { addDays, weekdayOf, WEEKDAYS } from '#domain/calendar/days.js';
import { placeIdOf } from '#domain/clients/places.js';
import { replyTo } from '#domain/shifts/replies.js';
import { changeTo, workerTerms } from '#domain/shifts/shift-changes.js';
import { shiftOn } from '#domain/shifts/shifts.js';

import { TIMEZONE } from '../seed/people.js';
import { SHIFTS } from './visits.js';

const DAYS_IN_USE = 14;

const endOf = ({ start, hours }) =>
  `${String((Number(start.slice(0, 2)) + hours) % 24).padStart(2, '0')}${start.slice(2)}`;

// The shifts that the demo's visits serve, with an open one, a stand-in and a call-out in the coming days.
export async function addShifts({ agency, members, locations, today, time }) {
  const plan = (fields, daysAgo) =>
    agency.add('shiftPlans', fields, { author: members.dana, at: time(daysAgo, '10:15') });
  const patterns = [];

  for (const shift of SHIFTS) {
    const { clientId, programId, serviceCode, start, workers, residents } = shift;
    const [location] = locations[clientId];

    for (const name of new Set(workers)) {
      const fields = {
        ...{ clientId, programId, serviceCode, locationId: location.id, placeId: residents && placeIdOf(location) },
        ...{ startDate: addDays(today, -DAYS_IN_USE), start, end: endOf(shift), everyWeeks: 1 },
        weekdays: WEEKDAYS.filter((weekday) => workers[weekday - 1] === name),
        ...workerTerms(members[name]),
      };

      patterns.push(await plan(fields, DAYS_IN_USE + 1));
    }
  }

  for (const [clientId, daysAhead, worker] of [
    ['mei', 2, null],
    ['walter', 3, members.dana],
  ]) {
    const day = addDays(today, daysAhead);
    const pattern = patterns.find((one) => one.clientId === clientId && one.weekdays.includes(weekdayOf(day)));

    await plan(changeTo({ clientId, patternId: pattern.id, day }, workerTerms(worker), { plans: [pattern] }), 2);
  }

  const day = addDays(today, 4);
  const morning = patterns.find(
    ({ start, weekdays }) => start === SHIFTS[0].start && weekdays.includes(weekdayOf(day)),
  );
  const callOut = replyTo(shiftOn(morning, day, TIMEZONE), 'cannotCome', 'I have jury duty that day.');
  const author = Object.values(members).find(({ id }) => id === morning.workerId);

  await agency.add('shiftReplies', callOut, { author, at: time(1, '16:20') });
}
