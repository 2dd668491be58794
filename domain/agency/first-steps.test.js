import { expect, test } from 'vitest';

import { firstSteps } from './first-steps.js';

const program = { id: 'care', serviceCodes: ['T1019'] };
const other = { id: 'respite', serviceCodes: ['S5150'] };
const client = { id: 'mei', programIds: ['care'] };
const caregiver = { role: 'caregiver', active: true, programIds: ['care'] };
const ready = {
  agency: { onCallPhone: '555-0142' },
  programs: [program, other],
  clients: [client],
  locations: [{ clientId: 'mei' }],
  users: [caregiver],
  hasVisits: true,
};

const leftWith = (records) => firstSteps({ ...ready, ...records }).flatMap(({ name, done }) => (done ? [] : name));

test('a new agency has every step left, and one that has had a visit has none', () => {
  const nothing = { agency: {}, programs: [], clients: [], locations: [], users: [], hasVisits: false };

  expect(leftWith(nothing)).toEqual(['onCall', 'program', 'client', 'location', 'caregiver', 'visit']);
  expect(leftWith({})).toEqual([]);
});

test.each([
  [
    'an imported program without codes',
    { programs: [{ ...program, serviceCodes: [] }] },
    ['program', 'client', 'location', 'caregiver'],
  ],
  ['a client in no program', { clients: [{ ...client, programIds: [] }] }, ['client', 'location']],
  ['an archived client', { clients: [{ ...client, archived: true }] }, ['client', 'location']],
  ['an archived location', { locations: [{ clientId: 'mei', archived: true }] }, ['location']],
  ['a caregiver who waits for approval', { users: [{ ...caregiver, active: false }] }, ['caregiver']],
  ['a caregiver in a program without clients', { users: [{ ...caregiver, programIds: ['respite'] }] }, ['caregiver']],
  ['a supervisor', { users: [{ ...caregiver, role: 'supervisor' }] }, ['caregiver']],
])('%s ticks nothing', (_, records, left) => {
  expect(leftWith(records)).toEqual(left);
});

test('a caregiver can be approved before there are clients', () => {
  expect(leftWith({ clients: [], locations: [], hasVisits: false })).toEqual(['client', 'location', 'visit']);
});
