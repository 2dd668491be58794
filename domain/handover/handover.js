import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';

import { ABOUT_NEWS_KINDS, aboutNews } from '../about/about-news.js';
import { withoutCallEdits } from '../events/events.js';
import { nurseHoldOn } from '../medications/dose-checks.js';
import { hadReaction } from '../medications/dose-flags.js';
import { isDoubled } from '../medications/double-doses.js';
import { awaitsEntry, DOSE_WINDOW, wasGiven } from '../medications/slot-status.js';
import { newestReadingNews, readingKind } from '../readings/reading-news.js';
import { stillCounts } from '../records/voiding.js';
import { isUrgent } from '../review/review.js';
import { visitSpan } from '../visits/visit-span.js';
import { allergyNews, goalNews, holdNews, orderNews } from './handover-plan.js';
import { waitingNews } from './waiting-reports.js';

/**
 * One thing that a worker should know as she begins a visit.
 *
 * @typedef {object} News
 * @property {string} kind One of NEWS_KINDS.
 * @property {string} key Stays the same until there is something more to tell.
 * @property {number} at When it happened.
 * @property {object} record The record or the slot that the news is about.
 * @property {object} [change] The latest entry that someone else made in the record's history.
 * @property {object} [version] The version of the order that it is about.
 * @property {number} [others] How many earlier readings of its kind and type it stands for.
 * @property {string} [name] The allergy, the goal, or what a waiting report is about.
 */

const SERIOUS_KINDS = [
  'seriousEvent',
  'eventWaiting',
  'allergyAdded',
  'allergyWaiting',
  ...ABOUT_NEWS_KINDS,
  'reaction',
  'reactionWaiting',
  'injury',
  'injuryWaiting',
  'outsideLimits',
  'readingWaiting',
  'stopWaiting',
  'doubleDose',
  'asNeededTwice',
  'givenAgainstNurse',
  'unsafeDose',
];

/** Every kind of news, in the order in which the hand-over card shows them. */
const NEWS_KINDS = [
  ...SERIOUS_KINDS,
  ...['orderStopped', 'orderChanged', 'orderAdded', 'orderEnded', 'hold', 'away'],
  ...['holdEnded', 'awayEnded', 'holdVoided', 'awayVoided', 'orderChanging', 'allergyRemoved'],
  ...['missed', 'omitted', 'refused', 'refusedButTaken', 'asNeeded', 'doseVoided', 'doseRemark', 'followUp'],
  ...['countDiffers', 'supplyChanged'],
  ...['eventVoided', 'seizure', 'incident', 'taskRefused', 'note'],
  ...['goalAdded', 'goalChanged', 'goalEnded', 'waiverNote', 'addendum'],
  ...['reading', 'readingVoided'],
  // Unknown doses come last. Days without a signal make dozens of them, and they must not hide what the phone does
  // know.
  'unknownDose',
];

export const isSerious = ({ kind }) => SERIOUS_KINDS.includes(kind);

/** When the worker last left the client before `visit`, or null. `ownVisits` are the worker's visits to that client. */
export function lastLeftAt(visit, ownVisits) {
  const earlier = ownVisits.map(visitSpan).filter(({ start }) => start < visitSpan(visit).start);
  const last = maxBy(earlier, 'start');

  return last ? (last.end ?? last.start) : null;
}

// When a record first reached the server. A note that is written straight to Firestore has no `firstReceivedAt`, so its
// `receivedAt` is used, or its `createdAt` once an edit has moved `receivedAt`.
const arrivedAt = (record) => record.firstReceivedAt ?? (record.history ? record.createdAt : record.receivedAt);

const isNew = (record, { since, userId }) => record.userId !== userId && arrivedAt(record) > since;

const changeOf = (record, { since, userId }) =>
  record.history?.findLast((change) => change.userId !== userId && change.at > since);

// News of the care records that someone else added or changed. `kindOf(record, change)` gives the kind of news, or
// nothing for a record that is not worth telling.
const careNews = (records, when, timeField, kindOf) =>
  records.flatMap((record) => {
    const change = changeOf(record, when);
    const kind = (change || isNew(record, when)) && kindOf(record, change);

    return kind ? { kind, key: [record.id, kind, change?.at].join('@'), at: record[timeField], record, change } : [];
  });

function doseKind(entry, change, { orders, entries }) {
  const { orderId, slotId } = entry;
  const order = orders.find(({ id }) => id === orderId);
  const wasTaken = () => slotId && entries.some((other) => other.slotId === slotId && wasGiven(other));

  if (!stillCounts(entry)) return 'doseVoided';
  if (hadReaction(entry)) return 'reaction';
  if (!slotId && order && isDoubled(entry, order, entries)) return 'asNeededTwice';
  if (entry.flags?.some(isUrgent)) return 'unsafeDose';
  if (entry.status === 'refused') return wasTaken() ? 'refusedButTaken' : 'refused';
  if (!slotId) return 'asNeeded';

  return (change || entry.notes || entry.varianceReason) && 'doseRemark';
}

function supplyKind({ entryType, difference, voided }) {
  if (voided || entryType === 'witnessed') return null;

  return entryType === 'count' ? difference && 'countDiffers' : 'supplyChanged';
}

function slotNews(slot, when) {
  const { id, version, scheduledAt, omission } = slot;
  const item = (kind, detail) => ({ kind, key: [id, kind, detail].join('@'), at: scheduledAt, record: slot, version });
  const isNews = (record) => isNew(record, when) || changeOf(record, when);
  const given = slot.entries.filter(wasGiven);
  const nurseHold = given.length > 0 && nurseHoldOn(given[0], slot.omissions);
  const lateAt = scheduledAt + DOSE_WINDOW;

  if (given.length > 1 && given.some((entry) => arrivedAt(entry) > when.since)) return item('doubleDose', given.length);
  if (nurseHold && [nurseHold, ...given].some(isNews)) return item('givenAgainstNurse', nurseHold.id);
  if (omission && !slot.entry)
    return isNews(omission) && omission.reason !== 'notNeeded' ? item('omitted', omission.id) : [];
  // A dose that was overdue before `since` is news only if its records changed, as when voiding an entry leaves it
  // missed.
  if (
    !awaitsEntry(slot) ||
    lateAt > when.startAt ||
    (lateAt <= when.since && ![...slot.entries, ...slot.omissions].some(isNews))
  )
    return [];

  return item(lateAt > when.syncedAt ? 'unknownDose' : 'missed');
}

/**
 * What has happened to a client, most important first.
 *
 * @param {object} records The client's records by kind, and her charted `slots`.
 * @param {object} when
 * @param {number} when.since News is what reached the server, or took effect, after this. When it was written does not count.
 * @param {number} when.startAt The start of the worker's visit. Doses that fall due later are hers to give.
 * @param {number} when.syncedAt When the phone last heard from the server. A later dose without a record may have been given.
 * @param {number} when.now
 * @param {string} when.userId The worker, whose own doings are no news to her.
 * @param {string} when.timezone
 * @returns {News[]}
 */
export function handover(
  {
    client,
    orders,
    holds,
    goals,
    slots,
    entries,
    addenda,
    incidents,
    readings,
    supplyEntries,
    taskResults,
    seriousEvents,
    notes,
    waiverNotes,
  },
  when,
) {
  const news = [
    allergyNews(client, when),
    aboutNews(client, when),
    waitingNews(client, when),
    orders.flatMap((order) => orderNews(order, when)),
    holdNews({ holds, orders }, when, (record) => isNew(record, when) || changeOf(record, when)),
    goalNews(goals, when),
    slots.flatMap((slot) => slotNews(slot, when)),
    careNews(entries, when, 'givenAt', (entry, change) => doseKind(entry, change, { orders, entries })),
    careNews(supplyEntries, when, 'at', supplyKind),
    careNews(addenda, when, 'createdAt', ({ medAdminId }) => (medAdminId ? 'followUp' : 'addendum')),
    careNews(incidents, when, 'startAt', ({ injury }) => (injury ? 'injury' : 'incident')),
    careNews(seriousEvents.map(withoutCallEdits), when, 'at', ({ voided }) =>
      voided ? 'eventVoided' : 'seriousEvent',
    ),
    newestReadingNews(careNews(readings, when, 'at', readingKind)),
    careNews(taskResults, when, 'createdAt', ({ result }) => result === 'refused' && 'taskRefused'),
    careNews(notes, when, 'createdAt', () => 'note'),
    careNews(waiverNotes, when, 'createdAt', (note) => isNew(note, when) && !note.voided && 'waiverNote'),
  ];

  return sortBy(news.flat(), [({ kind }) => NEWS_KINDS.indexOf(kind), ({ at }) => -at]);
}
