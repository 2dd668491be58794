import { expect, test } from 'vitest';

import { newAgency } from '#tests/support/agency.js';
import { command, setUpCodeIn } from '#tests/support/operator.js';
import { openPhone } from '#tests/support/phone.js';
import { newcomerTo } from '#tests/support/sign-in.js';

test('a newcomer gives her name, and a new supervisor his set-up code', async () => {
  const agency = await newAgency({ traits: ['no-fhir-user', 'no-name'] });
  const setUpCode = setUpCodeIn(await command('appoint', { code: agency.code, 'supervisor-name': 'Omar Haddad' }));
  const phone = await openPhone({ size: 'small' });

  await phone.logIn(await agency.addLogin({ email: 'ines@riverside.example', email_verified: true }));
  await phone.fill('Set-up code', 'BBBB-BBBB-BBBB');
  await phone.tap('Continue');
  await phone.sees('That code is wrong, used or too old');
  await phone.check('newcomer-questions');
  await phone.fill('Set-up code', '');
  await phone.fill('Your full name', 'Inés Okafor');
  await phone.set({ airplane: true });
  await phone.tap('Continue');
  await phone.sees('Porchlight cannot be reached');
  await phone.check('newcomer-questions-offline');
  await phone.set({ airplane: false });
  await phone.tap('Continue');
  await phone.sees('Your supervisor must approve you');

  await phone.signIn({ login: await agency.addLogin() }, { setUpCode });
  await phone.tap('Agency, needs attention');
  await phone.tap('Team');
  await phone.tap('Inés Okafor');
  await phone.sees('Verified e-mail address');
  await phone.sees('ines@riverside.example');
  await phone.sees('They typed this name themselves');
  await phone.check('team-newcomer');

  await newcomerTo(agency, { email: 'sam@riverside.example', email_verified: true });
  await phone.tap('Back');
  await phone.tap('No name given yet');
  await phone.tap('Approve');
  await phone.sees('required');
  await phone.fill('Name', 'Sam Lee');
  await phone.tap('Approve');
  await phone.sees('Sam Lee can now sign in');
});

test("a supervisor links a worker's new sign-in to her account, and undoes it", async () => {
  const agency = await newAgency({ traits: ['no-fhir-user'] });
  const maria = await agency.addMember({ email: 'maria@riverside.example' });
  const request = await newcomerTo(agency, {
    name: 'Maria Reyes',
    email: 'reyes@riverside.example',
    email_verified: true,
  });
  const [supervisors, hers] = [await openPhone(), await openPhone()];

  await supervisors.signIn(agency.supervisor);
  await supervisors.tap('Agency, needs attention');
  await supervisors.tap('Team');
  await supervisors.tap('Maria Reyes');
  await supervisors.tap('Link to an existing account');
  await supervisors.choose('Their existing account', 'Maria Delgado');
  await supervisors.fill('Reason', 'New account after her marriage');
  await supervisors.check('link-sign-in');
  await supervisors.tap('Link');
  await supervisors.tap('Yes, link');
  await supervisors.sees('Linked to Maria Delgado');
  await supervisors.seesNo('Maria Reyes');

  await hers.signIn(request);
  await hers.sees('Dana Whitfield linked a new sign-in to your account');
  await hers.check('home-linked');

  await supervisors.tap('Maria Delgado');
  await supervisors.sees('It replaced maria@riverside.example');
  await supervisors.check('team-member-linked');
  await supervisors.tap('Undo the link');
  await supervisors.tap('Undo');
  await supervisors.sees('The link is undone');
  expect(await agency.get('users', maria.id)).toMatchObject({ sub: maria.sub, link: null });
  await hers.sees('Please sign in again');
});
