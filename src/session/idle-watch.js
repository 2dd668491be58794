import { hasIdled, IDLE_MS } from './rules.js';

// The timer library keeps a cancelled timer running natively, so touches this close together share one timer.
const BURST_MS = 10_000;

// Calls `onIdle` when the app has gone untouched for IDLE_MS. Timers stop while the phone sleeps, so each return to the app
// and each touch also measures the time since the last touch: by the time of day, and by the uptime, which nobody can set.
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
