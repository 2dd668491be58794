import { SITE_KINDS } from '../medications/sites.js';
import { MEASURES } from '../readings/reading-types.js';
import { FIRST_FORMAT, FORMAT, isTooOldFor } from '../versions/format.js';
import { OTHER_GIVERS } from './schemas.js';

const since = (format, fields) => fields.map((field) => [field, format]);

/**
 * For every field of an order's version, the oldest format that charts the order rightly when that field is set. A field that
 * an older app can safely pass by belongs under 1. A test fails until a new field is listed.
 */
export const FORMAT_BY_FIELD = new Map([
  ...since(1, ['effectiveFrom', 'statedFrom', 'stopped', 'startDate', 'endDate']),
  ...since(1, ['drugName', 'rxcui', 'strength', 'dose', 'unit', 'route', 'instructions', 'purpose', 'prescriber']),
  ...since(1, ['times', 'timeKeys', 'dayShifts', 'weekdays', 'everyDays']),
  ...since(1, ['prn', 'minIntervalHours', 'maxPerDay', 'mgPerDose']),
  // Format 1 would show a dose that the family gives as due from the worker.
  ...since(2, ['givenBy']),
  ...since(2, ['monthDay', 'everyMonths', 'doseByTime', 'doseByWeekday', 'steps', 'stepShifts']),
  ...since(2, ['slidingScale', 'doseUpTo', 'holdIf', 'siteKind', 'removeAfterHours']),
]);

const A_LATER_FORMAT = FORMAT + 1;

function formatOfField([field, value]) {
  if (value == null) return FIRST_FORMAT;
  if (field === 'givenBy' && Object.values(value).some((giver) => !OTHER_GIVERS.includes(giver))) return A_LATER_FORMAT;
  if (field === 'holdIf' && value.some(({ measure }) => !MEASURES[measure])) return A_LATER_FORMAT;
  if (field === 'siteKind' && !SITE_KINDS.includes(value)) return A_LATER_FORMAT;

  return FORMAT_BY_FIELD.get(field) ?? A_LATER_FORMAT;
}

const formatOfVersion = (version) => Math.max(...Object.entries(version).map(formatOfField));

/** The oldest format that charts an order rightly. It is above this release's if the order holds anything unknown to it. */
export const formatOfOrder = ({ versions }) => Math.max(FIRST_FORMAT, ...versions.map(formatOfVersion));

/**
 * Whether this release must be updated before it charts doses. The orders are asked as well as the agency, since a phone may
 * lose its signal after it has received the one and before it has the other.
 */
export const mustUpdateToChart = (agency, orders) =>
  isTooOldFor(agency) || orders.some((order) => formatOfOrder(order) > FORMAT);
