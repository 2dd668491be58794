import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';

import { dayOf } from '../calendar/days.js';
import { stillCounts } from '../records/voiding.js';
import { spanOf } from './spans.js';

/**
 * The time entries that may still change a period's pay, oldest first: [{ cause, entry, counted }]. `cause` is a Review
 * flag. `counted` is false for an entry that is voided or waits for approval. Pass only open `conflicts` and
 * `entryAlerts`.
 */
export function unresolvedEntries({ entries, conflicts, entryAlerts }, { from, to }, timezone) {
  const stored = keyBy(entries, 'id');
  const item = (cause, id, unstored) => ({
    cause,
    entry: stored[id] ?? unstored,
    counted: id in stored && stillCounts(stored[id]),
  });
  const items = [
    ...entryAlerts.flatMap(({ recordId, flags }) => flags.map((flag) => item(flag, recordId))),
    ...conflicts
      .filter(({ entity }) => entity === 'timeEntries')
      .map(({ kind, record }) => item(kind, record.id, record)),
  ];
  const touches = ({ start, end }) => dayOf(start, timezone) <= to && dayOf(end, timezone) >= from;

  return sortBy(
    items.filter(({ entry }) => entry && touches(spanOf(entry))),
    'entry.startAt',
  );
}
