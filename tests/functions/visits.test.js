import omit from 'lodash/omit.js';
import { beforeEach, describe, expect, test } from 'vitest';

import { DAY, MINUTE } from '#domain/calendar/days.js';
import { correction } from '#domain/visits/corrections.js';
import { fixAt } from '#tests/support/visit-samples.js';
import { AT_HOME, visitServer } from '#tests/support/visit-server.js';

const reason = 'The family confirmed it';

let server;

beforeEach(async () => {
  server = await visitServer();
});

const corrected = (from, to, by = server.dana) =>
  correction({ start: server.time(from), end: server.time(to) }, { userId: by.id, reason });
const correct = (visit, changes) => server.change(visit, changes, { by: server.dana, reason });

describe('punches', () => {
  test('each gets its receipt time and clock error, and an ordinary visit troubles nobody', async () => {
    const open = await server.clockIn('08:00', { clockErrorMs: 900 });
    const { record } = await server.clockOut(open, '10:00', { clockErrorMs: -700 });

    expect(record).toMatchObject({ inReceivedAt: open.receivedAt, inClockErrorMs: 900, outClockErrorMs: -700 });
    expect(record.outReceivedAt).toBeGreaterThan(record.inReceivedAt);
    expect(record.history).toBeUndefined();
    expect(await server.openFlags()).toEqual([]);
  });

  test('the server works the flags out itself, against the place as it then was', async () => {
    const far = fixAt(900, 10, AT_HOME);
    const open = await server.clockIn('08:00', { fix: far, clockErrorMs: 6 * MINUTE });

    await server.agency.edit('locations', server.location, { lat: far.lat });

    const { record } = await server.clockOut(open, '10:00', { fix: far });

    expect(record).toMatchObject({ outsideRadius: true, flags: ['wrongClock', 'outsideRadius'] });
  });

  test('a clock-out from a clock that was set back is stored and flagged', async () => {
    expect(await server.work('08:00', '07:30')).toMatchObject({ outAt: server.time('07:30'), flags: ['wrongClock'] });
  });

  test('nobody changes a punch, adds one later or reopens a visit', async () => {
    const done = await server.work('08:00', '10:00');
    const { record: unended } = await server.change(await server.clockIn('11:00'), { status: 'closed' });

    for (const answer of [
      await server.change(done, { outAt: server.time('12:00') }),
      await correct(done, { inAt: server.time('07:00') }),
      await server.change(done, { status: 'open' }),
      await server.change(done, { deleted: true }),
      await server.clockOut(unended, '15:00'),
    ])
      expect(answer).toMatchObject({ status: 'refused', cause: 'notAllowed' });
  });

  test('an overlap flags both visits, and correcting one clears both', async () => {
    await server.work('08:00', '10:00');

    const second = await server.work('09:30', '11:00');

    expect(await server.openFlags()).toEqual(['overlap', 'overlap']);
    await correct(second, corrected('10:00', '11:00'));
    expect(await server.openFlags()).toEqual([]);
  });

  test('a second open visit is stored, and its flag goes when the late clock-out arrives', async () => {
    const first = await server.clockIn('08:00');

    await server.clockIn('11:00');
    expect(await server.openFlags()).toEqual(['overlap', 'overlap']);
    await server.clockOut(first, '10:00');
    expect(await server.openFlags()).toEqual([]);
  });
});

describe('corrections', () => {
  test('stand beside the punches, with history and an audit entry', async () => {
    const visit = await server.work('08:00', '10:00');
    const { record } = await correct(visit, corrected('07:45', '10:30'));
    const entry = { userId: server.dana.id, reason, after: { correctedOutAt: server.time('10:30') } };

    expect(record).toMatchObject({ status: 'corrected', inAt: visit.inAt, outAt: visit.outAt, history: [entry] });
    expect((await server.agency.all('audit')).filter(({ entity }) => entity === 'visits')).toMatchObject([entry]);
  });

  test('are refused when backwards, on another day, unexplained or not from the supervisor named', async () => {
    const { dana, maria } = server;
    const visit = await server.work('08:00', '10:00');
    const own = await server.work('08:00', '10:00', { by: dana });
    const fine = corrected('08:00', '11:00');
    const weekAgo = { correctedInAt: fine.correctedInAt - 7 * DAY, correctedOutAt: fine.correctedOutAt - 7 * DAY };

    expect((await correct(visit, corrected('10:00', '09:00'))).cause).toBe('malformed');
    expect((await correct(visit, { ...fine, ...weekAgo })).cause).toBe('malformed');
    expect((await correct(visit, { ...fine, correctionReason: ' ' })).cause).toBe('reasonNeeded');
    expect((await server.change(own, fine, { by: dana })).cause).toBe('reasonNeeded');
    expect((await correct(own, corrected('08:00', '11:00', maria))).cause).toBe('notAllowed');
    expect((await server.change(visit, corrected('08:00', '11:00', maria), { reason })).cause).toBe('notAllowed');
    expect(await server.agency.get('visits', visit.id)).toEqual(visit);
  });

  test("of a supervisor's own time go to Review every time", async () => {
    const { record } = await correct(
      await server.work('08:00', '10:00', { by: server.dana }),
      corrected('08:00', '11:00'),
    );

    await server.decide('alerts', `visits_${record.id}`, 'acknowledge');
    await correct(record, corrected('08:00', '12:00'));
    expect(await server.openFlags()).toEqual(['selfCorrected']);
  });
});

describe('applying a clock-out that lost', () => {
  async function applyLost(open, text) {
    const { conflict } = await server.clockOut(open, text, { fix: fixAt(20, 30, AT_HOME) });

    await server.decide('conflicts', conflict.id, 'apply', reason);

    return { conflict, visit: await server.agency.get('visits', open.id) };
  }

  test("pays it, and leaves another phone's punch whole", async () => {
    const open = await server.clockIn('08:00');

    await server.clockOut(open, '10:00');
    expect((await applyLost(open, '10:20')).visit).toMatchObject({
      outAt: server.time('10:00'),
      outAccM: 10,
      ...omit(corrected('08:00', '10:20'), 'correctionCode'),
    });
  });

  test('pays it in place of the supervisor’s end', async () => {
    const open = await server.clockIn('08:00');

    await correct(open, corrected('08:00', '10:00'));

    const { conflict, visit } = await applyLost(open, '10:20');

    expect(visit).toMatchObject({
      status: 'closed',
      correctedOutAt: null,
      outAt: server.time('10:20'),
      outReceivedAt: conflict.createdAt,
    });
  });
});
