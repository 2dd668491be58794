import { expect, test } from 'vitest';

import { replyTo } from '#domain/shifts/replies.js';
import { shiftOn } from '#domain/shifts/shifts.js';
import { newAgency } from '#tests/support/agency.js';

test('of offers that arrive at the same moment, exactly one wins', async () => {
  const agency = await newAgency();
  const pattern = await agency.add('shiftPlans', { startDate: agency.day(1) });
  const shift = shiftOn(pattern, agency.day(1), agency.timezone);
  const workers = [await agency.addMember(), await agency.addMember({ name: 'James Okafor' })];

  await Promise.all(workers.map((author) => agency.add('shiftReplies', replyTo(shift, 'offer'), { author })));

  const replies = await agency.all('shiftReplies');
  const winner = replies.find(({ outcome }) => outcome === 'assigned');

  expect(replies.map(({ outcome }) => outcome).sort()).toEqual(['assigned', 'taken']);
  expect((await agency.all('shiftPlans')).filter(({ patternId }) => patternId)).toMatchObject([
    { workerId: winner.userId },
  ]);
});
