import sortBy from 'lodash/sortBy.js';

import { addDays } from '#domain/calendar/days.js';
import { isSupervisor } from '#domain/records/access.js';
import { changedFields } from '#domain/records/revisions.js';

/**
 * One entry of the ledger, which is the simulation's own account of what each person did and was told.
 *
 * @typedef {object} Save
 * @property {string} entity
 * @property {string} id The record's.
 * @property {string} userId Who saved.
 * @property {object} device
 * @property {object} [original] The copy that she edited. A creation has none.
 * @property {object} [changes] What she meant to change in it.
 * @property {string} [reason]
 * @property {'saved' | 'failed' | 'unknown'} outcome Unknown when the app died before it could say.
 * @property {string} [opId] With `record`, what the phone saved.
 */

export const fieldsOf = ({ original, changes }) => (original ? changedFields(original, changes) : []);

export const revisionsOf = (record) => (record ? [record.rev, ...(record.pastRevs ?? [])] : []);

export const containsSave = (conflict, { opId }) =>
  [conflict.id, ...(conflict.opIds ?? [])].some((id) => id.includes(opId));

async function attempt({ ledger, device, user, world }, entry, save) {
  const row = { ...entry, device, userId: user.id };

  if (entry.original && device.state().sync.push.busy) world.count('edits during a push');

  try {
    const record = await save();

    if (record !== entry.original) ledger.push({ ...row, outcome: 'saved', opId: record.rev, record });
  } catch (error) {
    if (error.code !== 'killed' && error.code !== 'disk-full') throw error;
    ledger.push({ ...row, outcome: error.code === 'killed' ? 'unknown' : 'failed' });
  }
}

export async function pickRecord({ device, world }, entity, { query, where = () => true } = {}) {
  // People often pick from a list that names nobody, and a supervisor's phone then follows the whole agency.
  if (world.random.chance(0.5)) device.show(entity, { from: addDays(world.today(), -1) });

  const records = (await device.read(entity, { ...query, withRefused: true })).filter(where);

  // Usually one of the newest three, so that several people edit the same record.
  return world.random.pick(sortBy(records, 'createdAt', 'id').slice(world.random.chance(0.8) ? -3 : 0));
}

export async function create(turn, entity, given = {}, { withoutSample, ...expectations } = {}) {
  const { device, world } = turn;
  const clientId = given.clientId ?? (await pickRecord(turn, 'clients'))?.id;

  if (!clientId) return;

  const sample = withoutSample ? {} : world.sample(entity, clientId, device.now());
  const fields = { ...sample, ...given, id: world.random.id() };

  // Users record from a client's profile, and opening it makes the phone follow that client.
  device.show('notes', { clientId })();
  await attempt(turn, { entity, id: fields.id, ...expectations }, () => device.create(entity, fields));
}

// `changesTo` gives what the person means to change. `submittedFor` gives what her form sends, where that may differ.
export async function edit(turn, entity, choice, changesTo, submittedFor) {
  const { device, user, world } = turn;
  const original = await pickRecord(turn, entity, choice);

  if (!original) return;

  const changes = changesTo(original);
  const reason = isSupervisor(user) ? world.random.id() : undefined;

  await attempt(turn, { entity, id: original.id, original, changes, reason }, () =>
    device.edit(entity, original, submittedFor?.(original) ?? changes, { reason }),
  );
}
