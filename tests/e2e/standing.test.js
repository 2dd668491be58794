import { expect, test } from 'vitest';

import { DAY, HOUR } from '#domain/calendar/days.js';
import { newAgency } from '#tests/support/agency.js';
import { eveningAgency, onSlot } from '#tests/support/medications.js';
import { openPhone } from '#tests/support/phone.js';

async function phoneOf(member, controls) {
  const phone = await openPhone(controls);

  await phone.signIn(member);

  return phone;
}

async function decideAlert(agency, id, decision, reason) {
  const { updatedAt: seenAt } = await agency.get('alerts', id);

  await agency.callAs(agency.supervisor, 'resolveReview', { collection: 'alerts', id, decision, reason, seenAt });
}

test('a void that crosses a supervisor’s edit waits, is turned down, and reaches the worker with the reason', async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();
  const order = await agency.add('medOrders', { startDate: agency.day() });
  const dose = await agency.add('medAdmins', onSlot(agency, order), { author: maria });
  const name = agency.supervisor.displayName;
  const hers = await phoneOf(maria);

  await hers.tap('Meds', 'tab');
  await hers.tap('Lisinopril, 8:00 AM, Given');
  await hers.set({ airplane: true });
  await hers.tap('Void');
  await hers.fill('Reason', 'Wrong client');
  await hers.tap('Void entry');
  await hers.sees('Saved on this phone');
  await agency.edit('medAdmins', dose, { notes: 'With water' }, { reason: 'From the paper sheet' });
  await hers.set({ airplane: false });
  await hers.sees('This is not applied yet');
  await hers.seesNo(/^Sent$/);
  await hers.check('standing-dose-waiting');
  await hers.tap('Back');
  await hers.tap('Home', 'tab');
  await hers.sees(`${name} corrected your record`);
  await hers.seesNo('Nothing waiting to send');
  await hers.check('standing-home-waiting');
  await hers.tap('Got it');
  await hers.tap('1 change waiting for a supervisor');
  await hers.sees('Someone else changed this record first');
  await hers.check('unsent-work-held');
  await hers.tap('Back');

  const office = await phoneOf(agency.supervisor);

  await office.tap('To review');
  await office.tap('Conflict');
  await office.sees('Voided. This entry does not count.');
  await office.sees(/^Given · 10 mg · oral · /);
  await office.check('review-dose-outcomes');
  await office.tap("Keep the server's copy");
  await office.fill('Reason', 'Her daughter saw her take it');
  await office.check('review-reason');
  await office.tap('Confirm');
  await office.sees('Nothing to review');
  await office.check('review-empty');

  await hers.sees(`${name} turned down your change`);
  await hers.set({ airplane: true });
  await hers.restart();
  await hers.sees('Reason: Her daughter saw her take it');
  await hers.check('standing-home-turned-down');
  await hers.tap(/^Open: Dose · Eleanor Vance · Lisinopril/);
  await hers.sees(`Change turned down by ${name}`);
  await hers.sees('Reason for voiding: Wrong client');
  await hers.check('standing-dose-turned-down');
  await hers.tap('Back');
  await hers.tap('Got it');
  await hers.seesNo('Decisions on your work');
  await hers.restart();
  await hers.tap('Settings');
  await hers.tap('Decisions on your work');
  await hers.sees('Reason: Her daughter saw her take it');
  await hers.seesNo('Got it');
  await hers.check('standing-decisions');
  expect(await agency.get('medAdmins', dose.id)).toMatchObject({ voided: false });
});

test('a declined request brings the unpaid visit back to Home, and a reviewed injury says who reviewed it', async () => {
  const agency = await newAgency();
  const author = await agency.addMember();
  const name = agency.supervisor.displayName;
  const at = Date.now() - 2 * DAY;
  const visit = await agency.add('visits', { status: 'open', inAt: at }, { author, at });
  const { id: visitId, clientId, clientName, programId, locationId, day, inAt } = visit;
  const asked = { visitId, clientId, clientName, programId, locationId, day, inAt, outAt: inAt + 9 * HOUR };

  await agency.edit('visits', visit, { status: 'closed' }, { author });

  const request = await agency.add('timeRequests', { ...asked, reason: 'My phone died' }, { author });
  const fall = { type: 'Fall', startAt: at, endAt: at, day, intensity: 3, behavior: 'Slipped', injury: true };
  const incident = await agency.add('incidents', fall, { author });
  const phone = await phoneOf(author, { size: 'small' });

  await phone.sees('Nothing waiting to send');
  await decideAlert(agency, `timeRequests_${request.id}`, 'decline', 'The family says you left at noon');
  await decideAlert(agency, `incidents_${incident.id}`, 'acknowledge', 'The nurse has seen her');
  await phone.sees(`${name} declined your time request`);
  await phone.sees('The family says you left at noon');
  await phone.sees('A visit has no end time');
  await phone.tap(/^Open: Incident/);
  await phone.sees(`${name} has reviewed this.`);
  await phone.sees('The nurse has seen her');
  await phone.seesNo('Review list');
  await phone.check('standing-incident-reviewed');
  await phone.tap('Back');

  await agency.edit('visits', await agency.get('visits', visitId), { deleted: true }, { reason: 'A duplicate' });
  await phone.tap('See all 3');
  await phone.sees(`${name} removed your record`);
  await phone.sees('Reason: A duplicate');
  await phone.check('standing-decisions-unseen');
  await phone.tap(/^Open: Time request/);
  await phone.sees('This record was removed');
  await phone.sees('Reason: A duplicate');
  await phone.check('standing-visit-removed');
  await phone.tap('Back');
  await phone.tap('Mark all as seen');
  await phone.tap('Back');
  await phone.seesNo('Decisions on your work');

  const office = await phoneOf(agency.supervisor);

  await office.tap('Agency', 'tab');
  await office.tap('Audit trail');
  await office.tap(/^Open: Visit/);
  await office.sees('This record was removed');
  await office.check('removed-visit');
  await office.tap('Restore');
  await office.fill('Reason', 'Removed the wrong one');
  await office.tap('Confirm');
  await office.sees('This record is restored');
  await phone.sees(`${name} restored your record`);
  expect(await agency.get('visits', visitId)).toMatchObject({ deleted: false });
});

test('work that the server refuses stays readable until its author discards it', async () => {
  const agency = await newAgency();
  const member = await agency.addMember({ role: 'supervisor' });
  const phone = await openPhone({ size: 'small' });

  await phone.signIn(member);
  await phone.tap('Agency', 'tab');
  await phone.tap('Programs');
  await phone.sees('No programs yet');
  await phone.set({ airplane: true });
  await phone.tap('Add program');
  await phone.fill('Name', 'Respite');
  await phone.fill('Service codes', 'T1005');
  await phone.tap('Save');
  await phone.sees('0 clients');
  await phone.tap('Back');
  await phone.tap('Home', 'tab');
  await phone.tap('Settings');
  await phone.tap('Sync now');
  await phone.sees('The server could not be reached.');
  await phone.check('settings-sync-error');
  await phone.tap('1 waiting to be sent');
  await phone.sees('It is sent when this phone has a connection');
  await phone.check('unsent-work');

  await agency.put('users', { ...(await agency.get('users', member.id)), role: 'caregiver' });
  await phone.set({ airplane: false });
  await phone.sees('You are not allowed to make this change');
  await phone.sees('T1005');
  await phone.check('unsent-work-refused');
  await phone.tap('Discard');
  await phone.tap('Discard for good');
  await phone.sees('Everything is sent');
  expect(await agency.all('programs')).toEqual([]);
});
