import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { z } from 'zod';

import { addDays, weekdayOf } from '#domain/calendar/days.js';
import { placeIdOf } from '#domain/clients/places.js';
import { clockTime, day, id } from '#domain/records/fields.js';
import { sameValue } from '#domain/records/revisions.js';
import { MOST_WEEKS_APART } from '#domain/shifts/schemas.js';
import { changeTo, workerTerms } from '#domain/shifts/shift-changes.js';
import { shiftsBetween } from '#domain/shifts/shifts.js';
import { CHOICE_FIELDS } from '#domain/visits/visit-choice.js';
import { optional, rule } from '#src/forms/schema.js';

/**
 * @typedef {object} Editing The shift that the form changes. It is absent for a new one.
 * @property {import('#domain/shifts/shifts.js').Shift} shift
 * @property {object} terms What the form starts from: the shift's own, or with `andLater` its pattern's on that day.
 * @property {object[]} plans The pattern and its changes.
 * @property {boolean} andLater
 */

/** The form's `everyWeeks` for a shift that does not repeat. */
export const ONCE = 0;

// Terms that only make sense together are sent together, so that two crossing changes cannot mix them.
const LINKED_TERMS = [
  ['start', 'end'],
  ['workerId', 'workerName'],
];
const LINKED_CLIENT_TERMS = [['programId', 'serviceCode'], ['locationId']];
const LINKED_HOUSE_TERMS = [['serviceCode']];
const LINKED_REPEAT_TERMS = [['weekdays'], ['everyWeeks'], ['endDate']];

const repeats = ({ everyWeeks }) => everyWeeks !== ONCE;

export const shiftFormSchema = z
  .object({
    choice: z.looseObject({}),
    wholeHouse: z.boolean(),
    startDate: day,
    start: clockTime,
    end: clockTime,
    everyWeeks: z.int(),
    weekdays: z.array(z.int()),
    endDate: optional(day),
    workerId: optional(id),
  })
  .check(
    rule('weekdays', (values) => !repeats(values) || values.weekdays.length > 0, 'tasks:form.chooseDay'),
    rule(
      'endDate',
      (values) => !repeats(values) || !(values.endDate && values.endDate < values.startDate),
      'validation:endBeforeStart',
    ),
  );

export const newShiftValues = ({ day: startDate, clientId = null, workerId = null }) => ({
  choice: { clientId },
  wholeHouse: false,
  ...{ startDate, start: null, end: null },
  ...{ everyWeeks: ONCE, weekdays: [], endDate: null },
  workerId,
});

/** @param {Editing} editing */
export const shiftValues = ({ shift, terms, andLater }) => ({
  choice: pick(terms, CHOICE_FIELDS),
  wholeHouse: Boolean(shift.placeId),
  ...{ startDate: shift.day, start: terms.start, end: terms.end },
  everyWeeks: andLater ? (terms.everyWeeks ?? 1) : ONCE,
  weekdays: terms.weekdays,
  endDate: (andLater && terms.endDate) || null,
  workerId: terms.workerId ?? null,
});

/** The fields of a pattern with the form's values. `users` and `locations` are Maps by id. */
export function patternFromForm(values, { users, locations }) {
  const { choice, wholeHouse, startDate, start, end, everyWeeks, weekdays, endDate, workerId } = values;

  return {
    ...pick(choice, CHOICE_FIELDS),
    placeId: wholeHouse ? placeIdOf(locations.get(choice.locationId)) : null,
    ...{ startDate, start, end },
    ...(repeats(values)
      ? { everyWeeks, weekdays: sortBy(weekdays), endDate }
      : { weekdays: [weekdayOf(startDate)], endDate: startDate }),
    ...workerTerms(users.get(workerId)),
  };
}

/** The first shift of a pattern that is saved now, if it has one. `today` is the agency's. */
export function firstShiftOf(pattern, { now, today, timezone }) {
  // Last night's shift may still be under way.
  const from = pattern.startDate < today ? addDays(today, -1) : pattern.startDate;
  const period = { from, to: addDays(from, 7 * MOST_WEEKS_APART + 1) };

  return shiftsBetween([{ ...pattern, id: 'proposed', createdAt: now }], period, timezone)[0];
}

/**
 * The plans to save for `pattern`, which is from `patternFromForm`. A change has only the terms that differ. A shift that moves
 * to another day is planned anew, and cancelled on its old day.
 *
 * @param {?Editing} editing
 */
export function plansToSave(pattern, editing) {
  if (!editing) return [pattern];

  const { shift, terms, plans, andLater } = editing;

  if (pattern.startDate !== shift.day) return [pattern, changeTo(shift, { cancelled: true }, { plans })];

  const before = { ...terms, everyWeeks: terms.everyWeeks ?? 1 };
  const changed = [
    ...LINKED_TERMS,
    ...(shift.placeId ? LINKED_HOUSE_TERMS : LINKED_CLIENT_TERMS),
    ...(andLater ? LINKED_REPEAT_TERMS : []),
  ].filter((linked) => linked.some((term) => term !== 'workerName' && !sameValue(before[term], pattern[term])));

  return changed.length > 0 ? [changeTo(shift, pick(pattern, changed.flat()), { plans, andLater })] : [];
}
