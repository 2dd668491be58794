import { test } from 'vitest';

import { HOUR } from '#domain/calendar/days.js';
import { csv } from '#tests/support/import-files.js';
import { expectStored, homeCare, phoneOf } from '#tests/support/visits.js';

test("a daily service's last unit is imported and used, and the day's second worker is offered an ordinary note", async () => {
  const { agency, maria, client } = await homeCare();
  const james = await agency.addMember({ name: 'James Okafor' });
  const [program] = await agency.all('programs');
  const serviceRules = [{ code: 'T1019', unitLength: 'day', roundedPer: 'visit', groupModifiers: [] }];
  const { name, bytes } = csv(
    'MRN,Payer,Auth #,Code,Start,End,Units',
    `${client.recordNo},Medicaid,PA-1,T1019,${agency.day(-9)},${agency.day(30)},1`,
  );
  const work = (author, from) =>
    agency.add(
      'visits',
      { serviceCode: 'T1019', inAt: agency.time(from, -1), outAt: agency.time(from, -1) + HOUR },
      { author },
    );

  await agency.edit('programs', program, { serviceRules });
  await work(james, '08:00');
  await work(maria, '12:00');

  const office = await phoneOf(agency.supervisor);

  await office.tap('Agency', 'tab');
  await office.tap('Import');
  await office.upload('Choose a file', { name, mimeType: 'text/csv', buffer: bytes });
  await office.tap('Import 1 record');
  await office.sees('1 record saved.');

  const phone = await phoneOf(maria);

  await phone.sees('No authorized units of T1019 are left');
  await phone.tap('Clients', 'tab');
  await phone.tap('Eleanor Vance');
  await phone.tap('Waiver', 'tab');
  await phone.sees('1 of 1 unit used');
  await phone.check('authorization-used-up');
  await phone.tap('Write waiver note');
  await phone.sees('This visit needs no waiver note.');
  await phone.check('visit-without-units');
  await phone.tap('Write an ordinary note');
  await phone.fill('Note', 'Made lunch.');
  await phone.tap('Save');
  await expectStored(agency, 'notes').toMatchObject([{ text: 'Made lunch.' }]);
});
