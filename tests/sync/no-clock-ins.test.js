import sortBy from 'lodash/sortBy.js';
import { beforeEach, expect, test } from 'vitest';

import { addDays, HOUR, instantOf, MINUTE } from '#domain/calendar/days.js';
import { isUrgentItem } from '#domain/review/review.js';
import { houseName } from '#domain/shifts/houses.js';
import { shiftLinkBySupervisor } from '#domain/shifts/shift-visits.js';
import { correction } from '#domain/visits/corrections.js';
import { commit } from '#functions/records/commit.js';
import { inUnit } from '#functions/records/unit-of-work.js';
import { decideReview } from '#functions/review/decide-review.js';
import { reopenMissed } from '#functions/shifts/missed-visits.js';
import { sweepNoClockIns } from '#functions/shifts/no-clock-in-sweep.js';
import { readShift } from '#functions/shifts/read-shifts.js';
import { reassignShift } from '#functions/shifts/reassign-shift.js';

import { createWorld } from './rig/world.js';

const REFUSED = { code: '10', name: 'Client refused' };

// The world starts at 07:00, and Maria is due at Eleanor's from 09:00 to 13:00 each day.
let world, pattern, today;

const at = (time, days = 0) => instantOf(addDays(today, days), time, world.server.agency.timezone);
const alerts = async () => (await world.all('alerts')).filter(({ id }) => id.startsWith('noClockIn'));
const open = async () => (await alerts()).filter(({ status }) => status === 'open');
const actions = async () =>
  sortBy(
    (await world.all('audit')).filter(({ recordId }) => recordId === `${pattern.id}_${today}`),
    'action',
  );

const plan = async (fields, clientId = 'eleanor') =>
  (
    await world.add([
      ['shiftPlans', { ...world.sample('shiftPlans', clientId), start: '09:00', end: '13:00', ...fields }],
    ])
  )[0];

const changeToday = (terms) =>
  world.add([
    [
      'shiftPlans',
      {
        clientId: 'eleanor',
        patternId: pattern.id,
        startDate: today,
        onlyThisDay: true,
        changed: Object.keys(terms),
        ...terms,
      },
    ],
  ]);

const visitFields = (from, to, clientId = 'eleanor') => ({
  ...world.sample('visits', clientId, at(from)),
  inAt: at(from),
  outAt: to ? at(to) : null,
  status: to ? 'closed' : 'open',
});

const visit = async (...args) => (await world.add([['visits', visitFields(...args)]]))[0];

const edit = ({ id }, changes) =>
  world.transact(async (unit) =>
    commit(unit, {
      entity: 'visits',
      before: await unit.get('visits', id),
      changes,
      actor: world.staff.dana,
      reason: 'Wrong',
    }),
  );

async function sweepAt(time, days) {
  await world.time.pass(at(time, days) - world.time.now());
  await sweepNoClockIns({ ...world.server, now: world.time.now(), stampTime: world.time.now });
}

const closeAsMissed = ({ id, updatedAt }, { missedVisitCodes, ...request } = {}) =>
  inUnit(
    world.server.database,
    { agency: { ...world.server.agency, missedVisitCodes }, now: world.time.now() },
    (unit) =>
      decideReview(unit, world.staff.dana, {
        collection: 'alerts',
        id,
        seenAt: updatedAt,
        decision: 'missed',
        reason: 'She sent Maria away',
        ...request,
      }),
  );

beforeEach(async () => {
  world = await createWorld();
  today = world.today();
  pattern = await plan({ workerId: world.staff.maria.id, weekdays: [1, 2, 3, 4, 5, 6, 7], endDate: null });
});

test('a shift is urgent 15 minutes after its start, once, and again on each later day', async () => {
  await sweepAt('09:14');
  expect(await alerts()).toEqual([]);

  await sweepAt('09:15');

  const [alert] = await open();

  expect(alert).toMatchObject({ flags: ['noClockIn'], clientId: 'eleanor', authorName: 'maria', day: today });
  expect(isUrgentItem(alert)).toBe(true);

  await sweepAt('09:16');
  expect(await alerts()).toEqual([alert]);

  await sweepAt('10:00', 3);
  expect(await open()).toHaveLength(4);
});

test.each([
  ['a punch on time', () => visit('08:55')],
  ['a cancellation', () => changeToday({ cancelled: true })],
  ['a later start', () => changeToday({ start: '11:00' })],
])('%s raises nothing', async (_, happen) => {
  await happen();
  await sweepAt('09:30');

  expect(await alerts()).toEqual([]);
});

test("a moved shift is awaited at its new time, and another client's visit or an earlier one does not serve it", async () => {
  await changeToday({ start: '11:00' });
  await sweepAt('11:14');
  await visit('07:00', '08:00');
  await visit('11:00', null, 'walter');
  await sweepAt('11:15');

  expect(await open()).toMatchObject([{ record: { startAt: at('11:00') } }]);
});

test('a punch that was made offline clears the alert when it arrives, days later', async () => {
  const maria = await world.phoneOf('maria');

  maria.set({ airplane: true });
  await sweepAt('13:00');
  await maria.create('visits', visitFields('09:02', '13:00'));
  await sweepAt('12:00', 2);
  expect(await open()).toHaveLength(3);

  maria.set({ airplane: false });
  await world.time.pass(MINUTE);
  expect((await open()).map(({ day }) => day).sort()).toEqual([addDays(today, 1), addDays(today, 2)]);
});

test.each([
  ['before its shift began', { from: '08:00', to: '08:30' }, ['09:00', '13:00']],
  ['before the shift that it names began', { from: '08:00', to: '08:30', named: true }, ['09:00', '13:00']],
  ['without staying on for her next shift', { from: '09:00', to: '13:00' }, ['13:00']],
  ['after both of her shifts', { from: '09:00', to: '15:00' }, []],
])('a late clock-out shows that a visit ended %s', async (_, { from, to, named }, awaited) => {
  const maria = await world.phoneOf('maria');

  await plan({ workerId: world.staff.maria.id, start: '13:00', end: '15:00' });
  await sweepAt(from);

  const clocked = await maria.create('visits', {
    ...visitFields(from),
    shiftId: named ? `${pattern.id}_${today}` : null,
  });

  await world.time.pass(MINUTE);
  maria.set({ airplane: true });
  await sweepAt(to);
  await maria.edit('visits', clocked, { status: 'closed', outAt: at(to) });
  await sweepAt('16:00');
  expect(await open()).toEqual([]);

  maria.set({ airplane: false });
  await world.time.pass(MINUTE);
  expect((await open()).map(({ record }) => record.startAt).sort()).toEqual(awaited.map((time) => at(time)));
});

test('a night shift is cleared by a punch after midnight', async () => {
  await plan({ start: '23:30', end: '07:00' }, 'walter');
  await sweepAt('00:20', 1);
  expect(await open()).toHaveLength(2);

  await world.add([
    ['visits', { ...world.sample('visits', 'walter'), inAt: at('00:15', 1), outAt: null, status: 'open' }],
  ]);
  expect(await open()).toMatchObject([{ clientId: 'eleanor' }]);
});

test('the alert returns if the visit is removed or corrected to another time', async () => {
  await sweepAt('16:00');

  const clocked = await visit('09:00', '13:00');

  expect(await open()).toEqual([]);
  await edit(clocked, { deleted: true });
  expect(await open()).toHaveLength(1);
  await edit(clocked, { deleted: false });
  expect(await open()).toEqual([]);
  await edit(clocked, correction({ start: at('14:00'), end: at('15:00') }, { userId: 'dana', reason: 'Wrong' }));
  expect(await open()).toHaveLength(1);
});

test.each([
  ['before', '07:00', '08:30'],
  ['after', '14:00', '18:00'],
])('a visit wholly %s its shift clears the alert for as long as a supervisor links it', async (_, from, to) => {
  await sweepAt('19:00');

  const worked = await visit(from, to);
  const [alert] = await open();

  await closeAsMissed(alert);
  await edit(worked, shiftLinkBySupervisor(alert.record));
  expect(await alerts()).toMatchObject([{ status: 'closed', missed: false }]);

  await edit(worked, shiftLinkBySupervisor(null));
  expect(await open()).toMatchObject([{ id: alert.id }]);
});

test('the alert returns when a visit of days before is unlinked', async () => {
  const worked = await visit('09:00', '13:00');

  await sweepAt('10:00', 4);

  const [alert] = await open();

  await edit(worked, shiftLinkBySupervisor(alert.record));
  expect(await open()).toEqual([]);
  await edit(worked, shiftLinkBySupervisor(null));
  expect(await open()).toHaveLength(1);
});

test('a worker cannot link her own visit to a shift', async () => {
  await sweepAt('19:00');

  const maria = await world.phoneOf('maria');
  const link = shiftLinkBySupervisor((await open())[0].record);

  await maria.create('visits', { ...visitFields('07:00', '08:00'), ...link });
  await maria.edit('visits', await maria.create('visits', visitFields('14:00', '18:00')), { shiftId: link.shiftId });
  await world.time.pass(MINUTE);

  expect(maria.unsent()).toMatchObject([{ lastError: 'notAllowed' }, { lastError: 'notAllowed' }]);
  expect(await open()).toHaveLength(1);
});

test('when one of two shifts at once is cancelled, its visit serves the other, until that is undone', async () => {
  const other = await plan({ start: '08:30' });

  await visit('09:00');
  await sweepAt('09:30');
  expect(await open()).toMatchObject([{ record: { patternId: other.id } }]);

  const [before] = await changeToday({ cancelled: true });

  expect(await open()).toEqual([]);

  await world.transact((unit) =>
    commit(unit, { entity: 'shiftPlans', before, changes: { voided: true }, actor: world.staff.dana }),
  );
  expect(await open()).toMatchObject([{ record: { patternId: other.id } }]);
});

test("a stand-in's punch serves only one of two shifts with the same hours", async () => {
  await plan({ workerId: world.staff.james.id });
  await visit('09:00');
  await sweepAt('09:30');

  expect(await open()).toHaveLength(1);
});

test('a clock-out two days late hides no later no-show', async () => {
  await edit(await visit('09:00'), { status: 'closed', outAt: at('10:00', 2) });
  await sweepAt('09:30');
  await sweepAt('11:00', 2);

  expect((await open()).map(({ day }) => day).sort()).toEqual([addDays(today, 1), addDays(today, 2)]);
});

test('the alert follows a shift that is covered, and clears if it is cancelled', async () => {
  await sweepAt('09:15');

  const [{ record, createdAt }] = await open();

  await world.time.pass(5 * MINUTE);
  await world.transact(async (unit) =>
    reassignShift(unit, await readShift(unit, record.id), {
      worker: world.staff.james,
      actor: world.staff.dana,
      commit,
    }),
  );
  expect(await open()).toMatchObject([{ authorName: 'james', createdAt }]);

  await world.time.pass(MINUTE);
  await changeToday({ cancelled: true });
  expect(await open()).toEqual([]);
});

test("a house's shift names the house, and a punch for any resident clears it", async () => {
  const home = world.sample('locations', 'eleanor');

  await changeToday({ cancelled: true });

  const [{ id: locationId }] = await world.add([
    ['locations', { ...home, id: 'room', clientId: 'walter', placeId: home.id }],
  ]);

  await plan({ placeId: home.id, workerId: null });
  await sweepAt('09:15');
  expect(await open()).toMatchObject([
    { clientId: null, userId: null, record: { clientName: houseName(home), clientIds: ['eleanor', 'walter'] } },
  ]);

  await world.add([['visits', { ...visitFields('09:10', null, 'walter'), locationId }]]);
  expect(await open()).toEqual([]);
});

test('the shift of a client who is away needs a reason, but is not urgent', async () => {
  await world.add([
    [
      'holds',
      { clientId: 'eleanor', kind: 'away', startAt: at('07:00'), endAt: at('07:00') + 24 * HOUR, reason: 'Hospital' },
    ],
  ]);
  await sweepAt('09:15');

  const [alert] = await open();

  expect([alert.flags, isUrgentItem(alert)]).toEqual([['clientAway'], false]);
  await expect(closeAsMissed(alert, { decision: 'acknowledge' })).rejects.toThrow('does not fit');
});

test("a missed visit takes a reason and one of the agency's codes, and can be undone", async () => {
  await sweepAt('09:15');

  const [alert] = await open();
  const missedVisitCodes = [REFUSED];

  await expect(closeAsMissed(alert, { reason: '' })).rejects.toThrow('does not fit');
  await expect(closeAsMissed(alert, { missedVisitCodes })).rejects.toThrow('not one of the codes');
  await expect(closeAsMissed(alert, { reasonCode: REFUSED })).rejects.toThrow('not one of the codes');

  const [closed] = (await closeAsMissed(alert, { missedVisitCodes, reasonCode: REFUSED })).alerts;
  const undo = (seenAt) => world.transact((unit) => reopenMissed(unit, world.staff.priya, { id: alert.id, seenAt }));

  expect(closed).toMatchObject({ status: 'closed', missed: true, resolution: { reasonCode: REFUSED } });
  await changeToday({ end: '14:00' });
  expect(await alerts()).toEqual([closed]);

  await expect(undo(alert.updatedAt)).rejects.toThrow('just changed');
  await undo(closed.updatedAt);
  await undo(closed.updatedAt);
  expect(await open()).toMatchObject([{ missed: false, resolution: null, flags: ['noClockIn'] }]);
  expect(await actions()).toMatchObject([
    { action: 'missed', reason: 'She sent Maria away', after: { reasonCode: REFUSED }, subject: { at: at('09:00') } },
    { action: 'reopen', authorName: 'priya' },
  ]);
});

test('a visit that was closed as missed no longer is once its punch arrives', async () => {
  await sweepAt('14:00');
  await closeAsMissed((await open())[0]);
  await visit('09:00', '13:00');

  expect(await alerts()).toMatchObject([{ status: 'closed', missed: false, resolution: null }]);
  expect(await actions()).toMatchObject([{ action: 'missed' }, { action: 'notMissed' }]);
});
