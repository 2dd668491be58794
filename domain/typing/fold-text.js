import deburr from 'lodash/deburr.js';

const MARKS = /[\u0300-\u036f]/g;
const BEYOND_ASCII = /[\u0080-\uffff]/;

// Text as it is compared: without case or accents. Most text is plain ASCII and skips the slow step.
// Unicode splits no accent from letters such as đ, ł and ø, so `deburr` gives their plain forms.
export function foldText(text) {
  const lower = text.toLowerCase();

  return BEYOND_ASCII.test(lower) ? deburr(lower.normalize('NFD').replace(MARKS, '')).replace(/[‘’]/g, "'") : lower;
}

// A name as it is compared, so that "Elopement" and "elopement " are one.
export const foldName = (name) => foldText(name).trim().replace(/\s+/g, ' ');

/** Whether every word that was typed in a search occurs somewhere in `text`. */
export const hasWords = (text, typed) =>
  foldName(typed)
    .split(' ')
    .every((word) => foldName(text).includes(word));
