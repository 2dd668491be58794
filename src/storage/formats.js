import { codedError } from '#src/errors/coded-error.js';

/**
 * Takes a vault from one format to the next. It must be safe to run twice, since the app can be killed in the middle of it.
 *
 * @typedef {(vault: { journal: Database, records: Database }) => Promise<void>} Migration
 * @typedef {import('./vault.js').Database} Database
 */

export const FORMAT_KEY = 'format';

/**
 * Runs the migrations that a vault has not had yet. The first takes format 1 to 2, and so on. The format's number is read
 * from `plainStore`, which is not encrypted.
 */
export async function upgradeFormat(vault, plainStore, migrations) {
  const latest = migrations.length + 1;
  const stored = (await plainStore.getMany([FORMAT_KEY]))[FORMAT_KEY];

  if (!stored) return plainStore.setMany({ [FORMAT_KEY]: String(latest) });
  if (Number(stored) > latest) throw codedError('format-newer', 'A newer app stored this data');

  for (let version = Number(stored); version < latest; version += 1) {
    await migrations[version - 1](vault);
    await plainStore.setMany({ [FORMAT_KEY]: String(version + 1) });
  }
}
