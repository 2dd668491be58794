import { expect, test } from 'vitest';

import { DEFAULT_SERVICE_RULE } from '#domain/authorizations/units.js';

import { serviceRuleDefaults, serviceRuleFormSchema } from './service-rule-form.js';

const timezone = 'America/New_York';
const program = { id: 'care', serviceCodes: ['T1019', 'S5130'] };
const authorizations = [
  { serviceCode: 'T1019', modifiers: [], firstDay: '2026-01-01', lastDay: '2026-03-31' },
  { serviceCode: 'T1019', modifiers: [], firstDay: '2026-04-01', lastDay: '2026-06-30' },
  { serviceCode: 'S5130', modifiers: [], firstDay: '2026-01-01', lastDay: '2026-12-31' },
];
const MIXES = ['authorizations:rule.mixes'];

test.each([
  ['in the middle of an authorization', { firstDay: '2026-03-12' }, MIXES],
  ['on its last day', { firstDay: '2026-03-31' }, MIXES],
  ['on the first day of the next', { firstDay: '2026-04-01' }, []],
  ['for all visits', { reach: 'allVisits' }, []],
  ['to the unit that it had', { unitLength: 'quarterHour', roundedPer: 'day' }, []],
  ['with no day', { firstDay: '' }, ['validation:required']],
])("changing a service's unit %s", (_, changes, messages) => {
  const { error } = serviceRuleFormSchema({ program, code: 'T1019', authorizations, timezone }).safeParse({
    ...serviceRuleDefaults(DEFAULT_SERVICE_RULE, { today: '2026-03-11', timezone }),
    ...{ unitLength: 'hour', reach: 'fromDay' },
    ...changes,
  });

  expect(error?.issues.map(({ message }) => message) ?? []).toEqual(messages);
});
