import uniq from 'lodash/uniq.js';

import { MINUTE } from '../calendar/days.js';
import { dosesForStep } from './protocols.js';

/**
 * A seizure that is being timed, or has stopped and is not yet saved. It exists only on the worker's phone.
 *
 * @typedef {object} SeizureTimer
 * @property {string} id Also the id of the reading that it becomes.
 * @property {string} reportId The id of its report. Both are chosen at the start, so that a second save adds nothing.
 * @property {string} clientId
 * @property {object[]} steps The client's steps when it started, in order of their minutes.
 * @property {number} tappedAt When the worker started it.
 * @property {number} startedAt When the seizure began, which she can correct.
 * @property {number | null} stoppedAt
 * @property {{ party: string, at: number, reached?: true }[]} calls The calls that she dialed. A question would cover the steps,
 *   so she is asked whether they were answered only when she saves.
 */

// A worker's hands are full during a seizure, so she may record its dose afterwards, with the time of recording.
const DOSE_AFTERWARDS = 30 * MINUTE;

const dueAt = ({ startedAt }, minute) => startedAt + minute * MINUTE;

export const isRunning = ({ stoppedAt }) => stoppedAt === null;

export const timedSeconds = ({ startedAt, stoppedAt }) => Math.max(1, Math.floor((stoppedAt - startedAt) / 1000));

/** Each minute that has a step, with the instant at which it comes. */
export const callouts = (timer) =>
  uniq(timer.steps.map(({ minute }) => minute)).map((minute) => ({ minute, at: dueAt(timer, minute) }));

export const nextCallout = (timer, now) => callouts(timer).find(({ at }) => at > now);

/** The steps of the last minute that has come, those before it and those still to come. */
export function stepsAt(timer, now) {
  // A clock that was set back must not hide the first steps.
  const due = timer.steps.filter(({ minute }) => minute === 0 || dueAt(timer, minute) <= now);
  const current = due.filter(({ minute }) => minute === due.at(-1).minute);

  return { earlier: due.slice(0, due.length - current.length), current, coming: timer.steps.slice(due.length) };
}

/** The instant from which a dose answers a step. A typed time has no seconds, so it is a whole minute. */
export const dosesFrom = ({ startedAt }) => Math.floor(startedAt / MINUTE) * MINUTE;

/** Which of the `doses` since its start a stopped timer's report quotes. `done` says for each step whether it was ticked. */
export function reportedDoses({ steps, stoppedAt }, doses, done) {
  const ofTicked = steps.flatMap((step, index) => (done[index] ? dosesForStep(step, steps, doses).slice(0, 1) : []));

  return doses.filter((dose) => dose.givenAt <= stoppedAt + DOSE_AFTERWARDS || ofTicked.includes(dose));
}

/** Whether a step that was ticked, or whose minute came, offers a medication of which no dose is recorded. */
export const lacksDose = ({ steps }, doses, { done, seizureSeconds }) =>
  steps.some(
    (step, index) =>
      step.orderId &&
      (done[index] || step.minute * 60 <= seizureSeconds) &&
      dosesForStep(step, steps, doses).length === 0,
  );
