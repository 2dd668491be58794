import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';

import { DAY, MINUTE } from '../../../domain/calendar/days.js';
import { stillCounts } from '../../../domain/records/voiding.js';
import { daysLeftIfNewlyLow, resultOf } from '../../../domain/supplies/count-results.js';
import { goesByUse, RECENT_USE } from '../../../domain/supplies/days-left.js';
import { balanceAfter, CONFIRM_WITHIN, isCount, ledgerOf } from '../../../domain/supplies/ledger.js';

const LOOK_BACKS = [DAY, 8 * DAY, 64 * DAY, Infinity];

const isLiveCount = (entry) => entry.entryType === 'count' && stillCounts(entry);

export const findEntries = (unit, orderId, from, until) =>
  unit.find('supplyEntries', [
    ['orderId', '==', orderId],
    ['at', '>=', Math.max(0, from)],
    ...(until ? [['at', '<=', until]] : []),
  ]);

const findDoses = (unit, orderId, from, until) =>
  unit.find('medAdmins', [
    ['orderId', '==', orderId],
    ['givenAt', '>=', from],
    ['givenAt', '<=', until],
  ]);

// The entries from the count before this one. The search widens in steps, so daily counts read no more as history grows.
async function findSincePrevious(unit, count, until) {
  for (const span of LOOK_BACKS) {
    const entries = unionBy([count], await findEntries(unit, count.orderId, count.at - span, until), 'id');
    const earlier = entries.filter((entry) => isLiveCount(entry) && entry.at < count.at - CONFIRM_WITHIN);
    const previous = maxBy(earlier, 'at');

    if (previous) return { entries: entries.filter(({ at }) => at > previous.at - MINUTE), fromStart: false };
    if (span === Infinity) return { entries, fromStart: true };
  }
}

/** The fields that the server keeps on a count. A voided count keeps those that it had. */
export async function judgeCount(unit, entry) {
  if (!isLiveCount(entry)) return {};

  const until = entry.at + CONFIRM_WITHIN;
  const [order, found] = await Promise.all([
    unit.get('medOrders', entry.orderId),
    findSincePrevious(unit, entry, until),
  ]);
  const from = minBy(found.entries, 'at').at - (order.versions.some(goesByUse) ? RECENT_USE : MINUTE);
  const supply = { order, unit: entry.unit, timezone: unit.agency.timezone };
  const lines = ledgerOf({ ...supply, ...found, doses: await findDoses(unit, order.id, from, until) });
  const count = lines.find((line) => isCount(line) && line.id === entry.id);

  return { ...resultOf(count, lines.filter(isCount)), daysLeft: daysLeftIfNewlyLow(count, { ...supply, lines }) };
}

/**
 * Judges again the counts that a change at any of these `times` bears on: the next one, those that may confirm it, and those
 * that a changed balance is carried on to by counts within their tolerance.
 */
export async function judgeCountsAgain(unit, orderId, times, annotate) {
  const later = await findEntries(unit, orderId, Math.min(...times) - CONFIRM_WITHIN);
  const counts = sortBy(later.filter(isLiveCount), 'at');
  const spans = times.map((time) => ({
    from: time - CONFIRM_WITHIN,
    until: (counts.find(({ at }) => at > time + MINUTE)?.at ?? Infinity) + CONFIRM_WITHIN,
  }));

  let balanceMoved = false;

  for (const count of counts) {
    if (!balanceMoved && !spans.some(({ from, until }) => count.at >= from && count.at <= until)) continue;

    const result = await judgeCount(unit, count);
    // Raising the flag afresh brings a settled count back to Review when it now differs by another amount.
    const isNews = Boolean(result.difference) && result.difference !== count.difference;
    const flags = (count.flags ?? []).filter((flag) => !isNews || flag !== 'countDiffers');

    await annotate(unit, 'supplyEntries', { ...count, flags }, { ...result, ...(isNews && { settlement: null }) });
    balanceMoved = balanceAfter({ ...count, ...result }) !== balanceAfter(count);
  }
}
