import { describe, expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';
import { HOME } from '#tests/support/defaults.js';

import { PLATFORMS } from './phone.js';
import { startShift } from './shift.js';

const NEXT_TOWN = { lat: HOME.lat + 0.1, lng: HOME.lng, accM: 5 };

async function driveAwaySuspended(phone) {
  await phone.advance(3000);
  await phone.leave();
  await phone.suspend();
  phone.setPosition(NEXT_TOWN);
  await phone.sleep(10 * MINUTE);
  await phone.open();
}

describe.each(PLATFORMS)('%s', (platform) => {
  test('suspension during the GPS wait keeps a weak fix, and never takes one from where she is later', async () => {
    const { agency, phone } = await startShift(platform);

    await phone.tap('Home', 'tab');
    phone.setPosition({ ...HOME, accM: 400 });

    const tappedAt = phone.now();

    await phone.tap('Clock in');
    await driveAwaySuspended(phone);
    await phone.sees('Nothing waiting to send');
    expect(await agency.all('visits')).toMatchObject([{ inAt: tappedAt, inLat: HOME.lat, inAccM: 400 }]);

    phone.setPosition(null);
    await phone.tap('Clock out');
    await phone.tap('Clock out now');
    await driveAwaySuspended(phone);
    await phone.advance(20_000);
    await phone.sees('No GPS position found');
    expect(await agency.all('visits')).toMatchObject([{ status: 'open' }]);
    expect(phone.isGpsOn()).toBe(false);
  });

  test('with precise location off, clock-in names the cause and leads to Settings', async () => {
    const { agency, phone } = await startShift(platform);

    phone.setPreciseLocation(false);
    await phone.tap('Clock in');
    await phone.advance(5000);
    expect(phone.screen().allWords()).toContain('Precise Location is off');
    await phone.tap('Open Settings');
    expect(phone.openedLinks()).toEqual(['settings']);
    expect(await agency.all('visits')).toEqual([]);
  });
});
