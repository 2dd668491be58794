import { expect, test } from 'vitest';

import { HOUR } from '../calendar/days.js';
import { correction } from './corrections.js';
import { overtakenTimes } from './missed-punches.js';

const at = (hours) => Date.UTC(2026, 5, 8) + hours * HOUR;
const visit = { userId: 'maria', status: 'open', inAt: at(9) };
const corrected = (start, end, userId = 'dana') => correction({ start: at(start), end: at(end) }, { userId });

test.for([
  ['was ended at 11:00', corrected(9, 11), undefined, 9],
  ['was moved to 8:30 and ended at 11:00', corrected(8.5, 11), undefined, 8.5],
  ['was ended while her request for 8:00 waited', corrected(9, 11), { inAt: at(8) }, 8],
  ['was removed', { deleted: true }, undefined, 9],
])('a failed 12:30 clock-out is requested when its visit %s', ([, changes, waiting, start]) => {
  expect(overtakenTimes({ side: 'out', at: at(12.5) }, { ...visit, ...changes }, waiting)).toEqual({
    inAt: at(start),
    outAt: at(12.5),
  });
});

test.for([
  ['is still open', {}],
  ['was ended by her without a punch', { status: 'closed' }],
  ['was ended at 12:30', corrected(9, 12.5)],
  ['was corrected by herself', corrected(9, 11, 'maria')],
  ['has her own request for an end', corrected(9, 11), { inAt: at(9), outAt: at(12) }],
  ['would be too long to count', corrected(-80, -70)],
])('a failed 12:30 clock-out is not requested when its visit %s', ([, changes, waiting]) => {
  expect(overtakenTimes({ side: 'out', at: at(12.5) + 20_000 }, { ...visit, ...changes }, waiting)).toBeNull();
});
