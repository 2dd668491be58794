import differenceBy from 'lodash/differenceBy.js';
import unionBy from 'lodash/unionBy.js';

/** Makes to the list `onto` the additions and removals that turned `before` into `after`. `keyOf` says what is the same entry. */
export const mergeList = ({ before, after, onto }, keyOf = (entry) => entry) =>
  unionBy(differenceBy(onto, differenceBy(before, after, keyOf), keyOf), differenceBy(after, before, keyOf), keyOf);
