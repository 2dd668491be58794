import { describe, expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';

import { openPhone, PLATFORMS } from './phone.js';

// The other release tests prove something only while the pretend system is as strict as a phone.
describe.each(PLATFORMS)('%s', (platform) => {
  test("the app has React Native's URL and nothing that Hermes lacks", async () => {
    const { global } = (await openPhone(platform)).system.app;

    expect(new global.URL('us-central1').origin).toBe('');
    expect([
      global.Array.prototype.toSorted,
      global.Intl.ListFormat,
      global.structuredClone,
      global.TextDecoder,
      global.WebAssembly,
    ]).toEqual(Array(5).fill(undefined));
  });

  test('a request for an address that is not production’s fails the next step', async () => {
    const phone = await openPhone(platform);

    phone.system.app.global.fetch('/beginSignIn', { method: 'POST' }).catch(() => {});
    await expect(phone.sees('Agency code')).rejects.toThrow(
      'a POST to /beginSignIn, which is not a production address',
    );
    expect(phone.requests()).toEqual([]);
    phone.allow(/beginSignIn/);
  });

  test("JavaScript's timers stop off screen: at once on Android, and on iOS when the app is suspended", async () => {
    const phone = await openPhone(platform);
    const fired = [];

    await phone.leave();
    for (const ms of [0, MINUTE]) phone.system.app.global.setTimeout(() => fired.push(ms), ms);
    await phone.advance(2 * MINUTE);
    expect(fired).toEqual(platform === 'ios' ? [0] : []);
    await phone.open();
    expect(fired).toEqual([0, MINUTE]);
  });
});
