import { addDays, MINUTE } from '#domain/calendar/days.js';
import { afterLeaving, afterReturning, isStillPresent } from '#domain/groups/stays.js';

import { SERVICE } from './care-work.js';
import { create, edit, pickRecord } from './ledger.js';
import { bySupervisors } from './office-work.js';

const isHers =
  ({ user }) =>
  ({ userId, sync, voided }) =>
    userId === user.id && sync !== 'refused' && !voided;

const pickHers = (turn, entity) => pickRecord(turn, entity, { where: isHers(turn) });

function daysNear({ random, today }) {
  const firstDay = addDays(today(), random.between(-2, 1));

  return { firstDay, lastDay: addDays(firstDay, random.between(0, 5)) };
}

async function tickResident(turn) {
  const visit = await pickHers(turn, 'visits');
  const client = await pickRecord(turn, 'clients');

  if (!visit || !client) return;

  const fields = { ...SERVICE, clientId: client.id, visitId: visit.id, day: visit.day };

  await create(turn, 'attendances', fields, { parentId: visit.id });
}

const authorizing = {
  authorize: (turn) =>
    create(turn, 'authorizations', { ...daysNear(turn.world), authorizationNo: turn.world.random.id() }),

  changeAuthorization: (turn) =>
    edit(turn, 'authorizations', {}, () => turn.world.random.pick([daysNear(turn.world), { deleted: true }])),
};

/** What people record that decides the bill and the pay, apart from the punches. */
export const billingWork = {
  ...bySupervisors(authorizing, tickResident),
  tickResident,

  markStay: (turn) =>
    edit(turn, 'attendances', { where: isHers(turn) }, ({ stays }) => ({
      stays: (isStillPresent(stays) ? afterLeaving : afterReturning)(stays, turn.device.now()),
    })),

  async takeSignature(turn) {
    const entity = turn.world.random.pick(['visits', 'attendances']);
    const parent = await pickHers(turn, entity);

    if (!parent) return;

    const link = entity === 'visits' ? { visitId: parent.id } : { visitId: parent.visitId, attendanceId: parent.id };
    const fields = { ...link, clientId: parent.clientId, day: parent.day, workerId: turn.user.id };

    await create(turn, 'signatures', fields, { parentId: parent.id });
  },

  // It often overlaps her visits and her other entries.
  enterTime(turn) {
    const { random } = turn.world;
    const endAt = turn.device.now();
    const timeType = random.pick(['training', 'meeting', 'travel']);

    return create(turn, 'timeEntries', { timeType, startAt: endAt - random.between(1, 120) * MINUTE, endAt });
  },

  changeTimeEntry: (turn) =>
    edit(turn, 'timeEntries', { where: isHers(turn) }, ({ startAt }) => ({
      startAt: startAt - turn.world.random.between(1, 60 * MINUTE),
    })),

  voidSignatureOrTime: (turn) =>
    edit(turn, turn.world.random.pick(['signatures', 'timeEntries']), { where: isHers(turn) }, () => ({
      voided: true,
      voidReason: turn.world.random.id(),
    })),
};
