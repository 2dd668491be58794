import { nextCallout, stepsAt } from '#domain/protocols/seizure-timer.js';
import { useNow } from '#src/hooks/use-now.js';

/** A running timer's `stepsAt` the present, renewed as each minute with a step comes. */
export function useTimerSteps(timer) {
  const now = useNow((at) => nextCallout(timer, at)?.at);

  return stepsAt(timer, now);
}
