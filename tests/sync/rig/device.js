import { createControls } from '#dev/stand-ins/controls.js';
import { MINUTE } from '#domain/calendar/days.js';
import { features } from '#src/features.js';
import { entityOfBucket, isBucketName } from '#src/storage/bucket-names.js';
import { fromTables } from '#src/storage/tables.js';
import { openVault } from '#src/storage/vault.js';
import { openQuery, querySelectors, retainBuckets } from '#src/store/queries.js';
import { createRecord, editRecord } from '#src/store/record-thunks.js';
import { selectSyncStatus, selectUnsent } from '#src/store/sync-status.js';
import { openWorkspace } from '#src/store/workspace.js';

import { startProcess } from './app-process.js';
import { createDisk } from './disk.js';

// Shorter than any request's deadline, so a save or a read that waited for a silent network fails its test.
const LOCAL_WAIT = 20_000;

export const NO_FAULTS = {
  fullDisk: false,
  writesUntilKill: null,
  lastWriteLands: false,
  lostAnswers: 0,
  commitLagMs: 0,
};

// What useRecords does, without React.
const readAsScreen = (select) => async (dispatch, getState) => {
  const { release, loaded } = dispatch(retainBuckets(select.names(getState()), select.only));

  return loaded.then(() => select.records(getState()) ?? dispatch(readAsScreen(select))).finally(release);
};

// A phone in the world's time. Each action lets time pass until it is done, and rejects with 'killed' if the app dies first.
export function createDevice(world, disk = createDisk()) {
  const { time, server } = world;
  const controls = createControls();
  let app, workspace;

  async function finish(promise, mostMs = LOCAL_WAIT) {
    let done = false;

    promise.catch(() => {}).then(() => (done = true));
    await time.passUntil(() => done || !app.isAlive(), mostMs);

    return done ? promise : Promise.reject(Object.assign(new Error('The app was killed'), { code: 'killed' }));
  }

  async function launch(account) {
    // Someone else signs in within the same run of the app, while the last person's requests may still be answered.
    if (account && device.isOpen()) await finish(workspace.stop());
    else device.kill();
    if (!app?.isAlive()) app = startProcess(world, device);
    workspace = null;
    device.told = null;

    if (account) {
      device.connection = await server.signIn(account.user);
      device.userId = account.user.id;
    }

    const handlers = { onSignInNeeded: () => (device.told = 'signIn'), onDeactivated: () => (device.told = 'leave') };
    const who = { userId: device.userId, agencyId: server.agency.id, account };

    workspace = await finish(openWorkspace(app.services, features, who, handlers));
    workspace.start();
  }

  const state = () => workspace.store.getState();
  const dispatch = (thunk, mostMs) => finish(Promise.resolve(workspace.store.dispatch(thunk)), mostMs);

  const device = {
    disk,
    controls,
    state,
    store: () => workspace.store,
    dispatch,
    faults: { ...NO_FAULTS },
    crashes: [],
    set: controls.set,
    now: () => time.now() + controls.get().clockOffsetMs,
    isOpen: () => Boolean(workspace) && app.isAlive(),
    kill: () => app?.kill(),
    restart: () => launch(),

    async signIn({ id }) {
      // The session never has two workspaces of one person open.
      if (id === device.userId) device.kill();
      await launch({ user: await world.get('users', id), agency: server.agency });
    },

    async signOut() {
      const wiped = workspace.wipe();

      workspace = null;
      await finish(wiped);
    },

    syncNow: () => finish(workspace.syncNow(), 30 * MINUTE),
    status: () => selectSyncStatus(state()),
    unsent: () => selectUnsent(state()),
    create: (...args) => dispatch(createRecord(...args)),
    edit: (...args) => dispatch(editRecord(...args)),
    read: (entity, query = {}) => dispatch(readAsScreen(querySelectors(entity, query))),
    isComplete: (entity, query = {}) => querySelectors(entity, query).complete(state()),
    // Opens a screen on this query, and gives the function that closes it.
    show: (entity, query) => workspace.store.dispatch(openQuery(entity, query, device.isComplete(entity, query))),

    // Every server copy on the disk as [entity, record], whether or not any screen would show it.
    async stored() {
      const { records } = await openVault({ ...disk, cipher: world.cipher }, device.userId, features.migrations);
      const keys = (await records.keys()).filter((key) => isBucketName(key.split('#')[0]));

      return (await records.read(keys)).flatMap((part, i) =>
        fromTables(part?.tables ?? []).map((one) => [entityOfBucket(keys[i]), one]),
      );
    },
  };

  return device;
}
