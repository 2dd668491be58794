import { entities } from '../../../domain/records/registry.js';
import { includesOperation } from '../../../domain/records/revisions.js';
import { judge } from '../../../domain/records/verdict.js';
import { commit } from '../records/commit.js';
import { parentsAgree, withDerivedDay } from '../records/parents.js';
import { setAsideFor } from '../records/review-items.js';
import { hasRoomFor } from '../records/storable.js';
import { careRules } from '../server-rules.js';
import { tellOfLostValues } from './lost-values.js';
import {
  closeReplaced,
  conflictIdOf,
  hasHeldParent,
  holdCreation,
  holdsOperation,
  joinTurnedDown,
  setEditAside,
  waitingCreationOf,
} from './set-aside.js';

const refused = (cause) => ({ status: 'refused', cause });
const answerFor = (conflict) => ({ status: conflict.kind, cause: conflict.cause });

const conflictsOn = (unit, user, { entity, record }) =>
  setAsideFor(unit, { userId: user.id, entity, recordId: record.id });

/** The conflict that holds this item, if it was set aside. */
export const conflictOf = async (unit, user, item) =>
  (await conflictsOn(unit, user, item)).find((conflict) => holdsOperation(conflict, item.opId));

/** Starts the reads that settling this item will make. The unit remembers their answers. */
export async function readAhead(unit, user, item) {
  const { entity, record } = item;
  const [agree] = await Promise.all([parentsAgree(unit, entity, record), unit.get(entity, record.id)]);

  await Promise.all([conflictsOn(unit, user, item), agree && careRules[entity]?.gather?.(unit, record)]);
}

// The author's name and the day are the server's to give.
async function withDerived(unit, { user, item, copy }) {
  const record = { ...item.record, authorName: copy?.authorName ?? user.displayName };

  return { ...item, record: await withDerivedDay(unit, item.entity, record) };
}

// Why these changes cannot be written, whoever sends them.
async function faultOf(unit, { user, item: { entity }, current }, changes) {
  const after = { ...current, ...changes };

  if (!current && !(await parentsAgree(unit, entity, after))) return 'unknownParent';
  if (current && !entities[entity].schema.safeParse(after).success) return 'malformed';

  return careRules[entity]?.refusal?.(unit, { before: current, after, user });
}

async function apply(unit, arrival, { verdict: { changes, superseded }, conflicts }) {
  const { user, item, current, clockErrorMs } = arrival;
  const { entity, opId, reason } = item;
  const { updatedAt } = item.record;
  const fault = await faultOf(unit, arrival, changes);

  if (current?.history && !hasRoomFor(current, { ...changes, ...superseded })) return refused('full');
  if (fault) return refused(fault);

  const saved = await commit(unit, {
    entity,
    before: current,
    changes,
    superseded,
    actor: user,
    opId,
    reason,
    updatedAt,
    clockErrorMs,
  });

  await closeReplaced(unit, conflicts, { changes, saved });
  await tellOfLostValues(unit, arrival, saved);

  return { status: 'applied' };
}

async function setAside(unit, arrival, { verdict, conflicts }) {
  const { user, item, current, waitingCreation } = arrival;
  const { status, cause, changes } = verdict;

  // An opId that is used again for another record must not overwrite what Review holds under it.
  if (await unit.get('conflicts', conflictIdOf(user, item))) return refused('malformed');

  const turnedDown = joinTurnedDown(unit, arrival, { verdict, conflicts });

  if (turnedDown) return answerFor(turnedDown);

  if (current && !waitingCreation) {
    await setEditAside(unit, arrival, { verdict, conflicts });
  } else {
    const shown = entities[item.entity].shownBeforeApproval && (await parentsAgree(unit, item.entity, item.record));
    const fault = shown && (await faultOf(unit, arrival, { ...waitingCreation?.changes, ...changes }));

    if (fault) return refused(fault);
    await holdCreation(unit, arrival, { verdict, shown });
  }

  return { status, cause };
}

/** Decides one well-formed item and writes what follows. Asked again, it gives its first answer and writes nothing. */
export async function settleItem(unit, { user, item: sent, clockErrorMs }) {
  const conflicts = await conflictsOn(unit, user, sent);
  const earlier = conflicts.find((conflict) => holdsOperation(conflict, sent.opId));
  const current = await unit.get(sent.entity, sent.record.id);

  if (earlier) return answerFor(earlier);
  if (current && includesOperation(current, sent.opId)) return { status: 'applied' };

  const waitingCreation = waitingCreationOf(conflicts, sent, current);
  const item = await withDerived(unit, { user, item: sent, copy: current ?? waitingCreation?.changes });
  const arrival = { item, current, waitingCreation, user, now: unit.now, clockErrorMs, timezone: unit.agency.timezone };
  const verdict = judge(arrival);

  if (verdict.status === 'refused') return verdict;
  if (verdict.status === 'applied' && !current && (await hasHeldParent(unit, arrival)))
    return setAside(unit, arrival, { verdict: { ...verdict, status: 'held', cause: 'parentHeld' }, conflicts });

  return (verdict.status === 'applied' ? apply : setAside)(unit, arrival, { verdict, conflicts });
}
