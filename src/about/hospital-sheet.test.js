import { expect, test } from 'vitest';

import { DAY, HOUR } from '#domain/calendar/days.js';
import { withStop, withVersion } from '#domain/orders/order-versions.js';
import { samplePage, sampleSheet, SHEET_TIME } from '#tests/support/hospital-sheet.js';
import { sampleOrder } from '#tests/support/order-samples.js';

const order = (drugName, fields) => sampleOrder({ drugName, ...fields }, drugName);
const changed = (one, change, ...rest) => ({ ...one, versions: change(one, ...rest) });
const factOf = (label, records) => sampleSheet(records).facts.find((fact) => fact.label === label);

test('lists what is ordered now, and no order that has stopped, ended or been dismissed', () => {
  const draft = (drugName, archived) => ({ id: drugName, versions: [], source: { drugName }, archived });
  const orders = [
    draft('Aspirin'),
    draft('Digoxin', true),
    order('Acetaminophen', { prn: true, times: [] }),
    order('Amoxicillin', { endDate: '2026-06-09' }),
    order('Prednisone', { startDate: '2026-06-12' }),
    changed(order('Warfarin'), withStop, SHEET_TIME - HOUR),
    changed(order('Metformin'), withVersion, { dose: 20 }, SHEET_TIME + DAY, 'America/New_York'),
  ];

  expect(sampleSheet({ orders }).medications).toMatchObject([
    {
      drug: 'Metformin',
      directions: [
        '10 mg · oral. Every day at 8:00 AM.',
        'From Jun 11, 2026, 12:00 PM the order is Metformin: 20 mg · oral. Every day at 8:00 AM.',
      ],
    },
    { drug: 'Acetaminophen', directions: ['10 mg · oral. Only as needed.'] },
    { drug: 'Prednisone', directions: ['10 mg · oral. Every day at 8:00 AM. From Jun 12, 2026.'] },
    { drug: 'Aspirin', warnings: ['Imported, not yet confirmed by the agency'] },
  ]);
});

test('an amount that varies is spelled out', () => {
  const orders = [
    order('Metformin', { dose: null, times: ['08:00', '20:00'], doseByTime: { '08:00': 500, '20:00': 850 } }),
  ];

  expect(sampleSheet({ orders }).medications[0].directions).toEqual([
    'The dose varies · oral. Every day at 8:00 AM, 8:00 PM.\n500 mg at 8:00 AM.\n850 mg at 8:00 PM.',
  ]);
});

test("a taper and a dose by weekday lead with today's amount, unless they are held", () => {
  const steps = [40, 30, 20].map((dose) => ({ days: 3, doseByTime: { '08:00': dose } }));
  const orders = [
    order('Prednisone', { dose: null, startDate: '2026-06-05', endDate: '2026-06-13', steps }),
    order('Warfarin', { dose: null, weekdays: [1, 2], doseByWeekday: { 1: 5, 2: 2.5 } }),
  ];
  const holds = [{ id: 'hold', kind: 'hold', clientId: 'c', orderId: 'Prednisone', startAt: SHEET_TIME - HOUR }];
  const [taper, byWeekday] = sampleSheet({ orders }).medications;

  expect(taper.directions).toEqual([
    'Ordered for today, Jun 10: 30 mg at 8:00 AM.',
    expect.stringContaining('Jun 8 to Jun 10: 30 mg at 8:00 AM.\nJun 11 to Jun 13: 20 mg at 8:00 AM.'),
  ]);
  expect(byWeekday.directions[0]).toBe('Ordered for today, Jun 10: no dose.');
  expect(sampleSheet({ orders, holds }).medications[0].directions).toEqual([taper.directions[1]]);
});

test('a sliding scale gives every row, and its last dose says where it went', () => {
  const slidingScale = [
    { to: 150, dose: 0 },
    { from: 151, to: 300, dose: 2 },
    { from: 301, dose: null },
  ];
  const orders = [order('Lispro', { dose: null, unit: 'units', slidingScale })];
  const entries = [
    { orderId: 'Lispro', status: 'given', doseGiven: 2, unit: 'units', givenAt: SHEET_TIME, site: 'leftThigh' },
  ];

  expect(sampleSheet({ orders, entries }).medications[0]).toMatchObject({
    directions: [
      expect.stringContaining('150 or under: not needed; 151 to 300: 2 units; 301 or over: call the nurse.'),
    ],
    lastDose: 'Jun 10, 2026, 12:00 PM (2 units · Left thigh)',
  });
});

test('a stop that is still to come is said', () => {
  const orders = [changed(order('Warfarin'), withStop, SHEET_TIME + DAY)];

  expect(sampleSheet({ orders }).medications[0].directions.at(-1)).toBe('The order stops Jun 11, 2026, 12:00 PM.');
});

test('the last dose is the last one given, and never a refused or voided one', () => {
  const entry = (hoursAgo, fields) => ({
    ...{ orderId: 'Warfarin', status: 'given', doseGiven: 5, unit: 'mg', givenAt: SHEET_TIME - hoursAgo * HOUR },
    ...fields,
  });
  const entries = [entry(28), entry(52), entry(4, { voided: true }), entry(3, { status: 'refused' })];

  expect(sampleSheet({ orders: [order('Warfarin')], entries }).medications[0].lastDose).toBe(
    'Jun 9, 2026, 8:00 AM (5 mg)',
  );
});

test('a hold is shown, but being away at the hospital holds no drug', () => {
  const since = { clientId: 'c', startAt: SHEET_TIME - HOUR };
  const holds = [
    { ...since, id: 'away', kind: 'away', reason: 'Hospital' },
    { ...since, id: 'hold', kind: 'hold', orderId: 'Warfarin', reason: 'INR 4.8' },
  ];
  const { medications } = sampleSheet({ orders: [order('Metformin'), order('Warfarin')], holds });

  expect(medications.map(({ warnings }) => warnings)).toEqual([[], ['Held: INR 4.8']]);
});

test('says what the phone does not know', () => {
  const orders = [order('Warfarin')];
  const client = { allergies: null, codeStatus: null, codeStatusNote: null };

  expect(factOf('Allergies', { client })).toMatchObject({ lines: ['Not recorded'], danger: true });
  expect(factOf('Code status', { client }).lines).toEqual(['Not recorded']);
  expect(sampleSheet({ syncedAt: Infinity }).asOf).toContain('last synced Jun 10, 2026, 12:00 PM');
  expect(sampleSheet({ syncedAt: SHEET_TIME - 3 * DAY }).asOf).toContain('last synced Jun 7, 2026, 12:00 PM');
  expect(sampleSheet({ orders, complete: false })).toMatchObject({
    medications: [{ lastDose: 'Not downloaded' }],
    medicationsNote: expect.stringContaining('may be incomplete'),
  });
  expect(sampleSheet({ orders, mustUpdate: true })).toMatchObject({
    medications: [],
    medicationsNote: expect.stringContaining('cannot be listed'),
  });
});

test('an allergy that waits for a supervisor is on the sheet', () => {
  const client = { allergies: [], waitingReports: [{ kind: 'allergyWaiting', what: 'Latex' }] };

  expect(factOf('Allergies', { client })).toMatchObject({
    lines: ['Allergy reported, not yet confirmed: Latex'],
    danger: true,
  });
});

test('the page keeps typed text as text, and has no door code', () => {
  const page = samplePage({
    client: { lastName: '<img src=x>', diet: '{{now}} $t(about:title) & <b>', howToGetIn: 'Code 4417' },
  });

  expect(page).toContain('Eleanor &lt;img src=x&gt;');
  expect(page).toContain('{{now}} $t(about:title) &amp; &lt;b&gt;');
  expect(page).not.toContain('4417');
});
