import { expect, test } from 'vitest';

import { NO_REPEAT } from '#domain/orders/schedule-days.js';
import { eveningAgency, onSlot } from '#tests/support/medications.js';

test('the sweep raises a missed taper, monthly and once-only dose, and no dose that a step leaves out', async () => {
  const agency = await eveningAgency();
  const day = agency.day();
  const add = (drugName, fields) => agency.add('medOrders', { drugName, startDate: day, times: ['08:00'], ...fields });
  const steps = [{ days: null, doseByTime: { '08:00': 40, '12:00': 0 } }];

  await add('Prednisone', { dose: null, times: ['08:00', '12:00'], steps, everyDays: NO_REPEAT });
  await add('Cyanocobalamin', { monthDay: Number(day.slice(8)), everyDays: NO_REPEAT });
  await add('Fluconazole', { endDate: day });
  await agency.callAs(agency.supervisor, 'sweepMissedDoses', {});

  const missed = (await agency.all('alerts')).flatMap(({ slot }) => slot?.drugName ?? []);

  expect(missed.sort()).toEqual(['Cyanocobalamin', 'Fluconazole', 'Prednisone']);
});

test('a once-only dose that is given days late counts toward that day’s maximum', async () => {
  const agency = await eveningAgency();
  const drug = { drugName: 'Acetaminophen', dose: 1000, unit: 'mg' };
  const day = agency.day(-4);
  const once = await agency.add('medOrders', { ...drug, times: ['08:00'], startDate: day, endDate: day });
  const asNeeded = await agency.add('medOrders', { ...drug, prn: true, times: [], maxPerDay: 1500 });
  const give = (time, fields) =>
    agency.add('medAdmins', { ...fields, drugName: drug.drugName, doseGiven: 1000, givenAt: agency.time(time) });

  await give('15:00', onSlot(agency, once, '08:00', -4));

  const { id } = await give('17:00', { orderId: asNeeded.id, slotId: null, scheduledAt: null, prnReason: 'Pain' });

  expect((await agency.all('medAdmins')).find((entry) => entry.id === id).flags).toContain('overMaximum');
});
