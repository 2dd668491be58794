import { expect, test } from 'vitest';

import { isOffSchedule } from './off-schedule.js';

const room = { id: 'room', clientId: 'rosa', placeId: 'house' };
const shift = (state, terms) => ({ clientId: 'rosa', startAt: 9, endAt: 13, state, ...terms });

test.for([
  ['she has no shifts', [], 10, false],
  ['her shifts are for someone else', [shift('planned', { clientId: 'mei' })], 14, false],
  ['she clocked out in the middle of the shift', [shift('worked')], 10, false],
  ['she only offered to take shifts there', [shift('offered'), shift('notHers')], 14, false],
  ['the shift is over', [shift('worked')], 14, true],
  ['the house’s shift is over', [shift('worked', { clientId: 'walter', placeId: 'house' })], 14, true],
  ['it was cancelled', [shift('cancelled')], 10, true],
  ['she cannot come', [shift('calledOut')], 10, true],
])('whether a visit is off schedule when %s', ([, shifts, now, expected]) => {
  expect(isOffSchedule(room, shifts, now)).toBe(expected);
});
