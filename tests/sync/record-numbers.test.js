import { expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';

import { samples } from './rig/samples.js';
import { createWorld } from './rig/world.js';

test('one record number given to two clients offline is in Review until either is changed', async () => {
  const world = await createWorld();
  const [dana, priya] = [await world.phoneOf('dana'), await world.phoneOf('priya')];
  const inReview = async () => (await world.all('alerts')).filter(({ status }) => status === 'open');

  priya.set({ airplane: true });
  await priya.create('clients', { ...samples.clients('noor'), recordNo: 'r-77', programIds: [] });
  await dana.create('clients', { ...samples.clients('mei'), recordNo: 'R-77', programIds: [] });
  await world.time.pass(MINUTE);
  priya.set({ airplane: false });
  await world.time.pass(MINUTE);
  expect(await inReview()).toMatchObject([{ recordId: 'noor', flags: ['sameRecordNo'] }]);

  await dana.edit('clients', await world.get('clients', 'mei'), { recordNo: 'R-78' });
  await world.time.pass(MINUTE);
  expect(await inReview()).toEqual([]);
});
