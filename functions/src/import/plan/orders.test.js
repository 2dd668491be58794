import { expect, test } from 'vitest';

import { csv, HEADER, ndjson, order, patient, rehearse } from '../../../../tests/support/import-files.js';
import { effectOf } from '../steps.js';

const warfarin = (changes) => order({ id: 'm2', medicationCodeableConcept: { text: 'Warfarin 5 MG' }, ...changes });
const MISSING = { flag: 'importMissing', detail: null };
const ada = patient({ id: 'p2', identifier: [], name: [{ given: ['Ada'], family: 'Pine' }] });
const adasWarfarin = warfarin({ subject: { reference: 'Patient/p2' } });

const imported = async (...resources) => (await rehearse(ndjson(...resources))).stored;

test('an order that her active orders no longer include is raised once, and again after it has been back', async () => {
  const without = await rehearse(ndjson(order()), await imported(patient(), order(), warfarin()));
  const back = await rehearse(ndjson(order(), warfarin()), without.stored);

  expect(without).toMatchObject({ alerts: [MISSING], writes: ['medOrders'] });
  expect(without.steps.find(({ effect }) => effect.alert).before.source.drugName).toBe('Warfarin 5 MG');
  expect(await rehearse(ndjson(order()), without.stored)).toMatchObject({ alerts: [], writes: [] });
  expect([back.alerts, back.stored.medOrders[1].source.listed]).toEqual([[], true]);
  expect((await rehearse(ndjson(order()), back.stored)).alerts).toEqual([MISSING]);
});

test('an order that another has replaced is raised', async () => {
  expect((await rehearse(ndjson(order()), await imported(patient(), warfarin()))).alerts).toEqual([MISSING]);
});

test("a client's only order is raised when the agency's next export has her and not the order", async () => {
  const stored = await imported(patient(), ada, order(), adasWarfarin);

  expect((await rehearse(ndjson(patient(), ada, order()), stored)).alerts).toEqual([MISSING]);
  expect((await rehearse(ndjson(patient(), order()), stored)).alerts).toEqual([]);
});

test('an export that is imported a client at a time raises nothing', async () => {
  const stored = await imported(patient(), ada, adasWarfarin);

  expect((await rehearse(ndjson(patient(), ada, order()), stored)).alerts).toEqual([]);
});

test.each([
  ['a roster', csv(HEADER, '007,José,Núñez,1985-03-04'), []],
  ['her Patient alone', ndjson(patient()), []],
  ["another order's stop", ndjson(order({ status: 'stopped' })), ['importStopped']],
])('%s says nothing of the orders that it lacks', async (_, file, flags) => {
  const { alerts } = await rehearse(file, await imported(patient(), order(), warfarin()));

  expect(alerts.map(({ flag }) => flag)).toEqual(flags);
});

test.each([
  ['runs until today', { versions: [{ endDate: '2027-01-07' }] }, [MISSING]],
  ['has ended', { versions: [{ endDate: '2027-01-06' }] }, []],
  ['was stopped here', { versions: [{}, { stopped: true }] }, []],
  ['was discarded', { archived: true }, []],
  ['was typed in', { source: null, versions: [{}] }, []],
  ['came from a spreadsheet', { source: { drugName: 'Warfarin', status: 'active', origin: 'list' } }, []],
])('a missing order that %s', async (_, changes, alerts) => {
  const stored = await imported(patient(), warfarin());

  Object.assign(stored.medOrders[0], changes);
  for (const version of stored.medOrders[0].versions) version.drugName = 'Warfarin';
  expect((await rehearse(ndjson(order()), stored)).alerts).toEqual(alerts);
});

test('a preview that found an order missing does not undo a stop that was imported since', async () => {
  const stored = await imported(patient(), warfarin());
  const { step } = (await rehearse(ndjson(order()), stored)).steps.at(-1);
  const [stopped] = (await rehearse(ndjson(warfarin({ status: 'stopped' })), stored)).stored.medOrders;

  expect(step.id).toBe(stopped.id);
  expect(effectOf(step, stopped)).toMatchObject({ status: 'unchanged', alert: undefined });
});
