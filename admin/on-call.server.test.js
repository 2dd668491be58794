import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

import { newAgency } from '#tests/support/agency.js';
import { db } from '#tests/support/servers.js';

test('the on-call number is changed where phones will see it, with an audit entry', async () => {
  const agency = await newAgency({ onCallPhone: '614-555-0142' });

  await promisify(execFile)(process.execPath, [
    'admin/agency.js',
    'on-call',
    '--code',
    agency.code,
    '--on-call',
    '614-555-0199',
  ]);

  const { onCallPhone, receivedAt } = (await db.doc(`agencies/${agency.id}`).get()).data();

  expect(onCallPhone).toBe('614-555-0199');
  expect(receivedAt.toMillis()).toBeGreaterThan(agency.receivedAt);
  expect(await agency.all('audit')).toMatchObject([
    { before: { onCallPhone: '614-555-0142' }, after: { onCallPhone } },
  ]);
});
