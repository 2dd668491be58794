import { expect, test } from 'vitest';

import { HOUR } from '#domain/calendar/days.js';
import { eveningAgency, onRound } from '#tests/support/medications.js';
import { openClient } from '#tests/support/profile.js';
import { expectStored, homeCare, phoneOf } from '#tests/support/visits.js';

// A draft is written a moment after the typing.
async function restartAfterTyping(phone) {
  await phone.advance(1000);
  await expect.poll(async () => JSON.stringify(await phone.dumpStorage())).toContain('draft/');
  await phone.restart();
}

async function continueDraft(phone) {
  await phone.tap('1 unfinished form');
  await phone.tap(/^Continue, /);
}

test("a restored draft keeps a colleague's allergy, and asks where both changed one field", async () => {
  const { agency, client } = await homeCare();

  await agency.edit('clients', client, { allergies: ['Penicillin'], waiverType: 'HCBS' });

  const phone = await phoneOf(agency.supervisor);

  await phone.tap('Clients', 'tab');
  await phone.tap('Eleanor Vance');
  await phone.tap('Edit client');
  await phone.fill('Allergic to', 'Penicillin, Latex');
  await phone.fill('Waiver type', 'Elderly');
  await restartAfterTyping(phone);
  await agency.edit('clients', client, { allergies: ['Penicillin', 'Sulfa'], waiverType: 'Brain injury' });
  await phone.tap('Clients', 'tab');
  await phone.tap('Eleanor Vance');
  await phone.sees('Sulfa');
  await phone.tap('Back');
  await phone.tap('Home', 'tab');
  await continueDraft(phone);
  await phone.sees('The record may have changed since you typed this');
  await phone.check('draft-crossed');
  await phone.tap('Save');
  await phone.sees('Leave out what you typed?');
  await phone.tap('Keep editing');
  await phone.tap('What I typed');
  await phone.tap('Save');

  await expectStored(agency, 'clients').toMatchObject([
    { allergies: ['Penicillin', 'Sulfa', 'Latex'], waiverType: 'Elderly' },
  ]);
  await phone.sees('No unfinished forms');
  await phone.check('drafts-empty');
});

test('a half-typed note is listed offline, and stays readable after its client is taken away', async () => {
  const { agency, maria, client } = await homeCare();
  const phone = await phoneOf(maria);

  await openClient(phone, 'Notes');
  await phone.tap('Add note');
  await phone.fill('Note', 'She would not eat lunch, and');
  await phone.set({ airplane: true });
  await restartAfterTyping(phone);
  await phone.sees('1 unfinished form');
  await phone.check('home-with-draft');
  await phone.tap('1 unfinished form');
  await phone.sees('Note · Eleanor Vance');
  await phone.check('drafts');

  await agency.edit('clients', client, { programIds: [] });
  await phone.set({ airplane: false });
  await phone.sees('This form cannot be opened');
  await phone.sees('She would not eat lunch, and');
  await phone.tap(/^Discard, /);
  await phone.tap(/^Discard$/);
  await phone.sees('No unfinished forms');
});

test('the draft of a waiver note that has since been sent is offered as an addendum', async () => {
  const { agency, maria } = await homeCare();

  await agency.add('visits', { inAt: Date.now() - 2 * HOUR, outAt: Date.now() - HOUR - 1000 }, { author: maria });

  const phone = await phoneOf(maria);

  await openClient(phone, 'Waiver');
  await phone.sees('No waiver notes since');
  await phone.set({ airplane: true });
  await phone.tap('Write waiver note');
  await phone.fill('Activities', 'Helped with lunch.');
  await phone.fill("Client's response", 'Ate well.');
  await phone.tap(/^I attest/, 'checkbox');
  await phone.tap('Save');
  await phone.tap('T1019 · 4 units');
  await phone.tap('Edit');
  await phone.fill("Client's response", 'Ate well, then felt dizzy.');
  await phone.tap(/^I attest/, 'checkbox');
  await restartAfterTyping(phone);
  await phone.set({ airplane: false });
  await openClient(phone, 'Waiver');
  await phone.tap('T1019 · 4 units');
  await phone.sees('were not saved when it was sent');
  await phone.check('waiver-note-with-draft');
  await phone.tap('Continue as an addendum');
  await phone.tap('Save as addendum');

  await expectStored(agency, 'addenda').toMatchObject([{ text: "Client's response: Ate well, then felt dizzy." }]);
  await phone.seesNo('were not saved when it was sent');
});

test("a dose's draft names its drug", async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();

  await agency.add('medOrders');

  const phone = await onRound(maria, { now: agency.time('08:00') });

  await phone.tap('Lisinopril');
  await phone.fill('Dose given', '5');
  await restartAfterTyping(phone);
  await phone.tap('1 unfinished form');
  await expect.poll(() => phone.text(/^Dose · /).textContent()).toBe('Dose · Eleanor Vance · Lisinopril');
});
