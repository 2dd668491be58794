import { hasIdled, IDLE_MS } from './rules.js';

// A cancelled timer still runs out on the native side, so a burst of touches sets only one.
const BURST_MS = 10_000;

// A timer locks an app that is running. Timers stop while the phone sleeps, so each return and each touch also compares
// two clocks with the last touch: the time of day, and the phone's uptime, which nobody can set.
export function watchIdle({ clock, lifecycle }, onIdle) {
  let activeAt, activeUptime, cancelTimer;

  const idleMs = () => clock.uptime() - activeUptime;

  function check() {
    if (idleMs() >= IDLE_MS || hasIdled(activeAt, clock.now())) onIdle();
  }

  function restart() {
    cancelTimer?.();
    activeAt = clock.now();
    activeUptime = clock.uptime();
    cancelTimer = clock.after(IDLE_MS, onIdle);
  }

  restart();
  lifecycle.subscribe(check);

  return {
    restart,
    touch() {
      check();
      if (idleMs() > BURST_MS) restart();
    },
  };
}
