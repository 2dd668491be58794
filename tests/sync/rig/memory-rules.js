import inRange from 'lodash/inRange.js';

import { CLOCK_TOLERANCE, HOUR } from '#domain/calendar/days.js';
import { isSupervisor, mayRead } from '#domain/records/access.js';
import { entities } from '#domain/records/registry.js';

// What firestore.rules decides about the requests that sync makes. tests/rules checks the real ones.

const WRITABLE = ['notes', 'goalTrials'];

// Rules are not filters: a query passes only if its own conditions prove that every result may be read.
export function mayQuery(user, { collection, where = [] }) {
  if (!entities[collection]) return user.active && isSupervisor(user);

  const proves = ([field, operator, value]) =>
    (operator === 'in' ? value : [value]).every((one) => mayRead(user, collection, { [field]: one }));

  return mayRead(user, collection, {}) || where.some(proves);
}

export function mayWrite(user, { collection, record }, { database, now }) {
  const isOwn = record.userId === user.id && mayRead(user, collection, record);
  const sinceMidnightUtc = (record.at ?? record.createdAt) - Date.parse(record.day);

  if (!WRITABLE.includes(collection) || !isOwn || database.get(collection, record.id)) return false;

  return (
    Object.keys(record).every((field) => field === 'rev' || field in entities[collection].schema.shape) &&
    record.authorName === user.displayName &&
    inRange(sinceMidnightUtc, -14 * HOUR, 36 * HOUR) &&
    Math.max(record.createdAt, record.at ?? 0) <= now + CLOCK_TOLERANCE &&
    database.get('clients', record.clientId)?.archived === false &&
    (!record.goalId || database.get('goals', record.goalId)?.clientId === record.clientId)
  );
}
