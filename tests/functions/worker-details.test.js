import { expect, onTestFinished, test } from 'vitest';

import { connectAs, newAgency } from '#tests/support/agency.js';

const cpr = { id: 'cpr', name: 'CPR', issuedOn: '2025-02-01', expiresOn: '2027-02-28' };
const training = { id: 'training', name: 'Medication training', issuedOn: null, expiresOn: null };

async function team() {
  const agency = await newAgency();
  const maria = await agency.addMember();
  const call = (name, data) => agency.callAs(agency.supervisor, name, data);

  return {
    agency,
    maria,
    save: (before, after) => call('saveCredential', { userId: maria.id, before, after }),
    update: ({ id }, action, changes) => call('updateMember', { id, action, changes }),
  };
}

test('a credential is added once although sent twice, then corrected and removed, and each step is audited', async () => {
  const { agency, maria, save } = await team();
  const corrected = { ...cpr, expiresOn: '2027-01-31' };

  await save(null, cpr);
  expect((await save(null, cpr)).credentials).toEqual([cpr]);
  expect((await save(cpr, corrected)).credentials).toEqual([corrected]);
  expect((await save(corrected, null)).credentials).toEqual([]);

  const entries = (await agency.all('audit')).filter(({ subjectId }) => subjectId === maria.id);

  expect(entries.toSorted((one, other) => one.at - other.at)).toMatchObject([
    { before: { credential: null }, after: { credential: cpr } },
    { before: { credential: cpr }, after: { credential: corrected } },
    { before: { credential: corrected }, after: { credential: null } },
  ]);
});

test('crossing changes to one worker all stand, unless they are to the same credential', async () => {
  const { agency, maria, save, update } = await team();
  const corrected = { ...cpr, expiresOn: '2027-01-31' };

  await Promise.all([save(null, cpr), save(null, training), update(maria, 'edit', { phone: '555-0177' })]);
  await save(cpr, corrected);
  await expect(save(cpr, null)).rejects.toMatchObject({ details: { reason: 'credentialChanged' } });
  expect(await agency.get('users', maria.id)).toMatchObject({ phone: '555-0177', credentials: [training, corrected] });
});

test('no two active members have one employee number', async () => {
  const { agency, maria, update } = await team();
  const sam = await agency.addMember({ name: 'Sam Okafor' });
  const taken = { details: { reason: 'employeeNoTaken' } };

  await update(maria, 'edit', { employeeNo: 'E-007' });
  await expect(update(sam, 'edit', { employeeNo: 'e-007' })).rejects.toMatchObject(taken);
  await update(maria, 'deactivate');
  await update(sam, 'edit', { employeeNo: 'E-007' });
  await expect(update(maria, 'reactivate')).rejects.toMatchObject(taken);
  expect(await update(maria, 'reactivate', { employeeNo: null })).toMatchObject({ active: true, employeeNo: null });
});

test('a worker reads her own details, and a colleague does not', async () => {
  const { agency, maria, save } = await team();
  const [hers, colleagues] = [await connectAs(maria), await connectAs(await agency.addMember({ name: 'Sam Okafor' }))];
  const path = [agency.id, 'users', maria.id];

  onTestFinished(() => Promise.all([hers.close(), colleagues.close()]));
  await save(null, cpr);
  expect(await hers.documents.get(path)).toMatchObject({ credentials: [cpr] });
  await expect(colleagues.documents.get(path)).rejects.toMatchObject({ code: 'denied' });
});
