// Starts a stack of its own, seeds the demo agency and writes one PNG of every screen of the phone and the desk.
// With --docs it remakes the pictures that the docs show, and no others.
import { parseArgs } from 'node:util';

import { findSignInSettings } from '#functions/agency/agencies.js';
import { firestoreDatabase } from '#functions/records/database.js';
import { sweepTotals } from '#functions/totals/count-day.js';
import { routes } from '#src/navigation/routes.js';
import { launchChromium } from '#tests/support/chromium.js';
import { patternsOf } from '#tests/support/locale-words.js';
import { setup as startPreview } from '#tests/support/preview-setup.js';

import { PASSWORD } from '../oauth/logins.js';
import { demoAgency } from '../seed/people.js';
import { seed } from '../seed/seed.js';
import { connectAdmin } from '../stack/admin.js';
import { runToCompletion } from '../stack/lifetime.js';
import { SetupError } from '../stack/prerequisites.js';
import { startServers } from '../stack/servers.js';
import { testAddresses as addresses } from '../stack/settings.js';
import { docsCamera, everyScreenCamera } from './camera.js';
import { photographDesk } from './desk.js';
import { latestMorning, morningStops } from './morning.js';
import { openPhone } from './phone.js';
import { tourOf } from './tour.js';

const { values: options } = parseArgs({
  options: {
    out: { type: 'string', default: 'dist/screenshots' },
    size: { type: 'string', default: '390x844' },
    text: { type: 'string', default: '1' },
    language: { type: 'string', default: 'en-US' },
    offline: { type: 'boolean', default: false },
    docs: { type: 'boolean', default: false },
  },
});
const [width, height] = options.size.split('x').map(Number);
const [language] = options.language.split('-');
const camera = options.docs ? docsCamera(language) : everyScreenCamera(options.out);

const loginOf = (username) => ({ agencyCode: demoAgency.code, username, password: PASSWORD });

async function photographAll(onStop) {
  await startServers(addresses, { onStop });
  onStop(await startPreview());

  const admin = connectAdmin(addresses);
  const database = firestoreDatabase(admin.db, { backdated: true });
  const browser = await launchChromium();
  const now = latestMorning(Date.now());

  onStop(() => browser.close());
  await seed({ addresses, ...admin }, now);

  const { agencyId } = await findSignInSettings(admin.db, demoAgency.code);
  const agency = { ...(await admin.db.doc(`agencies/${agencyId}`).get()).data(), id: agencyId };

  // A phone can ask only for the totals of the server's today.
  await sweepTotals({ database, agency, now, clock: () => now });

  const all = (collection) => database.find(agencyId, { collection });
  const maria = (await all('users')).find(({ displayName }) => displayName.startsWith('María'));
  const tour = await tourOf(all, maria.id, now);
  const shown = Object.values(tour).flatMap((stops) => stops.flatMap(({ name, within }) => [name, within]));
  const missed = Object.values(routes).filter((name) => !shown.includes(name));
  const clockOffsetMs = now - Date.now();

  async function photographPhone(role, username) {
    const phone = await openPhone(browser, {
      previewUrl: addresses.previewUrl,
      role,
      login: loginOf(username),
      viewport: { width, height },
      controls: { clockOffsetMs, language: options.language, textScale: Number(options.text) },
      offline: options.offline,
      label: patternsOf(language),
      camera,
    });

    await phone.photograph(tour[role]);

    return phone;
  }

  const [caregiver, supervisor, deskProblems] = await Promise.all([
    photographPhone('caregiver', 'maria'),
    photographPhone('supervisor', 'dana'),
    photographDesk(browser, {
      deskUrl: addresses.deskUrl,
      login: loginOf('dana'),
      stops: [...tour.supervisor, ...tour.caregiver],
      language: options.language,
      clockOffsetMs,
      camera,
    }),
  ]);

  // These come last, because the server flags her punches for their past times and a supervisor would see that.
  await caregiver.photograph(morningStops);

  return [
    ...missed.map((name) => `${name} is missing from dev/screenshots/tour.js`),
    ...camera.missing().map((name) => `The docs show ${name}, and the tour has no such picture`),
    ...caregiver.problems,
    ...supervisor.problems,
    ...deskProblems,
  ];
}

await runToCompletion(async (onStop) => {
  const problems = await photographAll(onStop);

  console.log(`The screens are in ${camera.folder}`);
  if (problems.length > 0) throw new SetupError([...new Set(problems)].join('\n'));
});
