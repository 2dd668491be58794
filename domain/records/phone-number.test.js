import { expect, test } from 'vitest';

import { phoneNumber } from './fields.js';

test.each([
  '555-0142',
  '(614) 555-0142',
  '614.555.0142',
  '614/555-0142',
  '+1 614 555 0142',
  '(+52) 55 5555 0142',
  '614-555-0142 x12',
  '614-555-0142, Ext. 204',
  '6145550142#3',
])('the phone number %s is kept as it was typed', (typed) => {
  expect(phoneNumber.parse(` ${typed} `)).toBe(typed);
});

test('a number pasted from a contact card loses its invisible marks and typographic hyphens', () => {
  expect(phoneNumber.parse('\u202d(614)\u00a0555\u20110142\u202c')).toBe('(614) 555-0142');
});

test.each(['', '0142', 'ask Dana', '614-555-0142 or 614-555-0199', '614-555-0142 614-555-0199', '555-0142 x'])(
  '"%s" is no phone number',
  (typed) => {
    expect(phoneNumber.safeParse(typed).error.issues).toMatchObject([{ message: 'validation:phone' }]);
  },
);
