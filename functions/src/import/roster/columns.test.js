import { describe, expect, test } from 'vitest';

import { csv, HEADER, rehearse } from '../../../../tests/support/import-files.js';
import { previewOf } from '../preview.js';

const ADA = { recordNo: '0071', firstName: 'Ada', lastName: 'Pine', dob: '1952-03-04' };
const ROW = '0071,Ada,Pine,3/4/1952';

describe('headings', () => {
  test.each([
    ['Client ID,Client First Name,Client Last Name,Client DOB', ROW],
    ["Patient #,Patient's first name,PT_LAST_NAME,Patient Date of Birth", ROW],
    ['Member ID,Name (First),Name (Last),Birthdate', ROW],
    ['MRN,Client Name,DOB', '0071,"Pine, Ada",3/4/1952'],
    ['Chart #,"Last, First",DOB', '0071,"Pine,Ada",3/4/1952'],
    [`Member ID,Client ID,Name,${HEADER}`, `M9,C9,Addie,${ROW}`],
    [`${HEADER},Medications,Physician,Notes,Status,Status`, `${ROW},"Aspirin, Senna",Dr. Okafor,Likes tea,x,y`],
  ])('%s needs no matching', async (header, row) => {
    expect(await rehearse(csv(header, row))).toMatchObject({
      stored: { clients: [ADA] },
      faults: [],
      writes: ['clients'],
    });
  });

  test('those that are not recognised are offered for matching, under a title and between semicolons too', async () => {
    const roster = csv('Census, March', 'Key;Called;Kin;Born;State', `${ROW.replaceAll(',', ';')};Ready`);
    const fields = { key: 'recordNo', Called: 'firstName', Kin: 'lastName', Born: 'dob', State: null };
    const matches = Object.entries(fields).map(([heading, field]) => ({ file: 'roster.csv', heading, field }));
    const unread = await rehearse(roster);
    const read = await rehearse(roster, {}, { matches });

    expect(unread).toMatchObject({ faults: ['missingColumns'], tables: [{ readable: false }] });
    expect(unread.tables[0].columns.map(({ heading }) => heading)).toEqual(['Key', 'Called', 'Kin', 'Born', 'State']);
    expect(read).toMatchObject({ faults: [], stored: { clients: [ADA] } });
    expect(previewOf(read).ignoredColumns).toEqual(['State']);
    expect((await rehearse({ ...roster, name: 'other.csv' }, {}, { matches })).faults).toEqual(['missingColumns']);
  });

  test.each([
    ['Medicaid', 'Medicaid'],
    ['Record number', 'Record number (2)'],
  ])('a match of %s replaces the recognised column', async (written, heading) => {
    const matches = [{ heading, field: 'recordNo' }];
    const { stored } = await rehearse(csv(`${HEADER},${written}`, `${ROW},M9`), {}, { matches });

    expect(stored.clients).toMatchObject([{ recordNo: 'M9' }]);
  });
});

describe('a whole name in one column', () => {
  const namesFrom = async (heading, ...names) => {
    const rows = names.map((name, index) => `${index + 1},"${name}",3/4/1952`);
    const { stored, faults } = await rehearse(csv(`MRN,"${heading}",DOB`, ...rows));

    return [...(stored.clients ?? []).map(({ firstName, lastName }) => `${firstName}|${lastName}`), ...faults];
  };

  test.each([
    ['García López, José María', 'José María|García López'],
    ['Ray, Jr., Al', 'Al|Ray Jr.'],
    ['Ray, Al, III', 'Al|Ray III'],
    ['Al Ray, Jr.', 'Al|Ray Jr.'],
    ['Ada M. Pine', 'Ada M.|Pine'],
    ['Ana María López', '2 unsplitName'],
    ['Pine,', '2 unsplitName'],
  ])('%s is %s', async (name, expected) => {
    expect(await namesFrom('Name', name)).toEqual([expected]);
  });

  test('is not guessed where the comma is missing from a column that has the last name first', async () => {
    expect(await namesFrom('Name', 'Ray, Al', 'Pine Ada')).toEqual(['Al|Ray', '3 unsplitName']);
    expect(await namesFrom('Name (Last, First)', 'Pine Ada')).toEqual(['2 unsplitName']);
  });
});

test.each([
  ['Allergies', '"Penicillin (rash, hives), Latex\nEgg"', ['Penicillin (rash, hives)', 'Latex', 'Egg'], []],
  ['Allergies', 'None', [], []],
  ['Allergies', 'N.K.A.', [], []],
  ['Allergies', 'NKDA; Peanuts', ['Peanuts'], []],
  ['Allergies', '', undefined, []],
  ['Allergies', 'Unknown', undefined, []],
  ['Allergies', 'n/a', undefined, []],
  ['Allergies', 'NKDA', undefined, ['2 noneOfAKind']],
  ['Allergies', 'See chart', undefined, ['2 unnamedAllergy']],
  ['Food allergies', 'None', undefined, ['2 noneOfAKind']],
  ['Drug allergies,Food allergies', 'NKDA,None', [], []],
  ['Drug allergies,Food allergies,Other allergies', 'Sulfa,Egg,Latex', ['Sulfa', 'Egg', 'Latex'], []],
])('%s of %j are %j', async (headings, cells, allergies, faults) => {
  const plan = await rehearse(csv(`${HEADER},${headings}`, `${ROW},${cells}`));

  expect([plan.stored.clients[0].allergies, plan.faults]).toEqual([allergies, faults]);
});

test('a discharged client is left out, unless another row has her in a program still', async () => {
  const rows = [`${ROW},Respite,Discharged`, `${ROW},Day,Active`, '8,Al,Ray,1/1/1950,Day,Discharged'];
  const { stored, leftOut } = await rehearse(csv(`${HEADER},Program,Status`, ...rows));

  expect(stored).toMatchObject({ clients: [ADA], programs: [{ name: 'Day' }] });
  expect(leftOut).toEqual({ inactiveClients: 1 });
});

test.each([
  ['Discharged 3/1/26', { inactiveClients: 1 }],
  ['D/C', { inactiveClients: 1 }],
  ['Inactive - moved', { inactiveClients: 1 }],
  ['Deceased (2026)', { deceased: 1 }],
  ['Discharge planned', {}],
  ['In hospital', {}],
  ['New', {}],
])("a client's status of %s leaves out %j", async (status, leftOut) => {
  expect((await rehearse(csv(`${HEADER},Status`, `${ROW},${status}`))).leftOut).toEqual(leftOut);
});

test('the rows of a record in the preview can be left out, with the program that only they name', async () => {
  const roster = csv(`${HEADER},Program`, '9,Test,Client,1/1/1950,Demo', `${ROW},`, '9,Test,Client,1/1/1950,Trial');
  const [{ rows }] = previewOf(await rehearse(roster)).added.items;

  expect(await rehearse(roster, {}, { leftOutRows: rows })).toMatchObject({
    writes: ['clients'],
    stored: { clients: [ADA] },
    leftOut: { chosenRows: 2 },
  });
});
