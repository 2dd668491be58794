import { chromium } from 'playwright-core';

import { HOST } from '#dev/addresses.js';
import { findProgram } from '#dev/stack/prerequisites.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Chromium features to disable. The first five load hidden pages and a spare process for every window. This list
// replaces Playwright's own, so the rest are taken from Playwright's.
const UNWANTED = [
  ...['InitialWebUI', 'PreloadTopChromeWebUI', 'WebUIOmniboxAimPopup', 'WebUIOmniboxPopup'],
  'SpareRendererForSitePerProcess',
  ...['AimEnabled', 'DestroyProfileOnBrowserClose', 'HttpsUpgrades', 'LensOverlay', 'MediaRouter', 'PaintHolding'],
  ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'NetworkTimeServiceQuerying', 'OptimizationHints', 'PreconnectToSearch'],
];

// A test's page lives for seconds, too briefly to repay V8's last optimizer or the collecting of a small heap.
export const SHORT_LIVED_PAGES =
  '--js-flags=--no-turbofan --single-threaded-gc --min-semi-space-size=64 --max-semi-space-size=64 --initial-old-space-size=256';

export const findChromium = () =>
  findProgram(
    process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : NAMES,
    'Install Chromium, or set CHROMIUM_PATH to where it is.',
  );

// No name resolves, so nothing can leave this computer.
export const launchChromium = (moreFlags = []) =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      `--disable-features=${UNWANTED.join()}`,
      '--disable-quic',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      ...moreFlags,
    ],
  });
