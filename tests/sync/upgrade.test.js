import range from 'lodash/range.js';
import { expect, test } from 'vitest';

import { createMemoryDatabase } from '#dev/seed/memory-database.js';
import { upgradeAgency } from '#functions/upgrade/upgrade-agency.js';

test.for([0, 50, 123])('a step visits each of %i documents once', async (count) => {
  const database = createMemoryDatabase();
  const upgrade = (unit, note) => unit.put('notes', { ...note, visits: note.visits + 1 });
  const reported = [];

  database.store(range(count).map((n) => ({ collection: 'notes', record: { id: `note-${n}`, visits: 0 } })));
  await upgradeAgency({
    database,
    agency: { id: 'maple' },
    steps: [{ title: 'Count', collection: 'notes', upgrade }],
    onStep: (...report) => reported.push(report),
  });

  expect(database.select({ collection: 'notes' }).map(({ visits }) => visits)).toEqual(Array(count).fill(1));
  expect(reported).toEqual([['Count', count]]);
});
