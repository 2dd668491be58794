import uniqBy from 'lodash/uniqBy.js';

import { foldName } from './fold-text.js';

// A bracket that closes on its own line, a number such as 1,000, or any character that does not part two entries.
const ENTRY = /(?:\((?:[^()\n]|\([^()\n]*\))*\)|\[[^[\]\n]*\]|\b\d{1,3}(?:,\d{3})+\b|[^,;\n])+/g;

/** A list as people type one: parted by commas, semicolons or lines, except inside brackets. Repeats are dropped. */
export const parseList = (text) =>
  uniqBy((text.match(ENTRY) ?? []).map((entry) => entry.trim()).filter(Boolean), foldName);
