import max from 'lodash/max.js';
import union from 'lodash/union.js';

import { STORING_DELAY } from '#domain/records/query.js';
import { isUrgentItem } from '#domain/review/review.js';
import { keepPreference, selectPreference } from '#src/store/preferences.js';
import { findOnServer } from '#src/store/server-requests.js';

/**
 * What a supervisor's phone remembers between its looks for urgent Review items.
 *
 * @typedef {object} UrgentNews
 * @property {string[]} known The keys of the items that have rung or that she has seen in Review, oldest first.
 * @property {number} readUntil The latest `receivedAt` of the open items that a look has read.
 */

const PREFERENCE = 'urgentNews';
const MOST_KNOWN = 2000;

/** @returns {UrgentNews} */
const selectNews = (state) => selectPreference(state, PREFERENCE) ?? { known: [], readUntil: 0 };

// An alert that opens again gets a new `createdAt`, and is then news again.
const keyOf = ({ id, createdAt }) => `${id}@${createdAt}`;

export const urgentKeys = (items) => items.filter(isUrgentItem).map(keyOf);

const unknownKeys = (items, { known }) => {
  const keys = new Set(known);

  return urgentKeys(items).filter((key) => !keys.has(key));
};

/** Notes that the supervisor knows of these Review items, so that none of them rings. */
export const noteKnownItems =
  (items, readUntil = 0) =>
  async (dispatch, getState) => {
    const news = selectNews(getState());
    const added = unknownKeys(items, news);

    if (added.length === 0 && readUntil <= news.readUntil) return;

    await dispatch(
      keepPreference(PREFERENCE, {
        known: union(news.known, added).slice(-MOST_KNOWN),
        readUntil: Math.max(readUntil, news.readUntil),
      }),
    );
  };

export const openItemsQueries = (since) =>
  ['alerts', 'conflicts'].map((collection) => ({
    collection,
    where: [
      ['status', '==', 'open'],
      ['receivedAt', '>=', since],
    ],
    orderBy: 'receivedAt',
  }));

/**
 * Asks the server for the Review items that have opened since the last look, and calls `ring` if one of them is urgent and new to
 * her. They are noted only afterwards, so that a run that the system cuts off rings twice and not never.
 */
export const lookForUrgentItems = (ring) => async (dispatch, getState) => {
  const queries = openItemsQueries(selectNews(getState()).readUntil - STORING_DELAY);
  const items = (await Promise.all(queries.map((query) => dispatch(findOnServer(query))))).flat();

  if (unknownKeys(items, selectNews(getState())).length > 0) await ring();
  await dispatch(noteKnownItems(items, max(items.map(({ receivedAt }) => receivedAt))));
};
