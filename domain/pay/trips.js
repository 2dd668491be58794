import maxBy from 'lodash/maxBy.js';
import round from 'lodash/round.js';
import sortBy from 'lodash/sortBy.js';

import { dayOf, HOUR, MINUTE } from '../calendar/days.js';
import { hasPin } from '../clients/places.js';
import { stillCounts } from '../records/voiding.js';
import { milesIn } from '../visits/feet-and-miles.js';
import { distanceM } from '../visits/geofence.js';
import { visitSpan } from '../visits/visit-span.js';

// Two clients who are this near each other live in one building.
const SAME_BUILDING_M = 100;
// Visits on either side of midnight are one day's work if they are this close.
const SAME_NIGHT = 2 * HOUR;
// A break of up to 20 minutes is paid (29 CFR 785.18), so a gap that leaves no more than this is suggested whole.
const PAID_BREAK = 20 * MINUTE;

// The estimate uses no map: roads are taken to be this much longer than a straight line, and driven at this speed.
const ROAD_FACTOR = 1.3;
const MILES_AN_HOUR = 25;
const SHORTEST_TRIP = 5 * MINUTE;
const UNKNOWN_TRIP = 20 * MINUTE;

/**
 * @typedef {object} Trip A worker's way from one client to the next.
 * @property {object} from The visit that she left.
 * @property {object} to The visit that she came to.
 */

const pointOf = ({ place, inLat, inLng }) => [place, { lat: inLat, lng: inLng }].find(hasPin);

function metresOf({ from, to }) {
  const points = [from, to].map(pointOf);

  return points.every(Boolean) ? distanceM(...points) : null;
}

// A visit that has no clock-out ended no earlier than it began.
const leftAt = (visit) => visitSpan(visit).end ?? visitSpan(visit).start;

const gapOf = ({ from, to }) => Math.max(0, visitSpan(to).start - leftAt(from));

/**
 * The trips between one worker's visits that she has not answered for, newest first. The way to the first client of a
 * day is her commute. An entry that was voided still counts as an answer.
 *
 * @returns {Trip[]}
 */
export function unconfirmedTrips({ visits, entries }, timezone) {
  const answered = new Set(entries.filter(({ timeType }) => timeType === 'travel').map(({ visitId }) => visitId));
  const inOrder = sortBy(
    visits.filter(({ deleted }) => !deleted),
    (visit) => visitSpan(visit).start,
  );
  const isSameDay = (trip) =>
    gapOf(trip) <= SAME_NIGHT || dayOf(leftAt(trip.from), timezone) === dayOf(visitSpan(trip.to).start, timezone);
  const isElsewhere = (trip) =>
    trip.from.clientId !== trip.to.clientId && (metresOf(trip) ?? Infinity) > SAME_BUILDING_M;

  return inOrder
    .slice(1)
    .map((to, index) => ({ from: inOrder[index], to }))
    .filter((trip) => !answered.has(trip.to.id) && isSameDay(trip) && isElsewhere(trip))
    .reverse();
}

/**
 * The travel entry to offer for a trip. Its miles are those that she last confirmed for the same way among `entries`, or
 * an estimate. Its time is the gap between the visits, or after a longer break what the direct trip needs.
 */
export function suggestedTravel(trip, entries) {
  const way = { fromLocationId: trip.from.locationId, toLocationId: trip.to.locationId };
  const isSameWay = (entry) =>
    entry.fromLocationId === way.fromLocationId &&
    entry.toLocationId === way.toLocationId &&
    entry.endAt > entry.startAt;
  const last = maxBy(entries.filter(stillCounts).filter(isSameWay), 'endAt');
  const metres = metresOf(trip);
  const estimate = metres && round(milesIn(metres) * ROAD_FACTOR, 1);
  const miles = last ? (last.miles ?? null) : estimate;
  const roadMiles = miles || estimate;
  const driven = roadMiles
    ? Math.max(SHORTEST_TRIP, Math.ceil((roadMiles / MILES_AN_HOUR) * 60) * MINUTE)
    : UNKNOWN_TRIP;
  const direct = last ? last.endAt - last.startAt : driven;
  const gap = gapOf(trip);
  const endAt = visitSpan(trip.to).start;
  const ms = gap <= Math.max(direct, driven + PAID_BREAK) ? gap : direct;

  return { timeType: 'travel', visitId: trip.to.id, day: trip.to.day, ...way, startAt: endAt - ms, endAt, miles };
}
