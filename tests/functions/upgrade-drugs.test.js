import { expect, test } from 'vitest';

import { releasedAgency } from '#tests/support/released-agency.js';

test('upgrading checks the stored orders against allergies, and flags no dose from before', async () => {
  const agency = await releasedAgency(1);
  const flagged = async (flag) =>
    (await agency.all('alerts')).filter(({ status, flags }) => status === 'open' && flags.includes(flag));

  await agency.upgrade();

  expect((await flagged('allergyMatch')).map(({ recordId }) => recordId)).toEqual(['silvadene']);
  expect(await flagged('givenDespiteAllergy')).toEqual([]);
  expect((await agency.get('medOrders', 'tylenol')).drugs).toMatchObject([
    { known: true, ingredients: [{ name: 'acetaminophen' }] },
  ]);
});
