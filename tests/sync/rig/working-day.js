import { addDays, dayOf, instantOf, MINUTE } from '#domain/calendar/days.js';
import { flagsOf } from '#domain/review/review.js';
import { correction } from '#domain/visits/corrections.js';
import { visitIdOf } from '#domain/visits/requested-time.js';
import { timeOutcome } from '#domain/visits/time-outcome.js';
import { visitLength } from '#domain/visits/visit-span.js';
import { decideReview } from '#functions/review/decide-review.js';

import { phoneHours, timesheetHours } from './hours.js';
import { clockOut } from './samples.js';
import { createWorld } from './world.js';

export const REASON = 'The family confirmed it';

// Maria's and Dana's phones, and the steps of Maria's visits to Eleanor. A time such as '09:00' is yesterday's. Each step
// lets the phones sync, and gives the server's copy where there is one.
export async function workingDay() {
  const world = await createWorld();
  const { timezone } = world.server.agency;
  const maria = await world.phoneOf('maria');
  const dana = await world.phoneOf('dana');
  const day = addDays(world.today(), -1);
  const at = (time, days = 0) => (typeof time === 'number' ? time : instantOf(addDays(day, days), time, timezone));
  const settle = () => world.time.pass(MINUTE);

  async function sent(entity, saving) {
    const record = await saving;

    await settle();

    return (await world.get(entity, record.id)) ?? record;
  }

  const create = (entity, fields, phone = maria) =>
    sent(entity, phone.create(entity, { ...world.sample(entity, 'eleanor'), day, ...fields }));
  const supervise = async (entity, { id }, changes) =>
    sent(entity, dana.edit(entity, await world.get(entity, id), changes, { reason: REASON }));
  const clockIn = (time) => create('visits', { inAt: at(time), createdAt: at(time), day: dayOf(at(time), timezone) });
  const end = (visit, time) =>
    sent('visits', maria.edit('visits', visit, time ? clockOut(at(time)) : { status: 'closed' }));

  async function inReview() {
    const lists = ['conflicts', 'alerts'].map(async (collection) =>
      (await world.all(collection)).map((item) => ({ ...item, collection })),
    );

    return (await Promise.all(lists)).flat().filter(({ status }) => status === 'open');
  }

  const itemWith = async (flag) => (await inReview()).find((item) => flagsOf(item).includes(flag));

  return {
    ...{ world, maria, dana, day, timezone, at, settle, create, supervise, clockIn, end, itemWith },
    work: async (from, to) => end(await clockIn(from), to),
    openFlags: async () => (await inReview()).flatMap(flagsOf).sort(),
    request: (from, to, fields) => create('timeRequests', { inAt: at(from), outAt: to && at(to), ...fields }),
    correct: (visit, from, to) =>
      supervise('visits', visit, correction({ start: at(from), end: at(to) }, { userId: dana.userId, reason: REASON })),

    // Decides the open item with this flag, and gives the minutes that Review said the visit would then count.
    async decide(flag, decision) {
      const item = await itemWith(flag);
      const { visit } = timeOutcome(item, decision, await world.get('visits', visitIdOf(item.record)), timezone);
      const { collection, id, updatedAt: seenAt } = item;

      await world.transact((unit) =>
        decideReview(unit, world.staff.dana, { collection, id, decision, reason: REASON, seenAt }),
      );
      await settle();

      return visit ? visitLength(visit) / MINUTE : 0;
    },

    minutesPaid: async (period = { from: day, to: day }) => ({
      timesheet: (await timesheetHours(world, period)) / MINUTE,
      phone: (await phoneHours(maria, period)) / MINUTE,
    }),
  };
}
