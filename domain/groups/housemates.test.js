import { expect, test } from 'vitest';

import { housematesAt } from './housemates.js';

const byId = (records) => new Map(records.map((record) => [record.id, record]));
const client = (id, programIds, more) => ({ id, firstName: id, lastName: 'Vance', programIds, ...more });
const home = (clientId, more) => ({ id: `${clientId}-home`, clientId, lat: 40, lng: -83, ...more });

const roster = {
  programs: byId([
    { id: 'house', serviceCodes: ['T2017', 'T2016'] },
    { id: 'care', serviceCodes: ['T1019'] },
    { id: 'respite', serviceCodes: ['S5150', 'S5151'] },
  ]),
  clients: byId([
    ...['named', 'ann', 'moved', 'neighbour'].map((id) => client(id, ['care', 'house'])),
    client('bea', ['care']),
    client('cy', ['respite']),
    client('discharged', ['house'], { archived: true }),
  ]),
  locations: byId([
    ...['named', 'cy', 'bea', 'ann', 'discharged'].map((id) => home(id)),
    home('moved', { archived: true }),
    home('neighbour', { lat: 40.01 }),
  ]),
};

test('present housemates are offered, each with the visit’s service, her only one, or none', () => {
  const visit = { id: 'v', clientId: 'named', locationId: 'named-home', programId: 'house', serviceCode: 'T2016' };

  expect(housematesAt(visit, roster)).toMatchObject([
    { clientId: 'ann', locationId: 'ann-home', programId: 'house', serviceCode: 'T2016', needsService: false },
    { clientId: 'bea', programId: 'care', serviceCode: 'T1019', needsService: false },
    { clientId: 'cy', programId: 'respite', serviceCode: null, needsService: true },
  ]);
});
