import { dayOf } from '../../../domain/calendar/days.js';
import { datingField } from '../../../domain/records/record-day.js';
import { entities } from '../../../domain/records/registry.js';
import { mayName } from './owners.js';

/** The records that this one names, as [{ entity, id }]. Its client is one, but a client's `clientId` is her own id. */
export const parentsOf = (entity, record) =>
  Object.entries(entity === 'clients' ? {} : { clientId: 'clients', ...entities[entity].parents })
    .map(([field, parent]) => ({ entity: parent, id: record[field] }))
    .filter(({ id }) => id);

// Whether `child` names `parent` as one of its row's `sharedParents`.
const shares = (child, parent) =>
  entities[child.entity].sharedParents?.includes(parent.entity) &&
  parentsOf(child.entity, child.record).some(({ entity, id }) => entity === parent.entity && id === parent.id);

/**
 * Whether every record that this one names is stored, and none is another client's or another worker's unless one of the
 * others shares it.
 */
export async function parentsAgree(unit, entity, record) {
  const parents = await Promise.all(
    parentsOf(entity, record).map(async (parent) => ({ ...parent, record: await unit.get(parent.entity, parent.id) })),
  );

  const mayBeNamed = (parent) => mayName({ entity, record }, parent) || parents.some((other) => shares(other, parent));

  return parents.every((parent) => parent.record) && parents.every(mayBeNamed);
}

/** A record's day, by the instant or the parent that dates it. With neither, it is the day that the phone sent. */
export async function derivedDay(unit, entity, record) {
  const field = datingField(entity, record);
  const parentEntity = entities[entity].parents?.[field];

  if (parentEntity) return (await unit.get(parentEntity, record[field]))?.day ?? record.day;

  return field ? dayOf(record[field], unit.agency.timezone) : record.day;
}

/** The record with its `derivedDay`. A kind of record that has no day is left as it is. */
export const withDerivedDay = async (unit, entity, record) =>
  record.day ? { ...record, day: await derivedDay(unit, entity, record) } : record;
