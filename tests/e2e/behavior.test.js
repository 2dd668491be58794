import { expect, test } from 'vitest';

import { DAY, HOUR } from '#domain/calendar/days.js';
import { openClient } from '#tests/support/profile.js';
import { homeCare, phoneOf } from '#tests/support/visits.js';

const addIncident = (agency, type, at) =>
  agency.add(
    'incidents',
    { type, startAt: at, endAt: at, intensity: 2, behavior: 'Left by the side door.', injury: false },
    { at },
  );

test('an injury logged offline offers the on-call number, then reaches Review, where only a supervisor withdraws it', async () => {
  const { agency, maria, client } = await homeCare({ onCallPhone: '614-555-0142' });

  await agency.edit('clients', client, {
    waiverType: 'HCBS',
    waiverId: 'W-20931',
    waiverEnd: agency.day(12),
    allergies: ['Penicillin'],
  });
  await addIncident(agency, 'Elopement', Date.now() - 9 * DAY);
  await addIncident(agency, 'Yelling', Date.now() - 2 * DAY - 7 * HOUR);

  const phone = await phoneOf(maria, { size: 'small' });

  await openClient(phone, 'Behavior');
  await phone.sees('Waiver ends in 12 days');
  await phone.sees('2 incidents in 30 days');
  await phone.check('client-behavior');
  await phone.tap('About');
  await phone.sees('218 Alder Court');
  await phone.check('about-empty');
  await phone.tap('Back');

  await phone.set({ airplane: true });
  await phone.tap('Log incident');
  await phone.sees('New incident');
  await phone.check('incident-editor');
  await phone.fill('Behavior type', 'elopement ');
  await phone.tap('4', 'radio');
  await phone.fill('What did you see and hear? (Behavior)', 'Ran into the yard and fell.');
  await phone.tap('Yes', 'radio');
  await phone.fill('End, date', agency.day(-2));
  await phone.tap('Save');
  await phone.sees('The end cannot be before the start.');
  await phone.fill('Start, date', agency.day(-2));
  await phone.tap('Save');
  await phone.sees('Supervisor not told yet');
  await phone.sees('Call 614-555-0142');
  await phone.check('incident-unsent');
  expect(await phone.control('Withdraw incident').count()).toBe(0);

  await phone.tap('Edit');
  await phone.tap('5', 'radio');
  await phone.tap('Save');
  await phone.set({ airplane: false });
  await phone.sees(/^Changes$/);
  await phone.tap('Back');
  await phone.page.getByRole('img', { name: 'By type. 3 incidents in 30 days. Elopement: 2. Yelling: 1' }).waitFor();
  await phone.text('By week').scrollIntoViewIfNeeded();
  await phone.check('client-behavior-trend');

  const office = await phoneOf(agency.supervisor);

  await office.tap('Incidents in 7 days, 2');
  await office.sees('Eleanor Vance · Yelling');
  await office.check('recent-incidents');
  await office.tap('Back');
  await office.tap('To review');
  await office.tap('Injury');
  await office.tap('Open the record');
  await office.tap('Withdraw incident');
  await office.fill('Reason', 'Logged for the wrong client');
  await office.tap('Withdraw');
  await phone.sees('2 incidents in 30 days');
  expect((await agency.all('incidents')).find(({ injury }) => injury)).toMatchObject({
    deleted: true,
    history: [{ before: { intensity: 4 } }, { reason: 'Logged for the wrong client' }],
  });
});

test('clocking in shows what changed since the worker’s last visit', async () => {
  const { agency, maria } = await homeCare();
  const ago = (hours) => Date.now() - hours * HOUR;

  await agency.add('notes', { text: 'Old news.' }, { at: ago(60) });
  await agency.add('visits', {}, { author: maria, at: ago(48) });
  await agency.add('medOrders', { drugName: 'Acetaminophen', prn: true }, { at: ago(30) });
  await agency.add('medAdmins', { prnReason: 'Sore knee' }, { at: ago(20) });
  await addIncident(agency, 'Elopement', ago(10));
  await agency.add('notes', { text: 'Her daughter visits on Friday.' }, { at: ago(5) });

  const phone = await phoneOf(maria);

  await phone.tap('Clock in');
  for (const words of [
    'Since you were last here',
    'New order: Acetaminophen',
    'Sore knee',
    'Incident: Elopement',
    'Her daughter visits',
  ]) {
    await phone.sees(words);
  }

  expect(await phone.text('Old news.').count()).toBe(0);
  await phone.check('home-handover');
});
