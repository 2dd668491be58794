import { writeXlsx } from 'hucre/xlsx';
import { expect, test } from 'vitest';

import { csv, file, rehearse } from '../../../../tests/support/import-files.js';
import { batchesOf, packBatch, packedBatchSchema } from '../batches.js';
import { previewOf } from '../preview.js';
import { readFiles } from '../read-files.js';
import { planImport } from './plan-import.js';

const HEADER =
  'Record number,Payer,Authorization number,Service code,Modifiers,First day,Last day,Units in all,Units a week';
const ROW = '007,Medicaid,PA-1,T1019,U1,2026-01-01,2026-06-30,1088,';
const ADA = { id: 'ada', recordNo: '007', firstName: 'Ada', lastName: 'Pine', dob: '1950-04-23', programIds: [] };
const FIELDS = {
  ...{ clientId: 'ada', payer: 'Medicaid', authorizationNo: 'PA-1', serviceCode: 'T1019', modifiers: ['U1'] },
  ...{ firstDay: '2026-01-01', lastDay: '2026-06-30', totalUnits: 1088 },
};

async function plan(lines, stored) {
  const reading = await readFiles([csv(...lines)], { today: '2026-03-01' });
  const made = planImport(reading, { now: 0, agencyId: 'maple', stored: { clients: [ADA], ...stored } });

  return {
    ...made,
    listed: made.steps.filter(({ step }) => step.entity === 'authorizations'),
    causes: made.problems.map(({ code }) => code),
  };
}

test.each([
  ['its own headings', [HEADER, ROW]],
  ['a row that is repeated', [HEADER, ROW, ROW]],
  [
    "a payer's export",
    [
      'Open authorizations',
      '',
      'Member;Payor;Auth #;HCPCS;Start Date;End Date;Units;Period;Status',
      'PINE, ADA;Medicaid;PA-1;t1019:u1;1/1/26;6/30/26;1,088;Total;Approved',
    ],
  ],
  [
    'a column for each modifier',
    [
      'MRN,Payer,PA #,Code,Mod 1,Mod 2,From,To,Total units,Unit',
      '7,Medicaid,PA-1,T1019,U1,-,1 Jan 2026,30 Jun 2026,1088.00,15 min',
    ],
  ],
])('reads an authorization from a list with %s', async (name, lines) => {
  const { listed, causes } = await plan(lines);

  expect(causes).toEqual([]);
  expect(listed.map(({ step }) => step.fields)).toEqual([FIELDS]);
});

test('takes plain units as weekly where the row says so, and refuses a period that it cannot keep', async () => {
  const rows = ['Weekly', 'Monthly'].map((period) => `007,Medicaid,${period},T1019,1/1/2026,6/30/2026,40,${period}`);
  const { listed, causes } = await plan(['MRN,Payer,Auth #,Code,Start,End,Units,Frequency', ...rows]);

  expect(listed.map(({ step: { fields } }) => [fields.totalUnits, fields.weeklyUnits])).toEqual([[undefined, 40]]);
  expect(causes).toEqual(['unknownPeriod']);
});

test.each([
  ['007', '008', 'unknownClient'],
  ['1088', '1.088', 'badValue'],
  ['1088', '0', 'noUnits'],
  ['1088', '10000000', 'manyUnits'],
  ['U1', 'U12', 'badModifiers'],
  ['PA-1', '1.2E+11', 'rounded'],
  ['Medicaid', '', 'missing'],
  ['2026-06-30', '2025-06-30', 'authorizationBackwards'],
])('leaves out a row that has %s as "%s"', async (good, bad, cause) => {
  expect(await plan([HEADER, ROW.replace(good, bad)])).toMatchObject({ listed: [], causes: [cause] });
});

test('leaves out a denied authorization, and the second of two rows that disagree', async () => {
  const rows = [`${ROW},Denied`, `${ROW},Approved`, `${ROW.replace('1088', '900')},Approved`];

  expect(await plan([`${HEADER},Status`, ...rows])).toMatchObject({
    listed: [{ step: { fields: FIELDS } }],
    causes: ['notApproved', 'repeatedAuthorization'],
  });
});

test('names the columns that a list lacks', async () => {
  const { problems } = await plan(['MRN,Auth #,Code,Start,End,Hours', '007,PA-1,T1019,1/1/2026,6/30/2026,40']);

  expect(problems).toMatchObject([{ code: 'missingColumns', values: { fields: ['payer', 'totalUnits'] } }]);
});

test('amends a stored authorization, adds its next period and leaves a removed one removed', async () => {
  const stored = (more) => ({ authorizations: [{ id: 'stored', ...FIELDS, ...more }] });
  const next = ROW.replace('2026-01-01,2026-06-30', '2026-07-01,2026-12-31');
  const amended = await plan([HEADER, ROW, next], stored({ totalUnits: 900, weeklyUnits: 40 }));

  expect(previewOf(amended)).toMatchObject({
    changed: {
      items: [{ detail: 'T1019 U1 · PA-1', differences: [{ field: 'totalUnits', before: '900', after: '1088' }] }],
    },
    added: { total: 1 },
  });
  expect(batchesOf(await plan([HEADER, ROW], stored()))).toEqual([]);
  expect(await plan([HEADER, ROW], stored({ deleted: true }))).toMatchObject({
    listed: [],
    causes: ['authorizationRemoved'],
  });
});

test('a roster brings authorizations only if it has all their columns', async () => {
  const client = ['Name,DOB', '"Oak, Ben",1960-02-03'];
  const whole = await plan([`${client[0]},${HEADER}`, `${client[1]},${ROW.replace('007', '009')}`]);
  const partial = await plan([`${client[0]},MRN,Payer,Auth #`, `${client[1]},009,Medicaid,PA-1`]);
  const written = (made) => packedBatchSchema.parse(packBatch(batchesOf(made)[0]).packed).map(({ entity }) => entity);

  expect(written(whole)).toEqual(['clients', 'authorizations']);
  expect(written(partial)).toEqual(['clients']);
});

test('a workbook with dates and numbers in its cells is imported once, however often it is chosen', async () => {
  const row = [7, 'Medicaid', 'PA-1', 'T1019', 'U1', new Date('2026-01-01'), new Date('2026-06-30'), 1088];
  const workbook = file(await writeXlsx({ sheets: [{ name: 'Auths', rows: [HEADER.split(','), row] }] }), 'auths.xlsx');
  const first = await rehearse(workbook, { clients: [ADA] });

  expect(first).toMatchObject({ faults: [], stored: { authorizations: [FIELDS] } });
  expect(await rehearse(workbook, first.stored)).toMatchObject({ faults: [], writes: [] });
});

test('a renewal that keeps its number and begins before the old period ends leaves that period alone', async () => {
  const renewal = ROW.replace('2026-01-01,2026-06-30', '2026-06-15,2026-12-31');
  const stored = { clients: [ADA], authorizations: [{ id: 'stored', ...FIELDS }] };
  const after = await rehearse(csv(HEADER, renewal), stored);
  const extended = await rehearse(csv(HEADER, ROW.replace('2026-06-30', '2027-12-31')), stored);

  expect(after.stored.authorizations).toMatchObject([FIELDS, { firstDay: '2026-06-15' }]);
  expect(await rehearse(csv(HEADER, ROW, renewal), after.stored)).toMatchObject({ faults: [], writes: [] });
  expect(extended.stored.authorizations).toMatchObject([{ id: 'stored', lastDay: '2027-12-31' }]);
});

test('a file that is imported again does not undo an early end, and still brings a new total', async () => {
  const stored = { clients: [ADA], authorizations: [{ id: 'stored', ...FIELDS, lastDay: '2026-02-28' }] };
  const edits = [{ recordId: 'stored', before: { lastDay: '2026-06-30' } }];
  const raised = await rehearse(csv(HEADER, ROW.replace('1088', '1200')), stored, { edits });

  expect(await rehearse(csv(HEADER, ROW), stored, { edits })).toMatchObject({ faults: ['2 editStands'], writes: [] });
  expect(batchesOf(raised)).toMatchObject([[{ fields: { lastDay: '2026-02-28', totalUnits: 1200 } }]]);
});
