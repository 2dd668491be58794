import { expect, test } from 'vitest';

import { NO_PIN } from '../../../../domain/clients/places.js';
import { csv, HEADER, ndjson, patient, rehearse } from '../../../../tests/support/import-files.js';

const ADA = '71,Ada,Pine,3/4/1952';
const PIN = { lat: 39, lng: -83 };
const roster = (...rows) => csv(`${HEADER},Address,City,Lat,Lng`, ...rows);

async function agencyWith(location) {
  const { stored } = await rehearse(roster(ADA));

  return { ...stored, locations: [{ id: 'home', clientId: stored.clients[0].id, ...location }] };
}

test.each([
  ['12 Elm St,Troy,,', []],
  ['12 Elm St,Troy,39,', ['2 oneCoordinate']],
  ['12 Elm St,Troy,0,0', ['2 noSuchPlace']],
  ['12 Elm St,Troy,north,-83', ['2 badValue']],
])('%s keeps its address without a pin, once', async (cells, faults) => {
  const plan = await rehearse(roster(`${ADA},${cells}`));

  expect(plan.stored.locations).toMatchObject([{ label: '12 Elm St', address: '12 Elm St, Troy', ...NO_PIN }]);
  expect(plan.faults).toEqual(faults);
  expect((await rehearse(roster(`${ADA},${cells}`), plan.stored)).writes).toEqual([]);
});

test("a FHIR Patient's address is kept too", async () => {
  const { stored } = await rehearse(ndjson(patient({ address: [{ line: ['12 Elm St'], city: 'Troy' }] })));

  expect(stored.locations).toMatchObject([{ address: '12 Elm St, Troy', ...NO_PIN }]);
});

test.each(['', 'P.O. Box 12', '"PO Box 12, Troy"', 'Unknown', 'Same as above'])(
  'the street %j makes no location',
  async (street) => {
    expect(await rehearse(roster(`${ADA},${street},Troy,,`))).toMatchObject({
      writes: ['clients'],
      faults: ['2 noStreet'],
    });
  },
);

test.each([
  ['has pinned, however it is spelt', { address: '12 Elm Street', ...PIN }],
  ['has changed', { address: '9 Oak Lane', ...NO_PIN, pastValues: [{ address: '12 Elm St, Troy', ...NO_PIN }] }],
])('an address that a supervisor %s is not added again', async (_, location) => {
  const plan = await rehearse(roster(`${ADA},12 Elm St,Troy,,`), await agencyWith(location));

  expect(plan).toMatchObject({ writes: [], faults: [] });
});

test('later coordinates become the first pin, but not once a supervisor has removed one', async () => {
  const later = roster(`${ADA},12 Elm St,,,`, `${ADA},12 Elm St,,39,-83`);
  const home = { address: '12 Elm St', ...NO_PIN };

  expect((await rehearse(later, await agencyWith(home))).stored.locations).toMatchObject([{ id: 'home', ...PIN }]);
  expect((await rehearse(later, await agencyWith({ ...home, pastValues: [PIN] }))).writes).toEqual([]);
});

test('housemates share a place, and neighbours do not', async () => {
  const rows = [`${ADA},12 Elm St,,39,-83`, '72,Al,Ray,1/1/1950,12 ELM ST.,,,', '73,Bo,Li,1/1/1960,12 Elm St #2,,,'];
  const [ada, ...others] = (await rehearse(roster(...rows))).stored.locations;

  expect(others.map(({ placeId }) => placeId)).toEqual([ada.id, undefined]);
});
