import flatMap from 'lodash/flatMap.js';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

import { visitsOverlap } from '../visits/visit-span.js';
import { decisionsFor, flagsOf, inOrderOfUrgency, isRoutine } from './review.js';

/**
 * The Review items about one thing that happened, which share a card.
 *
 * @typedef {object} ReviewEvent
 * @property {string} id The id of the first item.
 * @property {object[]} items Most urgent first.
 * @property {string[]} flags The flags of all the items.
 */

// Two items are about one event if they share one of these keys: a record, a visit or a dose's slot.
function keysOf(item, overlapping) {
  const { record, slot, others = [] } = item;

  // A missed-dose item is keyed by its slot alone. Its `record` is the order, which would link missed doses of
  // different days.
  if (slot) return [slot.id];

  const overlapped = flagsOf(item).includes('overlap')
    ? overlapping[record.userId].filter((visit) => visitsOverlap(record, visit))
    : [];

  return [...[record, ...others, ...overlapped].map(({ id }) => id), record.visitId, record.slotId].filter(Boolean);
}

// Groups the items that share a key, directly or through other items. Each group keeps the order of `items`.
function linkedLists(items) {
  const overlapping = groupBy(
    items.filter((item) => flagsOf(item).includes('overlap')).map(({ record }) => record),
    'userId',
  );
  const keys = items.map((item) => keysOf(item, overlapping));
  const itemsByKey = groupBy(
    keys.flatMap((own, index) => own.map((key) => ({ key, index }))),
    'key',
  );
  const placed = new Set();

  return items.flatMap((item, first) => {
    if (placed.has(first)) return [];

    // A Set's loop also visits what is added during it, so this follows every chain of shared keys.
    const linked = new Set([first]);

    for (const index of linked) {
      placed.add(index);
      for (const key of keys[index]) for (const other of itemsByKey[key]) linked.add(other.index);
    }

    return [sortBy([...linked]).map((index) => items[index])];
  });
}

const flagsIn = (items) => uniq(flatMap(items, flagsOf));

// A client's doses that were due at the same time share a card too, but only if they have the same flags.
function cardKeyOf(items, index) {
  const [{ record, slot, clientId }] = items;
  const { scheduledAt } = slot ?? record;

  return scheduledAt ? `${clientId}/${scheduledAt}/${flagsIn(items)}` : `alone/${index}`;
}

/**
 * Groups Review items into events, most urgent first.
 *
 * @returns {ReviewEvent[]}
 */
export function eventsOf(unordered) {
  const lists = linkedLists(inOrderOfUrgency(unordered)).map((items, index) => ({
    items,
    key: cardKeyOf(items, index),
  }));

  return Object.values(groupBy(lists, 'key'))
    .map((card) => inOrderOfUrgency(flatMap(card, 'items')))
    .map((items) => ({ id: items[0].id, items, flags: flagsIn(items) }));
}

export const isRoutineEvent = ({ items }) => items.every(isRoutine);

/**
 * An event's items as the steps that a supervisor decides in turn. The routine items make one step, and each other item
 * is a step of its own. Items that only a correction closes come last, since approving a request may be that
 * correction.
 */
export function decisionStepsOf({ items }) {
  const [routine, single] = partition(items, isRoutine);
  const [decidable, toCorrect] = partition(single, (item) => decisionsFor(item).length > 0);

  return [...decidable.map((item) => [item]), routine, ...toCorrect.map((item) => [item])].filter(
    ({ length }) => length > 0,
  );
}

const TOPICS = {
  visits: 'time',
  timeRequests: 'time',
  shiftPlans: 'time',
  timeEntries: 'time',
  shiftReplies: 'time',
  medAdmins: 'medication',
  medOrders: 'medication',
  omissions: 'medication',
  holds: 'medication',
  supplyEntries: 'medication',
};

export const REVIEW_TOPICS = ['all', 'medication', 'time', 'other'];

export const eventsOnTopic = (events, topic) =>
  events.filter(({ items }) => topic === 'all' || items.some(({ entity }) => (TOPICS[entity] ?? 'other') === topic));
