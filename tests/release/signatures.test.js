import { expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';
import { eveningAgency } from '#tests/support/medications.js';

import { openPhone, PLATFORMS } from './phone.js';

const PAD = 'Space to sign with a finger';

const inkOn = (phone) =>
  phone
    .screen()
    .onTop.filter(({ type, props }) => type === 'RNSVGPath' && props.strokeWidth === 3)
    .map(({ props }) => props.d);

/** Maria has clocked out with no signal, and has handed Eleanor Vance the phone to sign. */
async function handOver(platform, clientFields) {
  const agency = await eveningAgency();
  const client = await agency.add('clients', clientFields);
  const maria = await agency.addMember();

  await agency.add('locations');
  await agency.edit('programs', { id: client.programIds[0] }, { signaturesFrom: 0 }, { at: agency.time('00:00') });

  const phone = await openPhone(platform, { now: agency.time('08:00') });

  await phone.signIn(maria);
  await phone.tap('Clock in');
  await phone.sees('Clock out');
  await phone.setConnected(false);
  await phone.advance(5 * MINUTE);
  await phone.tap('Clock out');
  await phone.tap('Ask Eleanor Vance to sign');
  await phone.tap('Hand over the phone');

  return { agency, phone };
}

test.each(PLATFORMS)('%s: a signature drawn offline outlives a restart and reaches the server', async (platform) => {
  const { agency, phone } = await handOver(platform);
  // The pad is 390 points wide here and 400 as stored. The second stroke runs over its lower edge.
  const strokes = 'M40 80l80-40 80 80M240 40l0 160';

  await phone.draw(PAD, [[39, 39]]);
  await phone.tap('Done', 'button');
  await phone.sees('Sign in the box first');
  await phone.tap('Clear');
  expect(inkOn(phone)).toEqual([]);

  await phone.draw(PAD, [
    [39, 78],
    [117, 39],
    [195, 117],
  ]);
  await phone.draw(PAD, [
    [234, 39],
    [234, 260],
  ]);
  expect(inkOn(phone)).toEqual([strokes]);

  await phone.tap('Done', 'button');
  await phone.tap('Caregiver: unlock');
  await phone.unlock();
  await phone.sees('Signed by the client');
  expect(inkOn(phone)).toEqual([strokes]);

  await phone.restart();
  await phone.unlock();
  await phone.setConnected(true);
  await phone.sees('Nothing waiting to send');
  expect(await agency.all('signatures')).toMatchObject([{ signedBy: 'client', strokes }]);
});

test.each(PLATFORMS)('%s: a client is asked in her language, and going back locks the app', async (platform) => {
  const { phone } = await handOver(platform, { spokenLanguage: 'Spanish' });

  await phone.sees('Firme aquí');
  await (platform === 'android' ? phone.pressBackButton() : phone.tap('Atrás'));
  await phone.unlock();
  await phone.sees('Who signs');
});
