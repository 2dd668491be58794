import { dayOf, instantOf } from '#domain/calendar/days.js';
import { punchFields } from '#domain/visits/punches.js';

export const ZONE = 'America/Denver';
export const PLACE = { lat: 39.7392, lng: -104.9903, radiusM: 150 };

const METRES_PER_DEGREE = 111_195;

// Takes "2026-06-09 08:00".
export const at = (text, timezone = ZONE) => instantOf(...text.split(' '), timezone);

export const fixAt = (metresNorth, accM = 10, from = PLACE) => ({
  lat: from.lat + metresNorth / METRES_PER_DEGREE,
  lng: from.lng,
  accM,
});

/** A visit with its punches at the client's location. It is open unless `end` is given. */
export const sampleVisit = (start, end, fields) => ({
  id: start,
  userId: 'ana',
  day: dayOf(at(start), ZONE),
  createdAt: at(start),
  status: end ? 'closed' : 'open',
  ...punchFields('in', at(start), fixAt(0)),
  ...(end && punchFields('out', at(end), fixAt(0))),
  ...fields,
});
