import range from 'lodash/range.js';
import { expect, test } from 'vitest';

import { MEDICATION_REMINDERS, reminderAt, reminderChanges, SHIFT_REMINDERS } from './reminder-changes.js';

const hundredOf = (kind) => range(1, 101).map((at) => reminderAt(kind, at));

test("a group cancels its own reminders and no one else's", () => {
  const present = ['dose-5', 'patch-6', 'shift-7', 'step-timer-5', 'unsent-work'];

  expect(reminderChanges(MEDICATION_REMINDERS, [], present, 0).cancel).toEqual(['dose-5', 'patch-6']);
  expect(reminderChanges(SHIFT_REMINDERS, [], present, 0).cancel).toEqual(['shift-7']);
});

test('doses and shifts each schedule their soonest, and together leave 14 of the 64 that iOS keeps', () => {
  const doses = reminderChanges(MEDICATION_REMINDERS, hundredOf('dose'), [], 10).schedule;
  const shifts = reminderChanges(SHIFT_REMINDERS, hundredOf('shift'), [], 10).schedule;

  expect([doses[0].at, shifts[0].at]).toEqual([11, 11]);
  expect(doses.length + shifts.length).toBe(50);
});
