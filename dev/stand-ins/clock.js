const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

export function createClock(controls) {
  const elapsed = () => Date.now() + controls.get().skippedMs;

  return {
    now: () => elapsed() + controls.get().clockOffsetMs,
    uptime: elapsed,

    after(ms, callback) {
      const dueAt = elapsed() + ms;
      const unwatch = controls.watch(({ skippedMs }) => skippedMs, arm);
      let timer;

      function cancel() {
        clearTimeout(timer);
        unwatch();
      }

      function ring() {
        if (elapsed() < dueAt) return arm();
        cancel();
        callback();
      }

      function arm() {
        clearTimeout(timer);
        timer = setTimeout(ring, Math.min(Math.max(0, dueAt - elapsed()), LONGEST_TIMEOUT_MS));
      }

      arm();

      return cancel;
    },
  };
}
