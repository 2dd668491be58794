import { subjectOf } from '../../../domain/records/record-subject.js';
import { entities } from '../../../domain/records/registry.js';
import { randomId } from './stored.js';

/** Writes a document to `decisions`, by which the phones of the person `userId` learn what `actor` did to her work. */
export function tellWorker(unit, { userId, kind, entity, record, actor, reason, ...details }) {
  unit.put('decisions', {
    id: randomId(),
    kind,
    userId,
    entity,
    subject: subjectOf(entity, record),
    by: { userId: actor.id, authorName: actor.displayName },
    reason: reason || null,
    createdAt: unit.now,
    updatedAt: unit.now,
    deleted: false,
    ...details,
  });
}

function kindOfChange(before, record) {
  if (record.deleted !== before.deleted) return record.deleted ? 'removed' : 'restored';

  return record.voided && !before.voided ? 'voided' : 'corrected';
}

/**
 * Tells a worker that someone else changed a record of hers. If the change comes from a decision on her own Review item
 * (`unit.decidingFor`), closing that item tells her, so she is not told twice.
 */
export function tellAuthor(unit, { entity, before, record, actor, reason }) {
  const { userId } = record;

  if (entities[entity].writer === 'author' && userId !== actor.id && userId !== unit.decidingFor)
    tellWorker(unit, { userId, kind: kindOfChange(before, record), entity, record, actor, reason });
}
