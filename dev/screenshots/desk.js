import path from 'node:path';
import kebabCase from 'lodash/kebabCase.js';
import uniqBy from 'lodash/uniqBy.js';

import { addressOf } from '#src/browser/layout/addresses.js';
import { routes } from '#src/navigation/routes.js';
import { DESK_SIZES, driveDesk, shiftClock } from '#tests/support/desk-driver.js';
import { watchForProblems } from '#tests/support/problems.js';

import { skipSweeps } from './morning.js';
import { settled } from './settled.js';

// A reload would ask for the PIN at every page, so the address changes as it does on Forward.
function follow(address) {
  history.pushState(null, '', address);
  dispatchEvent(new PopStateEvent('popstate'));
}

const pictureOf = (name, size) => `desk-${size.width}-${name}`;

const routeOf = ({ name, params, within }) =>
  within === routes.client ? { name: within, params: { ...params, screen: name } } : { name, params };

/** Takes a picture of each page of the desk's menu and each of the tour's `stops`, in each of DESK_SIZES. Gives the problems. */
export async function photographDesk(browser, { deskUrl, login, stops, language, clockOffsetMs, camera }) {
  const context = await browser.newContext({ viewport: DESK_SIZES.regular, locale: language, reducedMotion: 'reduce' });
  const problems = watchForProblems(context, deskUrl);
  const desk = driveDesk(await context.newPage());
  const { page } = desk;
  const shown = new Set();
  const sizesOf = (name) => Object.values(DESK_SIZES).filter((size) => camera.wants(pictureOf(name, size)));

  async function shoot(name) {
    shown.add(name);

    for (const size of sizesOf(name)) {
      await page.setViewportSize(size);
      await settled(desk);
      await camera.shoot(page, pictureOf(name, size));
    }
  }

  context.setDefaultTimeout(120_000);
  await skipSweeps(context);
  await context.addInitScript(shiftClock, clockOffsetMs);
  await page.goto(deskUrl);
  await page.getByRole('textbox').waitFor();
  await shoot('sign-in');
  await desk.logIn(login);

  for (const heading of [/^(Choose a PIN|Elija un PIN)$/, /^(Enter it again|Escríbalo otra vez)$/]) {
    await page.getByRole('heading', { name: heading }).waitFor();
    await desk.enterPin();
  }

  await page.getByRole('navigation').waitFor();

  for (const link of await page.getByRole('navigation').getByRole('button').all()) {
    await link.click();
    await desk.settle();
    await shoot(path.basename(new URL(page.url()).pathname));
  }

  for (const stop of uniqBy(stops, 'name').filter(({ name }) => !shown.has(kebabCase(name)))) {
    if (sizesOf(kebabCase(stop.name)).length === 0) continue;

    await page.evaluate(follow, addressOf(routeOf(stop)));
    await shoot(kebabCase(stop.name));
  }

  return problems;
}
