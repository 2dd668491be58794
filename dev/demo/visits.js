import { addDays, HOUR, instantOf, MINUTE, weekdayOf } from '#domain/calendar/days.js';
import { fullName } from '#domain/clients/clients.js';
import { correction } from '#domain/visits/corrections.js';
import { punchFields } from '#domain/visits/punches.js';

import { TIMEZONE } from '../seed/people.js';
import { demoClients } from '../seed/roster.js';

// Workers are listed from Monday to Sunday. The group home is staffed at all hours, so someone is always clocked in.
const week = (names) => names.split(' ');
const ROUND = week('maria maria maria maria maria nadia nadia');
const personal = { programId: 'personalCare', serviceCode: 'T1019', workers: ROUND };
const groupHome = { programId: 'supportedLiving', serviceCode: 'T2017', hours: 8, residents: ['jose', 'aaliyah'] };

export const SHIFTS = [
  { ...groupHome, clientId: 'jose', start: '07:00', workers: week('james james james james james linh linh') },
  { ...personal, clientId: 'eleanor', start: '07:45', hours: 3 },
  { ...personal, clientId: 'walter', start: '11:30', hours: 2, serviceCode: 'S5130' },
  { ...personal, clientId: 'mei', start: '14:15', hours: 2 },
  { ...groupHome, clientId: 'aaliyah', start: '15:00', workers: week('linh linh grace grace grace grace grace') },
  {
    ...groupHome,
    clientId: 'jose',
    start: '23:00',
    night: true,
    workers: week('nadia nadia andre andre andre andre andre'),
  },
];

// What went wrong with a punch, by client and days ago.
const MISHAPS = {
  'mei 1': { noClockOut: true },
  'walter 2': { outFix: { lat: 40.0251, lng: -83.0213 }, answer: { outWhereabouts: 'onErrand' } },
  'aaliyah 3': { inFix: { accM: 140 } },
  'mei 4': { location: 1 },
  'walter 9': { lateBy: 35 * MINUTE },
  'eleanor 17': { inFix: { accM: 165 } },
};

// People try the app as María, so she has no open visit and can clock in.
function timesOf({ random, latest }, shift, day, worker) {
  const due = instantOf(day, shift.start, TIMEZONE);
  const inAt = due - random.between(0, 6 * MINUTE);
  const outAt = due + shift.hours * HOUR + random.between(0, 7 * MINUTE);

  if (worker !== 'maria') return inAt <= latest && { inAt, outAt };

  return inAt + HOUR / 2 <= latest && { inAt, outAt: Math.min(outAt, latest) };
}

async function workShift(demo, { clientId, programId, serviceCode, worker, inAt, outAt }, mishap = {}) {
  const { agency, members, random } = demo;
  const { location = 0 } = mishap;
  const place = demo.locations[clientId][location];
  const { door = place } = demoClients.find(({ key }) => key === clientId).locations[location];
  const author = members[worker];
  const service = {
    clientId,
    clientName: fullName(demo.clients[clientId]),
    programId,
    locationId: place.id,
    serviceCode,
  };
  const near = (degrees) => degrees + random.between(-15, 15) / 100_000;
  const fix = (odd) => ({ lat: near(door.lat), lng: near(door.lng), accM: random.between(5, 24), ...odd });
  const visit = await agency.add(
    'visits',
    { ...service, status: 'open', ...punchFields('in', inAt, fix(mishap.inFix)) },
    { author, at: inAt },
  );
  const at = outAt + (mishap.lateBy ?? 0);

  if (outAt > demo.latest) return visit;

  const punch = !mishap.noClockOut && punchFields('out', at, fix(mishap.outFix));
  const closed = await agency.edit('visits', visit, { status: 'closed', ...punch, ...mishap.answer }, { author, at });

  if (mishap.noClockOut) {
    const reason = 'My phone died before I could clock out. Her daughter saw me leave.';

    await agency.add(
      'timeRequests',
      { ...service, visitId: visit.id, day: visit.day, inAt, outAt, reason },
      { author, at: at + HOUR },
    );
  }

  if (mishap.lateBy) {
    const reason = 'Clocked out late, after a lunch break in the car. Confirmed with the client.';
    const changes = correction({ start: inAt, end: outAt }, { userId: members.dana.id, reason });

    return agency.edit('visits', visit, changes, { author: members.dana, at: at + 20 * HOUR, reason });
  }

  return closed;
}

// Resolves to the shifts that were worked, oldest first, each with its visit.
export async function addVisits(demo) {
  const worked = [];

  for (let daysAgo = demo.days; daysAgo >= 0; daysAgo -= 1) {
    for (const planned of SHIFTS) {
      const day = addDays(demo.today, -daysAgo);
      const worker = planned.workers[weekdayOf(day) - 1];
      const times = timesOf(demo, planned, day, worker);
      const shift = {
        residents: [planned.clientId],
        ...planned,
        ...times,
        daysAgo,
        worker,
        author: demo.members[worker],
      };

      if (times)
        worked.push({ ...shift, visit: await workShift(demo, shift, MISHAPS[`${shift.clientId} ${daysAgo}`]) });
    }
  }

  return worked;
}
