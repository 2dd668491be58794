import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import { expect, test } from 'vitest';

import { fromTables, toTables } from './tables.js';

const throughJson = (value) => JSON.parse(JSON.stringify(value));
const value = fc.oneof(fc.constantFrom(undefined, null, 0, false, '', 'mg'), fc.jsonValue({ maxDepth: 2 }));
const fields = fc.dictionary(fc.constantFrom('a', 'b', 'a,b', '1', 'constructor'), value, { noNullPrototype: true });

test('any records read back as JSON alone would give them', () => {
  fc.assert(
    fc.property(fc.array(fields, { maxLength: 40, size: 'max' }), (all) => {
      const records = all.map((one, id) => ({ id, ...one }));

      expect(sortBy(fromTables(throughJson(toTables(records))), 'id').map(Object.entries)).toEqual(
        throughJson(records).map(Object.entries),
      );
    }),
    { seed: 1 },
  );
});

test('a field name, and a value that every record shares, is not repeated for each', () => {
  const records = ['a', 'b', 'c'].map((id) => ({ id, unit: 'mg' }));

  expect(toTables(records)).toEqual([[{ id: 'a', unit: 'mg' }, ['id'], ['b', 'c']]]);
});
