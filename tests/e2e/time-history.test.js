import { expect, test } from 'vitest';

import { instantOf } from '#domain/calendar/days.js';
import { homeCare, phoneOf } from '#tests/support/visits.js';

const counted = (phone, total) => phone.page.getByLabel(`Time in visits, ${total}`, { exact: true }).waitFor();

test('the night when the clocks go back pays 13 hours, split at midnight', async () => {
  const { agency, maria } = await homeCare();
  const night = {
    inAt: instantOf('2025-11-01', '20:00', agency.timezone),
    outAt: instantOf('2025-11-02', '08:00', agency.timezone),
  };

  await agency.add('visits', night, { author: maria });

  const phone = await phoneOf(maria, { size: 'regular' });

  await phone.tap('This week');
  await phone.tap('Other dates');
  await phone.fill('From', '11/1/2025');
  await phone.fill('To', '11/2/2025');
  await counted(phone, '13 h');
  await phone.control('Sat, Nov 1, 4 h').waitFor();
  await phone.control('Sun, Nov 2, 9 h').waitFor();
  await phone.check('history-clock-change');
  await phone.fill('From', '11/2/2025');
  await counted(phone, '9 h');
});

test('history filters by client and sums up a day, and Home offers the visit of this hour', async () => {
  const { agency, maria, client: eleanor } = await homeCare();
  const walter = await agency.add('clients', { firstName: 'Walter', lastName: 'Okafor' });
  const yesterday = { author: maria, at: agency.time('14:00', -1) };
  const visit = ({ id }, from, to) =>
    agency.add('visits', { clientId: id, inAt: agency.time(from, -1), outAt: agency.time(to, -1) }, yesterday);

  await visit(eleanor, '08:00', '10:30');
  await visit(walter, '13:00', '14:15');
  await agency.add('medAdmins', {}, yesterday);
  await agency.add('notes', { text: 'Ate well' }, yesterday);
  await agency.add('notes', { text: 'From the office' }, { at: yesterday.at });

  const phone = await phoneOf(maria, { now: agency.time('12:50') });

  await phone.sees('Walter Okafor');
  await phone.check('home-likely-visit');
  await phone.tap('Clock', 'tab');
  await phone.tap('Time history');
  await phone.tap('30 days');
  await phone.control('Yesterday, 3 h 45 min').waitFor();
  await phone.sees('2 clients · 1 dose recorded · 1 note');
  await phone.check('history');
  await phone.choose('Client', 'Eleanor Vance');
  await counted(phone, '2 h 30 min');
  await phone.seesNo('Walter Okafor');

  await phone.tap('Back');
  await phone.tap('Clients', 'tab');
  await phone.tap('Walter Okafor');
  await phone.tap('Visits', 'tab');
  await phone.control('Maria Delgado, 1 h 15 min, 1:00 PM – 2:15 PM').waitFor();
  await phone.check('client-visits');
});

test("a supervisor's Home follows the caregiver filter and other phones", async () => {
  const { agency, maria } = await homeCare();
  const james = await agency.addMember({ name: 'James Carter' });
  // The server keeps totals only for today and tomorrow, and tomorrow is still one of these if midnight passes meanwhile.
  const visit = (author, from, to) =>
    agency.add('visits', { inAt: agency.time(from, 1), outAt: agency.time(to, 1) }, { author });

  await visit(maria, '06:00', '08:00');
  await visit(james, '08:00', '11:30');

  const office = await phoneOf(agency.supervisor, { now: agency.time('15:00', 1) });

  await office.control('Today, 5 h 30 min').waitFor();
  await office.sees('Nobody is clocked in.');
  await agency.add('visits', { status: 'open' }, { author: maria, at: agency.time('14:00', 1) });
  await office.sees(/^With Eleanor Vance for 1 h/);
  await office.check('home-supervisor');
  await office.choose('Caregiver', 'James Carter');
  await office.sees('Nobody is clocked in.');
  await office.tap('Today, 3 h 30 min');
  await counted(office, '3 h 30 min');
  await office.choose('Caregiver', 'All caregivers');
  await counted(office, '5 h 30 min');
  await office.check('history-supervisor');

  await office.set({ airplane: true });
  await office.tap('Other dates');
  await office.fill('From', agency.day(-200));
  await counted(office, '—, Not downloaded');
  expect(await office.text('5 h 30 min').count()).toBe(0);
  await office.check('history-not-downloaded');
});
