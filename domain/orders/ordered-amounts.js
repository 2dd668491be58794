import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import max from 'lodash/max.js';
import memoize from 'lodash/memoize.js';
import min from 'lodash/min.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';

import { addDays, dayOf, daysBetween, timeOf, weekdayOf } from '../calendar/days.js';
import { parseSlotId } from '../medications/slot-ids.js';
import { dosesOf } from './time-keys.js';

/** Whether a version's amount depends on the time of day, the weekday or the step of a taper. */
export const amountVaries = ({ doseByTime, doseByWeekday, steps }) => Boolean(doseByTime || doseByWeekday || steps);

/** A taper's steps with their first and last days, `from` and `to`. A last step that goes on has a null `to`. */
export const datedSteps = ({ startDate, steps }) =>
  steps.map((step, index) => {
    const from = addDays(startDate, sumBy(steps.slice(0, index), 'days'));

    return { ...step, from, to: step.days ? addDays(from, step.days - 1) : null };
  });

/** The day of a taper's steps that a dose belongs to. It is not the dose's own day if its time was moved across midnight. */
export const stepDayOf = ({ stepShifts }, day, time) => (stepShifts?.[time] ? addDays(day, -stepShifts[time]) : day);

function stepOn({ startDate, steps }, day) {
  let daysIn = daysBetween(startDate, day);

  if (daysIn < 0) return null;

  for (const step of steps) {
    if (!step.days || daysIn < step.days) return step;
    daysIn -= step.days;
  }

  return null;
}

/** The amount that a version orders at one of its times on a day, or null if it orders none then. */
export function amountOn(version, day, time) {
  const { dose, doseByTime, doseByWeekday, steps } = version;

  if (steps) return stepOn(version, stepDayOf(version, day, time))?.doseByTime[time] || null;
  if (doseByWeekday) return doseByWeekday[weekdayOf(day)] ?? null;

  return (doseByTime ? doseByTime[time] : dose) ?? null;
}

const keysByAmount = (amounts) =>
  uniq(
    Object.keys(amounts)
      .sort()
      .map((key) => amounts[key]),
  )
    .filter(Boolean)
    .map((dose) => [
      dose,
      Object.keys(amounts)
        .filter((key) => amounts[key] === dose)
        .sort(),
    ]);

const byTime = (amounts) => keysByAmount(amounts).map(([dose, times]) => ({ dose, times }));

/**
 * The days on which a taper's steps are given: [{ step, from, to, amounts: [{ dose, times }] }]. `step` counts from 1. A time that
 * was moved across midnight has days of its own, so one step can have several spans. A step with no dose has one, with no amounts.
 */
export function stepSpans(version) {
  const timesByShift = Object.entries(groupBy(version.times, (time) => version.stepShifts?.[time] ?? 0));

  return datedSteps(version).flatMap(({ doseByTime, from, to }, index) => {
    const spans = timesByShift.map(([shift, times]) => ({
      step: index + 1,
      from: addDays(from, Number(shift)),
      to: to && addDays(to, Number(shift)),
      amounts: byTime(pick(doseByTime, times)),
    }));
    const withDoses = spans.filter(({ amounts }) => amounts.length > 0);

    return withDoses.length > 0 ? sortBy(withDoses, 'from') : spans.slice(0, 1);
  });
}

/**
 * The `stepSpans` that people are shown. A taper that was moved across midnight leaves out the doses from before this version,
 * since they were given at the old time, a day apart from these dates. Without a `timezone` it leaves out none.
 */
export function shownSpans(version, timezone) {
  const { stepShifts, effectiveFrom } = version;
  const spans = stepSpans(version);

  if (!stepShifts || !effectiveFrom || !timezone) return spans;

  const [day, time] = [dayOf(effectiveFrom, timezone), timeOf(effectiveFrom, timezone)];
  const firstDayOf = ({ amounts }) => (amounts.some(({ times }) => max(times) >= time) ? day : addDays(day, 1));
  const left = spans
    .map((span) => ({ ...span, from: max([span.from, firstDayOf(span)]) }))
    .filter(({ from, to }) => !to || from <= to);

  return left.length > 0 ? left : spans.slice(-1);
}

/** A version's `startDate` and `endDate` as people read them. A taper's follow its times that were moved across midnight. */
export function shownDates(version, timezone) {
  if (!version.steps || !version.stepShifts) return pick(version, 'startDate', 'endDate');

  const spans = shownSpans(version, timezone);

  return { startDate: min(spans.map(({ from }) => from)), endDate: version.endDate && max(spans.map(({ to }) => to)) };
}

/**
 * Each amount of a version whose amount varies, with when it applies: [{ dose, times, weekdays?, step?, from?, to? }].
 * The list is empty for any other version. With a `timezone`, a taper has only its `shownSpans`.
 */
export function amountLines(version, timezone) {
  const { times, doseByTime, doseByWeekday, steps } = version;

  if (steps)
    return shownSpans(version, timezone).flatMap(({ amounts, ...span }) => amounts.map((one) => ({ ...one, ...span })));

  return doseByWeekday
    ? keysByAmount(doseByWeekday).map(([dose, own]) => ({ dose, times, weekdays: own.map(Number) }))
    : byTime(doseByTime ?? {});
}

/** The different amounts of a version whose amount varies. */
export const amountsOf = (version) => uniq(amountLines(version).map(({ dose }) => dose));

// Callers compare versions by identity, so each amount of a version has one copy.
const copiesByVersion = new WeakMap();

/** A version whose amount varies, as it reads for the doses of one amount. */
export function withAmount(version, amount) {
  if (!copiesByVersion.has(version)) {
    const milligramsIn = (dose) => version.mgPerDose && mapValues(version.mgPerDose, (mg) => mg * dose);

    copiesByVersion.set(
      version,
      memoize((dose) => ({ ...version, dose, mgPerDose: milligramsIn(dose) })),
    );
  }

  return copiesByVersion.get(version)(amount);
}

function amountOfSlot(version, slotId) {
  const { day, key } = parseSlotId(slotId);
  const dose = dosesOf(version).find((one) => one.key === key);

  return dose ? amountOn(version, addDays(day, dose.dayShift), dose.time) : null;
}

/**
 * A version of an order with the `dose` that it orders for one slot. A dose that is given late therefore keeps its own
 * day's amount. If the version has no amount for the slot, because it took the slot away, the last one that had is used.
 */
export function versionForSlot(order, version, slotId) {
  if (!version || !slotId || !amountVaries(version)) return version;

  const hasAmount = (one) => !amountVaries(one) || amountOfSlot(one, slotId);
  const earlier = order.versions.filter(({ effectiveFrom }) => effectiveFrom <= version.effectiveFrom);
  const source = [...order.versions, ...earlier, version].findLast(hasAmount) ?? version;
  const amount = amountVaries(source) && amountOfSlot(source, slotId);

  return amount ? withAmount(source, amount) : source;
}
