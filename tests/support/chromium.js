import { chromium } from 'playwright-core';

import { HOST } from '#dev/addresses.js';
import { findProgram } from '#dev/stack/prerequisites.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Chromium features to disable. The first four load two hidden pages for every window. This list replaces Playwright's
// own, so the rest are taken from Playwright's.
const UNWANTED = [
  ...['InitialWebUI', 'PreloadTopChromeWebUI', 'WebUIOmniboxAimPopup', 'WebUIOmniboxPopup'],
  ...['AimEnabled', 'DestroyProfileOnBrowserClose', 'HttpsUpgrades', 'LensOverlay', 'MediaRouter', 'PaintHolding'],
  ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'NetworkTimeServiceQuerying', 'OptimizationHints', 'PreconnectToSearch'],
];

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
