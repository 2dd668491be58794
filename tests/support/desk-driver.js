import { drivePhone } from './phone-driver.js';

export const DESK_SIZES = { regular: { width: 1280, height: 720 }, large: { width: 1920, height: 1080 } };

/** An init script that sets the browser's clock `offsetMs` ahead. The production build has no controls of its own. */
export function shiftClock(offsetMs) {
  const realNow = Date.now;

  if (window === window.top && location.protocol === 'http:')
    Date.now = () => realNow() + offsetMs + Number(localStorage.getItem('test-skipped-ms'));
}

// What a person does at the desk: what she does with a phone, without its controls.
export function driveDesk(page) {
  const { controls, set, setClock, ...driver } = drivePhone(page, { hasControls: false });

  return {
    ...driver,
    now: () => page.evaluate(() => Date.now()),
    setOffline: (offline) => page.context().setOffline(offline),

    async advance(ms, { unlock = true } = {}) {
      await page.evaluate(async (more) => {
        localStorage.setItem('test-skipped-ms', Number(localStorage.getItem('test-skipped-ms')) + more);
        // The desk's timers look at the clock once a second.
        await new Promise((resolve) => setTimeout(resolve, 1100));
      }, ms);
      if (unlock) await driver.unlockIfLocked();
    },
  };
}
