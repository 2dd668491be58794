import { describe, expect, test } from 'vitest';

import { HOUR, instantOf, MINUTE } from '../calendar/days.js';
import { suggestedTravel, unconfirmedTrips } from './trips.js';

const ZONE = 'America/New_York';

// Walter lives 6.9 miles north of Eleanor, and Mei in her building.
const LATITUDES = { eleanor: 40, mei: 40.0002, walter: 40.1 };

const at = (hours) => instantOf('2026-06-09', '00:00', ZONE) + hours * HOUR;
const visit = (clientId, from, to, fields) => ({
  ...{ id: `${clientId} ${from}`, clientId, locationId: `${clientId}-home`, inAt: at(from), outAt: to && at(to) },
  place: { lat: LATITUDES[clientId], lng: -83 },
  ...fields,
});
const morning = visit('eleanor', 8, 10);

describe('she is asked about the way to', () => {
  test.for([
    ['her second client', [visit('walter', 11)], ['walter 11']],
    ['each later client, newest first', [visit('walter', 11, 12), visit('mei', 13)], ['mei 13', 'walter 11']],
    ['nobody in the same building', [visit('mei', 11)], []],
    ['no second visit to one client', [visit('eleanor', 17, 18, { place: { lat: 41, lng: -83 } })], []],
    ['no first client of the next day', [visit('walter', 32)], []],
    ['a client just after midnight', [visit('mei', 21, 23.75), visit('walter', 24.25)], ['walter 24.25']],
    ['no removed visit', [visit('walter', 11, 12, { deleted: true })], []],
    ['a client with no pin and no GPS', [visit('walter', 11, 12, { place: null })], ['walter 11']],
  ])('%s', ([, later, expected]) => {
    expect(unconfirmedTrips({ visits: [...later, morning], entries: [] }, ZONE).map(({ to }) => to.id)).toEqual(
      expected,
    );
  });

  test('no visit whose travel was voided', () => {
    const entries = [{ timeType: 'travel', visitId: 'walter 11', voided: true }];

    expect(unconfirmedTrips({ visits: [morning, visit('walter', 11)], entries }, ZONE)).toEqual([]);
  });
});

describe('the suggestion', () => {
  function suggested(to, earlier = []) {
    const { startAt, endAt, miles } = suggestedTravel({ from: morning, to }, earlier);

    return [(endAt - startAt) / MINUTE, miles];
  }

  const last = (minutes, fields) => [
    {
      ...suggestedTravel({ from: morning, to: visit('walter', 15) }, []),
      startAt: 0,
      endAt: minutes * MINUTE,
      ...fields,
    },
  ];

  test('is the whole of a short gap, and the direct trip after a long one', () => {
    expect(suggested(visit('walter', 10.5))).toEqual([30, 9]);
    expect(suggested(visit('walter', 10.25))).toEqual([15, 9]);
    expect(suggested(visit('walter', 15))).toEqual([22, 9]);
  });

  test('follows what she last confirmed for the same way', () => {
    expect(suggested(visit('walter', 15), last(35, { miles: 12 }))).toEqual([35, 12]);
    expect(suggested(visit('walter', 15), last(50, { miles: null }))).toEqual([50, null]);
    expect(suggested(visit('walter', 10.25), last(35, { miles: 12 }))).toEqual([15, 12]);
    expect(suggested(visit('walter', 15), last(35, { miles: 12, voided: true }))).toEqual([22, 9]);
  });

  test('has no miles where the distance is unknown', () => {
    expect(suggested(visit('walter', 15, 16, { place: { lat: 0, lng: 0 } }))).toEqual([20, null]);
  });
});
