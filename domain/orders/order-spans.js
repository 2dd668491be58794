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
