import { afterEach, expect, test } from 'vitest';

import { TASK_RESULTS, TASK_TYPES } from '#domain/tasks/schemas.js';
import { i18n } from '#src/i18n/i18n.js';

import { translatedText } from './note-languages.js';
import { sentencesBehind, taskSentences, withSentencesUpdated } from './task-sentences.js';

const visit = { id: 'visit', userId: 'maria', day: '2026-06-01' };
const tick = (taskType, result, fields) => ({
  ...{ id: taskType, taskId: taskType, taskType, result, visitId: 'visit', userId: 'maria', day: visit.day },
  ...{ createdAt: 1, updatedAt: 1, ...fields },
});
const sentences = (taskResults, otherNotes = []) => taskSentences({ visit, taskResults, otherNotes });
const startingText = (...args) => withSentencesUpdated('', [], sentences(...args));
const [bathed, fed] = [tick('bathing', 'done'), tick('meals', 'done')];

afterEach(() => i18n.changeLanguage('en'));

test('a note starts in English on a Spanish phone, and reads back in Spanish with her own words as typed', async () => {
  await i18n.changeLanguage('es');

  const plants = tick('ownWords', 'notNeeded', { taskName: 'Water plants ($&)', taskNameEs: 'Regar ($1)' });
  const results = [plants, tick('meals', 'refused'), bathed, tick('laundry', null)];
  const text = startingText(results);

  expect(text).toBe('Helped with bathing.\nThe client refused help with meals.\n“Water plants ($&)” was not needed.');
  expect(translatedText(`${text} Llovió.`, sentences(results), 'es')).toBe(
    'Ayudé con el baño.\nEl cliente rechazó la ayuda con las comidas.\nNo hizo falta “Regar ($1)”. Llovió.',
  );
});

test('every type and result has a sentence of its own in each language', () => {
  const all = TASK_TYPES.flatMap((type) =>
    TASK_RESULTS.flatMap((result) => sentences([tick(type, result, { taskName: 'Mail' })])),
  );

  expect(new Set(all.flatMap(({ en, es }) => [en, es])).size).toBe(TASK_TYPES.length * TASK_RESULTS.length * 2);
});

test.for([
  [
    'a changed result',
    [{ ...bathed, result: 'refused' }, fed],
    'The client refused help with bathing. Warm water.\nHelped with meals.\nWe sang.',
  ],
  ['a cleared result', [bathed, { ...fed, result: null }], 'Helped with bathing. Warm water.\nWe sang.'],
  [
    'a new result',
    [bathed, fed, tick('laundry', 'done')],
    'Helped with bathing. Warm water.\nHelped with meals.\nWe sang.\nHelped with laundry.',
  ],
  ['another visit', [], 'Warm water.\nWe sang.'],
])('the text follows %s and keeps what she typed', ([, results, expected]) => {
  const text = 'Helped with bathing. Warm water.\nHelped with meals.\nWe sang.';

  expect(withSentencesUpdated(text, sentences([bathed, fed]), sentences(results))).toBe(expected);
});

test('a sentence that she deleted stays out, and so does one that another note of the visit has', () => {
  const more = sentences([bathed, fed, tick('laundry', 'done')]);

  expect(withSentencesUpdated('Helped with meals.', sentences([bathed, fed]), more)).toBe(
    'Helped with meals.\nHelped with laundry.',
  );
  expect(startingText([bathed, fed], [{ activities: 'Helped with bathing.' }])).toBe('Helped with meals.');
});

test('the same task on two days of a visit changes on one day only', () => {
  const breakfast = { ...fed, id: 'breakfast', day: '2026-06-02' };
  const after = sentences([fed, { ...breakfast, result: 'notNeeded' }]);

  expect(withSentencesUpdated(startingText([fed, breakfast]), sentences([fed, breakfast]), after)).toBe(
    'Helped with meals.\nJun 2: No help was needed with meals.',
  );
});

test('an unsent note that is edited takes in what has changed since it was signed', () => {
  const note = { activities: 'Helped with bathing.', updatedAt: 5 };
  const taskResults = [
    { ...bathed, result: 'refused', updatedAt: 6 },
    fed,
    tick('laundry', 'done', { createdAt: 7, updatedAt: 7 }),
  ];

  expect(
    withSentencesUpdated(
      note.activities,
      sentencesBehind(note, { visit, taskResults, otherNotes: [] }),
      sentences(taskResults),
    ),
  ).toBe('The client refused help with bathing.\nHelped with laundry.');
});
