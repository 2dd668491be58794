import { expect, test } from 'vitest';

import { pastWaiversAfter, waiverOn } from './past-set-up.js';

const waiver = (waiverId, waiverStart = null, waiverEnd = null) => ({ waiverId, waiverStart, waiverEnd });
const FIRST = waiver('A', '2025-07-01', '2026-06-30');
const RENEWED = waiver('B', '2026-07-01', '2027-06-30');
const DAYS = ['2026-03-01', '2026-06-30', '2026-07-01'];

test.each([
  ['a renewal entered ahead of its start', [FIRST, RENEWED], ['A', 'A', 'B']],
  ['a renewal that keeps the first start', [FIRST, { ...RENEWED, waiverStart: FIRST.waiverStart }], ['A', 'A', 'B']],
  ['an early replacement', [FIRST, waiver('B', '2026-04-01', '2027-03-31')], ['A', 'B', 'B']],
  ['a mistyped ID', [FIRST, { ...FIRST, waiverId: 'A1' }], ['A1', 'A1', 'A1']],
  ['a mistyped ID in the renewal', [FIRST, RENEWED, { ...RENEWED, waiverId: 'B1' }], ['A', 'A', 'B1']],
  ['a renewal that started too late', [FIRST, { ...RENEWED, waiverStart: '2026-07-10' }, RENEWED], ['A', 'A', 'B']],
  ['a renewal that started too early', [FIRST, { ...RENEWED, waiverStart: '2026-01-07' }, RENEWED], ['A', 'A', 'B']],
  ['a renewal that is undone', [FIRST, waiver('B', '2026-04-01', '2027-03-31'), FIRST], ['A', 'A', 'A']],
  ['a renewal saved ID first', [FIRST, { ...FIRST, waiverId: 'B' }, RENEWED], ['A', 'A', 'B']],
  ['a renewal saved dates first', [FIRST, { ...RENEWED, waiverId: 'A' }, RENEWED], ['A', 'A', 'B']],
  [
    'a renewal saved field by field, around another edit',
    [FIRST, ...Array(2).fill({ ...FIRST, waiverId: 'B' }), { ...RENEWED, waiverStart: FIRST.waiverStart }, RENEWED],
    ['A', 'A', 'B'],
  ],
  ['a mistyped ID and then a renewal', [FIRST, { ...FIRST, waiverId: 'A1' }, RENEWED], ['A1', 'A1', 'B']],
  [
    'a mistyped ID and a mistyped start',
    [FIRST, { ...FIRST, waiverId: 'A1' }, waiver('A1', '2026-04-01', FIRST.waiverEnd)],
    ['A1', 'A1', 'A1'],
  ],
  ['a new ID with no dates', [waiver('A'), waiver('B')], ['A', 'B', 'B']],
  ['leaving the waiver', [FIRST, waiver(null)], ['A', null, null]],
  ['a waiver entered after the first visits', [waiver(null), FIRST], ['A', 'A', 'A']],
])('the waiver of each day after %s', (name, versions, ids) => {
  const client = versions.reduce((before, after) => ({
    ...after,
    pastWaivers: pastWaiversAfter(before, after, '2026-06-15'),
  }));

  expect(DAYS.map((day) => waiverOn(client, day).waiverId)).toEqual(ids);
});

test('an ID that was corrected months before new dates stays corrected', () => {
  const corrected = { ...FIRST, waiverId: 'B' };
  const before = { ...corrected, pastWaivers: pastWaiversAfter(FIRST, corrected, '2025-08-01') };

  expect(pastWaiversAfter(before, RENEWED, '2026-06-15')).toMatchObject([{ waiverId: 'B', until: '2026-07-01' }]);
});
