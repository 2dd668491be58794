import { describe, expect, test } from 'vitest';

import { HOUR } from '../calendar/days.js';
import { handover, lastLeftAt } from './handover.js';
import { allergyChangesAfter } from './handover-plan.js';

const at = (hours) => hours * HOUR;

// She left at hour 10 and is back at hour 50.
const WHEN = { since: at(10), startAt: at(50), now: at(50), syncedAt: Infinity, userId: 'me', timezone: 'UTC' };
const KINDS = [
  'orders',
  'holds',
  'goals',
  'slots',
  'entries',
  'addenda',
  'incidents',
  'readings',
  'supplyEntries',
  'taskResults',
  'seriousEvents',
  'notes',
  'waiverNotes',
];
const NOTHING = Object.fromEntries(KINDS.map((kind) => [kind, []]));

const newsOf = (records, when) => handover({ ...NOTHING, ...records }, { ...WHEN, ...when });
const kindsOf = (records, when) => newsOf(records, when).map(({ kind }) => kind);

const by = (userId, hours, fields) => ({
  id: `${userId}-${hours}`,
  userId,
  ...Object.fromEntries(
    ['createdAt', 'givenAt', 'startAt', 'firstReceivedAt', 'receivedAt'].map((field) => [field, at(hours)]),
  ),
  ...fields,
});
const changedBy = (userId, hours) => ({ history: [{ userId, at: at(hours) }], receivedAt: at(hours) });
const GIVEN = { status: 'given', slotId: 's' };
const slotAt = (hours, fields) => ({ id: hours, scheduledAt: at(hours), entries: [], omissions: [], ...fields });

const orderOf = (...versions) => ({
  id: 'order',
  firstReceivedAt: at(1),
  updatedAt: at(1),
  versions: versions.map(([hours, fields]) => ({
    effectiveFrom: at(hours),
    startDate: '1970-01-01',
    dose: 10,
    ...fields,
  })),
});

test('the last visit is the latest one before this, by its corrected end', () => {
  const visit = { inAt: at(50) };

  expect(
    lastLeftAt(visit, [{ inAt: at(1), outAt: at(2) }, { inAt: at(8), outAt: at(9), correctedOutAt: at(10) }, visit]),
  ).toBe(at(10));
  expect(lastLeftAt(visit, [visit])).toBeNull();
});

test.for([
  ['a reaction to a scheduled dose', { entries: [by('kim', 11, { ...GIVEN, reaction: 'Hives' })] }, 'reaction'],
  [
    'a reaction added to an old dose',
    { entries: [by('kim', 5, { ...GIVEN, reaction: 'Hives', ...changedBy('kim', 12) })] },
    'reaction',
  ],
  ['a dose over the maximum', { entries: [by('kim', 11, { status: 'given', flags: ['overMaximum'] })] }, 'unsafeDose'],
  ['an as-needed dose', { entries: [by('kim', 11, { status: 'given' })] }, 'asNeeded'],
  ['a refusal', { entries: [by('kim', 11, { status: 'refused', slotId: 's' })] }, 'refused'],
  [
    'a refusal of a dose that was then taken',
    { entries: [by('kim', 11, { status: 'refused', slotId: 's' }), by('kim', 12, GIVEN)] },
    'refusedButTaken',
  ],
  [
    'an as-needed dose that she had also given',
    {
      orders: [orderOf([0])],
      entries: ['me', 'kim'].map((userId) => by(userId, 10.5, { status: 'given', orderId: 'order' })),
    },
    'asNeededTwice',
  ],
  [
    'a dose that a nurse had held',
    {
      slots: [
        slotAt(10, {
          entries: [by('kim', 11, GIVEN)],
          omissions: [by('me', 9.5, { slotId: 's', reason: 'nurseHeld' })],
        }),
      ],
    },
    'givenAgainstNurse',
  ],
  ['a remark on a dose', { entries: [by('kim', 11, { ...GIVEN, notes: 'Last tablet' })] }, 'doseRemark'],
  [
    "a supervisor's void of her dose",
    { entries: [by('me', 9, { ...GIVEN, voided: true, ...changedBy('dana', 12) })] },
    'doseVoided',
  ],
  ['a follow-up', { addenda: [by('kim', 11, { medAdminId: 'dose' })] }, 'followUp'],
  [
    'an injury added to an old incident',
    { incidents: [by('kim', 3, { injury: true, ...changedBy('dana', 20) })] },
    'injury',
  ],
  ['a fall', { seriousEvents: [by('kim', 15, { eventType: 'fall' })] }, 'seriousEvent'],
  [
    'a fall voided since, but not one that only gained a call',
    {
      seriousEvents: [{ voided: true }, { told: [] }].map((after) =>
        by('kim', 3, { ...after, history: [{ userId: 'dana', at: at(20), after }] }),
      ),
    },
    'eventVoided',
  ],
  [
    'a short count among others',
    { supplyEntries: [0, -1, null].map((difference) => by('kim', 15, { entryType: 'count', difference })) },
    'countDiffers',
  ],
  ['a delivery', { supplyEntries: [by('kim', 15, { entryType: 'received' })] }, 'supplyChanged'],
  ['a reading', { readings: [by('kim', 15, { readingType: 'pulse', pulse: 50 })] }, 'reading'],
  [
    'a refused task among others',
    { taskResults: ['done', 'refused', 'notNeeded', null].map((result) => by('kim', 15, { result })) },
    'taskRefused',
  ],
  ['a seizure', { readings: [by('kim', 15, { readingType: 'seizure' })] }, 'seizure'],
  [
    'two low pulses',
    {
      readings: [15, 16].map((hour) => by('kim', hour, { readingType: 'pulse', pulse: 50, limits: { pulseLow: 55 } })),
    },
    'outsideLimits',
  ],
  [
    'a reading voided since',
    { readings: [by('kim', 3, { readingType: 'bowel', voided: true, ...changedBy('dana', 20) })] },
    'readingVoided',
  ],
  ['an incident written late', { incidents: [by('kim', 15, { startAt: at(3) })] }, 'incident'],
  ['a note that synced late', { notes: [by('kim', 4, { firstReceivedAt: undefined, receivedAt: at(30) })] }, 'note'],
  ['an edited note', { notes: [by('kim', 4, { firstReceivedAt: undefined, ...changedBy('kim', 30) })] }, 'note'],
  ['a waiver note', { waiverNotes: [by('kim', 11)] }, 'waiverNote'],
  ['a new goal', { goals: [by('dana', 11, { active: true })] }, 'goalAdded'],
  ['a hold', { holds: [by('dana', 11, { kind: 'hold' })] }, 'hold'],
  ['an absence that synced late', { holds: [by('kim', 8, { kind: 'away', firstReceivedAt: at(20) })] }, 'away'],
  ['a hold that has run out', { holds: [by('dana', 2, { kind: 'hold', endAt: at(30) })] }, 'holdEnded'],
  [
    'a return',
    { holds: [by('me', 9, { kind: 'away' }), by('kim', 20, { kind: 'end', endsHoldId: 'me-9' })] },
    'awayEnded',
  ],
  [
    'an absence that was called off before it began',
    { holds: [by('me', 9, { kind: 'away', startAt: at(40) }), by('kim', 20, { kind: 'end', endsHoldId: 'me-9' })] },
    'awayVoided',
  ],
  ['a voided hold', { holds: [by('dana', 2, { kind: 'hold', voided: true, ...changedBy('dana', 12) })] }, 'holdVoided'],
  ['a missed dose', { slots: [slotAt(20)] }, 'missed'],
  [
    'an old dose whose record was voided',
    { slots: [slotAt(5, { entries: [by('kim', 5, { voided: true, ...changedBy('kim', 12) })] })] },
    'missed',
  ],
  [
    '"not given" that synced late',
    { slots: [slotAt(5, { omission: by('kim', 5, { firstReceivedAt: at(20) }) })] },
    'omitted',
  ],
  [
    'a double dose',
    { slots: [slotAt(9, { entries: [by('me', 9, GIVEN), by('kim', 9, { ...GIVEN, firstReceivedAt: at(20) })] })] },
    'doubleDose',
  ],
  ['an order that synced late', { orders: [{ ...orderOf([0]), firstReceivedAt: at(20) }] }, 'orderAdded'],
  ['a stop', { orders: [orderOf([0], [20, { stopped: true }])] }, 'orderStopped'],
  ['an order that reached its last day', { orders: [orderOf([0, { endDate: '1970-01-02' }])] }, 'orderEnded'],
  ['a change that is still to come', { orders: [orderOf([0], [200, { dose: 40 }])] }, 'orderChanging'],
])('%s is news', ([, records, kind]) => {
  expect(kindsOf(records)).toEqual([kind]);
});

test('what is routine, her own or already on the server when she left is not news', () => {
  const records = {
    orders: [orderOf([0]), orderOf(), orderOf([0], [200, { dose: 40 }], [200])],
    slots: [slotAt(5), slotAt(21, { hold: {} }), slotAt(49.5)],
    entries: [by('kim', 11, { ...GIVEN, reaction: 'None' }), by('kim', 5, { status: 'refused', receivedAt: at(20) })],
    holds: [by('dana', 2, { kind: 'hold' }), by('me', 50, { kind: 'away' })],
    notes: [by('kim', 9), by('me', 11), by('me', 3, changedBy('me', 12))],
  };

  expect(newsOf(records)).toEqual([]);
});

test("an order that changed and will change again gives today's dose first, and is news again when it does", () => {
  const orders = [orderOf([0], [20, { dose: 20 }], [200, { dose: 40 }])];
  const [today] = newsOf({ orders });

  expect(today).toMatchObject({ kind: 'orderChanged', version: { dose: 20 }, upcoming: [{ dose: 40 }] });
  expect(newsOf({ orders }, { since: at(60), now: at(100) })[0].key).toBe(today.key);
  expect(newsOf({ orders }, { since: at(60), now: at(210) })[0].key).not.toBe(today.key);
});

test('a dose is not called missed if the phone has not synced since it was due', () => {
  expect(kindsOf({ slots: [slotAt(20), slotAt(40)] }, { syncedAt: at(30) })).toEqual(['missed', 'unknownDose']);
});

test('doses of which the phone knows nothing come after all that it does know', () => {
  const records = { slots: [slotAt(40)], notes: [by('kim', 20)], incidents: [by('kim', 21)] };

  expect(kindsOf(records, { syncedAt: at(30) })).toEqual(['incident', 'note', 'unknownDose']);
});

test('what is serious comes first', () => {
  const records = {
    notes: [by('kim', 40)],
    orders: [orderOf([0], [20, { dose: 20 }])],
    incidents: [by('kim', 30), by('kim', 11, { injury: true })],
  };

  expect(kindsOf(records)).toEqual(['injury', 'orderChanged', 'incident', 'note']);
});

describe('allergies', () => {
  const edited = (before, [hours, allergies]) => ({
    ...before,
    allergies,
    ...allergyChangesAfter(before, { allergies }, at(hours)),
  });

  test('a new client has no changes', () => {
    expect(allergyChangesAfter(null, { allergies: ['Egg'] }, 0)).toEqual({});
  });

  test('each one added or removed since is news, as it stands now', () => {
    const edits = [
      [5, ['Egg', 'Latex']],
      [20, ['Latex', 'Sulfa', 'Typo']],
      [30, ['Latex', 'Sulfa']],
    ];

    expect(newsOf({ client: edits.reduce(edited, { allergies: null }) })).toMatchObject([
      { kind: 'allergyAdded', name: 'Sulfa' },
      { kind: 'allergyRemoved', name: 'Typo' },
      { kind: 'allergyRemoved', name: 'Egg' },
    ]);
  });
});
