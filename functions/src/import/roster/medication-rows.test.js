import { writeXlsx } from 'hucre/xlsx';
import { expect, test } from 'vitest';

import { csv, file, HEADER, rehearse } from '../../../../tests/support/import-files.js';
import { previewOf } from '../preview.js';

const client = (id, recordNo, firstName, lastName, dob) => ({ id, recordNo, firstName, lastName, dob, programIds: [] });
const agency = {
  clients: [
    client('ada', '0071', 'Ada Mae', 'Pine', '1952-03-04'),
    client('al', '0072', 'Al', 'Ray', '1950-01-01'),
    client('son', '0073', 'Al', 'Ray', '1980-01-01'),
  ],
};
const LIST = 'MRN,Medication,Strength,Dose,Frequency,Status,End date';
const sourcesOf = ({ stored }) => (stored.medOrders ?? []).map(({ source }) => source);

test('a row becomes a draft that keeps every cell as text, and a second import changes nothing', async () => {
  const list = csv(
    'Client ID,Drug,Strength,Dose,Route,Frequency,PRN,Sig,Start date,Prescriber,Indication',
    '0071,Metformin,500 mg,1 tablet,PO,BID,N,With food,3/4/26,Dr. Okafor,Diabetes',
  );
  const { stored } = await rehearse(list, agency);

  expect(stored.medOrders).toMatchObject([{ clientId: 'ada', versions: [] }]);
  expect(stored.medOrders[0].source).toMatchObject({
    drugName: 'Metformin 500 mg',
    dosageText: 'Dose: 1 tablet; Route: PO; Frequency: BID; As needed: N; Start: 2026-03-04; With food',
    prn: false,
    prescriber: 'Dr. Okafor',
    purpose: 'Diabetes',
    status: 'active',
  });
  expect(await rehearse(list, stored)).toMatchObject({ writes: [], faults: [] });
});

test.each([
  ['MRN', '71', 'ada'],
  ['Client', '"PINE, ADA M."', 'ada'],
  ['First name,Last name,DOB', 'Al,Ray,1/1/1980', 'son'],
  ['MRN,Last name', '0072,Ray', 'al'],
  ['Client', 'Al Ray', '2 ambiguousClient'],
  ['MRN,Client', '0072,Ada Pine', '2 otherClient'],
  ['MRN,DOB', '0072,1/1/1980', '2 otherClient'],
  ['MRN', '99', '2 unknownClient'],
  ['MRN', '', '2 noClient'],
])('the client of a row with %s %s is %s', async (headings, cells, expected) => {
  const { stored, faults } = await rehearse(csv(`${headings},Medication`, `${cells},Senna`), agency);

  expect([...(stored.medOrders ?? []).map(({ clientId }) => clientId), ...faults]).toEqual([expected]);
});

test('rows for one drug are one draft, apart from another strength, as-needed doses and past rows', async () => {
  const plan = await rehearse(
    csv(
      LIST,
      '0071,Quetiapine,25 mg,3 tablets,Noon,Discontinued,',
      '0071,Quetiapine,25 mg,1 tablet,Morning,Active,',
      '71,Quetiapine 25mg,,2 tablets,Bedtime,,',
      '0071,Quetiapine,25 mg,1 tablet,Daily PRN,,',
      '0071,Quetiapine,125 mg,1 tablet,Noon,,',
      '0071,Amoxicillin,,,,Active,1/6/2027',
      '0071,Senna,,,,Pending,',
    ),
    agency,
  );

  expect(sourcesOf(plan)).toMatchObject([
    {
      drugName: 'Quetiapine 25 mg',
      dosageText: 'Dose: 1 tablet; Frequency: Morning\nDose: 2 tablets; Frequency: Bedtime',
    },
    { drugName: 'Quetiapine 25 mg', prn: true },
    { drugName: 'Quetiapine 125 mg' },
  ]);
  expect(plan).toMatchObject({ leftOut: { inactiveOrders: 1 }, faults: ['8 unknownStatus'] });
});

test.each([
  ['0071,Senna,8.6 mg,2 tablets,Daily,,', 'importChanged'],
  ['0071,Senna,8.6 mg,1 tablet,Daily,D/C,', 'importStopped'],
  ['0071,Senna,8.6 mg,1 tablet,Daily,,12/31/2026', 'importStopped'],
])('a later list with %s raises %s', async (row, flag) => {
  const { stored } = await rehearse(csv(LIST, '0071,Senna,8.6 mg,1 tablet,Daily,,'), agency);

  expect(await rehearse(csv(LIST, row), stored)).toMatchObject({ alerts: [{ flag }], writes: ['medOrders'] });
});

test('one sheet can hold clients and their orders', async () => {
  const rows = ['1,Bo,Li,1/2/1960,Senna,1', '1,Bo,Li,1/2/1960,Aspirin,1', '2,Cy,Orr,1/2/1961,None,'];

  expect(await rehearse(csv(`${HEADER},Medication,Dose`, ...rows))).toMatchObject({
    writes: ['clients', 'medOrders', 'medOrders', 'clients'],
    faults: [],
  });
});

test('a workbook gives its roster and its medication list, with times and percentages as it shows them', async () => {
  const cells = new Map([
    ['1,2', { value: 0.025, style: { numFmt: '0.0%' } }],
    ['1,3', { value: 20 / 24, style: { numFmt: 'h:mm AM/PM' } }],
  ]);
  const medications = [
    ['MRN', 'Medication', 'Strength', 'Time'],
    ['1', 'Hydrocortisone', null, null],
    ['2', 'Senna'],
  ];
  const sheets = [
    { name: 'Meds', rows: medications, cells },
    { name: 'Clients', rows: [HEADER.split(','), ['1', 'Bo', 'Li', '1960-01-02']] },
  ];
  const plan = await rehearse(file(await writeXlsx({ sheets }), 'agency.xlsx'));

  expect(sourcesOf(plan)).toMatchObject([{ drugName: 'Hydrocortisone 2.5%', dosageText: 'Times: 20:00' }]);
  expect(plan.problems).toMatchObject([{ sheet: 'Meds', row: 3, code: 'unknownClient' }]);
});

test('a list whose drug column is not recognised can be matched, alone or beside a roster', async () => {
  const rows = [
    ['MRN', 'Item', 'Dose'],
    ['0071', 'Senna', '2 tablets'],
  ];
  const clients = { name: 'Clients', rows: [HEADER.split(','), ['1', 'Bo', 'Li', '1960-01-02']] };
  const workbook = file(await writeXlsx({ sheets: [clients, { name: 'Rx', rows }] }), 'agency.xlsx');
  const matches = [{ sheet: 'Rx', heading: 'Item', field: 'drugName' }];

  expect((await rehearse(csv(...rows), agency)).problems).toMatchObject([{ values: { fields: ['drugName'] } }]);
  expect(previewOf(await rehearse(workbook, agency))).toMatchObject({ ignoredSheets: ['Rx'], problemCount: 0 });
  expect(sourcesOf(await rehearse(workbook, agency, { matches }))).toMatchObject([{ dosageText: 'Dose: 2 tablets' }]);
});

test('an order that a later list lacks is raised, but not one whose row is faulty or left out', async () => {
  const [aspirin, senna] = ['0071,Aspirin,,,,,', '0071,Senna,,,,Active.,'];
  const { stored } = await rehearse(csv(LIST, aspirin, senna), agency);
  const alertsFor = async (rows, choices) => (await rehearse(csv(LIST, aspirin, ...rows), stored, choices)).alerts;

  expect(await alertsFor([])).toMatchObject([{ flag: 'importMissing' }]);
  expect(await alertsFor([senna], { leftOutRows: [{ row: 3 }] })).toEqual([]);
  expect(await alertsFor(['0071,Senna,,,,Stopped,', '0071,Senna,,,,Actve,'])).toEqual([]);
});
