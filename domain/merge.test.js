import { expect, test } from 'vitest';

import { mergeList } from './merge.js';

test.for([
  ['both add one', ['Latex'], [], ['Sulfa'], ['Latex', 'Sulfa']],
  ['both add the same one', ['Latex'], [], ['latex'], ['Latex']],
  ['both record a first one', ['Latex'], null, ['Sulfa'], ['Latex', 'Sulfa']],
  ['she says that none is known while another is added', ['Latex'], null, [], ['Latex']],
  ['she removes one while another is added', ['Latex', 'Sulfa'], ['Latex'], [], ['Sulfa']],
  ['she adds one while another is removed', [], ['Latex'], ['Latex', 'Sulfa'], ['Sulfa']],
  ['she respells one', ['latex', 'Sulfa'], ['latex'], ['Latex'], ['Sulfa', 'Latex']],
  ['she clears the record while one is added', ['Latex', 'Sulfa'], ['Latex'], null, ['Sulfa']],
  ['she clears the record while its only entry is removed', [], ['Latex'], null, null],
])('a list when %s', ([, current, before, wanted, expected]) => {
  expect(mergeList(current, before, wanted)).toEqual(expected);
});
