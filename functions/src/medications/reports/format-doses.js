import max from 'lodash/max.js';
import moment from 'moment-timezone';

import { dayOf } from '../../../../domain/calendar/days.js';
import { drugLabel } from '../../../../domain/drugs/drug-label.js';
import { unitFor } from '../../../../domain/medications/unit-words.js';
import { timesByGiver } from '../../../../domain/orders/time-keys.js';
import { choiceTitle, flagTitles, formatDay, joinNonEmpty, labelled } from '../../reports/format.js';

export const formatTime = (time) => moment.utc(time, 'HH:mm').format('h:mm A');

/** The amount and route that a version orders, or that an entry says was given. */
export const formatDose = ({ dose, doseGiven = dose, unit, route }) =>
  joinNonEmpty([doseGiven && joinNonEmpty([doseGiven, unitFor(doseGiven, unit)], ' '), route], ', ');

// The drug of a dose or a "not given" record, with its strength where the record kept that.
export const formatDrug = (record) => drugLabel(record.ordered ?? record);

export function formatSchedule(version) {
  const { prn, times, weekdays, everyDays, minIntervalHours, maxPerDay, unit } = version;
  const days = joinNonEmpty(
    [
      weekdays?.map((weekday) => moment.weekdaysShort(weekday % 7)).join(', '),
      everyDays > 1 && `every ${everyDays} days`,
    ],
    ', ',
  );

  return joinNonEmpty(
    [
      prn ? 'as needed' : `${days || 'daily'} at ${times.toSorted().map(formatTime).join(', ')}`,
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

export const formatOrder = (version, timezone) =>
  joinNonEmpty([
    `${formatDose(version)}, ${formatSchedule(version)}`,
    joinNonEmpty([`From ${formatDay(firstDayOf(version, timezone))}`, formatDay(version.endDate)], ' to '),
    `Purpose: ${version.purpose || 'not recorded'}`,
    `Prescriber: ${version.prescriber || 'not recorded'}`,
  ]);

export const formatOmission = ({ reason, notes, varianceReason }) =>
  joinNonEmpty([joinNonEmpty([choiceTitle(reason), notes], ': '), labelled('Recorded ahead of time', varianceReason)]);

const formatPain = ({ painScale }) => painScale != null && `Pain ${painScale} of 10`;

export const formatFollowUp = (addendum) => joinNonEmpty([addendum.text, formatPain(addendum)]);

// All that an entry says beyond who gave how much and when, and why it was needed or refused.
export const remarksOf = (entry) =>
  [
    formatPain(entry),
    labelled('Reaction', entry.reaction),
    labelled('Reason for the difference', entry.varianceReason),
    labelled('Notes', entry.notes),
    labelled('Flags', flagTitles(entry.flags?.filter((flag) => flag !== 'refusedDose' && flag !== 'reaction'))),
    entry.held && 'Waiting for a supervisor’s approval',
  ].filter(Boolean);
