import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

/**
 * A client's part of the dose totals is her round for the day, as a list of groups. A group has the doses that share a time and
 * a fate. Supervisors' phones read thousands of these, so a group is a bare list and its times are minutes from midnight.
 *
 * @typedef {[minute: number, timeline: number[], orders: number[], workerIds?: string[], entry?: EntryKey]} DoseGroup
 *   `timeline` is pairs of a minute and the status from then on, as its place in STATUSES. `orders` has an `orderCode` for each
 *   dose. `workerIds` are those who recorded them. An as-needed dose, a follow-up or a refusal is a group of its own, and names
 *   its `entry`.
 *
 * @typedef {[id: string, day: string, asNeeded?: 1]} EntryKey
 */

// Stored parts refer to these by their places, so a new status goes at the end. Null is for a dose that is off the round.
export const STATUSES = [
  ...[null, 'pending', 'due', 'overdue', 'given', 'refused', 'omitted'],
  ...['held', 'cancelled', 'byFamily', 'byClient', 'unknown', 'followUp'],
];

/**
 * A part from single doses, or null if there are none. A dose is { order, fate }: its order's code, and the rest of its group.
 *
 * @returns {?DoseGroup[]}
 */
export function toGroups(doses) {
  const byFate = Object.entries(groupBy(doses, ({ fate }) => JSON.stringify(fate)));
  const groups = sortBy(byFate, ([text]) => text).map(([, alike]) => {
    const [minute, timeline, ...recorded] = alike[0].fate;

    return [minute, timeline, sortBy(alike.map(({ order }) => order)), ...recorded];
  });

  return groups.length > 0 ? sortBy(groups, ([minute]) => minute) : null;
}

// A part's single doses, by a key that is the same whatever has been recorded for them.
function dosesIn(part) {
  const doses = (part ?? []).flatMap(([minute, timeline, orders, ...recorded]) => {
    const statuses = timeline.filter((_, index) => index % 2 === 1).map((status) => STATUSES[status]);
    const [entryId, , asNeeded] = recorded[1] ?? [];
    // As on a slot, a given dose outranks any other record of it.
    const rank = statuses.includes('given') ? 2 : Number(recorded.length > 0 || statuses.includes('omitted'));

    return orders.map((order) => [
      asNeeded ? `${entryId}/${statuses[0]}` : `${order}/${minute}`,
      { order, rank, fate: [minute, timeline, ...recorded] },
    ]);
  });

  return new Map(doses);
}

/**
 * The server's part with what a phone knows better, where that phone lacks some of the client's records and so counted `own`
 * without them. A dose that the phone has recorded is no longer due, and one that only the server knows as recorded stays so.
 * With all her orders and holds, the phone also knows best which doses there are to give.
 */
export function withOwnDoses(stored, own, has) {
  const ownDoses = dosesIn(own);
  const knowsPlan = has.clients && has.orders && has.holds;
  // Yesterday's dose is in no part once it has been recorded before midnight, so its absence says nothing of the plan.
  const isYesterdays = ({ fate: [minute] }) => minute < 0;
  const isGone = ([key, dose]) => dose.rank === 0 && !ownDoses.has(key) && (knowsPlan || isYesterdays(dose));
  const isNew = (dose) => dose.rank > 0 || (knowsPlan && !isYesterdays(dose));
  const doses = new Map([...dosesIn(stored)].filter((dose) => !isGone(dose)));

  for (const [key, dose] of ownDoses) {
    const known = doses.get(key);

    if (known ? dose.rank > known.rank || known.rank === 0 : isNew(dose)) doses.set(key, dose);
  }

  return toGroups([...doses.values()]);
}
