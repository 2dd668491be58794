import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { entities } from '#domain/records/registry.js';
import { randomId } from '#functions/records/stored.js';
import { ACTIVE, assembleCast, EVERYONE, expecting, OUTSIDERS, untilJudged } from '#tests/support/cast.js';
import { db } from '#tests/support/servers.js';

const NOBODY = [];
const SUPERVISOR = ['supervisor'];
const SERVING = ['owner', 'colleague', 'supervisor'];

// Who may get the owner's document, get one of her own, list by client, list her own, list all, and create her own.
const closed = { get: NOBODY, getOwn: NOBODY, byClient: NOBODY, byUser: NOBODY, all: NOBODY, write: NOBODY };
const supervisors = {
  get: SUPERVISOR,
  getOwn: SUPERVISOR,
  byClient: SUPERVISOR,
  byUser: SUPERVISOR,
  all: SUPERVISOR,
  write: NOBODY,
};
const ofClient = { ...supervisors, get: SERVING, getOwn: SERVING, byClient: SERVING };
const own = { getOwn: ACTIVE, byUser: ACTIVE };

const MATRIX = {
  programs: { ...own, get: ACTIVE, byClient: ACTIVE, all: ACTIVE, write: NOBODY },
  clients: ofClient,
  locations: ofClient,
  medOrders: ofClient,
  goals: ofClient,
  holds: ofClient,
  medAdmins: ofClient,
  omissions: ofClient,
  incidents: ofClient,
  authorizations: ofClient,
  shiftPlans: ofClient,
  careTasks: ofClient,
  taskResults: ofClient,
  readings: ofClient,
  supplyEntries: ofClient,
  seriousEvents: ofClient,
  waiverNotes: ofClient,
  addenda: ofClient,
  notes: { ...ofClient, write: SERVING },
  goalTrials: { ...ofClient, write: SERVING },
  visitSummaries: ofClient,
  attendances: ofClient,
  visits: { ...supervisors, ...own, get: ['owner', 'supervisor'] },
  signatures: { ...supervisors, get: ['owner', 'supervisor'], getOwn: ACTIVE },
  timeEntries: { ...supervisors, ...own, get: ['owner', 'supervisor'] },
  shiftReplies: { ...supervisors, ...own, get: ['owner', 'supervisor'] },
  timeRequests: { ...supervisors, ...own, get: ['owner', 'supervisor'] },
  abuseReports: { ...supervisors, ...own, get: ['owner', 'supervisor'] },
  conflicts: { ...supervisors, ...own, get: ['owner', 'supervisor'] },
  decisions: { ...supervisors, ...own, get: ['owner', 'supervisor'] },
  payStatements: { ...supervisors, ...own, get: ['owner', 'supervisor'] },
  payPeriods: supervisors,
  billingFiles: supervisors,
  billingSettlements: supervisors,
  billingState: closed,
  billingClients: closed,
  billingInputs: closed,
  billingFileDays: closed,
  users: supervisors,
  goalCounts: supervisors,
  totals: supervisors,
  recounts: closed,
  alerts: supervisors,
  audit: supervisors,
  sweeps: closed,
  assignmentQueues: closed,
  anythingElse: closed,
};

let stage, goal;

beforeAll(async () => {
  stage = await assembleCast();
  goal = await stage.agency.add('goals', { title: 'Walks to the mailbox', targetRate: 80 });
});

afterAll(() => stage.close());

async function onlyBy(names, attempt) {
  const outcomes = await stage.outcomes((person) => untilJudged(() => attempt(person)).then(() => 'allowed'));

  expect(outcomes).toEqual(expecting('permission-denied', { allowed: names }));
}

// Valid as a note, or as a trial, so that only the collection and the caller can be the reason for a denial.
const recordBy = (user, name) => ({
  id: randomId(),
  agencyId: stage.agency.id,
  clientId: stage.client.id,
  userId: user.id,
  authorName: user.displayName,
  ...{ day: '1970-01-01', createdAt: 1, updatedAt: 1, deleted: false, rev: 'first' },
  ...(name === 'goalTrials' ? { goalId: goal.id, result: 'success', at: 1 } : { text: 'Park walk' }),
  // The trigger that watches the queues would fail without this, and end the process that other tests' calls run in.
  ...(name === 'assignmentQueues' && { clientIds: [] }),
});

test('the matrix has every collection', () => {
  expect(Object.keys(MATRIX)).toEqual(expect.arrayContaining(Object.keys(entities)));
});

test('a phone writes straight to the collections whose rows say so, and to no others', () => {
  const writable = Object.keys(MATRIX).filter((name) => MATRIX[name].write.length > 0);
  const direct = Object.keys(entities).filter((name) => entities[name].direct);

  expect(writable.sort()).toEqual(direct.sort());
});

describe.for(Object.entries(MATRIX))('%s', ([name, may]) => {
  const folder = ({ firestore }) => collection(firestore, 'agencies', stage.agency.id, name);
  const list = (person, ...filter) => getDocs(query(folder(person), where(...filter)));
  const create = (person, record) =>
    setDoc(doc(folder(person), record.id), { ...record, receivedAt: serverTimestamp() });
  const stored = (person, author) => doc(folder(person), `of-${author.id}`);
  const update = (ref, updatedAt) => updateDoc(ref, { updatedAt, rev: randomId(), receivedAt: serverTimestamp() });

  beforeAll(() =>
    stage.agency.asOf(Date.now(), (unit) =>
      [stage.agency.supervisor, ...EVERYONE.map((one) => stage.cast[one].user)].map((user) =>
        unit.put(name, { ...recordBy(user, name), id: `of-${user.id}`, userIds: [user.id], workerId: user.id }),
      ),
    ),
  );

  test('get', async () => {
    await onlyBy(may.get, (person) => getDoc(stored(person, stage.cast.owner.user)));
    await onlyBy(may.getOwn, (person) => getDoc(stored(person, person.user)));
  });

  test('list', async () => {
    const mine = name === 'conflicts' ? ['userIds', 'array-contains'] : ['userId', '=='];

    await onlyBy(may.all, (person) => getDocs(folder(person)));
    await onlyBy(may.all, (person) => list(person, 'clientId', 'in', [stage.client.id, 'another']));
    await onlyBy(may.all, (person) => list(person, ...mine, stage.agency.supervisor.id));
    await onlyBy(may.byClient, (person) => list(person, 'clientId', 'in', [stage.client.id]));
    await onlyBy(may.byUser, (person) => list(person, ...mine, person.user.id));
    await onlyBy(NOBODY, ({ firestore }) => getDocs(collectionGroup(firestore, name)));
  });

  test('create', async () => {
    await onlyBy(may.write, (person) => create(person, recordBy(person.user, name)));
    await onlyBy(NOBODY, (person) =>
      create(person, { ...recordBy(person.user, name), userId: stage.agency.supervisor.id }),
    );
  });

  test('update', async () => {
    await onlyBy(NOBODY, (person) => update(stored(person, person.user), 2));
    await onlyBy(NOBODY, (person) => update(stored(person, stage.agency.supervisor), 3));
  });

  test('delete', () => onlyBy(NOBODY, (person) => deleteDoc(stored(person, person.user))));
});

describe('her own user document', () => {
  const mine = ({ firestore, user }) => doc(firestore, 'agencies', stage.agency.id, 'users', user.id);

  test('is readable whatever her standing', () =>
    onlyBy(
      EVERYONE.filter((name) => !OUTSIDERS.includes(name)),
      (person) => getDoc(mine(person)),
    ));

  test.for([
    { role: 'supervisor' },
    { clientIds: ['another'] },
    { programIds: ['another'] },
    { active: true },
    { noGpsAllowed: true },
  ])('takes no change such as %j', (change) =>
    onlyBy(NOBODY, (person) => setDoc(mine(person), change, { merge: true })),
  );
});

test('the agency document is read by its active members and written by nobody', async () => {
  const agency = ({ firestore }, id = stage.agency.id) => doc(firestore, 'agencies', id);

  await onlyBy(ACTIVE, (person) => getDoc(agency(person)));
  await onlyBy(NOBODY, ({ firestore }) => getDocs(collection(firestore, 'agencies')));
  await onlyBy(NOBODY, (person) => setDoc(agency(person, randomId()), { name: 'Mine' }));
  await onlyBy(NOBODY, (person) => updateDoc(agency(person), { plan: 'paid' }));
  await onlyBy(NOBODY, (person) => deleteDoc(agency(person)));
});

test.for(['signInSettings', 'signInCalls', 'spentCodes'])('%s is closed', async (name) => {
  const { id } = await db.collection(name).add({ agencyId: stage.agency.id });

  await onlyBy(NOBODY, ({ firestore }) => getDoc(doc(firestore, name, id)));
  await onlyBy(NOBODY, ({ firestore }) => getDocs(collection(firestore, name)));
  await onlyBy(NOBODY, ({ firestore }) => setDoc(doc(firestore, name, randomId()), { count: 0 }));
  await onlyBy(NOBODY, ({ firestore }) => updateDoc(doc(firestore, name, id), { count: 0 }));
  await onlyBy(NOBODY, ({ firestore }) => deleteDoc(doc(firestore, name, id)));
});

test("an agency's sign-in codes are closed", async () => {
  const { id } = await stage.agency.put('signInCodes', { id: randomId(), userId: stage.cast.colleague.user.id });
  const codes = ({ firestore }) => collection(firestore, 'agencies', stage.agency.id, 'signInCodes');

  await onlyBy(NOBODY, (person) => getDoc(doc(codes(person), id)));
  await onlyBy(NOBODY, (person) => getDocs(codes(person)));
  await onlyBy(NOBODY, (person) => setDoc(doc(codes(person), randomId()), { userId: person.user.id }));
});
