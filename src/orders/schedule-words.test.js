import { expect, test } from 'vitest';

import { formatFor } from '#src/i18n/format.js';
import { i18n } from '#src/i18n/i18n.js';

import { changeWords } from './change-words.js';
import { versionWords } from './schedule-words.js';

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
