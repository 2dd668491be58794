import { expect, test } from 'vitest';

import { limits } from '#domain/records/limits.js';
import { newAgency } from '#tests/support/agency.js';
import { allergy, csv, file, HEADER, ndjson, order, patient } from '#tests/support/import-files.js';
import { openPhone } from '#tests/support/phone.js';

const roster = csv(
  `${HEADER},Address,Latitude,Longitude,Program,SSN`,
  '007,José,Núñez,3/4/1985,12 Elm Street,39.96,-83,Supported Living,999-11-2222',
  '008,Wilhelmina-Alexandrina,Featherstonehaugh-Cholmondeley,7/19/1948,4 Oak Lane,,,Supported Living,',
  '009,Al,Ray,2/30/1950,,,,,',
);

test('a supervisor previews two files, imports them across a lost connection, and later learns of a stop', async () => {
  const agency = await newAgency();
  const phone = await openPhone({ size: 'small' });
  const upload = (button, { name, bytes }) => phone.upload(button, { name, mimeType: 'text/plain', buffer: bytes });

  phone.allow(/applyImport|Failed to load resource/);
  await phone.signIn(agency.supervisor);
  await phone.tap('Agency', 'tab');
  await phone.tap('Import');
  await phone.check('import-empty');

  await upload('Choose a file', file(Buffer.alloc(limits.importBytes + 1), 'everything.csv'));
  await phone.sees('An import can hold 20 MB at most.');
  await phone.check('import-too-large');

  await upload('Choose a file', roster);
  await phone.sees('Row 4 of roster.csv');
  await upload('Add another file', ndjson(patient(), order(), allergy('Latex')));
  await phone.sees('Import 6 records');
  await phone.check('import-preview');
  await phone.text('Columns not read: SSN').scrollIntoViewIfNeeded();
  await phone.check('import-problems');
  expect(await agency.all('clients')).toEqual([]);

  await phone.page.route('**/applyImport', (route) => route.abort(), { times: 1 });
  await phone.tap('Import 6 records');
  await phone.sees('The import stopped');
  await phone.check('import-stopped');
  await phone.tap('Continue import');
  await phone.sees('6 records saved.');
  await phone.check('import-finished');
  expect((await agency.all('clients')).map(({ recordNo }) => recordNo).sort()).toEqual(['007', '008']);

  await phone.tap('Import more files');
  await upload('Choose a file', roster);
  await phone.sees('Nothing new');
  await phone.check('import-nothing-new');

  await phone.tap('Remove roster.csv');
  await upload('Choose a file', ndjson(order({ status: 'stopped' })));
  await phone.text('Status: was active, now stopped').scrollIntoViewIfNeeded();
  await phone.check('import-for-review');
  await phone.set({ airplane: true });
  await phone.text('Importing needs a connection.').scrollIntoViewIfNeeded();
  await phone.check('import-offline');
  await phone.set({ airplane: false });
  await phone.tap('Import 1 record');
  await phone.tap('Open Review');
  await phone.tap(/Order no longer active/);
  await phone.sees('Sertraline 50 MG: stopped');
  await phone.check('import-review-item');
});

test('a supervisor matches headings, leaves a row out, and imports a medication list as drafts', async () => {
  const agency = await newAgency();
  const phone = await openPhone({ size: 'small' });
  const upload = (button, { name, bytes }) => phone.upload(button, { name, mimeType: 'text/plain', buffer: bytes });
  const census = csv(
    'Key,Client Name,Born,Address,Allergies',
    '0071,"Pine, Ada",3/4/1952,4 Oak Lane,"Penicillin (rash, hives)"',
    '0099,"Client, Test",1/1/1950,,NKA',
  );

  await phone.signIn(agency.supervisor);
  await phone.tap('Agency', 'tab');
  await phone.tap('Import');
  await upload('Choose a file', census);
  await phone.sees('No column was recognized as: Record number, Date of birth.');
  await phone.check('import-unmatched');
  await phone.choose('Key', 'Record number');
  await phone.choose('Born', 'Date of birth');
  await phone.check('import-matching');
  await phone.tap('Update preview');

  await phone.tap('Leave out, Test Client');
  await phone.check('import-leaving-out');
  await phone.tap('Update preview');
  await phone.sees('1 row that you chose');
  await upload('Add another file', file('Client,Drug,Strength,Sig\nAda Pine,Senna,8.6 mg,Two at bedtime', 'meds.csv'));
  await phone.text('Dosage: Two at bedtime').scrollIntoViewIfNeeded();
  await phone.check('import-medication-list');
  await phone.tap('Import 3 records');
  await phone.sees('Imported orders are drafts.');

  expect(await agency.all('clients')).toMatchObject([{ lastName: 'Pine', allergies: ['Penicillin (rash, hives)'] }]);
  expect(await agency.all('locations')).toMatchObject([{ address: '4 Oak Lane' }]);
  expect(await agency.all('medOrders')).toMatchObject([{ source: { drugName: 'Senna 8.6 mg' }, versions: [] }]);
});
