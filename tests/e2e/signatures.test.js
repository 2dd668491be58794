import { expect, test } from 'vitest';

import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { eveningZone } from '#tests/support/medications.js';
import { addTask, tick } from '#tests/support/tasks.js';
import { expectStored, homeCare, phoneOf } from '#tests/support/visits.js';

async function sign({ page }) {
  const { x, y, width, height } = await page.getByRole('img', { name: 'Space to sign with a finger' }).boundingBox();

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
