import { expect, test } from 'vitest';

import { DAY } from './days.js';
import { valuesOf } from './revisions.js';
import { judge } from './verdict.js';

const NOW = Date.UTC(2026, 5, 9, 12);
const maria = { id: 'maria', agencyId: 'maple', role: 'caregiver', active: true, clientIds: ['eleanor'] };
const dana = { ...maria, id: 'dana', role: 'supervisor', clientIds: [] };
const SEEN = {
  id: 'r',
  agencyId: 'maple',
  userId: 'maria',
  clientId: 'eleanor',
  createdAt: NOW,
  updatedAt: NOW,
  deleted: false,
  notes: 'old',
};
const CROSSED = { rev: 'second', updatedAt: NOW + 5, notes: 'theirs' };

const outcome = ({ status, cause }) => [status, cause].filter(Boolean).join(': ');

// `server` is how the server's copy has come to differ from the one that the author saw.
function edited(entity, { changes = { notes: 'new' }, user = maria, server, now = NOW, bornInThisPush, ...item } = {}) {
  const record = { ...SEEN, ...changes, updatedAt: NOW + 10 };
  const before = valuesOf(SEEN, Object.keys(changes));

  return judge({
    item: { entity, record, before, base: 'first', ...item },
    current: { ...SEEN, rev: 'first', ...server },
    user,
    now,
    bornInThisPush,
  });
}

test.for([
  ['an assigned worker', maria, 'applied'],
  ['one who has lost the client', { ...maria, clientIds: [], formerClientIds: ['eleanor'] }, 'applied'],
  ['a former supervisor', { ...maria, clientIds: [], formerSupervisor: true }, 'applied'],
  ['one who never had the client', { ...maria, clientIds: [] }, 'refused: foreign'],
  ['a deactivated worker', { ...maria, active: false }, 'held: inactive'],
  ['someone who is not its author', dana, 'refused: foreign'],
  ['another agency', { ...maria, agencyId: 'oak' }, 'refused: foreign'],
])('a new dose from %s', ([, user, expected]) => {
  expect(outcome(judge({ item: { entity: 'medAdmins', record: SEEN }, current: null, user, now: NOW }))).toBe(expected);
});

test.for([
  ['by its author', {}, 'applied'],
  ['at the last moment before the lock', { now: NOW + DAY }, 'applied'],
  ['after the lock', { now: NOW + DAY + 1 }, 'held: locked'],
  ['a day after it arrived from a phone set ahead', { server: { firstReceivedAt: NOW - DAY - 1 } }, 'held: locked'],
  ['after the lock, by a supervisor with a reason', { now: NOW + 2 * DAY, user: dana, reason: 'Typo' }, 'applied'],
  ['by a supervisor without a reason', { user: dana }, 'refused: reasonNeeded'],
  ['by a colleague', { user: { ...maria, id: 'james' }, reason: 'Typo' }, 'refused: notAllowed'],
  ['that crosses another', { server: CROSSED }, 'conflict: stale'],
  ['that moves it to another client', { changes: { clientId: 'walter' } }, 'refused: foreign'],
  ['that deletes it', { changes: { deleted: true } }, 'refused: notAllowed'],
])('an edit of a dose %s', ([, how, expected]) => {
  expect(outcome(edited('medAdmins', how))).toBe(expected);
});

test('of two edits to an incident the later one wins, without undoing a deletion', () => {
  expect(edited('incidents', { server: { ...CROSSED, deleted: true } })).toEqual({
    status: 'applied',
    changes: { notes: 'new' },
  });
  expect(edited('incidents', { server: { ...CROSSED, updatedAt: NOW + 11 } })).toEqual({
    status: 'applied',
    changes: null,
  });
});

test('a wrong account of what an incident held does not let a caregiver delete it', () => {
  const verdict = edited('incidents', { changes: { deleted: true }, before: { deleted: true }, server: CROSSED });

  expect(outcome(verdict)).toBe('refused: notAllowed');
});

test('a waiver note can be edited only in the push that brings it', () => {
  expect(outcome(edited('waiverNotes', { bornInThisPush: true }))).toBe('applied');
  expect(outcome(edited('waiverNotes'))).toBe('held: locked');
});

test('a clock-out for a visit that a lost clock-out has already ended is a conflict', () => {
  const record = { ...SEEN, inAt: NOW, status: 'closed', outAt: NOW + 10 };
  const item = { entity: 'visits', record, base: 'first', before: { status: 'open', outAt: null } };

  expect(outcome(judge({ item, current: { ...record, outAt: null, rev: 'first' }, user: maria, now: NOW }))).toBe(
    'conflict: stale',
  );
});
