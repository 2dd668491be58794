import { expect, test } from 'vitest';

import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { HOME } from '#tests/support/defaults.js';
import { clockOutAnyway, expectStored, homeCare, phoneOf } from '#tests/support/visits.js';

test('acceptance 3: clocking in at the location makes an open visit with coordinates, and the timer runs', async () => {
  const { agency, maria, client, location } = await homeCare();

  await agency.add('locations', { label: 'Day center', lat: 40.1, lng: -83.2 });
  await agency.add('clients', { firstName: 'Walter', lastName: 'Okafor' });
  await agency.add('locations', { label: 'Farm' });

  const phone = await phoneOf(maria);

  await phone.sees('Not clocked in');
  await phone.check('home-no-history');
  await phone.tap('Choose a visit');
  await phone.tap('Clock in');
  await phone.sees('Choose a client.');
  await phone.choose('Client', 'Eleanor Vance');
  await phone.sees('Personal Care');
  await phone.sees('Choose a location.');
  await phone.check('clock-picker');
  await phone.tap('Location');
  await phone.sees('Day center');
  expect(await phone.text('Farm').count()).toBe(0);
  await phone.tap(/^Home/, 'radio');
  await phone.tap('Clock in');
  await phone.sees(/^Clocked in at .* GPS accurate to 39 ft/);
  await phone.advance(5 * MINUTE);
  await phone.sees(/^0:05:\d\d$/);
  await phone.check('clock-running');
  await expectStored(agency, 'visits').toMatchObject([
    {
      status: 'open',
      userId: maria.id,
      clientId: client.id,
      locationId: location.id,
      serviceCode: 'T1019',
      inLat: HOME.lat,
      inLng: HOME.lng,
      inAccM: 12,
      outsideRadius: false,
    },
  ]);
  expect(await agency.all('alerts')).toEqual([]);
});

test('acceptance 4: a second visit is blocked with a message, also by a double tap or from another screen', async () => {
  const { agency, maria } = await homeCare();
  const phone = await phoneOf(maria, { noFix: true });

  await phone.control('Clock in').dblclick();
  await phone.sees('Finding your position…');
  await phone.check('home-finding-position');
  await phone.tap('Clock', 'tab');
  await phone.tap('Clock in');
  await phone.set({ noFix: false });
  await phone.tap('Start another visit');
  await phone.sees('You are already clocked in.');
  await phone.check('clock-second-visit');
  await phone.tap('OK');
  await phone.tap('Home', 'tab');
  await phone.sees('Nothing waiting to send');
  expect(await agency.all('visits')).toMatchObject([{ status: 'open' }]);
});

test('acceptance 5: an offline clock-out waits on the phone and then reaches a second one', async () => {
  const { agency, maria } = await homeCare();

  await agency.add('visits', { status: 'open' }, { author: maria, at: Date.now() - 2 * HOUR });

  const [phone, second] = await Promise.all([phoneOf(maria), phoneOf(maria)]);

  await second.tap('Hours, behavior and goals');
  await second.tap('This week');
  await second.sees('In progress');
  await phone.sees(/^Clocked in since/);
  await phone.check('home-running');
  await phone.set({ airplane: true });
  await phone.tap('Clock out');
  await phone.sees('Not clocked in');
  await phone.sees('1 record waiting to send');
  await phone.check('home-offline');
  expect(await agency.all('visits')).toMatchObject([{ status: 'open' }]);

  await phone.set({ airplane: false });
  await phone.sees('Nothing waiting to send');
  await second.seesNo('In progress');
  await second.sees(/M – .*M/);
  expect(await agency.all('visits')).toMatchObject([{ status: 'closed', outLat: HOME.lat, outAccM: 12 }]);
});

test('acceptance 12: with location denied, Clock in explains, links to Settings and makes no visit', async () => {
  const { agency, maria } = await homeCare();
  const phone = await phoneOf(maria, { permission: 'denied' });

  await phone.tap('Clock', 'tab');
  await phone.tap('Clock in');
  await phone.sees('Location permission is needed');
  await phone.sees('Visit verification needs your position');
  await phone.check('clock-denied');
  await phone.tap('Open Settings');
  expect((await phone.controls()).notice).toBe('Opened the location settings');
  expect(await phone.control('Clock in without GPS').count()).toBe(0);
  await phone.tap('Home', 'tab');
  await phone.sees('Not clocked in');
  await phone.sees('Nothing waiting to send');
  expect(await agency.all('visits')).toEqual([]);
});

test('clock-out names a short visit and what is unrecorded, and blocks nothing', async () => {
  const { agency, maria, client } = await homeCare();

  await agency.edit('clients', client, { waiverType: 'Level One' });
  await agency.add('medOrders', { times: ['08:00'] });

  const phone = await phoneOf(maria, { now: agency.time('08:05', 1) });

  await phone.tap('Clock', 'tab');
  await phone.tap('Clock in');
  await phone.sees('Before you go');
  await phone.tap('Clock out');

  const question = await phone.page.getByRole('dialog').innerText();

  expect(question).toContain('This visit is under a minute long.');
  expect(question).toContain('Lisinopril, 8:00 AM');
  expect(question).toContain('Waiver note for this visit');
  await phone.check('clock-out-question');
  await phone.tap('Stay clocked in');
  await phone.check('clock-loose-ends');
  await expectStored(agency, 'visits').toMatchObject([{ status: 'open' }]);
  await clockOutAnyway(phone);
  await expectStored(agency, 'visits').toMatchObject([{ status: 'closed' }]);
});
