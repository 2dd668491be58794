import { expect, test } from 'vitest';

import { settingsOf } from '#domain/agency/settings.js';
import { readAgency } from '#functions/agency/agencies.js';
import { newAgency } from '#tests/support/agency.js';
import { db } from '#tests/support/servers.js';

// Saves from a form that was opened when the agency was new, unless `seen` says otherwise.
const save = (agency, changes, { caller = agency.supervisor, seen = settingsOf(agency) } = {}) =>
  agency.callAs(caller, 'updateAgency', { changes, seen });

test('a change is stored where phones will see it, and is audited once although it is sent twice', async () => {
  const agency = await newAgency();
  const changes = { name: 'Riverside Care', onCallPhone: '614-555-0199 x2' };
  const saved = await save(agency, changes);

  expect(saved).toMatchObject({ ...changes, code: agency.code, timezone: agency.timezone });
  expect(saved.receivedAt).toBeGreaterThan(agency.receivedAt);
  expect(await save(agency, changes)).toEqual(saved);
  expect(await agency.all('audit')).toMatchObject([
    {
      entity: 'agency',
      userId: agency.supervisor.id,
      before: { name: 'Maple Street Home Care', onCallPhone: null },
      after: changes,
    },
  ]);
});

test('two supervisors keep each other’s changes, and one who would replace the other’s is first told of it', async () => {
  const agency = await newAgency();
  const caller = await agency.addMember({ role: 'supervisor', name: 'Ruth Abernathy' });

  await Promise.all([save(agency, { onCallPhone: '555-0142' }), save(agency, { name: 'Riverside Care' }, { caller })]);
  await expect(save(agency, { onCallPhone: '555-0199' }, { caller })).rejects.toMatchObject({
    details: { reason: 'changed', current: { onCallPhone: '555-0142' } },
  });
  expect(await readAgency(db, agency.id)).toMatchObject({ name: 'Riverside Care', onCallPhone: '555-0142' });
  expect(await save(agency, { onCallPhone: null }, { caller, seen: { onCallPhone: '555-0142' } })).toMatchObject({
    name: 'Riverside Care',
    onCallPhone: null,
  });
});

test('what is not a setting, or not a valid one, is refused', async () => {
  const agency = await newAgency();

  for (const changes of [{ name: ' ' }, { onCallPhone: 'ask Dana' }, { timezone: 'UTC' }, { oldestFormat: 1 }])
    await expect(save(agency, changes)).rejects.toMatchObject({ status: 'invalid-argument' });
  expect(await agency.all('audit')).toEqual([]);
});
