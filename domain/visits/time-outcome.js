import omit from 'lodash/omit.js';

import { correction, NO_CORRECTION, spanProblem, wholeMinute } from './corrections.js';
import { punchesOf, punchFields } from './punches.js';
import { requestedChanges, visitIdOf } from './requested-time.js';
import { isClockedIn, isCorrected, visitSpan } from './visit-span.js';

// What a supervisor's decision does to a visit. The server writes these changes, and Review shows their hours beforehand.

// The changes that make a clock-out the visit's paid end. A start that a supervisor corrected is kept, since the
// clock-out says nothing about the start.
function endAtClockOut(visit, outAt, decider) {
  const { start } = visitSpan(visit);
  const keepsStart = wholeMinute(start) !== wholeMinute(visit.inAt) && start < outAt;

  // A punch is never replaced, so a second phone's clock-out counts as a correction.
  if (visit.outAt != null && visit.outAt !== outAt)
    return correction({ start: keepsStart ? start : visit.inAt, end: outAt }, decider);

  return { ...(keepsStart ? { correctedOutAt: null } : NO_CORRECTION), status: 'closed' };
}

function appliedChanges(visit, changes, decider) {
  const punched = punchesOf(visit).flatMap(({ side }) => Object.keys(punchFields(side)));
  const others = omit(changes, punched, 'outsideRadius', 'status', Object.keys(NO_CORRECTION));

  if (changes.deleted) return others;

  if (changes.correctedInAt != null || changes.correctedOutAt != null) {
    const author = {
      userId: changes.correctedBy ?? decider.userId,
      reason: changes.correctionReason ?? decider.reason,
      // An edit has only the fields that it changed, so one without a code kept the visit's.
      reasonCode: 'correctionCode' in changes ? changes.correctionCode : visit.correctionCode,
    };

    return { ...others, ...correction(visitSpan({ ...visit, ...changes }), author), deleted: false };
  }

  if (changes.outAt != null) return { ...others, ...endAtClockOut(visit, changes.outAt, decider), deleted: false };

  return isClockedIn(visit) && changes.status === 'closed' ? { ...others, status: 'closed' } : others;
}

function ifPossible(visit, changes, timezone) {
  const after = { ...visit, ...changes };
  const checked = isCorrected(after) && !after.deleted;

  return checked && spanProblem(visitSpan(after), { day: visit.day, timezone, endOptional: true }) ? null : changes;
}

/**
 * @typedef {object} Decider
 * @property {string} timezone The agency's time zone.
 * @property {string} [userId] The supervisor who decides. A preview has no `userId` or `reason`.
 * @property {string} [reason]
 */

// The changes that applying a set-aside edit makes, or null if its times are no longer possible. New times restore a
// removed visit.
export const changesOnApplying = (visit, changes, decider) =>
  ifPossible(visit, appliedChanges(visit, changes, decider), decider.timezone);

/**
 * The changes that approving a request makes, or null if it cannot be approved. `visit` is absent for a visit that was
 * never clocked.
 */
export function changesOnApproving(visit, request, decider) {
  // A request may not change a colleague's visit. Nor may a request for a new visit overwrite a visit that already has
  // its id.
  if (visit && (visit.userId !== request.userId || visitIdOf(request) === request.id)) return null;

  return ifPossible(visit ?? { day: request.day }, requestedChanges(request, decider), decider.timezone);
}

/**
 * The visit as it will stand after a decision on a Review item about a visit or a time request.
 *
 * @param {object} item
 * @param {'apply' | 'keep' | 'approve' | 'decline'} decision
 * @param {object | undefined} visit The server's copy, removed or not, if there is one.
 * @returns {{ visit?: object, impossible?: true }} No `visit` means that there will be none to pay.
 */
export function timeOutcome({ entity, record, changes }, decision, visit, timezone) {
  const toOutcome = (after) => (after && !after.deleted ? { visit: after } : {});
  const changed = (base, made) => (made ? toOutcome({ ...base, ...made }) : { impossible: true });

  if (decision === 'approve') {
    const { userId, day } = record;

    return changed(visit ?? { id: visitIdOf(record), userId, day }, changesOnApproving(visit, record, { timezone }));
  }

  if (decision !== 'apply' || entity !== 'visits') return toOutcome(visit);

  return visit ? changed(visit, changesOnApplying(visit, changes, { timezone })) : toOutcome(changes);
}
