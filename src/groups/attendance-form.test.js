import { expect, test } from 'vitest';

import { HOUR } from '#domain/calendar/days.js';
import { attendanceSchema } from '#domain/groups/schemas.js';

import { attendanceFormSchema } from './attendance-form.js';

const at = (hour) => (hour === null ? null : hour * HOUR);
const stays = (text) =>
  text.split(' ').map((pair) => {
    const [from, to] = pair.split('-').map((hour) => at(hour ? Number(hour) : null));

    return { from, to };
  });

function problems(text, { visit = { inAt: at(9) + 30_000, outAt: at(17) }, codes = [], needsReason } = {}) {
  const schema = attendanceFormSchema({ visit, now: () => at(12), codesOf: () => codes, needsReason });
  const { error } = schema.safeParse({ programId: 'north', serviceCode: null, stays: stays(text), reason: '' });

  return (error?.issues ?? []).map(({ path, message }) => `${path.join('.')} ${message}`);
}

test.each(['-', '9-17', '-10 10-', '10-11 12-13 14-'])('%s is taken, and the server takes it too', (text) => {
  expect(problems(text)).toEqual([]);
  expect(attendanceSchema.shape.stays.safeParse(stays(text)).success).toBe(true);
});

test.each([
  ['8-', 'stays.0.from groups:form.beforeVisit'],
  ['-18', 'stays.0.to groups:form.afterVisit'],
  ['11-11', 'stays.0.to groups:form.beforeArriving'],
  ['-12 11-', 'stays.1.from groups:form.beforeLeaving'],
  ['- 11-', 'stays.0.to validation:required'],
  ['-10 -', 'stays.1.from validation:required'],
])('%s is refused at the field that is wrong', (text, problem) => {
  expect(problems(text)).toEqual([problem]);
});

test('nobody leaves an open visit in the future', () => {
  expect(problems('-13', { visit: { inAt: at(9) } })).toEqual(['stays.0.to groups:form.afterVisit']);
});

test('a program with codes needs one, and a supervisor gives a reason', () => {
  expect(problems('-', { codes: ['T2017'], needsReason: true })).toEqual([
    'reason validation:required',
    'serviceCode validation:required',
  ]);
});
