import { expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';
import { newRecord } from '#domain/records/new-record.js';
import { STORING_DELAY } from '#domain/records/query.js';
import { settlePush } from '#functions/push/settle-push.js';
import { firestoreDatabase, OLDEST_STAMP } from '#functions/records/database.js';
import { randomId } from '#functions/records/stored.js';
import { newAgency } from '#tests/support/agency.js';
import { db } from '#tests/support/servers.js';

test('a commit that leaves at the last moment, and idles for a minute, is still within what phones read again', () => {
  expect(OLDEST_STAMP + MINUTE).toBeLessThan(STORING_DELAY);
});

test('a push that has outlived its timeout stores nothing, and goes through when it is sent again', async () => {
  const agency = await newAgency();
  const user = agency.supervisor;
  const client = await agency.add('clients');
  const origin = { id: randomId(), author: user, at: Date.now() - STORING_DELAY, timezone: agency.timezone };
  const record = newRecord('notes', { clientId: client.id, text: 'Slept well' }, origin);
  const items = [{ opId: randomId(), entity: 'notes', record }];
  const failures = [];
  const onFailure = ({ code }) => failures.push(code);
  const push = (now) =>
    settlePush({ database: firestoreDatabase(db), agency, user, now, phoneTime: now, items, onFailure });

  expect((await push(Date.now() - OLDEST_STAMP)).answers).toEqual([]);
  expect([failures, await agency.all('notes')]).toEqual([['stale-stamp'], []]);

  expect((await push(Date.now())).answers).toMatchObject([{ status: 'applied' }]);
  expect(await agency.all('notes')).toHaveLength(1);
});
