import { DAY } from '../../../domain/calendar/days.js';
import { subjectOf } from '../../../domain/records/record-subject.js';
import { entities } from '../../../domain/records/registry.js';
import { isRoutineAcknowledgement } from '../../../domain/standing/standing.js';
import { randomId } from './stored.js';

const ROUTINE_SHOWN_FOR = 35 * DAY;

// Writes a Decision (domain/standing/standing.js) for the phones of the person `userId`.
export function tellWorker(unit, { userId, kind, entity, record, actor, reason, ...details }) {
  const decision = {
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
  };

  if (isRoutineAcknowledgement(decision)) decision.mattersUntil = decision.createdAt + ROUTINE_SHOWN_FOR;
  unit.put('decisions', decision);
}

function kindOfChange(before, record) {
  if (record.deleted !== before.deleted) return record.deleted ? 'removed' : 'restored';

  return record.voided && !before.voided ? 'voided' : 'corrected';
}

// Tells a care record's author that someone else changed it. While Review carries out a decision on one person's item,
// `unit.decidingFor` names her, and Review tells her itself.
export function tellAuthor(unit, { entity, before, record, actor, reason }) {
  const { userId } = record;

  if (entities[entity].writer === 'author' && userId !== actor.id && userId !== unit.decidingFor)
    tellWorker(unit, { userId, kind: kindOfChange(before, record), entity, record, actor, reason });
}
