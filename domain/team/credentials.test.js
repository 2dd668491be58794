import { expect, test } from 'vitest';

import { LAST_DAY } from '../calendar/days.js';
import { credentialLapses, credentialsOf, credentialsToRenew } from './credentials.js';

const TODAY = '2026-03-01';

const holding = (...pairs) => ({ active: true, credentials: pairs.map(([name, expiresOn]) => ({ name, expiresOn })) });

test.each([
  ['2026-02-28', 'expired'],
  ['2026-03-01', 'expiring'],
  ['2026-03-31', 'expiring'],
  ['2026-04-01', 'valid'],
  [null, 'valid'],
])('on March 1, a credential that is good through %s is %s', (expiresOn, status) => {
  expect(credentialsOf(holding(['CPR', expiresOn]), TODAY)).toMatchObject([{ status }]);
});

test('a renewal ends the warning for its own name only, however that is capitalized', () => {
  const member = holding(['cpr', '2028-02-01'], ['First aid', '2026-03-10'], ['CPR', '2026-02-01']);

  expect(credentialsOf(member, TODAY).map(({ status }) => status)).toEqual(['renewed', 'expiring', 'valid']);
  expect(credentialsToRenew(member, TODAY)).toMatchObject([{ name: 'First aid', daysLeft: 9 }]);
});

test('a credential whose renewal has expired too is named once', () => {
  expect(credentialsToRenew(holding(['CPR', '2024-02-01'], ['CPR', '2026-02-01']), TODAY)).toMatchObject([
    { expiresOn: '2026-02-01', status: 'expired' },
  ]);
});

test('a deactivated member, and one stored without credentials, have nothing to renew', () => {
  expect(credentialsToRenew({ ...holding(['CPR', '2026-02-01']), active: false }, TODAY)).toEqual([]);
  expect(credentialsToRenew({ active: true }, TODAY)).toEqual([]);
});

test.each([
  ['never renewed', [], [{ from: '2026-02-01', to: LAST_DAY }]],
  ['renewed late', [{ issuedOn: '2026-02-10' }], [{ from: '2026-02-01', to: '2026-02-09' }]],
  ['renewed on the next day', [{ issuedOn: '2026-02-01' }], []],
  ['renewed without a date', [{ issuedOn: null }], []],
])('the lapses of a credential that was %s', (_, renewals, lapses) => {
  const credentials = [
    { name: 'CPR', issuedOn: null, expiresOn: '2026-01-31' },
    ...renewals.map((renewal) => ({ name: 'cpr', expiresOn: null, ...renewal })),
  ];

  expect(credentialLapses({ credentials })).toMatchObject(lapses);
});
