import { expect, test } from 'vitest';

import { routes } from '#src/navigation/routes.js';

import { agencyWithEverything, WAYS_IN } from './every-screen.js';
import { openPhone, PLATFORMS } from './phone.js';

const EVERY_ROUTE = Object.values(routes);

async function goBackToTabs(phone) {
  while (!phone.screen().routes().includes(routes.tabs)) await phone.tap('Back');
}

async function open(phone, route) {
  const { from, taps = [], tab } = WAYS_IN[route];

  await (from ? open(phone, from) : goBackToTabs(phone));
  if (tab) await phone.tap(tab, 'tab');
  for (const name of taps) await phone.tap(name);
}

test('every route has a way in, in tests/release/every-screen.js', () => {
  expect(EVERY_ROUTE.filter((route) => !WAYS_IN[route])).toEqual([]);
});

test.each(PLATFORMS)('%s: every screen opens from its controls and finishes loading', async (platform) => {
  const agency = await agencyWithEverything();
  const phone = await openPhone(platform, { now: agency.time('12:00') });

  await phone.signIn(agency.supervisor);

  // A half-typed note puts the Drafts screen within reach.
  await open(phone, routes.clientNotes);
  await phone.tap('Add note');
  await phone.fill('Note', 'Half a thought');
  await phone.leave();
  await phone.restart();
  await phone.unlock();

  for (const route of EVERY_ROUTE) {
    await open(phone, route);
    await phone.until(() => phone.screen().routes().includes(route) && !phone.screen().isBusy(), `${route} to load`);
    expect(phone.screen().looseText(), `text outside a Text on ${route}`).toEqual([]);
  }
});

test.each(PLATFORMS)('%s: the order editor loads the drug dictionary', async (platform) => {
  const agency = await agencyWithEverything();
  const phone = await openPhone(platform, { now: agency.time('12:00') });

  await phone.signIn(agency.supervisor);
  await open(phone, routes.orderEditor);
  await phone.fill('Medication', 'metf');
  await phone.sees('Metformin 500 mg tablet');
});
