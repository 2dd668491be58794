import fc from 'fast-check';
import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import range from 'lodash/range.js';
import { expect, test } from 'vitest';

import { createMemoryDatabase } from '#dev/seed/memory-database.js';
import { addDays, DAY, dayOf, HOUR, instantOf, MINUTE, startOfWeek } from '#domain/calendar/days.js';
import { thresholdsOn, withOvertimeRule } from '#domain/pay/overtime.js';
import { changedSinceClose } from '#domain/payroll/late-changes.js';
import { firstDayToCheck, openStatements } from '#domain/payroll/own-statements.js';
import { firstPayDay, hasEnded, openPeriod } from '#domain/payroll/pay-periods.js';
import { PAY_FREQUENCIES } from '#domain/payroll/schemas.js';
import { linesOf, RATES, sumFigures } from '#domain/payroll/statements.js';
import { closePeriod, reopenPeriod } from '#functions/payroll/close-period.js';
import { viewPeriod } from '#functions/payroll/view-period.js';
import { AGENCY_DOCUMENT, inUnit } from '#functions/records/unit-of-work.js';

import { requireIndex } from './indexes/planner.js';

const TIMEZONE = 'America/New_York';
// The clocks go forward on March 8.
const FIRST_DAY = '2026-02-16';
const WORKERS = ['maria', 'james'];
// Ten minutes are no whole number of hundredths of an hour, so rounding is put to the test too.
const STEP = 10 * MINUTE;
const STEPS_AN_HOUR = HOUR / STEP;
const user = { id: 'dana', displayName: 'Dana' };

const length = fc.integer({ min: 1, max: 30 * STEPS_AN_HOUR });
const work = {
  userId: fc.constantFrom(...WORKERS),
  ago: fc.oneof(fc.nat(6 * 24 * STEPS_AN_HOUR), fc.nat(70 * 24 * STEPS_AN_HOUR)),
  length,
};
const does = (name, fields, weight = 1) => ({ weight, arbitrary: fc.record({ does: fc.constant(name), ...fields }) });
const steps = fc.array(
  fc.oneof(
    does('work', { ...work, days: fc.integer({ min: 1, max: 5 }) }, 6),
    does('train', work),
    does('correct', { which: fc.nat(), moved: fc.integer({ min: -140, max: 140 }), length }, 2),
    does('removeOrRestore', { which: fc.nat() }),
    does('moveTraining', { which: fc.nat(), ago: work.ago }),
    does('wait', { days: fc.integer({ min: 1, max: 12 }) }, 3),
    does('close', {}, 4),
    does('reopen', {}),
    does('setPeriods', { every: fc.constantFrom(...PAY_FREQUENCIES), shift: fc.nat(30) }),
    does('setOvertime', {
      daysAgo: fc.nat(60),
      dailyAfter: fc.constantFrom(null, 8),
      doubleAfter: fc.constantFrom(null, 12),
    }),
  ),
  { minLength: 30, maxLength: 60 },
);

// Goes through a worker's time ten minutes by ten minutes, with none of the product's arithmetic.
function trueHours(spans, agency) {
  const worked = [...new Set(spans.flatMap(([start, end]) => range(start, end, STEP)))].sort(
    (one, other) => one - other,
  );
  const [inDay, regularInWeek, weeks] = [{}, {}, {}];

  for (const day of worked.map((at) => dayOf(at, TIMEZONE))) {
    const week = startOfWeek(day, agency.weekStart);
    const { dailyAfter, doubleAfter } = thresholdsOn(agency, day);
    const isPast = (count, hours) => hours !== null && count >= hours * STEPS_AN_HOUR;
    let rate = 'regular';

    if (isPast(inDay[day], dailyAfter) || isPast(regularInWeek[week], 40)) rate = 'overtime';
    if (isPast(inDay[day], doubleAfter)) rate = 'double';
    inDay[day] = (inDay[day] ?? 0) + 1;
    if (rate === 'regular') regularInWeek[week] = (regularInWeek[week] ?? 0) + 1;
    if (day >= firstPayDay(agency) && day <= agency.lastPayClose.to)
      (weeks[week] ??= []).push({ [rate]: 1 / STEPS_AN_HOUR });
  }

  return weeks;
}

const ratesByWeek = (linesByWeek) =>
  Object.fromEntries(
    Object.entries(linesByWeek)
      .map(([week, lines]) => [week, pick(sumFigures(lines), RATES)])
      .filter(([, rates]) => Object.values(rates).some(Boolean)),
  );

function createPayroll(weekStart, every) {
  const database = createMemoryDatabase(requireIndex);
  let now = instantOf(FIRST_DAY, '12:00', TIMEZONE) + 10 * DAY;
  const seen = { closes: 0, adjustments: 0 };
  const today = () => dayOf(now, TIMEZONE);
  const agency = () => database.get(AGENCY_DOCUMENT, 'maple');
  const context = () => ({ database, agency: agency(), user, clock: () => now });
  const all = (collection, ...where) => database.select({ collection, where });
  const own = (collection, userId, ...where) => all(collection, ['userId', '==', userId], ...where);
  const put = (collection, record) => database.store([{ collection, record: { ...record, receivedAt: now } }]);
  const set = (fields) => put(AGENCY_DOCUMENT, { ...agency(), ...fields });
  const add = (collection, at, fields) =>
    put(collection, { id: `${collection}${all(collection).length}`, day: dayOf(at, TIMEZONE), ...fields });

  function change(collection, which, changesTo) {
    const record = all(collection)[which % all(collection).length];

    if (record) put(collection, { ...record, ...changesTo(record) });
  }

  function checkPhone(userId, { workers }) {
    const changes = agency().lastPayClose
      ? ['visits', 'timeEntries'].flatMap((collection) => own(collection, userId, changedSinceClose(agency())))
      : [];
    const from = firstDayToCheck(agency(), today(), changes);
    const records = { visits: own('visits', userId), entries: own('timeEntries', userId) };
    const shown = openStatements(records, own('payStatements', userId), { agency: agency(), from, today: today() });

    expect(linesOf(shown.at(-1))).toEqual(workers.filter(({ id }) => id === userId).flatMap(linesOf));
  }

  function checkPaid(userId) {
    const spans = [
      ...own('visits', userId)
        .filter(({ deleted }) => !deleted)
        .map((visit) => [visit.correctedInAt ?? visit.inAt, visit.correctedOutAt ?? visit.outAt]),
      ...own('timeEntries', userId).map(({ startAt, endAt }) => [startAt, endAt]),
    ];
    const lines = own('payStatements', userId, ['deleted', '==', false]).flatMap(linesOf);

    expect(ratesByWeek(groupBy(lines, 'week'))).toEqual(ratesByWeek(trueHours(spans, agency())));
  }

  const actions = {
    work({ userId, ago, length: count, days }) {
      for (const inAt of range(days).map((back) => now - (ago + count) * STEP - back * DAY))
        add('visits', inAt, { userId, status: 'closed', inAt, outAt: inAt + count * STEP });
    },

    train({ userId, ago, length: count }) {
      const startAt = now - (ago + count) * STEP;

      add('timeEntries', startAt, { userId, timeType: 'training', startAt, endAt: startAt + count * STEP });
    },

    correct: ({ which, moved, length: count }) =>
      change('visits', which, ({ inAt }) => ({
        correctedInAt: inAt + moved * STEP,
        correctedOutAt: inAt + (moved + count) * STEP,
      })),

    removeOrRestore: ({ which }) => change('visits', which, ({ deleted }) => ({ deleted: !deleted })),

    moveTraining: ({ which, ago }) =>
      change('timeEntries', which, ({ day, pastDays = [] }) => {
        const startAt = now - ago * STEP - HOUR;

        return { startAt, endAt: startAt + HOUR, day: dayOf(startAt, TIMEZONE), pastDays: [...pastDays, day] };
      }),

    wait: ({ days }) => (now += days * DAY),
    setPeriods: ({ every: other, shift }) => set({ payroll: { every: other, from: addDays(FIRST_DAY, shift) } }),

    setOvertime: ({ daysAgo, dailyAfter, doubleAfter }) =>
      set({ overtimeRules: withOvertimeRule(agency(), { from: addDays(today(), -daysAgo), dailyAfter, doubleAfter }) }),

    async reopen() {
      const request = { id: agency().lastPayClose?.id, reason: 'Too soon', seenExportAt: null };

      if (request.id) await inUnit(database, { agency: agency(), now }, (unit) => reopenPeriod(unit, user, request));
    },

    async close() {
      const { from, to } = openPeriod(agency());

      while (!hasEnded({ to }, today())) now += DAY;

      const before = all('payStatements');
      const view = await viewPeriod(context(), { from });

      for (const userId of WORKERS) checkPhone(userId, view);
      await closePeriod(context(), { from, fingerprint: view.fingerprint });
      WORKERS.forEach(checkPaid);
      expect(all('payStatements')).toEqual(expect.arrayContaining(before));
      seen.closes += 1;
      seen.adjustments += view.workers.flatMap(({ adjustments }) => adjustments).length;
    },
  };

  set({ id: 'maple', timezone: TIMEZONE, weekStart, updatedAt: 0, payroll: { every, from: FIRST_DAY } });
  for (const id of WORKERS) put('users', { id, displayName: id, active: true });

  return {
    seen,

    async run(step) {
      now += STEP;
      await actions[step.does](step);
    },
  };
}

test('closed periods and their adjustments always add up to each week’s true hours and overtime', async () => {
  const seen = { closes: 0, adjustments: 0 };

  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 7 }),
      fc.constantFrom(...PAY_FREQUENCIES),
      steps,
      async (weekStart, every, list) => {
        const payroll = createPayroll(weekStart, every);

        for (const step of [...list, { does: 'close' }]) await payroll.run(step);
        for (const name of Object.keys(seen)) seen[name] += payroll.seen[name];
      },
    ),
    { seed: 21, numRuns: 30 },
  );

  expect(seen.closes).toBeGreaterThan(150);
  expect(seen.adjustments).toBeGreaterThan(150);
}, 120_000);
