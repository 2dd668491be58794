import map from 'lodash/map.js';
import { expect, test } from 'vitest';

import { HOUR } from '../calendar/days.js';
import { decisionStepsOf, eventsOf, eventsOnTopic, isRoutineEvent } from './review-events.js';

const item = (id, entity, flags, record, more) => ({
  id,
  entity,
  flags,
  record,
  clientId: 'eleanor',
  createdAt: 0,
  ...more,
});
const visit = (id, from, to, userId = 'maria') => ({
  id,
  userId,
  status: 'closed',
  inAt: from * HOUR,
  outAt: to * HOUR,
});
const missed = (id, orderId, hour, clientId = 'eleanor') =>
  item(id, 'medOrders', ['missedDose'], { id: orderId }, { clientId, slot: { id, scheduledAt: hour * HOUR } });
const cardsOf = (items) => eventsOf(items).map((event) => map(event.items, 'id'));

test('a visit without a clock-out and the request for its time are one card, on which the request is decided first', () => {
  const [event, ...rest] = eventsOf([
    item('unended', 'visits', ['missingClockOut'], { id: 'visit' }),
    item('request', 'timeRequests', ['timeRequest'], { id: 'asked', visitId: 'visit' }),
  ]);

  expect(rest).toEqual([]);
  expect(event.flags).toEqual(['timeRequest', 'missingClockOut']);
  expect(decisionStepsOf(event).map((step) => map(step, 'id'))).toEqual([['request'], ['unended']]);
  expect(isRoutineEvent(event)).toBe(false);
});

test('visits that overlap in a chain are one card, apart from another worker’s and a later pair', () => {
  const visits = [
    visit('a', 8, 10),
    visit('c', 11, 13),
    visit('b', 9, 12),
    visit('james', 8, 10, 'james'),
    visit('d', 13, 15),
    visit('e', 14, 16),
  ];

  expect(cardsOf(visits.map((one) => item(one.id, 'visits', ['overlap'], one)))).toEqual([
    ['a', 'c', 'b'],
    ['james'],
    ['d', 'e'],
  ]);
});

test('a client’s doses that were missed together are one card, and are still closed one at a time', () => {
  const items = [
    missed('a', 'lisinopril', 8),
    missed('b', 'metformin', 8),
    missed('evening', 'metformin', 20),
    missed('walter', 'aspirin', 8, 'walter'),
  ];

  expect(cardsOf(items)).toEqual([['a', 'b'], ['evening'], ['walter']]);
  expect(decisionStepsOf(eventsOf(items)[0])).toHaveLength(2);
});

test('a double dose takes its entries’ routine alerts onto its card, which is then not cleared with the routine ones', () => {
  const events = eventsOf([
    item('gps', 'visits', ['weakFix'], visit('visit', 8, 9)),
    item('early', 'medAdmins', ['earlyDose'], { id: 'first' }),
    item('late', 'medAdmins', ['lateDose'], { id: 'second' }),
    item('double', 'medAdmins', undefined, { id: 'second' }, { kind: 'doubleDose', others: [{ id: 'first' }] }),
  ]);

  expect(decisionStepsOf(events[0]).map((step) => map(step, 'id'))).toEqual([['double'], ['early', 'late']]);
  expect(events.map(isRoutineEvent)).toEqual([false, true]);
  expect(map(eventsOnTopic(events, 'time'), 'id')).toEqual(['gps']);
});

test('a dose that was given against a nurse’s word leaves the other doses not given at that time on their own card', () => {
  const onSlot = (id, slotId) => ({ id, slotId, scheduledAt: 8 * HOUR });
  const notGiven = (drug) => item(drug, 'omissions', ['omittedDose'], onSlot(`no-${drug}`, drug));
  const against = item('against', 'medAdmins', undefined, onSlot('dose', 'warfarin'), { kind: 'givenAgainstNurse' });

  expect(cardsOf([...['aspirin', 'warfarin', 'senna'].map(notGiven), against])).toEqual([
    ['against', 'warfarin'],
    ['aspirin', 'senna'],
  ]);
});
