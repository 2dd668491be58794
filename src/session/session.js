import { OFFLINE_CODES } from '#src/errors/coded-error.js';
import { withDeadline } from '#src/errors/deadline.js';
import { createQueue } from '#src/storage/task-queue.js';
import { wipeVault } from '#src/storage/vault.js';
import { signInRenewed } from '#src/store/sync-status.js';
import { ORDINARY_FAILURES } from '#src/sync/engine.js';

import { createCurrentWorkspace } from './current-workspace.js';
import { watchIdle } from './idle-watch.js';
import { createLock } from './lock.js';
import { createLossesSelector } from './losses.js';
import { events } from './reducer.js';
import { ANSWER_TIMEOUT_MS } from './rules.js';
import { requestAccount, sendAnswers, signInProblem } from './sign-in.js';
import { createSessionState } from './state.js';

const EXPECTED_FAILURES = ['denied', ...OFFLINE_CODES];

/**
 * Decides who is signed in on this phone, and when her records are wiped. Only three things wipe them: she signs out, she
 * is deactivated and has sent or given up her last work, or she agrees to erase records whose key is gone.
 *
 * @param {import('#src/hooks/use-services.js').Services} services
 * @param {import('#src/features.js').Features} features
 */
export function createSession(services, features) {
  const { backend, clock, crashReports, lifecycle } = services;
  const state = createSessionState(services);
  const selectLosses = createLossesSelector(features);
  // Sign-ins and wipes run one at a time, so that one person's wipe can never erase the next person's records.
  const inTurn = createQueue();
  const unsentListeners = new Set();
  const supervisorListeners = new Set();
  let idle;
  // The person whose wipe has begun and not ended.
  let leavingUserId = null;

  const reportUnsent = (counts) => unsentListeners.forEach((listener) => listener(counts));
  const reportSupervisor = (isSupervisor) => supervisorListeners.forEach((listener) => listener(isSupervisor));
  const workspace = createCurrentWorkspace(services, features, state, {
    onSignInNeeded: requireSignIn,
    onDeactivated: leaveDeactivated,
    onUnsentChange: reportUnsent,
    onSupervisorChange: reportSupervisor,
  });

  function requireSignIn(userId) {
    const profile = state.profile();

    if (profile?.userId === userId && !profile.leaving) state.apply(events.refused());
  }

  async function adoptToken(token) {
    let isWanted = true;
    const signingIn = backend.auth.signIn(token, () => isWanted);

    await withDeadline(clock, ANSWER_TIMEOUT_MS, signingIn).finally(() => (isWanted = false));
  }

  async function switchUser({ token, user, agency }) {
    await state.rememberAgency(agency.code);
    // The last person's sync ends before the token changes, so nothing of hers is sent under the new name.
    await workspace.close();
    // The new profile replaces the stored `leaving` mark, so a wipe that failed must be finished first.
    if (leavingUserId) await finishLeaving(leavingUserId);

    try {
      await adoptToken(token);
      workspace.storeOnNextOpen({ user, agency });
      idle.restart();
      await state.apply(events.signedIn({ user, agency }));
    } finally {
      // After a failure the profile is still the last person's, so this opens her records again.
      await workspace.open();
    }
  }

  // The same person gets only a new token, so her screen, her PIN and her records stay as they are.
  async function renewOrSwitch(answer) {
    if (!workspace.get() || answer.user.id !== state.profile().userId || state.profile().refused)
      return switchUser(answer);

    await adoptToken(answer.token);
    workspace
      .get()
      .store.dispatch(signInRenewed())
      .catch((error) => crashReports.capture(error, 'session'));
  }

  // Gives what went wrong, or null after a success or when the person backs out. `onQuestions` gets what the server asks of
  // a newcomer, if anything.
  async function signIn(request, adopt, onQuestions) {
    try {
      const answer = await request;

      if (answer) await inTurn(() => adopt(answer));

      return null;
    } catch (error) {
      if (!EXPECTED_FAILURES.includes(error.code)) crashReports.capture(error, 'sign-in');
      if (error.details?.questions) onQuestions?.(error.details.questions);

      return signInProblem(error);
    }
  }

  // The stored profile says `leaving` until the last step, so a restart finishes a wipe that was cut short.
  async function finishLeaving(userId) {
    const wiping = workspace.get();

    leavingUserId = userId;
    await workspace.close();
    await (wiping ? wiping.wipe() : wipeVault(services, userId));
    reportSupervisor(false);
    reportUnsent({ waiting: 0, refused: 0 });
    for (const clear of features.onLeave) await clear(services);
    await backend.auth.signOut();
    await state.apply(events.left());
    leavingUserId = null;
  }

  function offerRetry(error) {
    crashReports.capture(error, 'session');
    state.failToLoad();
  }

  function leave(reason) {
    const { userId } = state.profile();

    inTurn(async () => {
      // Someone else may have signed in while this waited for its turn.
      if (state.profile()?.userId !== userId) return;
      await state.apply(events.leaving(reason));
      await finishLeaving(userId);
    }).catch(offerRetry);
  }

  // Even with an empty outbox the wipe can erase something, such as an unfinished form. The next screen then says so.
  function leaveDeactivated() {
    leave(selectLosses(workspace.get().store.getState()).length > 0 ? 'deactivated-with-loss' : 'deactivated');
  }

  const load = () =>
    state
      .load()
      .then(() => (state.profile()?.leaving ? finishLeaving(state.profile().userId) : workspace.open()))
      .catch(offerRetry);

  const open = () => inTurn(() => (state.getState().startUp === 'done' ? workspace.open() : load()));

  // iOS can start the app in the background while the Keychain is locked. It can be read once she opens the app.
  function retryOnReturn(presence) {
    const { signInChosen, startUp, vault } = state.getState();

    if (presence === 'active' && !signInChosen && (startUp === 'failed' || vault === 'key-unreadable')) open();
  }

  return {
    ...createLock(services, state, () => idle.restart()),
    getState: state.getState,
    subscribe: state.subscribe,
    agencyCode: state.agencyCode,
    store: () => workspace.get().store,
    touch: () => idle?.touch(),
    chooseSignIn: (chosen) => state.apply(events.signInChosen(chosen)),
    retry: open,
    signIn: (agencyCode, onQuestions) => signIn(requestAccount(services, agencyCode), switchUser, onQuestions),
    answerQuestions: (answers) => signIn(sendAnswers(services, answers), switchUser),
    renewSignIn: () => signIn(requestAccount(services, state.agencyCode()), renewOrSwitch),
    signOut: () => leave('signed-out'),
    leaveDeactivated,
    selectLosses,

    // The screens and each background run call this. The first call opens the records, and none unlocks the app.
    start() {
      if (!idle) {
        idle = watchIdle(services, () => state.apply(events.idled()));
        backend.auth.onSignedOut(requireSignIn);
        lifecycle.subscribe(retryOnReturn);
      }

      return open();
    },

    // When the app is swiped away, Android may keep its process to go on sending. The app must be locked when it reopens.
    screensClosed: () => state.apply(events.idled()),

    /** @param {(counts: import('#src/store/workspace.js').UnsentCounts) => void} listener */
    onUnsentChange: (listener) => void unsentListeners.add(listener),

    /** @param {(isSupervisor: boolean) => void} listener Told whenever someone's records open, and when her role changes. */
    onSupervisorChange: (listener) => void supervisorListeners.add(listener),

    needsSignIn() {
      const { startUp, profile } = state.getState();

      return startUp === 'done' && (!profile || profile.refused);
    },

    // Tries once to send the outbox, and fetches nothing. It ends within the 30 seconds that a background run gets.
    async push() {
      if (workspace.get()) await withDeadline(clock, ANSWER_TIMEOUT_MS, workspace.get().pushNow()).catch(() => {});
    },

    // Dispatches a thunk that asks the server something, within the same 30 seconds. The next run repeats one that fails.
    async runBriefly(thunk) {
      if (!workspace.get()) return;

      await withDeadline(clock, ANSWER_TIMEOUT_MS, workspace.get().store.dispatch(thunk)).catch((error) => {
        if (!ORDINARY_FAILURES.includes(error.code)) crashReports.capture(error, 'background');
      });
    },

    // Tries to send everything, and gives whether the server answered.
    async sendAll() {
      const { store, syncNow } = workspace.get();

      return withDeadline(clock, ANSWER_TIMEOUT_MS, syncNow()).then(
        () => store.getState().sync.push.error === null,
        () => false,
      );
    },

    // Erases records whose key is gone. Her account is stored with them, so she stays signed in only if she has just
    // signed in and the account is still in memory.
    async eraseUnreadable() {
      const account = workspace.unstoredAccount();

      if (!account) return leave('signed-out');

      return inTurn(() => wipeVault(services, account.user.id).then(workspace.open, offerRetry));
    },
  };
}
