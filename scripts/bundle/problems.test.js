import { expect, test } from 'vitest';

import { problemsIn } from './problems.js';

test.each([
  'dev/oauth/logins.js',
  'tests/support/chromium.js',
  'node_modules/react-native-web/dist/index.js',
  'desk/index.js',
  'src/browser/cipher.js',
  'src/desk/screens.js',
  'src/app/desk/today.jsx',
  'src/components/desk/table.jsx',
])('%s may not ship', (file) => {
  expect(problemsIn({ file, code: '' })).toEqual([expect.stringContaining('must not be in a release')]);
});

test.each([
  ['new TextDecoder().decode(new Uint8Array())', 'TextDecoder'],
  ['structuredClone({})', 'structuredClone'],
  ['document.title', 'document'],
  ['[2, 1].toSorted()', '.toSorted()'],
  ['Object.groupBy([], String)', 'Object.groupBy'],
  ['new Intl.ListFormat()', 'Intl.ListFormat'],
])('%s is refused', (code, name) => {
  expect(problemsIn({ file: 'src/a.js', code })).toEqual([`src/a.js uses ${name}, which a phone does not have`]);
});

test.each([
  'new TextEncoder(); [1].at(-1)',
  'typeof document === "object" && document.title',
  '(document) => document.id',
])('%s is accepted', (code) => {
  expect(problemsIn({ file: 'src/a.js', code })).toEqual([]);
});

test('a library is excused only for the names that were reviewed', () => {
  const problems = problemsIn({ file: 'node_modules/re2js/build/index.js', code: 'TextDecoder; localStorage' });

  expect(problems).toEqual([expect.stringContaining('localStorage')]);
});
