import { expect, test } from 'vitest';

import { HOUR } from '#domain/calendar/days.js';
import { withStop } from '#domain/orders/order-versions.js';

import { offlineWork } from './rig/offline-work.js';

const BY_SUPERVISOR = { reason: 'Entered twice' };

test.for([
  ['an injury is changed to No', 'incidents', { injury: true }, { injury: false }],
  ['a reaction is erased', 'medAdmins', { reaction: 'Hives' }, { reaction: null }],
  ['a reaction is reworded', 'medAdmins', { reaction: 'Hives' }, { reaction: 'A little pink' }],
  ['a dose with a reaction is voided', 'medAdmins', { reaction: 'Hives' }, { voided: true, voidReason: 'Mistake' }],
])('when %s, the item stays and says so until a supervisor closes it', async ([, entity, reported, changes]) => {
  const { maria, sent, settle, inReview, decide } = await offlineWork();

  await maria.edit(entity, await sent(maria, entity, reported), changes);
  await settle();

  const items = await inReview();

  expect(items).toMatchObject([{ flags: Object.keys(reported), raisedOn: reported, record: changes }]);

  await decide(items[0], 'acknowledge');

  expect(await inReview()).toEqual([]);
});

test('a reaction that is erased within one push stays in Review beside a flag that is raised after it', async () => {
  const { maria, record, offline, reviewFlags } = await offlineWork();

  await offline(maria, async () => {
    const dose = await record(maria, 'medAdmins', { reaction: 'Hives' });

    await maria.edit('medAdmins', await maria.edit('medAdmins', dose, { reaction: null }), { doseGiven: 5 });
  });

  expect(await reviewFlags()).toEqual([['reaction', 'doseDiffers']]);
});

test('a routine item closes by itself once its record is corrected', async () => {
  const { maria, sent, settle, reviewFlags } = await offlineWork();
  const dose = await sent(maria, 'medAdmins', { doseGiven: 1 });

  expect(await reviewFlags()).toEqual([['doseDiffers']]);

  await maria.edit('medAdmins', dose, { doseGiven: 10 });
  await settle();

  expect(await reviewFlags()).toEqual([]);
});

test('an acknowledged reaction returns to Review when its text changes, and not for another field', async () => {
  const { maria, sent, settle, inReview, reviewFlags, decide } = await offlineWork();
  const dose = await sent(maria, 'medAdmins', { reaction: 'Itching' });

  await decide((await inReview())[0], 'acknowledge');

  const noted = await maria.edit('medAdmins', dose, { notes: 'With food' });

  await settle();

  expect(await reviewFlags()).toEqual([]);

  await maria.edit('medAdmins', noted, { reaction: 'Swollen lips' });
  await settle();

  expect(await reviewFlags()).toEqual([['reaction']]);
});

test('a run of edits to a locked dose is one item, urgent for its reaction, and applying it raises no second', async () => {
  const { world, maria, sent, offline, inReview, decide } = await offlineWork();
  const dose = await sent(maria, 'medAdmins');
  const changes = { reaction: 'Hives', notes: 'Called the nurse' };
  const editTwice = async () =>
    maria.edit('medAdmins', await maria.edit('medAdmins', dose, { reaction: 'Hives' }), changes);

  await offline(maria, editTwice, 25 * HOUR);

  const items = await inReview();

  expect(items).toMatchObject([{ kind: 'held', flags: ['reaction'], changes }]);

  await decide(items[0], 'apply');

  expect(await world.all('medAdmins')).toMatchObject([{ ...changes, flags: ['reaction'] }]);
  expect(await inReview()).toEqual([]);
});

test.for([
  ['a reaction on a voided dose', 'medAdmins', { voided: true, voidReason: 'Twice' }, { reaction: 'Hives' }],
  ['an injury on a removed incident', 'incidents', { deleted: true }, { injury: true }],
])('%s is urgent', async ([, entity, withdrawal, reported]) => {
  const { maria, dana, sent, offline, reviewFlags } = await offlineWork();
  const original = await sent(maria, entity);

  await offline(maria, async () => {
    await maria.edit(entity, original, reported);
    await dana.edit(entity, original, withdrawal, BY_SUPERVISOR);
  });

  expect(await reviewFlags()).toEqual([[...Object.keys(reported), 'conflict']]);
});

test.for([
  ['apply', { injury: true, deleted: false }],
  ['keep', { injury: false, deleted: true }],
])('deciding "%s" on an injury that crossed its incident’s removal leaves %o', async ([decision, expected]) => {
  const { world, maria, dana, sent, offline, inReview, decide } = await offlineWork();
  const incident = await sent(maria, 'incidents');

  await offline(maria, async () => {
    await maria.edit('incidents', incident, { injury: true });
    await dana.edit('incidents', incident, { deleted: true }, BY_SUPERVISOR);
  });
  await decide((await inReview())[0], decision);

  expect(await world.get('incidents', incident.id)).toMatchObject(expected);
  expect(await inReview()).toEqual([]);
});

test("a deactivated supervisor's stop and hold are urgent while they wait", async () => {
  const { world, dana, record, offline, reviewFlags } = await offlineWork();
  const order = await world.get('medOrders', 'eleanor-order');

  await offline(dana, async () => {
    await dana.edit('medOrders', order, { versions: withStop(order, dana.now()) });
    await record(dana, 'holds', { kind: 'hold', orderId: order.id });
    await world.changeMember(world.staff.dana, { active: false });
  });

  expect(await reviewFlags()).toEqual(Array(2).fill(['stopWaiting', 'held']));
});
