import { expect, test } from 'vitest';

import { FORMAT } from '#domain/versions/format.js';
import { toFirestore } from '#functions/records/firestore-codec.js';
import { db } from '#tests/support/servers.js';
import { homeCare, phoneOf } from '#tests/support/visits.js';

test('a phone that is too old asks for an update in place of doses, and still clocks in', async () => {
  const { agency, maria } = await homeCare();

  await agency.add('medOrders', { drugName: 'Lisinopril' });

  const phone = await phoneOf(maria, { size: 'small' });

  await phone.tap('Meds', 'tab');
  await phone.sees('Lisinopril');
  await db
    .doc(`agencies/${agency.id}`)
    .update(toFirestore({ oldestFormat: FORMAT + 1, onCallPhone: '614-555-0142', receivedAt: Date.now() }));
  await phone.sees('Update Porchlight');
  await phone.sees('614-555-0142');
  await phone.seesNo('Lisinopril');
  await phone.check('update-round');
  await phone.tap('Home', 'tab');
  await phone.seesNo('Medications today');
  await phone.check('update-home');
  await phone.tap('Clock in');
  await phone.sees('Update Porchlight to read this order');
  await expect.poll(() => agency.all('visits')).toHaveLength(1);
  await phone.tap('Clients', 'tab');
  await phone.tap('Eleanor Vance');
  await phone.tap('Meds', 'tab');
  await phone.sees('it cannot show or record doses');
  await phone.check('update-profile');
});

test('work that the server is too old to take is shown as saved on the phone, and is sent after its update', async () => {
  const { agency, maria } = await homeCare();
  const phone = await phoneOf(maria, { size: 'small' });

  function addLaterField(route) {
    const body = route.request().postDataJSON();

    for (const { record } of body?.data.items ?? []) record.unheardOf = 1;

    return route.continue({ postData: body ?? undefined });
  }

  await phone.page.route('**/pushChanges', addLaterField);
  await phone.tap('Clock in');
  await phone.sees('1 record saved on this phone');
  await phone.check('old-server-home');
  await phone.tap('1 record saved on this phone');
  await phone.sees('It is sent after the update');
  await phone.check('old-server-unsent');
  expect(await agency.all('visits')).toEqual([]);

  await phone.page.unroute('**/pushChanges', addLaterField);
  await phone.tap('Sync now');
  await phone.sees('Everything is sent');
});

test('Review shows an unknown kind of item, and offers no decision on it', async () => {
  const { agency } = await homeCare();
  const { id: clientId } = await agency.add('clients');
  const times = { day: agency.day(0), createdAt: Date.now(), updatedAt: Date.now(), receivedAt: Date.now() };

  await agency.put('alerts', {
    ...{ id: 'later', entity: 'unheardOf', recordId: 'one', clientId, status: 'open', flags: ['unheardOf'], ...times },
    record: { id: 'one', clientId, authorName: 'Maria Delgado', ...times },
  });

  const office = await phoneOf(agency.supervisor, { size: 'small' });

  await office.tap('To review');
  await office.tap('New kind of alert');
  await office.sees('Update Porchlight to decide on it');
  await office.seesNo('Acknowledge');
  await office.check('update-review');
});
