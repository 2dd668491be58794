import { afterEach, beforeEach, expect, test } from 'vitest';

import { HOUR } from '#domain/calendar/days.js';
import { correction } from '#domain/visits/corrections.js';
import { newAgency } from '#tests/support/agency.js';

import { openEmulatorPhone } from './rig/emulator-phone.js';

let agency, client, maria, dana;

const settled = (phone) => expect.poll(phone.status).toMatchObject({ listening: true, pendingCount: 0, error: null });
const shows = (phone, entity, records) => expect.poll(() => phone.read(entity)).toMatchObject(records);

beforeEach(async () => {
  agency = await newAgency();
  client = await agency.add('clients');
  maria = await openEmulatorPhone(agency, await agency.addMember());
  dana = await openEmulatorPhone(agency, agency.supervisor);
  await Promise.all([maria, dana].map(settled));
});

afterEach(() => expect([...maria.crashes, ...dana.crashes]).toEqual([]));

test('set-up records and their edits reach a caregiver through her listeners', async () => {
  const goal = await dana.create('goals', { clientId: client.id, title: 'Walks to the mailbox', targetRate: 80 });

  await shows(maria, 'goals', [{ id: goal.id, targetRate: 80 }]);
  await dana.edit('goals', goal, { targetRate: 90 });
  await shows(maria, 'goals', [{ id: goal.id, targetRate: 90 }]);
});

test("new notes and trials are written straight to Firestore, and an edit keeps the note's earlier text", async () => {
  const goal = await agency.add('goals', { title: 'Walks to the mailbox', targetRate: 80 });
  const note = await maria.create('notes', { clientId: client.id, text: 'Park walk' });

  await maria.create('goalTrials', { clientId: client.id, goalId: goal.id, result: 'success', at: Date.now() });
  await settled(maria);
  await maria.edit('notes', note, { text: 'Long park walk' });
  await settled(maria);

  const stored = [...(await agency.all('notes')), ...(await agency.all('goalTrials'))];

  expect(stored).toMatchObject([
    { text: 'Long park walk', history: [{ before: { text: 'Park walk' } }] },
    { result: 'success' },
  ]);
  // Only the function stamps this, so it created neither.
  expect(stored.map((record) => record.firstReceivedAt)).toEqual([undefined, undefined]);
});

test("a clock-out that loses to a supervisor's edit is kept as a conflict and leaves the worker free", async () => {
  const { id: locationId } = await agency.add('locations');
  const service = { clientId: client.id, clientName: 'Eleanor Vance', programId: client.programIds[0], locationId };
  const visit = await maria.create('visits', { ...service, status: 'open', inAt: Date.now() });

  dana.show('visits', { userId: visit.userId });
  await shows(dana, 'visits', [{ id: visit.id }]);
  await settled(maria);
  maria.set({ airplane: true });
  await maria.edit('visits', visit, { status: 'closed', outAt: visit.inAt + 1000 });

  const request = { userId: agency.supervisor.id, reason: 'Came early', reasonCode: { code: '190', name: 'Other' } };
  const corrected = correction({ start: visit.inAt - HOUR, end: visit.inAt }, request);

  await dana.edit('visits', (await dana.read('visits'))[0], corrected, request);
  await settled(dana);
  maria.set({ airplane: false });
  await settled(maria);

  await shows(dana, 'conflicts', [{ kind: 'conflict', changes: { outAt: visit.inAt + 1000 } }]);
  await shows(maria, 'visits', [corrected]);
  expect(await maria.read('visits', { current: true })).toEqual([]);
});

test('a newly assigned client arrives with her history, and a removed one leaves', async () => {
  const elsewhere = await agency.add('programs', { name: 'Respite' });
  const other = await agency.add('clients', { firstName: 'Walter', programIds: [elsewhere.id] });
  const history = await agency.add(
    'notes',
    { clientId: other.id, text: 'From last year' },
    { at: agency.time('09:00', -300) },
  );

  await agency.add('notes', { clientId: client.id, text: 'Leaves with her' });
  await shows(maria, 'notes', [{ text: 'Leaves with her' }]);
  await dana.edit('clients', other, { programIds: client.programIds });
  await dana.edit('clients', client, { programIds: [elsewhere.id] });

  await shows(maria, 'clients', [{ id: other.id }]);
  await shows(maria, 'notes', [{ id: history.id }]);
  await settled(maria);
});
