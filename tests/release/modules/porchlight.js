const UPTIME_AT_START_MS = 5_000_000;
const HEADLESS_TIMEOUT_MS = 30_000;

/** The app's own modules, from android/ and ios/. */
export const porchlight = (system) => ({
  modules: () => ({
    HeadlessTimers: system.isIos
      ? null
      : { start: () => void system.startHeadlessTask('HeadlessTimers', {}, HEADLESS_TIMEOUT_MS) },
    Uptime: { now: () => UPTIME_AT_START_MS + system.clock.elapsed() },
  }),
});
