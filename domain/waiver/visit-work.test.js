import { expect, test } from 'vitest';

import { HOUR } from '../calendar/days.js';
import { workDuring } from './visit-work.js';

test("only what the visit's worker did during it is gathered", () => {
  const visit = { userId: 'ana', status: 'closed', inAt: HOUR + 20_000, outAt: 2 * HOUR };
  const goals = [{ id: 'tried' }, { id: 'untried' }];
  const trial = { goalId: 'tried', userId: 'ana', result: 'success', at: 1.5 * HOUR };
  const dose = { userId: 'ana', givenAt: HOUR };
  const trials = [trial, { ...trial, userId: 'bo' }, { ...trial, at: 3 * HOUR }];
  const doses = [dose, { ...dose, voided: true }, { ...dose, givenAt: 0 }];

  expect(workDuring(visit, { goals, trials, doses })).toEqual({
    goals: [{ goal: goals[0], counts: { success: 1, fail: 0, prompted: 0 } }],
    doses: [dose],
  });
  expect(workDuring({ ...visit, status: 'open', outAt: null }, { goals, trials, doses }).goals[0].counts.success).toBe(
    2,
  );
});
