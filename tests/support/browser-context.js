import path from 'node:path';
import kebabCase from 'lodash/kebabCase.js';
import uniqueId from 'lodash/uniqueId.js';
import { afterAll, expect, onTestFinished } from 'vitest';

import { ROOT } from '#dev/stack/settings.js';

import { accessibilityViolations } from './accessibility.js';
import { launchChromium, SHORT_LIVED_PAGES } from './chromium.js';
import { watchForProblems } from './problems.js';

const STEP_TIMEOUT_MS = Number(process.env.STEP_TIMEOUT_MS ?? 45_000);

let browser;

afterAll(async () => (await browser)?.close());

async function showLastScreen(page, testName) {
  const file = path.join(ROOT, '.cache/failures', `${uniqueId(`${kebabCase(testName).slice(0, 80)}-`)}.png`);

  await page.screenshot({ path: file });
  console.log(`The last screen is in ${file}\n${await page.locator('body').ariaSnapshot()}`);
}

/**
 * Opens a browser context for the test under way, which fails if a page logs a problem. `withChecks` adds `allow` and `check`
 * to the driver of one of its pages.
 */
export async function openContext(appUrl, options) {
  browser ??= launchChromium([SHORT_LIVED_PAGES]);

  const context = await (await browser).newContext({ reducedMotion: 'reduce', ...options });
  const problems = watchForProblems(context, appUrl);
  const expected = [];

  context.setDefaultTimeout(STEP_TIMEOUT_MS);

  onTestFinished(async ({ task }) => {
    const unexpected = problems.filter((problem) => !expected.some((pattern) => pattern.test(problem)));

    if (task.result.state === 'fail') for (const page of context.pages()) await showLastScreen(page, task.name);
    await context.close();
    expect([...new Set(unexpected)], 'console errors, warnings and outside requests').toEqual([]);
  });

  const withChecks = (driver) => ({
    ...driver,
    allow: (pattern) => expected.push(pattern),

    // A violation fails the test at its end, so that one run shows them all.
    async check(name) {
      const folder = process.env.SCREENSHOT_DIR;

      await driver.settle();
      if (folder) await driver.page.screenshot({ path: path.join(folder, `${name}.png`) });
      expect.soft(await accessibilityViolations(driver.page), `accessibility of ${name}`).toEqual([]);
    },
  });

  return { context, withChecks };
}
