import { expect, test } from 'vitest';

import { HOUR, instantOf, WEEKDAYS } from '../calendar/days.js';
import { clientOutlooks, unitRecordsByClient } from './client-outlooks.js';

const timezone = 'America/New_York';
const today = '2026-03-11';
const at = (time) => instantOf(today, time, timezone);
const service = { programId: 'care', serviceCode: 'T1019' };
const clientIds = ['ada', 'ben', 'cy'];
const rule = { code: 'T1019', unitLength: 'quarterHour', groupModifiers: [{ size: 2, modifier: 'UN' }] };

const daily = (clientId, start, end, fields) => ({
  ...{ id: `${clientId}-${start}`, clientId, ...service, workerId: 'maria', firstReceivedAt: 0 },
  ...{ startDate: '2026-01-01', weekdays: WEEKDAYS, start, end, ...fields },
});

// Ada and Ben share a house and its shifts, and their authorizations have 21 days left.
const agency = {
  authorizations: clientIds.map((clientId) => ({
    ...{ id: clientId, clientId, serviceCode: 'T1019', modifiers: [], totalUnits: 1000 },
    ...{ firstDay: '2026-01-01', lastDay: '2026-03-31', usedByDay: {} },
  })),
  plans: [
    daily('ada', '09:00', '11:00', { placeId: 'house' }),
    daily('ada', '15:00', '16:00'),
    daily('cy', '09:00', '12:00'),
  ],
  locations: clientIds.map((clientId) => ({ id: clientId, clientId, placeId: clientId === 'cy' ? null : 'house' })),
  visits: [],
  unsent: [],
  clientsById: new Map(clientIds.map((id) => [id, { id, programIds: ['care'] }])),
  programsById: new Map([['care', { serviceCodes: ['T1019'], serviceRules: [rule] }]]),
};

const look = (clientId, more) =>
  clientOutlooks(unitRecordsByClient({ ...agency, ...more })(clientId), { now: at('10:30'), timezone, weekStart: 1 });

test.each([
  ['ada', 12, [null, 'UN']],
  ['ben', 8, ['UN']],
  ['cy', 12, [null]],
])('%s is scheduled for her own shifts and her house’s', (clientId, unitsADay, modifiers) => {
  const { outlooks, scheduled } = look(clientId);

  expect(outlooks).toMatchObject([{ authorization: { clientId }, total: { scheduled: 21 * unitsADay } }]);
  expect(scheduled.filter(({ day }) => day === today).map(({ groupModifier }) => groupModifier)).toEqual(modifiers);
});

test('a client with no authorization has no outlook', () => {
  expect(look('dee')).toEqual({ outlooks: [], scheduled: [] });
});

test('an unsent visit takes the place of its shift, and leaves the records of other clients as they were', () => {
  const who = { clientId: 'cy', userId: 'maria', day: today, ...service };
  const worked = {
    visits: [{ id: 'v', ...who, status: 'closed', inAt: at('09:00'), outAt: at('09:00') + HOUR }],
    unsent: [{ visitId: 'v', ...who, segments: [{ from: at('09:00'), to: at('10:00'), groupSize: 1 }] }],
  };

  expect(look('cy', worked).outlooks[0].total).toMatchObject({ used: 4, scheduled: 20 * 12 });
  expect(unitRecordsByClient({ ...agency, ...worked })('ada')).toEqual(unitRecordsByClient(agency)('ada'));
});
