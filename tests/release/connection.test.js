import { describe, expect, test } from 'vitest';

import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { openClient } from '#tests/support/profile.js';
import { auth } from '#tests/support/servers.js';

import { PLATFORMS } from './phone.js';
import { giveDose, pocketFor, startShift } from './shift.js';
import { ORIGINS } from './system/internet.js';

const count = (phone, isCounted) => phone.requests().filter(isCounted).length;
const isRenewal = ({ origin }) => origin === ORIGINS.tokens;
const isRefusal = ({ status }) => status === 401;

describe.each(PLATFORMS)('%s', (platform) => {
  test('an expired token is renewed silently, and one that cannot be renewed asks for a sign-in', async () => {
    const { agency, maria, phone } = await startShift(platform, { times: ['10:00', '16:00'] });

    await phone.setConnected(false);
    await pocketFor(phone, 2 * HOUR);
    await phone.unlock();
    await giveDose(phone);

    const renewals = count(phone, isRenewal);

    await phone.setConnected(true);
    await phone.sees('Nothing waiting to send');
    expect([count(phone, isRenewal) > renewals, count(phone, isRefusal)]).toEqual([true, 0]);

    await phone.setConnected(false);
    await pocketFor(phone, 6 * HOUR);
    await phone.unlock();
    await giveDose(phone);
    await auth.updateUser(maria.id, { disabled: true });
    await phone.setConnected(true);
    await phone.sees('Agency code');
    expect(await agency.all('medAdmins')).toHaveLength(1);

    await auth.updateUser(maria.id, { disabled: false });
    await phone.tap('Sign in');
    await phone.until(async () => (await agency.all('medAdmins')).length === 2, 'the dose that was kept');
  });

  test('a token that has expired by every clock but the phone’s is renewed when the server refuses it', async () => {
    const { agency, phone } = await startShift(platform);

    await openClient(phone, 'Notes');
    await phone.leave();
    await phone.sleep(55 * MINUTE);
    await phone.setClock(phone.now() - 30 * MINUTE);
    await phone.open();
    await phone.unlock();
    await phone.tap('Add note');
    await phone.fill('Note', 'Slept well');
    await phone.advance(6 * MINUTE);
    await phone.tap('Save');
    await phone.sees(/^Sent$/);
    expect(await agency.all('notes')).toHaveLength(1);
    expect(count(phone, isRefusal)).toBeGreaterThan(0);
  });

  test.each(['refused', 'silent'])(
    'on Wi-Fi where every request is %s, work waits and nothing is logged',
    async (outage) => {
      const { agency, phone } = await startShift(platform);

      await openClient(phone, 'Notes');
      phone.setOutage(outage);
      await phone.tap('Add note');
      await phone.fill('Note', 'Walked to the park');
      await phone.tap('Save');
      await phone.advance(MINUTE);
      await pocketFor(phone, 1000);
      await phone.sees('Saved on this phone');
      expect(await agency.all('notes')).toEqual([]);

      phone.setOutage(null);
      await phone.advance(11 * MINUTE);
      await phone.seesNo('Saved on this phone');
      expect(await agency.all('notes')).toMatchObject([{ text: 'Walked to the park' }]);
    },
  );

  test('an error made offline reaches Sentry later, with positions in the bundle and no words', async () => {
    const { phone } = await startShift(platform);

    phone.allow(/^Crash report/);
    await phone.setConnected(false);
    await openClient(phone, 'Notes');
    await phone.tap('Add note');
    await phone.fill('Note', 'Walked to the park');
    phone.failWrites('No room for the note about Eleanor Vance');
    await phone.tap('Save');
    await phone.sees('This was not saved');
    expect(phone.crashReports()).toEqual([]);

    phone.failWrites(null);
    await phone.setConnected(true);
    expect(phone.crashReports()[0].exception.values[0].stacktrace.frames).toContainEqual(
      expect.objectContaining({ filename: expect.stringMatching(/bundle$/), lineno: expect.any(Number) }),
    );
    expect(phone.crashReports()[0].debug_meta.images).toMatchObject([{ type: 'sourcemap' }]);
    expect(JSON.stringify(phone.crashReports())).not.toMatch(/Eleanor|Maria|Walked/);
  });
});
