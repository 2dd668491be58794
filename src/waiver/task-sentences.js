import { TASK_RESULTS } from '#domain/tasks/schemas.js';
import { resultsOfVisit } from '#domain/tasks/visit-tasks.js';
import { formatFor } from '#src/i18n/format.js';
import { resultSentence } from '#src/tasks/task-words.js';

import { inEveryLanguage } from './note-languages.js';

/**
 * What a waiver note says of one task's result. The note's text has the English.
 *
 * @typedef {{ id: string, en: string, es: string }} TaskSentence
 */

// A result from a later day of the visit is dated, since the same task may come twice.
const sentenceOf = (record, visit) => ({
  id: record.id,
  ...inEveryLanguage((lng) =>
    record.day === visit.day
      ? resultSentence(record, lng)
      : `${formatFor(lng, 'UTC').shortDate(record.day)}: ${resultSentence(record, lng)}`,
  ),
});

// A sentence that another note of the visit has is left out, so that no service is claimed twice.
const unclaimedBy = (notes) => (sentence) => !notes.some(({ activities }) => activities.includes(sentence.en));

/**
 * The sentences for a visit's results.
 *
 * @returns {TaskSentence[]}
 */
export const taskSentences = ({ visit, taskResults, otherNotes }) =>
  resultsOfVisit(visit, taskResults)
    .filter(({ result }) => TASK_RESULTS.includes(result))
    .map((record) => sentenceOf(record, visit))
    .filter(unclaimedBy(otherNotes));

/** The sentences with which a saved note was written. For a result that has changed since, it is the one found in its text. */
export const sentencesBehind = (note, { visit, taskResults, otherNotes }) =>
  resultsOfVisit(visit, taskResults)
    .flatMap((record) => {
      if (record.updatedAt <= note.updatedAt) return record.result ? sentenceOf(record, visit) : [];
      if (record.createdAt > note.updatedAt) return [];

      const earlier = TASK_RESULTS.map((result) => sentenceOf({ ...record, result }, visit));

      return earlier.find(({ en }) => note.activities.includes(en)) ?? [];
    })
    .filter(unclaimedBy(otherNotes));

/**
 * Brings a note's text from the sentences `before` to those `after`. A changed one is rewritten where it stands, and a new
 * one goes last. Whatever the author typed stays, and a sentence that she deleted returns only if its result changes.
 */
export function withSentencesUpdated(text, before, after) {
  const lines = text.trim() ? text.trimEnd().split('\n') : [];
  const differs = (others) => (one) => !others.some(({ id, en }) => id === one.id && en === one.en);
  const unplaced = new Map(after.filter(differs(before)).map(({ id, en }) => [id, en]));

  for (const { id, en } of before.filter(differs(after))) {
    // A line that starts with it is preferred, since a dated sentence contains an undated one.
    const first = lines.findIndex((line) => line.startsWith(en));
    const index = first >= 0 ? first : lines.findIndex((line) => line.includes(en));

    if (index < 0) continue;

    const line = lines[index].replace(en, () => unplaced.get(id) ?? '').trim();

    lines.splice(index, 1, ...(line ? [line] : []));
    unplaced.delete(id);
  }

  return [...lines, ...unplaced.values()].join('\n');
}
