import { describe, expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';
import { onSlot } from '#tests/support/medications.js';
import { openClient } from '#tests/support/profile.js';

import { PLATFORMS } from './phone.js';
import { giveDose, pocketFor, startShift } from './shift.js';

describe.each(PLATFORMS)('%s', (platform) => {
  test('a visit made offline outlives a restart and reaches the server once', async () => {
    const { agency, maria, phone } = await startShift(platform);

    await phone.tap('Clock in');
    await phone.sees('Clock out');
    await phone.sees('Nothing waiting to send');
    expect(await agency.all('visits')).toMatchObject([{ status: 'open', inAccM: 8 }]);

    await phone.setConnected(false);
    await giveDose(phone);
    await openClient(phone, 'Notes');
    await phone.tap('Add note');
    await phone.fill('Note', 'Walked to the café 🌳');
    await phone.tap('Save');
    await phone.tap('Back');
    await phone.tap('Home', 'tab');
    await pocketFor(phone, 25 * MINUTE);
    await phone.unlock();
    await phone.tap('Clock out');
    await phone.sees('Not clocked in');

    await phone.restart();
    await phone.unlock();
    await phone.sees('3 records waiting to send');
    await phone.sees(/^Today, 2[56] min/);
    expect([await agency.all('medAdmins'), await agency.all('notes')]).toEqual([[], []]);
    expect(phone.dumpStorage()).not.toMatch(/Eleanor|Lisinopril|Walked/);

    await phone.setConnected(true);
    await phone.sees('Nothing waiting to send');
    expect(await agency.all('visits')).toMatchObject([{ userId: maria.id, status: 'closed', outsideRadius: false }]);
    expect(await agency.all('medAdmins')).toMatchObject([{ userId: maria.id, status: 'given', doseGiven: 10 }]);
    expect(await agency.all('notes')).toMatchObject([{ userId: maria.id, text: 'Walked to the café 🌳' }]);
    expect(await agency.all('conflicts')).toEqual([]);
  });

  test("a colleague's records arrive live, also after the signal was lost and the app was off screen", async () => {
    const { agency, order, phone } = await startShift(platform);
    const james = await agency.addMember({ name: 'James Carter' });
    const byJames = () => ({ author: james, at: phone.now() });
    const pulls = () => phone.requests().filter(({ path }) => path.endsWith(':runQuery')).length;

    async function arrivesLive(entity, fields, words) {
      const before = pulls();

      await agency.add(entity, fields, byJames());
      await phone.sees(words);
      expect(pulls()).toBe(before);
    }

    await phone.sees('Due, 1');
    await arrivesLive('medAdmins', onSlot(agency, order), 'Given, 1');

    await openClient(phone, 'Notes');
    await phone.setConnected(false);
    await phone.advance(5000);
    await phone.setConnected(true);
    await arrivesLive('notes', { text: 'Durmió bien' }, 'Durmió bien');

    await pocketFor(phone, 2 * MINUTE);
    await arrivesLive('notes', { text: 'Ate all her lunch' }, 'Ate all her lunch');
  });
});
