import flatMap from 'lodash/flatMap.js';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

import { decisionsFor, flagsOf, inOrderOfUrgency, isRoutine } from './review.js';
import { visitsOverlap } from './visit-span.js';

/**
 * The Review items about one thing that happened, which share a card.
 *
 * @typedef {object} ReviewEvent
 * @property {string} id Its first item's.
 * @property {object[]} items Most urgent first.
 * @property {string[]} flags Those of all its items.
 */

// Two items are about one event if they share one of these keys: a record, a visit, a dose's slot, or the same trouble
// with several of a client's doses that were due together.
function keysOf(item, overlapping) {
  const { record, slot, clientId, others = [] } = item;
  const scheduledAt = (slot ?? record).scheduledAt;
  const sameTrouble = scheduledAt && `${clientId}/${scheduledAt}/${flagsOf(item)}`;

  // A missed dose's record is its order, which the doses of other days share.
  if (slot) return [slot.id, sameTrouble];

  const overlapped = flagsOf(item).includes('overlap')
    ? overlapping[record.userId].filter((visit) => visitsOverlap(record, visit))
    : [];

  return [...[record, ...others, ...overlapped].map(({ id }) => id), record.visitId, record.slotId, sameTrouble].filter(
    Boolean,
  );
}

/** @returns {ReviewEvent[]} Most urgent first. */
export function eventsOf(unordered) {
  const items = inOrderOfUrgency(unordered);
  const overlapping = groupBy(
    items.filter((item) => flagsOf(item).includes('overlap')).map(({ record }) => record),
    'userId',
  );
  const keys = items.map((item) => keysOf(item, overlapping));
  const holders = groupBy(
    keys.flatMap((own, index) => own.map((key) => ({ key, index }))),
    'key',
  );
  const placed = new Set();

  return items.flatMap(({ id }, first) => {
    if (placed.has(first)) return [];

    // A Set's loop also visits what is added during it, so this follows every chain of shared keys.
    const linked = new Set([first]);

    for (const index of linked) {
      placed.add(index);
      for (const key of keys[index]) for (const holder of holders[key]) linked.add(holder.index);
    }

    const own = sortBy([...linked]).map((index) => items[index]);

    return [{ id, items: own, flags: uniq(flatMap(own, flagsOf)) }];
  });
}

export const isRoutineEvent = ({ items }) => items.every(isRoutine);

/**
 * An event's items as the lists that a supervisor decides in turn. The routine ones are one list, and each other item is
 * alone. Those that only a correction closes come last, since an approved request may be that correction.
 */
export function stepsOf({ items }) {
  const [routine, single] = partition(items, isRoutine);
  const [decidable, toCorrect] = partition(single, (item) => decisionsFor(item).length > 0);

  return [...decidable.map((item) => [item]), routine, ...toCorrect.map((item) => [item])].filter(
    ({ length }) => length > 0,
  );
}

const TOPICS = {
  visits: 'time',
  timeRequests: 'time',
  medAdmins: 'medication',
  medOrders: 'medication',
  omissions: 'medication',
  holds: 'medication',
};

export const REVIEW_TOPICS = ['all', 'medication', 'time', 'other'];

export const eventsOnTopic = (events, topic) =>
  events.filter(({ items }) => topic === 'all' || items.some(({ entity }) => (TOPICS[entity] ?? 'other') === topic));
