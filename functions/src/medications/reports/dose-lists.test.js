import { expect, test } from 'vitest';

import { instantOf, monthRange } from '../../../../domain/calendar/days.js';
import { clockOf } from '../../reports/format.js';
import { doseLists } from './dose-lists.js';

const timezone = 'America/New_York';
const day = '2026-06-05';
const at = (time) => instantOf(day, time, timezone);
const SLOT = { orderId: 'o', slotId: `o_${day}_08:00`, day, scheduledAt: at('08:00'), drugName: 'Carvedilol' };
const GIVEN = { ...SLOT, id: 'given', status: 'given', givenAt: at('08:40'), doseGiven: 5, authorName: 'Sam Reyes' };

// The last column of each list that has rows, by the list's title.
function detailsOf(records) {
  const found = { orders: [], holds: [], entries: [], omissions: [], addenda: [], ...records };
  const lists = doseLists({ found, period: monthRange('2026-06'), timezone, clock: clockOf(timezone) });

  return Object.fromEntries(
    lists.filter(({ rows }) => rows.length > 0).map(({ title, rows }) => [title, rows.map((row) => row.at(-1))]),
  );
}

test('a dose that a nurse held and a colleague gave says so in both of its rows', () => {
  expect(detailsOf({ entries: [GIVEN], omissions: [{ ...SLOT, reason: 'nurseHeld', notes: 'Pulse 48' }] })).toEqual({
    'Refused and not given': [
      "Held on a nurse's instruction: Pulse 48\nAlso recorded as given by Sam Reyes, Jun 5, 8:40 AM EDT",
    ],
    'Scheduled doses with remarks': ['Due Jun 5, 8:00 AM EDT\nGiven against a nurse’s instruction'],
  });
});

test('an edit that waited for a signal says when it was made', () => {
  const change = { authorName: 'Sam Reyes', at: at('20:00'), madeAt: at('09:00') };
  const history = [{ ...change, before: { doseGiven: 10 }, after: { doseGiven: 5 } }];

  expect(detailsOf({ entries: [{ ...GIVEN, history }] })).toEqual({
    'Changed and voided entries': [
      'Sam Reyes, Jun 5, 8:00 PM EDT\nMade on the phone Jun 5, 9:00 AM EDT\nDose given: 5 (was 10)',
    ],
  });
});
