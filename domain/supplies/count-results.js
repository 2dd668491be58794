import uniq from 'lodash/uniq.js';

import { daysLeftIfLow } from './days-left.js';
import { CONFIRM_WITHIN, confirmationsOf, isCount } from './ledger.js';
import { REMOVALS } from './schemas.js';

/** How one of a ledger's `counts` came out. The server keeps these fields on the count. */
export const resultOf = (count, counts) => ({
  opensLedger: count.opens,
  expectedQuantity: count.expected,
  difference: count.difference,
  tolerance: count.tolerance,
  confirmedBy: uniq(confirmationsOf(count, counts).map(({ record }) => record.authorName)),
});

/**
 * The count just before this one whose difference this one found too. The balance has gone on from that count, so this one
 * differs by nothing, but it must not read as a match.
 */
export const differenceRepeatedBy = (count, counts) =>
  count.difference === 0
    ? counts.filter(({ at, difference }) => difference && at < count.at && count.at - at <= CONFIRM_WITHIN).at(-1)
    : undefined;

/** The days of supply at a count, if it is the first to find the supply low. Review so hears of it once, not every shift. */
export function daysLeftIfNewlyLow(count, { lines, ...supply }) {
  const daysAt = (line) => daysLeftIfLow({ ...supply, lines: lines.slice(0, lines.indexOf(line) + 1), at: line.at });
  const previous = lines.slice(0, lines.indexOf(count)).filter(isCount).at(-1);

  return previous && daysAt(previous) != null ? null : daysAt(count);
}

export function supplyFlags({ entryType, voided, opensLedger, difference, confirmedBy, daysLeft }) {
  // On one person's word, a removal or a void can make a short count match, so a supervisor sees those too.
  if (voided) return entryType === 'received' || opensLedger ? ['supplyVoided'] : [];
  if (entryType === 'witnessed') return confirmedBy.length > 0 ? [] : ['wasteNotRecorded'];
  if (entryType === 'wasted' && confirmedBy.length === 0) return ['supplyRemoved', 'wasteUnwitnessed'];
  if (entryType !== 'count') return REMOVALS.includes(entryType) ? ['supplyRemoved'] : [];

  return [
    Boolean(difference) && 'countDiffers',
    difference == null && !opensLedger && 'countUnchecked',
    daysLeft != null && 'lowSupply',
    confirmedBy.length === 0 && 'countUnconfirmed',
  ].filter(Boolean);
}

/** The latest count, if it is another person's and this user's own count would be in time to confirm it. */
export function countToConfirm(counts, userId, now) {
  const last = counts.at(-1);
  const isOpen = last && last.record.userId !== userId && now - last.at < CONFIRM_WITHIN;

  return isOpen && confirmationsOf(last, counts).length === 0 ? last : null;
}

/** Why a worker on a visit should count now: 'confirm', 'arrival' or 'leaving'. Null if she has just counted. */
export function countDue(counts, { userId, inAt }, now) {
  const hers = counts.filter(({ record }) => record.userId === userId).at(-1);

  if (hers && now - hers.at < CONFIRM_WITHIN) return null;
  if (countToConfirm(counts, userId, now)) return 'confirm';

  return hers && hers.at > inAt - CONFIRM_WITHIN ? 'leaving' : 'arrival';
}
