import { expect, onTestFinished, test } from 'vitest';

import { connectAs, newAgency } from '#tests/support/agency.js';
import { auth } from '#tests/support/servers.js';

const update = (agency, { id }, action, changes, caller = agency.supervisor) =>
  agency.callAs(caller, 'updateMember', { id, action, changes });

const refusedFor = (reason) => ({ details: { reason } });

test('approval sets role, programs and clients, archived ones too, and is audited', async () => {
  const agency = await newAgency();
  const program = await agency.add('programs');
  const clients = [await agency.add('clients'), await agency.add('clients', { archived: true })];
  const ines = await agency.addMember({ approved: false, programIds: [] });

  await agency.add('clients', { programIds: [(await agency.add('programs')).id] });

  const approved = await update(agency, ines, 'approve', { role: 'supervisor', programIds: [program.id] });

  expect(approved).toMatchObject({ approved: true, active: true, clientIds: clients.map(({ id }) => id).sort() });
  expect(approved.updatedAt).toBeGreaterThan(ines.updatedAt);
  expect((await auth.getUser(ines.id)).customClaims).toEqual({ agencyId: agency.id, role: 'supervisor' });
  expect((await agency.all('audit')).filter(({ entity }) => entity === 'users')).toMatchObject([
    {
      action: 'approve',
      userId: agency.supervisor.id,
      subjectId: ines.id,
      before: { approved: false, active: false, role: 'caregiver', programIds: [] },
      after: { approved: true, active: true, role: 'supervisor', programIds: [program.id] },
    },
  ]);
});

test('a worker taken off a program loses its clients, who are remembered for her unsent work', async () => {
  const agency = await newAgency();
  const client = await agency.add('clients');
  const maria = await agency.addMember();

  expect(await update(agency, maria, 'edit', { programIds: [] })).toMatchObject({
    clientIds: [],
    formerClientIds: [client.id],
  });
});

test('deactivation stops reads with a token that is still valid, and reactivation restores them', async () => {
  const agency = await newAgency();
  const client = await agency.add('clients');
  const maria = await agency.addMember();
  const phone = await connectAs(maria);
  const read = () => phone.documents.get([agency.id, 'clients', client.id]);

  onTestFinished(phone.close);
  await update(agency, maria, 'deactivate');
  await expect(read()).rejects.toMatchObject({ code: 'denied' });
  await expect(update(agency, maria, 'edit', { role: 'supervisor' })).rejects.toMatchObject(refusedFor('changed'));
  await update(agency, maria, 'reactivate');
  expect(await read()).toMatchObject({ id: client.id });
});

test('the last supervisor can be neither demoted nor deactivated', async () => {
  const agency = await newAgency();
  const last = refusedFor('lastSupervisor');

  await agency.addMember({ role: 'supervisor', active: false });
  await expect(update(agency, agency.supervisor, 'edit', { role: 'caregiver' })).rejects.toMatchObject(last);
  await expect(update(agency, agency.supervisor, 'deactivate')).rejects.toMatchObject(last);
});

test('two supervisors who remove each other at once leave one', async () => {
  const agency = await newAgency();
  const [dana, omar] = [agency.supervisor, await agency.addMember({ role: 'supervisor' })];

  await Promise.allSettled([
    update(agency, dana, 'deactivate', {}, omar),
    update(agency, omar, 'deactivate', {}, dana),
  ]);
  expect((await agency.all('users')).filter(({ active }) => active)).toHaveLength(1);
});

test("only the agency's own supervisors change its team, and only the fields that are theirs to set", async () => {
  const [agency, other] = [await newAgency(), await newAgency()];
  const maria = await agency.addMember();
  const former = await agency.addMember({ role: 'supervisor', active: false });
  const before = await agency.get('users', maria.id);
  const promotion = { role: 'supervisor' };
  const foreignProgram = { programIds: [(await other.add('programs')).id] };

  await expect(update(agency, maria, 'edit', promotion, maria)).rejects.toMatchObject({ code: 'denied' });
  await expect(update(agency, maria, 'edit', promotion, former)).rejects.toMatchObject({ code: 'denied' });
  await expect(update(other, maria, 'edit', promotion)).rejects.toThrow('not-found');
  await expect(update(agency, maria, 'edit', { clientIds: ['any'] })).rejects.toThrow('invalid-argument');
  await expect(update(agency, maria, 'edit', foreignProgram)).rejects.toMatchObject(refusedFor('unknownProgram'));
  expect(await agency.get('users', maria.id)).toEqual(before);
});

test("two supervisors' changes to one worker's programs both stand", async () => {
  const agency = await newAgency();
  const [north, south] = [await agency.add('programs'), await agency.add('programs')];
  const maria = await agency.addMember({ programIds: [north.id] });
  const save = (programIds) =>
    agency.callAs(agency.supervisor, 'updateMember', {
      id: maria.id,
      action: 'edit',
      changes: { programIds },
      seenProgramIds: [north.id],
    });

  await agency.add('clients', { programIds: [north.id] });
  await save([]);

  expect(await save([north.id, south.id])).toMatchObject({ programIds: [south.id], clientIds: [] });
});
