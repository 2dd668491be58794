import { subjectOf } from '../records/record-subject.js';

/**
 * The Subject of a Review item. A missed dose has no record of its own, so it is named by its order and its slot's time. Days
 * without a bowel movement are named by their client and their `gap`.
 */
export function subjectOfItem({ entity, record, slot, gap }) {
  const subject = subjectOf(entity, record);

  if (gap) return { ...subject, gap };

  return slot ? { ...subject, what: slot.drugName, at: slot.scheduledAt, day: slot.day, slotId: slot.id } : subject;
}
