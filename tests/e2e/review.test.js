import { expect, test } from 'vitest';

import { DAY } from '#domain/days.js';
import { newAgency } from '#tests/support/agency.js';
import { openPhone } from '#tests/support/phone.js';
import { pushAs } from '#tests/support/push-as.js';

test('an edit that arrives after the lock waits for a supervisor, who applies it beside the server’s copy', async () => {
  const agency = await newAgency();
  const worker = await agency.addMember();

  await agency.add('medOrders', { prn: true });

  const dose = await agency.add('medAdmins', { prnReason: 'Headache' }, { author: worker, at: Date.now() - 2 * DAY });

  await pushAs(agency, worker).edit('medAdmins', dose, { notes: 'Taken with food' });

  const hers = await openPhone({ size: 'small' });

  await hers.signIn(worker);
  await hers.tap('Settings');
  await hers.tap('1 waiting for a supervisor');
  await hers.sees('arrived after this record was locked');
  await hers.check('unsent-work-held');

  const phone = await openPhone({ size: 'small' });

  await phone.signIn(agency.supervisor);
  await phone.tap('Agency', 'tab');
  await phone.tap('Review');
  await phone.sees('Dose · Eleanor Vance');
  await phone.check('review');
  await phone.tap('Held');
  await phone.sees('On the server');
  await phone.check('review-item');
  await phone.tap('Apply this change');
  await phone.fill('Reason', 'Confirmed by phone');
  await phone.tap('Confirm');
  await phone.sees('Nothing to review');
  await phone.check('review-empty');
  await hers.sees('Everything is sent');
  expect(await agency.get('medAdmins', dose.id)).toMatchObject({ notes: 'Taken with food' });

  await phone.tap('Back');
  await phone.tap('Audit trail');
  await phone.tap('Person');
  await phone.control('Maria Delgado').waitFor();
  await phone.check('select-open');
  await phone.tap('Maria Delgado', 'radio');
  await phone.choose('Client', 'Eleanor Vance');
  await phone.sees('Applied: Dose · Eleanor Vance');
  await phone.seesNo('Added: Client');
  await phone.check('audit-trail');
  await phone.set({ airplane: true });
  await phone.sees('reading it needs a connection');
  await phone.check('audit-trail-offline');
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
  await phone.sees('It will be sent by itself');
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
