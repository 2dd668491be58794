import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import union from 'lodash/union.js';

import { dayOf } from '../../../domain/calendar/days.js';
import { nextUpdatedAt, sameValue } from '../../../domain/records/revisions.js';
import { isUrgent } from '../../../domain/review/review.js';

const snapshotOf = (record) => record && omit(record, 'history', 'pastRevs');

// What conflicts and alerts share. Each carries its record, so Review needs no history on the phone.
export function reviewItem(unit, { id, entity, record, ...details }) {
  return {
    id,
    status: 'open',
    entity,
    recordId: record.id,
    record: snapshotOf(record),
    clientId: record.clientId ?? null,
    userId: record.userId ?? null,
    authorName: record.authorName ?? null,
    day: record.day ?? dayOf(record.createdAt, unit.agency.timezone),
    createdAt: unit.now,
    updatedAt: unit.now,
    deleted: false,
    ...details,
  };
}

export const reviseReviewItem = (unit, collection, item, changes) =>
  unit.put(collection, { ...item, ...changes, updatedAt: nextUpdatedAt(item, unit.now) });

/** The changes that one person made to a record and that were set aside, open or decided. */
export async function setAsideFor(unit, { userId, entity, recordId }) {
  const hers = ['userId', '==', userId];
  // A person has few conflicts, so a long push reads them all once rather than make a query for every 30 records.
  const conflicts = await unit.find('conflicts', unit.isBacklog ? [hers] : [hers, ['recordId', '==', recordId]]);

  return conflicts.filter((one) => one.changes && one.entity === entity && one.recordId === recordId);
}

/** Whether two copies of a record say different things under one flag. `reaction` and `injury` are named after their fields. */
export const saysOtherwise = (flag, one, other) => !sameValue(one[flag], other[flag]);

const asProposed = ({ record, changes }) => ({ ...record, ...changes });

/**
 * The `flags` of an open item that is brought up to `next`. Only a supervisor closes an urgent item, so it keeps its urgent
 * flags. Where the record no longer says what raised one, `raisedOn` is the record as it was then.
 */
export function keepingUrgent(item, next) {
  const urgent = (item.flags ?? []).filter(isUrgent);
  const raisedOn = item.raisedOn ?? asProposed(item);
  const altered = urgent.some((flag) => !next.flags.includes(flag) || saysOtherwise(flag, raisedOn, asProposed(next)));

  return { flags: union(urgent, next.flags), raisedOn: altered ? raisedOn : null };
}

// A record that is stored while it is held has its flags on the conflict that holds it, so that it is one item in Review.
async function keepHeldInStep(unit, entity, record) {
  const conflicts = await setAsideFor(unit, { userId: record.userId, entity, recordId: record.id });
  const next = { record: snapshotOf(record), flags: record.flags ?? [] };

  for (const conflict of conflicts.filter(({ status, changes }) => status === 'open' && changes.id))
    reviseReviewItem(unit, 'conflicts', conflict, { ...next, ...keepingUrgent(conflict, next) });
}

/**
 * A record has one alert. A flag that is not among `earlierFlags` opens it, also after an acknowledgement. It closes by itself
 * once the record has no flag, unless it was urgent.
 */
export async function keepAlertInStep(unit, entity, record, earlierFlags = []) {
  const flags = record.flags ?? [];

  if (flags.length === 0 && earlierFlags.length === 0) return;
  if (record.held) return keepHeldInStep(unit, entity, record);

  const id = `${entity}_${record.id}`;
  // A record that has only just arrived has no stored alert, which spares a backlog a read for each.
  const isNew = record.firstReceivedAt === unit.now && earlierFlags.length === 0;
  const alert = isNew ? unit.written('alerts', id) : await unit.get('alerts', id);
  const isOpen = alert?.status === 'open';
  // An alert stays in the phones' bucket for its first day, also when its record moves to another.
  const opened = reviewItem(unit, { id, entity, record, flags, resolution: null, ...pick(alert, 'day') });
  const kept = isOpen ? keepingUrgent(alert, opened) : { flags, raisedOn: null };

  if (flags.some((flag) => !earlierFlags.includes(flag))) {
    reviseReviewItem(unit, 'alerts', alert ?? opened, { ...opened, ...kept });
  } else if (isOpen) {
    const status = kept.flags.length > 0 ? 'open' : 'closed';

    reviseReviewItem(unit, 'alerts', alert, { ...kept, record: opened.record, status });
  }
}
