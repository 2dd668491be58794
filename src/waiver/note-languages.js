import escapeRegExp from 'lodash/escapeRegExp.js';
import sortBy from 'lodash/sortBy.js';

import { LANGUAGES } from '#src/i18n/i18n.js';

// The app writes its part of a waiver note in English, for the payer, and keeps each sentence in the worker's language too.

/** One sentence by language, as { en, es }. */
export const inEveryLanguage = (write) => Object.fromEntries(LANGUAGES.map(({ value }) => [value, write(value)]));

/** A note's text with each of `sentences` put into a language. What its author typed or reworded stays as it is. */
export function translatedText(text, sentences, lng) {
  if (sentences.length === 0) return text;

  const longestFirst = sortBy(sentences, ({ en }) => -en.length);
  const pattern = new RegExp(longestFirst.map(({ en }) => escapeRegExp(en)).join('|'), 'g');

  return text.replace(pattern, (found) => sentences.find(({ en }) => en === found)[lng]);
}
