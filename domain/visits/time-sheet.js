import keyBy from 'lodash/keyBy.js';
import orderBy from 'lodash/orderBy.js';

import { countedEntries, entrySpan } from '../pay/paid-time.js';
import { requestedChanges, requestState, withReplacements } from './requested-time.js';
import { dayShares } from './time-totals.js';
import { startDay, visitSpan } from './visit-span.js';

const LISTED_STATES = ['waiting', 'declined', 'withdrawn'];

/**
 * A period's days, newest first, as { day, entries }. An entry is { id, visit, ms }, { id, request, ms } or
 * { id, timeEntry, ofVisit, counts }. One that crosses midnight is on each of its days, with that day's share as `ms`. An
 * approved request shows only as its visit.
 */
export function timeSheet({ visits, requests, timeEntries = [] }, { from, to }, timezone) {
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

  const visitsById = keyBy(visits, 'id');
  const counted = new Set(countedEntries(timeEntries));

  for (const timeEntry of timeEntries) {
    const ofVisit = visitsById[timeEntry.visitId];
    const { start, end } = entrySpan(timeEntry, ofVisit);

    for (const [day] of sharesOf({ inAt: start, outAt: end }))
      add(day, { id: `${day}/entry/${timeEntry.id}`, timeEntry, ofVisit, counts: counted.has(timeEntry) });
  }

  const startOf = ({ visit, request, timeEntry, ofVisit }) =>
    (timeEntry ? entrySpan(timeEntry, ofVisit) : visitSpan(visit ?? request)).start;

  return orderBy([...days], 0, 'desc').map(([day, entries]) => ({ day, entries: orderBy(entries, startOf, 'desc') }));
}
