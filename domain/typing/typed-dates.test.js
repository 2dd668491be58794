import { describe, expect, it } from 'vitest';

import { dateOrderOf, instantsAt, parseDate, parseTime } from './typed-dates.js';

const today = '2027-01-07';

describe('a typed date', () => {
  it.each([
    '1985-03-14',
    '3/14/1985',
    '14.3.1985',
    '03141985',
    '19850314',
    'Thursday, March 14th, 1985',
    '14-MAR-85',
    '14 de marzo de 1985',
    '1985-03-14T00:00:00Z',
  ])('is read from %s', (text) => {
    expect(parseDate(text, { today })).toEqual({ value: '1985-03-14' });
  });

  it.each([
    ['3/4/1985', { order: 'mdy' }, '1985-03-04'],
    ['3/4/1985', { order: 'dmy' }, '1985-04-03'],
    ['dec 30', { today }, '2026-12-30'],
    ['6/30/28', { today }, '2028-06-30'],
    ['6/30/28', { today, past: true }, '1928-06-30'],
    [' ', {}, null],
  ])('%s is completed by %o', (text, options, value) => expect(parseDate(text, options)).toEqual({ value }));

  it.each([
    ['3/4/1985', 'ambiguousOrder'],
    ['3/14/25', 'ambiguousYear'],
    ['march 14', 'missingYear'],
    ['2/29/2027', 'noSuchDate'],
    ['13/13/2020', 'noSuchDate'],
    ['march 1985', 'notADate'],
    ['soon', 'notADate'],
  ])('%s is refused as %s', (text, cause) => expect(parseDate(text, { today, past: true })).toEqual({ cause }));

  it("takes a column's order only from dates that agree on it", () => {
    expect(dateOrderOf(['3/4/1985', '25/4/1990', ''])).toBe('dmy');
    expect(dateOrderOf(['4/25/1985', '25/4/1990'])).toBeUndefined();
    expect(dateOrderOf(['29/2/88'])).toBe('dmy');
  });

  it.each(['31/31/1960', '41/4/1960', '30/2/60', '4/31/1960', '112/4/1960', '25/4/196'])(
    'takes no order from the mistyped %s',
    (text) => expect(dateOrderOf([text])).toBeUndefined(),
  );
});

describe('a typed time', () => {
  it.each(
    Object.entries({
      8: '08:00',
      '8am': '08:00',
      '0830': '08:30',
      '20:15': '20:15',
      '8.30 p. m.': '20:30',
      '12 AM': '00:00',
      Noon: '12:00',
    }),
  )('is read from %s', (text, value) => expect(parseTime(text)).toEqual({ value }));

  it.each(['24:00', '8:60', '13am', '8:5', 'later'])('%s is refused', (text) => {
    expect(parseTime(text)).toEqual({ cause: 'notATime' });
  });

  it('happens never or twice when the clocks change', () => {
    expect(instantsAt('2027-03-14', '02:30', 'America/New_York')).toEqual([]);
    expect(instantsAt('2026-11-01', '01:30', 'America/New_York')).toEqual([
      Date.UTC(2026, 10, 1, 5, 30),
      Date.UTC(2026, 10, 1, 6, 30),
    ]);
  });
});
