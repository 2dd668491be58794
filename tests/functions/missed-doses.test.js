import { expect, test, vi } from 'vitest';

import { DAY, HOUR } from '#domain/calendar/days.js';
import { sweepAgency } from '#functions/medications/sweep.js';
import { firestoreDatabase } from '#functions/records/database.js';
import { eveningAgency, onSlot } from '#tests/support/medications.js';
import { db } from '#tests/support/servers.js';

async function swept() {
  const agency = await eveningAgency();
  const order = await agency.add('medOrders', { startDate: agency.day(), times: ['06:00', '08:00', '22:00'] });
  const sweep = (member = agency.supervisor) => agency.callAs(member, 'sweepMissedDoses', {});
  const missed = async () => (await agency.all('alerts')).filter(({ status, slot }) => slot && status === 'open');

  await agency.add('medAdmins', onSlot(agency, order, '06:00'));
  await sweep();

  return { agency, order, sweep, missed };
}

test('only a supervisor sweeps, and a missed dose is raised once', async () => {
  const { agency, order, sweep, missed } = await swept();
  const { slotId, day, scheduledAt, drugName } = onSlot(agency, order);
  const alerts = await missed();

  expect(alerts).toMatchObject([
    {
      entity: 'medOrders',
      recordId: order.id,
      flags: ['missedDose'],
      day,
      slot: { id: slotId, day, scheduledAt, drugName },
    },
  ]);
  await agency.put('alerts', { ...alerts[0], status: 'closed' });
  await sweep();
  expect(await missed()).toEqual([]);
  await expect(sweep(await agency.addMember())).rejects.toMatchObject({ code: 'denied' });
});

test('a late entry closes the alert, voiding it opens it again, and an explanation closes it', async () => {
  const { agency, order, missed } = await swept();
  const entry = await agency.add('medAdmins', onSlot(agency, order));

  expect(await missed()).toEqual([]);
  await agency.edit('medAdmins', entry, { voided: true, voidReason: 'Wrong client' });
  expect(await missed()).toHaveLength(1);
  await agency.add('omissions', { ...onSlot(agency, order), reason: 'noStock' });
  expect(await missed()).toEqual([]);
});

test('a late hold closes the alert, and ending it before the dose opens it again', async () => {
  const { agency, missed } = await swept();
  const hold = await agency.add('holds', { kind: 'hold', startAt: agency.time('07:00') });

  expect(await missed()).toEqual([]);
  await agency.add('holds', { kind: 'end', endsHoldId: hold.id, startAt: agency.time('07:30') });
  expect(await missed()).toHaveLength(1);
});

test('a sweep reads only the doses since the last one', async () => {
  const { agency, missed } = await swept();
  const database = firestoreDatabase(db);
  const find = vi.spyOn(database, 'find');

  await sweepAgency({ database, agency, now: agency.time('23:00') });
  expect(await missed()).toHaveLength(2);
  expect(find.mock.settledResults.flatMap(({ value }) => value).filter(({ slotId }) => slotId)).toEqual([]);
});

test('a missed dose is raised although its order is archived before the sweep reaches it', async () => {
  const agency = await eveningAgency();
  const order = await agency.add('medOrders', { startDate: agency.day() });

  await sweepAgency({ database: firestoreDatabase(db), agency, now: agency.time('08:30') });
  await agency.edit('medOrders', order, { archived: true });
  expect(await agency.all('alerts')).toMatchObject([
    { flags: ['missedDose'], slot: { scheduledAt: agency.time('08:00') } },
  ]);
});

test('a missed dose is raised although its client is archived first, and after that no sweep reads her orders', async () => {
  const agency = await eveningAgency();
  const order = await agency.add('medOrders', { startDate: agency.day() });
  const database = firestoreDatabase(db);
  const sweepAt = (now) => sweepAgency({ database, agency, now });

  await sweepAt(agency.time('08:30'));
  await agency.edit('clients', await agency.get('clients', order.clientId), { archived: true });
  await sweepAt(agency.time('23:59') + 3 * HOUR);
  expect(await agency.all('alerts')).toMatchObject([{ slot: { scheduledAt: agency.time('08:00') } }]);

  const find = vi.spyOn(database, 'find');

  await sweepAt(agency.time('10:00') + DAY);
  expect(find).toHaveBeenCalled();
  expect(find.mock.settledResults.flatMap(({ value }) => value)).toEqual([]);
});
