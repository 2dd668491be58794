import range from 'lodash/range.js';
import { expect, test } from 'vitest';

import { isEasyPin } from './easy-pin.js';

const EASY = '000000 999999 000001 121212 111222 123123 123321 112233 123456 012345 567890 654321 098765';

test.each(EASY.split(' '))('%s is too easy', (pin) => expect(isEasyPin(pin)).toBe(true));

test.each(['739154', '481516', '200417', '123457'])('%s is accepted', (pin) => expect(isEasyPin(pin)).toBe(false));

test('more than 99 in 100 PINs are accepted', () => {
  const pins = range(0, 1_000_000, 17).map((number) => String(number).padStart(6, '0'));

  expect(pins.filter(isEasyPin).length / pins.length).toBeLessThan(0.01);
});
