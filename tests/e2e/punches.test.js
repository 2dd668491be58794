import { expect, test } from 'vitest';

import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { GPS_WAIT } from '#domain/visits/gps-fix.js';
import { HOME } from '#tests/support/defaults.js';
import { fixAt } from '#tests/support/visit-samples.js';
import { clockOutAnyway, expectStored, homeCare, phoneOf } from '#tests/support/visits.js';

// Taps, and gives a time that is after the tap and before the end of the wait.
async function beginPunch(phone, button) {
  await phone.tap(button);
  await phone.sees('Finding your position…');
  await phone.settle();

  return phone.now();
}

test('a weak fix far away is used after the wait, flagged, and timed at the tap', async () => {
  const { agency, maria } = await homeCare();
  const phone = await phoneOf(maria, { accuracy: 350, position: fixAt(1500, 0, HOME) });
  const tapped = await beginPunch(phone, 'Clock in');

  await phone.sees('GPS accurate to 1,148 ft so far');
  await phone.advance(GPS_WAIT);
  await expectStored(agency, 'visits').toMatchObject([{ inAccM: 350, flags: ['outsideRadius', 'weakFix'] }]);
  expect((await agency.all('visits'))[0].inAt).toBeLessThanOrEqual(tapped);
  await phone.tap(/Away from the location/);
  await phone.sees('0.9 mi from Home, outside its 492 ft radius.');
  await phone.sees('less accurate than 328 ft');
  await phone.check('visit-flagged');
});

test('with Precise Location off, the cause is named and Settings is offered', async () => {
  const { agency, maria } = await homeCare();
  const phone = await phoneOf(maria, { permission: 'approximate' });

  await phone.tap('Clock in');
  await phone.sees('Precise Location is off');
  await phone.check('home-approximate');
  await phone.tap('Open Settings');
  expect((await phone.controls()).notice).toBe('Opened the location settings');
  expect(await agency.all('visits')).toEqual([]);
  await phone.set({ permission: 'granted' });
  await phone.tap('Clock in');
  await expectStored(agency, 'visits').toMatchObject([{ status: 'open', outsideRadius: false }]);
});

test('without the permission, no fix means no punch, and the visit can be requested instead', async () => {
  const { agency, maria } = await homeCare();
  const phone = await phoneOf(maria, { noFix: true, now: agency.time('09:00', -1) });

  await beginPunch(phone, 'Clock in');
  await phone.advance(GPS_WAIT);
  await phone.sees('No GPS position found');
  await phone.check('home-no-fix');
  await phone.advance(3 * HOUR);
  await phone.tap('Request this visit');
  await phone.fill('End, time', '11:30 AM');
  await phone.fill('Reason', 'No GPS in the basement flat');
  await phone.tap('Send request');
  await phone.sees(/^\+2 h \d+ min requested/);
  await phone.seesNo('No GPS position found');
  await expectStored(agency, 'timeRequests').toMatchObject([{ outAt: agency.time('11:30', -1), serviceCode: 'T1019' }]);
  expect(await agency.all('visits')).toEqual([]);
});

test('a worker who is allowed to punches without GPS, also offline, and is flagged', async () => {
  const { agency, maria } = await homeCare({ member: { noGpsAllowed: true } });
  const phone = await phoneOf(maria, { noFix: true });

  await phone.sees('Eleanor Vance');
  await phone.set({ airplane: true });
  await beginPunch(phone, 'Clock in');
  await phone.advance(GPS_WAIT);
  await phone.sees(/^Clocked in since/);
  await phone.set({ permission: 'denied' });
  await clockOutAnyway(phone);
  await phone.tap('Clock out without GPS');
  await phone.sees('Not clocked in');
  await phone.set({ airplane: false });
  await expectStored(agency, 'visits').toMatchObject([
    { status: 'closed', inLat: null, outAt: expect.any(Number), flags: ['noGps'] },
  ]);
});

test('a clock-out that gets no fix can end the visit and request the time of its tap', async () => {
  const { agency, maria } = await homeCare();

  await agency.add('visits', { status: 'open' }, { author: maria, at: Date.now() - HOUR });

  const phone = await phoneOf(maria, { noFix: true });
  const tapped = await beginPunch(phone, 'Clock out');

  await phone.advance(GPS_WAIT);
  await phone.tap('End without clocking out');
  await phone.tap('End visit');
  await phone.fill('Reason', 'No signal');
  await phone.tap('Send request');
  await expectStored(agency, 'timeRequests').toHaveLength(1);
  expect(tapped - (await agency.all('timeRequests'))[0].outAt).toSatisfy((ms) => ms >= 0 && ms < GPS_WAIT);
  expect(await agency.all('visits')).toMatchObject([{ status: 'closed', flags: ['missingClockOut'] }]);
});

test('a punch outlives the app being killed or put away during the wait', async () => {
  const { agency, maria } = await homeCare();
  const phone = await phoneOf(maria, { noFix: true });
  const tapped = await beginPunch(phone, 'Clock in');

  await phone.restart();
  await phone.set({ noFix: false });
  await phone.sees(/^Clocked in since/);
  await phone.advance(2 * MINUTE);
  await phone.set({ accuracy: 180 });
  await phone.tap('Clock out');
  await phone.sees('591 ft so far');
  await phone.set({ background: true });
  await expectStored(agency, 'visits').toMatchObject([{ status: 'closed', inAccM: 12, outAccM: 180 }]);
  expect((await agency.all('visits'))[0].inAt).toBeLessThanOrEqual(tapped);
});

test('a cancelled punch makes no visit', async () => {
  const { agency, maria } = await homeCare({ member: { noGpsAllowed: true } });
  const phone = await phoneOf(maria, { accuracy: 400 });

  await phone.tap('Clock in');
  await phone.sees('1,312 ft so far');
  await phone.tap('Cancel');
  await phone.advance(GPS_WAIT);
  await phone.restart();
  await phone.sees('Not clocked in');
  await phone.sees('Nothing waiting to send');
  expect(await agency.all('visits')).toEqual([]);
});

test('a double tap on Clock out starts no new visit, however fast the fix comes', async () => {
  const { agency, maria } = await homeCare();

  await agency.add('visits', { status: 'open' }, { author: maria, at: Date.now() - HOUR });

  const phone = await phoneOf(maria);

  // With the clock held still, both taps fall in one instant on any machine.
  await phone.page.clock.setFixedTime(Date.now());
  await phone.tap('Clock out');
  await phone.tap('Clock in');
  await phone.settle();
  expect(await phone.text(/^(Finding your position|Clocked in since)/).count()).toBe(0);
});
