import { entities } from '../../../domain/records/registry.js';
import { includesOperation } from '../../../domain/records/revisions.js';
import { judge, senderCause } from '../../../domain/records/verdict.js';
import { needsApproval, refused } from '../../../domain/records/verdict-kinds.js';
import { isTooOldFor } from '../../../domain/versions/format.js';
import { commit } from '../records/commit.js';
import { parentsAgree, withDerivedDay } from '../records/parents.js';
import { rulesOf } from '../records/rules.js';
import { hasRoomFor } from '../records/storable.js';
import { conflictIdOf, conflictsOn, hasOperation, hasWaitingParent, waitingCreationOf } from './find-conflicts.js';
import { tellOfLostValues } from './lost-values.js';
import { closeReplaced, joinTurnedDown } from './nothing-to-decide.js';
import { setCreationAside, setEditAside } from './set-aside.js';

// The cause of a new record that needs approval because its parent does, as stored data spells it.
const PARENT_NEEDS_APPROVAL = 'parentHeld';

const answerFor = (conflict) => ({ status: conflict.kind, cause: conflict.cause });

/** Makes the reads that settling this item will need, so that a push can send those of all its items together. */
export async function readAhead(unit, user, item) {
  const { entity, record } = item;
  const [agree] = await Promise.all([parentsAgree(unit, entity, record), unit.get(entity, record.id)]);

  await Promise.all([
    conflictsOn(unit, user, item),
    agree && rulesOf(entity).gather?.(unit, record),
    agree && rulesOf(entity).readAhead?.(unit, record),
    senderCause({ item, user, now: unit.now }) && unit.get('conflicts', conflictIdOf(user.id, item.opId)),
  ]);
}

// A phone could send any `authorName` and `day`, so the server puts its own in their place.
async function withDerived(unit, { user, item, copy }) {
  const record = { ...item.record, authorName: copy?.authorName ?? user.displayName };

  if (!copy && entities[item.entity].needsOldestFormat && isTooOldFor(unit.agency, item.format))
    record.outdatedApp = true;

  return { ...item, record: await withDerivedDay(unit, item.entity, record) };
}

// Why these changes cannot be written, whoever sends them.
async function faultOf(unit, { user, item: { entity }, current }, changes) {
  const after = { ...current, ...changes };

  if (!current && !(await parentsAgree(unit, entity, after))) return 'unknownParent';
  if (current && !entities[entity].schema.safeParse(after).success) return 'malformed';

  return rulesOf(entity).refusal?.(unit, { before: current, after, user });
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

  // A conflict is named after its opId, so an opId that is sent again with another record would overwrite the first one's.
  if (await unit.get('conflicts', conflictIdOf(user.id, item.opId))) return refused('malformed');

  const turnedDown = joinTurnedDown(unit, arrival, { verdict, conflicts });

  if (turnedDown) return answerFor(turnedDown);

  if (current && !waitingCreation) {
    await setEditAside(unit, arrival, { verdict, conflicts });
  } else {
    const shown = entities[item.entity].shownBeforeApproval && (await parentsAgree(unit, item.entity, item.record));
    const fault = shown && (await faultOf(unit, arrival, { ...waitingCreation?.changes, ...changes }));

    if (fault) return refused(fault);
    await setCreationAside(unit, arrival, { verdict, shown });
  }

  return { status, cause };
}

/** Decides one well-formed outbox item and writes what follows. An item that is sent again gets its first answer. */
export async function settleItem(unit, { user, item: sent, clockErrorMs }) {
  const conflicts = await conflictsOn(unit, user, sent);
  const earlier = conflicts.find((conflict) => hasOperation(conflict, sent.opId));
  const current = await unit.get(sent.entity, sent.record.id);

  if (earlier) return answerFor(earlier);
  if (current && includesOperation(current, sent.opId)) return { status: 'applied' };

  const waitingCreation = waitingCreationOf(conflicts, sent, current);
  const item = await withDerived(unit, { user, item: sent, copy: current ?? waitingCreation?.changes });
  const arrival = { item, current, waitingCreation, user, now: unit.now, clockErrorMs, timezone: unit.agency.timezone };
  const verdict = judge(arrival);

  if (verdict.status === 'refused') return verdict;
  if (verdict.status === 'applied' && !current && (await hasWaitingParent(unit, arrival)))
    return setAside(unit, arrival, { verdict: needsApproval(PARENT_NEEDS_APPROVAL, verdict.changes), conflicts });

  return (verdict.status === 'applied' ? apply : setAside)(unit, arrival, { verdict, conflicts });
}
