import { addDays, dayOf, timeOf } from '../calendar/days.js';
import { namesInUse } from '../typing/names-in-use.js';

const TREND_WEEKS = 5;

const PARTS_OF_DAY = ['night', 'morning', 'afternoon', 'evening'];

/** The flags that put an incident in Review. Both are urgent. */
export const incidentFlags = ({ injury, intensity }) =>
  [injury && 'injury', intensity === 5 && 'severeBehavior'].filter(Boolean);

/** The incidents that began in a period. They are chosen by `startAt`, because an edit can move the start off `day`. */
export const incidentsBetween = (incidents, { from, to }, timezone) =>
  incidents.filter(({ startAt }) => {
    const day = dayOf(startAt, timezone);

    return day >= from && day <= to;
  });

/**
 * A client's incident counts: by type and by time of day over the last 30 days, and by week for the weeks that end
 * today, oldest first.
 */
export function behaviorSummary(incidents, today, timezone) {
  const recent = incidentsBetween(incidents, { from: addDays(today, -29), to: today }, timezone);
  const parts = recent.map(({ startAt }) => Math.floor(parseInt(timeOf(startAt, timezone), 10) / 6));

  return {
    total: recent.length,
    byType: namesInUse(recent, 'type'),
    byTime: PARTS_OF_DAY.map((name, part) => ({ name, count: parts.filter((one) => one === part).length })),
    byWeek: Array.from({ length: TREND_WEEKS }, (_, week) => {
      const to = addDays(today, 7 * (week + 1 - TREND_WEEKS));
      const from = addDays(to, -6);

      return { from, count: incidentsBetween(incidents, { from, to }, timezone).length };
    }),
  };
}
