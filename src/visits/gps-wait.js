import { chooseFix, GPS_WAIT, isWeakFix } from '#domain/visits/gps-fix.js';

// With Precise Location off, the system gives its rough position at once or not for minutes, so a long wait is no use.
const APPROXIMATE_WAIT = 3000;

export const allowsFix = (permission) => permission === 'granted' || permission === 'approximate';

/**
 * Watches the GPS until an accurate position (a fix) comes or the wait is over. `ended` resolves to { fix, failure },
 * with the best fix so far even if it is weak.
 */
export function waitForFix({ clock, lifecycle, location }, { permission, tappedAt, onBetter }) {
  const [wait, noFixCause] = permission === 'approximate' ? [APPROXIMATE_WAIT, 'approximate'] : [GPS_WAIT, 'noFix'];
  const heard = [];
  let fix = null;
  let finish;
  const finished = new Promise((resolve) => {
    finish = (failure = noFixCause) => resolve({ fix, failure: fix ? null : failure });
  });

  function hear(reading) {
    heard.push({ ...reading, heardAt: clock.now() });

    const best = chooseFix(heard, tappedAt);

    if (best === fix) return;
    fix = best;
    onBetter(fix);
    if (!isWeakFix(fix)) finish();
  }

  const stops = [
    location.watch(hear, (cause) => cause !== 'unavailable' && finish(cause)),
    clock.after(wait, () => finish()),
    // The system may suspend an app in the background at any moment, so the wait then ends with a weak fix if there is
    // one.
    lifecycle.subscribe((state) => state === 'background' && fix && finish()),
  ];

  return { ended: finished.finally(() => stops.forEach((stop) => stop())), stop: () => finish() };
}
