// Starts a stack of its own, seeds the demo agency and writes one PNG of every screen of the phone and the desk.
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import kebabCase from 'lodash/kebabCase.js';

import { findSignInSettings } from '#functions/agency/agencies.js';
import { firestoreDatabase } from '#functions/records/database.js';
import { routes } from '#src/navigation/routes.js';
import { launchChromium } from '#tests/support/chromium.js';
import { drivePhone } from '#tests/support/phone-driver.js';
import { setup as startPreview } from '#tests/support/preview-setup.js';
import { watchForProblems } from '#tests/support/problems.js';

import { PASSWORD } from '../oauth/logins.js';
import { demoAgency } from '../seed/people.js';
import { seed } from '../seed/seed.js';
import { connectAdmin } from '../stack/admin.js';
import { runToCompletion } from '../stack/lifetime.js';
import { SetupError } from '../stack/prerequisites.js';
import { startServers } from '../stack/servers.js';
import { testAddresses as addresses } from '../stack/settings.js';
import { photographDesk } from './desk.js';
import { settled } from './settled.js';
import { tourOf } from './tour.js';

const { values: options } = parseArgs({
  options: {
    out: { type: 'string', default: 'dist/screenshots' },
    size: { type: 'string', default: '390x844' },
    text: { type: 'string', default: '1' },
    language: { type: 'string', default: 'en-US' },
    offline: { type: 'boolean', default: false },
  },
});
const [width, height] = options.size.split('x').map(Number);

const loginOf = (username) => ({ agencyCode: demoAgency.code, username, password: PASSWORD });

async function signIn(phone, username, shoot) {
  await phone.sees('Agency code');
  await shoot('sign-in');
  await phone.logIn(loginOf(username));
  await phone.sees('Choose a PIN');
  await shoot('choose-pin');
  await phone.enterPin();
  await phone.sees('Enter it again');
  await phone.enterPin();
  await phone.sees('Not now');
  await shoot('biometrics-offer');
  await phone.tap('Not now');
  await phone.sees('Downloading records');
  await phone.seesNo('Downloading records');
  await phone.set({ textScale: Number(options.text), language: options.language, airplane: options.offline });
  await phone.restart({ unlock: false });
  await phone.sees('PIN');
  await shoot('unlock');
  await phone.unlock();
}

function open({ name, params, within }) {
  const { navigation } = window.phone;

  navigation.reset({ routes: [navigation.getRootState().routes[0]] });
  navigation.navigate(within ?? name, within ? { ...params, screen: name } : params);
}

async function photograph(browser, role, username, stops) {
  const context = await browser.newContext({ viewport: { width, height }, reducedMotion: 'reduce' });
  const problems = watchForProblems(context, addresses.previewUrl);
  const phone = drivePhone(await context.newPage());

  async function shoot(name) {
    await phone.settle();
    await phone.page.screenshot({ path: path.join(options.out, `${name}.png`) });
  }

  context.setDefaultTimeout(120_000);
  await phone.page.goto(`${addresses.previewUrl}/phone.html`);
  await signIn(phone, username, shoot);

  for (const stop of stops) {
    await phone.page.evaluate(open, stop);
    await settled(phone);
    await shoot(`${role}-${kebabCase(stop.name)}`);
  }

  return problems;
}

async function photographAll(onStop) {
  await startServers(addresses, { onStop });
  onStop(await startPreview());

  const admin = connectAdmin(addresses);
  const browser = await launchChromium();

  onStop(() => browser.close());
  await seed({ addresses, ...admin });

  const { agencyId } = await findSignInSettings(admin.db, demoAgency.code);
  const all = (collection) => firestoreDatabase(admin.db).find(agencyId, { collection });
  const maria = (await all('users')).find(({ displayName }) => displayName.startsWith('María'));
  const tour = await tourOf(all, maria.id);
  const shown = Object.values(tour).flatMap((stops) => stops.flatMap(({ name, within }) => [name, within]));
  const missed = Object.values(routes).filter((name) => !shown.includes(name));
  const problems = await Promise.all([
    photograph(browser, 'caregiver', 'maria', tour.caregiver),
    photograph(browser, 'supervisor', 'dana', tour.supervisor),
    photographDesk(browser, {
      ...options,
      deskUrl: addresses.deskUrl,
      login: loginOf('dana'),
      stops: [...tour.supervisor, ...tour.caregiver],
    }),
  ]);

  return [...missed.map((name) => `${name} is missing from dev/screenshots/tour.js`), ...problems.flat()];
}

await runToCompletion(async (onStop) => {
  mkdirSync(options.out, { recursive: true });

  const problems = await photographAll(onStop);

  console.log(`The screens are in ${options.out}`);
  if (problems.length > 0) throw new SetupError([...new Set(problems)].join('\n'));
});
