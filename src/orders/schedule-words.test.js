import { expect, test } from 'vitest';

import { formatFor } from '#src/i18n/format.js';
import { i18n } from '#src/i18n/i18n.js';

import { changeWords } from './change-words.js';
import { presentScheduleWords, versionWords } from './schedule-words.js';

const METHOTREXATE = {
  ...{ drugName: 'Methotrexate', strength: '2.5 mg', dose: 4, unit: 'tablets', route: 'oral' },
  ...{ times: ['08:00'], startDate: '2026-06-01' },
};

test.for([
  [{}, 'Every day at 8:00 AM. From Jun 1, 2026.'],
  [{ weekdays: [1], instructions: 'With food.' }, 'Only on Mon at 8:00 AM. From Jun 1, 2026. With food.'],
  [{ givenBy: { '08:00': 'family' } }, 'Every day at 8:00 AM. Family gives it at 8:00 AM. From Jun 1, 2026.'],
  [{ stopped: true, instructions: 'With food.' }, 'Stopped.'],
])('an order reads with its strength and its days: %j', ([fields, words]) => {
  expect(versionWords(i18n.t, formatFor('en', 'UTC'), { ...METHOTREXATE, ...fields })).toBe(
    `Methotrexate 2.5 mg: 4 tablets · oral. ${words}`,
  );
});

test.for([
  [{ dose: 1 }, '1 tablet · oral.'],
  [{ weekdays: [1], prescriber: 'Dr. Ito' }, 'Only on Mon at 8:00 AM. From Jun 1, 2026. Prescriber: Dr. Ito'],
])('a waiting change says what changes: %j', ([fields, words]) => {
  expect(changeWords(i18n.t, formatFor('en', 'UTC'), METHOTREXATE, { ...METHOTREXATE, ...fields })).toBe(words);
});

test.for([
  ['2026-05-30', 'Jun 1 to Jun 2: 4 tablets at 8:00 AM.'],
  ['2026-06-04', 'Jun 3 to Jun 4: 3 tablets at 8:00 AM.'],
  ['2026-06-05', 'Jun 5 to Jun 6: 2 tablets at 8:00 AM.'],
])('on %s a worker reads only one step of a taper', ([today, words]) => {
  const steps = [4, 3, 2].map((amount) => ({ days: 2, doseByTime: { '08:00': amount } }));
  const taper = { ...METHOTREXATE, dose: null, steps, endDate: '2026-06-06' };

  expect(presentScheduleWords(i18n.t, formatFor('en', 'UTC'), taper, today)).toBe(words);
});

test.for([
  ['01:00', 1, '2026-06-05', /Jun 2 to Jun 3: .*From Jun 2, 2026 through Jun 5, 2026\.$/s],
  ['23:00', -1, '2026-06-04', /May 31 to Jun 1: .*From May 31, 2026 through Jun 3, 2026\.$/s],
])('a taper that was moved across midnight to %s has the dates of its steps', ([time, shift, endDate, words]) => {
  const steps = [4, 2].map((amount) => ({ days: 2, doseByTime: { [time]: amount } }));
  const taper = { ...METHOTREXATE, dose: null, times: [time], steps, stepShifts: { [time]: shift }, endDate };

  expect(versionWords(i18n.t, formatFor('en', 'UTC'), taper)).toMatch(words);
});
