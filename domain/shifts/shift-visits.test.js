import { expect, test } from 'vitest';

import { HOUR } from '../calendar/days.js';
import { linkableVisits, visitsByShift } from './shift-visits.js';

const shift = (id, from, to, more) => ({
  id,
  clientId: 'eleanor',
  workerId: 'maria',
  startAt: from * HOUR,
  endAt: to * HOUR,
  ...more,
});
const visit = (from, to, more) => ({
  clientId: 'eleanor',
  userId: 'maria',
  inAt: from * HOUR,
  outAt: to && to * HOUR,
  ...more,
});
const MORNING = shift('morning', 9, 13);
const LOCATIONS = new Map([['room', { id: 'room', placeId: 'larkspur' }]]);

test.each([
  ['a visit that names no shift serves the one that it falls in', [MORNING], visit(9.5, 12), ['morning']],
  ['an early clock-in serves the coming shift', [MORNING], visit(8, null), ['morning']],
  ['a visit that ended before the shift serves none', [MORNING], visit(7.5, 8.5), []],
  [
    'a visit that was left open does not serve the evening',
    [MORNING, shift('evening', 18, 20)],
    visit(9, null),
    ['morning'],
  ],
  ['a stand-in serves the shift', [MORNING], visit(9, 13, { userId: 'ana' }), ['morning']],
  [
    'of two shifts at once, she serves her own',
    [shift('ana', 9, 13, { workerId: 'ana' }), MORNING],
    visit(9, 13),
    ['morning'],
  ],
  [
    'a visit serves the shift that it names, however late',
    [MORNING],
    visit(14, 16, { shiftId: 'morning' }),
    ['morning'],
  ],
  ['but not if it ended before that began', [MORNING], visit(8, 8.1, { shiftId: 'morning' }), []],
  ['unless a supervisor linked it', [MORNING], visit(6, 8, { shiftId: 'morning', shiftLinked: true }), ['morning']],
  [
    'a visit long after its shift does not serve her next one too',
    [MORNING, shift('next', 13, 17)],
    visit(18, 20, { shiftId: 'morning', shiftLinked: true }),
    ['morning'],
  ],
  ['staying on serves her next shift too', [MORNING, shift('next', 13, 17)], visit(9, 17), ['morning', 'next']],
  [
    "a stand-in who stays on for her own shift has still served her colleague's",
    [shift('ana', 9, 13, { workerId: 'ana' }), shift('own', 14, 17)],
    visit(9, 17),
    ['ana', 'own'],
  ],
  ["a forgotten clock-out does not serve the next day's shift", [shift('tomorrow', 33, 37)], visit(9, 40), []],
  ['ending late does not', [MORNING, shift('next', 13, 17)], visit(9, 13.2), ['morning']],
  ['corrected times count', [MORNING], visit(15, 16, { correctedInAt: 9 * HOUR }), ['morning']],
  ["another client's visit serves none", [MORNING], visit(9, 13, { clientId: 'walter', shiftId: 'morning' }), []],
  ['a removed visit serves none', [MORNING], visit(9, 13, { deleted: true }), []],
  ['a cancelled shift is not served', [{ ...MORNING, cancelled: true }], visit(9, 13, { shiftId: 'morning' }), []],
  [
    'a visit to any resident serves the house',
    [{ ...MORNING, placeId: 'larkspur' }],
    visit(9, 13, { clientId: 'walter', locationId: 'room' }),
    ['morning'],
  ],
])('%s', (name, shifts, one, served) => {
  expect([...visitsByShift(shifts, [one], LOCATIONS).keys()]).toEqual(served);
});

test("a supervisor is offered the client's ended visits within a day that serve no shift", () => {
  const [early, late] = [visit(6, 8), visit(14, 16, { userId: 'ana' })];
  const others = [
    visit(18, 20),
    visit(34, 35),
    visit(21, null, { status: 'open' }),
    visit(14, 16, { deleted: true }),
    visit(14, 16, { clientId: 'walter' }),
  ];
  const visits = [late, ...others, early];
  const served = visitsByShift([MORNING, shift('evening', 18, 20)], visits, LOCATIONS);

  expect(linkableVisits(MORNING, visits, served, LOCATIONS)).toEqual([early, late]);
});
