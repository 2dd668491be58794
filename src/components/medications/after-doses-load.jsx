import { useAfterFirst } from '#src/hooks/use-after-first.js';
import { useRound } from '#src/medications/use-round.js';

/** Delays `children`, which read weeks of records, until today's doses are on screen, since doses matter first. */
export function AfterDosesLoad({ children, fallback = null }) {
  const { loading } = useRound();

  return useAfterFirst(!loading) ? children : fallback;
}
