import { afterEach, beforeEach, expect, test } from 'vitest';

import { addDays, HOUR, instantOf, MINUTE } from '#domain/calendar/days.js';
import { entryEffect } from '#domain/pay/entry-effect.js';
import { paidBetween, paidInVisit, payDaysFor } from '#domain/pay/paid-time.js';
import { teamPay } from '#domain/pay/team-pay.js';
import { suggestedTravel, unconfirmedTrips } from '#domain/pay/trips.js';
import { correction } from '#domain/visits/corrections.js';
import { addEntry } from '#functions/pay/add-entry.js';
import { decideReview } from '#functions/review/decide-review.js';
import { timesheet } from '#functions/visits/reports/timesheet.js';
import { createRecord, editRecord } from '#src/store/record-thunks.js';
import { csvRows } from '#tests/support/reports.js';

import { reportContext } from './rig/hours.js';
import { clockOut } from './rig/samples.js';
import { createWorld } from './rig/world.js';

let world, maria, dana, period;

// An instant, in hours after the start of the period.
const at = (hours) => instantOf(period.from, '00:00', world.server.agency.timezone) + hours * HOUR;
const times = (from, to) => ({ startAt: at(from), endAt: at(to) });
const settle = () => world.time.pass(5 * MINUTE);
const add = (fields, phone = maria) => phone.dispatch(createRecord('timeEntries', { day: period.from, ...fields }));
const openAlerts = async () =>
  (await world.all('alerts')).filter(({ status, entity }) => status === 'open' && entity === 'timeEntries');
const openFlags = async () => (await openAlerts()).flatMap(({ flags }) => flags);
const sheet = async () => csvRows((await timesheet(reportContext(world, period))).bytes);

const work = (clientId, from, to, fields) =>
  maria.dispatch(
    createRecord('visits', {
      ...world.sample('visits', clientId, at(from)),
      day: period.from,
      ...clockOut(at(to)),
      ...fields,
    }),
  );

async function recordsOn(phone) {
  const query = { userId: maria.userId, ...payDaysFor(period) };

  return { visits: await phone.read('visits', query), entries: await phone.read('timeEntries', query) };
}

const paidOn = async (phone) => paidBetween(teamPay(await recordsOn(phone), world.server.agency.timezone).days, period);

async function change(phone, entity, { id }, changes) {
  await phone.dispatch(editRecord(entity, await world.get(entity, id), changes, { reason: 'Checked' }));
  await settle();
}

const addForMaria = (id, fields) =>
  world.transact((unit) => addEntry(unit, world.staff.dana, { id, userId: maria.userId, fields }));

async function acknowledge() {
  const [{ id, updatedAt: seenAt }] = await openAlerts();

  await world.transact((unit) =>
    decideReview(unit, world.staff.dana, { collection: 'alerts', id, decision: 'acknowledge', seenAt }),
  );
}

async function confirmedTrip() {
  await work('eleanor', 8, 10);
  await work('walter', 10.5, 12, { inLat: 40.1 });

  const [trip] = unconfirmedTrips(await recordsOn(maria), world.server.agency.timezone);

  return add({ ...suggestedTravel(trip, []), miles: 9 });
}

beforeEach(async () => {
  world = await createWorld();
  maria = await world.phoneOf('maria');
  dana = await world.phoneOf('dana');
  for (const entity of ['visits', 'timeEntries']) dana.show(entity, { userId: maria.userId });
  period = { from: addDays(world.today(), -3), to: addDays(world.today(), -2) };
});

afterEach(() => expect([...maria.crashes, ...dana.crashes, ...world.server.failures]).toEqual([]));

test('travel confirmed offline is paid the same on her phone, a supervisor’s and the timesheet', async () => {
  maria.controls.set({ airplane: true });
  await confirmedTrip();
  expect(await paidOn(maria)).toMatchObject({ ms: 4 * HOUR, travel: 30 * MINUTE, travelMiles: 9 });
  expect(await world.all('timeEntries')).toEqual([]);

  maria.controls.set({ airplane: false });
  await settle();
  expect(await paidOn(dana)).toEqual(await paidOn(maria));
  expect(await openFlags()).toEqual([]);
  expect((await sheet())[3]).toMatchObject({
    Row: 'Day',
    Hours: '4.00',
    Note: 'Includes: 0.50 hours of travel. Miles: 9 between clients',
  });
});

test('travel to a visit that is removed stays paid, and is in Review until the visit is restored', async () => {
  const { visitId: id } = await confirmedTrip();

  await settle();
  await change(dana, 'visits', { id }, { deleted: true });
  expect(await openFlags()).toEqual(['noVisit']);
  expect((await paidOn(maria)).ms).toBe(2.5 * HOUR);
  await change(dana, 'visits', { id }, { deleted: false });
  expect(await openFlags()).toEqual([]);
});

test('an unusual entry is paid and unresolved, and returns to Review when she changes what was seen or corrected', async () => {
  const meeting = await add({ timeType: 'meeting', ...times(9, 13) });

  await settle();
  expect(await sheet()).toMatchObject([
    { Row: 'Agency total', Hours: '4.00', 'Unresolved visits': '1' },
    ...[{}, {}, {}],
    { Row: 'Unresolved', Note: expect.stringMatching(/^Unusually long\. Counted: Meeting, /) },
  ]);
  await acknowledge();
  await change(maria, 'timeEntries', meeting, { notes: 'Staff meeting' });
  expect(await openFlags()).toEqual([]);
  await change(maria, 'timeEntries', meeting, times(9, 15));
  expect(await openFlags()).toEqual(['longEntry']);

  await change(dana, 'timeEntries', meeting, times(9, 10));
  expect(await openFlags()).toEqual([]);
  expect((await paidOn(maria)).ms).toBe(HOUR);
  await change(maria, 'timeEntries', meeting, times(9, 11));
  expect(await openFlags()).toEqual(['changedAgain']);

  await change(dana, 'timeEntries', meeting, { voided: true, voidReason: 'Not held' });
  expect(await openFlags()).toEqual([]);
  expect(await sheet()).toMatchObject([{ Hours: '0.00' }]);
});

test('a night’s sleep is filed with its visit, and is paid after all if the visit is corrected to under 24 hours', async () => {
  const visit = await work('eleanor', 8, 32);
  const night = { timeType: 'sleep', visitId: visit.id, sleepAgreed: true, interruptions: [times(26, 26.75)] };
  const sleep = await add({ ...night, ...times(22, 30) });
  const effect = async () =>
    entryEffect(await world.get('timeEntries', sleep.id), await recordsOn(maria), world.server.agency.timezone);

  await settle();
  expect((await sheet())[0]).toMatchObject({ Hours: '16.75' });
  expect(paidInVisit(visit, [sleep], world.server.agency.timezone)).toMatchObject({
    ms: 16.75 * HOUR,
    sleep: 7.25 * HOUR,
  });
  await change(maria, 'timeEntries', sleep, times(24, 32));
  expect(await world.get('timeEntries', sleep.id)).toMatchObject({ day: visit.day, startAt: at(24) });
  expect(await effect()).toMatchObject({ ms: -7.25 * HOUR });

  await change(
    dana,
    'visits',
    visit,
    correction({ start: at(9), end: at(32) }, { userId: dana.userId, reason: 'Late' }),
  );
  expect((await sheet())[0]).toMatchObject({ Hours: '23.00' });
  expect(await effect()).toMatchObject({ ms: 0, cause: 'shortVisit' });
});

test('daily thresholds reach the timesheet, whose overtime column includes double time', async () => {
  const context = reportContext(world, period);
  const overtimeRules = [{ from: period.from, dailyAfter: 8, doubleAfter: 12 }];

  await work('eleanor', 6, 18);
  await add({ timeType: 'training', ...times(17, 20) });
  await settle();

  expect(
    csvRows((await timesheet({ ...context, agency: { ...context.agency, overtimeRules } })).bytes)[1],
  ).toMatchObject({
    ...{ Hours: '14.00', 'Regular hours': '8.00', 'Hours over 40': '6.00' },
    Note: 'Includes: 2.00 hours of training, 2.00 hours at double time',
  });
});

test('a supervisor’s entry for a worker is paid once, is not late, and goes to Review if the worker changes it', async () => {
  period = { from: addDays(period.from, -10), to: addDays(period.from, -10) };

  const training = { timeType: 'training', ...times(9, 11), notes: 'CPR' };

  await addForMaria('cpr', training);
  await addForMaria('cpr', training);
  await settle();
  expect((await recordsOn(maria)).entries).toMatchObject([
    { day: period.from, authorName: 'maria', enteredBy: 'dana' },
  ]);
  expect((await paidOn(maria)).ms).toBe(2 * HOUR);
  expect(await world.all('decisions')).toMatchObject([{ kind: 'added', userId: maria.userId }]);
  expect(await openFlags()).toEqual([]);
  expect((await world.all('audit')).filter(({ recordId }) => recordId === 'cpr')).toMatchObject([
    { action: 'create', userId: dana.userId, subjectId: maria.userId },
  ]);

  await change(maria, 'timeEntries', { id: 'cpr' }, times(9, 12));
  expect(await openFlags()).toEqual(['lateEntry', 'changedAgain']);
});

test('a supervisor does not replace an answer for a trip, nor enter time that is to come or makes no sense', async () => {
  const { visitId } = await confirmedTrip();
  const refusal = (reason) => ({ details: { reason } });

  await settle();
  await expect(addForMaria('a', { timeType: 'travel', visitId, ...times(10, 10.5) })).rejects.toMatchObject(
    refusal('answered'),
  );
  await expect(addForMaria('b', { timeType: 'meeting', ...times(240, 241) })).rejects.toMatchObject(refusal('future'));
  await expect(addForMaria('c', { timeType: 'meeting', ...times(9, 8) })).rejects.toMatchObject({
    code: 'invalid-argument',
  });
  expect(await world.all('timeEntries')).toHaveLength(1);
});

test.for([
  ['her own 24-hour shift', 'maria', '08:00', []],
  ['a shorter shift', 'maria', '16:00', ['openTooLong']],
  ['a colleague’s shift', 'james', '08:00', ['openTooLong']],
])('a 24-hour visit that claims %s', async ([, worker, end, flags]) => {
  const day = addDays(world.today(), 1);
  const terms = { workerId: world.staff[worker].id, startDate: day, endDate: null, weekdays: [1, 2, 3, 4, 5, 6, 7] };
  const [plan] = await world.add([
    ['shiftPlans', { ...world.sample('shiftPlans', 'eleanor'), ...terms, start: '08:00', end }],
  ]);

  period = { from: day, to: day };
  await world.time.pass(at(33) - world.time.now());

  const { id } = await work('eleanor', 8, 32, { shiftId: `${plan.id}_${day}`, shiftEndAt: at(32), createdAt: at(8) });

  await settle();
  expect((await world.get('visits', id)).flags ?? []).toEqual(flags);
});

test('a colleague neither gets her entries nor hangs one on her visit', async () => {
  const james = await world.phoneOf('james');
  const { visitId } = await confirmedTrip();

  await settle();
  await add({ timeType: 'clientMiles', visitId, startAt: at(11), miles: 5 }, james);
  await settle();
  expect(await world.all('timeEntries')).toMatchObject([{ userId: maria.userId }]);
  expect((await recordsOn(james)).entries).toEqual([]);
});
