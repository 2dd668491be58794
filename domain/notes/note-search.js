import { foldText } from '../typing/fold-text.js';

// The notes' text without case or accents, cached by list so that it is not worked out again for each letter typed. A
// list of notes never changes in place.
const folded = new WeakMap();

const searchable = ({ text, category }) => [foldText(text), foldText(category ?? '')];

export const searchWords = (search) => foldText(search).split(/\s+/).filter(Boolean);

export function searchNotes(notes, words) {
  if (words.length === 0) return [...notes];
  if (!folded.has(notes)) folded.set(notes, notes.map(searchable));

  const texts = folded.get(notes);
  const matches = ([text, category]) => words.every((word) => text.includes(word) || category.includes(word));

  return notes.filter((_, index) => matches(texts[index]));
}

/**
 * Cuts a text into parts for highlighting, as [{ text, match }]. Removing case and accents can change a letter's
 * length, so each position in the folded text is mapped back to its letter.
 */
export function splitByMatches(text, words) {
  if (words.length === 0) return [{ text, match: false }];

  const letters = [...text];
  const folds = letters.map(foldText);
  const letterAt = folds.flatMap((fold, index) => Array(fold.length).fill(index));
  const plain = folds.join('');
  const matched = new Set();
  const parts = [];

  for (const word of words) {
    for (let at = plain.indexOf(word); at >= 0; at = plain.indexOf(word, at + 1)) {
      letterAt.slice(at, at + word.length).forEach((index) => matched.add(index));
    }
  }

  letters.forEach((letter, index) => {
    const last = parts.at(-1);

    // An accent typed as a mark of its own folds to nothing and stays with its letter.
    if (last && (last.match === matched.has(index) || !folds[index])) last.text += letter;
    else parts.push({ text: letter, match: matched.has(index) });
  });

  return parts;
}
