import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PICTURES, picturesShown } from '#tests/support/doc-pages.js';

// Small text is still sharp at this quality, and a phone's screen takes about 20 KB.
const WEBP_QUALITY = 60;

/**
 * Decides which pictures the tour takes, and writes them.
 *
 * @typedef {object} Camera
 * @property {string} folder
 * @property {(name: string) => boolean} wants
 * @property {(page: import('playwright-core').Page, name: string) => Promise<void>} shoot
 * @property {() => string[]} missing The wanted pictures that have not been taken.
 */

/** @returns {Camera} One that writes a PNG of every screen. */
export function everyScreenCamera(folder) {
  mkdirSync(folder, { recursive: true });

  return {
    folder,
    wants: () => true,
    shoot: (page, name) => page.screenshot({ path: path.join(folder, `${name}.png`) }),
    missing: () => [],
  };
}

/** @returns {Camera} One that writes a WebP of each screen that a page of the docs shows in that language. */
export function docsCamera(language) {
  const folder = path.join(PICTURES, language);
  const shown = picturesShown().filter((file) => path.dirname(file) === folder);
  const left = new Set(shown.map((file) => path.basename(file, '.webp')));

  mkdirSync(folder, { recursive: true });

  return {
    folder,
    wants: (name) => left.has(name),
    missing: () => [...left],

    // Playwright's own screenshots are only PNG or JPEG.
    async shoot(page, name) {
      if (!left.delete(name)) return;

      const chromium = await page.context().newCDPSession(page);
      const { data } = await chromium.send('Page.captureScreenshot', { format: 'webp', quality: WEBP_QUALITY });

      writeFileSync(path.join(folder, `${name}.webp`), data, 'base64');
    },
  };
}
