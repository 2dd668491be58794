import { expect, test } from 'vitest';

import { HOUR } from '#domain/calendar/days.js';
import { withStop } from '#domain/orders/order-versions.js';
import { groupHome } from '#tests/support/groups.js';
import { eveningZone, onSlot } from '#tests/support/medications.js';
import { NITROGLYCERIN_PATCH } from '#tests/support/reading-orders.js';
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

test('after a change of shift, a housemate is remembered, cared for and billed once', async () => {
  const { agency, maria, residents } = await groupHome({ timezone: eveningZone() });
  const { eleanor, rosa, walter } = residents;
  const james = await agency.addMember({ name: 'James Okoro' });
  const at = (time) => agency.time(time);
  const byJames = { author: james, at: at('09:30') };
  const night = await agency.add(
    'visits',
    { clientId: walter.id, serviceCode: 'T1019', inAt: at('01:00'), outAt: at('09:30') },
    byJames,
  );
  const schedule = { times: ['10:00'], startDate: agency.day(-1), removeAfterHours: 24 };
  const patch = await agency.add('medOrders', { ...NITROGLYCERIN_PATCH, clientId: rosa.id, ...schedule });
  const applied = { ...onSlot(agency, patch, '10:00', -1), site: 'leftChest' };

  await agency.add('medAdmins', applied, { author: james, at: applied.givenAt });
  await agency.edit('medOrders', patch, { versions: withStop(patch, agency.time('12:00', -1)) }, { reason: 'Stopped' });
  for (const { id } of [eleanor, rosa]) await agency.add('attendances', { clientId: id, visitId: night.id }, byJames);
  await agency.add(
    'visits',
    { clientId: eleanor.id, serviceCode: 'T1019', status: 'open' },
    { author: maria, at: at('09:00') },
  );

  const phone = await phoneOf(maria, { now: at('11:00') });

  await phone.tap('Clock', 'tab');
  await phone.sees('Who else was here');
  await phone.tap('Clock out');
  await phone.sees('• Who else was here');
  await phone.tap('Stay clocked in');
  await phone.tap('Who else was here');
  await phone.tap('Rosa Ibarra', 'checkbox');
  await phone.tap(/^Since I clocked in/);
  await phone.tap('Done');
  await phone.seesNo('Who else was here');
  await phone.sees('Rosa Ibarra: Remove patch: Nitroglycerin');

  await phone.tap('Rosa Ibarra: Waiver note for this visit');
  await phone.sees(/so far allows [67] units\. 30 min is billed with another visit/);
  await phone.check('group-note-shared');
  await phone.tap('Back');
  await phone.tap('I arrived earlier');
  await phone.sees("The reason prints in each resident's records");
  await phone.tap('Back');

  await phone.tap('Home', 'tab');
  await phone.tap('Emergency');
  await phone.tap('Rosa', 'radio');
  await phone.check('group-emergency');
  await phone.tap('Fall');
  await phone.tap('Save');
  await expectStored(agency, 'seriousEvents').toMatchObject([{ clientId: rosa.id }]);
  await phone.tap('Back');

  await phone.tap('Clock', 'tab');
  await phone.tap('Time history');
  await phone.sees(/^2 clients ·/);
  await phone.choose('Client', 'Rosa Ibarra');
  await phone.sees('Eleanor Vance, Rosa Ibarra');
  await phone.choose('Client', 'Walter Brandt');
  await phone.sees('No visits in this period');
});
