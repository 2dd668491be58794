import { journalKeysOf, vaultOwners } from '#src/storage/vault.js';
import { isItemKey } from '#src/sync/outbox.js';

/** Whether anyone but this user has left unsent work on the phone. It reads storage keys only, and decrypts nothing. */
export async function hasSealedWork(services, userId) {
  const others = (await vaultOwners(services)).filter((owner) => owner !== userId);
  const keys = await Promise.all(others.map((owner) => journalKeysOf(services, owner)));

  return keys.flat().some(isItemKey);
}
