import map from 'lodash/map.js';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { outcomesFor } from '#domain/billing/settlements.js';
import { addDays } from '#domain/calendar/days.js';

import { billingDay } from './rig/billing-day.js';
import { clockOut } from './rig/samples.js';

let day, world, office;

beforeEach(async () => {
  ({ day, world, office } = await billingDay());
});

afterEach(() => expect(world.server.failures).toEqual([]));

describe('a settlement', () => {
  test('bills a visit despite the problems that were seen, and no others', async () => {
    await office.setClient({ waiverId: 'W-1' });

    const visit = await office.work('09:00', '10:00');

    await office.settleFirst('billAll');
    expect(await office.view()).toMatchObject({ findings: [], ready: [{ units: 4 }] });
    expect(await day.maria.read('visits', { from: day.day, to: day.day })).toMatchObject([
      { settlements: [{ problems: ['noNote'] }] },
    ]);

    await day.correct(visit, '09:00', '10:30');
    await office.authorize({ totalUnits: 5 });
    expect(await office.problems()).toEqual([['overAuthorization']]);
  });

  test('can bill only the units that are authorized and in notes', async () => {
    await office.authorize({ totalUnits: 5 });
    await office.addNote(await office.work('09:00', '10:00'), 2);
    await office.addNote(await office.work('14:00', '15:00'), 3);

    const { findings } = await office.view();

    expect(map(findings, 'problems').flat().sort()).toEqual(['fewerInNotes', 'overAuthorization']);
    expect(outcomesFor(findings[0])).toEqual(['billAll', 'billPart', 'writeOff']);
    await office.settle(
      findings.find(({ problems }) => problems.includes('fewerInNotes')),
      'billPart',
    );
    await office.settleFirst('billPart');
    expect(await office.billed()).toEqual([`${day.day} 5`]);
  });

  test('uses only the billed units and minutes of a visit that is billed in part, until it is undone', async () => {
    const { id } = await office.authorize({ firstDay: addDays(day.day, -5), totalUnits: 6 });
    const used = async () => Object.values((await world.get('authorizations', id)).usedByDay).sort();

    await office.addNote(await office.work('09:00', '10:00', -2), 2);
    await office.addNote(await office.work('09:00', '10:00'), 4);
    expect(await office.problems()).toEqual([['fewerInNotes'], ['overAuthorization']]);

    await office.settleFirst('billPart');
    expect([await used(), await office.problems()]).toEqual([[2, 4], []]);
    expect(office.rowsOf(await office.exportFile(), 'Units', 'Minutes')).toEqual(['2 30', '4 60']);

    await office.undoFirst();
    expect([await used(), await office.problems()]).toEqual([
      [4, 4],
      [['fewerInNotes'], ['overAuthorization']],
    ]);
  });

  test('frees the rest of the day when it writes a visit off, refuses a crossing one and can be undone', async () => {
    await office.setClient({ waiverId: 'W-1' });
    await office.work('09:00', '10:00');
    await office.addNote(await office.work('14:00', '14:30'), 2);

    const [finding] = (await office.view()).findings;

    await office.settle(finding, 'writeOff');
    await expect(office.settle(finding, 'billAll')).rejects.toMatchObject(office.refusal('settled'));
    expect(await office.view()).toMatchObject({ findings: [], ready: [{ units: 2 }] });

    await office.undoFirst();
    expect(await office.view()).toMatchObject({ findings: [{ problems: ['noNote'] }], ready: [] });
    expect(map(await world.all('audit'), 'action')).toEqual(expect.arrayContaining(['settle', 'unsettle']));
  });

  test('is refused when the note has arrived since the supervisor looked', async () => {
    await office.setClient({ waiverId: 'W-1' });

    const visit = await office.work('09:00', '10:00');
    const [finding] = (await office.view()).findings;

    await office.addNote(visit, 4);
    await expect(office.settle(finding, 'writeOff')).rejects.toMatchObject(office.refusal('settled'));
    expect(await office.billed()).toEqual([`${day.day} 4`]);
  });

  test('keeps its reason and its author off the visit, which the worker reads', async () => {
    await office.setClient({ waiverId: 'W-1' });

    const { id } = await office.work('09:00', '10:00');

    await office.settleFirst('writeOff');
    expect((await world.get('visits', id)).settlements).toEqual([
      { clientId: 'eleanor', outcome: 'writeOff', problems: ['noNote'], at: expect.any(Number) },
    ]);
    expect(await world.all('billingSettlements')).toMatchObject([
      { visitId: id, day: day.day, reason: 'She has left us', authorName: world.staff.dana.displayName },
    ]);
  });

  test('does not cross a clock-out that the worker made from her earlier copy', async () => {
    const visit = await day.clockIn('00:30');

    await office.view();
    await office.settleFirst('writeOff');

    expect(await day.end(visit, '02:30')).toMatchObject({ status: 'closed', settlements: [{ outcome: 'writeOff' }] });
    expect(await world.all('conflicts')).toEqual([]);
  });

  test('gives the units of a written-off visit back to the authorization, until it is undone', async () => {
    await office.setClient({ waiverId: 'W-1' });

    const { id } = await office.authorize({ firstDay: addDays(day.day, -5), totalUnits: 4 });

    await office.work('09:00', '10:00', -2);
    await office.addNote(await office.work('09:00', '10:00'), 4);
    expect(await office.problems()).toEqual([['noNote'], ['overAuthorization']]);

    await office.settleFirst('writeOff');
    expect((await world.get('authorizations', id)).usedByDay).toEqual({ [day.day]: 4 });
    expect(await office.view()).toMatchObject({ findings: [], ready: [{ units: 4 }] });

    await office.undoFirst();
    expect(await office.problems()).toEqual([['noNote'], ['overAuthorization']]);
  });

  test('wants the note of a second visit that takes over a written-off one’s minutes', async () => {
    const [inAt, outAt] = [day.at('09:10'), day.at('09:55')];

    await office.setClient({ waiverId: 'W-1' });
    await office.work('09:00', '10:00');

    const second = await day.create(
      'visits',
      { serviceCode: 'T1019', inAt, createdAt: inAt, ...clockOut(outAt) },
      day.dana,
    );

    await office.settleFirst('writeOff');
    expect(await office.view()).toMatchObject({
      findings: [{ visitId: second.id, problems: ['noNote'], units: 3 }],
      ready: [],
    });
  });
});
