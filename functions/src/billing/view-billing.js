import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

import { isClean } from '../../../domain/billing/exported-lines.js';
import { MINUTE } from '../../../domain/calendar/days.js';
import { inUnit } from '../records/unit-of-work.js';
import { catchUp } from './catch-up.js';
import { findPending, readState, stateIn, unpack } from './stored.js';

const MOST_LISTED = 5000;
const TOTALS_LAST = 10 * MINUTE;

/**
 * @typedef {object} BillingView
 * @property {import('../../../domain/billing/findings.js').Finding[]} findings The oldest 5,000.
 * @property {import('../../../domain/billing/exported-lines.js').FileLine[]} rebilling The oldest 5,000.
 * @property {{ day: string, lineCount: number, units: number }[]} ready The clean new lines of each day.
 * @property {number} lastFileNo
 * @property {{ findings: number, units: number, held: number, rebilling: number, cleanRebilling: number }} totals `units`
 *   are those of the findings, and the last three count lines.
 */

/** @returns {Promise<BillingView>} */
export async function viewBilling(context) {
  const { database, agency, clock } = context;
  const lastFileNo = await catchUp(context);
  const summaries = (await findPending(context, ['summary'])).map(({ summary }) => unpack(summary));
  const now = clock();
  const all = (field) => summaries.flatMap((summary) => summary[field]);
  const oldest = (list) => sortBy(list, 'day', 'clientName', 'id').slice(0, MOST_LISTED);
  const findings = all('findings').filter(({ listedAt }) => listedAt <= now);
  const rebilling = all('rebilling');
  const totals = {
    findings: findings.length,
    units: sumBy(findings, ({ units }) => units ?? 0),
    held: sumBy(summaries, 'heldCount'),
    rebilling: rebilling.length,
    cleanRebilling: rebilling.filter(isClean).length,
  };
  const ready = Object.entries(groupBy(all('ready'), 'day')).map(([day, own]) => ({
    day,
    lineCount: sumBy(own, 'lineCount'),
    units: sumBy(own, 'units'),
  }));

  await inUnit(database, { agency, now }, async (unit) =>
    unit.put('billingState', { ...(await stateIn(unit)), totals, totalledAt: now }),
  );

  return { findings: oldest(findings), rebilling: oldest(rebilling), ready: sortBy(ready, 'day'), lastFileNo, totals };
}

/** A BillingView's `totals`. Supervisors ask at each return to Home, so they share an answer for ten minutes. */
export async function billingTotals(context) {
  const { totals, totalledAt } = await readState(context);

  return context.clock() - totalledAt < TOTALS_LAST ? totals : (await viewBilling(context)).totals;
}
