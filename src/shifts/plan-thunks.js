import { parseShiftId, patternIdOf, shiftIdOf } from '#domain/shifts/shift-ids.js';
import { shiftWithPlans } from '#domain/shifts/shifts.js';
import { readRecords } from '#src/store/queries.js';
import { createRecord, editRecord } from '#src/store/record-thunks.js';
import { selectAccount } from '#src/store/storage-slice.js';

export const shiftRefusal = (messageKey) => Object.assign(new Error('The shift cannot be saved'), { messageKey });

// A shift and its plans as the phone has them now, which may be newer than what a form or a message was opened with.
const readShift = (shiftId) => async (dispatch, getState) => {
  const { patternId, day } = parseShiftId(shiftId);
  const all = await dispatch(readRecords('shiftPlans', { current: true }));
  const plans = all.filter((plan) => patternIdOf(plan) === patternId);

  return shiftWithPlans(plans, day, selectAccount(getState()).agency.timezone);
};

/** Saves a move to another day: the `pattern` of one shift there, and the `cancellation` on the old day. It gives the latter. */
const saveMove = (pattern, cancellation) => async (dispatch) => {
  const old = await dispatch(readShift(shiftIdOf(cancellation.patternId, cancellation.startDate)));

  if (!old || old.shift.cancelled) throw shiftRefusal('shifts:gone');

  // The new shift comes first, so that a failure between the two leaves the client with a shift.
  const { id, startDate } = await dispatch(createRecord('shiftPlans', pattern));

  return dispatch(createRecord('shiftPlans', { ...cancellation, movedTo: shiftIdOf(id, startDate) }));
};

/** Saves what `plansToSave` gave, which is not empty, and gives the plan to hand to `undoPlan`. */
export const savePlans = ([plan, cancellation]) =>
  cancellation ? saveMove(plan, cancellation) : createRecord('shiftPlans', plan);

/** Voids a plan. Undoing a move also removes the shift on the new day, and is refused if that has been changed or moved on. */
export const undoPlan = (plan) => async (dispatch) => {
  const moved = plan.movedTo && (await dispatch(readShift(plan.movedTo)));
  const [pattern, ...changes] = moved?.plans ?? [];
  const isGivenUp = changes.some(({ cancelled, movedTo }) => cancelled && !movedTo);

  if (changes.length > 0 && !isGivenUp) throw shiftRefusal('shifts:undo.changedSince');
  await dispatch(editRecord('shiftPlans', plan, { voided: true }));
  if (pattern) await dispatch(editRecord('shiftPlans', pattern, { voided: true }));
};
