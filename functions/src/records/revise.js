import union from 'lodash/union.js';
import without from 'lodash/without.js';

import { CLOCK_TOLERANCE } from '../../../domain/calendar/days.js';
import { dayAfterEdit } from '../../../domain/records/record-day.js';
import { entities } from '../../../domain/records/registry.js';
import { changedFields, nextUpdatedAt, valuesOf } from '../../../domain/records/revisions.js';
import { rulesOf } from './rules.js';

/** The fields that move a record to another day. Phones store records by day, and `pastDays` tells them where it was. */
export const moveTo = (record, day) => ({ day, pastDays: without(union(record.pastDays, [record.day]), day) });

/**
 * The next revision of `before`, as { record, change }. `change` is for the audit trail, and is absent for an edit that needs
 * no entry there. `updatedAt` is when the edit was made, and `superseded` its values that lost to a later edit.
 */
export function revise(unit, { entity, before, changes, superseded, actor, opId, reason, updatedAt = unit.now }) {
  const { direct, edits, history, movesDay } = entities[entity];
  const fields = without(changedFields(before, changes), 'day');
  const change = { reason: reason ?? null, before: valuesOf(before, fields), after: valuesOf(changes, fields) };
  const record = {
    ...before,
    ...change.after,
    updatedAt: nextUpdatedAt(before, updatedAt),
    rev: opId,
    pastRevs: [...(before.pastRevs ?? []), before.rev],
  };
  const newDay = movesDay && dayAfterEdit(entity, before, record, unit.agency.timezone);
  const routine = actor.id === before.userId && ((direct && !history) || rulesOf(entity).isRoutine?.(before, record));

  if (newDay) Object.assign(record, moveTo(before, newDay));
  // The latest edit wins field by field, so each field needs its own time.
  if (edits === 'latest')
    record.editedAt = { ...before.editedAt, ...Object.fromEntries(fields.map((field) => [field, updatedAt])) };

  if (history && !routine && (fields.length > 0 || superseded)) {
    const entry = { at: unit.now, userId: actor.id, authorName: actor.displayName, ...change };

    if (superseded) entry.superseded = superseded;
    // `at` is when the edit arrived. One that was made offline also says when, or it could seem to come after the record locked.
    if (updatedAt < unit.now - CLOCK_TOLERANCE) entry.madeAt = updatedAt;
    record.history = [...(before.history ?? []), entry];
  }

  return routine || fields.length === 0 ? { record } : { record, change };
}
