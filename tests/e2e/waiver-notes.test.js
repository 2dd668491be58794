import { expect, test } from 'vitest';

import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { openClient } from '#tests/support/profile.js';
import { expectStored, homeCare, phoneOf } from '#tests/support/visits.js';

async function writeAndSign(phone) {
  await phone.fill('Activities', 'Helped with a shower and lunch.');
  await phone.fill("Client's response", 'Chose her own clothes.');
  await phone.tap(/^I attest/, 'checkbox');
}

async function afterVisit(minutes) {
  const care = await homeCare();
  const inAt = Date.now() - 2 * HOUR;

  await care.agency.add('visits', { inAt, outAt: inAt + minutes * MINUTE }, { author: care.maria });

  const phone = await phoneOf(care.maria);

  await openClient(phone, 'Waiver');
  await phone.sees('No waiver notes since');

  return { ...care, phone };
}

test('acceptance 10: a 40-minute visit limits a waiver note to 3 units', async () => {
  const { agency, phone } = await afterVisit(40);

  await phone.check('waiver-notes-empty');
  await phone.tap('Write waiver note');
  await phone.sees('40 min allows 3 units.');
  await phone.fill('Units', '4');
  await phone.tap('Save');
  await phone.sees('Check the box to sign the note.');
  await writeAndSign(phone);
  await phone.tap('Save');
  await phone.sees('Enter at most 3 units for this visit.');
  await phone.check('waiver-note-too-many');
  await expectStored(agency, 'waiverNotes').toEqual([]);
  await phone.fill('Units', '3');
  await phone.tap('Save');
  await expectStored(agency, 'waiverNotes').toMatchObject([{ units: 3, serviceCode: 'T1019', attested: true }]);

  await phone.tap('Write waiver note');
  await phone.sees('Other notes use 3.');
  await phone.fill('Units', '1');
  await phone.tap('Save');
  await phone.sees('This visit has no units left.');
});

test('a note and its addendum, each written offline, reach a second phone', async () => {
  const { agency, maria } = await homeCare();
  const by = { author: maria };
  const visit = await agency.add('visits', { status: 'open', inAt: Date.now() - 47 * MINUTE }, by);
  const goal = await agency.add('goals', { title: 'Walks to the mailbox', targetRate: 80 });

  await agency.add('goalTrials', { goalId: goal.id, result: 'prompted', at: Date.now() }, by);
  await agency.add('medAdmins', {}, by);

  const phone = await phoneOf(maria);

  await phone.tap('Hours, behavior and goals');
  await phone.sees('Walks to the mailbox');
  await openClient(phone, 'Waiver');
  await phone.sees('No waiver notes since');
  await phone.set({ airplane: true });
  await phone.tap('Write waiver note');
  await phone.sees('so far allows 4 units.');
  await phone.check('waiver-note-editor');
  await writeAndSign(phone);
  await phone.tap('Insert trials and doses');
  await phone.check('waiver-note-editor-end');
  await phone.restart();
  await openClient(phone, 'Waiver');
  await phone.tap('Write waiver note');
  await phone.tap('Save');
  await phone.tap('T1019 · 4 units');
  await phone.tap('Edit');
  await phone.fill('Units', '3');
  await phone.tap(/^I attest/, 'checkbox');
  await phone.tap('Save');
  await phone.sees('You can edit this note until it is sent.');
  await phone.set({ airplane: false });
  await phone.sees('A sent note cannot be changed.');
  await expectStored(agency, 'waiverNotes').toMatchObject([{ units: 3, visitId: visit.id, day: visit.day }]);

  await phone.set({ airplane: true });
  await phone.tap('Add addendum');
  await phone.fill('Addendum', 'Lunch was soup, which she heated herself.');
  await phone.check('waiver-addendum');
  await phone.tap('Save');
  await phone.sees('Saved on this phone');
  await phone.set({ airplane: false });

  const office = await phoneOf(agency.supervisor);

  await openClient(office, 'Waiver');
  await office.sees('1 addendum');
  await office.check('waiver-notes');
  await office.tap('T1019 · 3 units');
  await office.sees(/shower and lunch\.\s+Worked on “Walks to the mailbox”: 1 prompted\.\s+Gave Lisinopril, 10 mg, at/);
  await office.sees('which she heated herself');
  await office.check('waiver-note');
});

test('an edit that the sending overtakes is kept as an addendum, and an ended waiver is pointed out', async () => {
  const { agency, client, phone } = await afterVisit(60);

  await agency.edit('clients', client, { waiverType: 'HCBS', waiverEnd: agency.day(-5) });
  await phone.sees(/waiver.* ended/i);
  await phone.set({ airplane: true });
  await phone.tap('Write waiver note');
  await phone.sees("This visit is outside the waiver's dates.");
  await writeAndSign(phone);
  await phone.tap('Save');
  await phone.tap('T1019 · 4 units');
  await phone.tap('Edit');
  await phone.fill('Units', '2');
  await phone.tap(/^I attest/, 'checkbox');
  await phone.set({ airplane: false });
  await phone.tap('Save as addendum');
  await phone.sees('Outside the waiver');
  await phone.check('waiver-note-flagged');
  await expectStored(agency, 'addenda').toMatchObject([{ text: 'Units: 2' }]);
});

test('inserted trials are replaced when inserted again, and leave with their visit', async () => {
  const { agency, maria, phone } = await afterVisit(60);
  const by = { author: maria };
  const goal = await agency.add('goals', { title: 'Walks to the mailbox', targetRate: 80 });
  const addTrial = () => agency.add('goalTrials', { goalId: goal.id, result: 'success', at: Date.now() }, by);
  const activities = () => phone.page.getByLabel('Activities', { exact: true }).inputValue();
  const isAttested = () => phone.page.getByRole('checkbox', { name: /^I attest/ }).isChecked();
  const afterInserting = () =>
    expect.poll(() => phone.tap('Insert trials and doses').then(activities), { timeout: 45_000 });

  await agency.add('visits', { status: 'open', inAt: Date.now() - 20 * MINUTE }, by);
  await addTrial();
  await phone.restart();
  await phone.sees(/^Clocked in since/);
  await openClient(phone, 'Waiver');
  await phone.tap('Write waiver note');
  await phone.fill('Activities', 'Lunch.');
  await afterInserting().toBe('Lunch.\nWorked on “Walks to the mailbox”: 1 success.');
  await phone.tap(/^I attest/, 'checkbox');
  await addTrial();
  await afterInserting().toBe('Lunch.\nWorked on “Walks to the mailbox”: 2 successes.');
  expect(await isAttested()).toBe(false);

  await phone.tap(/^I attest/, 'checkbox');
  await phone.choose('Visit', / – /);
  await phone.sees('1 h allows 4 units.');
  expect(await activities()).toBe('Lunch.');
  expect(await isAttested()).toBe(false);
});

test('a supervisor corrects a sent note’s units and then voids it, and its author sees both', async () => {
  const { agency, maria, phone } = await afterVisit(60);
  const [{ id: visitId, day }] = await agency.all('visits');
  const words = { serviceCode: 'T1019', activities: 'Bathing', response: 'Cheerful', attested: true };

  await agency.add('waiverNotes', { visitId, day, units: 4, ...words }, { author: maria });

  const office = await phoneOf(agency.supervisor);

  await openClient(office, 'Waiver');
  await office.tap('T1019 · 4 units');
  await office.check('waiver-note-supervisor');
  await office.tap('Correct units');
  await office.fill('Units', '5');
  await office.tap('Save correction');
  await office.sees('Enter at most 4 units for this visit.');
  await office.check('waiver-correction-errors');
  await office.fill('Units', '3');
  await office.fill('Reason', 'The last 15 minutes were travel');
  await office.tap('Save correction');
  await phone.sees('3 units since');

  await office.set({ airplane: true });
  await office.tap('Void note');
  await office.fill('Reason', 'Written for the wrong visit');
  await office.tap('Confirm');
  await office.sees('Voided: its units do not count');
  await office.control('Add addendum').waitFor();
  await office.check('waiver-note-voided-offline');
  await office.set({ airplane: false });

  await phone.sees('0 units since');
  await phone.check('waiver-notes-voided');
  await phone.tap('T1019 · Voided');
  await phone.sees('The last 15 minutes were travel');
  await phone.sees('Written for the wrong visit');
  await phone.check('waiver-note-voided');
  expect(await phone.control(/Correct units|Void note|Restore note/).count()).toBe(0);

  await office.tap('Restore note');
  await office.fill('Reason', 'It was the right visit');
  await office.tap('Confirm');
  await phone.seesNo('Voided: its units do not count');

  await agency.edit('visits', await agency.get('visits', visitId), { deleted: true }, { reason: 'A duplicate' });
  await office.sees('Visit removed');
  await office.tap(/^Visit on/);
  await office.sees('Removed: not paid');
  await office.check('visit-removed');
  await office.tap('Restore visit');
  await office.fill('Reason', 'It was no duplicate');
  await office.tap('Confirm');
  await expectStored(agency, 'visits').toMatchObject([{ deleted: false }]);
});

test('a visit left open fills in no units', async () => {
  const { agency, maria } = await homeCare();

  await agency.add('visits', { status: 'open' }, { author: maria, at: Date.now() - 20 * HOUR });

  const phone = await phoneOf(maria);

  await openClient(phone, 'Waiver');
  await phone.tap('Write waiver note');
  await phone.sees('allows no units until it has an end time');
  expect(await phone.page.getByLabel('Units', { exact: true }).inputValue()).toBe('');
});
