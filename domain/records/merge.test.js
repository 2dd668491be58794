import { expect, test } from 'vitest';

import { withListsMerged } from './merge.js';

test.for([
  ['both add one', ['Latex'], [], ['Sulfa'], ['Latex', 'Sulfa']],
  ['both add the same one', ['Latex'], [], ['latex'], ['Latex']],
  ['both record a first one', ['Latex'], null, ['Sulfa'], ['Latex', 'Sulfa']],
  ['she says that none is known while another is added', ['Latex'], null, [], ['Latex']],
  ['she removes one while another is added', ['Latex', 'Sulfa'], ['Latex'], [], ['Sulfa']],
  ['she adds one while another is removed', [], ['Latex'], ['Latex', 'Sulfa'], ['Sulfa']],
  ['she rewords one', ['Latex', 'Sulfa'], ['Latex'], ['Latex (rash)'], ['Sulfa', 'Latex (rash)']],
  ['she clears the record while one is added', ['Latex', 'Sulfa'], ['Latex'], null, ['Sulfa']],
  ['she clears the record while its only entry is removed', [], ['Latex'], null, null],
])('the allergies when %s', ([, current, before, wanted, expected]) => {
  const clients = [current, wanted, before].map((allergies) => ({ allergies }));

  expect(withListsMerged('clients', ...clients)).toEqual({ allergies: expected });
});

test('one supervisor renames a service while another names a second one', () => {
  const [bathing, care] = ['Bathing', 'Personal care'].map((name) => ({ code: 'T1019', name }));
  const homemaker = { code: 'S5130', name: 'Homemaker' };
  const stored = [{ name: 'Bathing', code: 'T1019' }, homemaker];
  const programs = [stored, [care], [bathing]].map((serviceNames) => ({ serviceNames }));

  expect(withListsMerged('programs', ...programs)).toEqual({ serviceNames: [homemaker, care] });
});
