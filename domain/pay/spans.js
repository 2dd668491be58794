import sumBy from 'lodash/sumBy.js';

/** @typedef {{ start: number, end: number }} Span The time from one instant up to another. */

export const spanOf = ({ startAt, endAt }) => ({ start: startAt, end: endAt ?? startAt });

export const lengthOf = (spans) => sumBy(spans, ({ start, end }) => end - start);

/** The same time as spans that are in order and apart. */
export function merged(spans) {
  const result = [];

  for (const { start, end } of [...spans].sort((one, other) => one.start - other.start)) {
    const last = result.at(-1);

    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else if (end > start) result.push({ start, end });
  }

  return result;
}

/** The time that is in `spans` and not in `others`. */
export function without(spans, others) {
  const cuts = merged(others);
  const result = [];
  let first = 0;

  for (const { start, end } of merged(spans)) {
    let from = start;

    while (cuts[first]?.end <= start) first += 1;

    for (let index = first; cuts[index]?.start < end; index += 1) {
      if (cuts[index].start > from) result.push({ start: from, end: cuts[index].start });
      from = cuts[index].end;
    }

    if (from < end) result.push({ start: from, end });
  }

  return result;
}

/** The time that is in both lists. */
export const within = (spans, others) => without(spans, without(spans, others));

/** The first `ms` of spans that are in order and apart. */
export function firstOf(spans, ms) {
  let left = ms;

  return spans.flatMap(({ start, end }) => {
    const taken = Math.min(left, end - start);

    left -= taken;

    return taken > 0 ? [{ start, end: start + taken }] : [];
  });
}
