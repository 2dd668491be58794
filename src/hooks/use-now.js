import { useEffect, useState } from 'react';

import { HOUR, MINUTE } from '#domain/calendar/days.js';

import { useServices } from './use-services.js';

/** Makes a `nextMoment` for `useNow` that renews the time every `step` milliseconds, counted from `since`. */
export const every =
  (step, since = 0) =>
  (now) =>
    since + (Math.floor((now - since) / step) + 1) * step;

/**
 * The time, renewed at `nextMoment(now)`, by default each minute, and on return to the app, where timers may have been
 * suspended. `useNow(every(1000, visit.inAt))` ticks a timer.
 */
export function useNow(nextMoment = every(MINUTE)) {
  const { clock, lifecycle } = useServices();
  const [reading, setReading] = useState(() => ({ now: clock.now() }));
  const next = nextMoment(reading.now) ?? Infinity;

  useEffect(() => {
    // Waking at least hourly also catches a phone whose clock was changed.
    const wait = next > reading.now ? Math.min(Math.max(next - clock.now(), 0), HOUR) : HOUR;

    return clock.after(wait, () => setReading({ now: clock.now() }));
  }, [clock, next, reading]);

  useEffect(
    () => lifecycle.subscribe((state) => state === 'active' && setReading({ now: clock.now() })),
    [clock, lifecycle],
  );

  return reading.now;
}
