import uniq from 'lodash/uniq.js';

import { instantOf } from '../../../domain/calendar/days.js';
import { parseShiftId, patternIdOf } from '../../../domain/shifts/shift-ids.js';
import { shiftsBetween, shiftWithPlans } from '../../../domain/shifts/shifts.js';

/** The plans that pass `filter` and still matter at the instant `at`. */
export const findLivePlans = (unit, filter, at) => unit.find('shiftPlans', [filter, ['mattersUntil', '>=', at]]);

/** A pattern's changes for more than one day, which are few however old the pattern is. */
export const findSeriesChanges = (unit, patternId) =>
  unit.find('shiftPlans', [
    ['onlyThisDay', '==', false],
    ['patternId', '==', patternId],
  ]);

/** A pattern and the changes that can bear on one of its days. It is empty if there is no such pattern. */
export async function findPlansFor(unit, { patternId, day }) {
  const [pattern, series, ofDay] = await Promise.all([
    unit.get('shiftPlans', patternId),
    findSeriesChanges(unit, patternId),
    unit.find('shiftPlans', [
      ['startDate', '==', day],
      ['patternId', '==', patternId],
    ]),
  ]);

  return pattern ? [pattern, ...series, ...ofDay.filter(({ onlyThisDay }) => onlyThisDay)] : [];
}

/** @returns {Promise<?import('../../../domain/shifts/shifts.js').Shift>} The shift with this id as it now stands, or null. */
export async function readShift(unit, shiftId) {
  const named = parseShiftId(shiftId);

  return (named && shiftWithPlans(await findPlansFor(unit, named), named.day, unit.agency.timezone)?.shift) ?? null;
}

/** A worker's shifts that start on the days `from` to `to`, with the cancelled ones. */
export async function readWorkerShifts(unit, { workerId, from, to }) {
  const { timezone } = unit.agency;
  const findLive = (field, value) => findLivePlans(unit, [field, '==', value], instantOf(from, '00:00', timezone));
  const patternIds = uniq((await findLive('workerId', workerId)).map(patternIdOf));
  const plans = await Promise.all(patternIds.flatMap((id) => [unit.get('shiftPlans', id), findLive('patternId', id)]));

  return shiftsBetween(plans.flat(), { from, to, workerId }, timezone);
}
