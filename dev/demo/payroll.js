import { addDays, dayOf, instantOf, MINUTE, startOfWeek } from '#domain/calendar/days.js';
import { correction } from '#domain/visits/corrections.js';
import { closePeriod } from '#functions/payroll/close-period.js';
import { viewPeriod } from '#functions/payroll/view-period.js';
import { AGENCY_DOCUMENT } from '#functions/records/unit-of-work.js';

import { TIMEZONE } from '../seed/people.js';

/** One fortnight is closed, and the next is ready to close, with an adjustment for a visit of María's that ran late. */
export async function addPayroll({ database, agency, settings, members: { dana, maria } }, now) {
  const weekStart = settings.weekStart ?? 7;
  const from = addDays(startOfWeek(dayOf(now, TIMEZONE), weekStart), -28);
  const closedAt = instantOf(addDays(from, 15), '10:00', TIMEZONE);
  const stored = await agency.asOf(closedAt, async (unit) =>
    unit.put(AGENCY_DOCUMENT, {
      ...{ updatedAt: 0, ...settings, ...(await unit.get(AGENCY_DOCUMENT, settings.id)), weekStart },
      payroll: { every: 'twoWeeks', from, adpCompanyCode: 'M4P', adpDoubleCode: null },
    }),
  );
  const context = { database, agency: stored, user: dana, clock: () => closedAt };

  await closePeriod(context, { from, fingerprint: (await viewPeriod(context, { from })).fingerprint });

  const visit = (await agency.all('visits'))
    .filter(({ userId, day, outAt }) => userId === maria.id && outAt && day >= from && day < addDays(from, 7))
    .reduce((latest, other) => (other.outAt > latest.outAt ? other : latest));
  const reason = 'She stayed until the pharmacy had delivered.';
  const times = { start: visit.inAt, end: visit.outAt + 30 * MINUTE };

  await agency.edit('visits', visit, correction(times, { reason, userId: dana.id }), {
    ...{ author: dana, reason },
    at: instantOf(addDays(from, 17), '10:00', TIMEZONE),
  });
}
