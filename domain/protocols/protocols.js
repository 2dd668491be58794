import sortBy from 'lodash/sortBy.js';

import { HOUR } from '../calendar/days.js';
import { breachesOf } from '../readings/reading-limits.js';

/** For each protocol, the client's field with its steps, and her limit that brings it up. */
export const PROTOCOLS = {
  seizure: { field: 'seizureSteps' },
  lowSugar: { field: 'lowSugarSteps', limit: 'glucoseLow' },
  bowel: { field: 'bowelSteps', limit: 'bowelDays' },
};

export const STEP_FIELDS = Object.values(PROTOCOLS).map(({ field }) => field);

// An older reading is history, and its screen must not offer a medication.
const LOW_SUGAR_SHOWN_FOR = 4 * HOUR;

export const stepsOf = (client, protocol) => client?.[PROTOCOLS[protocol].field] ?? [];

export const protocolsOf = (client) => Object.keys(PROTOCOLS).filter((name) => stepsOf(client, name).length > 0);

export const stepText = ({ text, spanish }, language) => (language === 'es' && spanish) || text;

export const callsForLowSugarSteps = (reading, now) =>
  !reading.voided &&
  now - reading.at < LOW_SUGAR_SHOWN_FOR &&
  breachesOf(reading).some(({ field, side }) => field === 'glucose' && side === 'low');

/** The as-needed doses that were given from an instant on, earliest first. */
export const asNeededGiven = (entries, from) =>
  sortBy(
    entries.filter(
      ({ slotId, status, voided, givenAt }) => !slotId && status === 'given' && !voided && givenAt >= from,
    ),
    'givenAt',
  );

/**
 * The doses that answer `step`. Where several steps offer one order, each takes the next dose and the last takes the rest, so
 * a first dose does not look like the second.
 */
export function dosesForStep(step, steps, doses) {
  const offering = steps.filter(({ orderId }) => orderId === step.orderId);
  const place = offering.indexOf(step);

  return doses
    .filter(({ orderId }) => orderId === step.orderId)
    .slice(place, step === offering.at(-1) ? undefined : place + 1);
}
