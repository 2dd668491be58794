import { expect, it } from 'vitest';

import { parseNumber } from './typed-numbers.js';

it.each([
  ['.5', { value: 0.5 }],
  ['0,125', { value: 0.125 }],
  [' -83.1 ', { value: -83.1 }],
  ['', { value: null }],
  ['1,500', { cause: 'ambiguousComma' }],
  ['1e3', { cause: 'notANumber' }],
])('reads "%s" as %o', (text, result) => expect(parseNumber(text)).toEqual(result));
