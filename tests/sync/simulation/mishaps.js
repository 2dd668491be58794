import sortBy from 'lodash/sortBy.js';

import { addDays, DAY, dayOf, HOUR, MINUTE } from '#domain/calendar/days.js';
import { decisionsFor } from '#domain/review/review.js';
import { sweepAgency } from '#functions/medications/sweep.js';
import { decideReview } from '#functions/review/decide-review.js';
import { sweepNoClockIns } from '#functions/shifts/no-clock-in-sweep.js';

import { NO_FAULTS } from '../rig/device.js';
import { CLIENTS, PROGRAMS } from '../rig/world.js';

export const PEOPLE = ['maria', 'james', 'dana', 'priya'];

const someone = ({ staff, random }) => staff[random.pick(PEOPLE)];
const fault =
  (choose) =>
  ({ device, world }) =>
    void Object.assign(device.faults, choose(world.random));

export function mend(device) {
  Object.assign(device.faults, NO_FAULTS);
  device.set({ airplane: false, silentNetwork: false, background: false });
}

async function changeSomeone(world, changesTo) {
  const user = await world.get('users', someone(world).id);

  await world.changeMember(user, changesTo(user));

  return user;
}

function sweepCall({ server, time }) {
  const stampTime = server.now ?? time.now;

  return { database: server.database, agency: server.agency, now: stampTime(), stampTime };
}

// What happens to phones and accounts while people work.
export const mishaps = {
  mend: ({ device }) => mend(device),
  airplane: ({ device }) => device.set({ airplane: true }),
  silence: ({ device }) => device.set({ silentNetwork: true }),
  background: ({ device }) => device.set({ background: true }),
  loseAnswers: fault((random) => ({ lostAnswers: random.pick([0.1, 0.6]) })),
  // A function may run for a minute, and an import for two.
  slowCommits: fault((random) => ({ commitLagMs: random.between(1000, 2 * MINUTE) })),
  fillDisk: fault(() => ({ fullDisk: true })),
  killAtWrite: fault((random) => ({ writesUntilKill: random.between(1, 12), lastWriteLands: random.chance(0.5) })),
  restart: ({ device }) => device.restart(),
  changeUser: ({ device, world }) => device.signIn(someone(world)),

  // The round is always on screen or behind it, and asks for yesterday by whatever the clock now says.
  wrongClock({ device, world }) {
    device.set({ clockOffsetMs: world.random.between(-14 * HOUR, 14 * HOUR) });

    const close = device.show('medAdmins', { from: addDays(dayOf(device.now(), world.server.agency.timezone), -1) });

    close();
  },

  // A screen asks for the agency's, a worker's or a client's records, and may be closed before they have come.
  async browse({ device, world }) {
    const { random } = world;
    const party = random.pick([{}, {}, { userId: someone(world).id }, { clientId: random.pick(Object.keys(CLIENTS)) }]);
    const days = { from: addDays(world.today(), -random.between(0, 60)) };
    const entities = ['visits', 'medAdmins', 'incidents', 'timeRequests', 'attendances', 'timeEntries', 'notes'];
    const shown = [...entities.map((entity) => [entity, days]), ['visits', { current: true }]];
    const closers = shown.map(([entity, query]) => device.show(entity, { ...query, ...party }));

    await world.time.pass(random.between(0, 5000));
    closers.forEach((close) => close());
  },

  // Long enough for doses to lock.
  async overnight({ devices, world }) {
    for (const device of devices) device.kill();
    await world.time.pass(25 * HOUR);
  },

  // This phone keeps its unsent work for days, or for so long that its following lapses, and has no signal when it is next opened.
  async daysOffline({ device, devices, world }) {
    device.set({ airplane: true });
    for (const one of devices) one.kill();
    await world.time.pass(world.random.chance(0.2) ? 15 * DAY : world.random.between(2 * DAY, 6 * DAY));
  },

  sweep: ({ world }) => sweepAgency(sweepCall(world)),
  sweepShifts: ({ world }) => sweepNoClockIns(sweepCall(world)),

  // The person has been told what is unsent, and confirms.
  async signOut({ device, world, discarded }) {
    const told = device.unsent().map(({ record }) => record.id);

    for (const { opId, record } of device.state().storage.outbox.items)
      if (told.includes(record.id)) discarded.add(opId);
    await device.signOut();
    await device.signIn(someone(world));
  },

  async damageBucket({ device, world }) {
    const values = device.disk.contents.databases[`records-${device.userId}`] ?? {};
    const key = world.random.pick(Object.keys(values));

    device.kill();
    if (key) values[key] = values[key].slice(8);
    await device.restart();
  },

  reassign: ({ world }) =>
    changeSomeone(world, () => ({ programIds: PROGRAMS.filter(() => world.random.chance(0.6)) })),

  async toggleActive({ world, demoted }) {
    demoted.add((await changeSomeone(world, ({ active }) => ({ active: !active }))).id);
  },

  async toggleRole({ world, demoted }) {
    const { id, role } = await changeSomeone(world, (user) => ({
      role: user.role === 'caregiver' ? 'supervisor' : 'caregiver',
    }));

    if (role === 'supervisor') demoted.add(id);
  },

  async review({ world }) {
    const collection = world.random.pick(['conflicts', 'alerts']);
    const open = (await world.all(collection)).filter(
      (item) => item.status === 'open' && decisionsFor(item).length > 0,
    );
    const item = world.random.pick(sortBy(open, 'id'));

    if (!item) return;

    const { name: decision } = world.random.pick(decisionsFor(item));
    const request = { collection, id: item.id, decision, reason: world.random.id(), seenAt: item.updatedAt };

    await world
      .transact((unit) => decideReview(unit, world.staff.owner, request))
      .catch((error) => error.code === 'failed-precondition' || Promise.reject(error));
  },
};
