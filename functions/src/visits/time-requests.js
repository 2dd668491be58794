import pick from 'lodash/pick.js';

import { newRecord } from '../../../domain/records/new-record.js';
import { visitIdOf } from '../../../domain/visits/requested-time.js';
import { changesOnApproving } from '../../../domain/visits/time-outcome.js';
import { CHOICE_FIELDS } from '../../../domain/visits/visit-choice.js';
import { isClockedIn } from '../../../domain/visits/visit-span.js';
import { impossibleTimes } from './visits.js';

async function grant(unit, request, { actor, reason, commit }) {
  const { timezone } = unit.agency;
  const id = visitIdOf(request);
  const before = await unit.get('visits', id);
  const corrected = changesOnApproving(before, request, { userId: actor.id, reason, timezone });

  if (!corrected) throw impossibleTimes();

  const author = { id: request.userId, agencyId: request.agencyId, displayName: request.authorName };
  const fields = { ...pick(request, CHOICE_FIELDS, 'clientName', 'day'), ...corrected };
  const changes = before ? corrected : newRecord('visits', fields, { id, author, at: unit.now, timezone });
  // A visit that is still open keeps its revision, so that a clock-out from a phone that has not heard of the approval
  // is no conflict.
  const opId = isClockedIn({ ...before, ...changes }) ? before.rev : undefined;

  await commit(unit, { entity: 'visits', before, changes, actor, reason, opId, seenFlags: request.flags });
}

/**
 * Approves or declines a time request, and returns it with its `decision`. Approval corrects the visit, or creates a
 * visit that was never clocked. A request that is already decided is returned unchanged.
 */
export async function decideTimeRequest(unit, { id }, { decision, actor, reason }, { commit, annotate }) {
  const approve = decision === 'approve';
  const request = await unit.get('timeRequests', id);

  if (request.decision) return request;
  if (approve) await grant(unit, request, { actor, reason: reason || request.reason, commit });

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
