import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';

import { clockOf } from './format.js';

test('an instant is written as moment writes it, in zones east and west and with odd offsets', () => {
  const zones = fc.constantFrom('America/New_York', 'America/St_Johns', 'UTC', 'Asia/Kathmandu', 'Pacific/Guam');

  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2040, 0) }), zones, (at, zone) => {
      expect(clockOf(zone).iso(at)).toBe(moment.tz(at, zone).format('YYYY-MM-DDTHH:mm:ssZ'));
    }),
    { seed: 8601 },
  );
});
