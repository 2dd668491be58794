import pickBy from 'lodash/pickBy.js';

import { MINUTE } from '#domain/calendar/days.js';
import { OFFLINE_CODES, SIGN_IN_LAPSED } from '#src/errors/coded-error.js';
import { isNewerDocument } from '#src/storage/account-store.js';

import { download } from './download.js';
import { createListeners } from './listen.js';
import { outOfTouch } from './long-absence.js';
import { namedClientsOf } from './parties.js';
import { pull } from './pull.js';
import { push } from './push.js';
import { watchRenewal } from './renewal.js';
import { backoffAfter, createRetryingTask } from './retry.js';
import { createServerClient } from './server.js';

// Some networks let requests through and block listeners. The phone then pulls this often.
const POLL_WITHOUT_LISTENERS = 5 * MINUTE;
// On a return to the app this soon after a pull, the listeners alone bring what was missed, and a pull would ask for it twice.
const RESUME_WITHIN = 30 * MINUTE;
// If they have not all connected by then, the phone pulls after all.
const WAIT_FOR_LISTENERS = 5000;
// Nothing tells a phone that the server has been updated, so work that waits for that is offered again this often.
const RETRY_OUTDATED_SERVER = 30 * MINUTE;

// Failures that are no fault of the app, and so are not reported as crashes.
export const ORDINARY_FAILURES = [...OFFLINE_CODES, SIGN_IN_LAPSED, 'stopped', 'signed-out', 'denied', 'wiped'];

/**
 * @typedef {object} UserData The signed-in user, and what the phone stores for her.
 * @property {string} userId
 * @property {string} agencyId
 * @property {import('#src/storage/account-store.js').AccountStore} account
 * @property {import('./outbox.js').Outbox} outbox
 * @property {import('#src/storage/record-store.js').RecordStore} records
 */

/**
 * What each step of sync is given.
 *
 * @typedef {UserData & SyncParts} SyncContext
 *
 * @typedef {object} SyncParts
 * @property {ReturnType<typeof createServerClient>} server
 * @property {ReturnType<typeof createListeners>} listeners
 * @property {ReturnType<typeof watchRenewal>} renewal
 * @property {{ now: () => number }} clock The phone's clock, which may be wrong.
 * @property {(status: object) => void} onStatus Merges fields into the sync status that screens show.
 * @property {(today: string) => Promise<import('./following.js').Needs[]>} findNeeds Asks the features' reasons.
 * @property {() => { open: [string, object][], closed: [string, object][] }} screenQueries The [entity, query] pairs that
 *   screens show, and those about a client that they have closed since the last call.
 */

/**
 * Decides when to push the outbox, pull changes and download missing days. The three are separate tasks, so that a long
 * download never delays sending a record.
 *
 * @param {UserData} userData
 * @param {object} handlers `changesNeeds(entity, changed)` says whether those records can change what `findNeeds` gives.
 */
export function createEngine(services, userData, handlers) {
  const { onStatus, onSignInNeeded, onDeactivated, findNeeds, changesNeeds } = handlers;
  const { clock, network, lifecycle, crashReports } = services;
  const { outbox, account } = userData;
  const renewal = watchRenewal({ onStatus, onLapsed: () => listeners.stop() });
  const server = createServerClient(services, userData, renewal.learn);
  const openQueries = new Set();
  const closedQueries = new Map();
  let subscriptions = [];
  let online = true;
  let inFront = true;
  let leftListening = false;
  let hasPulled = false;
  let needsServerTime = false;
  let listenerFailures = 0;
  let bulkJobs = 0;
  let cancelPoll;
  let cancelResend;

  const isRunning = () => subscriptions.length > 0;
  const canReach = () => isRunning() && online;
  // The rules deny a deactivated user's listeners, so her phone only polls to learn whether she has been reactivated.
  const mayListen = () => inFront && online && bulkJobs === 0 && account.current().user.active;

  function pullAfter(wait) {
    cancelPoll?.();
    if (wait && canReach() && inFront) cancelPoll = clock.after(wait, pushThenPull);
  }

  const listeners = createListeners(
    { ...userData, server },
    {
      onAccount({ user, agency }) {
        // A change to the user may change the phone's scope, so it is left to a pull, which stores the two in order.
        if (user && isNewerDocument(user, account.current().user)) pushThenPull();

        return agency && account.update({ agency });
      },
      onChanges: (entity, changed) => changesNeeds(entity, changed) && downloadSoon(),
      onListening(listening) {
        if (listening) listenerFailures = 0;
        pullAfter(listening ? null : POLL_WITHOUT_LISTENERS);
        onStatus({ listening, listenedUntil: clock.now() });
      },
      // A listener usually fails because the user has lost a client, which a pull puts right. So the first pull is at once.
      onBroken: () => pullAfter((listenerFailures += 1) === 1 ? 1 : backoffAfter(listenerFailures - 1)),
    },
  );
  const downloadSoon = () => canReach() && downloading.run();

  function screenQueries() {
    const closed = [...closedQueries.values()];

    closedQueries.clear();

    return { open: [...openQueries], closed };
  }

  const context = { ...userData, server, listeners, renewal, clock, onStatus, findNeeds, screenQueries };
  const reportOutOfTouch = () => onStatus({ behind: pickBy(outOfTouch(userData.records.progress(), clock.now())) });

  const createTask = (name, work) =>
    createRetryingTask(work, {
      clock,
      onState: (state) => onStatus({ [name]: state }),
      onFailure(error) {
        if (!isRunning()) return false;
        if (error?.code === 'signed-out') onSignInNeeded();
        if (!ORDINARY_FAILURES.includes(error?.code)) crashReports.capture(error, 'sync');

        return online && error?.code !== 'signed-out';
      },
    });

  const hasSentLastWork = () => isRunning() && !account.current().user.active && outbox.isEmpty();

  const pushing = createTask('push', async () => {
    await push(context, { needsServerTime });
    needsServerTime = false;
    cancelResend?.();
    if (outbox.waitsForServerUpdate())
      cancelResend = clock.after(RETRY_OUTDATED_SERVER, () => canReach() && pushing.run());
    // A deactivated user is signed out only after a new pull, because she may have been reactivated since the last one.
    if (hasSentLastWork()) pulling.run();
  });

  const downloading = createTask('download', () => download(context, (downloaded) => onStatus({ downloaded })));

  const pulling = createTask('pull', async () => {
    hasPulled = false;
    await pull(context);
    hasPulled = true;
    if (hasSentLastWork()) onDeactivated();
    if (!isRunning()) return;
    if (mayListen()) listeners.start();
    if (!listeners.isListening()) pullAfter(POLL_WITHOUT_LISTENERS);
    downloading.run();
  });

  async function pushThenPull() {
    if (!isRunning()) return;

    needsServerTime = true;
    await pushing.run();
    await pulling.run();
  }

  // Stops the listeners and the polling. Resolves once their last snapshot is stored.
  function stopListening() {
    const stored = listeners.stop();

    pullAfter(null);

    return stored;
  }

  function leave() {
    leftListening = listeners.isListening();
    stopListening();
  }

  function comeBack() {
    const sincePull = clock.now() - userData.records.progress().lastSyncAt;
    const isBrief = leftListening && hasPulled && sincePull >= 0 && sincePull < RESUME_WITHIN;

    if (!isBrief || !mayListen()) return pushThenPull();

    needsServerTime = true;
    pushing.run();
    pullAfter(WAIT_FOR_LISTENERS);
    listeners.start();
    downloading.run();
  }

  function onNetwork(connected) {
    const changed = connected !== online;

    online = connected;
    onStatus({ online });
    if (changed) (online ? pushThenPull : stopListening)();
  }

  function onLifecycle(state) {
    if (state === 'inactive' || inFront === (state === 'active')) return;

    inFront = state === 'active';
    reportOutOfTouch();
    (inFront ? comeBack : leave)();
  }

  return {
    server,
    syncNow: pushThenPull,
    signInRenewed: renewal.renewed,
    // For background runs. It ignores `online`, which can be out of date because a suspended app gets no network events.
    pushNow: async () => isRunning() && outbox.sendable().length > 0 && pushing.run(),
    // The timer lets the screen say "saved" before the work of sending starts.
    sendSoon: () => clock.after(0, () => canReach() && pushing.run()),
    downloadSoon,

    // Adds a screen's query to those that downloads must answer, until the function that it returns is called.
    openQuery(entity, query) {
      const pair = [entity, query];

      openQueries.add(pair);

      // A client who was opened without a signal is followed once there is one.
      return () => {
        openQueries.delete(pair);
        if (namedClientsOf(query)) closedQueries.set(JSON.stringify(pair), pair);
      };
    },

    // For work that writes thousands of records, which one pull afterwards brings far faster than listeners do.
    async withoutListeners(work) {
      bulkJobs += 1;

      try {
        await stopListening();

        return await work();
      } finally {
        bulkJobs -= 1;
        if (canReach()) pushThenPull();
      }
    },

    // With `inBackground`, the first push and pull wait until the app is opened.
    start({ inBackground = false } = {}) {
      if (isRunning()) return;

      inFront = !inBackground;
      reportOutOfTouch();
      server.setOpen(true);
      subscriptions = [network.subscribe(onNetwork), lifecycle.subscribe(onLifecycle)];
      if (online && inFront) pushThenPull();
    },

    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions = [];
      server.setOpen(false);
      cancelResend?.();
      [pushing, pulling, downloading].forEach((task) => task.cancelRetry());

      return stopListening();
    },
  };
}
