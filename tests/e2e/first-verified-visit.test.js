import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';

import { addLogin } from '#dev/oauth/logins.js';
import { signInSettingsFor } from '#dev/oauth/traits.js';
import { HOUR } from '#domain/calendar/days.js';
import { findSignInSettings } from '#functions/agency/agencies.js';
import { firestoreDatabase } from '#functions/records/database.js';
import { randomId } from '#functions/records/stored.js';
import { HOME } from '#tests/support/defaults.js';
import { csv } from '#tests/support/import-files.js';
import { eveningZone } from '#tests/support/medications.js';
import { command, setUpCodeIn } from '#tests/support/operator.js';
import { openPhone } from '#tests/support/phone.js';
import { csvRows } from '#tests/support/reports.js';
import { addresses, db } from '#tests/support/servers.js';

const ROSTER = csv(
  'Client ID,Client Name,DOB,Address,Program',
  '007,"Núñez, José",3/4/1985,12 Elm Street,Respite',
  '008,"Pine, Ada",5/16/1952,12 Elm Street,Respite',
);

test('an agency with only an OpenID issuer and an address-only roster reaches its first verified visit', async () => {
  const code = randomId().toUpperCase();
  const created = await command('create', {
    code,
    name: 'Río Verde Care',
    timezone: eveningZone(),
    'week-start': 'Mon',
    'on-call': '303-555-0142',
    issuer: signInSettingsFor(addresses, ['no-fhir-user']).issuer,
    'client-id': 'porchlight',
    'supervisor-name': 'Dana Whitfield',
  });
  const person = async (name) => ({
    login: { agencyCode: code, ...(await addLogin(addresses, { username: randomId(), name })) },
  });
  const newcomer = await person('Inés Okafor');
  const [dana, ines] = [await openPhone({ size: 'small' }), await openPhone({ now: Date.now() - HOUR })];

  await dana.signIn(await person('Dana Whitfield'), { setUpCode: setUpCodeIn(created) });
  await ines.logIn(newcomer.login);
  await ines.sees('Your supervisor must approve you');

  await dana.tap('Agency', 'tab');
  await dana.tap('Import');
  await dana.upload('Choose a file', { name: ROSTER.name, mimeType: 'text/plain', buffer: ROSTER.bytes });
  await dana.tap('Import 5 records');
  await dana.sees('5 records saved.');
  await dana.tap('Back');
  await dana.tap('Team');
  await dana.tap('Inés Okafor');
  await dana.tap('Respite');
  await dana.tap('Approve');
  await dana.sees('Inés Okafor can now sign in');
  await dana.tap('Back');

  await ines.signIn(newcomer);
  await ines.tap('Clock', 'tab');
  await ines.choose('Client', 'José Núñez');
  await ines.sees('12 Elm Street');
  // Her phone's clock is an hour behind until the visit ends, which the server would flag if it heard from her before then.
  await ines.set({ airplane: true });
  await ines.tap('Clock in');
  await ines.sees('No map pin yet');
  await ines.check('clock-no-pin');
  await ines.advance(HOUR);
  await ines.tap('Clock out');
  await ines.control('Clock in').waitFor();
  await ines.set({ airplane: false });

  await dana.tap('Review');
  await dana.tap('No map pin');
  await dana.check('review-no-pin');
  await dana.tap('Set the map pin');
  await dana.tap('Clock-out', 'radio');
  await dana.sees('Is this 12 Elm Street?');
  await dana.sees('It is also the pin for Ada Pine');
  await dana.control('Use this position').scrollIntoViewIfNeeded();
  await dana.check('pin-first');
  await dana.tap('Use this position');
  await dana.tap('Back to Review');
  await dana.sees('Nothing to review');
  await dana.tap('Back');

  await dana.tap('Reports');
  await dana.tap('Visit verification');
  await dana.tap('This week');
  await dana.tap('Make report');
  await dana.sees('Ready to share');

  const { agencyId } = await findSignInSettings(db, code);

  expect(csvRows(await readFile((await dana.download('Share')).path))).toMatchObject([
    {
      Client: 'José Núñez',
      Worker: 'Inés Okafor',
      Address: '12 Elm Street',
      Flags: '',
      Unresolved: '',
      'Clock-in distance (m)': '0',
      'Clock-out distance (m)': '0',
    },
  ]);
  expect(await firestoreDatabase(db).find(agencyId, { collection: 'locations' })).toMatchObject([HOME, HOME]);
});
