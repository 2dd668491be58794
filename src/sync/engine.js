import pickBy from 'lodash/pickBy.js';

import { MINUTE } from '#domain/calendar/days.js';
import { OFFLINE_CODES, SERVER_OUTDATED } from '#src/errors/coded-error.js';

import { backfill } from './backfill.js';
import { createListeners } from './listen.js';
import { outOfTouch } from './long-absence.js';
import { pull } from './pull.js';
import { push } from './push.js';
import { backoffAfter, createLane } from './retry.js';
import { reachServer } from './server.js';

// Some networks let requests through and block listeners.
const POLL_WITHOUT_LISTENERS = 5 * MINUTE;
// Nothing tells a phone that the server has been updated, so work that waits for that is offered again this often.
const RETRY_OUTDATED_SERVER = 30 * MINUTE;
const ORDINARY_FAILURES = [...OFFLINE_CODES, SERVER_OUTDATED, 'stopped', 'signed-out', 'denied', 'wiped'];

// Decides when to push, pull and download. Each has a lane of its own, so a long download never holds up a dose.
export function createEngine(services, local, { onStatus, onSignInNeeded, onDeactivated }) {
  const { clock, network, lifecycle, crashReports } = services;
  const { outbox, account } = local;
  const server = reachServer(services, local);
  const asked = new Set();
  let subscriptions = [];
  let online = true;
  let inFront = true;
  let greet = false;
  let breaks = 0;
  let bulkJobs = 0;
  let cancelPoll;
  let cancelResend;

  const isRunning = () => subscriptions.length > 0;
  const canReach = () => isRunning() && online;

  function pullAfter(wait) {
    cancelPoll?.();
    if (wait && canReach() && inFront) cancelPoll = clock.after(wait, round);
  }

  const listeners = createListeners(
    { ...local, server },
    {
      onAccount({ user, agency }) {
        if (user?.receivedAt > account.current().user.receivedAt) round();

        return agency && account.update({ agency });
      },
      onLive(live) {
        if (live) breaks = 0;
        pullAfter(live ? null : POLL_WITHOUT_LISTENERS);
        onStatus({ live, liveUntil: clock.now() });
      },
      // The usual cause is a change of assignments, which the next pull learns of.
      onBroken: () => pullAfter((breaks += 1) === 1 ? 1 : backoffAfter(breaks - 1)),
    },
  );
  const downloadSoon = () => canReach() && downloading.run();
  const context = { ...local, server, listeners, clock, onStatus, downloadSoon };
  const noteAbsence = () => onStatus({ behind: pickBy(outOfTouch(local.records.progress(), clock.now())) });

  const lane = (name, work) =>
    createLane(work, {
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

  const pushing = lane('push', async () => {
    await push(context, { greet });
    greet = false;
    cancelResend?.();
    if (outbox.waitsForServerUpdate())
      cancelResend = clock.after(RETRY_OUTDATED_SERVER, () => canReach() && pushing.run());
    // Only a pull lets her go, because she may have been reactivated since the last one.
    if (hasSentLastWork()) pulling.run();
  });

  const downloading = lane('download', () =>
    backfill(context, { asked: () => [...asked], onProgress: (downloaded) => onStatus({ downloaded }) }),
  );

  const pulling = lane('pull', async () => {
    await pull(context);
    if (hasSentLastWork()) onDeactivated();
    if (!isRunning()) return;
    // A deactivated worker's phone only polls, which is how it learns that she is back.
    if (inFront && online && bulkJobs === 0 && account.current().user.active) listeners.start();
    if (!listeners.isLive()) pullAfter(POLL_WITHOUT_LISTENERS);
    downloading.run();
  });

  async function round() {
    if (!isRunning()) return;

    greet = true;
    await pushing.run();
    await pulling.run();
  }

  function rest() {
    const stored = listeners.stop();

    pullAfter(null);

    return stored;
  }

  function onNetwork(connected) {
    const changed = connected !== online;

    online = connected;
    onStatus({ online });
    if (changed) (online ? round : rest)();
  }

  function onLifecycle(state) {
    if (state === 'inactive' || inFront === (state === 'active')) return;

    inFront = state === 'active';
    noteAbsence();
    (inFront ? round : rest)();
  }

  return {
    server,
    syncNow: round,
    // It does not ask whether the phone is online, because a suspended app misses the network's reports.
    pushNow: async () => isRunning() && outbox.sendable().length > 0 && pushing.run(),
    // The screen says saved before the sending starts.
    sendSoon: () => clock.after(0, () => canReach() && pushing.run()),
    downloadSoon,

    // Says that a screen is showing this query, until the function that it returns is called.
    ask(entity, query) {
      const want = [entity, query];

      asked.add(want);

      return () => asked.delete(want);
    },

    // For work that writes thousands of records, which one pull afterwards brings far faster than listeners do.
    async withoutListeners(work) {
      bulkJobs += 1;

      try {
        await rest();

        return await work();
      } finally {
        bulkJobs -= 1;
        if (canReach()) round();
      }
    },

    // Started in the background, it leaves the first round until the app is opened.
    start({ inBackground = false } = {}) {
      if (isRunning()) return;

      inFront = !inBackground;
      noteAbsence();
      server.setOpen(true);
      subscriptions = [network.subscribe(onNetwork), lifecycle.subscribe(onLifecycle)];
      if (online && inFront) round();
    },

    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions = [];
      server.setOpen(false);
      cancelResend?.();
      [pushing, pulling, downloading].forEach((one) => one.rest());

      return rest();
    },
  };
}
