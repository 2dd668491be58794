import { isSupervisor } from '../../../domain/records/access.js';
import { arrivalFlags, isArrivalFlag } from '../../../domain/records/arrival-flags.js';
import { subjectOf } from '../../../domain/records/record-subject.js';
import { entities } from '../../../domain/records/registry.js';
import { changedFields, sameValue } from '../../../domain/records/revisions.js';
import { keepAlertInStep } from './alerts.js';
import { audit } from './audit.js';
import { tellAuthor } from './decisions.js';
import { workerOf } from './owners.js';
import { revise } from './revise.js';
import { rulesOf } from './rules.js';
import { randomId } from './stored.js';

const gather = (unit, entity, record) => rulesOf(entity).gather?.(unit, record);

function flagsOf(unit, entity, record, gathered) {
  if (record.deleted) return [];

  const rules = rulesOf(entity);
  const fromArrival = rules.isRetracted?.(record)
    ? []
    : (record.flags ?? []).filter((flag) => isArrivalFlag(entity, flag));

  return [...fromArrival, ...(rules.flags?.(record, gathered, unit) ?? [])];
}

async function putFlagged(unit, entity, record, flags, earlierFlags) {
  const { onWrite } = rulesOf(entity);
  const earlier = onWrite && (await unit.get(entity, record.id));
  const saved = unit.put(entity, flags.length > 0 || record.flags ? { ...record, flags } : record);

  await onWrite?.(unit, saved, earlier);
  await keepAlertInStep(unit, entity, saved, earlierFlags);

  return saved;
}

/**
 * Works a record's flags out again, and sets any other `fields` that the server keeps on it. It makes no new revision, so the
 * author's next edit is not taken for one that crossed another.
 */
export async function annotate(unit, entity, record, fields = {}) {
  const noted = { ...record, ...fields };
  const flags = flagsOf(unit, entity, noted, await gather(unit, entity, noted));
  const unchanged = sameValue(flags, record.flags ?? []) && changedFields(record, fields).length === 0;

  return unchanged ? record : putFlagged(unit, entity, noted, flags, record.flags);
}

async function flagsOnArrival(unit, entity, record, actor) {
  const { clientId } = record;
  const [client, gathered] = await Promise.all([
    clientId ? unit.get('clients', clientId) : null,
    rulesOf(entity).gatherOnArrival?.(unit, record),
  ]);
  const assigned = !clientId || isSupervisor(actor) || actor.clientIds.includes(clientId);

  return arrivalFlags(entity, record, { ...gathered, client, assigned, now: unit.now });
}

// A new record, in the shape that `revise` gives. A worker's own entry is its own evidence, so it has no `change` to audit.
async function firstRevision(unit, { entity, changes, actor, opId, reason }) {
  const record = { ...changes, rev: opId, firstReceivedAt: unit.now };

  if (entities[entity].writer === 'author') {
    const flags = await flagsOnArrival(unit, entity, record, actor);

    if (flags.length > 0) record.flags = flags;
    if (actor.id === record.userId) return { record };
  }

  return { record, change: { reason, after: changes } };
}

async function stampAndFlag(unit, { entity, before, record, actor, clockErrorMs = null }) {
  const gathered = await gather(unit, entity, record);
  const stamped = {
    ...record,
    ...rulesOf(entity).stamp?.(record, gathered, { ...unit, actor, before, clockErrorMs }),
  };

  return { stamped, gathered, flags: flagsOf(unit, entity, stamped, gathered) };
}

/** The flags that `record` would have if `actor` stored it in place of `before`. Nothing is written. */
export const flagsIfStored = async (unit, request) => (await stampAndFlag(unit, request)).flags;

/**
 * Writes a revision of a record, with its history, its audit entry, its flags and its effects on other records. Every revision
 * that the server makes goes through here.
 *
 * @param {import('./unit-of-work.js').Unit} unit
 * @param {object} request An edit can also have the `updatedAt` and `superseded` that `revise` takes.
 * @param {string} request.entity
 * @param {?object} request.before The server's copy, or null for a new record.
 * @param {object} request.changes The fields to set. For a new record, all of it.
 * @param {object} request.actor The user who makes the change.
 * @param {?string} [request.reason]
 * @param {string} [request.opId] Becomes the record's `rev`.
 * @param {?number} [request.clockErrorMs] How far the sending phone's clock is ahead of the server's.
 * @param {string[]} [request.seenFlags] Flags that a supervisor has just dealt with in Review, which so raise no second alert.
 * @returns {Promise<object>} The record as it will be stored.
 */
export async function commit(unit, { opId = randomId(), clockErrorMs = null, seenFlags = [], ...request }) {
  const { entity, before, actor } = request;
  const rules = rulesOf(entity);
  const { record, change } = await (before ? revise : firstRevision)(unit, { ...request, opId });
  const { stamped, gathered, flags } = await stampAndFlag(unit, { entity, before, record, actor, clockErrorMs });
  const isRaisedAgain = (flag) => flags.includes(flag) && rules.raisesAgain?.(flag, before, stamped);
  const earlierFlags = (before?.flags ?? []).filter((flag) => !isRaisedAgain(flag));
  const saved = await putFlagged(unit, entity, stamped, flags, [...earlierFlags, ...seenFlags]);

  if (change) {
    audit(unit, {
      actor,
      action: before ? 'edit' : 'create',
      entity,
      recordId: saved.id,
      recordDay: saved.day,
      clientId: saved.clientId,
      subjectId: workerOf(entity, saved),
      subject: subjectOf(entity, saved),
      ...change,
    });
    if (before) tellAuthor(unit, { entity, before, record: saved, actor, reason: change.reason });
  }

  await rules.after?.(unit, saved, { before, gathered, actor, reason: request.reason, annotate, commit });

  return unit.get(entity, saved.id);
}
