import { describe, expect, test } from 'vitest';

import { addLogin } from '#dev/oauth/logins.js';
import { workerIdOf } from '#domain/team/identity.js';
import { signInSettingsRef } from '#functions/sign-in/settings.js';
import { newAgency } from '#tests/support/agency.js';
import { releasedAgency } from '#tests/support/released-agency.js';
import { addresses, db } from '#tests/support/servers.js';
import { call, exchange, logIn, newcomerTo, signIn } from '#tests/support/sign-in.js';

const verified = (email) => ({ email, email_verified: true });

describe('a person is her issuer and subject:', () => {
  test('she keeps her account with a new address, and whoever gets her old one does not', async () => {
    const agency = await newAgency({ traits: ['no-fhir-user'] });
    const maria = await agency.addMember({ email: 'maria@riverside.example' });

    await agency.addLogin({ ...maria.login, name: 'M. Reyes', ...verified('reyes@riverside.example') });
    expect(await newcomerTo(agency, { name: 'Maria Delgado', ...verified(maria.email) })).toMatchObject({
      approved: false,
    });
    expect((await signIn(maria.login)).user).toMatchObject({
      id: maria.id,
      displayName: 'Maria Delgado',
      email: 'reyes@riverside.example',
    });
  });

  test('a Person who becomes a Practitioner keeps her account and her Worker ID', async () => {
    const agency = await newAgency({ traits: ['other-issuer'] });
    const maria = await agency.addMember({ fhirUser: 'Person/9' });

    await agency.addLogin({ ...maria.login, fhirUser: 'Practitioner/9' });

    const { user } = await signIn(maria.login);

    expect([user.id, user.fhirUser, workerIdOf(user)]).toEqual([maria.id, 'Practitioner/9', 'Person/9']);
  });

  test('the same subject from another issuer is a newcomer', async () => {
    const maria = await (await newAgency()).addMember({ issuer: `${addresses.issuer}/earlier` });

    expect(await signIn(maria.login)).toBe('awaiting-approval');
  });

  test('two first sign-ins at once make one request', async () => {
    const agency = await newAgency();
    const login = await agency.addLogin({ name: 'Inés Okafor' });
    const grants = [await logIn(login), await logIn(login)];

    expect(await Promise.all(grants.map(exchange))).toEqual(['awaiting-approval', 'awaiting-approval']);
    expect(await agency.all('users')).toHaveLength(2);
  });

  test('a member of format 1 keeps her account, which then opens to her subject alone', async () => {
    const agency = await releasedAgency(1);
    const { id, fhirUser, displayName, clientIds } = agency.staff.maria;
    const signInAs = async (name) =>
      signIn({
        agencyCode: agency.code,
        ...(await addLogin(addresses, { username: `${id}-${name}`, name, fhirUser })),
      });

    await signInSettingsRef(db, agency.code).update({ fhirBaseUrl: addresses.fhirBaseUrl });
    expect((await signInAs('maria')).user).toMatchObject({ id, displayName, clientIds, sub: `${id}-maria` });
    expect(await signInAs('other')).toBe('awaiting-approval');
    expect((await signInAs('maria')).user.id).toBe(id);
  });
});

describe('where the server gives no name', () => {
  const answer = (agency, { questions }, displayName) =>
    call('finishSignIn', { agencyCode: agency.code, ticket: questions.ticket, displayName });

  test('a newcomer gives her own, once', async () => {
    const agency = await newAgency({ traits: ['no-name'] });
    const ines = await newcomerTo(agency);

    expect(ines.questions).toMatchObject({ asksName: true, asksSetUpCode: false });
    expect(await answer(agency, ines, ' Inés Okafor ')).toBe('awaiting-approval');
    expect(await answer(agency, ines, 'Dana Whitfield')).toBe('ticket-expired');
    await signIn(ines.login);
    expect(await agency.get('users', ines.id)).toMatchObject({ displayName: 'Inés Okafor', namedSelf: true });
  });

  test("a supervisor's name for her stands", async () => {
    const agency = await newAgency({ traits: ['no-name'] });
    const ines = await newcomerTo(agency);
    const changes = { displayName: 'Inés Okafor' };

    await agency.callAs(agency.supervisor, 'updateMember', { id: ines.id, action: 'approve', changes });
    expect(await answer(agency, ines, 'Someone Else')).toBe('ticket-expired');
    expect((await signIn(ines.login)).user).toMatchObject(changes);
  });

  test('someone approved under her FHIR id gets her name once userinfo has it', async () => {
    const agency = await newAgency({ traits: ['thin-token'] });
    const { login } = await agency.addMember({ fhirUser: 'Practitioner/e4e6', displayName: 'Practitioner/e4e6' });

    expect((await signIn(login)).user.displayName).toBe('Maria Delgado');
  });
});
