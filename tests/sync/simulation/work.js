import sortBy from 'lodash/sortBy.js';

import { isSupervisor } from '#domain/access.js';
import { correction } from '#domain/corrections.js';
import { HOUR, MINUTE } from '#domain/days.js';
import { visitSpan } from '#domain/visit-span.js';

import { clockOut } from '../rig/samples.js';
import { PROGRAMS } from '../rig/world.js';

const TEXT_FIELD = { notes: 'text', incidents: 'behavior', medAdmins: 'notes' };

// The ledger is the simulation's own account of what each person was told. `outcome` is 'saved', 'failed', or 'unknown' when
// the app died before it could say.
async function attempt({ ledger, device, user, world }, entry, save) {
  const row = { ...entry, device, userId: user.id, asSupervisor: isSupervisor(user) };

  if (entry.original && device.state().sync.push.busy) world.count('edits during a push');

  try {
    const record = await save();

    if (record !== entry.original) ledger.push({ ...row, outcome: 'saved', opId: record.rev, record });
  } catch (error) {
    if (error.code !== 'killed' && error.code !== 'disk-full') throw error;
    ledger.push({ ...row, outcome: error.code === 'killed' ? 'unknown' : 'failed' });
  }
}

async function pickRecord({ device, world }, entity, { query, where = () => true } = {}) {
  const records = (await device.read(entity, query)).filter(where);

  // Mostly the newest few, so that people meet on the same record.
  return world.random.pick(sortBy(records, 'createdAt', 'id').slice(world.random.chance(0.8) ? -3 : 0));
}

async function create(turn, entity, given = {}, expectations = {}) {
  const { device, world } = turn;
  const clientId = given.clientId ?? (await pickRecord(turn, 'clients'))?.id;

  if (!clientId) return;

  const fields = { ...world.sample(entity, clientId, device.now()), ...given, id: world.random.id() };

  // She works from the client's profile, which makes a supervisor's phone follow that client.
  device.show('notes', { clientId });
  await attempt(turn, { entity, id: fields.id, ...expectations }, () => device.create(entity, fields));
}

async function edit(turn, entity, choice, changesTo) {
  const { device, user } = turn;
  const original = await pickRecord(turn, entity, choice);

  if (!original) return;

  const changes = changesTo(original);
  const reason = isSupervisor(user) ? 'Checked with the worker' : undefined;

  await attempt(turn, { entity, id: original.id, original, changes }, () =>
    device.edit(entity, original, changes, { reason }),
  );
}

const editable = ({ user }) => ({ where: (record) => isSupervisor(user) || record.userId === user.id });
const forSupervisor = (action) => (turn) => (isSupervisor(turn.user) ? action(turn) : work.editText(turn));

// Every edit writes a value that occurs nowhere else, so the oracle can follow it.
export const work = {
  record: (turn) =>
    create(turn, turn.world.random.pick(['notes', 'incidents', 'medAdmins', 'medAdmins', 'goalTrials'])),
  recordRare: (turn) => create(turn, turn.world.random.pick(['holds', 'omissions', 'timeRequests'])),
  recordOrphan: (turn) =>
    create(
      turn,
      turn.world.random.pick(['medAdmins', 'goalTrials']),
      { orderId: 'gone', goalId: 'gone' },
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

  async punch(turn) {
    const query = { current: true, userId: turn.user.id };

    if ((await turn.device.read('visits', query)).length === 0) await create(turn, 'visits');
    else await edit(turn, 'visits', { query }, () => clockOut(turn.device.now()));
  },

  editText(turn) {
    const [entity, field] = turn.world.random.pick(Object.entries(TEXT_FIELD));

    return edit(turn, entity, editable(turn), () => ({ [field]: turn.world.random.id() }));
  },

  deleteNote: (turn) => edit(turn, 'notes', editable(turn), () => ({ deleted: true })),

  correctVisit: forSupervisor((turn) =>
    edit(turn, 'visits', {}, (visit) => {
      const start = visitSpan(visit).start - turn.world.random.between(1, MINUTE);

      return correction({ start, end: start + HOUR }, { userId: turn.user.id, reason: turn.world.random.id() });
    }),
  ),

  editClient: forSupervisor(async (turn) => {
    const { random } = turn.world;

    for (let left = random.between(1, 2); left > 0; left -= 1)
      await edit(turn, 'clients', { where: ({ id }) => id === 'walter' }, () =>
        random.pick([{ allergies: [random.id()] }, { firstName: random.id() }]),
      );
  }),

  moveClient: forSupervisor((turn) =>
    edit(turn, 'clients', {}, () => ({ programIds: [turn.world.random.pick(PROGRAMS)] })),
  ),
};
