import { setImmediate as idle } from 'node:timers/promises';
import pull from 'lodash/pull.js';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy.js';

// Time that moves only when asked. One event and all that follows from it finish before the next begins, so a run repeats.
export function createTime(start) {
  const events = [];
  let now = start;

  async function runNext() {
    const { at, callback } = events.shift();

    now = at;
    await callback();
    await idle();
  }

  return {
    now: () => now,

    after(ms, callback) {
      const event = { at: now + ms, callback };

      events.splice(sortedLastIndexBy(events, event, 'at'), 0, event);

      return () => void pull(events, event);
    },

    async pass(ms) {
      const end = now + ms;

      await idle();
      while (events[0]?.at <= end) await runNext();
      now = end;
    },

    async passUntil(isDone, mostMs) {
      const end = now + mostMs;

      await idle();

      while (!isDone()) {
        if (!(events[0]?.at <= end)) throw new Error(`Still waiting after ${mostMs} ms`);
        await runNext();
      }
    },
  };
}
