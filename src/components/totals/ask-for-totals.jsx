import { useAskForTotals } from '#src/totals/use-ask-for-totals.js';

/** Draws nothing. It is a component of its own, so that each change of the totals does not redraw the navigator. */
export function AskForTotals() {
  useAskForTotals();

  return null;
}
