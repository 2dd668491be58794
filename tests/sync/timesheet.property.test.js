import sortBy from 'lodash/sortBy.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { expect, test } from 'vitest';

import { createRandom } from '#dev/seed/random.js';
import { addDays, dayOf, HOUR, instantOf, MINUTE } from '#domain/calendar/days.js';
import { correction } from '#domain/visits/corrections.js';
import { timesheet } from '#functions/visits/reports/timesheet.js';
import { visitVerification } from '#functions/visits/reports/visit-verification.js';

import { reportContext } from './rig/hours.js';

const ZONES = ['America/New_York', 'America/Phoenix', 'America/Los_Angeles'];
// Each is ten days or so before the clocks go forward, before they go back, or far from either.
const FIRST_DAYS = ['2026-02-26', '2026-10-22', '2026-06-01'];
const PERIOD_DAYS = 30;

// Gives the visit and, worked out apart from the app's rules, the time that it must be paid.
function randomVisit(random, { from, timezone }) {
  const timeOn = (day) => instantOf(day, random.pick(['00:00', '06:45', '14:10', '23:30', '23:59']), timezone);
  const length = (longest) => random.pick([random.between(1, 600) * MINUTE, 24 * HOUR, 72 * HOUR, longest]);
  const inAt = timeOn(addDays(from, random.between(2, 16))) + random.between(0, 59_999);
  const punched = random.chance(0.05) ? -HOUR : length(random.between(73, 200) * HOUR);
  const day = dayOf(inAt, timezone);
  const userId = random.pick(['ana', 'ben']);
  const visit = { id: random.id(), userId, authorName: userId, day, status: 'closed', inAt, outAt: inAt + punched };

  if (random.chance(0.1)) return { visit: { ...visit, deleted: true }, ms: 0 };
  if (random.chance(0.1)) return { visit: { ...visit, outAt: null, status: random.pick(['open', 'closed']) }, ms: 0 };
  if (random.chance(0.5)) return { visit, ms: punched > 0 && punched <= 72 * HOUR ? punched : 0 };

  const start = timeOn(addDays(day, random.between(-1, 1)));
  const ms = length(72 * HOUR);

  return { visit: { ...visit, ...correction({ start, end: start + ms }, { userId: 'dana', reason: 'Called' }) }, ms };
}

// The time that lies in at least one of a worker's visits, added up over the workers.
function timeCovered(worked) {
  const reached = {};

  return sumBy(
    sortBy(
      worked.map(({ visit, ms }) => ({ ...visit, start: visit.correctedInAt ?? visit.inAt, ms })),
      'start',
    ),
    ({ userId, start, ms }) => {
      const from = Math.max(start, reached[userId] ?? 0);

      reached[userId] = Math.max(from, start + ms);

      return reached[userId] - from;
    },
  );
}

const worldWith = (visits, agency) => ({
  server: { agency },
  time: { now: () => 0 },
  all: (entity) => (entity === 'visits' ? visits : []),
});

function randomSplit(random, { from, to }) {
  const last = addDays(from, random.between(0, 8));

  return last >= to ? [{ from, to }] : [{ from, to: last }, ...randomSplit(random, { from: addDays(last, 1), to })];
}

test('the reports for any split of a period add up to the hours worked, and to its overtime', async () => {
  for (let seed = 1; seed <= 100; seed += 1) {
    const random = createRandom(seed);
    const agency = { name: 'Maple', timezone: random.pick(ZONES), weekStart: random.between(1, 7) };
    const from = random.pick(FIRST_DAYS);
    const period = { from, to: addDays(from, PERIOD_DAYS) };
    const worked = times(20, () => randomVisit(random, { from, ...agency }));
    const world = worldWith(
      worked.map(({ visit }) => visit),
      agency,
    );
    const total = async (report, periods, figure) =>
      sum(await Promise.all(periods.map(async (one) => (await report(reportContext(world, one))).summary[figure])));
    const parts = randomSplit(random, period);

    expect(await total(timesheet, [period], 'workedMs'), `seed ${seed}`).toBe(timeCovered(worked));
    expect(await total(timesheet, parts, 'workedMs'), `seed ${seed}`).toBe(timeCovered(worked));
    expect(await total(visitVerification, parts, 'workedMs'), `seed ${seed}`).toBe(sumBy(worked, 'ms'));
    expect(await total(timesheet, parts, 'overtimeMs'), `seed ${seed}`).toBe(
      await total(timesheet, [period], 'overtimeMs'),
    );
  }
});

test('the longest visit, moved a day, still counts on the fifth day when the clocks go forward', async () => {
  const timezone = 'America/New_York';
  const start = instantOf('2026-03-06', '23:30', timezone);
  const visit = {
    id: 'v',
    userId: 'ana',
    authorName: 'Ana',
    day: '2026-03-05',
    ...correction({ start, end: start + 72 * HOUR }, {}),
  };
  const { summary } = await timesheet(
    reportContext(worldWith([visit], { timezone, weekStart: 2 }), { from: '2026-03-10', to: '2026-03-10' }),
  );

  expect(summary.workedMs).toBe(30 * MINUTE);
});
