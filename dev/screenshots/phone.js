import kebabCase from 'lodash/kebabCase.js';

import { drivePhone } from '#tests/support/phone-driver.js';
import { watchForProblems } from '#tests/support/problems.js';

import { skipSweeps } from './morning.js';
import { settled } from './settled.js';

// A dose's buttons are dimmed for a moment after they appear, against a double tap.
const UNTIL_ENABLED_MS = 2000;

function open({ name, params, within }) {
  const { navigation } = window.phone;

  navigation.reset({ routes: [navigation.getRootState().routes[0]] });
  navigation.navigate(within ?? name, within ? { ...params, screen: name } : params);
}

async function synced(phone, label) {
  if ((await phone.controls()).airplane) return;

  for (const key of ['common:lastSynced', 'home:sync.waiting_other', 'home:sync.waiting_one'])
    await phone.seesNo(label(key));
}

async function signIn(phone, { login, label, offline, shoot }) {
  await phone.sees(label('auth:code.label'));
  await shoot('sign-in');
  await phone.logIn(login);
  await phone.sees(label('auth:pin.choose'));
  await shoot('choose-pin');
  await phone.enterPin();
  await phone.sees(label('auth:pin.repeat'));
  await phone.enterPin();
  await phone.sees(label('auth:biometrics.notNow'));
  await shoot('biometrics-offer');
  await phone.tap(label('auth:biometrics.notNow'));
  await phone.sees(label('home:sync.downloading'));
  await phone.seesNo(label('home:sync.downloading'));
  await phone.set({ airplane: offline });
  await phone.restart({ unlock: false });
  await phone.sees(label('auth:unlock.title'));
  await shoot('unlock');
  await phone.unlock();
}

/**
 * Signs a phone in, and gives its `problems` and `photograph(stops)`, which takes a picture named ROLE-STOP at each stop.
 * `label(key)` is the pattern of a text in the phone's language.
 */
export async function openPhone(browser, { previewUrl, role, login, viewport, controls, offline, label, camera }) {
  const context = await browser.newContext({ viewport, reducedMotion: 'reduce' });
  const problems = watchForProblems(context, previewUrl);
  const phone = drivePhone(await context.newPage());

  async function shoot(name) {
    await phone.settle();
    await camera.shoot(phone.page, name);
  }

  async function photograph(stops) {
    for (const { picture, steps, ...screen } of stops) {
      const name = `${role}-${picture ?? kebabCase(screen.name)}`;

      // Later stops build on what a stop's steps have done.
      if (!steps && !camera.wants(name)) continue;

      await phone.set({ airplane: offline });
      await phone.page.evaluate(open, screen);
      await settled(phone);
      await steps?.(phone, label);
      await settled(phone);
      await phone.advance(UNTIL_ENABLED_MS);
      if (steps) await synced(phone, label);
      await shoot(name);
    }
  }

  context.setDefaultTimeout(120_000);
  await skipSweeps(context);
  await phone.page.goto(`${previewUrl}/phone.html`);
  await phone.set(controls);
  await phone.restart({ unlock: false });
  await signIn(phone, { login, label, offline, shoot });

  return { problems, photograph };
}
