import { expect, test } from 'vitest';

import { protocolFormSchema, protocolFromForm, protocolToForm, stepToForm } from './protocol-form.js';

const saved = (protocol, values) => protocolFromForm(protocol, protocolFormSchema(protocol).parse(values));
const problems = (protocol, values) =>
  (protocolFormSchema(protocol).safeParse(values).error?.issues ?? []).map(({ path, message }) => [
    path.join('.'),
    message,
  ]);

test("a seizure's steps are saved by minute, and those of one minute as written", () => {
  const steps = [5, 0, 5].map((minute, index) => stepToForm({ minute, text: 'abc'[index] }));

  expect(saved('seizure', { steps }).seizureSteps.map(({ text }) => text)).toEqual(['b', 'a', 'c']);
});

test('a protocol that is opened and saved is unchanged', () => {
  const lowSugarSteps = [
    { text: 'Juice', spanish: 'Jugo', orderId: null },
    { text: 'Gel', spanish: null, orderId: 'gel' },
  ];
  const client = { lowSugarSteps, glucoseLow: 70 };

  expect(saved('lowSugar', protocolToForm(client, 'lowSugar'))).toEqual(client);
});

test("a seizure's step needs its minute and its words", () => {
  expect(problems('seizure', { steps: [stepToForm({})] })).toEqual([
    ['steps.0.text', 'validation:required'],
    ['steps.0.minute', 'validation:required'],
  ]);
});

test('steps need a limit that can bring them up', () => {
  const steps = [stepToForm({ text: 'Juice' })];

  expect(problems('bowel', { steps, bowelDays: null })).toEqual([['bowelDays', 'validation:required']]);
  expect(problems('lowSugar', { steps, glucoseLow: 4 })).toEqual([['glucoseLow', 'readings:limits.unlikely']]);
  expect(saved('bowel', { steps: [], bowelDays: null })).toEqual({ bowelSteps: null, bowelDays: null });
});
