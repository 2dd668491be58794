import { expect, test } from 'vitest';

import { newRecord } from '#domain/records/new-record.js';
import { FORMAT } from '#domain/versions/format.js';
import { readAgency } from '#functions/agency/agencies.js';
import { newAgency } from '#tests/support/agency.js';
import { FIRST_VERSION } from '#tests/support/defaults.js';
import { db } from '#tests/support/servers.js';

test("one push leaves a later format's order pending, and stores the one that raises the agency's oldest format", async () => {
  const agency = await newAgency();
  const { supervisor: author, timezone } = agency;
  const { id: clientId } = await agency.add('clients');
  const before = await readAgency(db, agency.id);

  function order(id, fields) {
    const record = newRecord(
      'medOrders',
      { clientId, versions: [FIRST_VERSION] },
      { id, author, at: Date.now(), timezone },
    );

    return { opId: id, entity: 'medOrders', record: { ...record, versions: [{ ...record.versions[0], ...fields }] } };
  }

  const items = [order('later', { unheardOf: 15 }), order('shared', { givenBy: { '08:00': 'family' } })];
  const push = { userId: author.id, format: FORMAT + 1, phoneTime: Date.now(), items };

  expect(await agency.callAs(author, 'pushChanges', push)).toMatchObject({
    format: FORMAT,
    tooNew: ['later'],
    answers: [{ opId: 'shared', status: 'applied' }],
  });
  expect(await agency.all('medOrders')).toMatchObject([{ id: 'shared' }]);

  const after = await readAgency(db, agency.id);

  expect(after).toEqual({ ...before, oldestFormat: 2, receivedAt: after.receivedAt });
  expect(after.receivedAt).toBeGreaterThan(before.receivedAt);
});
