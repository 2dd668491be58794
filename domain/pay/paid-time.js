import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { addDays, dayOf } from '../calendar/days.js';
import { stillCounts } from '../records/voiding.js';
import { dailyTotals, spanShares } from '../visits/time-totals.js';
import { visitDaysFor, visitLength, visitSpan } from '../visits/visit-span.js';
import { unpaidSleep } from './sleep.js';
import { spanOf, without } from './spans.js';
import { PAID_KINDS } from './time-types.js';

/**
 * @typedef {object} PaidTime What a day, or several, pays. Times are exact milliseconds.
 * @property {number} ms All of the paid time, which is the sum of the next four.
 * @property {number} visits
 * @property {number} training
 * @property {number} meeting
 * @property {number} travel
 * @property {number} sleep Time in visits that is not paid.
 * @property {number} overlap Time that visits share, which the daily total of visits counts more than once.
 * @property {number} travelMiles Driven between clients.
 * @property {number} clientMiles Driven with or for a client.
 */

const FIGURES = ['ms', ...PAID_KINDS, 'sleep', 'overlap', 'travelMiles', 'clientMiles'];

/** @type {PaidTime} */
const NOTHING = Object.fromEntries(FIGURES.map((figure) => [figure, 0]));

// Rounding keeps 7.1 and 11.2 miles from making 18.299999999999997.
const plus = (one, other) => Math.round((one + other) * 100) / 100;

/** @returns {PaidTime} The sum of several. */
export function sumPaid(parts) {
  const total = { ...NOTHING };

  for (const part of parts)
    for (const figure of FIGURES) if (part[figure]) total[figure] = plus(total[figure], part[figure]);

  return total;
}

/** @returns {PaidTime} The sum of a period's days. */
export const paidBetween = (days, { from, to }) =>
  sumPaid(Object.entries(days).flatMap(([day, paid]) => (day >= from && day <= to ? [paid] : [])));

/** Whether a PaidTime has more to it than the total of its visits. */
export const differsFromVisits = ({ ms, visits, sleep, overlap }) => ms > visits || sleep + overlap > 0;

/**
 * The days of visits and entries to ask for in order to get all that is paid in a period. Travel before midnight can
 * lead to a visit of the next day.
 */
export const payDaysFor = ({ from, to }) => visitDaysFor({ from, to: addDays(to, 1) });

/** An entry's time. Travel to a visit ends when that visit starts, also after the start has been corrected. */
export function entrySpan(entry, visit) {
  const { start, end } = spanOf(entry);
  const moved = entry.timeType === 'travel' && visit && !visit.deleted ? visitSpan(visit).start - end : 0;

  return { start: start + moved, end: end + moved };
}

/** The entries that are paid: not voided, and of two confirmations of one trip the later. */
export const countedEntries = (entries) =>
  uniqBy(orderBy(entries.filter(stillCounts), ['createdAt', 'id'], ['desc', 'desc']), ({ id, timeType, visitId }) =>
    timeType === 'travel' && visitId ? `to/${visitId}` : id,
  );

/**
 * What one worker's visits and time entries pay, with no minute paid twice. Days are cut at the agency's midnights.
 *
 * @returns {Record<string, PaidTime>} By day. A day with nothing is absent.
 */
export function paidDays({ visits, entries }, timezone) {
  const days = {};
  const visitsById = keyBy(visits, 'id');
  const byType = groupBy(countedEntries(entries), 'timeType');
  const sleepIn = groupBy(byType.sleep, 'visitId');
  const timed = visits.filter((visit) => !visit.deleted && visitLength(visit) > 0);
  const spanFor = (entry) => entrySpan(entry, visitsById[entry.visitId]);
  const claimed = (kind) => byType[kind].map(spanFor);

  function add(day, figure, amount) {
    days[day] ??= { ...NOTHING };
    days[day][figure] = plus(days[day][figure], amount);
  }

  function addSpans(spans, figures) {
    for (const [day, ms] of spans.flatMap((span) => spanShares(span, timezone)))
      for (const figure of figures) add(day, figure, ms);
  }

  const atWork = timed.flatMap((visit) =>
    sleepIn[visit.id] ? without([visitSpan(visit)], unpaidSleep(visit, sleepIn[visit.id])) : [visitSpan(visit)],
  );
  let paid = [];

  for (const kind of PAID_KINDS.filter((one) => one === 'visits' || byType[one])) {
    const spans = without(kind === 'visits' ? atWork : claimed(kind), paid);

    addSpans(spans, [kind, 'ms']);
    paid = [...paid, ...spans];
  }

  if (byType.sleep) addSpans(without(timed.map(visitSpan), atWork), ['sleep']);

  for (const [day, ms] of Object.entries(dailyTotals(timed, timezone)))
    add(day, 'overlap', ms - days[day].visits - days[day].sleep);

  for (const entry of [...(byType.travel ?? []), ...(byType.clientMiles ?? [])].filter(({ miles }) => miles > 0))
    add(
      dayOf(spanFor(entry).start, timezone),
      entry.timeType === 'travel' ? 'travelMiles' : 'clientMiles',
      entry.miles,
    );

  return days;
}

/** @returns {PaidTime} What one visit pays by itself, less its unpaid sleep among `entries`. */
export function paidInVisit(visit, entries, timezone) {
  const sleep = entries.filter(({ timeType }) => timeType === 'sleep');

  return sumPaid(Object.values(paidDays({ visits: [{ ...visit, deleted: false }], entries: sleep }, timezone)));
}
