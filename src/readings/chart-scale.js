import max from 'lodash/max.js';
import min from 'lodash/min.js';
import range from 'lodash/range.js';

const STEPS = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000];

/** Round, evenly spaced numbers for a chart's scale, from at or below the least value to at or above the greatest. */
export function scaleMarks(values) {
  const [least, most] = [min(values), max(values)];
  const step = STEPS.find((size) => most - least <= size * 5);
  const [first, last] = [Math.floor(least / step), Math.ceil(most / step)];
  const spare = first === last ? 1 : 0;

  return range(first - spare, last + spare + 1).map((count) => count * step);
}
