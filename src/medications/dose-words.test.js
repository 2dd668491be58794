import { expect, test } from 'vitest';

import { formatFor } from '#src/i18n/format.js';

import { removalLabel } from './dose-words.js';

const removal = { patchRemoved: true, patchRemovedAt: Date.parse('2026-06-09T20:05Z'), patchNotes: 'Piel irritada' };

test.for([
  ['en', removal, /^Patch removed: .*Jun 9.*8:05 PM\. Piel irritada$/],
  ['es', removal, /^Parche retirado: .*9.*jun.*\. Piel irritada$/],
  ['en', { patchRemoved: false }, /^The patch was not removed after all$/],
])("a patch's removal is worded in its reader's language, %s", ([language, addendum, words]) => {
  expect(removalLabel(formatFor(language, 'UTC'), addendum)).toMatch(words);
});
