import { addDays } from '#domain/calendar/days.js';
import { drugLabel } from '#domain/drugs/drug-label.js';
import { timesByGiver } from '#domain/orders/time-keys.js';
import { doseLabel, limitsLabel } from '#src/medications/dose-words.js';

const A_SUNDAY = '2023-12-31';

export const weekdayLabel = (format, weekday) => format.weekday(addDays(A_SUNDAY, weekday));

/** A version's schedule in sentences. Given `today`, it leaves out a start date that has passed, unless there is an end. */
export function scheduleWords(t, format, version, today) {
  const { prn, times, weekdays, everyDays, startDate, endDate } = version;
  const parts = {
    times: times.map(format.time).join(', '),
    days: weekdays?.map((weekday) => weekdayLabel(format, weekday)).join(', '),
    every: everyDays,
    start: format.date(startDate),
    end: format.date(endDate),
  };
  const kind = [prn && 'prn', weekdays?.length && 'weekdays', everyDays > 1 && 'interval', 'daily'].find(Boolean);

  return [
    t(`orders:words.schedule.${kind}`, parts),
    prn && limitsLabel(t, format, version),
    ...timesByGiver(version).map(([giver, own]) =>
      t(`orders:words.givenBy.${giver}`, { times: own.map(format.time).join(', ') }),
    ),
    endDate ? t('orders:words.between', parts) : !(today >= startDate) && t('orders:words.from', parts),
  ]
    .filter(Boolean)
    .join(' ');
}

/**
 * A version of an order in full: drug, dose, schedule and instructions. Versions that differ in these never read alike.
 */
export const versionWords = (t, format, version) =>
  [
    `${drugLabel(version)}: ${doseLabel(format, version)}.`,
    version.stopped ? `${t('orders:state.stopped')}.` : scheduleWords(t, format, version),
    !version.stopped && version.instructions,
  ]
    .filter(Boolean)
    .join(' ');
