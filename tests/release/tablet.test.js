import { expect, test } from 'vitest';

import { routes } from '#src/navigation/routes.js';

import { agencyWithEverything } from './every-screen.js';
import { openPhone, PLATFORMS } from './phone.js';

const MENU = {
  [routes.clock]: 'Clock',
  [routes.review]: 'Review',
  [routes.schedule]: 'Schedule',
  [routes.round]: 'Medications',
  [routes.team]: 'Team',
  [routes.payroll]: 'Payroll',
  [routes.reports]: 'Reports',
  [routes.auditTrail]: 'Audit trail',
  [routes.agency]: 'Agency',
  [routes.settings]: 'Settings',
  [routes.roster]: 'Clients',
};

test.each(PLATFORMS)("%s: a tablet opens the side menu's pages, and a client beside the roster", async (platform) => {
  const agency = await agencyWithEverything();
  const tablet = await openPhone(platform, { now: agency.time('12:00'), isTablet: true });

  async function loads(route) {
    await tablet.until(() => tablet.screen().routes().includes(route) && !tablet.screen().isBusy(), `${route} to load`);
    expect(tablet.screen().looseText(), `text outside a Text on ${route}`).toEqual([]);
  }

  await tablet.signIn(agency.supervisor);

  for (const [route, link] of Object.entries(MENU)) {
    await tablet.tap(link, 'menu');
    await loads(route);
  }

  await tablet.tap('Eleanor Vance');
  await loads(routes.clientMedications);
  expect(tablet.screen().routes()).toContain(routes.roster);

  await tablet.tap(/^Month/);
  await loads(routes.monthGrid);
  await tablet.sees('Lisinopril');
  await (platform === 'android' ? tablet.pressBackButton() : tablet.tap('Back'));
  await loads(routes.clientMedications);
});
