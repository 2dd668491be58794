import max from 'lodash/max.js';
import moment from 'moment-timezone';

import { dayOf } from '../../../../domain/calendar/days.js';
import { drugLabel } from '../../../../domain/drugs/drug-label.js';
import { unitFor } from '../../../../domain/medications/unit-words.js';
import { amountLines, amountVaries, shownDates } from '../../../../domain/orders/ordered-amounts.js';
import { intervalOf, isOnceOnly } from '../../../../domain/orders/schedule-days.js';
import { timesByGiver } from '../../../../domain/orders/time-keys.js';
import { choiceTitle, flagTitles, formatDay, joinNonEmpty, labelled } from '../../reports/format.js';
import { formatReadingsTaken, formatRules } from './format-rules.js';

export const formatTime = (time) => moment.utc(time, 'HH:mm').format('h:mm A');

const formatAmount = (amount, unit) => joinNonEmpty([String(amount), unitFor(amount, unit)], ' ');

/** The amount and route that a version orders, or that an entry says was given. */
export function formatDose(source) {
  const { dose, doseGiven = dose, doseUpTo, slidingScale, unit, route } = source;

  if (slidingScale) return `Sliding scale, ${route}`;
  if (doseUpTo) return `${dose} to ${formatAmount(doseUpTo, unit)}, ${route}`;
  if (amountVaries(source) && !doseGiven) return `The dose varies, ${route}`;

  return joinNonEmpty([doseGiven && formatAmount(doseGiven, unit), route], ', ');
}

// The drug of a dose or a "not given" record, with its strength where the record kept that.
export const formatDrug = (record) => drugLabel(record.ordered ?? record);

const formatTimes = (times) => times.toSorted().map(formatTime).join(', ');

const formatWeekdays = (weekdays) => weekdays?.map((weekday) => moment.weekdaysShort(weekday % 7)).join(', ');

function formatDays(version) {
  const { weekdays, monthDay, everyMonths } = version;
  const interval = intervalOf(version);
  const months = everyMonths > 1 ? `every ${everyMonths} months` : 'monthly';

  if (monthDay) return `${months} on day ${monthDay}${monthDay > 28 ? ' (or the last day)' : ''}`;
  if (isOnceOnly(version)) return 'once only';

  return joinNonEmpty([formatWeekdays(weekdays), interval > 1 && `every ${interval} days`], ', ') || 'daily';
}

/** One of a version's `amountLines`. */
export function formatAmountLine({ dose, times, weekdays, from, to }, unit) {
  const when = weekdays ? `on ${formatWeekdays(weekdays)}` : `at ${formatTimes(times)}`;

  return joinNonEmpty(
    [formatAmount(dose, unit), when, from && `from ${formatDay(from)}`, to && `to ${formatDay(to)}`],
    ' ',
  );
}

export function formatSchedule(version, timezone) {
  const { prn, times, steps, minIntervalHours, maxPerDay, unit } = version;
  const amounts = amountLines(version, timezone).map((line) => formatAmountLine(line, unit));

  return joinNonEmpty(
    [
      prn ? 'as needed' : `${formatDays(version)} at ${formatTimes(times)}`,
      amounts.length > 0 && `${steps ? 'as a taper' : 'in amounts that vary'} (${amounts.join('; ')})`,
      ...formatRules(version),
      ...timesByGiver(version).map(([giver, own]) => `given by the ${giver} at ${own.map(formatTime).join(', ')}`),
      minIntervalHours && `at least ${minIntervalHours} h apart`,
      maxPerDay && `at most ${maxPerDay} ${unitFor(maxPerDay, unit)} in 24 hours`,
    ],
    ', ',
  );
}

/**
 * The first day of one version of an order. A later version keeps the order's `startDate`, so that date alone is too
 * early.
 */
export const firstDayOf = ({ startDate, effectiveFrom }, timezone) => max([startDate, dayOf(effectiveFrom, timezone)]);

/**
 * A version in full. `since` is the earliest version with the same dose and schedule. A taper runs from the first step that it
 * lists, however it was edited since.
 */
export const formatOrder = (version, timezone, since = version) =>
  joinNonEmpty([
    // A grid for one of several amounts must not read as if that amount were given every time.
    [formatDose(version), formatSchedule(version, timezone)].join(
      amountVaries(version) && version.dose ? '. The whole order: ' : ', ',
    ),
    joinNonEmpty(
      [
        `From ${formatDay(version.steps ? shownDates(version, timezone).startDate : firstDayOf(since, timezone))}`,
        formatDay(shownDates(version, timezone).endDate),
      ],
      ' to ',
    ),
    `Purpose: ${version.purpose || 'not recorded'}`,
    `Prescriber: ${version.prescriber || 'not recorded'}`,
  ]);

export const formatOmission = ({ reason, notes, varianceReason, readingsTaken, flags }) =>
  joinNonEmpty([
    joinNonEmpty([choiceTitle(reason), notes], ': '),
    ...formatReadingsTaken({ readingsTaken }),
    flagTitles(flags?.filter((flag) => flag === 'readingChanged')),
    labelled('Recorded ahead of time', varianceReason),
  ]);

const formatPain = ({ painScale }) => painScale != null && `Pain ${painScale} of 10`;

export const formatFollowUp = (addendum) => joinNonEmpty([addendum.text, formatPain(addendum)]);

// All that an entry says beyond who gave how much and when, and why it was needed or refused.
export const remarksOf = (entry) =>
  [
    ...formatReadingsTaken(entry),
    entry.site && labelled('Site', choiceTitle(entry.site)),
    formatPain(entry),
    labelled('Reaction', entry.reaction),
    labelled('Reason for the difference', entry.varianceReason),
    labelled('Notes', entry.notes),
    labelled('Flags', flagTitles(entry.flags?.filter((flag) => flag !== 'refusedDose' && flag !== 'reaction'))),
    entry.held && 'Waiting for a supervisor’s approval',
  ].filter(Boolean);
