import { createSelector, createSlice } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy.js';
import merge from 'lodash/merge.js';

import { SERVER_OUTDATED } from '#src/errors/coded-error.js';

const IDLE = { busy: false, error: null, retryAt: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    online: true,
    listening: false,
    listenedUntil: null,
    downloaded: null,
    // By entity: true while the phone has missed so many changes that screens must say "not downloaded".
    behind: {},
    // When this phone's sign-in is due for renewal, and its stage, as the server last said in this run of the app.
    renewal: { dueAt: null, stage: 'fresh' },
    // How many changes this phone has made in this run of the app, through its outbox or a function.
    ownChanges: 0,
    // True while the server has no totals for this phone's day, and asking it for them has failed.
    totalsFailed: false,
    push: IDLE,
    pull: IDLE,
    download: IDLE,
  },
  reducers: {
    syncChanged: (state, { payload }) => void merge(state, payload),
    madeChange: (state) => void (state.ownChanges += 1),
  },
});

// One entry for each record in the outbox, however many edits it has there.
export const selectUnsent = createSelector([(state) => state.storage.outbox], ({ items, marks }) =>
  Object.values(groupBy(items, ({ entity, record }) => `${entity}/${record.id}`)).map((edits) => {
    const { entity, record } = edits.at(-1);
    const mark = edits.map(({ opId }) => marks[opId]).find((one) => one?.refused) ?? marks[edits[0].opId];

    return { entity, record, refused: false, attempts: 0, lastError: null, ...mark };
  }),
);

export const selectSyncStatus = createSelector(
  [
    (state) => state.sync,
    (state) => state.storage.progress.lastSyncAt,
    (state) => state.storage.outbox.unreadable,
    selectUnsent,
  ],
  ({ online, listening, listenedUntil, downloaded, push, pull, download }, pulledAt, unreadable, unsent) => {
    const failing = [push, pull, download].find(({ error }) => error && error !== 'stopped');

    return {
      online,
      // While this is true, the phone hears of each change as it happens, however old lastSyncAt is.
      listening,
      syncing: push.busy || pull.busy,
      lastSyncAt: pulledAt && Math.max(pulledAt, listenedUntil ?? 0),
      error: failing?.error ?? null,
      retryAt: failing?.retryAt ?? null,
      // From 0 to 1 while history is being downloaded, and otherwise null.
      downloaded,
      pendingCount: unsent.length + unreadable,
      refusedCount: unsent.filter(({ refused }) => refused).length,
      // Those of the pending records that the server is too old to take.
      tooNewCount: unsent.filter(({ lastError }) => lastError === SERVER_OUTDATED).length,
      unreadableCount: unreadable,
    };
  },
);

/** When the phone last heard from the server: Infinity while it hears of each change as it happens, and 0 if it never has. */
export function selectSyncedAt(state) {
  const { listening, online, lastSyncAt } = selectSyncStatus(state);

  return listening && online ? Infinity : (lastSyncAt ?? 0);
}

/** Whether the phone hears nothing of colleagues' work until its user signs in again. */
export const selectSignInLapsed = (state) => state.sync.renewal.stage === 'lapsed';

export const syncNow =
  () =>
  (dispatch, getState, { engine }) =>
    engine.syncNow();

// Removes a record's refused items from the outbox for good. The caller asks the user first.
export const discardRefused =
  (recordId) =>
  (dispatch, getState, { outbox }) =>
    outbox.remove(outbox.refused().filter(({ record }) => record.id === recordId));

export const retryRefused =
  () =>
  async (dispatch, getState, { outbox, engine }) => {
    await outbox.clearMarks();
    await engine.syncNow();
  };

// What was refused gets another try with the new sign-in, as after any other.
export const signInRenewed =
  () =>
  (dispatch, getState, { engine }) => {
    engine.signInRenewed();

    return dispatch(retryRefused());
  };
