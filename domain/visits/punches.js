import { hasPin } from '../clients/places.js';
import { isOutsideRadius } from './geofence.js';
import { LONG_VISIT } from './visit-span.js';

const PUNCH_SIDES = ['in', 'out'];

/** The visit fields that store one punch. A punch without a GPS fix has a time and no position. */
export const punchFields = (side, at, fix) => ({
  [`${side}At`]: at,
  [`${side}Lat`]: fix?.lat ?? null,
  [`${side}Lng`]: fix?.lng ?? null,
  [`${side}AccM`]: fix?.accM ?? null,
  [`${side}Mocked`]: fix ? Boolean(fix.mocked) : null,
});

// One punch of a visit, with what the server noted about it, or null if it was never made.
export function punchOf(visit, side) {
  const part = (name) => visit[side + name] ?? null;
  const located = part('Lat') !== null && part('Lng') !== null;

  if (part('At') === null) return null;

  return {
    side,
    at: part('At'),
    fix: located ? { lat: part('Lat'), lng: part('Lng'), accM: part('AccM'), mocked: Boolean(part('Mocked')) } : null,
    receivedAt: part('ReceivedAt'),
    clockErrorMs: part('ClockErrorMs'),
  };
}

export const punchesOf = (visit) => PUNCH_SIDES.map((side) => punchOf(visit, side)).filter(Boolean);

export const isAway = ({ fix }, location) => fix !== null && hasPin(location) && isOutsideRadius(fix, location);

export const hasPunchOutside = (visit, location) => punchesOf(visit).some((punch) => isAway(punch, location));

/**
 * Whether a failed clock-in is too old to save. A tap meant for today's visit would otherwise save yesterday's
 * clock-in, and start the visit a day early.
 */
export const isTooOldToSave = ({ side, at }, now) => side === 'in' && now - at > LONG_VISIT;
