import times from 'lodash/times.js';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { limits } from '#domain/records/limits.js';
import { newRecord } from '#domain/records/new-record.js';
import { entities } from '#domain/records/registry.js';
import { randomId } from '#functions/records/stored.js';
import { creation, edit } from '#src/sync/changes.js';
import { ACTIVE, assembleCast, expecting } from '#tests/support/cast.js';
import { samples } from '#tests/sync/rig/samples.js';

const SERVING = ['owner', 'colleague', 'supervisor'];
const INACTIVE = ['deactivated', 'deactivated supervisor'];
const bySupervisor = { applied: ['supervisor'], held: ['deactivated supervisor'] };

// What comes of creating a record, and of deleting or voiding the owner's, which stands for any edit. Everyone else is refused.
const setUp = { create: bySupervisor, change: bySupervisor };
const create = { applied: SERVING, held: INACTIVE };
const audited = { create, change: bySupervisor };
const hers = { create, change: { ...bySupervisor, applied: ['owner', 'supervisor'] } };
const final = { create, change: { held: ['owner'] } };

const MATRIX = {
  ...{ programs: setUp, clients: setUp, locations: setUp, medOrders: setUp, goals: setUp },
  ...{ visits: audited, medAdmins: audited, incidents: audited, readings: hers, notes: hers, goalTrials: hers },
  attendances: { ...audited, create: { ...create, applied: ['owner', 'supervisor'] } },
  signatures: { ...hers, create: { ...create, applied: ['owner', 'supervisor'] } },
  ...{ authorizations: setUp, shiftPlans: setUp, careTasks: setUp, taskResults: audited },
  ...{ holds: hers, omissions: hers, timeRequests: final, waiverNotes: audited, addenda: final },
  shiftReplies: { create: { ...create, applied: ACTIVE }, change: {} },
  timeEntries: { ...hers, create: { ...create, applied: ACTIVE } },
  ...{ seriousEvents: hers, abuseReports: hers, supplyEntries: hers },
};

const VOIDED = [
  'signatures',
  'timeEntries',
  'shiftPlans',
  'holds',
  'omissions',
  'supplyEntries',
  'readings',
  'seriousEvents',
  'abuseReports',
  'waiverNotes',
];

let stage, parents;

const verdicts = (exceptions) =>
  expecting('refused', {
    ...exceptions,
    'permission-denied': ['unapproved'],
    unauthenticated: ['no claims', 'signed out'],
  });
const send = ({ call, user }, items, userId = user.id) => call('pushChanges', { userId, sentAt: Date.now(), items });
const answerTo = async (person, item) => (await send(person, [item])).answers[0];
const statusOf = async (person, item) => (await answerTo(person, item)).status;
const change = (entity, original, changes) =>
  edit(entity, original, changes, { opId: randomId(), now: Date.now(), reason: 'Entered twice' });

function fresh(entity, author, given) {
  const { timezone } = stage.agency;
  const [id, at] = [randomId(), Date.now()];
  const sample = samples[entity]?.(stage.client.id, { at, day: stage.agency.day(), timezone });
  const ofVisit = { visitId: parents?.visitId };
  const parent = {
    waiverNotes: ofVisit,
    taskResults: ofVisit,
    attendances: ofVisit,
    signatures: { ...ofVisit, workerId: stage.cast.owner.user.id },
    addenda: { medAdminId: parents?.doseId },
  }[entity];
  const ofProgram = entity === 'shiftPlans' && { programId: stage.client.programIds[0] };
  const fields = { name: 'Respite', serviceCodes: [], programIds: [], ...sample, ...parent, ...ofProgram, id };

  return creation(
    entity,
    { ...newRecord(entity, fields, { id, author, at, timezone }), ...given },
    { opId: randomId() },
  );
}

const storedForOwner = (entity) =>
  stage.agency.put(entity, { ...fresh(entity, stage.cast.owner.user).record, rev: 'first' });

beforeAll(async () => {
  stage = await assembleCast();
  for (const entity of ['locations', 'medOrders', 'goals', 'careTasks'])
    await stage.agency.add(entity, samples[entity](stage.client.id));
  parents = {
    visitId: (await stage.agency.add('visits', {}, { author: stage.cast.owner.user })).id,
    doseId: (await stage.agency.add('medAdmins')).id,
  };
});

afterAll(() => stage.close());

test('the matrix has every kind of record that a phone makes', () => {
  expect(Object.keys(MATRIX).sort()).toEqual(
    Object.keys(entities)
      .filter((entity) => entities[entity].schema)
      .sort(),
  );
});

describe.for(Object.entries(MATRIX))('%s', ([entity, expected]) => {
  test('create', async () => {
    expect(await stage.outcomes((person) => statusOf(person, fresh(entity, person.user)))).toEqual(
      verdicts(expected.create),
    );
  });

  test("create in someone else's name", async () => {
    expect(await stage.outcomes((person) => statusOf(person, fresh(entity, stage.agency.supervisor)))).toEqual(
      verdicts(),
    );
  });

  test("change the owner's", async () => {
    const removal = VOIDED.includes(entity) ? { voided: true, voidReason: 'Entered twice' } : { deleted: true };
    const attempt = async (person) => statusOf(person, change(entity, await storedForOwner(entity), removal));

    expect(await stage.outcomes(attempt)).toEqual(verdicts(expected.change));
  });
});

test.for([...Object.keys(entities).filter((entity) => !entities[entity].schema), 'audit', 'agencies'])(
  'nobody pushes to %s',
  async (entity) => {
    const attempt = (person) =>
      statusOf(person, creation(entity, { ...person.user, role: 'supervisor' }, { opId: randomId() }));

    expect(await stage.outcomes(attempt)).toEqual(verdicts());
  },
);

test("one person's work is not taken with another's token", async () => {
  const { owner, colleague } = stage.cast;

  await expect(send(colleague, [fresh('incidents', owner.user)], owner.user.id)).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test("the author's name and the server's own fields are not the phone's to give", async () => {
  const { owner } = stage.cast;
  const { record } = await answerTo(
    owner,
    fresh('notes', owner.user, { authorName: 'James Okafor', history: [], receivedAt: 1 }),
  );

  expect(record.authorName).toBe(owner.user.displayName);
  expect(record.receivedAt).toBeGreaterThan(1);
  expect(record).not.toHaveProperty('history');
});

test('a refusal does not hand over a record that the caller may not read', async () => {
  const item = change('incidents', await storedForOwner('incidents'), { intensity: 5 });

  expect(await answerTo(stage.cast.unassigned, item)).toMatchObject({ status: 'refused', record: null });
});

test('a creation that is sent again neither undoes a later edit nor holds up a new record', async () => {
  const { owner } = stage.cast;
  const [first, second] = times(2, () => fresh('incidents', owner.user));
  const { record } = await answerTo(owner, first);

  await send(owner, [change('incidents', record, { intensity: 5 })]);

  expect((await send(owner, [first, second])).answers).toMatchObject([
    { status: 'applied', record: { intensity: 5 } },
    { status: 'applied', record: { id: second.record.id } },
  ]);
  expect(await stage.agency.get('incidents', record.id)).toMatchObject({ intensity: 5 });
});

test.for(['colleague', 'deactivated'])(
  "the %s worker cannot create a record under the id of someone else's",
  async (who) => {
    const stored = await storedForOwner('incidents');
    const person = stage.cast[who];

    expect(await statusOf(person, fresh('incidents', person.user, { id: stored.id }))).toBe('refused');
    expect(await stage.agency.get('incidents', stored.id)).toMatchObject({ userId: stored.userId });
  },
);

test('an opId that is used again for another record leaves the held record as it was', async () => {
  const { deactivated } = stage.cast;
  const item = fresh('incidents', deactivated.user);
  const other = { ...fresh('incidents', deactivated.user), opId: item.opId };

  for (const [sent, status] of [
    [item, 'held'],
    [other, 'refused'],
    [item, 'held'],
  ])
    expect(await statusOf(deactivated, sent)).toBe(status);

  expect(await stage.agency.get('conflicts', `${deactivated.user.id}_${item.opId}`)).toMatchObject({
    recordId: item.record.id,
  });
});

test('a push takes up to its limit of items, and one more is refused whole', async () => {
  const { owner } = stage.cast;
  const items = times(limits.itemsPerPush + 1, () => fresh('notes', owner.user));

  await expect(send(owner, items)).rejects.toMatchObject({ code: 'functions/invalid-argument' });
  expect(await stage.agency.get('notes', items[0].record.id)).toBeNull();
  expect((await send(owner, items.slice(1))).answers.filter(({ status }) => status === 'applied')).toHaveLength(
    limits.itemsPerPush,
  );
});

test('an item past a limit on length is refused alone', async () => {
  const { supervisor } = stage.cast;
  const note = (fields) => fresh('notes', supervisor.user, fields);
  const version = { ...samples.medOrders('').versions[0], instructions: 'a'.repeat(limits.longText) };
  const { answers } = await send(supervisor, [
    note({ text: 'a'.repeat(limits.longText), category: 'a'.repeat(limits.shortText) }),
    note({ text: 'a'.repeat(limits.longText + 1) }),
    note({ category: 'a'.repeat(limits.shortText + 1) }),
    fresh('medOrders', supervisor.user, { versions: Array(limits.itemLength / limits.longText).fill(version) }),
  ]);

  expect(answers.map(({ status, cause }) => cause ?? status)).toEqual([
    'applied',
    'malformed',
    'malformed',
    'malformed',
  ]);
});
