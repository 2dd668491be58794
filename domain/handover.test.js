import { expect, test } from 'vitest';

import { HOUR } from './days.js';
import { handover, lastLeftAt } from './handover.js';

const at = (hours) => hours * HOUR;
const by = (userId, hours, fields) => ({
  userId,
  createdAt: at(hours),
  givenAt: at(hours),
  startAt: at(hours),
  ...fields,
});

test('the last visit is the latest one before this, by its corrected end', () => {
  const visit = { inAt: at(50) };

  expect(
    lastLeftAt(visit, [{ inAt: at(1), outAt: at(2) }, { inAt: at(8), outAt: at(9), correctedOutAt: at(10) }, visit]),
  ).toBe(at(10));
  expect(lastLeftAt(visit, [visit])).toBeNull();
});

test('the handover holds what others did since, and nothing routine, voided or older', () => {
  const news = handover({
    since: at(10),
    now: at(50),
    userId: 'me',
    orders: [
      { updatedAt: at(1), versions: [{ effectiveFrom: 0 }] },
      { updatedAt: at(12), versions: [{ effectiveFrom: 0 }] },
      { updatedAt: at(20), versions: [{ effectiveFrom: 0 }, { effectiveFrom: at(20), stopped: true }] },
      { updatedAt: at(30), versions: [] },
    ],
    slots: [
      { scheduledAt: at(5) },
      { scheduledAt: at(20) },
      { scheduledAt: at(21), hold: {} },
      { scheduledAt: at(49.5) },
    ],
    entries: [
      by('kim', 11, { status: 'given', slotId: 's' }),
      by('kim', 12, { status: 'given' }),
      by('kim', 13, { status: 'refused', slotId: 's' }),
      by('kim', 14, { status: 'refused', slotId: 's', voided: true }),
    ],
    incidents: [by('kim', 15, { startAt: at(3) })],
    notes: [by('kim', 9), by('me', 11), by('kim', 16)],
  });

  expect(news.map(({ kind }) => kind)).toEqual([
    'orderStopped',
    'orderAdded',
    'missed',
    'refused',
    'asNeeded',
    'incident',
    'note',
  ]);
});
