import { describe, expect, test } from 'vitest';

import { csv, HEADER, rehearse } from '../../../tests/support/import-files.js';
import { batchesOf } from './batches.js';
import { effectOf } from './steps.js';

const roster = (row) => csv(`${HEADER},Program,Allergies`, row);
const FIRST = roster('007,José,Núñez,1985-03-04,Respite,Egg');

describe("a supervisor's edit", () => {
  async function edited(changes) {
    const { stored } = await rehearse(FIRST);
    const [client] = stored.clients;
    const before = Object.fromEntries(Object.keys(changes).map((field) => [field, client[field]]));

    return [{ ...stored, clients: [{ ...client, ...changes }] }, { edits: [{ recordId: client.id, before }] }];
  }

  test.each([
    { lastName: 'Ortiz' },
    { firstName: 'Pepe', lastName: 'Ortiz', dob: '1958-03-04' },
    { programIds: [] },
    { allergies: ['Egg (raw)'] },
    { allergies: null },
  ])('to %j stands against the same roster, and the preview says so', async (changes) => {
    const { writes, problems } = await rehearse(FIRST, ...(await edited(changes)));

    expect(writes).toEqual([]);
    expect(problems).toMatchObject(Object.keys(changes).map((field) => ({ code: 'editStands', values: { field } })));
  });

  test('does not keep out what is new in a later roster', async () => {
    const later = roster('007,José,Vega,1985-03-04,Respite,Egg;Latex');
    const { stored } = await rehearse(later, ...(await edited({ lastName: 'Ortiz', allergies: [] })));

    expect(stored.clients).toMatchObject([{ lastName: 'Vega', allergies: ['Latex'] }]);
  });

  test('is not needed to keep a longer name', async () => {
    const [stored] = await edited({ firstName: 'José María', lastName: 'Núñez Vega' });

    expect(await rehearse(FIRST, stored)).toMatchObject({ writes: [], faults: [] });
  });

  test('after the preview stands too, and nothing that the preview did not show is written', async () => {
    const { stored } = await rehearse(FIRST);
    const [[step]] = batchesOf(await rehearse(roster('007,José,Vega,1985-03-04,Respite,Egg;Latex'), stored));
    const now = { ...stored.clients[0], lastName: 'Ortiz', dob: '1958-03-04', programIds: [], allergies: [] };
    const { changes, overruled } = effectOf(step, now, { seen: step.seen });

    expect([changes, overruled]).toEqual([{ allergies: ['Latex'] }, [{ field: 'lastName', value: 'Vega' }]]);
  });
});

describe('a program that a client joins', () => {
  const respite = { id: 'p', name: 'Respite', serviceCodes: ['T1005'] };

  test.each([
    [{}, []],
    [{ archived: true }, ['2 archivedProgram']],
    [{ serviceCodes: [] }, ['2 programWithoutCodes']],
  ])('with %j gives the warnings %j, once', async (changes, faults) => {
    const plan = await rehearse(FIRST, { programs: [{ ...respite, ...changes }] });

    expect(plan).toMatchObject({ faults, stored: { clients: [{ programIds: ['p'] }] } });
    expect((await rehearse(FIRST, plan.stored)).faults).toEqual([]);
  });

  test('is found by the name that it had before a supervisor renamed it', async () => {
    const edits = [{ recordId: 'p', before: { name: 'Respite' } }];
    const plan = await rehearse(FIRST, { programs: [{ ...respite, name: 'Short breaks' }] }, { edits });

    expect(plan).toMatchObject({ writes: ['clients'], stored: { clients: [{ programIds: ['p'] }] } });
  });
});
