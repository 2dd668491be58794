import { describe, expect, onTestFinished, test } from 'vitest';

import { workerIdOf } from '#domain/team/identity.js';
import { membershipOf } from '#domain/team/team.js';
import { connectAs, newAgency } from '#tests/support/agency.js';
import { newcomerTo, signIn } from '#tests/support/sign-in.js';

const reason = 'Her account was made again. I phoned her.';
const refusal = (why) => ({ details: { reason: why } });

async function setUp(fields) {
  const agency = await newAgency();
  const maria = await agency.addMember(fields);
  const request = await newcomerTo(agency, { name: 'Maria Reyes', fhirUser: 'Practitioner/new' });
  const change =
    (action) =>
    ({ id } = maria, actor = agency.supervisor) =>
      agency.callAs(actor, 'linkMember', { action, id, requestId: request.id, reason });
  const waiting = async () => (await agency.all('users')).filter((user) => membershipOf(user) === 'waiting');

  return { agency, maria, request, waiting, link: change('link'), unlink: change('unlink') };
}

describe('a link', () => {
  test('opens her old account to the new sign-in alone, and is audited and told to her', async () => {
    const { agency, maria, request, waiting, link } = await setUp();

    await link();
    expect(await waiting()).toEqual([]);

    const { user } = await signIn(request.login);

    expect(user).toMatchObject({ id: maria.id, displayName: 'Maria Delgado', programIds: maria.programIds });
    expect(workerIdOf(user)).toBe(maria.fhirUser);
    expect(await signIn(maria.login)).toBe('awaiting-approval');
    expect((await agency.all('audit')).filter(({ action }) => action === 'link')).toMatchObject([
      {
        userId: agency.supervisor.id,
        subjectId: maria.id,
        reason,
        before: { signIn: maria.fhirUser, sub: maria.sub },
        after: { signIn: 'Practitioner/new', sub: request.sub },
      },
    ]);
    expect(await agency.all('decisions')).toMatchObject([{ userId: maria.id, kind: 'linked', reason }]);
  });

  test('is made once, and only for someone who waits', async () => {
    const { agency, link } = await setUp();

    await link();
    await expect(link(await agency.addMember())).rejects.toMatchObject(refusal('changed'));
  });

  test('mends a request that was approved by mistake, once that second account is deactivated', async () => {
    const { agency, maria, request, link, unlink } = await setUp();
    const update = (action) => agency.callAs(agency.supervisor, 'updateMember', { id: request.id, action });

    await update('approve');
    await expect(link()).rejects.toMatchObject(refusal('changed'));
    await update('deactivate');
    await expect(link(request)).rejects.toMatchObject(refusal('changed'));

    const [, second] = await link();

    expect([membershipOf(second), workerIdOf(second)]).toEqual(['deactivated', 'Practitioner/new']);
    expect((await signIn(request.login)).user.id).toBe(maria.id);
    await unlink();
    expect((await signIn(request.login)).user).toMatchObject({ id: request.id, active: false });
  });

  test('keeps her phone signed in, and a second link stops the phone that a wrong first one let in', async () => {
    const { agency, maria, waiting, link } = await setUp();
    const read = (backend) => backend.documents.find(agency.id, { collection: 'programs' });
    const hers = await connectAs(maria);

    onTestFinished(hers.close);
    await link();
    expect(await read(hers)).toHaveLength(1);

    const wrong = await connectAs(maria);

    onTestFinished(wrong.close);
    await signIn(maria.login);
    await agency.callAs(agency.supervisor, 'linkMember', {
      action: 'link',
      id: maria.id,
      requestId: (await waiting())[0].id,
      reason,
    });
    await expect(read(wrong)).rejects.toMatchObject({ code: 'denied' });
    expect((await signIn(maria.login)).user.id).toBe(maria.id);
  });

  test('leaves a deactivated account deactivated', async () => {
    const { request, link } = await setUp({ active: false });

    await link();
    expect((await signIn(request.login)).user.active).toBe(false);
  });

  test("is refused for another supervisor's account, also after demoting her, and allowed for one's own", async () => {
    const { agency, maria, request, link } = await setUp({ role: 'supervisor' });

    await expect(link()).rejects.toMatchObject(refusal('supervisorAccount'));
    await agency.callAs(agency.supervisor, 'updateMember', {
      id: maria.id,
      action: 'edit',
      changes: { role: 'caregiver' },
    });
    await expect(link()).rejects.toMatchObject(refusal('supervisorAccount'));
    await link(agency.supervisor);
    expect((await signIn(request.login)).user.id).toBe(agency.supervisor.id);
  });
});

describe('undoing a link', () => {
  test.each([
    ['her subject', {}],
    ['only her fhirUser', { issuer: null, sub: null }],
  ])('gives the account back to a worker known by %s, and the other sign-in waits again', async (_, fields) => {
    const { maria, request, waiting, link, unlink } = await setUp(fields);

    await link();
    expect(await signIn(maria.login)).toBe('awaiting-approval');
    await unlink();
    expect(await waiting()).toMatchObject([{ id: request.id, displayName: 'Maria Reyes' }]);
    expect((await signIn(maria.login)).user.id).toBe(maria.id);
    expect(await signIn(request.login)).toBe('awaiting-approval');
    await expect(unlink()).rejects.toMatchObject(refusal('changed'));
  });

  test('at once stops the phone that was signed in to the account', async () => {
    const { agency, maria, link, unlink } = await setUp();
    const read = (backend) => backend.documents.find(agency.id, { collection: 'programs' });
    const push = (backend) => backend.call('pushChanges', { userId: maria.id, sentAt: Date.now(), items: [] });

    await link();

    const wrong = await connectAs(maria);

    onTestFinished(wrong.close);
    await unlink();
    await expect(push(wrong)).rejects.toMatchObject({ code: 'signed-out' });
    await expect(read(wrong)).rejects.toMatchObject({ code: 'denied' });
    await expect(wrong.documents.get([agency.id, 'users', maria.id])).rejects.toMatchObject({ code: 'denied' });

    const hers = await connectAs(maria);

    onTestFinished(hers.close);
    expect(await read(hers)).toHaveLength(1);
  });

  test('is refused once the former sign-in has an account of its own', async () => {
    const { agency, maria, waiting, link, unlink } = await setUp();

    await link();
    await signIn(maria.login);
    await agency.callAs(agency.supervisor, 'updateMember', { id: (await waiting())[0].id, action: 'approve' });
    await expect(unlink()).rejects.toMatchObject(refusal('signInTaken'));
  });
});
