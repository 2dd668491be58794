import escapeRegExp from 'lodash/escapeRegExp.js';

/**
 * Takes sentences out of a note's text and keeps whatever its author typed around them. Each of `sentences` is a whole
 * sentence, and each of `openings` the start of one that runs to its first full stop.
 */
export function withoutSentences(text, sentences, openings = []) {
  const patterns = [
    ...sentences.map(escapeRegExp),
    ...openings.map((opening) => `${escapeRegExp(opening)}\\d[^.\\n]*\\.`),
  ];

  return patterns
    .reduce((left, pattern) => left.replace(new RegExp(`^${pattern} *\\n|${pattern} *`, 'gm'), ''), text)
    .trim();
}

/** Puts `lines` at the end of the text, in place of the `earlier` ones and of any other count of the same goals. */
export const withLines = (text, lines, { earlier = [], openings }) =>
  [withoutSentences(text, [...earlier, ...lines], openings), ...lines].filter(Boolean).join('\n');
