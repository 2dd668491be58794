import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

import { addLogin } from '#dev/oauth/logins.js';
import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { findSignInSettings } from '#functions/agency/agencies.js';
import { firestoreDatabase } from '#functions/records/database.js';
import { connectAs } from '#tests/support/agency.js';
import { HOME } from '#tests/support/defaults.js';
import { csv, HEADER, ndjson, order, patient } from '#tests/support/import-files.js';
import { eveningZone } from '#tests/support/medications.js';
import { openPhone } from '#tests/support/phone.js';
import { openClient } from '#tests/support/profile.js';
import { csvRows } from '#tests/support/reports.js';
import { addresses, db } from '#tests/support/servers.js';
import { phoneOf } from '#tests/support/visits.js';

const VISIT = 2 * HOUR + 30 * MINUTE;

async function createAgency() {
  const [code, timezone] = [randomBytes(5).toString('hex').toUpperCase(), eveningZone()];

  await promisify(execFile)('npm', [
    ...['run', 'agency', '--', 'create', '--code', code, '--name', 'Río Verde Care', '--timezone', timezone],
    ...['--week-start', 'Mon', '--on-call', '303-555-0142', '--fhir-url', addresses.fhirBaseUrl],
    ...['--client-id', 'porchlight', '--supervisor', 'Practitioner/1', '--supervisor-name', 'Dana Whitfield'],
  ]);

  const { agencyId } = await findSignInSettings(db, code);

  return {
    timezone,
    all: (collection) => firestoreDatabase(db).find(agencyId, { collection }),
    person: async (number, name) => ({
      login: {
        agencyCode: code,
        ...(await addLogin(addresses, {
          username: `${code}-${number}`.toLowerCase(),
          name,
          fhirUser: `Practitioner/${number}`,
        })),
      },
    }),
    async callAs(member, name, data) {
      const backend = await connectAs(member);

      return backend.call(name, data).finally(backend.close);
    },
  };
}

async function completeDraft(phone) {
  await openClient(phone, 'Meds', 'José Núñez');
  await phone.tap('Orders');
  await phone.tap('Sertraline 50 MG');
  await phone.fill('Dose', '1');
  await phone.check('order-editor-draft');
  await phone.fill('Unit', 'tablet');
  await phone.fill('Route', 'oral');
  await phone.tap('Every day');
  await phone.fill('Time 1', '4pm');
  await phone.tap('Save');
  await phone.sees(/^Active$/);
  await phone.tap('Back');
  await phone.tap('Back');
}

test('a new agency goes through import, approval, a visit and a dose to its first timesheet', async () => {
  const agency = await createAgency();
  const dana = await phoneOf(await agency.person(1, 'Dana Whitfield'));
  const newcomer = await agency.person(2, 'Inés Okafor');
  const ines = await openPhone({ now: Date.now() - VISIT });
  const upload = (button, { name, bytes }) => dana.upload(button, { name, mimeType: 'text/plain', buffer: bytes });

  await ines.logIn(newcomer.login);
  await ines.sees('Your supervisor must approve you');

  await dana.tap('Agency', 'tab');
  await dana.tap('Import');
  await upload(
    'Choose a file',
    csv(
      `${HEADER},Address,Latitude,Longitude,Program`,
      `007,José,Núñez,3/4/1985,12 Elm Street,${HOME.lat},${HOME.lng},Respite`,
    ),
  );
  await upload('Add another file', ndjson(patient(), order()));
  await dana.tap('Import 4 records');
  await dana.sees('4 records saved.');
  await dana.tap('Back');
  await dana.tap('Team');
  await dana.tap('Inés Okafor');
  await dana.tap('Respite');
  await dana.tap('Approve');
  await dana.sees('Inés Okafor can now sign in');
  await dana.tap('Back');
  await completeDraft(dana);

  await ines.signIn(newcomer);
  await ines.control('Due, 1').waitFor();
  await ines.control('Clock in').waitFor();
  await ines.set({ airplane: true });
  await ines.tap('Clock in');
  await ines.sees(/^Clocked in since/);
  await ines.tap('Meds', 'tab');
  await ines.tap('Sertraline 50 MG');
  await ines.tap('Given');
  await ines.control('4:00 PM, Given').waitFor();
  await ines.tap('Home', 'tab');
  await ines.advance(VISIT);
  await ines.tap('Clock out');
  await ines.sees('Not clocked in');
  await ines.set({ airplane: false });
  await ines.sees('Nothing waiting to send');

  await dana.tap('Agency', 'tab');
  await dana.tap('Reports');
  await dana.tap('Timesheet');
  await dana.tap('This week');
  await dana.tap('Make report');
  await dana.sees('Ready to share');
  await dana.check('report-first-payroll');

  // The phone's clock also runs while the test taps, so the visit is a few seconds longer than the time skipped.
  const [{ inAt, outAt }] = await agency.all('visits');
  const total = {
    Hours: (Math.round((outAt - inAt) / 36_000) / 100).toFixed(2),
    'Hours and minutes': `2 h ${Math.floor((outAt - inAt) / MINUTE) - 120} min`,
  };
  const rows = csvRows(await readFile((await dana.download('Share')).path));

  expect(Number(total.Hours)).toBeCloseTo(2.5, 1);
  expect(rows).toMatchObject([
    { Row: 'Agency total', ...total, 'Hours over 40': '0.00', 'Unresolved visits': '0' },
    { Row: 'Worker total', Worker: 'Inés Okafor', 'Worker ID': 'Practitioner/2', ...total },
    { Row: 'Week', ...total },
    { Row: 'Day', ...total },
  ]);
  await ines.sees(total['Hours and minutes']);
  expect(await agency.all('medAdmins')).toMatchObject([{ status: 'given', drugName: 'Sertraline 50 MG' }]);
});
