import { MINUTE } from '#domain/calendar/days.js';
import { suggestedTravel, unconfirmedTrips } from '#domain/pay/trips.js';

import { TIMEZONE } from '../seed/people.js';

// María and Nadia confirm their trips between clients, except today's, and drive Walter to the shops now and then. James
// went to a long meeting, which is in Review.
export async function addTimeEntries({ agency, members, time }, shifts) {
  const add = (author, at, fields) => agency.add('timeEntries', fields, { author, at });

  for (const author of [members.maria, members.nadia]) {
    const worked = shifts.filter((shift) => shift.author === author && shift.daysAgo > 0);
    const trips = unconfirmedTrips({ visits: worked.map(({ visit }) => visit), entries: [] }, TIMEZONE);

    for (const trip of trips) await add(author, trip.to.inAt + MINUTE, suggestedTravel(trip, []));

    for (const { visit, outAt } of worked.filter(
      ({ clientId, daysAgo }) => clientId === 'walter' && daysAgo % 7 === 2,
    )) {
      const drive = { timeType: 'clientMiles', miles: 6.4, notes: 'Pharmacy and groceries.' };

      await add(author, outAt, { ...drive, visitId: visit.id, day: visit.day, startAt: visit.inAt });
    }
  }

  const attend = (author, daysAgo, [from, to], fields) =>
    add(author, time(daysAgo, to), { ...fields, startAt: time(daysAgo, from), endAt: time(daysAgo, to) });

  await attend(members.maria, 3, ['17:00', '18:00'], { timeType: 'meeting', notes: 'Monthly staff meeting.' });
  await attend(members.james, 4, ['15:30', '19:00'], {
    timeType: 'meeting',
    notes: 'José’s yearly care plan meeting.',
  });
}
