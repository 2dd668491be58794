import { addDays } from '#domain/calendar/days.js';
import { drugLabel } from '#domain/drugs/drug-label.js';
import { instructionsOf } from '#domain/orders/instructions.js';
import { amountLines, amountVaries, shownDates, shownSpans, stepSpans } from '#domain/orders/ordered-amounts.js';
import { timesByGiver } from '#domain/orders/time-keys.js';
import { clockTime } from '#domain/records/fields.js';
import { amountLabel, doseLabel, limitsLabel } from '#src/medications/dose-words.js';

import { ruleWords } from './rule-words.js';
import { frequencyOf } from './schedule-form.js';

const A_SUNDAY = '2023-12-31';

export const weekdayLabel = (format, weekday) => format.weekday(addDays(A_SUNDAY, weekday));

/** Names a row of the order editor's times: by its time once that is typed, and until then by its number. */
export const timeRowLabel = (t, format, { at }, index) =>
  clockTime.safeParse(at).success ? format.time(at) : t('orders:editor.time', { number: index + 1 });

// The spans of a taper that cover a day. If none does, its next one, or else its last.
function spansOn(spans, day) {
  const left = spans.filter(({ to }) => !to || to >= day);
  const running = left.filter(({ from }) => from <= day);

  return running.length > 0 ? running : [left[0] ?? spans.at(-1)];
}

// Given `stepOn`, a day, a taper has only the amounts of that day.
function amountSentences(t, format, version, stepOn) {
  const wordsOf = ({ dose, times, weekdays }) =>
    t(weekdays ? 'orders:words.amountOn' : 'orders:words.amountAt', {
      amount: amountLabel(format, dose, version.unit),
      times: times.map(format.time).join(', '),
      days: weekdays?.map((weekday) => weekdayLabel(format, weekday)).join(', '),
    });

  if (!version.steps) return amountLines(version).map((line) => `${wordsOf(line)}.`);

  const spans = stepOn ? spansOn(stepSpans(version), stepOn) : shownSpans(version, format.timezone);

  return spans.map(({ from, to, amounts }) => {
    const length = [!to && 'open', from === to && 'day', 'days'].find(Boolean);

    return t(`orders:words.step.${length}`, {
      from: format.shortDate(from),
      to: format.shortDate(to),
      amounts: amounts.map(wordsOf).join('; ') || t('orders:words.noDose'),
    });
  });
}

/** A version's schedule in sentences. Given `today`, it leaves out a start date that has passed, unless there is an end. */
function scheduleSentences(t, format, version, { today, stepOn }) {
  const { prn, times, weekdays, everyDays, monthDay, everyMonths } = version;
  const { startDate, endDate } = shownDates(version, format.timezone);
  const parts = {
    times: times.map(format.time).join(', '),
    days: weekdays?.map((weekday) => weekdayLabel(format, weekday)).join(', '),
    every: monthDay ? everyMonths : everyDays,
    monthDay,
    start: format.date(startDate),
    end: format.date(endDate),
  };
  const kind = everyMonths > 1 ? 'months' : frequencyOf(version);
  const dates = endDate ? t('orders:words.between', parts) : !(today >= startDate) && t('orders:words.from', parts);

  return [
    kind !== 'taper' && t(`orders:words.schedule.${kind}`, parts),
    monthDay > 28 && t('orders:words.shortMonths'),
    ...amountSentences(t, format, version, stepOn),
    ruleWords(t, format, version),
    prn && limitsLabel(t, format, version),
    ...timesByGiver(version).map(([giver, own]) =>
      t(`orders:words.givenBy.${giver}`, { times: own.map(format.time).join(', ') }),
    ),
    kind !== 'once' && !stepOn && dates,
  ].filter(Boolean);
}

/** The same as one text. Where the amount varies, each sentence has a line of its own. */
export const scheduleWords = (t, format, version, today) =>
  scheduleSentences(t, format, version, { today }).join(amountVaries(version) ? '\n' : ' ');

/** The schedule as a worker needs it today, as one paragraph. A taper has only its present step. */
export const presentScheduleWords = (t, format, version, today) =>
  scheduleSentences(t, format, version, { today, stepOn: version.steps && today }).join(' ');

/**
 * A version of an order in full: drug, dose, schedule and instructions. Versions that differ in these never read alike.
 */
export const versionWords = (t, format, version) =>
  [
    `${drugLabel(version)}: ${doseLabel(format, version)}.`,
    version.stopped ? `${t('orders:state.stopped')}.` : scheduleWords(t, format, version),
    !version.stopped && instructionsOf(version),
  ]
    .filter(Boolean)
    .join(' ');
