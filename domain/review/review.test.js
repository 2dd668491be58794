import { expect, test } from 'vitest';

import { decisionsFor, inOrderOfUrgency, isRoutine } from './review.js';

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
    'unknown',
    'newer visit',
    'older visit',
  ]);
});

test.for([
  [{ flags: ['weakFix'] }, [['acknowledge', false]], true],
  [{ flags: ['lateDose', 'reaction'] }, [['acknowledge', true]], false],
  [{ kind: 'doubleDose' }, [['acknowledge', true]], false],
  [{ flags: ['weakFix', 'missingClockOut'] }, [], false],
  [{ flags: ['openTooLong'], stillOpen: true }, [], false],
  [
    { flags: ['timeRequest'] },
    [
      ['approve', false],
      ['decline', true],
    ],
    false,
  ],
  [
    { kind: 'held', flags: [], changes: {} },
    [
      ['apply', true],
      ['keep', true],
    ],
    false,
  ],
])('%j offers %j, as decisions and whether each needs a reason', ([item, decisions, routine]) => {
  expect(decisionsFor(item).map(({ name, needsReason }) => [name, needsReason])).toEqual(decisions);
  expect(isRoutine(item)).toBe(routine);
});
