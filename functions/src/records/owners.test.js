import { afterEach, beforeEach, expect, test } from 'vitest';

import { entities } from '../../../domain/records/registry.js';
import { mayName, workerOf } from './owners.js';

const ROWS = {
  trips: { belongsTo: 'worker', writer: 'author' },
  licences: { belongsTo: 'worker', writer: 'supervisors', ownField: 'workerId' },
};

const trip = (userId) => ({ entity: 'trips', record: { userId } });
const licence = (workerId) => ({ entity: 'licences', record: { userId: 'dana', workerId } });
const visit = (clientId) => ({ entity: 'visits', record: { userId: 'maria', clientId } });
const location = (clientId) => ({ entity: 'locations', record: { userId: 'dana', clientId } });
const program = { entity: 'programs', record: { userId: 'dana' } };

beforeEach(() => void Object.assign(entities, ROWS));

afterEach(() => {
  for (const entity of Object.keys(ROWS)) delete entities[entity];
});

test("a record's worker is the one it belongs to or who gave the care, and never the supervisor who set it up", () => {
  const records = [trip('maria'), licence('james'), visit('mei'), location('mei'), program];

  expect(records.map(({ entity, record }) => workerOf(entity, record))).toEqual([
    'maria',
    'james',
    'maria',
    null,
    null,
  ]);
});

test.each([
  ["its own client's", visit('mei'), location('mei'), true],
  ["another client's", visit('mei'), location('ruth'), false],
  ["its own worker's", trip('maria'), licence('maria'), true],
  ["another worker's", trip('maria'), licence('james'), false],
  ["the agency's", trip('maria'), program, true],
])('whether a record may name %s as its parent', (whose, child, parent, allowed) => {
  expect(mayName(child, parent)).toBe(allowed);
});
