import { OFFLINE_CODES } from '#src/errors/coded-error.js';
import { withDeadline } from '#src/errors/deadline.js';
import { createQueue } from '#src/storage/task-queue.js';
import { wipeVault } from '#src/storage/vault.js';
import { retryRefused } from '#src/store/sync-status.js';
import { openWorkspace } from '#src/store/workspace.js';

import { watchIdle } from './idle-watch.js';
import { createLock } from './lock.js';
import { createLossesSelector } from './losses.js';
import { events } from './reducer.js';
import { ANSWER_TIMEOUT_MS } from './rules.js';
import { findSealedWork } from './sealed-work.js';
import { requestAccount, signInProblem } from './sign-in.js';
import { createSessionState } from './state.js';

const EXPECTED_FAILURES = ['denied', ...OFFLINE_CODES];
const LASTING_TROUBLES = ['format-newer', 'key-missing'];

// The effects around the session reducer: whose records are open, and what sign-in and sign-out do to them.
export function createSession(services, features) {
  const { backend, clock, crashReports, lifecycle } = services;
  const state = createSessionState(services);
  const selectLosses = createLossesSelector(features);
  // Sign-ins and wipes take turns, so that one person's wipe can never land on the next person's records.
  const inTurn = createQueue();
  let workspace = null;
  // What the last sign-in brought, until a workspace has stored it.
  let account;
  let idle;
  const unsentListeners = new Set();

  const reportUnsent = (counts) => unsentListeners.forEach((listener) => listener(counts));

  async function closeRecords() {
    const closing = workspace;

    state.apply(events.vaultChanged('closed'));
    workspace = null;
    await closing?.stop();
  }

  async function openRecords() {
    const { userId, agencyId, refused } = state.profile() ?? {};

    if (!userId || refused || workspace) return;
    state.apply(events.vaultChanged('closed'));

    const checkingSealed = checkSealedWork(userId);

    try {
      const opened = await openWorkspace(
        services,
        features,
        { userId, agencyId, account },
        {
          onSignInNeeded: () => workspace === opened && requireSignIn(userId),
          onDeactivated: () => workspace === opened && leaveDeactivated(),
        },
      );

      await checkingSealed;
      workspace = opened;
      account = undefined;
      workspace.start({ inBackground: lifecycle.current() === 'background' });
      workspace.watchUnsent((counts) => workspace === opened && reportUnsent(counts));
      workspace.watchActive((active) => workspace === opened && followAccount(active));
      state.apply(events.vaultChanged('open'));
    } catch (error) {
      if (error.code === 'signed-out') return requireSignIn(userId);
      crashReports.capture(error, 'session');
      state.apply(events.vaultChanged(LASTING_TROUBLES.includes(error.code) ? error.code : 'key-unreadable'));
    }
  }

  const checkSealedWork = (userId) =>
    findSealedWork(services, userId).then(
      (sealedAt) => state.apply(events.sealedWorkChecked(sealedAt)),
      (error) => crashReports.capture(error, 'session'),
    );

  function followAccount(active) {
    const isNewlyDeactivated = !active && !state.profile().deactivated;

    state.apply(events.activeChanged(active));
    // The server holds a deactivated worker's work for review, so what it refused before gets one last try.
    if (isNewlyDeactivated) workspace.store.dispatch(retryRefused());
  }

  function requireSignIn(userId) {
    const profile = state.profile();

    if (profile?.userId === userId && !profile.leaving) state.apply(events.refused());
  }

  async function admit({ token, user, agency }) {
    let isWanted = true;

    await state.rememberAgency(agency.code);
    // The last person's sync ends before the token changes, so nothing of hers goes out under the new name.
    await closeRecords();

    try {
      const signingIn = backend.auth.signIn(token, () => isWanted);

      await withDeadline(clock, ANSWER_TIMEOUT_MS, signingIn);
      account = { user, agency };
      idle.restart();
      await state.apply(events.signedIn(account));
    } finally {
      isWanted = false;
      await openRecords();
    }
  }

  // The profile says `leaving` until the last step, so a restart finishes a wipe that was cut short.
  async function finishLeaving() {
    const wiping = workspace;

    await closeRecords();
    await (wiping ? wiping.wipe() : wipeVault(services, state.profile().userId));
    reportUnsent({ waiting: 0, refused: 0 });
    for (const clear of features.onLeave) await clear(services);
    await backend.auth.signOut();
    await state.apply(events.left());
  }

  function offerRetry(error) {
    crashReports.capture(error, 'session');
    state.failToLoad();
  }

  function leave(reason) {
    const { userId } = state.profile();

    inTurn(async () => {
      if (state.profile()?.userId !== userId) return;
      await state.apply(events.leaving(reason));
      await finishLeaving();
    }).catch(offerRetry);
  }

  // An empty outbox can still leave an unfinished form or a failed punch behind, and she is then told so.
  const leaveDeactivated = () =>
    leave(selectLosses(workspace.store.getState()).length > 0 ? 'deactivated-with-loss' : 'deactivated');

  const load = () =>
    state
      .load()
      .then(() => (state.profile()?.leaving ? finishLeaving() : openRecords()))
      .catch(offerRetry);

  const open = () => inTurn(() => (state.getState().startUp === 'done' ? openRecords() : load()));

  // iOS can start the app unseen while the Keychain is still locked, and that failure is over by the time she opens it.
  function retryOnReturn(presence) {
    const { signInChosen, startUp, vault } = state.getState();

    if (presence === 'active' && !signInChosen && (startUp === 'failed' || vault === 'key-unreadable')) open();
  }

  return {
    ...createLock(services, state, () => idle.restart()),
    getState: state.getState,
    subscribe: state.subscribe,
    agencyCode: state.agencyCode,
    store: () => workspace.store,
    touch: () => idle?.touch(),
    chooseSignIn: (chosen) => state.apply(events.signInChosen(chosen)),
    retry: open,
    signOut: () => leave('signed-out'),
    leaveDeactivated,
    selectLosses,

    // The screens and each background run call this. Whichever comes first opens the records, and the session stays locked.
    start() {
      if (!idle) {
        idle = watchIdle(services, () => state.apply(events.idled()));
        backend.auth.onSignedOut(requireSignIn);
        lifecycle.subscribe(retryOnReturn);
      }

      return open();
    },

    // Android closes the screens when the app is swiped away, and may keep the process, which then goes on sending.
    screensClosed: () => state.apply(events.idled()),

    /** @param {(counts: import('#src/store/workspace.js').UnsentCounts) => void} listener */
    onUnsentChange: (listener) => void unsentListeners.add(listener),

    needsSignIn() {
      const { startUp, profile } = state.getState();

      return startUp === 'done' && (!profile || profile.refused);
    },

    // Tries once to send the outbox, and fetches nothing. It ends in time for the 30 seconds that a background run gets.
    push: async () => workspace && withDeadline(clock, ANSWER_TIMEOUT_MS, workspace.pushNow()).catch(() => {}),

    // Gives what went wrong, or null after a success or when the person backs out.
    async signIn(agencyCode) {
      try {
        const answer = await requestAccount(services, agencyCode);

        if (answer) await inTurn(() => admit(answer));

        return null;
      } catch (error) {
        if (!EXPECTED_FAILURES.includes(error.code)) crashReports.capture(error, 'sign-in');

        return signInProblem(error);
      }
    },

    // Tries to send everything, and gives whether the server answered.
    async sendAll() {
      const { store, syncNow } = workspace;

      return withDeadline(clock, ANSWER_TIMEOUT_MS, syncNow()).then(
        () => store.getState().sync.push.error === null,
        () => false,
      );
    },

    // For records whose key is gone. Without a fresh sign-in, nothing is left that says who she is.
    async eraseUnreadable() {
      if (!account) return leave('signed-out');

      const { id } = account.user;

      return inTurn(() => wipeVault(services, id).then(openRecords, offerRetry));
    },
  };
}
