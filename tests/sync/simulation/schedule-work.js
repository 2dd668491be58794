import { addDays, DAY, MINUTE, timeOf } from '#domain/calendar/days.js';
import { replyTo } from '#domain/shifts/replies.js';
import { changeTo, workerTerms } from '#domain/shifts/shift-changes.js';
import { patternIdOf } from '#domain/shifts/shift-ids.js';
import { shiftLinkBySupervisor } from '#domain/shifts/shift-visits.js';
import { shiftsBetween } from '#domain/shifts/shifts.js';
import { commit } from '#functions/records/commit.js';

import { CLIENTS } from '../rig/world.js';
import { careWork } from './care-work.js';
import { create, edit } from './ledger.js';
import { PEOPLE } from './mishaps.js';
import { bySupervisors } from './office-work.js';

// Eleanor and Walter live here.
const HOUSE = 'eleanor-home';

const anyWorker = ({ random, staff }) => workerTerms(random.chance(0.4) ? null : staff[random.pick(PEOPLE)]);

// Most of a run takes half an hour, so shifts are short and near, to start and end while people act on them.
function timesNear({ random, server }, now) {
  const start = now + random.between(-30, 40) * MINUTE;
  const end = start + random.pick([10, 30, 60, 240, 1200]) * MINUTE;

  return { start: timeOf(start, server.agency.timezone), end: timeOf(end, server.agency.timezone) };
}

/** Moves Walter in with Eleanor, and gives each of them and their house a daily shift and each client an authorization. */
export async function addSchedule(world) {
  const { staff, time } = world;
  const ago = 2 * DAY;
  const pattern = (clientId, more) => [
    'shiftPlans',
    { ...world.sample('shiftPlans', clientId, time.now() - ago), ...timesNear(world, time.now()), ...more },
  ];

  await world.transact(async (unit) => {
    for (const id of ['eleanor', 'walter']) {
      const before = await unit.get('locations', `${id}-home`);
      const changes = { label: `${id}'s room`, placeId: HOUSE };

      await commit(unit, { entity: 'locations', before, changes, actor: staff.owner });
    }
  }, 60 * DAY);
  await world.add(
    [
      pattern('eleanor'),
      pattern('walter', workerTerms(staff.maria)),
      pattern('eleanor', { placeId: HOUSE, ...workerTerms(staff.james) }),
      ...Object.keys(CLIENTS).map((id) => ['authorizations', world.sample('authorizations', id)]),
    ],
    ago,
  );
}

// A shift from yesterday to tomorrow, as this phone shows it, with the plans of its pattern.
async function pickShift({ device, world }, where = () => true) {
  const all = await device.read('shiftPlans', { current: true });
  const days = { from: addDays(world.today(), -1), to: addDays(world.today(), 1) };
  const shift = world.random.pick(shiftsBetween(all, days, world.server.agency.timezone).filter(where));

  return { shift, plans: all.filter((plan) => patternIdOf(plan) === shift?.patternId) };
}

const isToCome = ({ device }, { cancelled, endAt }) => !cancelled && endAt > device.now();
const pickOpenShift = (turn) => pickShift(turn, (shift) => isToCome(turn, shift) && !shift.workerId);
const reply = (turn, { shift }, replyType) => shift && create(turn, 'shiftReplies', replyTo(shift, replyType));

const planning = {
  planShift: (turn) =>
    create(turn, 'shiftPlans', {
      ...timesNear(turn.world, turn.device.now()),
      ...anyWorker(turn.world),
      ...(turn.world.random.chance(0.5) && { endDate: addDays(turn.world.today(), 1) }),
    }),

  // The shift may have ended, as it can have for a phone whose clock is slow.
  async changeShift(turn) {
    const { world, device } = turn;
    const { shift, plans } = await pickShift(turn);
    const terms = world.random.pick([anyWorker(world), timesNear(world, device.now()), { cancelled: true }]);

    if (!shift) return;

    const fields = changeTo(shift, terms, { plans, andLater: world.random.chance(0.3) });

    await create(turn, 'shiftPlans', fields, { parentId: shift.patternId, withoutSample: true });
  },

  undoPlan: (turn) => edit(turn, 'shiftPlans', { where: ({ voided }) => !voided }, () => ({ voided: true })),

  async linkVisit(turn) {
    const { shift } = await pickShift(turn, ({ startAt }) => startAt < turn.device.now());
    const where = ({ clientId, status }) => clientId === shift.clientId && status !== 'open';

    if (shift)
      await edit(turn, 'visits', { where }, (visit) => shiftLinkBySupervisor(visit.shiftLinked ? null : shift));
  },
};

/** What people do with the schedule. */
export const scheduleWork = {
  ...bySupervisors(planning, careWork.punch),

  offer: async (turn) => reply(turn, await pickOpenShift(turn), 'offer'),

  callOut: async (turn) =>
    reply(
      turn,
      await pickShift(turn, (shift) => isToCome(turn, shift) && shift.workerId === turn.user.id),
      'cannotCome',
    ),

  // Everybody whose phone shows this open shift offers to take it, each before she can hear of the others.
  async offerTogether(turn) {
    const { shift } = await pickOpenShift(turn);

    for (const device of shift ? turn.devices : []) {
      if (!device.isOpen()) continue;

      const hers = { ...turn, device, user: device.state().storage.account.user };

      await reply(hers, await pickShift(hers, ({ id, workerId }) => id === shift.id && !workerId), 'offer');
    }
  },

  async clockInForShift(turn) {
    const { shift } = await pickShift(turn, (one) => isToCome(turn, one) && one.day <= turn.world.today());

    await careWork.punch(turn, shift && { clientId: shift.clientId, shiftId: shift.id });
  },
};
