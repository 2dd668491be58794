import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { launchChromium } from '#tests/support/chromium.js';
import { samplePage, SHEET_TIME } from '#tests/support/hospital-sheet.js';
import { sampleOrder } from '#tests/support/order-samples.js';
import { wordsIn } from '#tests/support/reports.js';

let browser, page;

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage();
}, 120_000);

afterAll(() => browser.close());

async function printedWith(count) {
  const orders = Array.from({ length: count }, (_, index) =>
    sampleOrder(
      {
        drugName: `Metoprolol succinate ${index + 1}`,
        times: ['08:00', '20:00'],
        instructions: index % 2 === 0 ? 'With food. Do not crush.' : null,
        purpose: 'Blood pressure',
      },
      `order${index}`,
    ),
  );
  const entries = orders.map(({ id }) => ({
    orderId: id,
    status: 'given',
    givenAt: SHEET_TIME,
    doseGiven: 10,
    unit: 'mg',
  }));

  await page.setContent(samplePage({ orders, entries }));

  const bytes = await page.pdf({ preferCSSPageSize: true });

  if (process.env.SCREENSHOT_DIR) await writeFile(path.join(process.env.SCREENSHOT_DIR, `sheet-${count}.pdf`), bytes);

  return { bytes, pages: bytes.toString('latin1').match(/\/Type \/Page\b/g).length };
}

test.each([0, 4, 8, 12, 16, 20])('a full About with %i medications prints on one page', async (count) => {
  expect((await printedWith(count)).pages).toBe(1);
});

test('a list too long for one page loses nothing, and each page names the client', async ({ skip }) => {
  const { bytes, pages } = await printedWith(40);
  const words = wordsIn(bytes, skip);

  expect(pages).toBe(2);
  expect(words.match(/Metoprolol/g)).toHaveLength(40);
  expect(words.match(/Eleanor Vance/g)).toHaveLength(2);
});

test.each([
  ['Thị Hồng', 'Nguyễn', 'ltr'],
  ['美玲', '陈', 'ltr'],
  ['Оксана', 'Шевченко', 'ltr'],
  ['प्रिया', 'शर्मा', 'ltr'],
  ['Seán', "O'Brien & <Sons>", 'ltr'],
  ['فاطمة', 'الزهراء', 'rtl'],
])('the page has the name %s %s as it was typed', async (firstName, lastName, direction) => {
  await page.setContent(samplePage({ client: { firstName, lastName } }));
  expect(await page.locator(`h1 :dir(${direction})`).innerText()).toBe(`${firstName} ${lastName}`);
});
