import { afterEach, expect, test } from 'vitest';

import { createMemoryDatabase } from '../../../dev/seed/memory-database.js';
import { entities } from '../../../domain/records/registry.js';
import { hiddenFromColleagues } from '../../../domain/records/rows.js';
import { inUnit } from '../records/unit-of-work.js';
import { setWaitingReports } from './waiting-reports.js';

afterEach(() => void delete entities.concerns);

test("a waiting injury is reported to the client's workers only if they may read its kind of record", async () => {
  const database = createMemoryDatabase();

  entities.concerns = { ...entities.incidents, ...hiddenFromColleagues };
  database.store([{ collection: 'clients', record: { id: 'mei' } }]);

  await inUnit(database, { agency: { id: 'maple' }, now: 1 }, async (unit) => {
    for (const entity of ['incidents', 'concerns']) {
      const conflict = { id: entity, entity, clientId: 'mei', flags: ['injury'], changes: { notes: 'Bruises' } };

      await setWaitingReports(unit, conflict, conflict.flags);
    }
  });

  expect(database.get('clients', 'mei').waitingReports).toMatchObject([{ conflictId: 'incidents', text: 'Bruises' }]);
});
