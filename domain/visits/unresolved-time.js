import sortBy from 'lodash/sortBy.js';

import { dayOf } from '../calendar/days.js';
import { visitIdOf, waitingRequests } from './requested-time.js';
import { changesOnApplying } from './time-outcome.js';
import { isClockedIn, lacksEnd, latestUsualEnd, needsTimes, visitSpan } from './visit-span.js';

// The flags that put a visit's length in doubt until a supervisor has seen them.
const TIME_DOUBTS = ['overlap', 'openTooLong', 'wrongClock', 'futureTime', 'selfCorrected', 'latePunch'];

function couldTouch(visit, { from, to }, timezone) {
  const { start, end } = visitSpan(visit);
  const latest = Math.max(start, end ?? latestUsualEnd(visit));

  return dayOf(start, timezone) <= to && (isClockedIn(visit) || dayOf(latest, timezone) >= from);
}

function whyUnpaid(visit) {
  const { start, end } = visitSpan(visit);

  if (lacksEnd(visit)) return 'missingClockOut';

  return end < start ? 'wrongClock' : 'tooLongToCount';
}

// The record as applying a waiting change would leave it, so that a report names the same times as Review.
function ifApplied({ entity, record, changes }, visit, timezone) {
  const applied = entity === 'visits' && visit && changesOnApplying(visit, changes, { timezone });

  return applied ? { ...record, ...visit, ...applied } : { ...record, ...changes };
}

// A request for an earlier start keeps whatever end its visit has.
const withEnd = (request, visit) => ({ ...request, outAt: request.outAt ?? (visit && visitSpan(visit).end) });

/**
 * Everything that may still change a period's hours, oldest first: [{ cause, visitId, visit, proposed, reason }].
 * `cause` is 'open' or a Review flag. `visit` is the stored visit, if there is one, and `proposed` is the change or
 * request that waits to replace it. Pass only open `conflicts`, `alerts` (on visits) and `requestAlerts`.
 */
export function unresolvedTime({ visits, requests, conflicts, alerts, requestAlerts }, period, timezone) {
  const kept = visits.filter(({ deleted }) => !deleted);
  const byId = new Map(kept.map((visit) => [visit.id, visit]));
  const item = (cause, visitId, proposal) => ({ cause, visitId, visit: byId.get(visitId), ...proposal });
  const inReview = new Set(requestAlerts.map(({ recordId }) => recordId));
  const items = [
    ...kept.filter(isClockedIn).map(({ id }) => item('open', id)),
    ...kept.filter(needsTimes).map((visit) => item(whyUnpaid(visit), visit.id)),
    ...waitingRequests(requests).map((request) =>
      item('timeRequest', visitIdOf(request), {
        proposed: withEnd(request, byId.get(request.visitId)),
        reason: request.reason,
      }),
    ),
    ...requests
      .filter(({ id, flags }) => inReview.has(id) && flags?.includes('withdrawnLate'))
      .map((request) => item('withdrawnLate', visitIdOf(request))),
    ...conflicts
      .filter(({ entity }) => entity === 'visits' || entity === 'timeRequests')
      .map((conflict) => {
        const { kind, record, reason } = conflict;
        const stored = visits.find(({ id }) => id === record.id);

        return item(kind, visitIdOf(record), {
          proposed: ifApplied(conflict, stored, timezone),
          reason: reason ?? record.reason,
        });
      }),
    ...alerts
      .filter(({ recordId }) => byId.has(recordId) && !needsTimes(byId.get(recordId)))
      .flatMap(({ recordId, flags }) =>
        flags.filter((flag) => TIME_DOUBTS.includes(flag)).map((flag) => item(flag, recordId)),
      ),
  ];

  return sortBy(
    items.filter(({ visit, proposed }) => [visit, proposed].some((one) => one && couldTouch(one, period, timezone))),
    ({ visit, proposed }) => visitSpan(visit ?? proposed).start,
  );
}
