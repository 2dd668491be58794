import pick from 'lodash/pick.js';

import { changedFields } from '#domain/records/revisions.js';
import { overtakenTimes } from '#domain/visits/missed-punches.js';
import { visitIdOf, waitingRequests } from '#domain/visits/requested-time.js';
import { CHOICE_FIELDS } from '#domain/visits/visit-choice.js';
import { readRecords } from '#src/store/queries.js';
import { createRecord } from '#src/store/record-thunks.js';

import { markPunchRequested } from './punch-thunks.js';

// The newest request for a visit is the one that counts, so the replacement is dated after `earlier` even if the clock
// was set back.
const replaceRequest =
  (earlier, fields) =>
  (dispatch, getState, { services }) =>
    dispatch(
      createRecord('timeRequests', {
        ...fields,
        ...(!earlier.visitId && !fields.visitId && { firstRequestId: visitIdOf(earlier) }),
        createdAt: Math.max(services.clock.now(), earlier.createdAt + 1),
      }),
    );

export const withdrawRequest = (request) =>
  replaceRequest(request, {
    ...pick(request, CHOICE_FIELDS, 'clientName', 'day', 'visitId', 'inAt', 'outAt', 'reason'),
    withdrawn: true,
  });

/**
 * Saves a time request in place of `earlier`, if given. With another day or service it is for another visit, so
 * `earlier` is withdrawn.
 */
export const sendRequest = (fields, earlier) => async (dispatch) => {
  const sameVisit =
    earlier && (fields.visitId || changedFields(earlier, pick(fields, CHOICE_FIELDS, 'day')).length === 0);
  const saved = await dispatch(sameVisit ? replaceRequest(earlier, fields) : createRecord('timeRequests', fields));

  if (earlier && !sameVisit) await dispatch(withdrawRequest(earlier));

  return saved;
};

/** The fields by which a request names the visit that it would change. */
export const aboutVisit = (visit) => ({ ...pick(visit, CHOICE_FIELDS, 'clientName', 'day'), visitId: visit.id });

// Home and Clock both show a missed punch, and only one of them may send its request.
const beingRequested = new WeakSet();

/** Puts a failed clock-out in Review if a supervisor has since ended or removed its visit without knowing of it. */
export const requestIfOvertaken = (missed, visit, reason) => async (dispatch) => {
  if (missed.requested) return;

  const { id, userId, day } = visit;
  const requests = await dispatch(readRecords('timeRequests', { userId, from: day, to: day }));
  const waiting = waitingRequests(requests).find((request) => visitIdOf(request) === id);
  const times = overtakenTimes(missed, visit, waiting);

  if (!times || beingRequested.has(missed)) return;
  beingRequested.add(missed);
  await dispatch(sendRequest({ ...aboutVisit(visit), ...times, reason }, waiting));
  await dispatch(markPunchRequested(missed.at));
};
