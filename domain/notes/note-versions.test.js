import { expect, test } from 'vitest';

import { earlierVersionsOf } from './note-versions.js';

test('a note that was never edited, or was edited in format 1, has no earlier version', () => {
  expect(earlierVersionsOf({ text: 'Park walk' })).toEqual([]);
});

test('each earlier version is whole, and an edit that changed no wording makes none', () => {
  const history = [
    { at: 1, before: { text: 'Park walk' } },
    { at: 2, before: { category: null } },
    { at: 3, before: {}, superseded: { text: 'River walk' } },
    { at: 4, before: { deleted: false } },
  ];

  expect(earlierVersionsOf({ text: 'Lake walk', category: 'Outing', history })).toMatchObject([
    { at: 3, text: 'River walk', category: 'Outing', superseded: true },
    { at: 2, text: 'Lake walk', category: null, superseded: false },
    { at: 1, text: 'Park walk', category: null, superseded: false },
  ]);
});
