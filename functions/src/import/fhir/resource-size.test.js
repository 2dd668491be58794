import { expect, test } from 'vitest';

import { file, ndjson, order, patient, rehearse } from '../../../../tests/support/import-files.js';

const DEEP = `${'['.repeat(50_000)}${']'.repeat(50_000)}`;
const withDeep = (...resources) => file(String(ndjson(...resources).bytes).replace('"deep"', DEEP));

test('a Patient with a vast list is refused, and the others go on', async () => {
  const plan = await rehearse(ndjson(patient(), patient({ id: 'p2', name: Array(100_000).fill({}) })));

  expect(plan).toMatchObject({ faults: ['2 tooManyValues'], writes: ['clients'] });
});

test.each([
  [patient({ id: 'deep' }), ['2 tooDeep']],
  [order({ contained: [{ id: 'deep' }] }), ['2 tooDeep']],
  [{ resourceType: 'Medication', id: 'deep' }, ['2 tooDeep']],
  [{ resourceType: 'deep' }, ['2 notFhir']],
  [{ resourceType: 'Goal', id: 'deep' }, []],
  [{ resourceType: 'Goal', id: { toString: 1 } }, []],
  [order({ contained: [{ id: { toString: 1 } }] }), ['2 badElement']],
  [{ resourceType: 'Bundle', entry: [{ fullUrl: 'deep', resource: { resourceType: 'Goal' } }] }, []],
])('nesting where a text belongs costs only its resource: %#', async (resource, faults) => {
  expect(await rehearse(withDeep(patient(), resource))).toMatchObject({ faults, writes: ['clients'] });
});

test('Bundles may be six deep, and a deeper file is refused', async () => {
  const nested = (depth) => (depth ? { resourceType: 'Bundle', entry: [{ resource: nested(depth - 1) }] } : patient());

  expect(await rehearse(ndjson(nested(6)))).toMatchObject({ faults: [], writes: ['clients'] });
  expect(await rehearse(ndjson(nested(7)))).toMatchObject({ faults: ['tooDeep'], writes: [] });
});
