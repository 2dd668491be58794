import { MINUTE } from '#domain/calendar/days.js';

const BACKOFF = [5_000, 30_000, 2 * MINUTE, 10 * MINUTE];

export const backoffAfter = (failures) => BACKOFF[Math.min(failures, BACKOFF.length) - 1];

/**
 * A task whose run() starts `work`, which is tried again after a failure with a growing wait. It never runs twice at once: any
 * calls of run() meanwhile make one more run afterwards. `onState` gets { busy, error, retryAt }, and `onFailure(error)` says
 * whether to try again.
 */
export function createRetryingTask(work, { clock, onState, onFailure }) {
  let running = null;
  let again = false;
  let failures = 0;
  let cancelRetry;

  async function attempt() {
    again = false;
    cancelRetry?.();

    try {
      await work();
      failures = 0;

      return { error: null, retryAt: null };
    } catch (error) {
      const wait = onFailure(error) ? backoffAfter((failures += 1)) : null;

      if (wait) cancelRetry = clock.after(wait, run);

      return { error: String(error?.code ?? 'storage'), retryAt: wait && clock.now() + wait };
    }
  }

  async function runUntilIdle() {
    let outcome;

    onState({ busy: true });

    do outcome = await attempt();
    while (again);

    running = null;
    onState({ busy: false, ...outcome });
  }

  function run() {
    if (running) again = true;
    else running = runUntilIdle();

    return running;
  }

  return { run, cancelRetry: () => cancelRetry?.() };
}
