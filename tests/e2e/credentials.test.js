import { expect, test } from 'vitest';

import { newAgency } from '#tests/support/agency.js';
import { openPhone } from '#tests/support/phone.js';

test('a supervisor calls a worker whose CPR is about to expire, and both are reminded until it is renewed', async () => {
  const agency = await newAgency();
  const member = await agency.addMember();
  const [dana, maria] = [await openPhone({ size: 'small' }), await openPhone({ size: 'small' })];

  await dana.signIn(agency.supervisor);
  await dana.tap('Agency', 'tab');
  await dana.tap('Team');
  await dana.tap('Maria Delgado');
  await dana.check('worker-empty');
  await dana.tap('Edit');
  await dana.fill('Phone', '(614) 555-0177');
  await dana.fill('Employee number', '00412');
  await dana.tap('Save');
  await dana.tap('Add credential');
  await dana.tap('CPR');
  await dana.tap('Save');
  await dana.sees('This is required');
  await dana.check('credential-editor');
  await dana.fill('Expires on', agency.day(12));
  await dana.tap('Save');
  await dana.tap('Call (614) 555-0177');
  await dana.check('worker');
  expect((await dana.controls()).notice).toBe('Dialed (614) 555-0177');

  await maria.signIn(member);
  await maria.sees('CPR: Expires in');
  await maria.check('credential-home');
  await maria.tap('Renew your credential');
  await maria.sees('00412');
  await maria.check('own-credentials');
  await maria.tap('Back');

  await dana.tap('Back');
  await dana.tap('Back');
  await dana.tap('Home', 'tab');
  await dana.tap('1 credential to renew');
  await dana.tap('CPR');
  await dana.tap('Renew');
  await dana.fill('Expires on', agency.day(730));
  await dana.tap('Save');
  await dana.sees('1 earlier credential');
  await dana.check('worker-renewed');
  await maria.seesNo('Renew your credential');
  expect(await agency.get('users', member.id)).toMatchObject({
    employeeNo: '00412',
    credentials: [{ expiresOn: agency.day(12) }, { name: 'CPR', expiresOn: agency.day(730) }],
  });
});
