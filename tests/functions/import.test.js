import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

import { NO_PIN } from '#domain/clients/places.js';
import { limits } from '#domain/records/limits.js';
import { packBatch } from '#functions/import/batches.js';
import { newAgency } from '#tests/support/agency.js';
import { allergy, csv, file, HEADER, longRoster, ndjson, order, patient, saved } from '#tests/support/import-files.js';

const preview = (agency, files, member = agency.supervisor) =>
  agency.callAs(member, 'previewImport', {
    files: files.map(({ name, bytes }) => ({ name, base64: bytes.toString('base64') })),
  });
const apply = (agency, { packed }, member = agency.supervisor) => agency.callAs(member, 'applyImport', { packed });

async function importInto(agency, ...files) {
  const answer = await preview(agency, files);

  for (const batch of answer.batches) await apply(agency, batch);

  return answer;
}

test('a preview writes nothing, and an import is audited and assigns workers', async () => {
  const agency = await newAgency();
  const program = await agency.add('programs', { name: 'RESPITE' });
  const worker = await agency.addMember({ programIds: [program.id] });
  const { counts, batches } = await preview(agency, [longRoster(2)]);

  expect(counts[0]).toEqual({ entity: 'clients', new: 2, changed: 0, unchanged: 0 });
  expect(await agency.all('clients')).toEqual([]);
  await apply(agency, batches[0]);

  const audited = (await agency.all('audit')).filter(({ reason }) => reason === 'Import');

  expect((await agency.get('users', worker.id)).clientIds).toHaveLength(2);
  expect(audited.map(({ userId }) => userId)).toEqual(Array(4).fill(agency.supervisor.id));
});

test('an import that stopped halfway, or whose batch was sent twice, makes each record once', async () => {
  const agency = await newAgency();
  const { batches } = await preview(agency, [longRoster(260)]);

  await apply(agency, batches[0]);
  await apply(agency, batches[0]);
  expect((await importInto(agency, longRoster(260))).batches).toMatchObject([{ size: 21 }]);
  expect((await preview(agency, [longRoster(260)])).batches).toEqual([]);
  expect((await agency.all('audit')).filter(({ reason }) => reason === 'Import')).toHaveLength(521);
});

test('an allergy entered between the preview and the import is kept', async () => {
  const agency = await newAgency();

  await importInto(agency, ndjson(patient()));

  const { batches } = await preview(agency, [ndjson(allergy('Egg'))]);
  const [client] = await agency.all('clients');

  await agency.edit('clients', client, { allergies: ['Latex'] });
  await apply(agency, batches[0]);
  expect((await agency.get('clients', client.id)).allergies).toEqual(['Latex', 'Egg']);
});

test("a supervisor's edits stand against the same roster, and against a batch that is sent again", async () => {
  const agency = await newAgency();
  const program = await agency.add('programs', { name: 'Respite' });
  const worker = await agency.addMember({ programIds: [program.id] });
  const roster = csv(`${HEADER},Program,Allergies`, '007,José,Núñez,3/4/1985,Respite,Egg');
  const { batches } = await importInto(agency, roster);
  const [client] = await agency.all('clients');
  const changes = { lastName: 'Ortiz', dob: '1958-03-04', programIds: [], allergies: [] };

  await agency.edit('clients', client, changes);
  expect(await preview(agency, [roster])).toMatchObject({ batches: [], problemCount: 4 });
  expect(await apply(agency, batches[0])).toMatchObject({ editedMeanwhile: 1 });
  expect(await agency.get('clients', client.id)).toMatchObject(changes);
  expect((await agency.get('users', worker.id)).clientIds).toEqual([]);
});

test('an edit between the preview and the import stands, and the rest of the preview is written once', async () => {
  const agency = await newAgency();
  const client = await agency.add('clients', {
    recordNo: '007',
    firstName: 'José',
    lastName: 'Núñez',
    dob: '1985-03-04',
  });
  const { batches } = await preview(agency, [csv(`${HEADER},Waiver ID`, '007,José,Vega,3/4/1985,W-9')]);
  const changes = { firstName: 'Pepe', lastName: 'Ortiz' };

  await agency.edit('clients', client, changes);
  await apply(agency, batches[0]);
  expect(await agency.get('clients', client.id)).toMatchObject({ ...changes, waiverId: 'W-9' });
});

test('a client who is added by hand between the preview and the import is not added twice', async () => {
  const agency = await newAgency();
  const files = [ndjson(patient(), order())];
  const { batches } = await preview(agency, files);
  const { id } = await agency.add('clients', {
    recordNo: '007',
    firstName: 'Jose',
    lastName: 'Nunez',
    dob: '1985-03-04',
  });

  await expect(apply(agency, batches[0])).rejects.toMatchObject({
    details: { code: 'addedMeanwhile', values: { name: 'Jose Nunez', value: '007' } },
  });
  await importInto(agency, ...files);
  expect(await agency.all('clients')).toMatchObject([{ id }]);
  expect(await agency.all('medOrders')).toMatchObject([{ clientId: id }]);
});

test("housemates' address takes its first pin from a later roster, and a pin that was removed stays removed", async () => {
  const agency = await newAgency();
  const roster = (pin) =>
    csv(`${HEADER},Address,Lat,Lng`, `1,Ada,Pine,3/4/1952,12 Elm St,${pin}`, '2,Al,Ray,1/1/1950,12 Elm St,,');

  expect(await importInto(agency, roster(','))).toMatchObject({ withoutPin: 2, problemCount: 0 });
  await importInto(agency, roster('39,-83'));

  const locations = await agency.all('locations');

  expect(locations).toMatchObject([{ lat: 39 }, { lat: 39 }]);
  await agency.edit(
    'locations',
    locations.find(({ id, placeId }) => placeId && placeId !== id),
    NO_PIN,
  );
  expect((await preview(agency, [roster('39,-83')])).batches).toEqual([]);
});

test('a change, a stop and a death each reach Review once, and leave the doses alone', async () => {
  const agency = await newAgency();

  await importInto(agency, ndjson(patient(), order()));

  const [draft] = await agency.all('medOrders');
  const { versions } = await agency.add('medOrders', { clientId: draft.clientId });

  await agency.edit('medOrders', draft, { versions });

  const completed = await agency.get('medOrders', draft.id);

  for (const [resource, flag] of [
    [order({ dosageInstruction: [{ text: 'Two tablets' }] }), 'importChanged'],
    [order({ status: 'stopped' }), 'importStopped'],
    [patient({ deceasedBoolean: true }), 'importDeceased'],
  ]) {
    const { batches } = await importInto(agency, ndjson(resource));
    const open = (await agency.all('alerts')).filter(({ status }) => status === 'open');

    expect(open).toMatchObject([{ flags: [flag], clientId: draft.clientId }]);
    await agency.put('alerts', { ...open[0], status: 'closed' });
    await apply(agency, batches[0]);
    await importInto(agency, ndjson(resource));
  }

  expect((await agency.all('alerts')).map(({ status }) => status)).toEqual(['closed', 'closed', 'closed']);
  expect((await agency.get('medOrders', draft.id)).versions).toEqual(completed.versions);
  expect((await agency.get('clients', draft.clientId)).archived).toBe(false);
});

test('only a supervisor imports, and a batch can hold only what a file could', async () => {
  const agency = await newAgency();
  const worker = await agency.addMember();
  const { batches } = await preview(agency, [longRoster(1)]);
  const promotion = packBatch([{ entity: 'users', id: worker.id, fields: { role: 'supervisor' } }]);
  const orphan = packBatch([
    { entity: 'medOrders', id: 'o', fields: { clientId: 'absent', source: { drugName: 'A', status: 'active' } } },
  ]);

  await expect(preview(agency, [longRoster(1)], worker)).rejects.toMatchObject({ code: 'denied' });
  await expect(apply(agency, batches[0], worker)).rejects.toMatchObject({ code: 'denied' });
  await expect(apply(agency, promotion)).rejects.toThrow('invalid-argument');
  await expect(apply(agency, orphan)).rejects.toMatchObject({ details: { code: 'stale' } });
});

test('20 MB fits in a request, and a byte more is refused by name', async () => {
  const agency = await newAgency();
  const padded = (length) => [
    file(JSON.stringify(patient({ name: [{ given: ['Al'], family: 'Ray' }] })).padEnd(length)),
  ];

  expect((await preview(agency, padded(limits.importBytes))).counts).toMatchObject([{ new: 1 }]);
  await expect(preview(agency, padded(limits.importBytes + 1))).rejects.toMatchObject({
    details: { code: 'tooLarge' },
  });
});

test('the command imports into an agency only when told to, and the app then finds nothing new', async () => {
  const agency = await newAgency();
  const command = ['admin/agency.js', 'import', saved(longRoster(2)), '--agency', agency.code.toLowerCase()];
  const run = (...args) => promisify(execFile)(process.execPath, [...command, ...args]);

  await expect(run()).rejects.toThrow('Add --yes');
  expect((await run('--dry-run', '--yes')).stdout).toContain('Clients: 2 new, 0 changed, 0 unchanged');
  expect(await agency.all('clients')).toEqual([]);
  expect((await run('--yes')).stderr).toContain('Saved 5 of 5');
  expect((await preview(agency, [longRoster(2)])).batches).toEqual([]);
});
