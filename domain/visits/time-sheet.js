import orderBy from 'lodash/orderBy.js';

import { requestedChanges, requestState, withReplacements } from './requested-time.js';
import { dayShares } from './time-totals.js';
import { startDay, visitSpan } from './visit-span.js';

const LISTED_STATES = ['waiting', 'declined', 'withdrawn'];

/**
 * A period's days, newest first, as { day, entries }. An entry is { id, visit, ms } or { id, request, ms }. An entry
 * that crosses midnight is on each of its days with that day's share. An approved request shows only as its visit.
 */
export function timeSheet({ visits, requests }, { from, to }, timezone) {
  const days = new Map();

  function add(day, entry) {
    if (day < from || day > to) return;
    if (!days.has(day)) days.set(day, []);
    days.get(day).push(entry);
  }

  function sharesOf(record) {
    const shares = dayShares(record, timezone);

    return shares.length > 0 ? shares : [[startDay(record, timezone), 0]];
  }

  for (const visit of visits)
    for (const [day, ms] of sharesOf(visit)) add(day, { id: `${day}/${visit.id}`, visit, ms });

  for (const request of withReplacements(requests).filter((one) => LISTED_STATES.includes(requestState(one))))
    for (const [day, ms] of sharesOf(requestedChanges(request)))
      add(day, { id: `${day}/request/${request.id}`, request, ms });

  const startOf = ({ visit, request }) => visitSpan(visit ?? request).start;

  return orderBy([...days], 0, 'desc').map(([day, entries]) => ({ day, entries: orderBy(entries, startOf, 'desc') }));
}
