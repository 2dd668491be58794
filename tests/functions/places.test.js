import { expect, onTestFinished, test } from 'vitest';

import { NO_PIN } from '#domain/clients/places.js';
import { punchFields } from '#domain/visits/punches.js';
import { connectAs, newAgency } from '#tests/support/agency.js';
import { HOME } from '#tests/support/defaults.js';
import { csvRows, exportAs, wordsIn } from '#tests/support/reports.js';
import { fixAt } from '#tests/support/visit-samples.js';

test('reports give no distance without a pin, and say that one was set afterwards', async ({ skip }) => {
  const agency = await newAgency();
  const location = await agency.add('locations', NO_PIN);
  const punch = (side, time) => punchFields(side, agency.time(time, -1), fixAt(40, 10, HOME));
  const { id } = await agency.add('visits', { ...punch('in', '09:00'), ...punch('out', '10:00') });
  const exported = async (report) =>
    (await exportAs(agency, { report, clientId: location.clientId, from: agency.day(-1), to: agency.day(-1) })).bytes;
  const { entry } = JSON.parse(await exported('fhirRecord'));
  const { resource } = entry.find((one) => one.resource.resourceType === 'Location');
  const packetBefore = await exported('auditPacket');

  expect([resource.address, resource.position]).toEqual([{ text: '218 Alder Court' }, undefined]);
  expect(csvRows(await exported('visitVerification'))).toMatchObject([
    { Address: '218 Alder Court', Flags: 'No map pin', 'Clock-in distance (m)': '', 'Map pin set afterwards': '' },
  ]);

  await agency.edit('locations', location, HOME);
  await expect.poll(() => agency.get('visits', id), { timeout: 45_000 }).toMatchObject({ flags: [] });
  expect(csvRows(await exported('visitVerification'))).toMatchObject([
    { Flags: '', 'Clock-in distance (m)': '40', 'Map pin set afterwards': expect.stringMatching(/^\d{4}-.*T/) },
  ]);
  expect(wordsIn(packetBefore, skip)).toContain('no map pin');
  expect(wordsIn(packetBefore, skip)).not.toContain('from the location');
  expect(wordsIn(await exported('auditPacket'), skip)).toMatch(/map pin set afterwards.* from the location/);
});

test("the rules keep a housemate's location from a worker who does not serve him", async () => {
  const agency = await newAgency();
  const maria = await agency.addMember();
  const hers = await agency.add('locations');
  const program = await agency.add('programs', { name: 'Respite' });

  await agency.add('clients', { firstName: 'Walter', programIds: [program.id] });

  const his = await agency.add('locations', { ...NO_PIN, placeId: hers.id });
  const { documents, close } = await connectAs(maria);
  const find = (...filter) => documents.find(agency.id, { collection: 'locations', where: [filter] });

  onTestFinished(close);
  expect(his).toMatchObject(HOME);
  expect(await find('clientId', '==', hers.clientId)).toMatchObject([{ id: hers.id }]);
  await expect(find('placeId', '==', hers.id)).rejects.toMatchObject({ code: 'denied' });
});
