import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import { expect, test } from 'vitest';

import { addDays, instantOf, MINUTE } from '#domain/calendar/days.js';
import { chartSlots, statusOf } from '#domain/medications/slot-status.js';
import { isClockedIn } from '#domain/visits/visit-span.js';

import { demoAgency, TIMEZONE as timezone } from '../seed/people.js';
import { composeDemo } from './compose.js';

const members = Object.fromEntries(
  demoAgency.staff.map(({ username: id, name, role, programs = [] }) => [
    id,
    { id, agencyId: 'demo', displayName: name, role, programIds: programs, clientIds: [], active: true, updatedAt: 0 },
  ]),
);

test.each([
  ['2025-06-02', '00:03'],
  ['2025-06-04', '09:10'],
  ['2025-03-09', '15:02'],
])(
  'the demo agency is in working order on %s at %s',
  async (day, time) => {
    const now = instantOf(day, time, timezone);
    const documents = await composeDemo({ id: 'demo', timezone }, members, now);
    const all = mapValues(groupBy(documents, 'collection'), (group) => group.map(({ record }) => record));
    const slots = chartSlots({
      ...all,
      orders: all.medOrders,
      entries: all.medAdmins,
      from: addDays(day, -60),
      to: addDays(day, 1),
      timezone,
    });
    const byStatus = groupBy(slots, (slot) => statusOf(slot, now));
    const clockedIn = all.visits.filter(isClockedIn).map(({ userId }) => userId);
    const inReview = all.alerts.filter(({ status }) => status === 'open').flatMap(({ flags }) => flags);

    expect(byStatus.overdue).toHaveLength(1);
    expect(byStatus.due.length).toBeGreaterThanOrEqual(2);
    expect(clockedIn).not.toHaveLength(0);
    expect(clockedIn).not.toContain('maria');
    expect(inReview.sort()).toEqual([
      'callOut',
      'countDiffers',
      'heldByRule',
      'injury',
      'longEntry',
      'lowSupply',
      'missingClockOut',
      'noBowelMovement',
      'noClockIn',
      'noPin',
      'outsideLimits',
      'outsideRadius',
      'refusedDose',
      'seriousEvent',
      'supplyRemoved',
      'suspectedAbuse',
      'timeRequest',
      'weakFix',
    ]);
    expect(Math.max(...documents.map(({ record }) => record.receivedAt ?? 0))).toBeLessThan(now - 5 * MINUTE);
  },
  60_000,
);
