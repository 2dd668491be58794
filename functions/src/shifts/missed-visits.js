import { HttpsError } from 'firebase-functions/https';

import { settingsOf } from '../../../domain/agency/settings.js';
import { subjectOfItem } from '../../../domain/review/item-subject.js';
import { audit } from '../records/audit.js';
import { reviseReviewItem } from '../records/review-items.js';

// A missed visit is the alert of a shift without a clock-in that a supervisor has closed. It has `missed`, and its `resolution`
// has her reason and its code.

/** Notes in the audit trail that a missed visit no longer counts as one. */
export function auditMissedVisit(unit, alert, { action, actor }) {
  const { entity, recordId, day: recordDay, clientId, userId: subjectId } = alert;

  audit(unit, { actor, action, entity, recordId, recordDay, clientId, subjectId, subject: subjectOfItem(alert) });
}

/** Marks the alert as a missed visit, before Review closes it. An agency that has a list of codes needs one of them. */
export function markMissed(unit, alert, reasonCode) {
  const codes = settingsOf(unit.agency).missedVisitCodes;
  const fits = codes
    ? codes.some(({ code, name }) => code === reasonCode?.code && name === reasonCode.name)
    : !reasonCode;

  if (!fits) throw new HttpsError('failed-precondition', 'That is not one of the codes.', { cause: 'codesChanged' });

  unit.put('alerts', { ...alert, missed: true });
}

/** Returns a missed visit to Review. Gives the server's copy of its alert, also if there was nothing left to undo. */
export async function reopenMissed(unit, actor, { id, seenAt }) {
  const alert = await unit.get('alerts', id);

  if (!alert) throw new HttpsError('not-found', 'There is no such missed visit.');
  if (!alert.missed) return { alerts: [alert] };
  if (alert.updatedAt !== seenAt)
    throw new HttpsError('failed-precondition', 'This has just changed.', { cause: 'changed' });

  auditMissedVisit(unit, alert, { action: 'reopen', actor });

  return { alerts: [reviseReviewItem(unit, 'alerts', alert, { status: 'open', missed: false, resolution: null })] };
}
