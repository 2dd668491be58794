import pick from 'lodash/pick.js';
import union from 'lodash/union.js';

import { NEEDS_APPROVAL } from '../../../domain/records/verdict-kinds.js';
import { reviewItem, reviseReviewItem, setAsideFor, snapshotOf } from './review-items.js';
import { rulesOf, sharedRules } from './rules.js';

const asProposed = ({ record, changes }) => ({ ...record, ...changes });

/**
 * The `flags` and `raisedOn` of an open Review item that is being replaced by `next`. Only a supervisor closes an urgent item,
 * so it keeps its urgent flags whatever its author edits. If an edit has taken back or reworded what raised one, `raisedOn` is
 * the record as it first was, for the supervisor to compare.
 */
export function keepingUrgent(item, next) {
  const { raisesAgain } = rulesOf(item.entity);
  const urgent = (item.flags ?? []).filter(sharedRules.isUrgent);
  const raisedOn = item.raisedOn ?? asProposed(item);
  const altered = urgent.some((flag) => !next.flags.includes(flag) || raisesAgain?.(flag, raisedOn, asProposed(next)));

  return { flags: union(urgent, next.flags), raisedOn: altered ? raisedOn : null };
}

// A new record that is stored before its approval is already in Review as a conflict, so its flags go there and not on an alert.
async function flagWaitingCreation(unit, entity, record) {
  const conflicts = await setAsideFor(unit, { userId: record.userId, entity, recordId: record.id });
  const next = { record: snapshotOf(record), flags: record.flags ?? [] };

  for (const conflict of conflicts.filter(({ status, changes }) => status === 'open' && changes.id))
    reviseReviewItem(unit, 'conflicts', conflict, { ...next, ...keepingUrgent(conflict, next) });
}

/**
 * Brings a record's one alert up to date with its flags. A flag that is not among `earlierFlags` opens the alert, even if a
 * supervisor had acknowledged it. The alert closes by itself once the record has no flag, unless it was urgent.
 */
export async function keepAlertInStep(unit, entity, record, earlierFlags = []) {
  const flags = record.flags ?? [];

  if (flags.length === 0 && earlierFlags.length === 0) return;
  if (record[NEEDS_APPROVAL]) return flagWaitingCreation(unit, entity, record);

  const id = `${entity}_${record.id}`;
  // A record that arrived in this transaction has no stored alert. Looking for one would make a long push wait for Firestore
  // once for each flagged record, and all the work of a former assignee is flagged.
  const isNew = record.firstReceivedAt === unit.now && earlierFlags.length === 0;
  const alert = isNew ? unit.written('alerts', id) : await unit.get('alerts', id);
  const isOpen = alert?.status === 'open';
  // Phones store an alert under its `day`, so it keeps its first one when its record moves to another.
  const opened = reviewItem(unit, { id, entity, record, flags, resolution: null, ...pick(alert, 'day') });
  const kept = isOpen ? keepingUrgent(alert, opened) : { flags, raisedOn: null };

  if (flags.some((flag) => !earlierFlags.includes(flag))) {
    reviseReviewItem(unit, 'alerts', alert ?? opened, { ...opened, ...kept });
  } else if (isOpen) {
    const status = kept.flags.length > 0 ? 'open' : 'closed';

    reviseReviewItem(unit, 'alerts', alert, { ...kept, record: opened.record, status });
  }
}
