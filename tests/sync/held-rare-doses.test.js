import { expect, test } from 'vitest';

import { addDays, HOUR, instantOf, MINUTE, weekdayOf } from '#domain/calendar/days.js';
import { NO_REPEAT } from '#domain/orders/schedule-days.js';
import { sweepAgency } from '#functions/medications/sweep.js';
import { FIRST_VERSION } from '#tests/support/defaults.js';

import { createWorld } from './rig/world.js';

const SCHEDULES = {
  daily: () => ({}),
  everyThirdDay: () => ({ everyDays: 3 }),
  weekly: (day) => ({ weekdays: [weekdayOf(day)] }),
  fortnightly: () => ({ everyDays: 14 }),
  monthly: (day) => ({ monthDay: Number(day.slice(8)), everyDays: NO_REPEAT }),
  once: (day) => ({ endDate: day }),
};

// It is an hour before Eleanor's dose.
async function beforeDose(schedule) {
  const world = await createWorld();
  const startDate = addDays(world.today(), 1);
  const versions = [{ ...FIRST_VERSION, times: ['12:00'], startDate, ...SCHEDULES[schedule](startDate) }];
  const [order] = await world.add([['medOrders', { clientId: 'eleanor', versions }]]);
  const startAt = instantOf(startDate, '11:00', world.server.agency.timezone);

  await world.time.pass(startAt - world.time.now());

  const maria = await world.phoneOf('maria');
  const sent = async (saving) => (await Promise.all([saving, world.time.pass(MINUTE)]))[0];

  return {
    markAway: () => sent(maria.create('holds', { clientId: 'eleanor', kind: 'away', startAt })),
    voidHold: async ({ id }) =>
      sent(maria.edit('holds', await world.get('holds', id), { voided: true, voidReason: 'Wrong client' })),

    async passDose() {
      await world.time.pass(3 * HOUR);
      await sweepAgency({ ...world.server, now: world.time.now() });
    },

    inReview: async () =>
      (await world.all('alerts')).flatMap(({ status, recordId, flags }) =>
        status === 'open' && recordId === order.id ? flags : [],
      ),
  };
}

test.for([
  ['daily', []],
  ['everyThirdDay', []],
  ['weekly', ['rareDoseHeld']],
  ['fortnightly', ['rareDoseHeld']],
  ['monthly', ['rareDoseHeld']],
  ['once', ['rareDoseHeld']],
])('a %s dose that falls in an absence leaves %j in Review', async ([schedule, flags]) => {
  const dose = await beforeDose(schedule);

  await dose.markAway();
  await dose.passDose();
  expect(await dose.inReview()).toEqual(flags);
});

test('a missed monthly dose stays in Review through an absence that is dated back, and then voided', async () => {
  const dose = await beforeDose('monthly');

  await dose.passDose();

  const absence = await dose.markAway();

  expect(await dose.inReview()).toEqual(['rareDoseHeld']);
  await dose.voidHold(absence);
  expect(await dose.inReview()).toEqual(['missedDose']);
});
