import { expect, test } from 'vitest';

import { DAY, MINUTE } from '#domain/calendar/days.js';
import { eveningAgency, onRound } from '#tests/support/medications.js';
import { openClient } from '#tests/support/profile.js';
import { expectStored, homeCare, phoneOf } from '#tests/support/visits.js';

test('a dose that was given and voided offline three days ago arrives as voided', async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();

  await agency.add('medOrders', { startDate: agency.day(-3), endDate: agency.day(-3) });

  const phone = await onRound(maria, { now: agency.time('08:00', -3) });

  await phone.control('Lisinopril').waitFor();
  await phone.set({ airplane: true });
  await phone.tap('Lisinopril');
  await phone.tap('Given');
  await phone.advance(MINUTE);
  await phone.tap('Lisinopril, 8:00 AM, Given');
  await phone.tap('Void');
  await phone.fill('Reason', 'Wrong client');
  await phone.tap('Void entry');
  await phone.sees(/^Saved on this phone/);

  await phone.advance(3 * DAY);
  await phone.set({ airplane: false });
  await expectStored(agency, 'medAdmins').toMatchObject([{ day: agency.day(-3), voided: true }]);
  await phone.sees(/^Sent$/);
  await phone.sees(/^Made on the phone .* 8:\d\d AM$/);
  await phone.sees('Wrong client');
  await phone.check('dose-voided-offline');
  expect(await agency.all('conflicts')).toEqual([]);
});

test("a colleague reads a note's earlier text", async () => {
  const { agency, maria } = await homeCare();
  const note = await agency.add('notes', { text: 'Slept badly.', category: 'Sleep' }, { author: maria });
  const phone = await phoneOf(await agency.addMember({ name: 'Kim Osei' }));

  await agency.edit('notes', note, { text: 'Slept well, and ate all of her breakfast.' }, { author: maria });
  await openClient(phone, 'Notes');
  await phone.sees('Slept well');
  await phone.seesNo('Slept badly.');
  await phone.tap('Show earlier version');
  await phone.sees('Slept badly.');
  await phone.sees(/^Changed by Maria Delgado/);
  await phone.check('note-earlier-versions');
});

test("an incident whose date is corrected stays open, and joins the month on a colleague's phone", async () => {
  const { agency, maria } = await homeCare();
  const at = agency.time('10:00', -33);
  const incident = { type: 'Elopement', startAt: at, endAt: at, intensity: 2, behavior: 'Left by the side door.' };

  await agency.add('incidents', { ...incident, injury: false }, { author: maria, at });

  const [phone, second] = [await phoneOf(maria), await phoneOf(await agency.addMember({ name: 'Kim Osei' }))];

  for (const one of [phone, second]) await openClient(one, 'Behavior');
  await phone.tap('Elopement');
  await phone.tap('Edit');
  await phone.fill('End, date', agency.day(-1));
  await phone.fill('Start, date', agency.day(-1));
  await phone.tap('Save');
  await phone.sees(/^Changes$/);

  await second.sees('1 incident in 30 days');
  expect(await second.text('Left by the side door.').count()).toBe(1);
  await second.check('incident-redated');
});

test("an offline edit of an incident leaves a supervisor's later changes, and its history keeps what lost", async () => {
  const { agency, maria } = await homeCare();
  const at = Date.now() - 30 * MINUTE;
  const fields = { type: 'Fall', startAt: at, endAt: at, intensity: 2, behavior: 'Sliped.', injury: false };
  const incident = await agency.add('incidents', fields, { author: maria, at });
  const phone = await phoneOf(maria);

  await openClient(phone, 'Behavior');
  await phone.tap('Fall');
  await phone.set({ airplane: true });
  await phone.tap('Edit');
  await phone.fill('What did you see and hear? (Behavior)', 'Slipped.');
  await phone.fill('Notes', 'Seems fine.');
  await phone.tap('Save');
  await phone.sees(/^Saved on this phone/);
  await agency.edit('incidents', incident, { injury: true, notes: 'Bruised hip.' }, { reason: 'The nurse called' });
  await phone.set({ airplane: false });

  await phone.sees('The following was not applied');
  await phone.text('Seems fine.').scrollIntoViewIfNeeded();
  await phone.check('incident-superseded');
  expect(await agency.all('incidents')).toMatchObject([{ behavior: 'Slipped.', injury: true, notes: 'Bruised hip.' }]);
});

test("changing a place's address does not undo a colleague's move of it", async () => {
  const { agency, location } = await homeCare();

  await agency.edit('locations', location, { lat: 39.96118123456789 });

  const phone = await phoneOf(agency.supervisor);

  await phone.tap('Clients', 'tab');
  await phone.tap('Eleanor Vance');
  await phone.tap('Edit client');
  await phone.tap('Home', 'button');
  await phone.sees('Edit location');
  await agency.edit('locations', location, { lat: 40 });
  await phone.fill('Address', '12 Birch Lane');
  await phone.tap('To correct a mistake');
  await phone.tap('Save');

  // Merging the two edits could put the colleague's pin at another address, so a supervisor decides.
  await expectStored(agency, 'conflicts').toMatchObject([{ status: 'open', changes: { address: '12 Birch Lane' } }]);
  expect(await agency.all('locations')).toMatchObject([{ lat: 40 }]);
});
