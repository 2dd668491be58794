import { codedError } from '#src/errors/coded-error.js';

import { toFormat2 } from './to-format-2.js';

// Each step takes a vault from one format to the next: the first from 1 to 2, and so on. Steps are only ever appended, and
// each must be safe to run twice, since the app can be killed in the middle of one.
const steps = [toFormat2];

export const FORMAT_KEY = 'format';

export async function upgradeFormat(vault, marker, migrations = steps) {
  const latest = migrations.length + 1;
  const stored = (await marker.getMany([FORMAT_KEY]))[FORMAT_KEY];

  if (!stored) return marker.setMany({ [FORMAT_KEY]: String(latest) });
  if (Number(stored) > latest) throw codedError('format-newer', 'A newer app stored this data');

  for (let version = Number(stored); version < latest; version += 1) {
    await migrations[version - 1](vault);
    await marker.setMany({ [FORMAT_KEY]: String(version + 1) });
  }
}
