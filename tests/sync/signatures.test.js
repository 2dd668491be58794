import { beforeEach, expect, test } from 'vitest';

import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { newSignature, signatureOf } from '#domain/signatures/visit-signatures.js';

import { clockOut } from './rig/samples.js';
import { createWorld } from './rig/world.js';

const SIGNED = { signedBy: 'client', strokes: 'M20 90l40-30 25 60' };

let world, maria, dana, visit;

const countingOn = async (phone) =>
  signatureOf(visit, await phone.read('signatures', { userId: maria.userId, from: visit.day, to: visit.day }));

beforeEach(async () => {
  world = await createWorld();
  [maria, dana] = [await world.phoneOf('maria'), await world.phoneOf('dana')];
  dana.show('signatures', { userId: maria.userId });
  visit = await maria.create('visits', world.sample('visits', 'eleanor'));
  await world.time.pass(HOUR);
  visit = await maria.edit('visits', visit, clockOut(maria.now()));
  await world.time.pass(MINUTE);
});

test("a supervisor's reason reaches the visit's worker, and a colleague gets nothing", async () => {
  const james = await world.phoneOf('james');

  await dana.create('signatures', newSignature(visit, { signedBy: 'nobody', cannotSignReason: 'unableToSign' }));
  await world.time.pass(MINUTE);
  expect(await countingOn(maria)).toMatchObject({ userId: dana.userId, cannotSignReason: 'unableToSign' });

  await maria.create('signatures', newSignature(visit, SIGNED));
  await world.time.pass(MINUTE);
  expect(await countingOn(dana)).toMatchObject(SIGNED);
  expect(await james.read('signatures')).toEqual([]);
});

test('a signature that a supervisor voids stops counting on its worker’s phone, and she is told', async () => {
  const { id } = await maria.create('signatures', newSignature(visit, SIGNED));
  const reason = 'Signed by a neighbor';

  await world.time.pass(MINUTE);
  await dana.edit('signatures', await world.get('signatures', id), { voided: true, voidReason: reason }, { reason });
  await world.time.pass(MINUTE);

  expect(await countingOn(maria)).toBeUndefined();
  expect(await maria.read('decisions')).toMatchObject([{ kind: 'voided', reason, subject: { id } }]);
});
