import { expect, test } from 'vitest';

import { visitSpan } from '#domain/visits/visit-span.js';
import { releasedAgency } from '#tests/support/released-agency.js';

import { openEmulatorPhone } from './rig/emulator-phone.js';

test("after the upgrade from format 1 every visit has a summary, and a caregiver's phone gets only her own visits", async () => {
  const agency = await releasedAgency(1);
  const { maria } = agency.staff;

  await agency.upgrade();

  const expected = (await agency.all('visits')).map((visit) => ({
    id: visit.id,
    authorName: visit.authorName,
    deleted: visit.deleted,
    inAt: visitSpan(visit).start,
    outAt: visitSpan(visit).end,
  }));

  expect(expected.length).toBeGreaterThan(3);
  expect(await agency.all('visitSummaries')).toMatchObject(expected);

  const service = await agency.get('visits', 'monday');
  const { clientId, clientName, programId, locationId } = service;
  const fields = { clientId, clientName, programId, locationId, status: 'open', inAt: Date.now() };
  const visit = await agency.add('visits', fields, { author: agency.staff.james });
  const phone = await openEmulatorPhone(agency, maria);

  await expect.poll(() => phone.read('visitSummaries', { from: visit.day })).toMatchObject([{ id: visit.id }]);
  await expect
    .poll(async () => (await phone.read('visits')).map(({ userId }) => userId))
    .toEqual(Array(3).fill(maria.id));
  expect(phone.crashes).toEqual([]);
});
