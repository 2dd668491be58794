import { expect, test } from 'vitest';

import { inOrderOfUrgency } from './review.js';

test('a double dose comes first, then an import’s news, and each item ranks by its worst flag', () => {
  const items = [
    { id: 'unknown', flags: ['fromANewerServer'], createdAt: 9 },
    { id: 'older visit', flags: ['weakFix'], createdAt: 1 },
    { id: 'newer visit', flags: ['weakFix'], createdAt: 2 },
    { id: 'reaction', flags: ['lateDose', 'reaction'], createdAt: 3 },
    { id: 'import', flags: ['importStopped'], createdAt: 1 },
    { id: 'double', kind: 'doubleDose', createdAt: 0 },
  ];

  expect(inOrderOfUrgency(items).map(({ id }) => id)).toEqual([
    'double',
    'import',
    'reaction',
    'newer visit',
    'older visit',
    'unknown',
  ]);
});
