import { isSupervisor } from '../../../domain/records/access.js';
import { ARRIVAL_FLAGS, arrivalFlags } from '../../../domain/records/arrival-flags.js';
import { subjectOf } from '../../../domain/records/record-subject.js';
import { entities } from '../../../domain/records/registry.js';
import { changedFields, sameValue } from '../../../domain/records/revisions.js';
import { careRules } from '../server-rules.js';
import { audit } from './audit.js';
import { tellAuthor } from './decisions.js';
import { keepAlertInStep, saysOtherwise } from './review-items.js';
import { revise } from './revise.js';
import { randomId } from './stored.js';

const gather = (unit, entity, record) => careRules[entity]?.gather?.(unit, record);

function flagsOf(unit, entity, record, gathered) {
  if (record.deleted) return [];

  const rules = careRules[entity];
  const lasting = rules?.isRetracted?.(record)
    ? []
    : (record.flags ?? []).filter((flag) => ARRIVAL_FLAGS.includes(flag));

  return [...lasting, ...(rules?.flags?.(record, gathered, unit) ?? [])];
}

async function putFlagged(unit, entity, record, flags, earlierFlags) {
  const onWrite = careRules[entity]?.onWrite;
  const earlier = onWrite && (await unit.get(entity, record.id));
  const saved = unit.put(entity, flags.length > 0 || record.flags ? { ...record, flags } : record);

  onWrite?.(unit, saved, earlier);
  await keepAlertInStep(unit, entity, saved, earlierFlags);

  return saved;
}

// Works a record's flags out again, with any other fields that the server keeps on it. This is no new revision, so the
// author's next edit still fits.
export async function annotate(unit, entity, record, fields = {}) {
  const noted = { ...record, ...fields };
  const flags = flagsOf(unit, entity, noted, await gather(unit, entity, noted));
  const unchanged = sameValue(flags, record.flags ?? []) && changedFields(record, fields).length === 0;

  return unchanged ? record : putFlagged(unit, entity, noted, flags, record.flags);
}

async function admit(unit, { entity, changes, actor, opId, reason }) {
  const record = { ...changes, rev: opId, firstReceivedAt: unit.now };

  if (entities[entity].writer === 'author') {
    const [client, program] = await Promise.all([
      unit.get('clients', record.clientId),
      record.programId && unit.get('programs', record.programId),
    ]);
    const assigned = isSupervisor(actor) || actor.clientIds.includes(record.clientId);
    const flags = arrivalFlags(entity, record, { client, program, assigned, now: unit.now });

    if (flags.length > 0) record.flags = flags;
    if (actor.id === record.userId) return { record };
  }

  return { record, change: { reason, after: changes } };
}

async function stampAndFlag(unit, { entity, before, record, actor, clockErrorMs = null }) {
  const gathered = await gather(unit, entity, record);
  const stamped = {
    ...record,
    ...careRules[entity]?.stamp?.(record, gathered, { ...unit, actor, before, clockErrorMs }),
  };

  return { stamped, gathered, flags: flagsOf(unit, entity, stamped, gathered) };
}

/** The flags that `record` would have if `actor` stored it in place of `before`. Nothing is written. */
export const flagsIfStored = async (unit, request) => (await stampAndFlag(unit, request)).flags;

/*
 * The one way in which the server writes a revision: it keeps the history, the audit trail, the flags and whatever else
 * follows from it. `before` is null for a new record, and `changes` is then the whole of it. `seenFlags` are those that
 * the supervisor who applies a waiting change has just dealt with, so they raise no second alert.
 */
export async function commit(unit, { opId = randomId(), clockErrorMs = null, seenFlags = [], ...request }) {
  const { entity, before, actor } = request;
  const rules = careRules[entity];
  const { record, change } = await (before ? revise : admit)(unit, { ...request, opId });
  const { stamped, gathered, flags } = await stampAndFlag(unit, { entity, before, record, actor, clockErrorMs });
  // A reaction whose text changes is news, also to a supervisor who has acknowledged the earlier one.
  const oldFlags = (before?.flags ?? []).filter(
    (flag) => !(flags.includes(flag) && saysOtherwise(flag, before, stamped)),
  );
  const saved = await putFlagged(unit, entity, stamped, flags, [...oldFlags, ...seenFlags]);

  if (change) {
    audit(unit, {
      actor,
      action: before ? 'edit' : 'create',
      entity,
      recordId: saved.id,
      recordDay: saved.day,
      clientId: saved.clientId,
      subjectId: entities[entity].writer === 'author' ? saved.userId : null,
      subject: subjectOf(entity, saved),
      ...change,
    });
    if (before) tellAuthor(unit, { entity, before, record: saved, actor, reason: change.reason });
  }

  await rules?.after?.(unit, saved, { before, gathered, annotate });

  return unit.get(entity, saved.id);
}
