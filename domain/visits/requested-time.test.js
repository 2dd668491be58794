import { expect, test } from 'vitest';

import { at, sampleVisit, ZONE } from '#tests/support/visit-samples.js';

import { HOUR } from '../calendar/days.js';
import { requestedTotals } from './requested-time.js';

const visit = sampleVisit('2026-06-09 08:00', '2026-06-09 10:00');

const until = (time, fields) => ({
  id: time,
  createdAt: 1,
  visitId: visit.id,
  inAt: visit.inAt,
  outAt: at(`2026-06-09 ${time}`),
  ...fields,
});

const hoursAsked = (...requests) => (requestedTotals(requests, [visit], ZONE)['2026-06-09'] ?? 0) / HOUR;

test('a change asks only for the difference from what is counted', () => {
  expect(hoursAsked(until('11:30'))).toBe(1.5);
  expect(hoursAsked(until('09:00'))).toBe(-1);
});

test('a visit never clocked asks for all of its time, until that visit exists', () => {
  const request = until('11:00', { visitId: null });
  const made = { id: request.id, correctedInAt: request.inAt, correctedOutAt: request.outAt };

  expect(hoursAsked(request)).toBe(3);
  expect(requestedTotals([request], [made], ZONE)).toEqual({});
});

test('only the newest request for a visit is counted as waiting', () => {
  expect(hoursAsked(until('15:00'), until('11:00', { createdAt: 2 }))).toBe(1);
  expect(hoursAsked(until('15:00', { createdAt: 3, replacedBy: '11:00' }), until('11:00'))).toBe(1);
});

test('a decided request asks for nothing', () => {
  expect(hoursAsked(until('11:00', { decision: { approved: false } }))).toBe(0);
  expect(hoursAsked(until('11:00', { decision: { approved: true } }))).toBe(0);
});
