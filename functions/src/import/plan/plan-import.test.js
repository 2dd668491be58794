import { describe, expect, test } from 'vitest';

import { allergy, csv, HEADER, ndjson, order, patient, rehearse } from '../../../../tests/support/import-files.js';

const FULL = `${HEADER},Gender,Address,Latitude,Longitude,Program`;
const ROW = '007,José,Núñez,1985-03-04';
const jose = {
  id: 'c1',
  recordNo: '007',
  firstName: 'José',
  lastName: 'Núñez',
  dob: '1985-03-04',
  programIds: ['day'],
};
const agency = {
  programs: [{ id: 'day', name: 'Día Activo' }],
  clients: [{ ...jose, gender: 'male', waiverId: 'W1', allergies: ['Latex'] }],
  locations: [{ id: 'l1', clientId: 'c1', address: '1 Elm St.', lat: 39, lng: -83, radiusM: 150 }],
};

test('importing twice changes nothing', async () => {
  const files = [csv(FULL, `${ROW},M,1 Elm,39,-83,Respite`), ndjson(patient(), order(), allergy('Egg'))];
  const first = await rehearse(files);

  expect(first.writes).toEqual(['programs', 'clients', 'locations', 'medOrders']);
  expect(await rehearse(files, first.stored)).toMatchObject({ writes: [], faults: [] });
});

describe('a client whom the agency already has', () => {
  test.each([`${ROW},,,,,`, '7,JOSE,NUNEZ,3/4/1985,Male,1 Elm,39.0001,-83,dia  activo'])(
    '%s changes nothing',
    async (row) => {
      expect(await rehearse(csv(FULL, row), agency)).toMatchObject({ writes: [], faults: [] });
    },
  );

  test('takes a correction, and gains programs and allergies without losing any', async () => {
    const roster = csv(`${HEADER},Program`, '007,José,Ortiz,1985-03-04,Respite');
    const fhir = ndjson(patient({ name: [{ given: ['José'], family: 'Ortiz' }] }), allergy('Egg'));
    const { stored } = await rehearse([roster, fhir], agency);

    expect(stored.clients).toMatchObject([
      {
        id: 'c1',
        lastName: 'Ortiz',
        waiverId: 'W1',
        allergies: ['Latex', 'Egg'],
        programIds: ['day', stored.programs[1].id],
      },
    ]);
  });

  test('keeps an allergy that a file calls resolved or absent', async () => {
    const resolved = allergy('Latex', { clinicalStatus: { coding: [{ code: 'resolved' }] } });
    const none = allergy('', { code: { coding: [{ code: '716186003' }] } });

    expect((await rehearse(ndjson(patient(), resolved, none), agency)).stored.clients[0].allergies).toEqual(['Latex']);
  });

  test.each([
    ['007,Al,Ray,1950-01-01,,,,,', 'numberTaken'],
    ['H-55,José,Núñez,1985-03-04,,,,,', 'namesake'],
    [`${ROW},,1 ELM ST,40,-83,`, 'pinKept'],
  ])('%s is reported as %s', async (row, code) => {
    expect(await rehearse(csv(FULL, row), agency)).toMatchObject({ writes: [], faults: [`2 ${code}`] });
  });

  test('never gets the orders of someone else with her FHIR id', async () => {
    const { stored } = await rehearse(ndjson(patient()), agency);
    const stranger = { name: [{ given: ['Al'], family: 'Ray' }] };

    for (const other of [patient(stranger), patient({ ...stranger, birthDate: '1950' })]) {
      const { faults, writes } = await rehearse(ndjson(other, order()), stored);

      expect([faults.at(-1), writes]).toEqual(['2 patientLeftOut', []]);
    }
  });

  test('stays as she is once archived', async () => {
    const plan = await rehearse(ndjson(patient(), order()), { clients: [{ ...jose, archived: true }] });

    expect(plan).toMatchObject({ writes: [], leftOut: { inactiveClients: 1, theirOrders: 1 } });
  });
});

test('rows for one person are joined, and a comma separates only programs known by themselves', async () => {
  const programs = ['Respite', '"Respite, Día Activo"', '"Work, Supported"'];
  const { stored } = await rehearse(csv(`${HEADER},Program`, ...programs.map((name) => `${ROW},${name}`)), agency);

  expect(stored.programs.map(({ name }) => name).sort()).toEqual(['Día Activo', 'Respite', 'Work, Supported']);
  expect(stored.clients[0].programIds).toHaveLength(3);
});

describe('a later import', () => {
  test.each([
    [order({ status: 'stopped' }), 'importStopped', 'Sertraline 50 MG: stopped'],
    [order({ dosageInstruction: [{ text: 'Two tablets' }] }), 'importChanged', 'Sertraline 50 MG\nTwo tablets'],
    [patient({ deceasedDateTime: '2026-12-30T10:00:00Z' }), 'importDeceased', '2026-12-30'],
  ])('raises %# once', async (resource, flag, detail) => {
    const { stored } = await rehearse(ndjson(patient(), order()));
    const later = await rehearse(ndjson(resource), stored);

    expect(later.alerts).toEqual([{ flag, detail }]);
    expect(await rehearse(ndjson(resource), later.stored)).toMatchObject({ alerts: [], writes: [] });
  });

  test('believes the stop when the files have an order twice', async () => {
    const { stored } = await rehearse(ndjson(patient(), order()));
    const copies = [order(), order({ status: 'stopped' })];

    for (const resources of [copies, copies.toReversed()]) {
      expect(await rehearse(ndjson(...resources), stored)).toMatchObject({
        alerts: [{ flag: 'importStopped' }],
        faults: ['2 repeatedOrder'],
      });
    }
  });
});
