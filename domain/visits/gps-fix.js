import minBy from 'lodash/minBy.js';

import { MINUTE } from '../calendar/days.js';

export const GPS_WAIT = 20_000;
const GOOD_ACCURACY_M = 100;

// A position found this long after the tap, as when the app was closed in between, no longer says where the tap was.
export const LATEST_FIX = 2 * MINUTE;

const FRESH = 10_000;
const STEADY = 2000;

const ageOf = (fix) => fix.heardAt - fix.at;

// Whether a GPS fix is live and not cached. A cached fix is older each time the phone reports it. Live fixes all have
// the same age, however far the phone's clock is from the satellites', so a wrong clock does not make them look cached.
const isLive = (fix, fixes) =>
  Math.abs(ageOf(fix)) <= FRESH ||
  fixes.some((earlier) => fix.at - earlier.at > 2 * STEADY && Math.abs(ageOf(fix) - ageOf(earlier)) < STEADY);

export const isWeakFix = (fix) => fix.accM == null || fix.accM > GOOD_ACCURACY_M;

/**
 * The most accurate GPS fix that shows where the worker tapped, or null. A fix's `at` is its own time, and `heardAt` is
 * the phone's time on receiving it.
 */
export function chooseFix(fixes, tappedAt) {
  const usable = fixes.filter((fix) => Math.abs(fix.heardAt - tappedAt) <= LATEST_FIX && isLive(fix, fixes));

  return minBy(usable, (fix) => fix.accM ?? Infinity) ?? null;
}
