import { setImmediate as nextTurn } from 'node:timers/promises';
import minBy from 'lodash/minBy.js';

/**
 * The phone's time. It moves only in `advance`, and never while the app is computing or a server is answering, so a slow
 * computer cannot make the app miss a deadline.
 */
export function createClock(startAt) {
  const timers = new Set();
  const work = new Set();
  let elapsed = 0;
  let slept = 0;
  let setWrongBy = 0;

  async function finishWork() {
    do {
      await Promise.allSettled(work);
      await nextTurn();
    } while (work.size > 0);
  }

  async function advance(ms) {
    const end = elapsed + ms;

    for (;;) {
      await finishWork();

      const next = minBy([...timers], 'at');

      if (!next || next.at > end) break;
      timers.delete(next);
      elapsed = next.at;
      next.callback();
    }

    elapsed = end;
  }

  return {
    /** Milliseconds since the test began. */
    elapsed: () => elapsed,
    /** `elapsed` without the time that the phone has slept, as in `performance.now()`. */
    awake: () => elapsed - slept,
    /** The right time, as satellites give it. */
    trueNow: () => startAt + elapsed,
    /** The time that the phone shows. */
    now: () => startAt + elapsed + setWrongBy,

    set(at) {
      setWrongBy = at - startAt - elapsed;
    },

    /** Returns a function that cancels the timer. Only an alarm counts the time that the phone sleeps. */
    after(ms, callback, { isAlarm = false } = {}) {
      const timer = { at: elapsed + Math.max(0, Math.ceil(ms) || 0), callback, isAlarm };

      timers.add(timer);

      return () => timers.delete(timer);
    },

    /** Keeps time still until `promise` settles. */
    waitFor(promise) {
      work.add(promise);

      return promise.finally(() => work.delete(promise));
    },

    advance,

    /** Deep sleep, in which the processor stops and every timer with it. */
    sleep(ms) {
      slept += ms;
      elapsed += ms;
      for (const timer of timers) timer.at = timer.isAlarm ? Math.max(timer.at, elapsed) : timer.at + ms;

      return advance(0);
    },
  };
}
