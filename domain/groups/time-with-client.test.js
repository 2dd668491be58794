import map from 'lodash/map.js';
import { expect, test } from 'vitest';

import { WHOLE_VISIT } from './stays.js';
import { timeWithClient } from './time-with-client.js';

test('a client’s time has the visits that she was at, and not those that only name her', () => {
  const named = { alone: 'rosa', joined: 'eleanor', unticked: 'rosa', without: 'eleanor' };
  const visits = Object.entries(named).map(([id, clientId]) => ({ id, clientId }));
  const found = timeWithClient('rosa', {
    visits,
    attendances: [
      { id: 'a', visitId: 'joined', clientId: 'rosa', stays: WHOLE_VISIT },
      { id: 'b', visitId: 'unticked', clientId: 'rosa', stays: [] },
      { id: 'c', visitId: 'without', clientId: 'walter', stays: WHOLE_VISIT },
    ],
    requests: [...visits.map((visit) => ({ ...visit, visitId: visit.id })), { id: 'neverClocked', clientId: 'rosa' }],
  });

  expect(map(found.visits, 'id')).toEqual(['alone', 'joined']);
  expect(map(found.requests, 'id')).toEqual(['alone', 'joined', 'neverClocked']);
});
