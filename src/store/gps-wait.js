import { chooseFix, GPS_WAIT, isWeakFix } from '#domain/gps-fix.js';

// Listens until a good fix comes or the wait is over. `ended` gives { fix, failure }, where a weak fix is still a fix.
export function waitForFix({ clock, lifecycle, location }, { tappedAt, onBetter }) {
  const heard = [];
  let fix = null;
  let finish;
  const finished = new Promise((resolve) => {
    finish = (failure = 'noFix') => resolve({ fix, failure: fix ? null : failure });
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
    clock.after(GPS_WAIT, () => finish()),
    // The system may suspend the app at any moment from here on, so a weak fix in hand is taken.
    lifecycle.subscribe((state) => state === 'background' && fix && finish()),
  ];

  return { ended: finished.finally(() => stops.forEach((stop) => stop())), stop: () => finish() };
}
