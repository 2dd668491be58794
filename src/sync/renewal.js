import max from 'lodash/max.js';

import { renewalStage } from '#domain/records/renewal.js';
import { codedError, SIGN_IN_LAPSED } from '#src/errors/coded-error.js';

/**
 * Follows what the reply to each push says of the age of this phone's sign-in. It goes by the server's clock and stores
 * nothing, so neither a wrong clock nor a start without signal asks anyone to sign in.
 */
export function watchRenewal({ onStatus, onLapsed }) {
  let dueAt = null;
  let stage = 'fresh';

  function enter(next) {
    stage = next;
    onStatus({ renewal: { dueAt, stage } });
    if (stage === 'lapsed') onLapsed();
  }

  return {
    learn({ signInDueAt, serverTime }) {
      // The reply to a push that left with the old token can arrive after a renewal.
      dueAt = max([dueAt, signInDueAt]) ?? null;
      enter(renewalStage(dueAt, serverTime));
    },

    renewed: () => enter('fresh'),

    requireReads() {
      if (stage === 'lapsed') throw codedError(SIGN_IN_LAPSED, 'Sync: the sign-in has lapsed');
    },
  };
}
