import memoize from 'lodash/memoize.js';
import moment from 'moment-timezone';

import { REASON_CODE_FIELDS, reasonCodeText } from '../../../domain/agency/reason-codes.js';
import { HOUR, MINUTE } from '../../../domain/calendar/days.js';
import { toldText } from '../../../domain/events/events.js';
import { staysText } from '../../../domain/groups/stays.js';
import { WHEREABOUTS_FIELDS } from '../../../domain/visits/whereabouts.js';
// Text for reports. Reports are in English, and name things as the English screens do.
import fields from '../../../locales/en/fields.json' with { type: 'json' };
import flags from '../../../locales/en/flags.json' with { type: 'json' };

export const joinNonEmpty = (parts, separator = ' · ') => parts.filter(Boolean).join(separator);

export const labelled = (label, value) => (value == null || value === '' ? null : `${label}: ${value}`);

export const flagTitles = (names) =>
  joinNonEmpty(
    (names ?? []).map((name) => flags[name]?.title ?? name),
    '; ',
  );

/** The English label of a stored value, such as a status or a gender, or the value itself if it has no label. */
export const choiceTitle = (value) => (Object.hasOwn(fields.value, value) ? fields.value[value] : value);

/** Milliseconds as whole hundredths of an hour. */
export const hundredths = (ms) => Math.round(ms / (HOUR / 100));

export const decimal = (inHundredths) => (inHundredths / 100).toFixed(2);

/** A length of time in hours and whole minutes, as on the phone. */
export const duration = (ms) => `${Math.floor(ms / HOUR)} h ${Math.floor((ms % HOUR) / MINUTE)} min`;

export const formatDay = (day, pattern = 'MMM D, YYYY') => day && moment.utc(day).format(pattern);

export const formatPeriod = ({ from, to }) =>
  from === to ? formatDay(from) : `${formatDay(from)} to ${formatDay(to)}`;

const formatOffset = memoize((minutesEast) => moment(0).utcOffset(minutesEast).format('Z'));

/**
 * Formatters for instants in the agency's zone. Each names the offset or zone, to tell apart the hour that repeats when
 * clocks go back.
 */
export function clockOf(timezone) {
  const spell = (pattern) => (at) => (at == null ? null : moment.tz(at, timezone).format(pattern));

  const zone = moment.tz.zone(timezone);

  // A large file has some hundred thousand ISO times, too many to build a moment object for each.
  function iso(at) {
    if (at == null) return null;

    const minutesEast = -zone.utcOffset(at);

    return new Date(at + minutesEast * MINUTE).toISOString().slice(0, 19) + formatOffset(minutesEast);
  }

  return {
    iso,
    short: spell('MMM D, h:mm A z'),
    long: spell('MMM D, YYYY, h:mm A z'),
  };
}

const CHOICE_FIELDS = ['status', 'result', 'site', 'eventType', ...WHEREABOUTS_FIELDS];

/** One entry of a record's history, as a line for each field that changed. */
export function formatChangedFields({ before, after }, clock) {
  function spell(field, value) {
    if (value == null || value === '') return 'none';
    if (typeof value === 'boolean') return value ? 'yes' : 'no';
    if (field === 'at' || field.endsWith('At')) return clock.short(value);
    if (REASON_CODE_FIELDS.includes(field)) return reasonCodeText(value);
    if (field === 'stays') return staysText(value, { ...fields.stays, time: clock.short }) || fields.stays.none;
    if (field === 'told') return toldText(value, choiceTitle, clock.short).replaceAll('\n', '; ') || 'nobody';

    return CHOICE_FIELDS.includes(field) ? choiceTitle(value) : value;
  }

  return Object.entries(fields.name)
    .filter(([field]) => field in after)
    .map(([field, label]) => `${label}: ${spell(field, after[field])} (was ${spell(field, before[field])})`);
}

/** One entry of a record's history, with who made it and why. */
export function formatChange(change, clock) {
  const who = `${change.authorName}, ${clock.long(change.at)}`;

  return change.after.voided
    ? `Voided by ${who}: ${change.after.voidReason}`
    : joinNonEmpty(
        [`Changed by ${who}`, ...formatChangedFields(change, clock), labelled('Reason', change.reason)],
        '. ',
      );
}
