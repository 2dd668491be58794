import { expect, test } from 'vitest';

import { firstLanguageOf } from './spoken-language.js';

test.for([
  ['Spanish, and some English', 'es'],
  [' ESPAÑOL', 'es'],
  ['Inglés/español', 'en'],
  ['No English', undefined],
  ['Mandarin', undefined],
  [null, undefined],
])('%s is read as %s', ([text, language]) => {
  expect(firstLanguageOf(text)).toBe(language);
});
