import { expect, test } from 'vitest';

import { at, fixAt, PLACE, sampleVisit } from '#tests/support/visit-samples.js';

import { HOUR, MINUTE } from '../calendar/days.js';
import { correction } from './corrections.js';
import { punchFields } from './punches.js';
import { shownVisitFlags, visitFlags } from './visit-flags.js';

const morning = sampleVisit('2026-06-09 08:00', '2026-06-09 10:00');
const { inAt, outAt } = morning;
const now = at('2026-06-09 12:00');
const correctedBy = (userId) => correction({ start: inAt, end: outAt }, { userId, reason: 'Phoned in' });

const flagsOf = (fields, context) => visitFlags({ ...morning, ...fields }, { location: PLACE, now, ...context });

test.each([
  ['an ordinary visit', {}, []],
  ['a clock-in down the road', punchFields('in', inAt, fixAt(400)), ['outsideRadius']],
  ['a clock-out down the road', punchFields('out', outAt, fixAt(400)), ['outsideRadius']],
  ['a rough fix that could be on site', punchFields('out', outAt, fixAt(400, 600)), ['weakFix']],
  ['a punch without a position', punchFields('in', inAt, null), ['noGps']],
  ['a mocked position', { outMocked: true }, ['mockedPosition']],
  ['a clock five minutes off', { inClockErrorMs: 5 * MINUTE }, []],
  ['a clock six minutes behind', { outClockErrorMs: -6 * MINUTE }, ['wrongClock']],
  ['a punch that arrived hours later', { outReceivedAt: outAt + 9 * HOUR, outClockErrorMs: 40 }, []],
  ['a punch that arrived before it was made', { outReceivedAt: outAt - HOUR, outClockErrorMs: 40 }, ['wrongClock']],
  ['a clock set back during the visit', { outAt: inAt - MINUTE }, ['wrongClock']],
  ['an end without a punch', punchFields('out', null, null), ['missingClockOut']],
  ['a clock-out the next day', { outAt: inAt + 17 * HOUR }, ['openTooLong']],
  ['doubtful times once corrected', { outAt: inAt + 17 * HOUR, inClockErrorMs: HOUR, ...correctedBy('boss') }, []],
  ['a doubtful place once corrected', { inMocked: true, ...correctedBy('boss') }, ['mockedPosition']],
  ["a correction of one's own time", correctedBy('ana'), ['selfCorrected']],
])('flags %s', (name, fields, flags) => {
  expect(flagsOf(fields)).toEqual(flags);
});

test('a shift that is planned for 24 hours is flagged only two hours after its end', () => {
  const long = { ...morning, shiftEndAt: inAt + 24 * HOUR };
  const open = { ...long, status: 'open', outAt: null, outLat: null, outLng: null };

  expect(visitFlags(open, { now: inAt + 26 * HOUR })).toEqual([]);
  expect(visitFlags(open, { now: inAt + 26 * HOUR + 1 })).toEqual(['openTooLong']);
  expect(flagsOf({ ...long, outAt: inAt + 25 * HOUR })).toEqual([]);
  expect(flagsOf({ ...long, outAt: inAt + 27 * HOUR })).toEqual(['openTooLong']);
});

test('an open visit is flagged only after 16 hours', () => {
  const open = sampleVisit('2026-06-09 08:00');

  expect(visitFlags(open, { now: inAt + 16 * HOUR })).toEqual([]);
  expect(visitFlags(open, { now: inAt + 16 * HOUR + 1 })).toEqual(['openTooLong']);
});

test.each([
  ['that begins as it ends', sampleVisit('2026-06-09 10:00', '2026-06-09 11:00'), false],
  ['that shares a minute', sampleVisit('2026-06-09 09:59', '2026-06-09 11:00'), true],
  ['left open since yesterday', sampleVisit('2026-06-08 15:00'), true],
  ['ended yesterday without a time', sampleVisit('2026-06-08 15:00', null, { status: 'closed' }), false],
  ['of a colleague', sampleVisit('2026-06-09 09:00', '2026-06-09 11:00', { userId: 'ben' }), false],
  ['that was removed', sampleVisit('2026-06-09 09:00', '2026-06-09 11:00', { deleted: true }), false],
])('overlap with a visit %s', (name, other, overlaps) => {
  expect(flagsOf({}, { others: [morning, other] })).toEqual(overlaps ? ['overlap'] : []);
});

test('a visit is judged by its place as it then was', () => {
  expect(flagsOf({ place: PLACE }, { location: { ...PLACE, ...fixAt(5000) } })).toEqual([]);
});

test("a phone adds its own findings to the server's", () => {
  expect(shownVisitFlags({ ...morning, outAccM: 250, flags: ['overlap'] }, { now })).toEqual(['weakFix', 'overlap']);
});
