import { describe, expect, test } from 'vitest';

import { HOUR } from '../calendar/days.js';
import { doseConcerns } from '../medications/dose-checks.js';
import { doseFlags } from '../medications/dose-flags.js';
import { withStop, withVersion } from '../orders/order-versions.js';
import { checkOrder } from './dictionary/index.js';
import { isChecked } from './order-drugs.js';
import { openAllergies, orderWarnings } from './order-warnings.js';

const at = (hours) => Date.UTC(2026, 5, 1) + hours * HOUR;
const USUAL = { dose: 1, unit: 'tablet', route: 'oral', times: ['08:00'], startDate: '2026-01-01' };
const AS_NEEDED = { prn: true, times: [] };

function orderOf(id, fields, allergies = [], since = 0) {
  const order = { id, clientId: 'c', versions: withVersion(null, { ...USUAL, ...fields }, 0) };

  return { ...order, ...checkOrder(order, allergies, since) };
}

function doseOf({ id, versions: [{ drugName, dose, prn }] }, hours) {
  const slot = prn ? {} : { slotId: `${id}_2026-06-01_${String(hours).padStart(2, '0')}:00`, scheduledAt: at(hours) };

  return { id: `${id}${hours}`, orderId: id, drugName, status: 'given', doseGiven: dose, givenAt: at(hours), ...slot };
}

// `earlier` are [order, …the hours at which it was given].
function concernsOf(order, hours, ...earlier) {
  const orders = [...new Set([order, ...earlier.map(([its]) => its)])];
  const entries = earlier.flatMap(([its, ...times]) => times.map((time) => doseOf(its, time)));

  return doseConcerns(doseOf(order, hours), { order, orders, entries, holds: [], timezone: 'UTC' });
}

const limited = orderOf('prn', { ...AS_NEEDED, drugName: 'Acetaminophen', dose: 1000, unit: 'mg', maxPerDay: 3000 });
const norco = orderOf('norco', { ...AS_NEEDED, drugName: 'NORCO 5-325', dose: 2, maxPerDay: 9 });

describe('a 24-hour maximum', () => {
  test.each([
    [{ drugName: 'Tylenol', dose: 1, unit: 'g' }, 4000],
    [{ drugName: 'acetaminophen ER', strength: '500 mg ER', dose: 2 }, 4000],
    [{ drugName: 'Acetaminophen', strength: '1,000 mg' }, 4000],
    [{ drugName: 'Acetaminophen 500 MG Oral Tablet', dose: 2 }, 4000],
    [{ drugName: 'House pain tablet', rxcui: '198440', dose: 2 }, 4000],
    [{ drugName: 'APAP', strength: '650 mg', unit: 'suppository', route: 'rectal', dose: 2 }, 4900],
    [{ drugName: 'Percocet', strength: '10/325', dose: 3 }, 3925],
    [{ drugName: 'Hydrocodone-APAP', strength: '7.5-325 mg/15 mL', unit: 'mL', dose: 45 }, 3925],
    [{ drugName: 'Oxycodone 5/325', dose: 3 }, 3925],
    [{ drugName: 'Hydrocodone 5mg 325mg', dose: 3 }, 3925],
    [{ drugName: 'Hydrocodone', strength: '10-325 mg', dose: 3 }, 3925],
    [{ drugName: 'OXYCODONE-ACETAMINOPHN 7.5-325', dose: 3 }, 3925],
    [{ drugName: 'Tylenol Cold', dose: 2, mgPerDose: { acetaminophen: 700 } }, 3100],
  ])('counts three scheduled doses of %j', (fields, total) => {
    expect(concernsOf(limited, 20, [orderOf('other', fields), 2, 8, 14])).toMatchObject([
      { name: 'overMaximum', total, ingredient: 'acetaminophen' },
    ]);
  });

  test.each([
    { drugName: 'Tylenol' },
    { drugName: 'Tylenol', strength: '500 mg (2 tabs)' },
    { drugName: 'NyQuil', dose: 30, unit: 'mL' },
    { drugName: 'Hydrocodone 5/500' },
    { drugName: 'Oxycodone', strength: '10-650 mg' },
    { drugName: 'Tylenol', strength: '160 mg', unit: 'tablespoon' },
    { drugName: 'Acetominophen', dose: 1000, unit: 'mg' },
    { drugName: 'Norco', strength: '5-500 mg' },
    { drugName: 'Norco', strength: '5-325 mg', dose: 5, unit: 'mg' },
    { drugName: 'Tylenol Cold', dose: 30, unit: 'mg' },
  ])('says that it cannot count %j', (fields) => {
    expect(concernsOf(limited, 20, [orderOf('other', fields), 8])).toMatchObject([
      { name: 'totalUnknown', uncounted: { id: 'other8' } },
    ]);
  });

  test('limits an as-needed combination by the maximum of another order', () => {
    const percocet = orderOf('percocet', { ...AS_NEEDED, drugName: 'Percocet', strength: '5-325 mg' });

    expect(concernsOf(percocet, 20, [limited, 2, 8])).toEqual([]);
    expect(concernsOf(percocet, 20, [limited, 2, 8, 14])).toMatchObject([{ name: 'overMaximum', total: 3325 }]);
  });

  test('does not pass through a combination to a drug with nothing in common', () => {
    const hysingla = orderOf('er', { drugName: 'Hysingla', dose: 4000, unit: 'mg' });

    expect(concernsOf(limited, 20, [norco, 2], [hysingla, 8])).toEqual([]);
  });

  test('adds up each ingredient of a combination apart', () => {
    const hysingla = orderOf('er', { drugName: 'Hysingla', dose: 20, unit: 'mg' });

    expect(concernsOf(norco, 20, [limited, 2], [hysingla, 8])).toEqual([]);
    expect(concernsOf(norco, 20, [hysingla, 8, 9])).toMatchObject([{ total: 10, ingredient: 'hydrocodone' }]);
  });

  test('leaves a gel out of the tablets’ total', () => {
    const tablets = orderOf('prn', { ...AS_NEEDED, drugName: 'Diclofenac', dose: 50, unit: 'mg', maxPerDay: 150 });
    const gel = orderOf('gel', { drugName: 'Voltaren', strength: '1%', dose: 2, unit: 'g', route: 'topical' });

    expect(concernsOf(tablets, 20, [gel, 8])).toEqual([]);
  });
});

test.each([
  [{ drugName: 'Zestril', strength: '10 mg' }, ['alreadyGiven']],
  [{ drugName: 'Zestril', strength: '5 mg' }, []],
  [{ drugName: 'Lisinopril-HCTZ', strength: '10-12.5 mg' }, []],
])('a scheduled dose of lisinopril beside one of %j', (fields, expected) => {
  const lisinopril = orderOf('daily', { drugName: 'Lisinopril', dose: 10, unit: 'mg' });

  expect(concernsOf(lisinopril, 8, [orderOf('other', fields), 8]).map(({ name }) => name)).toEqual(expected);
});

describe('an order that matches an allergy', () => {
  const bactrim = orderOf('bactrim', { drugName: 'Bactrim DS' }, ['Latex', 'Sulfa'], at(7));
  const explained = { ...bactrim, allergyReasons: [{ allergy: 'Sulfa', drugName: 'Bactrim DS', at: at(9) }] };

  test.each([
    ['recorded before the allergy was known', bactrim, 6, false],
    ['recorded since', bactrim, 8, true],
    ['recorded before a supervisor gave her reason', explained, 8, true],
    ['recorded after it', explained, 10, false],
  ])('and a dose %s', (name, order, hours, needsReason) => {
    const entry = { ...doseOf(order, 8), createdAt: at(hours) };

    expect(doseConcerns(entry, { order, orders: [order], entries: [], holds: [], timezone: 'UTC' })).toEqual(
      needsReason ? [{ name: 'givenDespiteAllergy', allergies: ['Sulfa'] }] : [],
    );
  });

  test('needs a new reason for another drug, and none once it is stopped', () => {
    const changed = { ...explained, versions: withVersion(explained, { drugName: 'Sulfadiazine' }, at(10), 'UTC') };

    expect(isChecked(changed, ['Latex', 'Sulfa'])).toBe(false);
    expect(openAllergies({ ...changed, ...checkOrder(changed, ['Sulfa'], at(10)) }, at(11), 'UTC')).toEqual(['Sulfa']);
    expect(openAllergies({ ...bactrim, versions: withStop(bactrim, at(10)) }, at(11), 'UTC')).toEqual([]);
  });
});

describe('a new order', () => {
  function warningsOf(fields, ...orders) {
    const order = orderOf('new', fields);

    return orderWarnings(order, order.versions[0], { orders, now: at(8), timezone: 'UTC' });
  }

  test.each([
    [{}, {}, 1],
    [{ startDate: '2026-06-10' }, { endDate: '2026-06-10' }, 1],
    [{ startDate: '2026-06-11' }, { endDate: '2026-06-10' }, 0],
    [{ endDate: '2026-06-10' }, { startDate: '2026-06-11' }, 0],
    [{}, { endDate: '2026-05-31' }, 0],
    [{}, { drugName: 'Senna' }, 0],
  ])('with %j beside one with %j has %i duplicates', (dates, its, count) => {
    const other = orderOf('other', { drugName: 'Percocet', ...its });

    expect(warningsOf({ drugName: 'Tylenol', ...dates }, other).duplicates).toHaveLength(count);
  });

  test('is told of a running order with the same unlisted name, and of no stopped one', () => {
    const running = orderOf('running', { drugName: 'Herbal tonic' });
    const stopped = { ...running, id: 'stopped', versions: withStop(running, at(1)) };

    expect(warningsOf({ drugName: 'herbal tonic ' }, running, stopped).duplicates).toMatchObject([{ order: running }]);
  });

  test('is asked for an amount only where a maximum needs it and the label does not give it', () => {
    const vague = orderOf('vague', { drugName: 'Tylenol' });

    expect(warningsOf({ drugName: 'Tylenol' }, limited).amountsToAsk).toEqual(['acetaminophen']);
    expect(warningsOf({ drugName: 'Tylenol', strength: '500 mg' }, limited).amountsToAsk).toEqual([]);
    expect(warningsOf({ drugName: 'Mapap' }, vague).amountsToAsk).toEqual([]);
    expect(warningsOf(limited.versions[0], vague)).toMatchObject({ amountsToAsk: [], uncountable: [{ order: vague }] });
  });
});

describe('doses that the family gives', () => {
  const times = ['02:00', '08:00', '14:00'];
  const byFamily = (dose, drugName = 'Tylenol') =>
    orderOf('home', {
      drugName,
      dose,
      unit: 'mg',
      times,
      givenBy: Object.fromEntries(times.map((time) => [time, 'family'])),
    });
  const spaced = orderOf('prn', {
    ...AS_NEEDED,
    drugName: 'Acetaminophen',
    dose: 500,
    unit: 'mg',
    minIntervalHours: 4,
  });
  const asked = [{ name: 'othersMayHaveGiven', other: { drugName: 'Tylenol', givenAt: at(14) } }];

  test('are asked about where, unrecorded, they would break a limit', () => {
    expect(concernsOf(limited, 20, [byFamily(1000)])).toMatchObject(asked);
    expect(concernsOf(limited, 25, [byFamily(1000), 2])).toMatchObject(asked);
    expect(concernsOf(spaced, 17, [byFamily(500)])).toMatchObject(asked);
  });

  test('send the reason of a worker who was warned to Review', () => {
    const context = { order: limited, orders: [limited, byFamily(1000)], entries: [], holds: [], timezone: 'UTC' };
    const dose = { ...doseOf(limited, 20), varianceReason: 'Her daughter gave none today' };

    expect(doseFlags(dose, context)).toEqual(['othersMayHaveGiven']);
  });

  test('raise nothing within the limits, and count once when recorded', () => {
    expect(concernsOf(spaced, 18, [byFamily(500)])).toEqual([]);
    expect(concernsOf(limited, 20, [byFamily(1000, 'Metformin')])).toEqual([]);
    expect(concernsOf(limited, 20, [byFamily(650), 2, 8])).toEqual([]);
    expect(concernsOf(limited, 20, [byFamily(1000), 2, 8, 14])).toMatchObject([{ name: 'overMaximum', total: 4000 }]);
  });
});
