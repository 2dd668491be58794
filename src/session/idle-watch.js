import { hasIdled, IDLE_MS } from './rules.js';

// A cancelled timer still runs out on the native side, so a burst of touches sets only one.
const BURST_MS = 10_000;

// The timer ignores a changed clock but stops while iOS suspends the app, and the timestamps do the opposite.
export function watchIdle({ clock, lifecycle }, onIdle) {
  let activeAt = clock.now();
  let cancelTimer = clock.after(IDLE_MS, onIdle);

  function check() {
    if (hasIdled(activeAt, clock.now())) onIdle();
  }

  function restart() {
    cancelTimer();
    activeAt = clock.now();
    cancelTimer = clock.after(IDLE_MS, onIdle);
  }

  const unsubscribe = lifecycle.subscribe(check);

  return {
    restart,
    touch() {
      check();
      if (Math.abs(clock.now() - activeAt) > BURST_MS) restart();
    },
    stop() {
      cancelTimer();
      unsubscribe();
    },
  };
}
