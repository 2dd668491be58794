import { expect, test, vi } from 'vitest';

import { wordsIn } from '../../../../tests/support/reports.js';
import { facts, list, PAGE_WIDTH } from './parts.js';
import { renderPdf } from './render.js';

vi.setConfig({ testTimeout: 60_000 });

const render = (content, lastName = 'Pine') =>
  renderPdf(
    { title: 'Audit packet', subtitle: 'May', content },
    {
      agency: { name: 'Maple', timezone: 'UTC' },
      client: { firstName: 'Ada', lastName, dob: '1950-01-01', recordNo: '7' },
      user: { displayName: `Dana ${lastName}` },
      now: 0,
    },
  );

const familiesIn = (bytes) => new Set(bytes.toString('latin1').match(/(?<=\/BaseFont \/[A-Z]{6}\+)[A-Za-z]+/g));

test('names, symbols and emoji print in every kind of block', async ({ skip }) => {
  const texts = ['陳美玲 陈美玲', '김민준', '髙橋 さくら', 'Đặng Thị Nguyễn', 'Ольга Ґонта', 'Kɔfi', '✓ → ⅓', '💊 👍🏽'];
  const content = texts.flatMap((text) => [
    text.normalize('NFD'),
    { text: [{ text, bold: true }, '.'] },
    facts(PAGE_WIDTH.portrait, [['Name', text]]),
    list(PAGE_WIDTH.portrait, { title: 'Notes', columns: { Text: 0 }, rows: [[text]] }),
  ]);
  const words = wordsIn(await render(content), skip);

  expect(texts.filter((text) => words.split(text).length !== 5)).toEqual([]);
  expect(words).not.toContain('[?');
});

test("each page's header and footer print the names", async ({ skip }) => {
  const pages = ['Two', 'Three'].map((text) => ({ text, pageBreak: 'before' }));
  const words = wordsIn(await render(pages, '김'), skip);

  expect([words.match(/Ada 김 · Born/g).length, words.match(/by Dana 김,/g).length]).toEqual([2, 3]);
});

test('a file embeds only the fonts that its text needs', async () => {
  expect(familiesIn(await render(['Đặng Ольга']))).toEqual(new Set(['Roboto']));
  expect(familiesIn(await render(['김민준']))).toEqual(new Set(['Roboto', 'NotoSansKR']));
});

test('text that cannot be printed rightly is marked, and equal texts share a mark', async ({ skip }) => {
  const words = wordsIn(await render(['محمد علي saw שרה, राम and 𠮷田. محمد علي left.']), skip);

  expect(words).toContain('[?1] saw [?2], [?3] and [?4]田. [?1] left.');
  expect(words).toContain('A mark such as [?1] stands for text in a script that this file cannot print.');
});

test('wide characters that outgrow a page in a narrow column are all printed', async ({ skip }) => {
  const table = list(PAGE_WIDTH.portrait, { title: 'Notes', columns: { A: 40, B: 0 }, rows: [['早'.repeat(590), '']] });

  expect(wordsIn(await render([table]), skip).match(/早/g)).toHaveLength(590);
});
