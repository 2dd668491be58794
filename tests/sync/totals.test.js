import * as logger from 'firebase-functions/logger';
import { act, createElement } from 'react';
import { Provider } from 'react-redux';
import { create } from 'react-test-renderer';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { addDays, DAY, HOUR, instantOf, MINUTE } from '#domain/calendar/days.js';
import { countDoses, doseTotals } from '#domain/medications/dose-totals.js';
import { withStop } from '#domain/orders/order-versions.js';
import { NO_REPEAT } from '#domain/orders/schedule-days.js';
import { isUrgentItem } from '#domain/review/review.js';
import { shardIdOf } from '#domain/totals/stored-totals.js';
import { sweepAgency } from '#functions/medications/sweep.js';
import { countDay, sweepTotals } from '#functions/totals/count-day.js';
import { recountWaiting } from '#functions/totals/recount.js';
import { ServicesContext } from '#src/hooks/use-services.js';
import { useTotals, useTotalsBehindSince, useUncountedKeys } from '#src/totals/use-totals.js';
import { FIRST_VERSION } from '#tests/support/defaults.js';

import { createWorld } from './rig/world.js';

vi.mock('firebase-functions/logger');
vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);

// It is 07:00. Each of the three clients has one dose a day, at 08:00, and yesterday's have just left the round.
let world, call;

beforeEach(async () => {
  world = await createWorld();
  call = { database: world.server.database, agency: world.server.agency, clock: world.time.now };
});

const dose = (clientId, fields) => ({ ...world.sample('medAdmins', clientId), ...fields });
const give = (clientId) => world.add([['medAdmins', dose(clientId)]]);
const waiting = async () => (await world.all('recounts')).length;
const pass = (ms) => act(() => world.time.pass(ms));

function figuresOf(parts, now = world.time.now()) {
  const { due, given } = countDoses(parts, { now, midnight: instantOf(world.today(), '00:00', call.agency.timezone) });

  return `${due} due, ${given} given`;
}

async function partsOnServer() {
  const shards = (await world.all('totals')).filter(({ kind, day }) => kind === 'doses' && day === world.today());

  return new Map(shards.flatMap(({ parts }) => Object.entries(JSON.parse(parts)).filter(([, part]) => part)));
}

const onServer = async () => figuresOf(await partsOnServer());

// A server on which `meanwhile` happens once, just after doses have been read.
function interrupted(meanwhile) {
  let next = meanwhile;

  async function find(agencyId, query) {
    const found = await call.database.find(agencyId, query);
    const now = query.collection === 'medAdmins' && next;

    if (now) {
      next = null;
      await now();
    }

    return found;
  }

  return { ...call, database: { ...call.database, find } };
}

// Shows the dose totals on a phone, and gives the list of all that it has shown in turn.
async function openDashboard(phone, Beside) {
  const shown = [];
  const services = { clock: { now: phone.now, after: () => () => {} }, lifecycle: { subscribe: () => () => {} } };

  function Figures() {
    const { parts, loading, complete } = useTotals('doses');
    const notices = [useTotalsBehindSince() && 'late', ...useUncountedKeys().map((key) => `without ${key}`)];
    const text = [complete ? figuresOf(parts) : 'not downloaded', ...notices].filter(Boolean).join(', ');

    if (!loading && text !== shown.at(-1)) shown.push(text);

    return null;
  }

  const store = phone.store();
  const screen = createElement(
    ServicesContext,
    { value: services },
    createElement(Figures),
    Beside && createElement(Beside),
  );

  await act(async () => create(createElement(Provider, { store }, screen)));
  await pass(1000);

  return shown;
}

test('nothing waits for a recount until a day has been counted, and that count has all that came before', async () => {
  await give('eleanor');
  expect(await waiting()).toBe(0);

  await countDay(call, world.today());
  expect(await onServer()).toBe('2 due, 1 given');
});

test('a push of many doses leaves one recount, and a note leaves none', async () => {
  const maria = await world.phoneOf('maria');

  await countDay(call, world.today());
  await world.add([['notes', world.sample('notes', 'eleanor')]]);
  maria.set({ airplane: true });
  for (const clientId of ['eleanor', 'walter']) await maria.create('medAdmins', dose(clientId));
  maria.set({ airplane: false });
  await maria.syncNow();
  expect(await waiting()).toBe(1);

  await recountWaiting(call);
  expect([await waiting(), await onServer()]).toEqual([0, '1 due, 2 given']);
});

test('a voided dose, a hold and a new client each change the totals', async () => {
  const [dana, [given]] = [await world.phoneOf('dana'), await give('eleanor')];

  await countDay(call, world.today());
  await dana.edit('medAdmins', given, { voided: true, voidReason: 'Wrong client' }, { reason: 'Wrong client' });
  await dana.syncNow();
  await recountWaiting(call);
  expect(await onServer()).toBe('3 due, 0 given');

  await world.add([['holds', { ...world.sample('holds', 'ruth'), endAt: null }]]);
  await recountWaiting(call);
  expect(await onServer()).toBe('2 due, 0 given');

  await world.addClient('mei', ['north'], 0);
  await recountWaiting(call);
  expect(await onServer()).toBe('3 due, 0 given');
});

test("a day's first count does not undo a recount that overtook it", async () => {
  const overtake = () => give('eleanor').then(() => recountWaiting(call));

  await countDay(interrupted(overtake), world.today());
  expect(await onServer()).toBe('2 due, 1 given');
});

test('a part that a recount empties during the first count does not reach a phone as a part', async () => {
  const [visit] = await world.add([['visits', world.sample('visits', 'eleanor')]]);
  const clockOut = () => world.transact((unit) => unit.put('visits', { ...visit, status: 'closed' }));
  let parts;

  await countDay(
    interrupted(() => clockOut().then(() => recountWaiting(call))),
    world.today(),
  );
  await openDashboard(await world.phoneOf('dana'), function OpenVisits() {
    ({ parts } = useTotals('openVisits'));

    return null;
  });
  expect([...parts]).toEqual([]);
});

test("a day's first count reads no shard for a client who has nothing to show", async () => {
  const read = [];
  const transact = (agencyId, work) =>
    call.database.transact(agencyId, (source) =>
      work({ ...source, getAll: (keys) => (read.push(JSON.stringify(keys)), source.getAll(keys)) }),
    );

  await world.transact(async (unit) => unit.put('clients', { ...(await unit.get('clients', 'ruth')), archived: true }));
  await countDay({ ...call, database: { ...call.database, transact } }, world.today());
  expect(read.join()).toContain(`"${shardIdOf('doses', world.today(), 'eleanor')}"`);
  expect(read.join()).not.toContain(`"${shardIdOf('goals', world.today(), 'ruth')}"`);
});

test('a slow recount does not undo a later one, even if that one found nothing to change', async () => {
  await countDay(call, world.today());

  const [given] = await give('eleanor');
  const voidIt = () => world.transact((unit) => unit.put('medAdmins', { ...given, voided: true }));

  await recountWaiting(interrupted(() => voidIt().then(() => recountWaiting(call))));
  expect([await waiting(), await onServer()]).toEqual([0, '3 due, 0 given']);
});

test('the sweep has tomorrow ready before midnight, and a week leaves no more documents than two days', async () => {
  const sweep = () => sweepTotals({ ...call, now: world.time.now() });
  const kept = async () => (await world.get('totals', 'days')).days.map(({ when }) => when.day);
  const first = world.today();

  await world.time.pass(16 * HOUR + 45 * MINUTE);
  await sweep();
  expect(await kept()).toEqual([first, addDays(first, 1)]);

  const documents = (await world.all('totals')).length;

  await world.time.pass(7 * DAY + 8 * HOUR);
  await sweep();
  expect(await kept()).toEqual([world.today()]);
  expect(await world.all('totals')).toHaveLength(documents);
  expect(await onServer()).toBe('3 due, 0 given');
});

test("a supervisor's figures read as not downloaded until today is counted, and then follow a colleague", async () => {
  await countDay(call, addDays(world.today(), 1));

  const shown = await openDashboard(await world.phoneOf('dana'));

  await countDay(call, world.today());
  await pass(2000);
  await give('walter');
  await recountWaiting(call);
  await pass(2000);
  expect(shown).toEqual(['not downloaded', '3 due, 0 given', '2 due, 1 given']);
});

test('her own dose counts at once and only once: offline, after the answer, and after the recount', async () => {
  await countDay(call, world.today());

  const priya = await world.phoneOf('priya');
  const shown = await openDashboard(priya);

  await act(async () => priya.set({ airplane: true }));
  await act(() => priya.create('medAdmins', dose('ruth')));
  await pass(2000);
  expect(shown).toEqual(['3 due, 0 given', '2 due, 1 given']);

  await act(async () => priya.set({ airplane: false }));
  await pass(MINUTE);
  expect(priya.status().pendingCount).toBe(0);
  await recountWaiting(call);
  await pass(2000);
  await give('eleanor');
  await recountWaiting(call);
  await pass(2000);
  expect(shown).toEqual(['3 due, 0 given', '2 due, 1 given', '1 due, 2 given']);
});

test("where her phone lacks a client's doses, her unsent work does not make a given dose due", async () => {
  await give('eleanor');
  await countDay(call, world.today());

  const dana = await world.phoneOf('dana');
  const shown = await openDashboard(dana);

  await act(async () => dana.set({ airplane: true }));
  await act(async () => dana.edit('clients', await world.get('clients', 'eleanor'), { firstName: 'Ellie' }));
  await pass(2000);
  expect(shown).toEqual(['2 due, 1 given']);
});

test('a dose that she gives with no signal to a client whose doses she lacks is no longer due', async () => {
  await countDay(call, world.today());

  const dana = await world.phoneOf('dana');
  const shown = await openDashboard(dana);

  await act(async () => dana.set({ airplane: true }));
  await act(() => dana.create('medAdmins', dose('eleanor')));
  await pass(2000);
  expect(dana.isComplete('medAdmins', { clientId: 'eleanor' })).toBe(false);
  expect(shown).toEqual(['3 due, 0 given', '2 due, 1 given']);
  expect(await openDashboard(dana)).toEqual(['2 due, 1 given']);

  await act(async () => dana.set({ airplane: false }));
  await pass(MINUTE);
  await recountWaiting(call);
  await pass(2000);
  expect(shown).toEqual(['3 due, 0 given', '2 due, 1 given']);
});

test("an order that she stops or adds with no signal shows at once, although she lacks the client's doses", async () => {
  await give('walter');
  await countDay(call, world.today());

  const dana = await world.phoneOf('dana');
  const shown = await openDashboard(dana);
  const order = await world.get('medOrders', dose('eleanor').orderId);

  await act(async () => dana.set({ airplane: true }));
  await act(() => dana.edit('medOrders', order, { versions: withStop(order, world.time.now()) }, { reason: 'Rash' }));
  await pass(2000);
  await act(() => dana.create('medOrders', { ...world.sample('medOrders', 'walter'), id: 'second-order' }));
  await pass(2000);
  expect(dana.isComplete('medAdmins', { clientId: 'eleanor' })).toBe(false);
  expect(shown).toEqual(['2 due, 1 given', '1 due, 1 given', '2 due, 1 given']);

  await act(async () => dana.set({ airplane: false }));
  await pass(MINUTE);
  await recountWaiting(call);
  await pass(2000);
  expect([shown.length, await onServer()]).toEqual([3, '2 due, 1 given']);
});

test('while recounts keep failing, her phone knows that the totals are late', async () => {
  await countDay(call, world.today());

  const shown = await openDashboard(await world.phoneOf('dana'));
  const fail = () => expect(recountWaiting(interrupted(() => Promise.reject(new Error('Down'))))).rejects.toThrow();
  const [{ receivedAt }] = await give('eleanor');

  await fail();
  await pass(3 * MINUTE);
  expect(shown).toEqual(['3 due, 0 given']);

  await fail();
  await pass(2000);
  expect(await world.get('totals', 'days')).toMatchObject({ behindSince: receivedAt });

  await recountWaiting(call);
  await pass(2000);
  expect(shown).toEqual(['3 due, 0 given', '3 due, 0 given, late', '2 due, 1 given']);
});

describe('a client whose count throws', () => {
  function breakCount() {
    const { count } = doseTotals;
    const spy = vi.spyOn(doseTotals, 'count').mockImplementation((records, when) => {
      if (records.clients[0]?.id === 'eleanor') throw new TypeError('Eleanor Vance has no times');

      return count(records, when);
    });
    const repair = () => spy.mockRestore();

    onTestFinished(repair);

    return repair;
  }

  test('is left out by name until she can be counted, while the others go on', async () => {
    await countDay(call, world.today());

    const shown = await openDashboard(await world.phoneOf('dana'));
    const repair = breakCount();

    for (const clientId of ['eleanor', 'walter']) await give(clientId);
    await recountWaiting(call);
    await pass(2000);
    expect([await waiting(), shown.at(-1)]).toEqual([0, '1 due, 1 given, without eleanor']);
    expect(logger.error).toHaveBeenCalledOnce();
    expect(JSON.stringify(logger.error.mock.calls)).not.toMatch(/eleanor|vance/i);

    repair();
    await world.transact(async (unit) => unit.put('clients', await unit.get('clients', 'eleanor')));
    await recountWaiting(call);
    await pass(2000);
    expect(shown.at(-1)).toBe('1 due, 2 given');
  });

  test("stops neither a day's first count nor a phone that has unsent work for her", async () => {
    breakCount();
    await countDay(call, world.today());

    const dana = await world.phoneOf('dana');
    const shown = await openDashboard(dana);

    await act(async () => dana.set({ airplane: true }));
    await act(() => dana.create('medAdmins', dose('eleanor')));
    await pass(2000);
    expect(shown).toEqual(['2 due, 0 given, without eleanor']);
  });
});

test("a phone that synced at six in the evening has the next morning's doses with no signal", async () => {
  await world.time.pass(11 * HOUR);
  await sweepTotals({ ...call, now: world.time.now() });

  const dana = await world.phoneOf('dana');

  dana.set({ airplane: true });
  await world.time.pass(13.5 * HOUR);
  expect(await openDashboard(dana)).toEqual(['3 due, 0 given']);
});

test('after a move to a time zone that is a day behind, no two kept days share their documents', async () => {
  const sweepIn = (timezone) => sweepTotals({ ...call, agency: { ...call.agency, timezone }, now: world.time.now() });
  const day = addDays(world.today(), 2);

  await world.time.pass(instantOf(day, '17:00', 'Pacific/Guam') - world.time.now());
  await sweepIn('Pacific/Guam');
  await sweepIn('Pacific/Honolulu');
  expect((await world.get('totals', 'days')).days.map(({ when }) => [when.day, when.timezone])).toEqual([
    [addDays(day, -1), 'Pacific/Honolulu'],
    [day, 'Pacific/Honolulu'],
  ]);
});

test('a missed monthly dose counts as overdue through the next day, and stays urgent in Review after that', async () => {
  const startDate = addDays(world.today(), 1);
  const monthly = { times: ['12:00'], startDate, monthDay: Number(startDate.slice(8)), everyDays: NO_REPEAT };
  const [order] = await world.add([
    ['medOrders', { clientId: 'eleanor', versions: [{ ...FIRST_VERSION, ...monthly }] }],
  ]);

  async function nextMorning() {
    await world.time.pass(DAY);
    await sweepAgency({ ...world.server, now: world.time.now() });
    await countDay(call, world.today());

    const view = { now: world.time.now(), midnight: instantOf(world.today(), '00:00', call.agency.timezone) };
    const open = (await world.all('alerts')).filter(
      ({ status, recordId }) => status === 'open' && recordId === order.id,
    );

    return { overdue: countDoses(await partsOnServer(), view).overdue, urgent: open.filter(isUrgentItem).length };
  }

  expect([await nextMorning(), await nextMorning(), await nextMorning()]).toEqual([
    { overdue: 0, urgent: 0 },
    { overdue: 1, urgent: 1 },
    { overdue: 0, urgent: 1 },
  ]);
});

test("a caregiver's phone gets no totals", async () => {
  await countDay(call, world.today());

  const stored = await (await world.phoneOf('maria')).stored();

  expect(stored.filter(([entity]) => entity === 'totals')).toEqual([]);
});
