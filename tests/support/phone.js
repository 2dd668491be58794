import { controlKey } from '#dev/preview/saved-controls.js';
import { testAddresses } from '#dev/stack/settings.js';

import { openContext } from './browser-context.js';
import { drivePhone } from './phone-driver.js';
import { stopReactProfiling } from './react-profiling.js';

const SIZES = { regular: { width: 390, height: 844 }, small: { width: 360, height: 640 } };
const { previewUrl } = testAddresses;

// The signal goes only after the download, since what a phone would have by then depends on how busy the machine is.
function downloadingBeforeAirplane(phone) {
  const downloading = phone.page.getByText(/^(Downloading records|Descargando registros)/);

  async function set(changes) {
    const { airplane, silentNetwork } = await phone.controls();

    if (changes.airplane && !airplane && !silentNetwork) await downloading.first().waitFor({ state: 'detached' });
    await phone.set(changes);
  }

  return { ...phone, set };
}

// The phone's own zone is far from any agency's by default, so that a time shown in it fails the test.
export async function openPhone({ size = 'regular', timezone = 'Asia/Tokyo', now, ...controls } = {}) {
  const clockOffsetMs = now === undefined ? 0 : new Date(now) - Date.now();
  const localStorage = Object.entries({ clockOffsetMs, ...controls })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ({ name: controlKey(1, name), value: JSON.stringify(value) }));
  const { context, withChecks } = await openContext(previewUrl, {
    viewport: SIZES[size] ?? size,
    timezoneId: timezone,
    storageState: { origins: [{ origin: previewUrl, localStorage }] },
  });

  await context.addInitScript(stopReactProfiling);

  const page = await context.newPage();

  await page.goto(`${previewUrl}/phone.html`);

  return withChecks(downloadingBeforeAirplane(drivePhone(page)));
}
