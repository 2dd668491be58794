import without from 'lodash/without.js';

import { addDays, DAY, dayOf, MINUTE } from '#domain/calendar/days.js';
import { FEW_CLIENTS } from '#domain/records/phone-scope.js';

import { createDevice } from '../rig/device.js';
import { CLIENTS, createWorld, PROGRAMS } from '../rig/world.js';
import { actions, CARE_DECK, SCHEDULE_DECK } from './actions.js';
import { checkBilling } from './check-billing.js';
import { checkFields } from './check-fields.js';
import { checkHours } from './check-hours.js';
import { checkPhone } from './check-phone.js';
import { checkReview } from './check-review.js';
import { checkSaves } from './check-saves.js';
import { checkShifts } from './check-shifts.js';
import { checkDecisions, checkSent, showsRecords } from './check-standing.js';
import { checkWeek } from './check-week.js';
import { mend, mishaps, PEOPLE } from './mishaps.js';
import { addSchedule } from './schedule-work.js';
import { logTransactions } from './server-log.js';

// A little more than the longest wait between two tries at sync.
const TIME_TO_SETTLE = 15 * MINUTE;
const EXPECTED_CRASH = 'A bucket was damaged';

const pause = (random) => random.between(0, random.pick([0, 300, 300, 2000, 2000, 2000, 40_000, 40_000, 7 * MINUTE]));

async function addHistory(world) {
  for (const ago of [50 * DAY, 10 * DAY]) {
    const rows = (clientId) =>
      ['notes', 'medAdmins'].map((entity) => [entity, world.sample(entity, clientId, world.time.now() - ago)]);

    await world.add(Object.keys(CLIENTS).flatMap(rows), ago);
  }
}

// With this many clients in a program, its workers' phones follow only those that they have a reason to.
async function enlargePrograms(world) {
  for (let index = 0; index < FEW_CLIENTS; index += 1) await world.addClient(`other${index}`, PROGRAMS, 500 * DAY);
}

async function takeTurn(turn, name) {
  const { device } = turn;

  try {
    // A kill during a first sign-in or a sign-out leaves no account to open from.
    if (!device.isOpen())
      await device
        .restart()
        .catch((error) => (error.code === 'signed-out' ? device.signIn({ id: device.userId }) : Promise.reject(error)));
    await actions[name]({ ...turn, user: device.state().storage.account.user });
  } catch (error) {
    if (error.code !== 'killed' && error.code !== 'disk-full') throw error;
    if (name === 'mend') mend(device);
  }
}

const refusedOn = (device) => {
  const { items, marks } = device.state().storage.outbox;

  return items.map(({ opId }) => opId).filter((opId) => marks[opId]?.refused);
};

// Damage is found when a screen reads the bucket.
const readEveryBucket = (device) =>
  device.dispatch((dispatch, getState, { records }) => records.catalog().then(records.load));

// Everyone whose work is sealed on this phone comes back for it. Gives what the server refused of theirs.
async function bringAuthorsBack(world, device, facts) {
  const hasWork = ({ id }) =>
    Object.keys(device.disk.contents.databases[`journal-${id}`] ?? {}).some((key) => key.startsWith('item/'));
  const away = Object.values(world.staff).filter((user) => user.id !== device.userId && hasWork(user));
  const refused = refusedOn(device);

  for (const user of away) {
    await device.signIn(user);
    world.count('records sealed until their author returned', device.unsent().length);
    await readEveryBucket(device);
    await world.time.pass(MINUTE);
    refused.push(...refusedOn(device));
    facts.problems.push(...(await problemsOn(world, device, facts)));
  }

  return refused;
}

// Nobody taps "Sync now" here: the phones must catch up by themselves.
async function settle(world, devices) {
  devices.forEach(mend);
  for (const device of devices) if (!device.isOpen()) await device.signIn({ id: device.userId });
  for (const device of devices) await readEveryBucket(device);
  await world.time.pass(TIME_TO_SETTLE);
}

async function checkSettled(world, device, facts) {
  const checks = showsRecords(device) ? [checkPhone, checkSent, checkDecisions, checkHours, checkWeek] : [checkPhone];
  const problems = [];

  for (const check of checks) problems.push(...(await check(world, device, facts)));

  return problems;
}

// Real listeners and triggers do not keep to the simulation's time, so there a phone may pull again before it is judged.
async function problemsOn(world, device, facts, pullsLeft = world.server.now ? 3 : 0) {
  const problems = await checkSettled(world, device, facts);

  if (problems.length === 0 || pullsLeft === 0) return problems;

  await device.syncNow();
  await world.time.pass(MINUTE);

  return problemsOn(world, device, facts, pullsLeft - 1);
}

// One seeded run on three phones. With an even seed, the agency has a schedule and a group home. With every third, its
// programs are large. Gives { problems, counts, trace }.
export async function simulate({ seed, server, steps = 70 }) {
  const world = await createWorld({ seed, server });
  const { random, time } = world;
  const onDuty = without(PEOPLE, random.pick(PEOPLE));
  const devices = onDuty.map(() => createDevice(world));
  const hasSchedule = seed % 2 === 0;
  const problems = [];
  const trace = [];
  let device = devices[0];

  await addHistory(world);
  if (hasSchedule) await addSchedule(world);
  if (seed % 3 === 0) await enlargePrograms(world);

  const first = await world.everything();
  const log = logTransactions(world.server, first);
  const facts = { ledger: [], log, problems, discarded: new Set(), demoted: new Set() };

  for (const [index, name] of onDuty.entries()) await devices[index].signIn(world.staff[name]);
  // Most runs finish the first sync before anything happens. The rest meet their mishaps during it.
  if (random.chance(0.8)) await time.pass(MINUTE);

  for (let step = 0; step < steps; step += 1) {
    const name = random.pick(hasSchedule ? SCHEDULE_DECK : CARE_DECK);
    const known = facts.ledger.length;

    if (random.chance(0.6)) device = random.pick(devices);
    await time.pass(pause(random));
    await takeTurn({ ...facts, world, device, devices }, name);
    if (name in mishaps) world.count(`mishap: ${name}`);

    const saves = facts.ledger.slice(known).map((save) => `${save.entity}/${save.id} ${save.opId ?? save.outcome}`);

    trace.push(
      [time.now() - world.server.start, `phone ${devices.indexOf(device)}`, device.userId, name, ...saves].join(' '),
    );
  }

  await settle(world, devices);

  const refused = [];

  for (const one of devices) problems.push(...(await problemsOn(world, one, facts)));
  for (const one of devices) refused.push(...(await bringAuthorsBack(world, one, facts)));
  await mishaps.sweep({ world });
  if (hasSchedule) await mishaps.sweepShifts({ world });

  const { timezone } = world.server.agency;
  const ending = {
    ...facts,
    refused: new Set(refused),
    server: await world.everything(),
    swept: await world.get('sweeps', 'missedDoses'),
    sweptShifts: await world.get('sweeps', 'noClockIns'),
    first,
    days: { from: addDays(dayOf(world.server.start, timezone), -3), to: addDays(world.today(), 3) },
    timezone,
  };

  problems.push(...checkSaves(world, ending), ...checkFields(ending), ...checkReview(world, ending));
  if (hasSchedule) problems.push(...checkShifts(world, ending), ...checkBilling(world, ending));

  for (const error of [...world.server.failures, ...devices.flatMap(({ crashes }) => crashes)])
    if (error.message !== EXPECTED_CRASH) problems.push(`ERROR: ${error.stack}`);

  return { problems, counts: world.counts, trace };
}
