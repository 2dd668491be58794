import { expect, test } from 'vitest';

import { homeCare, phoneOf } from '#tests/support/visits.js';

test('a screen that crashes is reported, and the worker carries on', async () => {
  const phone = await phoneOf((await homeCare()).maria);

  phone.allow(/No version/);
  await phone.page.evaluate(() => {
    const { crashReports, device } = window.phone.services;

    window.reports = [];
    crashReports.capture = (error, area) => window.reports.push([error.message, area]);
    Object.defineProperty(device, 'version', {
      get() {
        throw new Error('No version');
      },
    });
  });
  await phone.tap('Settings');
  await phone.sees('Your saved work is safe');
  await phone.check('error-screen');
  await phone.tap('Carry on');
  await phone.tap('Clock in');
  await phone.sees(/^Clocked in since/);
  expect(await phone.page.evaluate(() => window.reports)).toEqual([['No version', 'screen']]);
});
