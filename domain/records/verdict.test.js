import { expect, test } from 'vitest';

import { DAY } from '../calendar/days.js';
import { HAND_IN_TIME } from './assignment.js';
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
  ...{ authorName: 'Maria', day: '2026-06-09', type: 'fall', intensity: 2, behavior: 'Slipped', injury: false },
  ...{ startAt: NOW - 9, endAt: NOW, givenAt: NOW },
};
const CROSSED = { rev: 'second', updatedAt: NOW + 5, notes: 'theirs' };

const outcome = ({ status, cause }) => [status, cause].filter(Boolean).join(': ');

// `server` is how the server's copy has come to differ from the one that the author saw.
function edited(
  entity,
  { changes = { notes: 'new' }, user = maria, server, now = NOW, madeAt = NOW + 10, ...item } = {},
) {
  const record = { ...SEEN, ...changes, updatedAt: madeAt };
  const before = valuesOf(SEEN, Object.keys(changes));

  return judge({
    item: { entity, record, before, base: 'first', ...item },
    current: { ...SEEN, rev: 'first', firstReceivedAt: NOW, ...server },
    user,
    now,
    timezone: 'UTC',
  });
}

const lost = (ago) => ({ ...maria, clientIds: [], formerClientIds: ['eleanor'], clientLostAt: { eleanor: NOW - ago } });
const demoted = (ago) => ({ ...maria, clientIds: [], formerSupervisor: true, demotedAt: NOW - ago });

test.for([
  ['an assigned worker', maria, 'applied'],
  ['one who lost the client 45 days ago', lost(45 * DAY), 'applied'],
  ['one who lost the client before that', lost(45 * DAY + 1), 'held: unassigned'],
  ['one who lost the client at an unknown time', { ...lost(0), clientLostAt: undefined }, 'held: unassigned'],
  ['a supervisor who was demoted 45 days ago', demoted(45 * DAY), 'applied'],
  ['one who was demoted before that', demoted(45 * DAY + 1), 'held: unassigned'],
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
  [
    'made in time and sent with the dose three days later',
    { now: NOW + 3 * DAY, server: { firstReceivedAt: NOW + 3 * DAY } },
    'applied',
  ],
  [
    'made too late and sent with the dose',
    { madeAt: NOW + DAY + 1, now: NOW + 3 * DAY, server: { firstReceivedAt: NOW + 3 * DAY } },
    'held: locked',
  ],
  ['by an author who lost the client long ago', { user: lost(HAND_IN_TIME + 1) }, 'held: unassigned'],
  ['that takes an as-needed dose to another day', { changes: { givenAt: NOW - DAY } }, 'refused: malformed'],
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
    changes: {},
    superseded: { notes: 'new' },
  });
});

test('a field goes by its own last edit, not by that of another field', () => {
  const server = { ...CROSSED, updatedAt: NOW + 20, editedAt: { notes: NOW + 5, intensity: NOW + 20 } };

  expect(edited('incidents', { server })).toEqual({ status: 'applied', changes: { notes: 'new' } });
});

test('two edits that together would end an incident before its start are a conflict', () => {
  const verdict = edited('incidents', { changes: { startAt: NOW - 2 }, server: { rev: 'second', endAt: NOW - 5 } });

  expect(outcome(verdict)).toBe('conflict: stale');
});

test("a wrong account of an incident's earlier values does not let a caregiver delete it", () => {
  const verdict = edited('incidents', { changes: { deleted: true }, before: { deleted: true }, server: CROSSED });

  expect(outcome(verdict)).toBe('refused: notAllowed');
});

test.for([
  ['in the push that brings it', {}, 'applied'],
  ['before it arrived, and sent later', { now: NOW + 60, server: { firstReceivedAt: NOW + 20 } }, 'applied'],
  ['after it arrived, on a phone that had no answer yet', { now: NOW + 60, unsent: true }, 'applied'],
  ['after its phone knew it as sent', { now: NOW + 60 }, 'held: locked'],
  ['while unsent, and sent over a day after it', { now: NOW + DAY + 1, unsent: true }, 'held: locked'],
])('a waiver note that was edited %s', ([, how, expected]) => {
  expect(outcome(edited('waiverNotes', how))).toBe(expected);
});

test('a clock-out for a visit that a lost clock-out has already ended is a conflict', () => {
  const record = { ...SEEN, inAt: NOW, status: 'closed', outAt: NOW + 10 };
  const item = { entity: 'visits', record, base: 'first', before: { status: 'open', outAt: null } };

  expect(outcome(judge({ item, current: { ...record, outAt: null, rev: 'first' }, user: maria, now: NOW }))).toBe(
    'conflict: stale',
  );
});

test.for([
  [['eleanor'], 'applied'],
  [['ruth'], 'refused: foreign'],
])('an edit that names a former client of a record that has passed from %s is %s', ([pastClientIds, expected]) => {
  const verdict = edited('shiftPlans', {
    user: dana,
    changes: { voided: true },
    server: { clientId: 'walter', pastClientIds },
  });

  expect(outcome(verdict)).toBe(expected);
  expect(verdict.changes?.clientId).toBeUndefined();
});
