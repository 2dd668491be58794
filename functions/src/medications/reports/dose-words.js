import max from 'lodash/max.js';
import moment from 'moment-timezone';

import { dayOf } from '../../../../domain/calendar/days.js';
import { drugLabel } from '../../../../domain/drugs/drug-label.js';
import { unitFor } from '../../../../domain/medications/unit-words.js';
import { timesByGiver } from '../../../../domain/orders/time-keys.js';
import { choiceTitle, dayWords, flagTitles, joined, labelled } from '../../reports/words.js';

export const timeWords = (time) => moment.utc(time, 'HH:mm').format('h:mm A');

// What a version orders, or what an entry says was given.
export const doseWords = ({ dose, doseGiven = dose, unit, route }) =>
  joined([doseGiven && joined([doseGiven, unitFor(doseGiven, unit)], ' '), route], ', ');

// The drug of a dose or a "not given" record, with its strength where the record kept that.
export const drugWords = (record) => drugLabel(record.ordered ?? record);

export function scheduleWords(version) {
  const { prn, times, weekdays, everyDays, minIntervalHours, maxPerDay, unit } = version;
  const days = joined(
    [
      weekdays?.map((weekday) => moment.weekdaysShort(weekday % 7)).join(', '),
      everyDays > 1 && `every ${everyDays} days`,
    ],
    ', ',
  );

  return joined(
    [
      prn ? 'as needed' : `${days || 'daily'} at ${times.toSorted().map(timeWords).join(', ')}`,
      ...timesByGiver(version).map(([giver, own]) => `given by the ${giver} at ${own.map(timeWords).join(', ')}`),
      minIntervalHours && `at least ${minIntervalHours} h apart`,
      maxPerDay && `at most ${maxPerDay} ${unitFor(maxPerDay, unit)} in 24 hours`,
    ],
    ', ',
  );
}

// A later version keeps the order's start date, which must not read as the day that its own dose began.
export const firstDayOf = ({ startDate, effectiveFrom }, timezone) => max([startDate, dayOf(effectiveFrom, timezone)]);

export const orderWords = (version, timezone) =>
  joined([
    `${doseWords(version)}, ${scheduleWords(version)}`,
    joined([`From ${dayWords(firstDayOf(version, timezone))}`, dayWords(version.endDate)], ' to '),
    `Purpose: ${version.purpose || 'not recorded'}`,
    `Prescriber: ${version.prescriber || 'not recorded'}`,
  ]);

export const omissionWords = ({ reason, notes, varianceReason }) =>
  joined([joined([choiceTitle(reason), notes], ': '), labelled('Recorded ahead of time', varianceReason)]);

const painWords = ({ painScale }) => painScale != null && `Pain ${painScale} of 10`;

export const followUpWords = (addendum) => joined([addendum.text, painWords(addendum)]);

// All that an entry says beyond who gave how much and when, and why it was needed or refused.
export const remarksOf = (entry) =>
  [
    painWords(entry),
    labelled('Reaction', entry.reaction),
    labelled('Reason for the difference', entry.varianceReason),
    labelled('Notes', entry.notes),
    labelled('Flags', flagTitles(entry.flags?.filter((flag) => flag !== 'refusedDose' && flag !== 'reaction'))),
    entry.held && 'Held for a supervisor’s decision',
  ].filter(Boolean);
