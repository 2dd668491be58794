import { entities } from '../../../domain/entities.js';
import { includesOperation } from '../../../domain/revisions.js';
import { judge } from '../../../domain/verdict.js';
import { careRules } from '../care/index.js';
import { annotate, commit } from '../records/commit.js';
import { reviewItem } from '../records/review-items.js';

const conflictIdOf = (user, item) => `${user.id}_${item.opId}`;

// Few items have one. A conflict has its record's day, so one query for the sender's days answers for a whole backlog.
export async function conflictOf(unit, user, item) {
  const { day } = item.record;
  const id = conflictIdOf(user, item);

  if (!day) return unit.get('conflicts', id);

  const ofDay = await unit.find('conflicts', [
    ['userId', '==', user.id],
    ['day', '==', day],
  ]);

  return ofDay.find((conflict) => conflict.id === id);
}

// A record names a client that exists, and each of its parents belongs to that same client.
export async function parentsAgree(unit, entity, record) {
  if (!record.clientId || entity === 'clients') return true;

  const named = Object.entries({ clientId: 'clients', ...entities[entity].parents }).filter(([field]) => record[field]);
  const parents = await Promise.all(named.map(([field, collection]) => unit.get(collection, record[field])));

  return parents.every((parent) => parent?.clientId === record.clientId);
}

// Starts the reads that settling this item will make. The unit remembers their answers.
export async function readAhead(unit, user, item) {
  const { entity, record } = item;
  const [agree] = await Promise.all([parentsAgree(unit, entity, record), unit.get(entity, record.id)]);

  await Promise.all([conflictOf(unit, user, item), agree && careRules[entity]?.gather?.(unit, record)]);
}

async function setAside(unit, { user, item, current, verdict, clockErrorMs }) {
  const { entity, record, opId, reason = null } = item;
  const { status, cause, changes } = verdict;

  unit.put(
    'conflicts',
    reviewItem(unit, {
      id: conflictIdOf(user, item),
      entity,
      record: current ?? record,
      kind: status,
      cause,
      changes,
      reason,
      clockErrorMs,
      userId: user.id,
      authorName: user.displayName,
      userIds: [user.id],
    }),
  );

  if (current) {
    await annotate(
      unit,
      entity,
      current,
      careRules[entity]?.onConflict?.(current, changes, { now: unit.now, clockErrorMs }),
    );
  } else if (entity === 'medAdmins' && (await parentsAgree(unit, entity, record))) {
    // The client has had this dose whatever the supervisor decides, so colleagues must see it on its slot.
    await commit(unit, { entity, before: null, changes: { ...record, held: true }, actor: user, opId });
  }
}

// Decides one well-formed item and writes what follows. Asked again, it gives its first answer and writes nothing.
export async function settleItem(unit, { user, item: sent, clockErrorMs }) {
  const { entity, opId, reason } = sent;
  const earlier = await conflictOf(unit, user, sent);
  const current = await unit.get(entity, sent.record.id);

  if (earlier) return { status: earlier.kind, cause: earlier.cause };
  if (current && includesOperation(current, opId)) return { status: 'applied' };

  // The name on a record is the server's to give.
  const item = { ...sent, record: { ...sent.record, authorName: current?.authorName ?? user.displayName } };
  const bornInThisPush = current?.firstReceivedAt === unit.now;
  const verdict = judge({ item, current, user, now: unit.now, timezone: unit.agency.timezone, bornInThisPush });
  const { status, cause, changes } = verdict;

  if (status === 'refused') return verdict;

  if (status !== 'applied') {
    // An opId that is used again for another day must not overwrite what Review holds under it.
    if (await unit.get('conflicts', conflictIdOf(user, item))) return { status: 'refused', cause: 'malformed' };
    await setAside(unit, { user, item, current, verdict, clockErrorMs });

    return { status, cause };
  }

  if (!current && !(await parentsAgree(unit, entity, item.record)))
    return { status: 'refused', cause: 'unknownParent' };
  if (current && !entities[entity].schema.safeParse({ ...current, ...changes }).success)
    return { status: 'refused', cause: 'malformed' };

  const refusal = await careRules[entity]?.refusal?.(unit, {
    before: current,
    after: { ...current, ...changes },
    user,
  });
  const { updatedAt } = item.record;

  if (refusal) return { status: 'refused', cause: refusal };
  if (changes)
    await commit(unit, { entity, before: current, changes, actor: user, opId, reason, updatedAt, clockErrorMs });

  return { status };
}
