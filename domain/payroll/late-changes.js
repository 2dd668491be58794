import max from 'lodash/max.js';
import min from 'lodash/min.js';

import { addDays, daysBetween, startOfWeek } from '../calendar/days.js';
import { thresholdsOn } from '../pay/overtime.js';
import { payDaysFor } from '../pay/paid-time.js';
import { STORING_DELAY } from '../records/query.js';
import { sameValue } from '../records/revisions.js';
import { weeksOf } from './statements.js';

// Only the weeks that may have changed since the last close are worked out again, so a close reads no more as history grows.

/** The filter for the visits or time entries that the last close may not have seen as they now are. */
export const changedSinceClose = ({ lastPayClose }) => ['receivedAt', '>=', lastPayClose.readAt - STORING_DELAY];

/** The work weeks with closed days between two days, by their first days. */
export const closedWeeks = ({ lastPayClose, weekStart }, from, to = lastPayClose.to) =>
  weeksOf({ from: max([from, lastPayClose.firstDay]), to: min([to, lastPayClose.to]) }, weekStart);

/** The closed weeks whose pay a visit or a time entry can bear on, or could before it was moved to another day. */
export const weeksTouchedBy = ({ day, pastDays }, agency) =>
  [day, ...(pastDays ?? [])].flatMap((one) => {
    const around = payDaysFor({ from: one, to: one });
    const first = addDays(one, -daysBetween(one, around.to));
    const last = addDays(one, daysBetween(around.from, one));

    // Hours before the first period count toward the 40 of the week in which it begins.
    return closedWeeks(agency, first, addDays(startOfWeek(last, agency.weekStart), 6));
  });

/** The closed weeks whose overtime thresholds are no longer those of the last close. */
export function weeksWithNewThresholds(agency) {
  const then = { ...agency, overtimeRules: agency.lastPayClose.overtimeRules };

  return closedWeeks(agency, agency.lastPayClose.firstDay).filter(
    (week) => !sameValue(thresholdsOn(agency, week), thresholdsOn(then, week)),
  );
}

/** Whether a visit or an entry of a day before the first pay period has arrived or been edited since the last close. */
export const changedBeforeFirstPeriod = ({ day, firstReceivedAt, outReceivedAt, history }, { lastPayClose }) =>
  day < lastPayClose.firstDay && max([firstReceivedAt, outReceivedAt, history?.at(-1)?.at]) >= lastPayClose.readAt;
