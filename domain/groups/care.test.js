import { describe, expect, test } from 'vitest';

import { HOUR } from '../calendar/days.js';
import { careGiven } from './care.js';
import { clientVisits } from './client-visits.js';
import { areInOrder } from './stays.js';

const MIDNIGHT = Date.UTC(2026, 5, 9);
const at = (hour) => (hour === null ? null : MIDNIGHT + hour * HOUR);
const stays = (...pairs) => pairs.map(([from, to]) => ({ from: at(from), to: at(to) }));

const VISIT = {
  ...{ id: 'v', userId: 'maria', clientId: 'x', clientName: 'Xena', programId: 'north', serviceCode: 'T1019' },
  ...{ locationId: 'x-home', place: { label: 'Xena’s room' }, status: 'closed', inAt: at(9), outAt: at(13) },
};

const attendance = (clientId, pairs, more) => ({
  ...{ id: `${clientId}-in-v`, visitId: 'v', clientId, clientName: clientId, updatedAt: 1 },
  ...{ programId: 'south', locationId: `${clientId}-home`, stays: stays(...pairs), ...more },
});

// Each client's segments as [first hour, last hour, group size].
function hours(attendances, visit, now) {
  const care = careGiven({ visits: [{ ...VISIT, ...visit }], attendances }, { timezone: 'UTC', now });
  const spell = ({ from, to, groupSize }) => [(from - MIDNIGHT) / HOUR, (to - MIDNIGHT) / HOUR, groupSize];

  return Object.fromEntries(care.map(({ clientId, segments }) => [clientId, segments.map(spell).join(' ')]));
}

describe('careGiven', () => {
  test('a visit with no attendance is one client’s, alone', () => {
    expect(careGiven({ visits: [VISIT], attendances: [] }, { timezone: 'UTC' })).toEqual([
      {
        ...{ clientId: 'x', visitId: 'v', userId: 'maria', day: '2026-06-09', programId: 'north' },
        ...{ serviceCode: 'T1019', segments: [{ from: at(9), to: at(13), groupSize: 1 }] },
      },
    ]);
  });

  test('the client whom the punch names may leave first', () => {
    expect(hours([attendance('x', [[null, 12]]), attendance('y', [[10, null]])])).toEqual({
      x: '9,10,1 10,12,2',
      y: '10,12,2 12,13,1',
    });
  });

  test('a client who leaves and returns has no care in between', () => {
    const y = attendance('y', [
      [null, 10],
      [11, null],
    ]);

    expect(hours([y])).toEqual({ x: '9,10,2 10,11,1 11,13,2', y: '9,10,2 11,13,2' });
  });

  test('one client leaving as another arrives splits nothing', () => {
    expect(hours([attendance('y', [[null, 11]]), attendance('z', [[11, null]])]).x).toBe('9,13,2');
  });

  test('corrected times move the open ends, and cut what lies outside them', () => {
    const group = [attendance('y', [[null, null]]), attendance('z', [[12, null]])];

    expect(hours(group, { correctedInAt: at(8), correctedOutAt: at(11) })).toEqual({ x: '8,11,2', y: '8,11,2', z: '' });
  });

  test('a client who was ticked by mistake, or whose attendance was removed, is not in the group', () => {
    expect(hours([attendance('y', []), attendance('z', [[null, null]], { deleted: true })])).toEqual({ x: '9,13,1' });
  });

  test('a client who was added on two phones counts once, by the later change', () => {
    const twice = [attendance('y', [[null, 10]], { id: 'later', updatedAt: 2 }), attendance('y', [[null, null]])];

    expect(hours(twice)).toEqual({ x: '9,10,2 10,13,1', y: '9,10,2' });
  });

  test.each([
    ['an open visit counts up to now', { status: 'open', outAt: null }, at(10), { x: '9,10,2', y: '9,10,2' }],
    ['an open visit counts nothing without a time', { status: 'open', outAt: null }, undefined, { x: '', y: '' }],
    ['a forgotten visit counts nothing', { status: 'open', outAt: null }, at(40), { x: '', y: '' }],
    ['a visit with no end counts nothing', { outAt: null }, at(10), { x: '', y: '' }],
    ['a removed visit is left out', { deleted: true }, at(10), {}],
  ])('%s', (name, visit, now, expected) => {
    expect(hours([attendance('y', [[null, null]])], visit, now)).toEqual(expected);
  });

  test('a client who arrives after midnight has her own day and service', () => {
    const records = {
      visits: [{ ...VISIT, inAt: at(22), outAt: at(30) }],
      attendances: [attendance('y', [[25, null]])],
    };

    expect(careGiven(records, { timezone: 'UTC' })).toMatchObject([
      { day: '2026-06-09', programId: 'north', serviceCode: 'T1019' },
      { day: '2026-06-10', programId: 'south', serviceCode: null, attendanceId: 'y-in-v', userId: 'maria' },
    ]);
  });
});

test('a housemate’s client visit has nothing of the client whom the punch names', () => {
  const visit = { ...VISIT, flags: ['archivedClient', 'outsideRadius'] };
  const [, housemate] = clientVisits([visit], [attendance('y', [[null, null]])]);

  expect(JSON.stringify(housemate)).not.toMatch(/Xena|"x["-]/);
  expect(housemate.flags).toEqual(['outsideRadius']);
});

test.each([
  [true, []],
  [true, stays([null, 10], [10, null])],
  [false, stays([11, 10])],
  [false, stays([null, null], [10, null])],
  [false, stays([9, 11], [10, 12])],
])('areInOrder is %s for %j', (expected, list) => {
  expect(areInOrder(list)).toBe(expected);
});
