import sortBy from 'lodash/sortBy.js';

import { dayOf } from './days.js';
import { visitIdOf, waitingRequests } from './requested-time.js';
import { isOpen, lacksEnd, LONG_VISIT, needsTimes, visitSpan } from './visit-span.js';

// The flags that put a visit's length in doubt until a supervisor has seen them.
const TIME_DOUBTS = ['overlap', 'openTooLong', 'wrongClock', 'futureTime', 'selfCorrected', 'latePunch'];

function couldTouch(visit, { from, to }, timezone) {
  const { start, end } = visitSpan(visit);
  const latest = Math.max(start, end ?? start + LONG_VISIT);

  return dayOf(start, timezone) <= to && (isOpen(visit) || dayOf(latest, timezone) >= from);
}

function whyUnpaid(visit) {
  const { start, end } = visitSpan(visit);

  if (lacksEnd(visit)) return 'missingClockOut';

  return end < start ? 'wrongClock' : 'tooLongToCount';
}

// A change that lost is shown as its author saw it, without a correction that would hide its times.
const asSent = (record, changes) => ({
  ...record,
  ...(changes?.outAt != null && { correctedInAt: null, correctedOutAt: null }),
  ...changes,
});

/*
 * All that may yet change a period's hours, oldest first: [{ cause, visitId, visit, proposed, reason }]. The cause is
 * 'open' or a Review flag. `visit` is the one that counts now, if there is one, and `proposed` what waits to replace it.
 * `conflicts` and `alerts` are the open ones.
 */
export function unresolvedTime({ visits, requests, conflicts, alerts }, period, timezone) {
  const kept = visits.filter(({ deleted }) => !deleted);
  const byId = new Map(kept.map((visit) => [visit.id, visit]));
  const item = (cause, visitId, proposal) => ({ cause, visitId, visit: byId.get(visitId), ...proposal });
  const items = [
    ...kept.filter(isOpen).map(({ id }) => item('open', id)),
    ...kept.filter(needsTimes).map((visit) => item(whyUnpaid(visit), visit.id)),
    ...waitingRequests(requests).map((request) =>
      item('timeRequest', visitIdOf(request), { proposed: request, reason: request.reason }),
    ),
    ...conflicts
      .filter(({ entity }) => entity === 'visits' || entity === 'timeRequests')
      .map(({ kind, record, changes, reason }) =>
        item(kind, visitIdOf(record), { proposed: asSent(record, changes), reason: reason ?? record.reason }),
      ),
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
