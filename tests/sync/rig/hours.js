import isMatch from 'lodash/isMatch.js';
import pick from 'lodash/pick.js';

import { dailyTotals, totalBetween } from '#domain/visits/time-totals.js';
import { visitDaysFor } from '#domain/visits/visit-span.js';
import { timesheet } from '#functions/visits/reports/timesheet.js';

// What a report is given to work with, reading the world's server in place of Firestore.
export function reportContext(world, period) {
  async function answer([name, { entity, days, match = {}, fields }]) {
    const found = (await world.all(entity)).filter(
      (record) => isMatch(record, match) && (!days || (record.day >= days.from && record.day <= days.to)),
    );

    return [name, fields ? found.map((record) => pick(record, fields)) : found];
  }

  return {
    period,
    agency: { weekStart: 7, ...world.server.agency },
    now: world.time.now(),
    source: { read: async (named) => Object.fromEntries(await Promise.all(Object.entries(named).map(answer))) },
  };
}

// The milliseconds that the agency's timesheet pays for a period.
export const timesheetHours = async (world, period) => (await timesheet(reportContext(world, period))).summary.workedMs;

// The milliseconds that a phone shows its user for a period.
export async function phoneHours(phone, period) {
  const visits = await phone.read('visits', { userId: phone.userId, ...visitDaysFor(period) });

  return totalBetween(dailyTotals(visits, phone.state().storage.account.agency.timezone), period);
}
