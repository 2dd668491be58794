import isObject from 'lodash/isObject.js';

import { ImportProblem } from '../problems.js';

const MAX_VALUES = 5000;
const MAX_DEPTH = 30;

/** Refuses a resource that is far larger or deeper than a real one, without visiting all of it. */
export function checkResourceSize(resource) {
  let level = [resource];
  let count = 0;

  for (let depth = 0; level.length > 0; depth += 1) {
    if (depth === MAX_DEPTH) throw new ImportProblem('tooDeep', { limit: MAX_DEPTH });

    const lists = level.map((one) => (Array.isArray(one) ? one : Object.values(one)));

    for (const { length } of lists) count += length;
    if (count > MAX_VALUES) throw new ImportProblem('tooManyValues', { limit: MAX_VALUES });
    level = lists.flat().filter(isObject);
  }
}
