import { expect, test } from 'vitest';

import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { routes } from '#src/navigation/routes.js';
import { groupHome } from '#tests/support/groups.js';
import { eveningZone } from '#tests/support/medications.js';
import { addTask, tick } from '#tests/support/tasks.js';
import { clockOutAnyway, expectStored, homeCare, phoneOf } from '#tests/support/visits.js';

async function sign({ page }) {
  const { x, y, width, height } = await page
    .getByRole('img', { name: /Space to sign|Espacio para firmar/ })
    .boundingBox();

  await page.mouse.move(x + width / 4, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 4, { steps: 5 });
  await page.mouse.move(x + width * 0.75, y + height * 0.75, { steps: 5 });
  await page.mouse.up();
}

test('a visit is signed offline, through a restart and the idle lock, and every way out of signing locks the app', async () => {
  const { agency, maria, client } = await homeCare({ timezone: eveningZone() });

  await agency.edit('programs', { id: client.programIds[0] }, { signaturesFrom: 0 }, { at: agency.time('00:00') });
  await addTask(agency, { taskType: 'bathing' });

  const phone = await phoneOf(maria, { now: agency.time('09:00') });

  await phone.tap('Clock in');
  await tick(phone, 'Bathing', 'Done');
  await phone.set({ airplane: true });
  await phone.advance(2 * HOUR);
  await phone.tap('Clock out');
  await phone.sees('Signature needed');
  await phone.check('signature-asked');

  await phone.tap('Ask Eleanor Vance to sign');
  await phone.tap('Hand over the phone');
  await phone.sees('Please sign');
  await phone.restart();
  await phone.tap('Ask Eleanor Vance to sign');
  await phone.tap('Cannot sign');
  await phone.tap('Save');
  await phone.sees('Required');
  await phone.check('signature-cannot');
  await phone.tap('Asleep');
  await phone.tap('Save');
  await phone.seesNo('Signature needed');

  // Her daughter comes in.
  await phone.tap('Clock', 'tab');
  await phone.tap('Time history');
  await phone.tap(/Eleanor Vance/);
  await phone.tap(/^Could not sign/);
  await phone.tap('Get a signature');
  await phone.tap('A representative');
  await phone.fill('Signer’s name', 'Ruth Vance');
  await phone.check('signature-who');
  await phone.tap('Hand over the phone');
  await phone.sees('Please sign');
  await phone.tap('Back');
  await phone.sees('Enter your PIN');
  await phone.unlock();
  await phone.tap('Hand over the phone');
  await phone.tap('Done', 'button');
  await phone.sees('Sign in the box first');
  await sign(phone);
  await phone.advance(20 * MINUTE, { unlock: false });
  await phone.sees('Enter your PIN');
  await phone.unlock();
  await phone.sees('Bathing');
  await phone.check('signature-pad');
  await phone.tap('Done', 'button');
  await phone.sees('Please hand the phone back');
  await phone.check('signature-thanks');
  await phone.tap('Caregiver: unlock');
  await phone.sees('Enter your PIN');
  await phone.unlock();
  await phone.sees('Signed by Ruth Vance');
  await phone.check('signature-saved');

  await phone.set({ airplane: false });
  await expectStored(agency, 'signatures').toHaveLength(2);

  const signature = (await agency.all('signatures')).find(({ strokes }) => strokes);

  expect(signature).toMatchObject({ signerName: 'Ruth Vance', strokes: expect.stringMatching(/^M(99|100) (99|100)l/) });

  await phone.tap('Void');
  await phone.fill('Reason', 'She is not the guardian');
  await phone.tap('Void entry');
  await phone.sees('Voided: She is not the guardian');
  await expect.poll(() => agency.get('signatures', signature.id), { timeout: 45_000 }).toMatchObject({ voided: true });
});

test('a resident signs in her language as she leaves, sees nothing of a housemate, and signs again after coming back', async () => {
  const { agency, maria, residents } = await groupHome({ timezone: eveningZone() });
  const { eleanor, rosa } = residents;
  const byMaria = { author: maria, at: agency.time('09:00') };

  await agency.edit('programs', { id: rosa.programIds[0] }, { signaturesFrom: 0 }, { at: agency.time('00:00') });
  await agency.edit('clients', rosa, { spokenLanguage: 'Spanish, and some English' });
  await agency.edit('clients', eleanor, { seizureSteps: [{ minute: 2, text: 'Give Eleanor her spray.' }] });
  await addTask(agency, { clientId: rosa.id, taskType: 'grooming' });
  await agency.add('visits', { clientId: eleanor.id, serviceCode: 'T1019', status: 'open' }, byMaria);
  await agency.add('attendances', { clientId: rosa.id }, byMaria);

  const phone = await phoneOf(maria, { now: agency.time('11:00') });

  await phone.tap('Eleanor', 'radio');
  await phone.tap('Start the seizure timer');
  await phone.tap('Back');
  await phone.tap('Who is here');
  await phone.tap('Left just now: Rosa Ibarra');
  await phone.tap('Ask Rosa Ibarra to sign');
  await phone.tap('Hand over the phone');
  await phone.sees('Aseo personal');
  await phone.sees('Sin registrar');
  await phone.set({ notice: null });
  await phone.advance(2 * MINUTE, { unlock: false });
  await expect.poll(async () => (await phone.controls()).notice).toBe('Vibrated');
  expect(await phone.text('her spray').count()).toBe(0);
  await phone.check('signature-in-spanish');
  await sign(phone);

  await phone.page.evaluate((route) => window.phone.navigation.navigate(route), routes.settings);
  await phone.sees('Enter your PIN');
  await phone.unlock();
  await phone.tap('Back');
  await phone.tap('English');
  await phone.tap('Done', 'button');
  await phone.tap('Caregiver: unlock');
  await phone.unlock();
  await phone.sees('Signed by the client');
  await phone.tap('Back');
  await phone.seesNo('Ask Rosa Ibarra to sign');

  await phone.advance(HOUR);
  await phone.tap('Back just now: Rosa Ibarra');
  await phone.advance(HOUR);
  await phone.tap('Done');
  await clockOutAnyway(phone);
  await phone.tap('Ask Rosa Ibarra to sign');
  await phone.sees('Who signs?');
  await expectStored(agency, 'signatures').toMatchObject([{ clientId: rosa.id, signedBy: 'client' }]);
});
