import { createHash } from 'node:crypto';
import difference from 'lodash/difference.js';
import groupBy from 'lodash/groupBy.js';
import map from 'lodash/map.js';
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';

import { startOfWeek } from '../../../domain/calendar/days.js';
import { weeksTouchedBy, weeksWithNewThresholds } from '../../../domain/payroll/late-changes.js';
import { openPeriod } from '../../../domain/payroll/pay-periods.js';
import { linesOf, periodLines } from '../../../domain/payroll/statements.js';
import { adjustWeek, daysByWorker, findChanged, recheckChanged, recheckWeek } from './adjustments.js';
import { findAll, payrollQueries } from './read-pay.js';
import { findUnresolved } from './unresolved.js';

async function findAdjustments(context, { days, recent, changed }) {
  const redated = difference(weeksWithNewThresholds(context.agency), recent);
  const found = [await recheckChanged(context, changed, [...recent, ...redated])];

  for (const week of recent) found.push(await adjustWeek(context, days, { week }));
  for (const week of redated) found.push(await recheckWeek(context, { week }));

  return groupBy(found.flat(), 'userId');
}

/**
 * Works out the period that is to be closed next, as { period, statements, users, unresolved, fingerprint }. The
 * fingerprint changes with any figure. No transaction locks the records: one that is written meanwhile is found by the
 * next close.
 */
export async function workOutOpenPeriod(context) {
  const { agency } = context;
  const { lastPayClose, timezone, weekStart } = agency;
  const period = openPeriod(agency);
  // The period's first visits can bear on the last closed week, so that week is read with the period, for everybody.
  const recent = lastPayClose ? weeksTouchedBy({ day: period.from }, agency) : [];
  const [found, changed] = await Promise.all([
    findAll(context, payrollQueries({ from: recent[0] ?? startOfWeek(period.from, weekStart), to: period.to })),
    lastPayClose ? findChanged(context) : { visits: [], entries: [] },
  ]);
  const days = daysByWorker(found, timezone);
  const adjusted = lastPayClose ? await findAdjustments(context, { days, recent, changed }) : {};
  const statements = union(Object.keys(days), Object.keys(adjusted))
    .sort()
    .map((userId) => ({
      userId,
      weeks: periodLines(days[userId] ?? {}, period, agency),
      adjustments: sortBy(map(adjusted[userId], 'line'), 'week'),
    }))
    .filter((statement) => linesOf(statement).length > 0);

  return {
    period,
    statements,
    users: found.users,
    unresolved: await findUnresolved(context, period, found, changed),
    fingerprint: createHash('sha256')
      .update(JSON.stringify([period, lastPayClose?.id, statements]))
      .digest('hex'),
  };
}
