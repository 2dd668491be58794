import { afterEach, beforeEach, expect, test } from 'vitest';

import { addDays, DAY, HOUR, instantOf, MINUTE } from '#domain/calendar/days.js';
import { openPeriod } from '#domain/payroll/pay-periods.js';
import { statementTotal } from '#domain/payroll/statements.js';
import { correction } from '#domain/visits/corrections.js';
import { closePeriod, reopenPeriod } from '#functions/payroll/close-period.js';
import { exportPeriod } from '#functions/payroll/export-period.js';
import { viewPeriod } from '#functions/payroll/view-period.js';
import { AGENCY_DOCUMENT } from '#functions/records/unit-of-work.js';
import { createRecord, editRecord } from '#src/store/record-thunks.js';
import { csvRows } from '#tests/support/reports.js';

import { clockOut } from './rig/samples.js';
import { createWorld } from './rig/world.js';

// A Sunday, three weeks and two days before the world's today.
const FIRST = '2026-05-17';

let world, maria, dana;

const agency = () => world.server.database.get(AGENCY_DOCUMENT, world.server.agency.id);
const context = () => ({
  ...{ database: world.server.database, agency: agency() },
  ...{ user: world.staff.dana, clock: world.time.now },
});
const at = (days, hours) => instantOf(addDays(FIRST, days), '00:00', agency().timezone) + hours * HOUR;
const settle = () => world.time.pass(10 * MINUTE);
const view = (from = openPeriod(agency()).from) => viewPeriod(context(), { from });
const closeSeen = ({ period, fingerprint }, call = context()) => closePeriod(call, { from: period.from, fingerprint });
const close = async () => closeSeen(await view()).then(settle);
const refusal = (reason) => ({ details: { reason } });
const causes = async () => (await view()).unresolved.flatMap((item) => item.causes);

const reopen = (id = agency().lastPayClose.id) =>
  world.transact((unit) => reopenPeriod(unit, world.staff.dana, { id, reason: 'Too soon', seenExportAt: null }));

async function work(days, from, to, { clientId = 'eleanor', ...fields } = {}) {
  const sample = world.sample('visits', clientId, at(days, from));
  const visit = await maria.dispatch(
    createRecord('visits', { ...sample, day: addDays(FIRST, days), ...clockOut(at(days, to)), ...fields }),
  );

  await settle();

  return visit;
}

async function correct({ id }, start, end) {
  const visit = await world.get('visits', id);
  const changes = correction({ start, end }, { reason: 'Checked', userId: dana.userId });

  await dana.dispatch(editRecord('visits', visit, changes, { reason: 'Checked' }));
  await settle();
}

beforeEach(async () => {
  world = await createWorld();
  await world.transact((unit) =>
    unit.put(AGENCY_DOCUMENT, { ...world.server.agency, updatedAt: 0, payroll: { every: 'week', from: FIRST } }),
  );
  [maria, dana] = [await world.phoneOf('maria'), await world.phoneOf('dana')];
});

afterEach(() => expect(world.server.failures).toEqual([]));

test('a late visit is overtime in its own week, and her phone has the closed figures', async () => {
  for (const day of [1, 2, 3, 4]) await work(day, 8, 17.5);
  await close();
  await work(5, 8, 13);
  await work(8, 8, 12);
  await close();

  const [second] = (await view(addDays(FIRST, 7))).workers;
  const onPhone = await maria.read('payStatements', { userId: maria.userId });

  expect(second.weeks).toMatchObject([{ from: '2026-05-24', regular: 4, overtime: 0 }]);
  expect(second.adjustments).toMatchObject([{ from: FIRST, to: '2026-05-23', regular: 2, overtime: 3 }]);
  expect(onPhone.find(({ from }) => from === FIRST).weeks).toMatchObject([{ regular: 38, overtime: 0 }]);
  expect(statementTotal(onPhone.find(({ from }) => from !== FIRST))).toEqual(statementTotal(second));
  expect(await (await world.phoneOf('james')).read('payStatements', {})).toEqual([]);
});

test('opening a period reads each of its visits once', async () => {
  const { database } = world.server;
  const read = [];

  async function find(agencyId, query) {
    const found = await database.find(agencyId, query);

    if (query.collection === 'visits') read.push(...found.map(({ id }) => id));

    return found;
  }

  await close();

  const { id } = await work(7, 8, 12);
  const { workers } = await viewPeriod({ ...context(), database: { ...database, find } }, openPeriod(agency()));

  expect(workers).toMatchObject([{ weeks: [{ regular: 4 }] }]);
  expect(read).toEqual([id]);
});

test('a worker who has left gets a row for a correction two periods later', async () => {
  const visit = await work(1, 8, 12);

  await close();
  await close();
  await world.changeMember(world.staff.maria, { active: false });
  await correct(visit, at(1, 8), at(1, 10.5));
  await close();

  const { bytes } = await exportPeriod(context(), { id: agency().lastPayClose.id, layout: 'plain' });

  expect(csvRows(bytes)).toMatchObject([
    { Worker: 'maria', Hours: '-1.5', Note: 'Deactivated. Adjusts 2026-05-17 to 2026-05-23: -1.5 regular' },
  ]);
  expect((await view()).workers).toEqual([]);
});

test('figures that changed after she looked are not closed', async () => {
  const seen = await view();

  await work(1, 8, 12);
  await expect(closeSeen(seen)).rejects.toMatchObject(refusal('figuresChanged'));
  expect(await world.all('payPeriods')).toEqual([]);
});

test('a visit that arrives while the period is being closed is paid in the next', async () => {
  const { database, ...call } = context();
  const transact = (...args) => work(1, 8, 12).then(() => database.transact(...args));

  await closeSeen(await view(), { ...call, database: { ...database, transact } });
  expect((await view(FIRST)).workers).toEqual([]);
  expect((await view()).workers).toMatchObject([{ adjustments: [{ regular: 4 }] }]);
});

test('a period that is not over cannot be closed', async () => {
  for (let count = 0; count < 3; count += 1) await close();
  await expect(close()).rejects.toMatchObject(refusal('notEnded'));
});

test('the newest close can be taken back, and leaves her phone', async () => {
  await work(8, 8, 12);
  await close();

  const { id: firstId } = agency().lastPayClose;

  await work(1, 8, 9);
  await close();

  const { id } = agency().lastPayClose;

  await expect(reopen(firstId)).rejects.toMatchObject(refusal('crossed'));
  await reopen().then(settle);
  expect(await maria.read('payStatements', { userId: maria.userId })).toEqual([]);
  expect((await view()).workers).toMatchObject([{ weeks: [{ regular: 4 }], adjustments: [{ regular: 1 }] }]);
  await expect(exportPeriod(context(), { id, layout: 'plain' })).rejects.toMatchObject(refusal('crossed'));
});

test('a period is not reopened by someone who has not seen that its file was made', async () => {
  await close();
  await exportPeriod(context(), { id: agency().lastPayClose.id, layout: 'gusto' });
  await expect(reopen()).rejects.toMatchObject(refusal('crossed'));
});

test('what was left unresolved stays listed in later periods', async () => {
  await work(1, 8, 12, { outAt: null });
  await work(2, 8, 9);

  const second = await world.get('visits', (await work(2, 10, 11, { clientId: 'walter' })).id);

  await world.transact((unit) => unit.put('visits', { ...second, place: { ...second.place, lat: 41 } }));
  expect(await causes()).toEqual(expect.arrayContaining(['missingClockOut', 'travel']));

  for (let count = 0; count < 3; count += 1) await close();
  expect(await causes()).toContain('missingClockOut');
});

test('a change before the first period is pointed out, and paid only where it moves the period’s overtime', async () => {
  await world.transact((unit) =>
    unit.put(AGENCY_DOCUMENT, { ...agency(), payroll: { every: 'week', from: addDays(FIRST, 4) } }),
  );
  for (const day of [0, 1, 2, 4]) await work(day, 8, 18);
  await close();
  await world.time.pass(DAY);
  await work(3, 8, 10);

  const { workers, unresolved } = await view();

  expect(workers).toMatchObject([{ adjustments: [{ from: '2026-05-21', regular: -2, overtime: 2 }] }]);
  expect(unresolved.filter((item) => item.causes.includes('beforeFirstPeriod'))).toMatchObject([{ day: '2026-05-20' }]);
});
