import { expect, test } from 'vitest';

import { HOUR } from '#domain/calendar/days.js';
import { groupHome } from '#tests/support/groups.js';
import { eveningZone } from '#tests/support/medications.js';
import { csvRows, exportAs, wordsIn } from '#tests/support/reports.js';
import { addTask, tick } from '#tests/support/tasks.js';
import { expectStored, phoneOf } from '#tests/support/visits.js';

test('a night with four residents, of whom one leaves early, is paid once and billed to each', async ({ skip }) => {
  const { agency, maria, residents } = await groupHome({ timezone: eveningZone() });
  const { rosa, walter } = residents;
  const fall = { type: 'Fall', intensity: 2, behavior: 'Slipped in the hall', injury: true };
  const evening = agency.time('19:00', -1);

  await addTask(agency, { clientId: rosa.id, taskType: 'grooming' });
  await agency.add('incidents', { clientId: walter.id, ...fall, startAt: evening, endAt: evening }, { at: evening });

  const phone = await phoneOf(maria, { now: agency.time('22:00', -1) });

  await phone.tap('Clock', 'tab');
  await phone.choose('Client', 'Eleanor Vance');
  await phone.tap('Clock in');
  await phone.control('Clock out').waitFor();
  await phone.tap('Home', 'tab');
  await phone.sees('Who is here');
  await phone.seesNo('Downloading records');
  await phone.set({ airplane: true });
  await phone.tap('Who is here');
  for (const name of ['Rosa Ibarra', 'Samuel Osei', 'Walter Brandt']) {
    await phone.tap(name, 'checkbox');
    await phone.control(`Left just now: ${name}`).waitFor();
  }

  await phone.check('group-ticked');
  await phone.tap('Done');
  await phone.sees('4 here now');
  // Eleanor is in view, and Walter's injury shows all the same.
  await phone.sees('Slipped in the hall');
  await phone.check('group-home');
  await phone.tap('Rosa', 'radio');
  await phone.sees('To do for Rosa Ibarra');
  await tick(phone, 'Grooming', 'Done');

  await phone.advance(6 * HOUR);
  await phone.tap('Who is here');
  await phone.tap('Left just now: Rosa Ibarra');
  await phone.control('Back just now: Rosa Ibarra').waitFor();
  await phone.tap('Done');
  await phone.advance(2 * HOUR);
  await phone.restart();
  await phone.sees('3 here now · Left: Rosa Ibarra');

  await phone.tap('Clock', 'tab');
  await phone.tap('Rosa Ibarra: Waiver note for this visit');
  await phone.sees(/6 h.*24 units/);
  await phone.fill("Client's response", 'Slept well.');
  await phone.tap(/^I attest/, 'checkbox');
  await phone.check('group-note');
  await phone.tap('Save');
  await phone.tap('Clock out');
  await phone.sees('• Walter Brandt: Waiver note for this visit');
  await phone.seesNo('Rosa Ibarra: Waiver note');
  await phone.check('group-clock-out');
  await phone.tap('Clock out now');
  await phone.set({ airplane: false });
  await expectStored(agency, 'visits').toMatchObject([{ status: 'closed' }]);

  const period = { from: agency.day(-1), to: agency.day() };
  const report = async (request) => (await exportAs(agency, { ...period, ...request })).bytes;
  const rows = csvRows(await report({ report: 'visitVerification' }));
  const hours = (row) => Math.round(row.Minutes / 60);

  expect(rows.map((row) => [row.Client, hours(row), row['Largest group'], row['Units in notes']]).sort()).toEqual([
    ['Eleanor Vance', 8, '4', '0'],
    ['Rosa Ibarra', 6, '4', '24'],
    ['Samuel Osei', 8, '4', '0'],
    ['Walter Brandt', 8, '4', '0'],
  ]);
  expect(
    Math.round(csvRows(await report({ report: 'timesheet' })).find(({ Row }) => Row === 'Worker total').Hours),
  ).toBe(8);

  const packet = wordsIn(await report({ report: 'auditPacket', clientId: rosa.id }), skip);

  expect(packet).toMatch(/6 h 0 min · group of 4.*Tasks done Grooming.*Slept well\./);
  expect(packet).not.toMatch(/Eleanor|Samuel|Walter/);
});
