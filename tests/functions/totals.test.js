import { expect, test } from 'vitest';

import { countDoses } from '#domain/medications/dose-totals.js';
import { newAgency } from '#tests/support/agency.js';

const partsIn = (totals) =>
  new Map(totals.filter(({ kind }) => kind === 'doses').flatMap(({ parts }) => Object.entries(JSON.parse(parts))));

test('asking counts the day, and the trigger then follows doses that arrive together', async () => {
  const agency = await newAgency();
  const maria = await agency.addMember();
  const givenIn = (totals) =>
    countDoses(partsIn(totals), { now: agency.time('23:59'), midnight: agency.time('00:00') }).given;
  const orders = [];

  for (const firstName of ['Mei', 'Ruth', 'Walter']) {
    const { id: clientId } = await agency.add('clients', { firstName });

    orders.push(await agency.add('medOrders', { clientId, prn: true }));
  }

  const give = ({ id, clientId }) =>
    agency.add(
      'medAdmins',
      { orderId: id, clientId, givenAt: agency.time('00:00'), prnReason: 'Pain' },
      { author: maria },
    );

  await give(orders[0]);
  expect(givenIn((await agency.callAs(agency.supervisor, 'countTotals', { day: agency.day() })).totals)).toBe(1);

  await Promise.all(orders.map(give));
  await expect.poll(async () => givenIn(await agency.all('totals')), { timeout: 90_000 }).toBe(4);
  await expect.poll(() => agency.all('recounts')).toEqual([]);
});
