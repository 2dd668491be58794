import orderBy from 'lodash/orderBy.js';

import { dayOf } from './days.js';
import { requestState, waitingRequests } from './requested-time.js';
import { dayShares } from './time-totals.js';
import { visitSpan } from './visit-span.js';

// A period's days, newest first, as { day, entries }. An entry is { id, visit, ms } or { id, request }. A visit that
// crosses midnight is on each of its days with that day's share, and an approved request shows only as its visit.
export function timeSheet({ visits, requests }, { from, to }, timezone) {
  const days = new Map();

  function add(day, entry) {
    if (day < from || day > to) return;
    if (!days.has(day)) days.set(day, []);
    days.get(day).push(entry);
  }

  for (const visit of visits) {
    const shares = dayShares(visit, timezone);

    if (shares.length === 0) shares.push([dayOf(visitSpan(visit).start, timezone), 0]);
    for (const [day, ms] of shares) add(day, { id: `${day}/${visit.id}`, visit, ms });
  }

  for (const request of [...waitingRequests(requests), ...requests.filter((one) => requestState(one) === 'declined')])
    add(dayOf(request.inAt, timezone), { id: request.id, request });

  const startOf = ({ visit, request }) => visitSpan(visit ?? request).start;

  return orderBy([...days], 0, 'desc').map(([day, entries]) => ({ day, entries: orderBy(entries, startOf, 'desc') }));
}
