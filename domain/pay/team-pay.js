import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import union from 'lodash/union.js';

import { workWeeks } from './overtime.js';
import { paidDays, sumPaid } from './paid-time.js';

/**
 * What the visits and entries of one worker or many pay together: `days` as from `paidDays`, and the period's `overtime`
 * and `double` time. Each worker's figures are worked out apart, and then added up.
 */
export function teamPay({ visits, entries }, period, agency) {
  const [visitsOf, entriesOf] = [visits, entries].map((records) => groupBy(records, 'userId'));
  const workers = union(Object.keys(visitsOf), Object.keys(entriesOf)).map((userId) =>
    paidDays({ visits: visitsOf[userId] ?? [], entries: entriesOf[userId] ?? [] }, agency.timezone),
  );
  const weeks = workers.flatMap((days) => workWeeks(days, period, agency));

  return {
    days: mapValues(groupBy(workers.flatMap(Object.entries), 0), (pairs) => sumPaid(pairs.map(([, paid]) => paid))),
    overtime: sumBy(weeks, 'overtime'),
    double: sumBy(weeks, 'double'),
  };
}
