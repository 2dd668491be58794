import { MINUTE } from '#domain/calendar/days.js';
import { flagsOf, inOrderOfUrgency } from '#domain/review/review.js';
import { decideReview } from '#functions/review/decide-review.js';

import { createWorld } from './world.js';

// A world with Maria's and Dana's phones, and the steps of work that is done offline and then reaches Review.
export async function offlineWork() {
  const world = await createWorld();
  const settle = () => world.time.pass(MINUTE);
  const record = (phone, entity, fields) => phone.create(entity, { ...world.sample(entity, 'eleanor'), ...fields });

  // The open items, most urgent first.
  async function inReview() {
    const items = [...(await world.all('conflicts')), ...(await world.all('alerts'))];

    return inOrderOfUrgency(items.filter(({ status }) => status === 'open'));
  }

  return {
    ...{ world, settle, record, inReview },
    maria: await world.phoneOf('maria'),
    dana: await world.phoneOf('dana'),
    reviewFlags: async () => (await inReview()).map(flagsOf),

    // Gives the server's copy of a new record.
    async sent(phone, entity, fields) {
      const { id } = await record(phone, entity, fields);

      await settle();

      return world.get(entity, id);
    },

    // The phone has no signal during `work` and for `wait` after it, and then syncs.
    async offline(phone, work, wait = MINUTE) {
      phone.set({ airplane: true });
      await work();
      await world.time.pass(wait);
      phone.set({ airplane: false });
      await settle();
    },

    async decide({ id, kind, updatedAt: seenAt }, decision) {
      const request = { collection: kind ? 'conflicts' : 'alerts', id, decision, reason: 'Called her', seenAt };

      await world.transact((unit) => decideReview(unit, world.staff.dana, request));
      await settle();
    },
  };
}
