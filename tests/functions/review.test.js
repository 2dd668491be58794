import { expect, test } from 'vitest';

import { correction } from '#domain/visits/corrections.js';
import { newAgency } from '#tests/support/agency.js';
import { pushAs } from '#tests/support/push-as.js';

const deciding = (agency, item) => (decision, more) =>
  agency.callAs(agency.supervisor, 'resolveReview', {
    collection: 'conflicts',
    id: item.id,
    seenAt: item.updatedAt,
    reason: 'Checked with the family',
    decision,
    ...more,
  });

async function doseConflict() {
  const agency = await newAgency();

  await agency.add('medOrders', { prn: true });

  const dose = await agency.add('medAdmins');

  await agency.edit('medAdmins', dose, { notes: 'With water' });

  const { conflict } = await pushAs(agency, agency.supervisor).edit('medAdmins', dose, { notes: 'With juice' });

  return { agency, dose, decide: deciding(agency, conflict) };
}

test.each([
  ['apply', 'With juice'],
  ['keep', 'With water'],
])('deciding "%s" is audited and told once, however often it is sent', async (decision, notes) => {
  const { agency, dose, decide } = await doseConflict();

  await decide(decision);
  await decide(decision);

  expect(await agency.get('medAdmins', dose.id)).toMatchObject({ notes });
  expect(await agency.all('decisions')).toHaveLength(1);
  expect(await agency.all('conflicts')).toMatchObject([{ status: 'closed', resolution: { decision } }]);
  expect((await agency.all('audit')).filter(({ action }) => action === decision)).toMatchObject([
    { reason: 'Checked with the family', recordId: dose.id, userId: agency.supervisor.id },
  ]);
});

test('a decision needs its reason, the item and its record as they now are, and no earlier decision', async () => {
  const { dose, decide } = await doseConflict();

  await expect(decide('apply', { reason: ' ' })).rejects.toMatchObject({ code: 'failed' });
  await expect(decide('acknowledge')).rejects.toMatchObject({ code: 'failed' });
  await expect(decide('apply', { seenAt: 1 })).rejects.toMatchObject({ details: { cause: 'changed' } });
  await expect(decide('apply', { seenRev: dose.rev })).rejects.toMatchObject({ details: { cause: 'changed' } });
  await decide('keep');
  await expect(decide('apply')).rejects.toMatchObject({ details: { cause: 'alreadyDecided' } });
});

test.each([
  ['apply', { held: false, voided: false }, 1],
  ['keep', { held: false, voided: true }, 0],
])('a deactivated worker’s held dose and note, on "%s"', async (decision, doseState, noteCount) => {
  const agency = await newAgency();
  const order = await agency.add('medOrders');
  const worker = await agency.addMember({ active: false });
  const { create } = pushAs(agency, worker);
  const { clientId } = order;
  const dose = await create('medAdmins', {
    clientId,
    orderId: order.id,
    drugName: 'Lisinopril',
    status: 'given',
    givenAt: Date.now(),
    doseGiven: 10,
  });

  await create('notes', { clientId, text: 'Last shift' });
  for (const item of await agency.all('conflicts')) await deciding(agency, item)(decision);

  expect(await agency.get('medAdmins', dose.id)).toMatchObject(doseState);
  expect(await agency.all('notes')).toMatchObject(Array(noteCount).fill({ text: 'Last shift', userId: worker.id }));
});

test('a deactivated supervisor’s correction of her own held visit is held with it, and both can be accepted', async () => {
  const agency = await newAgency();
  const { id, outAt, ...fields } = await agency.add('visits');
  const member = await agency.addMember({ role: 'supervisor', active: false });
  const { create, edit } = pushAs(agency, member);
  const made = await create('visits', { ...fields, status: 'open' });
  const [{ changes: visit }] = await agency.all('conflicts');
  const why = { userId: member.id, reason: 'Left at noon', reasonCode: { code: '100', name: 'Forgot to clock out' } };
  const changes = correction({ start: fields.inAt, end: outAt }, why);

  expect(await edit('visits', { ...visit, rev: made.opId }, changes, 'Left at noon')).toMatchObject({ status: 'held' });
  for (const item of await agency.all('conflicts')) await deciding(agency, item)('apply');
  expect(await agency.get('visits', made.id)).toMatchObject({ ...changes, status: 'corrected' });
});
