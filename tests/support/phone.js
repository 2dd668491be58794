import path from 'node:path';
import kebabCase from 'lodash/kebabCase.js';
import uniqueId from 'lodash/uniqueId.js';
import { afterAll, expect, onTestFinished } from 'vitest';

import { controlKey } from '#dev/preview/saved-controls.js';
import { ROOT, testAddresses } from '#dev/stack/settings.js';

import { accessibilityViolations } from './accessibility.js';
import { launchChromium, SHORT_LIVED_PAGES } from './chromium.js';
import { drivePhone } from './phone-driver.js';
import { watchForProblems } from './problems.js';
import { stopReactProfiling } from './react-profiling.js';

const SIZES = { regular: { width: 390, height: 844 }, small: { width: 360, height: 640 } };
const STEP_TIMEOUT_MS = Number(process.env.STEP_TIMEOUT_MS ?? 45_000);
const { previewUrl } = testAddresses;

let browser;

afterAll(async () => (await browser)?.close());

async function newContext({ size, timezone, controls }) {
  const localStorage = Object.entries(controls)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ({ name: controlKey(1, name), value: JSON.stringify(value) }));

  browser ??= launchChromium([SHORT_LIVED_PAGES]);

  return (await browser).newContext({
    viewport: SIZES[size] ?? size,
    timezoneId: timezone,
    reducedMotion: 'reduce',
    storageState: { origins: [{ origin: previewUrl, localStorage }] },
  });
}

async function showLastScreen(page, testName) {
  const file = path.join(ROOT, '.cache/failures', `${uniqueId(`${kebabCase(testName).slice(0, 80)}-`)}.png`);

  await page.screenshot({ path: file });
  console.log(`The last screen is in ${file}\n${await page.locator('body').ariaSnapshot()}`);
}

// The phone's own zone is far from any agency's by default, so that a time shown in it fails the test.
export async function openPhone({ size = 'regular', timezone = 'Asia/Tokyo', now, ...controls } = {}) {
  const clockOffsetMs = now === undefined ? 0 : new Date(now) - Date.now();
  const context = await newContext({ size, timezone, controls: { clockOffsetMs, ...controls } });
  const problems = watchForProblems(context, previewUrl);
  const expected = [];

  context.setDefaultTimeout(STEP_TIMEOUT_MS);
  await context.addInitScript(stopReactProfiling);

  const page = await context.newPage();
  const phone = drivePhone(page);

  onTestFinished(async ({ task }) => {
    const unexpected = problems.filter((problem) => !expected.some((pattern) => pattern.test(problem)));

    if (task.result.state === 'fail' && !page.isClosed()) await showLastScreen(page, task.name);
    await context.close();
    expect([...new Set(unexpected)], 'console errors, warnings and outside requests').toEqual([]);
  });

  await page.goto(`${previewUrl}/phone.html`);

  return {
    ...phone,
    allow: (pattern) => expected.push(pattern),

    // A violation fails the test at its end, so that one run shows them all.
    async check(name) {
      const folder = process.env.SCREENSHOT_DIR;

      await phone.settle();
      if (folder) await page.screenshot({ path: path.join(folder, `${name}.png`) });
      expect.soft(await accessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
    },
  };
}
