import omit from 'lodash/omit.js';

import { dayOf } from '../../../domain/days.js';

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
  unit.put(collection, { ...item, ...changes, updatedAt: Math.max(unit.now, item.updatedAt + 1) });

// A record has one alert. A new flag opens it, also after an acknowledgement, and losing every flag closes it.
export async function keepAlertInStep(unit, entity, record, earlierFlags = []) {
  const flags = record.flags ?? [];

  if (flags.length === 0 && earlierFlags.length === 0) return;

  const id = `${entity}_${record.id}`;
  // A record's first revision has no alert yet, unless it already had flags.
  const alert = record.firstReceivedAt === unit.now && earlierFlags.length === 0 ? null : await unit.get('alerts', id);
  const opened = reviewItem(unit, { id, entity, record, flags, resolution: null });

  if (flags.some((flag) => !earlierFlags.includes(flag))) {
    reviseReviewItem(unit, 'alerts', alert ?? opened, opened);
  } else if (alert?.status === 'open') {
    reviseReviewItem(unit, 'alerts', alert, { flags, record: opened.record, status: flags.length ? 'open' : 'closed' });
  }
}
