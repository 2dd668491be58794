import isEqual from 'lodash/isEqual.js';
import max from 'lodash/max.js';

import { journalKeysOf, vaultOwners } from '#src/storage/vault.js';
import { isItemKey } from '#src/sync/outbox.js';

// Sealed work is unsent work that an earlier user left on this phone, encrypted with her key. This entry has, by her user
// id, the time at which someone else's session first found it. All of that work was recorded before then.
const SEALED_AT = 'sealedAt';

/**
 * When anyone but this user last left unsent work on the phone, or null if there is none. It reads storage keys only, and
 * decrypts nothing.
 */
export async function findSealedWork(services, userId) {
  const phone = services.storage.open('session');
  const others = (await vaultOwners(services)).filter((owner) => owner !== userId);
  const keys = await Promise.all(others.map((owner) => journalKeysOf(services, owner)));
  const known = JSON.parse((await phone.getMany([SEALED_AT]))[SEALED_AT] ?? '{}');
  const times = Object.fromEntries(
    others
      .filter((owner, index) => keys[index].some(isItemKey))
      .map((owner) => [owner, known[owner] ?? services.clock.now()]),
  );

  // If this cannot be stored, the work counts as newly sealed at the next start.
  if (!isEqual(times, known)) await phone.setMany({ [SEALED_AT]: JSON.stringify(times) }).catch(() => {});

  return max(Object.values(times)) ?? null;
}
