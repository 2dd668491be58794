import { retryRefused } from '#src/store/sync-status.js';
import { openWorkspace } from '#src/store/workspace.js';

import { events } from './reducer.js';
import { findSealedWork } from './sealed-work.js';

// Trying again cannot fix these two. Any other failure to open is shown as 'key-unreadable', and is tried again.
const LASTING_FAILURES = ['format-newer', 'key-missing'];

/**
 * Opens and closes the workspace (storage, sync and store) of the person whom the session's profile names. At most one is
 * open, and whatever a closed one still reports is ignored, because someone else may have the phone by then.
 */
export function createCurrentWorkspace(services, features, state, handlers) {
  const { onSignInNeeded, onDeactivated, onUnsentChange, onSupervisorChange } = handlers;
  const { crashReports, lifecycle } = services;
  let workspace = null;
  // The `{ user, agency }` of the last sign-in, until a workspace has opened and stored it.
  let unstoredAccount;

  const checkSealedWork = (userId) =>
    findSealedWork(services, userId).then(
      (sealedAt) => state.apply(events.sealedWorkChecked(sealedAt)),
      (error) => crashReports.capture(error, 'session'),
    );

  function onActiveChange(active) {
    const isNewlyDeactivated = !active && !state.profile().deactivated;

    state.apply(events.activeChanged(active));
    // The server sets a deactivated worker's work aside for review, so items that it refused before get one last try.
    if (isNewlyDeactivated) workspace.store.dispatch(retryRefused());
  }

  return {
    get: () => workspace,
    unstoredAccount: () => unstoredAccount,
    storeOnNextOpen: (account) => void (unstoredAccount = account),

    // It never rejects: the session's `vault` says how the opening went.
    async open() {
      const { userId, agencyId, refused } = state.profile() ?? {};

      if (!userId || refused || workspace) return;
      state.apply(events.vaultChanged('closed'));

      const checkingSealed = checkSealedWork(userId);

      try {
        const whileOpen = (handler) => (value) => workspace === opened && handler(value);
        const opened = await openWorkspace(
          services,
          features,
          { userId, agencyId, account: unstoredAccount },
          { onSignInNeeded: whileOpen(() => onSignInNeeded(userId)), onDeactivated: whileOpen(onDeactivated) },
        );

        await checkingSealed;
        workspace = opened;
        unstoredAccount = undefined;
        workspace.start({ inBackground: lifecycle.current() === 'background' });
        // The role comes first, since it decides whether an empty outbox ends the background runs.
        workspace.watchSupervisor(whileOpen(onSupervisorChange));
        workspace.watchUnsent(whileOpen(onUnsentChange));
        workspace.watchActive(whileOpen(onActiveChange));
        state.apply(events.vaultChanged('open'));
      } catch (error) {
        if (error.code === 'signed-out') return onSignInNeeded(userId);
        crashReports.capture(error, 'session');
        state.apply(events.vaultChanged(LASTING_FAILURES.includes(error.code) ? error.code : 'key-unreadable'));
      }
    },

    async close() {
      const closing = workspace;

      state.apply(events.vaultChanged('closed'));
      workspace = null;
      await closing?.stop();
    },
  };
}
