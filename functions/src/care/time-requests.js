import { HttpsError } from 'firebase-functions/https';
import pick from 'lodash/pick.js';

import { correction, spanProblem } from '../../../domain/corrections.js';
import { newRecord } from '../../../domain/new-record.js';
import { visitIdOf } from '../../../domain/requested-time.js';
import { CHOICE_FIELDS } from '../../../domain/visit-choice.js';
import { visitSpan } from '../../../domain/visit-span.js';
import { annotate, commit } from '../records/commit.js';

async function grant(unit, request, { actor, reason }) {
  const { timezone } = unit.agency;
  const id = visitIdOf(request);
  const before = await unit.get('visits', id);
  const span = visitSpan(request);
  const corrected = correction(span, { userId: actor.id, reason });
  const unfit = before && (before.deleted || before.userId !== request.userId || !request.visitId);

  if (unfit || spanProblem(span, { day: (before ?? request).day, timezone }))
    throw new HttpsError('failed-precondition', 'This request no longer fits its visit.', { cause: 'noLongerFits' });

  const author = { id: request.userId, agencyId: request.agencyId, displayName: request.authorName };
  const fields = { ...pick(request, CHOICE_FIELDS, 'clientName', 'day'), ...corrected };
  const changes = before ? corrected : newRecord('visits', fields, { id, author, at: unit.now, timezone });

  await commit(unit, { entity: 'visits', before, changes, actor, reason });
}

// Approval corrects the visit, or makes one that was never clocked. A request is decided once, and is given back decided.
export async function decideTimeRequest(unit, { id }, { actor, approve, reason }) {
  const request = await unit.get('timeRequests', id);

  if (request.decision) return request;
  if (approve) await grant(unit, request, { actor, reason: reason || request.reason });

  return annotate(unit, 'timeRequests', request, {
    decision: {
      approved: approve,
      at: unit.now,
      userId: actor.id,
      authorName: actor.displayName,
      reason: reason || null,
    },
  });
}
