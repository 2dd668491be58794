import { testAddresses } from '#dev/stack/settings.js';

import { openContext } from './browser-context.js';
import { DESK_SIZES, driveDesk, shiftClock } from './desk-driver.js';

const { deskUrl } = testAddresses;

/** Opens the desk's production build in a browser of its own. `openTab()` opens it once more in the same browser. */
export async function openDesk({ size = 'regular', timezone = 'Asia/Tokyo', language = 'en-US', now } = {}) {
  // The first request waits for the build, which can take longer than a step may.
  await fetch(deskUrl, { method: 'HEAD' });

  const { context, withChecks } = await openContext(deskUrl, {
    viewport: DESK_SIZES[size] ?? size,
    timezoneId: timezone,
    locale: language,
  });

  await context.addInitScript(shiftClock, now === undefined ? 0 : new Date(now) - Date.now());

  async function openTab(address = '') {
    const page = await context.newPage();

    await page.goto(deskUrl + address);

    return { ...withChecks(driveDesk(page)), openTab };
  }

  return openTab();
}
