import omit from 'lodash/omit.js';

import { dayOf } from '../../../domain/calendar/days.js';
import { nextUpdatedAt } from '../../../domain/records/revisions.js';

/** A record as a Review item carries it: without the lists that grow with every edit. */
export const snapshotOf = (record) => omit(record, 'history', 'pastRevs');

/** A new document for `alerts` or `conflicts`. It carries its record, so that Review can show one that is not on the phone. */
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

/** The conflicts, open or decided, in which one person's changes to a record were set aside. */
export async function setAsideFor(unit, { userId, entity, recordId }) {
  const conflicts = await unit.find('conflicts', [
    ['userId', '==', userId],
    ['recordId', '==', recordId],
  ]);

  return conflicts.filter((conflict) => conflict.changes && conflict.entity === entity);
}
