import { expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '../calendar/days.js';
import { entryFlags } from './entry-flags.js';

const woken = (ms) => ({ timeType: 'sleep', endAt: 8 * HOUR, interruptions: [{ startAt: 0, endAt: ms }] });

test.for([
  ['a usual trip', { endAt: 90 * MINUTE, miles: 60 }, []],
  ['a long trip', { endAt: 91 * MINUTE }, ['longEntry']],
  ['a trip too fast to drive', { endAt: 10 * MINUTE, miles: 30 }, ['manyMiles']],
  ['a long drive with a client', { timeType: 'clientMiles', miles: 61 }, ['manyMiles']],
  ['a day of training', { timeType: 'training', endAt: 8 * HOUR }, []],
  ['a long meeting', { timeType: 'meeting', endAt: 4 * HOUR }, ['longEntry']],
  ['five hours of sleep', { ...woken(3 * HOUR), sleepAgreed: true }, []],
  ['a broken night', { ...woken(4 * HOUR), sleepAgreed: true }, ['shortSleep']],
  ['a broken night that is paid anyway', woken(4 * HOUR), []],
  ['an entry after eight days', { endAt: HOUR, firstReceivedAt: 8 * DAY }, ['lateEntry']],
  ['her change after eight days', { endAt: HOUR, history: [{ userId: 'maria', at: 8 * DAY }] }, ['lateEntry']],
  ['a supervisor’s change after eight days', { endAt: HOUR, history: [{ userId: 'dana', at: 8 * DAY }] }, []],
  ['a voided entry', { endAt: 5 * HOUR, voided: true }, []],
])('%s', ([, fields, flags]) => {
  expect(entryFlags({ timeType: 'travel', userId: 'maria', startAt: 0, firstReceivedAt: HOUR, ...fields }, {})).toEqual(
    flags,
  );
});
