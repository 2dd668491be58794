import { dayOf } from '../../../domain/calendar/days.js';
import { datingField } from '../../../domain/records/record-day.js';
import { entities } from '../../../domain/records/registry.js';

/** The records that this one names, its client among them, as [{ entity, id }]. */
export const parentsOf = (entity, record) =>
  Object.entries(entity === 'clients' ? {} : { clientId: 'clients', ...entities[entity].parents })
    .map(([field, parent]) => ({ entity: parent, id: record[field] }))
    .filter(({ id }) => id);

/** Whether a record names a client that exists, and each of its parents belongs to that same client. */
export async function parentsAgree(unit, entity, record) {
  const parents = await Promise.all(parentsOf(entity, record).map((parent) => unit.get(parent.entity, parent.id)));

  return parents.every((parent) => parent?.clientId === record.clientId);
}

/** The day that a record's own times or its parent give it. It keeps the day that it names only where there is neither. */
export async function derivedDay(unit, entity, record) {
  const field = datingField(entity, record);
  const parents = entities[entity].parents?.[field];

  if (parents) return (await unit.get(parents, record[field]))?.day ?? record.day;

  return field ? dayOf(record[field], unit.agency.timezone) : record.day;
}

/** The record with that day, if it is of a dated kind. */
export const withDerivedDay = async (unit, entity, record) =>
  record.day ? { ...record, day: await derivedDay(unit, entity, record) } : record;
