import round from 'lodash/round.js';

// Distances are stored in metres, and shown and typed in feet and miles.
const METRES_PER_FOOT = 0.3048;
const FEET_PER_MILE = 5280;

export const feetIn = (metres) => Math.round(metres / METRES_PER_FOOT);

export const milesIn = (metres) => metres / METRES_PER_FOOT / FEET_PER_MILE;

/** The metres to store for whole feet: a whole number where that reads back as the same feet, so that 492 feet stay 150. */
export function metresIn(feet) {
  const metres = feet * METRES_PER_FOOT;

  return round(metres, feetIn(round(metres)) === feet ? 0 : 1);
}

/** A distance as text, such as "492 ft", and in miles from half a mile. The units read the same in English and Spanish. */
export function formatDistance(metres) {
  const feet = feetIn(metres);
  const [value, unit] = feet < FEET_PER_MILE / 2 ? [feet, 'ft'] : [round(feet / FEET_PER_MILE, 1), 'mi'];

  return `${value.toLocaleString('en-US')} ${unit}`;
}
