import { expect, test } from 'vitest';

import { HOME } from '#tests/support/defaults.js';

import { PLATFORMS } from './phone.js';
import { startShift } from './shift.js';

test.each(PLATFORMS)('%s: with no signal, About opens the maps app and prints the hospital sheet', async (platform) => {
  const { agency, phone } = await startShift(platform);
  const [client] = await agency.all('clients');

  await agency.edit('clients', client, { preferredName: '陈太太', howToGetIn: 'Lockbox 4417' });
  await phone.tap('About');
  await phone.sees('Lockbox 4417');
  await phone.tap('Hospital sheet');
  await phone.sees('Last dose recorded: None');
  await phone.setConnected(false);
  await phone.tap('Print or save as PDF');

  const { html, jobName } = await phone.until(() => phone.printedPages()[0], 'the printed page');

  expect(jobName).toBe('Hospital sheet');
  expect(html).toMatch(/Eleanor Vance.*陈太太.*Lisinopril/s);
  expect(html).not.toContain('Lockbox');

  await phone.tap('Back');
  await phone.tap(/^Directions/);
  expect(await phone.until(() => phone.openedLinks()[0], 'the maps app')).toBe(
    `${platform === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q='}${HOME.lat}%2C${HOME.lng}`,
  );
});
