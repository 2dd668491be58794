import { expect, test } from 'vitest';

import { csv, ndjson, order, patient, rehearse } from '../../../../tests/support/import-files.js';

const list = (...rows) => csv('MRN,Medication,Strength,Frequency,Status', ...rows.map((row) => `007,${row}`));

async function agencyWith(version) {
  const { stored } = await rehearse(ndjson(patient()));
  const versions = [{ drugName: 'Warfarin', strength: '5 mg', effectiveFrom: 0, ...version }];

  return { ...stored, medOrders: [{ id: 'typed', clientId: stored.clients[0].id, versions }] };
}

test.each([
  [['Warfarin,5 mg,Daily,'], {}, ['2 alreadyOrdered']],
  [['COUMADIN,2 mg,Daily,'], {}, ['2 alreadyOrdered']],
  [['Vitamin D,1000 IU,Daily,'], { drugName: 'vitamin D', strength: '25 mcg' }, ['2 alreadyOrdered']],
  [['Senna,8.6 mg,Daily,'], {}, []],
  [['Warfarin,5 mg,Daily,'], { stopped: true }, []],
  [['Warfarin,5 mg,Daily,'], { endDate: '2027-01-06' }, []],
  [['Warfarin,5 mg,Daily,Discontinued'], {}, ['2 stillOrdered']],
  [['Warfarin,2 mg,Daily,Discontinued', 'Warfarin,5 mg,Daily,'], {}, ['3 alreadyOrdered']],
])('the rows %j beside a typed order with %j give %j', async (rows, version, faults) => {
  expect((await rehearse(list(...rows), await agencyWith(version))).faults).toEqual(faults);
});

test('a stop for a draft that was discarded as a repeat names the order that runs on', async () => {
  const { stored } = await rehearse(list('Warfarin,5 mg,Daily,'), await agencyWith({}));

  stored.medOrders[1].archived = true;
  expect((await rehearse(list('Warfarin,5 mg,Daily,D/C'), stored)).faults).toEqual(['2 stillOrdered']);
});

test('a FHIR order that repeats a typed one names both, and only when it is new', async () => {
  const plan = await rehearse(ndjson(order()), await agencyWith({ drugName: 'Zoloft', strength: '50 mg' }));

  expect(plan.problems).toMatchObject([
    { code: 'alreadyOrdered', values: { name: 'José Núñez', value: 'Sertraline 50 MG', order: 'Zoloft 50 mg' } },
  ]);
  expect(await rehearse(ndjson(order()), plan.stored)).toMatchObject({ faults: [], writes: [] });
});

test("a list that repeats a FHIR file of the same import is warned of, but not one list's own two orders", async () => {
  const both = await rehearse([ndjson(patient(), order()), list('Sertraline,50 mg,Daily,')]);
  const alone = await rehearse([ndjson(patient()), list('Senna,8.6 mg,Daily,', 'Senna,8.6 mg,PRN,')]);

  expect([both.faults, alone.faults]).toEqual([['2 alreadyOrdered'], []]);
});
