import round from 'lodash/round.js';
import sortBy from 'lodash/sortBy.js';

import { HOUR, MINUTE } from '../calendar/days.js';
import { sameUnit } from '../medications/dose-amounts.js';
import { versionRecorded } from '../medications/dose-record.js';
import { versionAt } from '../orders/order-versions.js';
import { stillCounts } from '../records/voiding.js';
import { inCountedUnit } from './counted-units.js';

/** Two workers' counts confirm each other only if they are at most this far apart. */
export const CONFIRM_WITHIN = HOUR;

// Three thirds of a tablet, each typed as 0.3333, must still make a whole one. Adding 0 turns -0 into 0.
const tidy = (amount) => (amount == null ? null : round(amount, 2) + 0);

/**
 * One line of an order's ledger. Amounts are in the ledger's unit, and null where they cannot be known.
 *
 * @typedef {object} Line
 * @property {string} id The record's.
 * @property {'dose' | 'count' | 'received' | 'wasted' | 'sentAway'} type
 * @property {number} at
 * @property {object} record The dose or the supply entry.
 * @property {?number} quantity
 * @property {?number} balance What is left after this line.
 * @property {boolean} [opens] For a count: the balance starts from it. It is the first since counting last began, and is not
 *   explained by deliveries alone.
 * @property {?number} [expected] For a count: the balance before it.
 * @property {?number} [difference] For a count: below 0 if it is short, and 0 if it is within its tolerance.
 * @property {number} [tolerance] For a count: how far it may be from the balance and still match.
 */

export const isCount = ({ type }) => type === 'count';

// Forms give times in whole minutes, so within a minute the moment of saving says whether a dose came before a count.
const momentOf = (at, { createdAt }) => (createdAt > at && createdAt < at + MINUTE ? createdAt : at);

// The server keeps a count's tolerance on it, so that a later setting does not judge it again.
const toleranceOf = ({ tolerance, unit }, { countTolerance, countedIn }, ledgerUnit) =>
  (sameUnit(unit, ledgerUnit) ? (tolerance ?? (sameUnit(unit, countedIn) ? countTolerance : 0)) : 0) ?? 0;

/** The balance after a count that the server has judged. */
export const balanceAfter = ({ quantity, tolerance, difference, expectedQuantity }) =>
  tolerance && difference === 0 ? expectedQuantity : quantity;

// A count within its tolerance leaves the balance as it was, so that small losses add up until they show.
function judged({ quantity }, { before, tolerance, isFirst }) {
  const gap = before != null && quantity != null ? tidy(quantity - before) : null;
  const difference = gap && Math.abs(gap) <= tolerance ? 0 : gap;

  // There may have been some in the house before the first delivery, so a first count can be short, but never over.
  if (isFirst && (before == null || difference > 0))
    return { opens: true, balance: quantity, expected: null, difference: null };

  return {
    opens: false,
    balance: tolerance && difference === 0 ? before : quantity,
    expected: tidy(before),
    difference,
  };
}

/**
 * An order's doses and supply entries in the order in which they happened, which does not depend on when they were sent.
 * The balance goes on from each count, so one loss shows as one difference.
 *
 * @param {object} sources
 * @param {string} [sources.unit] By default the unit in which the order is counted.
 * @param {boolean} sources.fromStart Whether the order has no entries before these, so that a first receipt adds to nothing.
 * @returns {Line[]}
 */
export function ledgerOf({ order, entries, doses, fromStart, unit = order.countedIn }) {
  const applies = (record) => record.orderId === order.id && stillCounts(record);
  const lineOf = (record, type, at, version, amount) => ({
    id: record.id,
    type,
    at: type === 'count' ? at : momentOf(at, record),
    record,
    quantity: version && inCountedUnit(order, version, { amount, unit: record.unit || version.unit }, unit),
  });
  const lines = [
    ...entries
      .filter((entry) => applies(entry) && entry.entryType !== 'witnessed')
      .map((entry) => lineOf(entry, entry.entryType, entry.at, versionAt(order, entry.at), entry.quantity)),
    ...doses
      .filter((dose) => applies(dose) && dose.status === 'given')
      .map((dose) => lineOf(dose, 'dose', dose.givenAt, versionRecorded(dose, order), dose.doseGiven)),
  ];
  let unopened = fromStart;
  let uncounted = fromStart;
  let balance = null;

  return sortBy(lines, 'at', isCount, 'id').map((line, index, sorted) => {
    const { type, quantity } = line;

    // Nobody records deliveries while counting is stopped, so the balance from before a restart says nothing.
    if (order.countingRestarts?.some((at) => at > sorted[index - 1]?.at && at <= line.at)) {
      unopened = true;
      uncounted = true;
      balance = null;
    }

    const opens = unopened && (type === 'count' || type === 'received');
    const before = opens && type === 'received' ? 0 : balance;
    const known = before != null && quantity != null;

    if (opens) unopened = false;

    if (type === 'count') {
      const tolerance = toleranceOf(line.record, order, unit);
      const result = judged(line, { before, tolerance, isFirst: uncounted && (opens || before != null) });
      const startsLines =
        !fromStart && !opens && tolerance > 0 && sorted.findIndex(isCount) === index && before == null;

      uncounted = false;
      // What came before these lines is known only from the server's result.
      balance = startsLines ? balanceAfter(line.record) : result.balance;

      return { ...line, ...result, tolerance, balance: tidy(balance) };
    }

    balance = known ? before + (type === 'received' ? quantity : -quantity) : null;

    return { ...line, balance: tidy(balance) };
  });
}

/**
 * The other people's counts that confirm one of a ledger's `counts`: those near it in time, with no difference between
 * them. Neither record names the other, so two phones without a signal can still confirm each other's count.
 */
export const confirmationsOf = (count, counts) =>
  counts.filter((other, index) => {
    if (other.record.userId === count.record.userId || Math.abs(other.at - count.at) > CONFIRM_WITHIN) return false;

    const [first, last] = sortBy([index, counts.indexOf(count)]);

    return counts.slice(first + 1, last + 1).every(({ difference }) => difference === 0);
  });
