import { combineSlices, configureStore, createSelector } from '@reduxjs/toolkit';
import sumBy from 'lodash/sumBy.js';

import { isSupervisor } from '#domain/records/access.js';
import { entities } from '#domain/records/registry.js';
import { openAccountStore } from '#src/storage/account-store.js';
import { openDraftStore } from '#src/storage/draft-store.js';
import { openRecordStore } from '#src/storage/record-store.js';
import { openVault } from '#src/storage/vault.js';
import { createEngine } from '#src/sync/engine.js';
import { openOutbox } from '#src/sync/outbox.js';
import { isInScope } from '#src/sync/scope.js';

import { draftsSlice } from './drafts.js';
import { storageChanged, storageReducer } from './storage-slice.js';
import { syncSlice } from './sync-status.js';

const reducer = combineSlices({ storage: storageReducer }, syncSlice, draftsSlice);

/**
 * @typedef {object} ThunkExtra The third argument of every thunk that is dispatched to a workspace's store.
 * @property {object} services What the app was started with; see docs/services.md.
 * @property {import('#src/storage/account-store.js').AccountStore} account
 * @property {import('#src/sync/outbox.js').Outbox} outbox
 * @property {ReturnType<typeof openDraftStore>} drafts
 * @property {import('#src/storage/record-store.js').RecordStore} records
 * @property {ReturnType<typeof createEngine>} engine
 */

/**
 * @typedef {object} UnsentCounts How much of a user's work the server lacks.
 * @property {number} waiting What needs nothing from her: the outbox's sendable items, and features' work under way.
 * @property {number} refused What she must see to: items that the server has refused, and features' work that failed.
 */

// Everything that belongs to one signed-in user: her storage, her sync and a store of her own, so that nothing can carry
// over to the next person. `account` is given only after a full sign-in.
export async function openWorkspace(services, features, { userId, agencyId, account: fresh }, handlers) {
  const publish = (change) => store.dispatch(storageChanged(change));
  const vault = await openVault(services, userId, features.migrations);
  const [contents, records] = await Promise.all([
    vault.journal.readAll(),
    openRecordStore(vault.records, {
      userId,
      progressEntries: features.progressEntries,
      mayKeep: (entity, record) => isInScope(records.progress().scope, account.current().user, entity, record),
      onChange: publish,
      onDamage() {
        services.crashReports.capture(new Error('A bucket was damaged'), 'storage');
        engine.downloadSoon();
      },
    }),
  ]);
  const account = await openAccountStore(vault.journal, contents, fresh, (next) => publish({ account: next }));
  const outbox = openOutbox(vault.journal, contents, (next) => publish({ outbox: next }));
  const drafts = openDraftStore(vault.journal, contents, services.cipher.randomId);
  const onStatus = (status) => store.dispatch(syncSlice.actions.syncChanged(status));
  const engine = createEngine(
    services,
    { userId, agencyId, account, outbox, records },
    {
      ...handlers,
      onStatus,
      findNeeds: (today) => Promise.all(reasons().map(({ find }) => store.dispatch(find(today)))),
      // A supervisor may hear of the whole agency's changes, and only the records by or for her bear on her reasons.
      changesNeeds: (entity, changed) =>
        (!records.progress().scope.supervisor || changed.some((record) => isHers(entity, record))) &&
        reasons().some(({ reads }) => reads.includes(entity)),
    },
  );
  const isHers = (entity, record) => [record.userId, record[entities[entity].workerField]].includes(userId);
  const reasons = () => features.reasonsToFollow.filter(({ appliesTo }) => appliesTo(records.progress().scope));

  /** @type {ThunkExtra} */
  const extraArgument = { services, account, outbox, drafts, records, engine };
  const store = configureStore({
    reducer,
    devTools: false,
    preloadedState: { drafts: drafts.stored },
    // The two development checks are off because they would walk every record in memory after every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  publish({ account: account.current(), outbox: outbox.snapshot(), progress: records.progress() });
  // What was refused gets another try with the new sign-in's permissions.
  if (fresh) await outbox.clearMarks();

  // Calls the listener with the selected value now, and again whenever it changes.
  function watch(select, listener) {
    let last = select(store.getState());

    store.subscribe(() => {
      if (select(store.getState()) !== last) listener((last = select(store.getState())));
    });
    listener(last);
  }

  const selectUnsent = createSelector(
    [({ storage }) => storage.outbox, ...features.unsentCounts],
    (_, ...ofFeatures) => ({
      waiting: outbox.sendable().length + sumBy(ofFeatures, 'waiting'),
      refused: outbox.refused().length + sumBy(ofFeatures, 'refused'),
    }),
  );

  return {
    store,
    start: engine.start,
    stop: engine.stop,
    syncNow: engine.syncNow,

    async pushNow() {
      for (const resume of features.beforeBackgroundPush) {
        await store.dispatch(resume()).catch((error) => services.crashReports.capture(error, 'background'));
      }

      await engine.pushNow();
    },

    /** @param {(counts: UnsentCounts) => void} listener */
    watchUnsent: (listener) => watch(selectUnsent, listener),

    // Whether the agency has the user as active, going by the last that the server said.
    watchActive: (listener) => watch(({ storage }) => storage.account.user.active, listener),

    watchSupervisor: (listener) =>
      watch(({ storage }) => storage.account.user.active && isSupervisor(storage.account.user), listener),

    async wipe() {
      await engine.stop();
      await vault.wipe();
    },
  };
}
