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

/**
 * Appends `lines` to a note's text. It first takes out the `earlier` lines, and any sentence that starts with one of
 * `openings`, which is an older count for the same goal.
 */
export const withLines = (text, lines, { earlier = [], openings }) =>
  [withoutSentences(text, [...earlier, ...lines], openings), ...lines].filter(Boolean).join('\n');
