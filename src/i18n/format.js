import memoize from 'lodash/memoize.js';
import moment from 'moment';

import { DAY, dayOf, daysBetween, HOUR, MINUTE, timeOf } from '#domain/calendar/days.js';

import { i18n } from './i18n.js';

const NEAR_DAYS = { '-1': 'common:yesterday', 0: 'common:today', 1: 'common:tomorrow' };
const NOTHING = '—';

const pad = (number) => String(Math.floor(number)).padStart(2, '0');

function createFormat(language, timezone) {
  const t = i18n.getFixedT(language);
  const asDay = (when) => (typeof when === 'number' ? dayOf(when, timezone) : when);
  const asTime = (when) => (typeof when === 'number' ? timeOf(when, timezone) : when);
  // Doses are written with a decimal point in both languages, as on a US pharmacy label.
  const numbers = new Intl.NumberFormat('en-US', { maximumFractionDigits: 6 });

  // A long list repeats the same few days and times, so each formatter remembers its results.
  function formatter(read, given, pattern) {
    const formatText = memoize((text) => moment.utc(text, given).locale(language).format(pattern));

    return (when) => (when == null ? NOTHING : formatText(read(when)));
  }

  const dayFormatter = (pattern) => formatter(asDay, 'YYYY-MM-DD', pattern);
  const time = formatter(asTime, 'HH:mm', 'LT');
  const day = dayFormatter(t('common:format.day'));
  const date = dayFormatter(t('common:format.date'));

  const formatMinutes = memoize((total) => {
    const parts = { hours: Math.floor(total / 60), minutes: total % 60 };

    if (!parts.hours) return t('common:format.minutes', parts);

    return t(parts.minutes ? 'common:format.hoursMinutes' : 'common:format.hours', parts);
  });
  const duration = (ms) => formatMinutes(Math.floor(Math.max(ms, 0) / MINUTE));

  return {
    // For a label that is mostly figures, and needs a word in the same language.
    t,
    timezone,
    time,
    day,
    date,
    duration,
    shortDate: dayFormatter(t('common:format.shortDate')),
    longDay: dayFormatter(t('common:format.longDay')),
    month: dayFormatter(t('common:format.month')),
    weekday: dayFormatter('ddd'),
    dateTime: (at) => (at == null ? NOTHING : `${date(at)}, ${time(at)}`),
    number: (value) => (value == null ? NOTHING : numbers.format(value)),
    percent: (value) => (value == null ? NOTHING : `${Math.round(value)}%`),

    nearDay(when, today) {
      const key = NEAR_DAYS[daysBetween(asDay(today), asDay(when))];

      return key ? t(key) : day(when);
    },

    timer(elapsed) {
      const ms = Math.max(elapsed, 0);

      return `${Math.floor(ms / HOUR)}:${pad((ms % HOUR) / MINUTE)}:${pad((ms % MINUTE) / 1000)}`;
    },

    relative(at, now) {
      const ms = Math.abs(now - at);

      if (ms < MINUTE) return t('common:format.justNow');
      const span = ms < 2 * DAY ? duration(ms) : t('common:format.days', { count: Math.floor(ms / DAY) });

      return t(at < now ? 'common:format.ago' : 'common:format.in', { span });
    },

    age: (born, today) =>
      Number(today.slice(0, 4)) - Number(born.slice(0, 4)) - (today.slice(5) < born.slice(5) ? 1 : 0),
  };
}

export const formatFor = memoize(createFormat, (language, timezone) => `${language} ${timezone}`);
