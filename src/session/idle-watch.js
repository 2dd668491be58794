import { hasIdled, IDLE_MS } from './rules.js';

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
      restart();
    },
    stop() {
      cancelTimer();
      unsubscribe();
    },
  };
}
