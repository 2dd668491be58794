import minBy from 'lodash/minBy.js';

import { DAY, HOUR } from '../calendar/days.js';
import { intervalOf } from '../orders/schedule-days.js';
import { slotsBetween } from './dose-slots.js';

// Moving a daily dose's time once leaves 8 to 40 hours until the next dose. Daylight saving adds or takes an hour.
const SHORTEST_GAP = 7 * HOUR;
const LONGEST_GAP = 41 * HOUR;

/**
 * The `dayShifts` for the new version `next` that keep each dose about a day after the dose before it. `keyTimes`
 * judges each move of a time alone, so several moves in a row, as when a mistyped time is corrected, could otherwise
 * add up to a whole day and double or drop a dose.
 */
export function spacedShifts(versions, next, timezone) {
  const { effectiveFrom: at, timeKeys, dayShifts, weekdays, monthDay } = next;
  const daily = intervalOf(next) === 1 && !monthDay && [0, 7].includes(weekdays?.length ?? 0);

  return dayShifts.map((usual, index) => {
    const choices = [usual, usual + 1, usual - 1].flatMap((dayShift) => {
      const order = { versions: [...versions, { ...next, dayShifts: dayShifts.map(() => dayShift) }] };
      const slots = slotsBetween(order, at - 2 * DAY, at + 3 * DAY, timezone).filter(
        ({ key }) => key === timeKeys[index],
      );
      const gaps = slots
        .slice(1)
        .flatMap(({ scheduledAt }, before) => (scheduledAt < at ? [] : [scheduledAt - slots[before].scheduledAt]));

      return Math.min(...gaps) >= SHORTEST_GAP ? [{ dayShift, longest: Math.max(...gaps) }] : [];
    });

    return minBy(choices, ({ longest }) => (daily ? Math.max(longest, LONGEST_GAP) : 0))?.dayShift ?? usual;
  });
}
