import { configureStore } from '@reduxjs/toolkit';

import { createProfileStore } from './profile-store.js';
import { events, sessionReducer } from './reducer.js';

// The reducer's state, with its profile kept in the Keychain.
export function createSessionState(services) {
  const store = configureStore({ reducer: sessionReducer, devTools: false, middleware: () => [] });
  const profiles = createProfileStore(services);
  const save = (profile) => profiles.save(profile).catch((error) => services.crashReports.capture(error, 'session'));
  let agencyCode = '';

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    profile: () => store.getState().profile,
    agencyCode: () => agencyCode,

    async load() {
      const stored = await profiles.load();

      agencyCode = stored.agencyCode ?? '';
      store.dispatch(events.started(stored.profile));
    },

    // This empties the state without saving it, so the stored profile is still there for the next try.
    failToLoad: () => store.dispatch(events.startFailed()),

    async rememberAgency(code) {
      await profiles.saveAgencyCode(code);
      agencyCode = code;
    },

    async apply(event) {
      const before = store.getState().profile;

      store.dispatch(event);
      if (store.getState().profile !== before) await save(store.getState().profile);
    },

    // Stores the profile before the screen changes, so that closing the app can neither lose a new PIN nor undo a wrong try.
    async applyOnceStored(event) {
      await save(sessionReducer(store.getState(), event).profile);
      await this.apply(event);
    },
  };
}
