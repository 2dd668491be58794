import { expect, test } from 'vitest';

import { searchNotes, searchWords, splitByMatches } from './note-search.js';

const notes = [
  { text: 'Park walk with José', category: null },
  { text: 'Ate well (2 helpings)', category: 'Nutrición' },
];

test.each([
  ['PARK', [0]],
  ['jose  walk', [0]],
  ['nutricion', [1]],
  ['(2', [1]],
  ['null', []],
  [' ', [0, 1]],
])('searching for "%s"', (search, found) => {
  expect(searchNotes(notes, searchWords(search))).toEqual(found.map((index) => notes[index]));
});

test.each(['José', 'Jose\u0301'])('a match in %s is marked whole, after an emoji too', (name) => {
  expect(splitByMatches(`🙂 ${name} slept`, searchWords('jose'))).toEqual([
    { text: '🙂 ', match: false },
    { text: name, match: true },
    { text: ' slept', match: false },
  ]);
});
