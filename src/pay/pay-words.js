import { differsFromVisits } from '#domain/pay/paid-time.js';
import { lengthOf, spanOf } from '#domain/pay/spans.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

export const TIME_TYPE_ICONS = {
  travel: 'car-outline',
  clientMiles: 'map-marker-distance',
  training: 'school-outline',
  meeting: 'account-group-outline',
  sleep: 'bed-outline',
};

export const timeTypeLabel = (t, timeType) => t(`fields:value.${timeType}`);

const milesLabel = (t, format, miles) => t('pay:miles', { miles: format.number(miles) });

/** An entry's length and miles, as in "20 min · 7.1 mi". */
export const lengthAndMiles = (t, format, entry) =>
  joinWithDots([
    entry.endAt != null && format.duration(lengthOf([spanOf(entry)])),
    entry.miles > 0 && milesLabel(t, format, entry.miles),
  ]);

/** "6 h 30 min paid in all" for a PaidTime, or null if that is only the total of its visits. */
export const paidInAll = (t, format, paid) =>
  differsFromVisits(paid) ? t('pay:paidInAll', { time: format.duration(paid.ms) }) : null;

const TIMES = ['travel', 'training', 'meeting', 'sleep', 'overlap', 'overtime', 'double'];

/** The figures of a PaidTime besides its visits, as [{ label, value }], without those that are zero. */
export const payFigures = (t, format, paid) =>
  [...TIMES, 'travelMiles', 'clientMiles']
    .filter((figure) => paid[figure] > 0)
    .map((figure) => ({
      label: t(`pay:figure.${figure}`),
      value: TIMES.includes(figure) ? format.duration(paid[figure]) : milesLabel(t, format, paid[figure]),
    }));

/** The agency's `overtimeRules`, one a line. */
export const overtimeRulesText = (t, format, rules) =>
  rules
    .map(({ from, dailyAfter, doubleAfter }) =>
      t('pay:overtime.rule', {
        date: format.date(from),
        rule:
          joinWithDots([
            dailyAfter && t('pay:overtime.dailyRule', { hours: dailyAfter }),
            doubleAfter && t('pay:overtime.doubleRule', { hours: doubleAfter }),
          ]) || t('pay:overtime.weeklyOnly'),
      }),
    )
    .join('\n');
