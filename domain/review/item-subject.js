import { subjectOf } from '../records/record-subject.js';

/** The Subject of a Review item. A missed dose has no record of its own, so it is named by its order and its slot's time. */
export function subjectOfItem({ entity, record, slot }) {
  const subject = subjectOf(entity, record);

  return slot ? { ...subject, what: slot.drugName, at: slot.scheduledAt, day: slot.day, slotId: slot.id } : subject;
}
