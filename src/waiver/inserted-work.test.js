import { expect, test } from 'vitest';

import { withLines, withoutSentences } from './inserted-work.js';

const OPENING = 'Worked on “Walks 0.5 mi (daily)”: ';
const ONE = `${OPENING}1 success.`;
const TWO = `${OPENING}2 successes, 1 fail.`;
const DOSE = 'Gave Lisinopril, 2.5 mg, at 8:00 AM.';

test.each([
  ['counts no trial twice', `Lunch.\n${ONE}\n${DOSE}`, [ONE, DOSE], `Lunch.\n${TWO}`],
  ['knows a goal’s line in a note that was saved and opened again', `Lunch.\n${ONE}`, [], `Lunch.\n${TWO}`],
  ['keeps words typed after a line', `${ONE} She was proud.\nNap.`, [ONE], `She was proud.\nNap.\n${TWO}`],
  ['keeps her own sentence about the goal', `${OPENING}she was tired.`, [], `${OPENING}she was tired.\n${TWO}`],
  ['changes nothing when nothing is new', `Lunch.\n${TWO}`, [TWO], `Lunch.\n${TWO}`],
])('inserting again %s', (name, text, earlier, expected) => {
  expect(withLines(text, [TWO], { earlier, openings: [OPENING] })).toBe(expected);
});

test('taking the lines out leaves what was typed, with its paragraphs', () => {
  expect(withoutSentences(`Lunch.\n\nNap.\n${ONE}\n${DOSE}\nTea.`, [ONE, DOSE])).toBe('Lunch.\n\nNap.\nTea.');
});
