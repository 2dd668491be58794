import { entrySpan } from '#domain/pay/paid-time.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

/** An entry's start and end in words, as seen from `day`. Miles with a client have none. */
export function useEntryTimes(entry, visit, day) {
  const words = useVisitWords();
  const { start, end } = entrySpan(entry, visit);

  return end > start ? words.span({ inAt: start, outAt: end }, day) : null;
}
