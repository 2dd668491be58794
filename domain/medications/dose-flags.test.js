import { describe, expect, test } from 'vitest';

import { HOUR } from '../calendar/days.js';
import { withStop, withVersion } from '../orders/order-versions.js';
import { doseConcerns } from './dose-checks.js';
import { doseFlags, needsOnCall } from './dose-flags.js';

const at = (hours) => Date.UTC(2026, 5, 1) + hours * HOUR;
const FIELDS = {
  drugName: 'Ibuprofen',
  dose: 400,
  unit: 'mg',
  route: 'oral',
  times: ['08:00', '20:00'],
  startDate: '2026-01-01',
};
const orderOf = (id, fields) => ({ id, clientId: 'c', versions: withVersion(null, { ...FIELDS, ...fields }, 0) });
const daily = orderOf('daily');
const SLOT = { slotId: 'daily_2026-06-01_08:00', scheduledAt: at(8) };
const given = (orderId, hours, fields) => ({
  id: `${orderId}${hours}`,
  orderId,
  status: 'given',
  doseGiven: 400,
  givenAt: at(hours),
  createdAt: at(hours),
  ...fields,
});
const around = (order, rest) => ({ order, orders: [order], entries: [], holds: [], timezone: 'UTC', ...rest });
const concerns = (entry, context) => doseConcerns(entry, context).map(({ name }) => name);

describe('a scheduled dose', () => {
  test.each([
    [7, {}, [], []],
    [9, { unit: 'MG', route: 'Oral', reaction: 'None.' }, [], []],
    [6.9, {}, ['earlyDose'], ['earlyDose']],
    [14, {}, [], ['lateDose']],
    [14.1, {}, ['nearNextDose'], ['lateDose']],
    [8, { doseGiven: 200 }, ['doseDiffers'], ['doseDiffers']],
    [8, { unit: 'mcg' }, ['doseDiffers'], ['doseDiffers']],
    [8, { reaction: 'No appetite' }, [], ['reaction']],
    [15, { status: 'refused', doseGiven: null }, [], ['refusedDose']],
  ])('at hour %s with %j', (hours, fields, asked, flagged) => {
    const entry = given('daily', hours, { ...SLOT, ...fields });

    expect(concerns(entry, around(daily))).toEqual(asked);
    expect(doseFlags(entry, around(daily))).toEqual(flagged);
  });

  test.each([
    ['stopped before it', withStop(daily, at(7)), ['orderStopped']],
    ['stopped after it was given, before its time', withStop(daily, at(7.75)), []],
    ['whose time was removed before it', withVersion(daily, { times: ['20:00'] }, at(7), 'UTC'), ['orderStopped']],
    ['lowered before it', withVersion(daily, { dose: 200 }, at(7), 'UTC'), ['doseDiffers']],
    ['lowered after it was given', withVersion(daily, { dose: 200 }, at(7.75), 'UTC'), []],
  ])('against an order %s', (name, versions, flags) => {
    expect(doseFlags(given('daily', 7.5, SLOT), around({ ...daily, versions }))).toEqual(flags);
  });

  test('on a new order that replaces one already given today is asked about', () => {
    const old = { ...orderOf('old'), versions: withStop(orderOf('old'), at(8.2)) };
    const context = around(daily, { orders: [daily, old], entries: [given('old', 8, { ...SLOT, slotId: 'old' })] });
    const entry = given('daily', 8.5, SLOT);

    expect([concerns(entry, context), doseFlags(entry, context)]).toEqual([['alreadyGiven'], ['tooSoon']]);
  });

  test.each([
    ['the same order entered twice', {}, ['alreadyGiven']],
    ['the same amount in tablets', { strength: '200 mg', dose: 2, unit: 'tablets' }, ['alreadyGiven']],
    ['the other part of a dose in two strengths', { dose: 200 }, []],
    ['another route', { route: 'topical' }, []],
  ])('after %s', (name, fields, expected) => {
    const entries = [given('other', 8, { ...SLOT, slotId: 'other' })];
    const context = around(daily, { orders: [daily, orderOf('other', fields)], entries });

    expect(concerns(given('daily', 8.1, SLOT), context)).toEqual(expected);
  });

  test('on a slot that a colleague gave needs a reason and a call, unless hers is voided', () => {
    const mine = given('daily', 8.5, SLOT);
    const hers = (fields) => around(daily, { entries: [given('daily', 8, { ...SLOT, ...fields })] });

    expect([concerns(mine, hers()), needsOnCall(mine, hers())]).toEqual([['alreadyGiven'], true]);
    expect(concerns(mine, hers({ voided: true }))).toEqual([]);
  });
});

describe('an as-needed dose', () => {
  const prn = orderOf('prn', { prn: true, rxcui: '5640', minIntervalHours: 6, maxPerDay: 1200 });
  const after = (...hours) => around(prn, { entries: hours.map((hour) => given('prn', hour)) });

  test.each([
    [[6], []],
    [[6.1], ['tooSoon']],
    [[15], ['tooSoon']],
    [[-12, -3, 5], []],
    [[-11, -3, 5], ['overMaximum']],
    [[5, 19, 26], ['overMaximum']],
  ])('at noon, beside doses at hours %j', (hours, expected) => {
    expect(concerns(given('prn', 12), after(...hours))).toEqual(expected);
  });

  test.each([
    ['the same name', orderOf('other', { drugName: ' IBUPROFEN' }), ['tooSoon']],
    ['the same rxcui', orderOf('other', { drugName: 'Advil', rxcui: '5640' }), ['tooSoon']],
    [
      'a link from the other order',
      { ...orderOf('other', { drugName: 'Advil' }), linkedOrderIds: ['prn'] },
      ['tooSoon'],
    ],
    ['nothing in common', orderOf('other', { drugName: 'Metformin' }), []],
    ['another client', { ...orderOf('other'), clientId: 'd' }, []],
  ])('after a scheduled dose with %s', (name, other, expected) => {
    expect(concerns(given('prn', 10), around(prn, { orders: [prn, other], entries: [given('other', 8)] }))).toEqual(
      expected,
    );
  });

  test.each([
    [[2], []],
    [[2, 14], ['overMaximum']],
  ])('taken at hours %j counts against the evening’s scheduled dose', (hours, expected) => {
    const entries = [given('daily', 8, SLOT), ...hours.map((hour) => given('prn', hour))];
    const evening = given('daily', 20, { slotId: 'daily_2026-06-01_20:00', scheduledAt: at(20) });

    expect(doseFlags(evening, around(daily, { orders: [daily, prn], entries }))).toEqual(expected);
  });

  test('is flagged once its order has become a scheduled one', () => {
    const versions = withVersion(prn, { prn: false, times: ['08:00'] }, at(9), 'UTC');

    expect(doseFlags(given('prn', 12), around({ ...prn, versions }))).toEqual(['orderStopped']);
  });

  test('is not flagged for a dose that was given and recorded after it', () => {
    expect(doseFlags(given('prn', 12), after(13))).toEqual([]);
  });
});
