import { describe, expect, test } from 'vitest';

import { at, sampleVisit, ZONE } from '#tests/support/visit-samples.js';

import { completeChoice, likelyVisit } from './visit-choice.js';

const byId = (...records) => new Map(records.map((record) => [record.id, record]));

const roster = {
  programs: byId(
    { id: 'care', serviceCodes: ['T1019'] },
    { id: 'respite', serviceCodes: ['S5150', 'S5151'] },
    { id: 'private', serviceCodes: [] },
  ),
  clients: byId(
    { id: 'ada', programIds: ['care'] },
    { id: 'bo', programIds: ['care', 'respite', 'private'] },
    { id: 'gone', programIds: ['care'], archived: true },
  ),
  locations: byId(...['ada', 'bo', 'gone'].map((clientId) => ({ id: `${clientId}-home`, clientId })), {
    id: 'ada-old',
    clientId: 'ada',
    archived: true,
  }),
};

describe('completeChoice', () => {
  test('fills in whatever has one option', () => {
    expect(completeChoice({ clientId: 'ada' }, roster)).toMatchObject({
      choice: { clientId: 'ada', programId: 'care', locationId: 'ada-home', serviceCode: 'T1019' },
      missing: null,
    });
  });

  test.each([
    [{}, 'clientId'],
    [{ clientId: 'gone' }, 'clientId'],
    [{ clientId: 'bo' }, 'programId'],
    [{ clientId: 'bo', programId: 'respite', serviceCode: 'T1019' }, 'serviceCode'],
    [{ clientId: 'bo', programId: 'private' }, null],
  ])('%j lacks %s', (wanted, missing) => {
    expect(completeChoice(wanted, roster).missing).toBe(missing);
  });

  test("drops another client's program and location", () => {
    const { choice } = completeChoice({ clientId: 'ada', programId: 'respite', locationId: 'bo-home' }, roster);

    expect(choice).toMatchObject({ programId: 'care', locationId: 'ada-home' });
  });
});

describe('likelyVisit', () => {
  const visit = (clientId, start) =>
    sampleVisit(`2026-06-${start}`, null, { clientId, programId: 'care', locationId: `${clientId}-home` });
  const likely = (visits, when) =>
    likelyVisit(visits, roster, { now: at(`2026-06-${when}`), timezone: ZONE })?.clientId;
  const daily = ['08', '09', '10'].flatMap((day) => [visit('ada', `${day} 08:00`), visit('bo', `${day} 13:00`)]);

  test('follows the hour of the day', () => {
    expect(likely(daily, '11 07:50')).toBe('ada');
    expect(likely(daily, '11 12:30')).toBe('bo');
  });

  test("moves on once today's visit has been made", () => {
    expect(likely([...daily, visit('ada', '11 08:00')], '11 09:30')).toBe('bo');
  });

  test('comes back to a client who is seen twice a day', () => {
    const visits = [...daily, visit('ada', '10 18:00'), visit('ada', '11 08:00'), visit('bo', '11 13:00')];

    expect(likely(visits, '11 15:00')).toBe('ada');
  });

  test('follows the weekday', () => {
    const weekdays = ['08', '09', '10', '11', '12'].map((day) => visit('ada', `${day} 09:00`));

    expect(likely([visit('bo', '06 09:00'), ...weekdays], '13 09:00')).toBe('bo');
  });

  test('offers nothing without history, and never an archived client', () => {
    expect(likely([], '11 08:00')).toBeUndefined();
    expect(likely([visit('gone', '10 08:00')], '11 08:00')).toBeUndefined();
  });
});
