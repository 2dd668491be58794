import { spanProblem } from './corrections.js';
import { isClockedIn, visitSpan } from './visit-span.js';
import { WHEREABOUTS_FIELDS } from './whereabouts.js';

const PUNCH_FIELD = /^(in|out)(At|Lat|Lng|AccM|Mocked)$/;
const CORRECTION_FIELD = /^correct/;
// What is billed is chosen at the clock-in. A visit under the wrong service is removed and requested again.
const SERVICE_FIELDS = ['programId', 'serviceCode', 'clientName'];
// A worker names her shift at the clock-in. Changing it afterwards could hide that nobody came.
const SHIFT_FIELDS = ['shiftId', 'shiftLinked'];

function correctionRefusal({ user, after, reason, timezone }) {
  if (user.role !== 'supervisor' || after.correctedBy !== user.id || after.status !== 'corrected') return 'notAllowed';
  if (!reason || !after.correctionReason) return 'reasonNeeded';

  return spanProblem(visitSpan(after), { day: after.day, timezone }) && 'malformed';
}

/**
 * Why a write to a visit is refused, or a falsy value if it is allowed. Only corrected times must be in order: a punch
 * from a clock that was set back is stored, and flagged.
 */
export function visitRefusal(request) {
  const { user, before, after, fields } = request;
  const punches = fields.filter((field) => PUNCH_FIELD.test(field));
  const corrects = fields.some((field) => CORRECTION_FIELD.test(field) && (after[field] ?? before?.[field]) != null);
  const setsShift = before ? fields.some((field) => SHIFT_FIELDS.includes(field)) : after.shiftLinked;

  if (setsShift && user.role !== 'supervisor') return 'notAllowed';
  if (!before) return corrects || after.inAt == null || after.status === 'corrected' ? 'notAllowed' : null;

  const ends = isClockedIn(before) && after.status === 'closed';
  const mayPunch = (field) => ends && before.userId === user.id && field.startsWith('out') && before[field] == null;

  if (!punches.every(mayPunch) || fields.some((field) => SERVICE_FIELDS.includes(field))) return 'notAllowed';
  if (fields.includes('shiftEndAt')) return 'notAllowed';
  if (before.userId !== user.id && fields.some((field) => WHEREABOUTS_FIELDS.includes(field))) return 'notAllowed';
  if (corrects) return correctionRefusal(request);

  return ends || after.status === before.status ? null : 'notAllowed';
}
