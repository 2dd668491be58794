import { expect, test } from 'vitest';

import { subjectOf } from '../records/record-subject.js';
import { replyTo } from './replies.js';
import { changeTo } from './shift-changes.js';

const shift = { patternId: 'pattern', day: '2027-01-11', clientId: 'eleanor', startAt: 1, endAt: 2 };

test.each([
  ['larkspur', 'larkspur'],
  [null, undefined],
])('the Subject of a change or a call-out names the house if there is one: %s', (placeId, houseId) => {
  const change = changeTo({ ...shift, placeId }, { cancelled: true }, { plans: [] });

  expect(subjectOf('shiftPlans', change).houseId).toBe(houseId);
  expect(subjectOf('shiftReplies', replyTo({ ...shift, placeId }, 'cannotCome')).houseId).toBe(houseId);
});
