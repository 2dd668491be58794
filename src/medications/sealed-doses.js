import { DAY } from '#domain/calendar/days.js';

// Long enough for a dose that was given early, and for the 24 hours of a daily maximum.
const BEARS_ON_DOSES_FOR = 2 * DAY;

/**
 * Whether the unsent work that someone else left on this phone at `sealedAt` could include the dose of `doseAt`, or one
 * that limits it. That work is encrypted with her key, so only its age is known.
 */
export const bearsOnDose = (sealedAt, doseAt) => doseAt < sealedAt + BEARS_ON_DOSES_FOR;
