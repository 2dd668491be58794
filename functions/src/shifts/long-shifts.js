import { shiftLink } from '../../../domain/shifts/my-week.js';
import { latestUsualEnd, LONG_VISIT } from '../../../domain/visits/visit-span.js';
import { readShift } from './read-shifts.js';

/**
 * The fields that correct a new visit's `shiftEndAt`, or null if it needs no check. A late one keeps a long visit out of
 * Review, so the server takes it from the schedule and not from the phone.
 */
export async function checkShiftEnd(unit, visit) {
  if (visit.receivedAt || !visit.shiftEndAt || latestUsualEnd(visit) <= visit.inAt + LONG_VISIT) return null;

  const shift = await readShift(unit, visit.shiftId);
  const isHers = shift?.workerId === visit.userId && !shift.cancelled;

  return { shiftEndAt: (isHers && shiftLink(shift, visit, visit.inAt).shiftEndAt) || null };
}
