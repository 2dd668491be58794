import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import union from 'lodash/union.js';

import { workWeeks } from './overtime.js';
import { paidDays, sumPaid } from './paid-time.js';

// A supervisor's Home adds up every worker again at each punch, although the punch changes only one worker's records. So
// each worker's last result is remembered under her first record, for as long as that record is in use.
const remembered = new WeakMap();

function daysOf(visits, entries, timezone) {
  const inputs = [...visits, ...entries, timezone];
  const last = remembered.get(inputs[0]);

  if (last?.inputs.length !== inputs.length || inputs.some((input, index) => input !== last.inputs[index]))
    remembered.set(inputs[0], { inputs, days: paidDays({ visits, entries }, timezone) });

  return remembered.get(inputs[0]).days;
}

/**
 * What the visits and entries of one worker or many pay. `workers` has each one's `paidDays`, and `days` their sum by
 * day.
 */
export function teamPay({ visits, entries }, timezone) {
  const [visitsOf, entriesOf] = [visits, entries].map((records) => groupBy(records, 'userId'));
  const workers = union(Object.keys(visitsOf), Object.keys(entriesOf)).map((userId) =>
    daysOf(visitsOf[userId] ?? [], entriesOf[userId] ?? [], timezone),
  );
  const byDay = {};

  for (const days of workers) for (const day of Object.keys(days)) (byDay[day] ??= []).push(days[day]);

  return { workers, days: mapValues(byDay, sumPaid) };
}

/** A period's { overtime, double } milliseconds, added up over the workers of a `teamPay`. */
export function teamOvertime({ workers }, period, agency) {
  const weeks = workers.flatMap((days) => workWeeks(days, period, agency));

  return { overtime: sumBy(weeks, 'overtime'), double: sumBy(weeks, 'double') };
}
