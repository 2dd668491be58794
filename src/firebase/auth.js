import {
  beforeAuthStateChanged,
  connectAuthEmulator,
  initializeAuth,
  onIdTokenChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';

import { backendError } from './errors.js';
import { createTokenStore } from './token-store.js';

// The errors that mean that the server refuses the account. Any other, such as a 503 or a 429, says nothing about it.
const REFUSALS = [
  'auth/invalid-refresh-token',
  'auth/invalid-user-token',
  'auth/user-disabled',
  'auth/user-token-expired',
];

const signedOut = () => backendError({ code: 'unauthenticated' });
const unreachable = () => backendError({ code: 'unavailable' });

export function connectAuth(app, emulators, secrets) {
  const tokens = createTokenStore(secrets);
  const auth = initializeAuth(app, { persistence: tokens.Persistence });

  if (emulators) connectAuthEmulator(auth, `http://${emulators.host}:${emulators.auth}`, { disableWarnings: true });

  async function claimsOf(user, renew) {
    try {
      return (await user.getIdTokenResult(renew)).claims;
    } catch (error) {
      throw REFUSALS.includes(error.code) ? signedOut() : unreachable();
    }
  }

  async function restore() {
    await auth.authStateReady();
    await tokens.reveal();
  }

  return {
    // Resolves once this user has a valid token. Given a role, it also renews one issued for another role.
    async ready(userId, role) {
      const isFirstUse = !auth.currentUser;

      // A Keychain that cannot be read just now is worth another try, not a new sign-in.
      if (isFirstUse) await restore().catch(() => Promise.reject(unreachable()));

      const user = auth.currentUser;

      if (user?.uid !== userId) throw signedOut();

      const claims = await claimsOf(user, isFirstUse);

      if (role && claims.role !== role) await claimsOf(user, true);
    },

    async renew() {
      if (!auth.currentUser) throw signedOut();
      await claimsOf(auth.currentUser, true);
    },

    // An answer that comes after `isWanted` has turned false must not replace whoever has the phone by then.
    async signIn(token, isWanted = () => true) {
      // It does not matter if the stored tokens cannot be read, because this sign-in replaces them.
      await restore().catch(() => {});

      const unsubscribe = beforeAuthStateChanged(auth, () => {
        if (!isWanted()) throw new Error('The sign-in was given up.');
      });

      try {
        await signInWithCustomToken(auth, token);
      } catch (error) {
        throw REFUSALS.includes(error.code) ? signedOut() : backendError(error);
      } finally {
        unsubscribe();
      }
    },

    async signOut() {
      await signOut(auth);
      await tokens.clear();
    },

    // The SDK renews the token by itself, and drops the user when the server refuses to.
    onSignedOut(listener) {
      let userId = null;

      return onIdTokenChanged(auth, (user) => {
        if (userId && !user) listener(userId);
        userId = user?.uid ?? null;
      });
    },
  };
}
