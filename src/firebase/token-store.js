const SECRET = 'firebase-user';

/**
 * Keeps Firebase's tokens in the secrets service, in the shape of the SDK's own React Native persistence, which its
 * browser and Node builds do not export.
 *
 * At start-up the SDK checks a stored user with the server, waits up to a minute for the answer and deletes her on any
 * error, a 503 included. So the store looks empty until `reveal()`, which tells the SDK of the stored user as though
 * another browser tab had signed her in.
 */
export function createTokenStore(secrets) {
  let revealed = false;
  let announceChange;

  class Persistence {
    static type = 'LOCAL';
    type = 'LOCAL';

    async _isAvailable() {
      return true;
    }

    async _get() {
      return revealed ? JSON.parse(await secrets.get(SECRET)) : null;
    }

    async _set(key, user) {
      await secrets.set(SECRET, JSON.stringify(user));
    }

    async _remove() {
      if (revealed) await secrets.remove(SECRET);
    }

    _addListener(key, listener) {
      announceChange = listener;
    }

    _removeListener() {}
  }

  return {
    Persistence,
    clear: () => secrets.remove(SECRET),
    reveal() {
      revealed = true;

      return announceChange();
    },
  };
}
