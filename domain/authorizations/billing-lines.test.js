import { expect, test } from 'vitest';

import { MINUTE } from '../calendar/days.js';
import { billingLines, withUnitsOver } from './billing-lines.js';

const DAY = '2026-03-11';
const GROUPS = [
  { size: 2, modifier: 'UN' },
  { size: 4, modifier: 'UQ' },
];

const careOf = (clientId, visitId, spans, more) => ({
  ...{ clientId, visitId, userId: 'maria', day: DAY, programId: 'care', serviceCode: 'T1019', ...more },
  segments: spans.map(([from, to, groupSize = 1]) => ({ from: from * MINUTE, to: to * MINUTE, groupSize })),
});
const authorizationOf = (id, more) => ({
  ...{ id, clientId: 'x', serviceCode: 'T1019', modifiers: [], totalUnits: 100 },
  ...{ firstDay: '2026-01-01', lastDay: '2026-12-31', ...more },
});

function linesOf(care, { authorizations = [], rounding = 'started', roundedPer = 'visit' } = {}) {
  const serviceRules = [{ code: 'T1019', unitLength: 'quarterHour', roundedPer, groupModifiers: GROUPS }];

  return billingLines(care, {
    programs: { care: { rounding, serviceRules, serviceCodes: ['T1019', 'T1019 U5', 'T1019:U6'] } },
    authorizations,
  });
}

const summary = (lines) => lines.map(({ clientId, modifiers, units }) => [clientId, ...modifiers, units].join(' '));

test('housemates from 9:00 to 12:00 and from 10:00 to 13:00 each have 4 units alone and 8 in a group', () => {
  const care = [
    careOf('x', 'v', [
      [540, 600],
      [600, 720, 2],
    ]),
    careOf('y', 'v', [
      [600, 720, 2],
      [720, 780],
    ]),
  ];

  expect(summary(linesOf(care))).toEqual(['x 4', 'x UN 8', 'y 4', 'y UN 8']);
});

test('a minute that two workers share is billed with the care that began first, whatever their order', () => {
  const care = [
    careOf('x', 'early', [[0, 60]]),
    careOf('x', 'late', [[30, 120, 2]]),
    careOf('x', 'inside', [[15, 100]]),
    careOf('x', 'covered', [[45, 75]]),
  ];
  const parts = (some) => linesOf(some).flatMap((line) => line.parts.map(({ visitId, minutes }) => [visitId, minutes]));

  expect(parts(care)).toEqual([
    ['early', 60],
    ['inside', 40],
    ['late', 20],
  ]);
  expect(parts(care.toReversed())).toEqual(parts(care));
});

test.each([
  [
    'she was away from the first worker',
    [
      [0, 30],
      [60, 90],
    ],
    {},
    6,
  ],
  ['it is for another service', [[0, 90]], { serviceCode: 'T1019 U5' }, 10],
  ['it is for another client', [[0, 90]], { clientId: 'y' }, 10],
  ['the punches are only seconds apart', [[0, 15.5]], {}, 5],
])('a second worker’s time is billed where %s', (name, spans, more, units) => {
  const lines = linesOf([careOf('x', 'first', spans, more), careOf('x', 'second', [[15, 75]])], {
    rounding: 'completed',
  });

  expect(lines.reduce((total, line) => total + line.units, 0)).toBe(units);
});

test('a modifier holds from its group size up to the next', () => {
  expect(
    summary(
      linesOf([
        careOf('x', 'v', [
          [0, 30, 3],
          [30, 90, 7],
        ]),
      ]),
    ),
  ).toEqual(['x UN 2', 'x UQ 4']);
});

test.each(['started', 'eight-minute', 'completed'])(
  'a change of group size leaves an hour at 4 units, %s',
  (rounding) => {
    expect(
      summary(
        linesOf(
          [
            careOf('x', 'v', [
              [0, 50],
              [50, 60, 2],
            ]),
          ],
          { rounding },
        ),
      ),
    ).toEqual(['x 3', 'x UN 1']);
  },
);

test("rounded by day, each visit has what it adds to the day's earlier visits", () => {
  const care = [careOf('x', 'late', [[600, 623]]), careOf('x', 'early', [[0, 23]])];

  expect(linesOf(care, { rounding: 'eight-minute', roundedPer: 'day' })).toMatchObject([
    {
      units: 3,
      minutes: 46,
      parts: [
        { visitId: 'early', units: 2 },
        { visitId: 'late', units: 1 },
      ],
    },
  ]);
});

test("a line takes the client's latest authorization for its code, day and group size", () => {
  const authorizations = [
    authorizationOf('old'),
    authorizationOf('new', { firstDay: DAY, serviceCode: 't1019', modifiers: ['U1'] }),
    authorizationOf('pairs', { modifiers: ['U2', 'UN'] }),
    authorizationOf('removed', { firstDay: DAY, deleted: true }),
    authorizationOf('next', { firstDay: '2026-03-12' }),
  ];
  const lines = linesOf(
    [
      careOf('x', 'v', [
        [0, 15],
        [15, 30, 2],
        [30, 45, 4],
      ]),
      careOf('y', 'w', [[0, 15]]),
    ],
    { authorizations },
  );

  expect(summary(lines)).toEqual(['x U1 1', 'x U2 UN 1', 'x U1 UQ 1', 'y 1']);
  expect(lines.map(({ authorization }) => authorization?.id)).toEqual(['new', 'pairs', 'new', undefined]);
});

test.each([
  ['within the total', { usedByDay: { '2026-02-01': 92, [DAY]: 8, '2026-04-01': 50 } }, [0, 0]],
  ['past the total', { usedByDay: { '2026-02-01': 90 }, usedElsewhere: 8 }, [2, 4]],
  ["past the week's limit", { weeklyUnits: 10, usedByDay: { '2026-03-08': 10, '2026-03-09': 5 } }, [0, 3]],
])('counts the units that are over, %s', (name, fields, expected) => {
  const lines = linesOf(
    [
      careOf('x', 'v', [
        [0, 60],
        [60, 120, 2],
      ]),
    ],
    { authorizations: [authorizationOf('a', fields)] },
  );

  expect(withUnitsOver(lines, 1).map(({ unitsOver }) => unitsOver)).toEqual(expected);
});

test('services that a program tells apart by a modifier each take their own authorization', () => {
  const authorizations = [
    authorizationOf('plain'),
    authorizationOf('imported', { modifiers: ['U5'], firstDay: DAY }),
    authorizationOf('chosen', { serviceCode: 'T1019:U6' }),
  ];
  const care = ['T1019', 'T1019 U5', 'T1019:U6'].map((serviceCode) =>
    careOf('x', serviceCode, [[0, 15]], { serviceCode }),
  );
  const billed = linesOf(care, { authorizations }).map((line) =>
    [line.authorization.id, line.serviceCode, ...line.modifiers].join(' '),
  );

  expect(billed.toSorted()).toEqual(['chosen T1019 U6', 'imported T1019 U5', 'plain T1019']);
});
