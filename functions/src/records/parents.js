import { dayOf } from '../../../domain/days.js';
import { entities } from '../../../domain/entities.js';
import { datingField } from '../../../domain/record-day.js';

/** Whether a record names a client that exists, and each of its parents belongs to that same client. */
export async function parentsAgree(unit, entity, record) {
  if (!record.clientId || entity === 'clients') return true;

  const named = Object.entries({ clientId: 'clients', ...entities[entity].parents }).filter(([field]) => record[field]);
  const parents = await Promise.all(named.map(([field, collection]) => unit.get(collection, record[field])));

  return parents.every((parent) => parent?.clientId === record.clientId);
}

/** The day that a record's own times or its parent give it. It keeps the day that it names only where there is neither. */
export async function derivedDay(unit, entity, record) {
  const field = datingField(entity, record);
  const parents = entities[entity].parents?.[field];

  if (parents) return (await unit.get(parents, record[field]))?.day ?? record.day;

  return field ? dayOf(record[field], unit.agency.timezone) : record.day;
}
