import { beforeEach, describe, expect, test } from 'vitest';

import { addDays, MINUTE } from '#domain/calendar/days.js';
import { decisionsFor } from '#domain/review/review.js';
import { overlapsOf, requestedVisit } from '#domain/visits/requested-time.js';
import { visitUnits } from '#domain/waiver/waiver-units.js';
import { timesheet } from '#functions/visits/reports/timesheet.js';
import { csvRows } from '#tests/support/reports.js';

import { reportContext } from './rig/hours.js';
import { workingDay } from './rig/working-day.js';

let day;

beforeEach(async () => {
  day = await workingDay();
});

const paid = (minutes) => ({ timesheet: minutes, phone: minutes });

async function unresolvedNotes() {
  const { bytes } = await timesheet(reportContext(day.world, { from: day.day, to: day.day }));

  return csvRows(bytes).flatMap(({ Row, Note }) => (Row === 'Unresolved' ? Note : []));
}

async function whileOffline(phone, work) {
  phone.set({ airplane: true });
  await work();
  phone.set({ airplane: false });
  await day.settle();
}

describe('a 12:30 clock-out that crosses a supervisor’s change', () => {
  const CHANGES = {
    'ended at 11:00': (visit) => day.correct(visit, '09:00', '11:00'),
    'moved to 8:30 and ended at 11:00': (visit) => day.correct(visit, '08:30', '11:00'),
    'moved to the afternoon': (visit) => day.correct(visit, '13:00', '14:00'),
    removed: (visit) => day.supervise('visits', visit, { deleted: true }),
  };

  test.for([
    ['ended at 11:00', 'apply', 210],
    ['ended at 11:00', 'keep', 120],
    ['moved to 8:30 and ended at 11:00', 'apply', 240],
    ['moved to the afternoon', 'apply', 210],
    ['removed', 'apply', 210],
    ['removed', 'keep', 0],
  ])('on a visit %s, "%s" shows and pays %i minutes', async ([change, decision, minutes]) => {
    const visit = await day.clockIn('09:00');

    await whileOffline(day.maria, async () => {
      await CHANGES[change](visit);
      await day.end(visit, '12:30');
    });

    expect(await day.decide('conflict', decision)).toBe(minutes);
    expect(await day.minutesPaid()).toEqual(paid(minutes));
    expect(await day.openFlags()).toEqual([]);
  });
});

test('a correction that crosses a clock-out is paid when it is applied', async () => {
  const visit = await day.clockIn('09:00');

  await whileOffline(day.dana, async () => {
    await day.correct(visit, '09:00', '11:00');
    await day.end(visit, '12:30');
  });

  expect(await day.decide('conflict', 'apply')).toBe(120);
  expect(await day.minutesPaid()).toEqual(paid(120));
});

describe('the timesheet names what a decision would pay', () => {
  test('for a clock-out that crossed a moved start', async () => {
    const visit = await day.clockIn('09:00');

    await whileOffline(day.maria, async () => {
      await day.correct(visit, '08:30', '11:00');
      await day.end(visit, '12:30');
    });

    expect(await unresolvedNotes()).toEqual([expect.stringMatching(/decision: .*8:30 AM.* to .*12:30 PM/)]);
  });

  test('for a removal that crossed a clock-out', async () => {
    const visit = await day.clockIn('09:00');

    await whileOffline(day.dana, async () => {
      await day.supervise('visits', visit, { deleted: true });
      await day.end(visit, '12:30');
    });

    expect(await unresolvedNotes()).toEqual([expect.stringContaining('decision: removing the visit')]);
  });

  test('for an earlier start of a visit that has since ended', async () => {
    const visit = await day.clockIn('08:40');

    await day.request('08:00', null, { visitId: visit.id });
    await day.end(visit, '12:00');
    expect(await unresolvedNotes()).toEqual([expect.stringMatching(/decision: .*8:00 AM.* to .*12:00 PM/)]);
  });
});

describe('requests', () => {
  test('9:00:02 to a requested 1:00 PM is four hours and 16 completed units, and overlaps nothing', async () => {
    await day.work('08:00', day.at('09:00') + 1000);

    const visit = await day.end(await day.clockIn(day.at('09:00') + 2000));

    await day.request(visit.inAt, '13:00', { visitId: visit.id });
    expect(await day.decide('timeRequest', 'approve')).toBe(240);
    expect(visitUnits(await day.world.get('visits', visit.id), { rounding: 'completed' })).toBe(16);
    expect(await day.openFlags()).toEqual([]);
  });

  test('approving one for a removed visit restores it with those hours', async () => {
    const visit = await day.work('09:00', '10:00');

    await day.request('09:00', '12:00', { visitId: visit.id });
    await day.supervise('visits', visit, { deleted: true });
    expect(await day.decide('timeRequest', 'approve')).toBe(180);
    expect(await day.minutesPaid()).toEqual(paid(180));
  });

  test('an earlier start is approved while the visit runs, and an offline clock-out still fits', async () => {
    const visit = await day.clockIn('08:40');

    await day.request('08:00', null, { visitId: visit.id });
    await whileOffline(day.maria, async () => {
      await day.decide('timeRequest', 'approve');
      expect(await day.world.get('visits', visit.id)).toMatchObject({ status: 'open' });
      await day.end(visit, '12:00');
    });

    expect(await day.minutesPaid()).toEqual(paid(240));
    expect(await day.openFlags()).toEqual([]);
  });

  test('an earlier start approved after the clock-out keeps that end', async () => {
    const visit = await day.clockIn('08:40');

    await day.request('08:00', null, { visitId: visit.id });
    await day.end(visit, '12:00');
    expect(await day.decide('timeRequest', 'approve')).toBe(240);
    expect(await day.minutesPaid()).toEqual(paid(240));
  });

  test('a correction made without seeing an approved start does not replace it silently', async () => {
    const visit = await day.clockIn('08:40');

    await day.request('08:00', null, { visitId: visit.id });
    await whileOffline(day.dana, async () => {
      await day.correct(visit, '08:40', '11:00');
      await day.decide('timeRequest', 'approve');
    });

    expect(await day.openFlags()).toEqual(['conflict']);
  });

  test('a changed request for an unclocked visit replaces the first', async () => {
    const first = await day.request('08:00', '23:00');

    await day.request('08:00', '11:00', { firstRequestId: first.id });
    expect(await day.openFlags()).toEqual(['timeRequest']);
    expect(await day.decide('timeRequest', 'approve')).toBe(180);
    expect(await day.minutesPaid()).toEqual(paid(180));
  });

  test('a change that crosses the approval corrects that visit, and makes no second one', async () => {
    const first = await day.request('08:00', '12:00');

    await day.decide('timeRequest', 'approve');
    await day.request('08:00', '11:00', { firstRequestId: first.id });
    await day.decide('timeRequest', 'approve');
    expect(await day.minutesPaid()).toEqual(paid(180));
  });

  test('a withdrawn request leaves Review and the timesheet', async () => {
    const first = await day.request('08:00', '12:00');

    await day.request('08:00', '12:00', { firstRequestId: first.id, withdrawn: true });

    const { summary } = await timesheet(reportContext(day.world, { from: day.day, to: day.day }));

    expect(await day.openFlags()).toEqual([]);
    expect(summary).toMatchObject({ workedMs: 0, unresolved: 0 });
  });

  test.for([
    ['an unclocked visit', false],
    ['an unclocked visit', true],
    ['a clocked visit', false],
    ['a clocked visit', true],
  ])(
    'a withdrawal for %s that crosses the approval is unresolved until seen (changed first: %s)',
    async ([kind, changed]) => {
      const visit = kind === 'a clocked visit' && (await day.work('09:00', '10:00'));
      const first = await day.request('08:00', '12:00', visit && { visitId: visit.id });
      const same = visit ? { visitId: visit.id } : { firstRequestId: first.id };

      await whileOffline(day.maria, async () => {
        if (changed) await day.request('08:00', '11:00', same);
        await day.request('08:00', '11:00', { ...same, withdrawn: true });
        await day.decide('timeRequest', 'approve');
      });

      expect(await day.openFlags()).toEqual(['withdrawnLate']);
      expect(await unresolvedNotes()).toEqual([expect.stringMatching(/^Withdrawn after approval\. Counted/)]);
      await day.decide('withdrawnLate', 'acknowledge');
      expect(await unresolvedNotes()).toEqual([]);
    },
  );

  test('withdrawing a second request leaves the approved first one unquestioned', async () => {
    const same = { visitId: (await day.work('09:00', '10:00')).id };

    await day.request('08:00', '12:00', same);
    await day.decide('timeRequest', 'approve');
    await day.request('08:00', '13:00', same);
    await day.request('08:00', '13:00', { ...same, withdrawn: true });
    expect(await day.openFlags()).toEqual([]);
    expect(await day.minutesPaid()).toEqual(paid(240));
  });

  test('a request knows the time that it shares with visits and with other requests', async () => {
    const visits = [await day.work('07:00', '08:30')];
    const requests = [await day.request('08:00', '12:20'), await day.request('10:00', '14:05')];

    expect(overlapsOf(requestedVisit(requests[0], visits), { visits, requests })).toMatchObject([
      { other: { id: visits[0].id }, ms: 30 * MINUTE, isRequest: false },
      { other: { id: requests[1].id }, ms: 140 * MINUTE, isRequest: true },
    ]);
  });
});

test.for([
  ['without a clock-out', 'missingClockOut', () => undefined],
  ['before it began', 'wrongClock', () => day.at('08:00', -6)],
  ['after six days', 'tooLongToCount', () => day.at('09:00')],
])('a visit ended %s is unpaid, and stays in Review until it has times', async ([, flag, outAt]) => {
  const week = { from: addDays(day.day, -6), to: day.day };
  const visit = await day.end(await day.clockIn(day.at('09:00', -6)), outAt());

  expect(decisionsFor(await day.itemWith(flag))).toEqual([]);
  await expect(day.decide(flag, 'acknowledge')).rejects.toThrow();
  expect((await timesheet(reportContext(day.world, week))).summary).toMatchObject({ workedMs: 0, unresolved: 1 });

  await day.correct(visit, visit.inAt, day.at('11:00', -6));
  expect(await day.openFlags()).toEqual([]);
  expect(await day.minutesPaid(week)).toEqual(paid(120));
});

describe('what no screen would send', () => {
  test.for([{ programId: 'south' }, { serviceCode: 'S5125' }, { clientName: 'Someone Else' }])(
    'a change of %j on a visit is refused',
    async (changes) => {
      const visit = await day.work('09:00', '10:00');

      await day.maria.edit('visits', visit, changes);
      await day.settle();
      expect(await day.world.get('visits', visit.id)).toEqual(visit);
      expect(await day.maria.read('visits', { userId: day.maria.userId })).toMatchObject([{ sync: 'refused' }]);
    },
  );

  test.for([{ programId: 'south' }, { programId: 'none' }, { serviceCode: 'S9999' }])(
    'a new visit with %j is flagged',
    async (service) => {
      await day.end(
        await day.create('visits', { ...service, inAt: day.at('09:00'), createdAt: day.at('09:00') }),
        '10:00',
      );
      expect(await day.openFlags()).toEqual(['unlistedService']);
    },
  );

  test('a request under another program is flagged once, before its approval', async () => {
    await day.request('08:00', '12:00', { programId: 'south' });
    expect(await day.openFlags()).toEqual(['timeRequest', 'unlistedService']);
    await day.decide('timeRequest', 'approve');
    expect(await day.openFlags()).toEqual([]);
  });

  test('a flagged request leaves Review when it is withdrawn', async () => {
    const first = await day.request('08:00', '12:00', { programId: 'south' });

    await day.request('08:00', '12:00', { programId: 'south', firstRequestId: first.id, withdrawn: true });
    expect(await day.openFlags()).toEqual([]);
  });

  test.for([
    ['made 20 days later', -20, false, ['latePunch']],
    ['made 20 days later and dated back', -20, true, ['latePunch']],
    ['sent after three days offline', -3, true, []],
  ])('a punched visit %s', async ([, days, datedBack, flags]) => {
    const inAt = day.at('09:00', days);
    const createdAt = datedBack ? inAt : day.world.time.now();

    await day.end(await day.create('visits', { inAt, createdAt, day: addDays(day.day, days) }), inAt + 60 * MINUTE);
    expect(await day.openFlags()).toEqual(flags);
  });
});
