import { DAY, LAST_DAY } from '../calendar/days.js';

/** A copy of `version` that stops its order at `effectiveFrom`. */
export const stopAt = (version, effectiveFrom) => ({ ...version, effectiveFrom, statedFrom: null, stopped: true });

/**
 * When each version is in force, in time order: [{ version, from, until }]. A later version replaces any earlier
 * version that has not begun by then.
 */
export function spansOf({ versions, archived, updatedAt }) {
  const last = versions.at(-1);
  const all = archived && last && !last.stopped ? [...versions, stopAt(last, updatedAt)] : versions;

  return all.reduceRight((spans, version) => {
    const until = spans[0]?.from ?? Infinity;

    return version.effectiveFrom < until ? [{ version, from: version.effectiveFrom, until }, ...spans] : spans;
  }, []);
}

/** An instant after which an order neither runs nor has a slot, in any time zone. */
export function orderMattersUntil(versions) {
  if (versions.length === 0) return 0;

  const { effectiveFrom, endDate, stopped } = versions.at(-1);

  return Math.max(effectiveFrom, stopped ? 0 : Date.parse(endDate ?? LAST_DAY) + 2 * DAY);
}
