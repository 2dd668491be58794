import { expect, test } from 'vitest';

import { at, fixAt, PLACE, sampleVisit } from '#tests/support/visit-samples.js';

import { NO_PIN } from '../clients/places.js';
import { pinOutcome, punchesForPin } from './pin-from-punch.js';
import { punchFields } from './punches.js';

const PINNED = { id: 'home', address: '218 Alder Court', ...PLACE };
const UNPINNED = { ...PINNED, ...NO_PIN };

const visitAt = (place, inFix, outFix = inFix, fields = {}) =>
  sampleVisit('2026-06-09 08:00', '2026-06-09 10:00', {
    locationId: place.id,
    place,
    ...punchFields('in', at('2026-06-09 08:00'), inFix),
    ...punchFields('out', at('2026-06-09 10:00'), outFix),
    ...fields,
  });

test.each([
  ['both punches, the more accurate first', visitAt(UNPINNED, fixAt(0, 60), fixAt(0, 8)), UNPINNED, ['out', 'in']],
  ['no mocked or missing position', visitAt(UNPINNED, { ...fixAt(0), mocked: true }, null), UNPINNED, []],
  ['only a punch outside the radius of a pin', visitAt(PINNED, fixAt(0), fixAt(900)), PINNED, ['out']],
  ['nothing from a former address', visitAt(UNPINNED, fixAt(0)), { ...UNPINNED, address: '74 Quarry Bend' }, []],
  ['nothing once the pin has been set', visitAt(UNPINNED, fixAt(900)), PINNED, []],
  ['nothing from a removed visit', visitAt(UNPINNED, fixAt(0), fixAt(0), { deleted: true }), UNPINNED, []],
])('offers %s', (name, visit, location, sides) => {
  expect(punchesForPin(visit, location).map(({ side }) => side)).toEqual(sides);
});

test("a first pin's outcome counts housemates' visits, and none at another address or without GPS", () => {
  const housemate = { ...UNPINNED, id: 'upstairs' };
  const visits = [
    visitAt(UNPINNED, fixAt(0)),
    visitAt(housemate, fixAt(40)),
    visitAt(UNPINNED, fixAt(0), fixAt(900)),
    visitAt(UNPINNED, null),
    visitAt({ ...UNPINNED, address: '74 Quarry Bend' }, fixAt(900)),
    visitAt({ ...UNPINNED, id: 'other' }, fixAt(900)),
  ];

  expect(pinOutcome(visits, [UNPINNED, housemate], fixAt(0))).toEqual({ onSite: 2, outside: 1, newlyOutside: 0 });
});

test('the outcome of moving a pin counts the visits that it would put outside the radius', () => {
  const visits = [visitAt(PINNED, fixAt(0)), visitAt(PINNED, fixAt(900), fixAt(900), { outsideRadius: true })];

  expect(pinOutcome(visits, [PINNED], fixAt(900))).toEqual({ onSite: 1, outside: 1, newlyOutside: 1 });
});
