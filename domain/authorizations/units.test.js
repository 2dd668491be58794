import { expect, test } from 'vitest';

import { billedUnits, maxUnits, unitRuleOf, withServiceRule } from './units.js';

test.each([
  [[23, 23], 'eight-minute', 4, 3],
  [[37, 37], 'eight-minute', 4, 5],
  [[7, 7], 'eight-minute', 0, 1],
  [[16, 16], 'started', 4, 3],
  [[29, 29], 'completed', 2, 3],
])('visits of %j minutes, %s, are %i units by visit and %i by day', (minutes, rounding, ...expected) => {
  expect(['visit', 'day'].map((per) => billedUnits(minutes, { rounding, per }))).toEqual(expected);
});

test.each([
  [30, 1, 0, 0],
  [31, 1, 1, 0],
  [60, 1, 1, 1],
  [91, 2, 2, 1],
])('%i minutes are %i started hours, %i by the midpoint and %i completed', (minutes, ...expected) => {
  expect(['started', 'eight-minute', 'completed'].map((rounding) => maxUnits(minutes, rounding, 'hour'))).toEqual(
    expected,
  );
});

test.each([
  [[], 0],
  [[5], 1],
  [[480, 480, 480], 1],
  [[25 * 60], 1],
  [[48 * 60], 2],
])('visits of %j minutes are %i daily units', (minutes, expected) => {
  const program = { rounding: 'completed', serviceRules: [{ code: 'T1020', unitLength: 'day', roundedPer: 'visit' }] };

  expect(billedUnits(minutes, unitRuleOf(program, 'T1020', 0))).toBe(expected);
});

test('a visit keeps the rule that its service had when it began', () => {
  const program = {
    rounding: 'started',
    serviceRules: [{ code: 'S5130', appliesAt: 100, unitLength: 'hour', roundedPer: 'day', groupModifiers: [] }],
    pastValues: [{ rounding: 'completed', until: 100 }],
  };

  expect(unitRuleOf(program, 'S5130', 99)).toMatchObject({
    rounding: 'completed',
    unitLength: 'quarterHour',
    per: 'visit',
  });
  expect(unitRuleOf(program, 'S5130', 100)).toMatchObject({ rounding: 'started', unitLength: 'hour', per: 'day' });
});

test("a rule replaces its code's rules from its own start on", () => {
  const rules = [{ code: 'A' }, { code: 'A', appliesAt: 200 }, { code: 'B', appliesAt: 200 }];
  const [later, always] = [100, null].map((appliesAt) => ({ code: 'A', appliesAt }));

  expect(withServiceRule(rules, later)).toEqual([rules[0], rules[2], later]);
  expect(withServiceRule(rules, always)).toEqual([rules[2], always]);
});
