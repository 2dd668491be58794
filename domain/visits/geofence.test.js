import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fixAt, PLACE } from '#tests/support/visit-samples.js';

import { distanceM, isOutsideRadius } from './geofence.js';

test.each([
  [149, 0, false],
  [151, 0, true],
  [184, 35, false],
  [186, 35, true],
  [900, 800, false],
  [151, null, true],
])('%d m from a 150 m radius with accuracy %s is outside: %s', (metres, accM, outside) => {
  expect(isOutsideRadius(fixAt(metres, accM), PLACE)).toBe(outside);
});

test('measures the short way across the date line', () => {
  expect(distanceM({ lat: 60, lng: 179.999 }, { lat: 60, lng: -179.999 })).toBeCloseTo(111.2, 1);
});

test('a distance is the same both ways, and never more than half way round', () => {
  const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });
  const point = fc.record({ lat: degrees(90), lng: degrees(180) });

  fc.assert(
    fc.property(point, point, (one, other) => {
      expect(distanceM(one, other)).toBeCloseTo(distanceM(other, one), 3);
      expect(distanceM(one, other)).toBeLessThan(20_015_115);
    }),
    { seed: 150 },
  );
});
