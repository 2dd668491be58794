import range from 'lodash/range.js';
import { expect, test } from 'vitest';

import {
  MEDICATION_REMINDERS,
  medicationRemindersBeside,
  reminderAt,
  reminderChanges,
  SHIFT_REMINDERS,
} from './reminder-changes.js';

const hundredOf = (kind) => range(1, 101).map((at) => reminderAt(kind, at));

test("a group cancels its own reminders and no one else's", () => {
  const present = ['dose-5', 'patch-6', 'shift-7', 'step-timer-5', 'unsent-work'];

  expect(reminderChanges(MEDICATION_REMINDERS, [], present, 0).cancel).toEqual(['dose-5', 'patch-6']);
  expect(reminderChanges(SHIFT_REMINDERS, [], present, 0).cancel).toEqual(['shift-7']);
});

test.for([
  [0, 50, 0],
  [3, 47, 3],
  [40, 36, 14],
])('with %i shifts to come, the soonest %i dose times and %i shifts ring', ([count, ...expected]) => {
  const doses = reminderChanges(medicationRemindersBeside(count), hundredOf('dose'), [], 10).schedule;
  const shifts = reminderChanges(SHIFT_REMINDERS, hundredOf('shift').slice(0, 10 + count), [], 10).schedule;

  expect(doses[0].at).toBe(11);
  expect([doses.length, shifts.length]).toEqual(expected);
});
