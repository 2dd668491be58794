import { expect, test } from 'vitest';

import { file, ndjson, order, patient, rehearse } from '../../../../tests/support/import-files.js';

const url = (number) => `https://ehr.test/Patient?page=${number}`;
const bundle = (name, fields, ...resources) =>
  file(JSON.stringify({ resourceType: 'Bundle', entry: resources.map((resource) => ({ resource })), ...fields }), name);

// One of a search's three pages, each with one patient.
function page(number, { total, self = url(number), linked = true }) {
  const link = [
    { relation: 'self', url: self },
    linked && number < 3 && { relation: 'next', url: url(number + 1) },
    linked && number > 1 && { relation: 'previous', url: url(number - 1) },
  ].filter(Boolean);

  return bundle(`${number}.json`, { total, link }, patient({ id: `p${number}`, identifier: [] }));
}

test.each([
  ['links alone', {}],
  ['links and a total', { total: 3 }],
  ["links and each page's own count", { total: 1 }],
  ['a total and addresses that do not match', { total: 3, self: 'https://ehr.test/Patient' }],
  ['a total alone', { total: 3, linked: false }],
])('with %s, a search is reported unless all its pages are there', async (_, server) => {
  for (const numbers of [[1], [3], [1, 2], [1, 3], [1, 1, 2], [3, 1, 2]]) {
    const { faults, stored } = await rehearse(numbers.map((number) => page(number, server)));
    const { size } = new Set(numbers);

    expect([stored.clients.length, faults]).toEqual([size, size === 3 ? [] : Array(size).fill('morePages')]);
  }
});

test('an order is not called missing when it may be on another page', async () => {
  const { stored } = await rehearse(ndjson(patient(), order(), order({ id: 'm2' })));

  expect(await rehearse(bundle('1.json', { total: 2 }, order()), stored)).toMatchObject({
    alerts: [],
    faults: ['morePages'],
  });
  expect(await rehearse(bundle('1.json', { total: 1 }, order()), stored)).toMatchObject({
    alerts: [{ flag: 'importMissing' }],
    faults: [],
  });
});
