import { expect, test } from 'vitest';

import { instantOf } from '../calendar/days.js';
import { dailyAudit } from './daily-audit.js';

const timezone = 'America/New_York';
const agency = { timezone, weekStart: 0, billing: { needsNotes: true }, authorizedCodes: [] };

const night = (day, nextDay) => ({
  ...{ id: day, day, clientId: 'mei', userId: 'maria', programId: 'north', serviceCode: 'T1019', status: 'closed' },
  ...{ inAt: instantOf(day, '22:00', timezone), outAt: instantOf(nextDay, '06:00', timezone) },
});

const auditOf = (visits, more) =>
  dailyAudit(
    {
      clients: [{ id: 'mei', firstName: 'Mei', lastName: 'Chen' }],
      programs: [{ id: 'north', serviceCodes: ['T1019'] }],
      ...{
        visits,
        attendances: [],
        notes: [],
        signatures: [],
        authorizations: [],
        exported: [],
        users: [],
        reviewItems: [],
      },
      ...more,
    },
    '2026-01-01',
    agency,
  );

test('a night in which the clocks change bills its true length, on the day that it began', () => {
  const { lines } = auditOf([night('2026-03-07', '2026-03-08'), night('2026-10-31', '2026-11-01')]);

  expect(lines).toMatchObject([
    { day: '2026-03-07', units: 28 },
    { day: '2026-10-31', units: 36 },
  ]);
});

test('a weekly limit holds the night that ends the week, and not the one that begins the next', () => {
  const authorization = {
    ...{
      id: 'pa',
      clientId: 'mei',
      serviceCode: 'T1019',
      modifiers: [],
      firstDay: '2026-01-01',
      lastDay: '2026-12-31',
    },
    ...{ weeklyUnits: 40, usedByDay: { '2026-06-05': 32, '2026-06-06': 32, '2026-06-07': 32 } },
  };
  const nights = [
    night('2026-06-05', '2026-06-06'),
    night('2026-06-06', '2026-06-07'),
    night('2026-06-07', '2026-06-08'),
  ];

  expect(auditOf(nights, { authorizations: [authorization] }).findings).toMatchObject([
    { day: '2026-06-06', problems: ['overAuthorization'], unitsOver: 24 },
  ]);
});

test('a credential covers a night that began on its last day', () => {
  const users = [{ id: 'maria', credentials: [{ name: 'CPR', expiresOn: '2026-06-05' }] }];
  const nights = [night('2026-06-05', '2026-06-06'), night('2026-06-06', '2026-06-07')];

  expect(auditOf(nights, { users }).findings).toMatchObject([{ day: '2026-06-06', problems: ['expiredCredential'] }]);
});
