import { dayOf } from '../calendar/days.js';
import { entities } from './registry.js';

/** The field that dates this record: an instant, or the id of a parent whose day it takes. */
export const datingField = (entity, record) => entities[entity].datedBy?.find((field) => record[field] != null);

/** The day to which an edit takes a record by changing the instant that dates it, or null if it stays on its day. */
export function dayAfterEdit(entity, before, after, timezone) {
  const field = datingField(entity, after);
  const day = field && after[field] !== before[field] ? dayOf(after[field], timezone) : before.day;

  return day === before.day ? null : day;
}
