import { expect, test } from 'vitest';

import { addLogin } from '#dev/oauth/logins.js';
import { newAgency } from '#tests/support/agency.js';
import { openPhone } from '#tests/support/phone.js';
import { addresses } from '#tests/support/servers.js';

async function openTeam(agency) {
  const phone = await openPhone();

  await phone.signIn(agency.supervisor);
  await phone.tap('Agency', 'tab');
  await phone.tap('Team');

  return phone;
}

test('a newcomer is told to wait, and gets in once a supervisor approves her', async () => {
  const agency = await newAgency();
  const program = await agency.add('programs', { name: 'Supported Living' });
  const client = await agency.add('clients');
  const username = `${agency.code}-new`;
  const login = await addLogin(addresses, { username, name: 'Inés Okafor', fhirUser: 'Practitioner/4471' });
  const ines = { login: { ...login, agencyCode: agency.code } };
  const [hers, supervisors] = [await openPhone(), await openPhone()];

  await supervisors.signIn(agency.supervisor);
  await hers.logIn(ines.login);
  await hers.sees('Your supervisor must approve you');
  await hers.check('sign-in-awaiting-approval');

  await supervisors.tap('Agency, needs attention');
  await supervisors.sees('1 waiting');
  await supervisors.check('agency');
  await supervisors.tap('Team');
  await supervisors.fill('Search by name', 'INES');
  await supervisors.seesNo('Dana Whitfield');
  await supervisors.tap('Inés Okafor');
  await supervisors.tap('Supported Living');
  await supervisors.tap('May punch without GPS');
  await supervisors.check('team-approve');
  await supervisors.tap('Supervisor');
  await supervisors.tap('Approve');
  await supervisors.sees('Make Inés Okafor a supervisor?');
  await supervisors.check('team-promote');
  await supervisors.tap('Cancel');
  await supervisors.tap('Caregiver');
  await supervisors.tap('Approve');
  await supervisors.sees('Inés Okafor can now sign in');
  await supervisors.fill('Search by name', '');
  await supervisors.check('team');

  await hers.signIn(ines);
  expect((await agency.all('users')).find(({ role }) => role === 'caregiver')).toMatchObject({
    displayName: 'Inés Okafor',
    active: true,
    noGpsAllowed: true,
    programIds: [program.id],
    clientIds: [client.id],
  });
});

test('the last supervisor cannot step down, and no change is made offline', async () => {
  const agency = await newAgency();
  const phone = await openTeam(agency);

  await phone.tap('Dana Whitfield');
  await phone.tap('Edit');
  await phone.tap('Caregiver');
  await phone.tap('Save');
  await phone.tap('Become a caregiver');
  await phone.sees('An agency needs at least one supervisor');

  await phone.tap('Supervisor');
  await phone.fill('Name', 'Dana Reyes');
  await phone.set({ airplane: true });
  await phone.tap('Save');
  await phone.sees('The server could not be reached');
  await phone.sees('Offline. Saving this needs a connection');
  await phone.check('team-offline');

  await phone.set({ airplane: false });
  await phone.tap('Save');
  await phone.sees('Changes saved');
  expect(await agency.get('users', agency.supervisor.id)).toMatchObject({
    displayName: 'Dana Reyes',
    role: 'supervisor',
  });
});

test('a promotion, a demotion and a deactivation reach a phone that is open', async () => {
  const agency = await newAgency();
  const maria = await agency.addMember();
  const supervisors = await openTeam(agency);
  const hers = await openPhone();

  async function giveRole(role) {
    await supervisors.tap('Edit');
    await supervisors.tap(role, 'radio');
    await supervisors.tap('Save');
  }

  await hers.signIn(maria);
  await supervisors.tap('Maria Delgado');
  await giveRole('Supervisor');
  await supervisors.tap('Make supervisor');
  await hers.tap('Agency', 'tab');
  await hers.tap('Team');
  await hers.sees('Dana Whitfield');

  await giveRole('Caregiver');
  await hers.seesNo('Dana Whitfield');
  await hers.control('Home').waitFor();
  expect(await hers.control('Agency').count()).toBe(0);

  await supervisors.tap('Edit');
  await supervisors.tap('Deactivate');
  await supervisors.sees('Deactivate Maria Delgado?');
  await supervisors.tap('Deactivate');
  await supervisors.sees('Deactivated Maria Delgado');
  await hers.sees('Your account was deactivated');
});
