import pick from 'lodash/pick.js';

import { subjectOf } from '../records/record-subject.js';
import { isNoClockIn } from '../shifts/no-clock-in.js';

/**
 * The Subject of a Review item. A missed dose has no record of its own, so it is named by its order and its slot's time. Days
 * without a bowel movement are named by their client and their `gap`, and a shift without a clock-in by its planned times.
 */
export function subjectOfItem(item) {
  const { entity, record, slot, gap } = item;
  const subject = subjectOf(entity, record);

  if (gap) return { ...subject, gap };
  if (isNoClockIn(item))
    return { ...subject, ...pick(record, 'clientName', 'programId'), at: record.startAt, until: record.endAt };

  return slot ? { ...subject, what: slot.drugName, at: slot.scheduledAt, day: slot.day, slotId: slot.id } : subject;
}
