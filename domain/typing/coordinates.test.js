import { expect, test } from 'vitest';

import { parseCoordinates, writeCoordinates } from './coordinates.js';

test.each([
  '39.9612, -82.9988',
  '39.9612,-82.9988',
  ' (39.9612 −82.9988) ',
  '39,9612, -82,9988',
  '39,9612; -82,9988',
  '39.9612° N, 82.9988° W',
  '39,9612° N, 82,9988° O',
  `39°57'40.32"N 82°59'55.68"W`,
  '39°57′40.32″N 82°59′55.68″W',
  'geo:39.9612,-82.9988',
  'geo:0,0?q=39.9612,-82.9988(Home)',
  'Home https://maps.example/?q=39.9612,+-82.9988 (shared)',
  'https://maps.example/?ll=39.9612%2C-82.9988&z=17',
  'https://maps.example/place/Home/@40.1,-83.1,17z/data=!3d39.9612!4d-82.9988',
])('reads %s', (text) => {
  expect(parseCoordinates(text)).toEqual({ value: { lat: 39.9612, lng: -82.9988 } });
});

test.each([
  ['0, 0', 'zero'],
  ['0.0, 0.0', 'zero'],
  ['-122.41, 37.77', 'outOfRange'],
  ['39,96', 'unreadable'],
  ['39.9612', 'unreadable'],
  ['218 Alder Court', 'unreadable'],
  ['https://maps.example/Xy12', 'linkWithoutPosition'],
  ['https://maps.example/?q=12,+34th+Street', 'linkWithoutPosition'],
  ['https://maps.example/?q=12,+34+Main+Street', 'linkWithoutPosition'],
  ['https://maps.example/?query=12%2C3400%20Oak', 'linkWithoutPosition'],
  ['https://maps.example/?destination=12, 34 Main Street', 'linkWithoutPosition'],
  ['https://maps.example/?q=12,+8.5+Mile+Road', 'linkWithoutPosition'],
  ['Meet @12,34th Street', 'unreadable'],
])('refuses %s', (text, cause) => {
  expect(parseCoordinates(text)).toEqual({ cause });
});

test.each([
  { lat: 39.9612345, lng: -82.9988 },
  { lat: 40, lng: -83 },
])('reads back what it writes for %o', (value) => {
  expect(parseCoordinates(writeCoordinates(value))).toEqual({ value });
});

test.each(['?q=40,-83', '?q=40,-83&z=17', '/@40,-83,17z'])('reads whole degrees in the link %s', (part) => {
  expect(parseCoordinates(`https://maps.example/${part}`)).toEqual({ value: { lat: 40, lng: -83 } });
});

// A pattern that backtracks would take hours over these.
test.each([' ', '\t\n', '( '])('gets through long runs of %j', (filler) => {
  for (const run of [filler.repeat(300), filler.repeat(50_000)])
    expect(parseCoordinates(['39°', "57'", '82°', "59'", 'x'].join(run))).toEqual({ cause: 'unreadable' });
});

test('reads a position whatever the spaces in it', () => {
  expect(parseCoordinates(['', '39.9612', ',', '-82.9988', ''].join(' '.repeat(50_000)))).toEqual({
    value: { lat: 39.9612, lng: -82.9988 },
  });
});
