import { expect, test } from 'vitest';

import { newAgency } from '#tests/support/agency.js';
import { openPhone } from '#tests/support/phone.js';

async function supervisorOnRoster(agency) {
  const phone = await openPhone({ size: 'small' });

  await phone.signIn(agency.supervisor);
  await phone.tap('Clients');

  return phone;
}

test('a program added from the client form is ticked, and archiving says first that changes will be lost', async () => {
  const agency = await newAgency();
  const client = await agency.add('clients', { firstName: 'Nora', lastName: 'O’Hagan' });
  const phone = await supervisorOnRoster(agency);

  await phone.tap(/O’Hagan/);
  await phone.tap('Edit client');
  await phone.tap('Add program');
  await phone.fill('Name', 'Respite');
  await phone.fill('Service codes', 'S5150');
  await phone.tap('Save');
  await expect.poll(() => phone.control('Respite').getAttribute('aria-checked')).toBe('true');

  await phone.tap('Archive');
  await phone.sees('Your unsaved changes here will be discarded.');
  await phone.check('archive-with-changes');
  await phone.tap('Archive');
  await expect
    .poll(() => agency.get('clients', client.id))
    .toMatchObject({ archived: true, programIds: client.programIds });
  await phone.seesNo('Edit client');
  await phone.tap('Back');

  await phone.fill('Search by name or record number', 'ohagan');
  await phone.sees('Nora O’Hagan is archived.');
  await phone.check('roster-archived-match');
  await phone.tap('Show archived clients');
  await phone.control(/O’Hagan/).waitFor();
});

test("a supervisor removes a worker's note from the wrong client, with a reason", async () => {
  const agency = await newAgency();
  const note = await agency.add('notes', { text: 'Walter slept well' }, { author: await agency.addMember() });
  const phone = await supervisorOnRoster(agency);

  await phone.tap(/Vance/);
  await phone.tap('Notes');
  await phone.tap('Remove note');
  await phone.fill('Reason', 'Wrong client');
  await phone.check('note-removal');
  await phone.tap('Remove');
  await phone.sees('No notes yet');
  await expect
    .poll(async () => (await agency.all('audit')).filter(({ recordId }) => recordId === note.id))
    .toMatchObject([{ userId: agency.supervisor.id, reason: 'Wrong client', after: { deleted: true } }]);
});

test('an incident that lasts for days is questioned before it is saved', async () => {
  const agency = await newAgency();

  await agency.add('clients');

  const phone = await supervisorOnRoster(agency);

  await phone.tap(/Vance/);
  await phone.tap('Behavior');
  await phone.tap('Log incident');
  await phone.fill('Behavior type', 'Shouting');
  await phone.fill('Start, date', agency.day(-9));
  await phone.tap('3');
  await phone.fill('What did you see and hear? (Behavior)', 'Shouted at a neighbour');
  await phone.tap('No');
  await phone.tap('Save');
  await phone.sees(/^Did it last \d+ h/);
  await phone.check('incident-unlikely-dates');
  await phone.tap('Keep editing');
  expect(await agency.all('incidents')).toEqual([]);
  await phone.tap('Save');
  await phone.tap('Yes, save it');
  await expect.poll(() => agency.all('incidents')).toMatchObject([{ day: agency.day(-9) }]);
});
