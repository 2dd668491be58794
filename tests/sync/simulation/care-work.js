import { DAY } from '#domain/calendar/days.js';
import { isSupervisor } from '#domain/records/access.js';

import { clockOut } from '../rig/samples.js';
import { create, edit, pickRecord } from './ledger.js';

const TEXT_FIELDS = [
  ['notes', 'text'],
  ['notes', 'category'],
  ['incidents', 'behavior'],
  ['incidents', 'notes'],
  ['medAdmins', 'notes'],
  ['medAdmins', 'reaction'],
];

export const SERVICE = { serviceCode: 'T1019' };

const editable = ({ user }) => ({
  where: (record) => (isSupervisor(user) || record.userId === user.id) && !record.voided && !record.endsHoldId,
});

/** What caregivers do. Every edit writes a value that occurs nowhere else, so that the checks can trace it. */
export const careWork = {
  record: (turn) =>
    create(turn, turn.world.random.pick(['notes', 'incidents', 'medAdmins', 'medAdmins', 'goalTrials'])),
  recordRare: (turn) => create(turn, turn.world.random.pick(['holds', 'omissions', 'timeRequests'])),
  recordOrphan: (turn) =>
    create(
      turn,
      turn.world.random.pick(['medAdmins', 'goalTrials']),
      { orderId: 'gone', slotId: `gone_${turn.world.today()}_08:00`, goalId: 'gone' },
      { orphan: true },
    ),

  async recordChild(turn) {
    const [entity, parents, field] = turn.world.random.pick([
      ['waiverNotes', 'visits', 'visitId'],
      ['addenda', 'medAdmins', 'medAdminId'],
    ]);
    const parent = await pickRecord(turn, parents, {
      where: ({ userId, sync }) => userId === turn.user.id && sync !== 'refused',
    });

    if (parent)
      await create(
        turn,
        entity,
        { clientId: parent.clientId, day: parent.day, [field]: parent.id },
        { parentId: parent.id },
      );
  },

  async punch(turn, choice) {
    const query = { current: true, userId: turn.user.id };

    if ((await turn.device.read('visits', query)).length === 0) await create(turn, 'visits', { ...SERVICE, ...choice });
    else await edit(turn, 'visits', { query }, () => clockOut(turn.device.now()));
  },

  editText(turn) {
    const [entity, field] = turn.world.random.pick(TEXT_FIELDS);

    return edit(turn, entity, editable(turn), () => ({ [field]: turn.world.random.id() }));
  },

  deleteNote: (turn) => edit(turn, 'notes', editable(turn), () => ({ deleted: true })),

  recordUrgent: (turn) =>
    create(
      turn,
      ...turn.world.random.pick([
        ['incidents', { injury: true }],
        ['medAdmins', { reaction: turn.world.random.id() }],
      ]),
    ),

  toggleInjury: (turn) => edit(turn, 'incidents', editable(turn), ({ injury }) => ({ injury: !injury })),

  redateIncident: (turn) =>
    edit(turn, 'incidents', editable(turn), (incident) => {
      const startAt = incident.startAt - turn.world.random.between(1, 9 * DAY);

      return { startAt, endAt: startAt };
    }),

  voidEntry: (turn) =>
    edit(turn, turn.world.random.pick(['medAdmins', 'medAdmins', 'omissions', 'holds']), editable(turn), () => ({
      voided: true,
      voidReason: turn.world.random.id(),
    })),

  async endAbsence(turn) {
    const away = await pickRecord(turn, 'holds', { where: ({ kind, sync }) => kind === 'away' && sync !== 'refused' });

    if (away)
      await create(
        turn,
        'holds',
        { clientId: away.clientId, kind: 'end', endsHoldId: away.id, endAt: null },
        { parentId: away.id },
      );
  },
};
