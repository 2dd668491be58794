import fc from 'fast-check';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { expect, test } from 'vitest';

import { recordWriter } from '#dev/seed/agency-builder.js';
import { createMemoryDatabase } from '#dev/seed/memory-database.js';
import { DAY, HOUR, MINUTE } from '#domain/calendar/days.js';
import { supplyEntrySchema } from '#domain/supplies/schemas.js';
import { settlePush } from '#functions/push/settle-push.js';
import { decideReview } from '#functions/review/decide-review.js';
import { creation, edit, withChange } from '#src/sync/changes.js';
import { FIRST_VERSION } from '#tests/support/defaults.js';
import { addSupplyEntry } from '#tests/support/supplies.js';

import { samples } from './rig/samples.js';

const START = Date.UTC(2024, 0, 1, 8);
const AGENCY = { id: 'maple', timezone: 'UTC' };
const [dana, ana, bea] = ['dana', 'ana', 'bea'].map((id) => ({
  ...{ id, agencyId: AGENCY.id, displayName: id, role: id === 'dana' ? 'supervisor' : 'caregiver' },
  ...{ programIds: ['north'], clientIds: ['mei'], active: true, updatedAt: 0 },
}));

// The server's rules on a database in memory. 500 tablets of 0.5 mg have been received, and a dose of 1 mg is two of them.
async function countedDrug(counting) {
  const database = createMemoryDatabase();
  const meter = { reads: 0 };
  const transact = (agencyId, work) =>
    database.transact(agencyId, (source) =>
      work({
        ...source,
        async find(query) {
          const found = await source.find(query);

          meter.reads += Math.max(1, found.length);

          return found;
        },
      }),
    );
  const agency = recordWriter({ ...database, transact }, AGENCY);
  const byDana = { author: dana, at: START };
  const version = { ...FIRST_VERSION, drugName: 'Lorazepam', strength: '0.5 mg', dose: 1, prn: true, times: [] };

  database.store([dana, ana, bea].map((record) => ({ collection: 'users', record })));
  await agency.add('programs', { id: 'north', name: 'North', serviceCodes: [] }, byDana);
  await agency.add('clients', { ...samples.clients('mei'), programIds: ['north'] }, byDana);

  const order = await agency.add(
    'medOrders',
    { clientId: 'mei', versions: [version], countedIn: 'tablets', ...counting },
    byDana,
  );
  const add = (entryType, quantity, at, author = ana) =>
    addSupplyEntry(agency, order, { entryType, quantity, at, notes: 'Seen by Bea' }, author);
  const given = { clientId: 'mei', orderId: order.id, drugName: 'Lorazepam', status: 'given', unit: 'mg' };
  const alertOn = ({ id }) => database.get('alerts', `supplyEntries_${id}`);
  const delivery = await add('received', 500, START);

  return {
    ...{ database, order, delivery, meter, add, alertOn },
    stored: ({ id }) => database.get('supplyEntries', id),
    give: (at, doseGiven = 1) => agency.add('medAdmins', { ...given, givenAt: at, doseGiven }, { author: bea, at }),
    change: (entity, record, changes) => agency.edit(entity, record, changes, { author: dana, reason: 'A mistake' }),

    settle(count) {
      const { id, updatedAt: seenAt } = alertOn(count);
      const request = { collection: 'alerts', id, seenAt, decision: 'acknowledge', reason: 'Found on the floor' };

      return agency.asOf(Date.now(), (unit) => decideReview(unit, dana, request));
    },
  };
}

const VOID = { voided: true, voidReason: 'A mistake' };

const happening = fc.record({
  type: fc.constantFrom('dose', 'dose', 'count', 'count', 'count', 'received', 'wasted', 'theft'),
  tablets: fc.integer({ min: 1, max: 4 }),
  gap: fc.constantFrom(2 * MINUTE, 25 * MINUTE, HOUR, 8 * HOUR, 3 * DAY, 20 * DAY),
  author: fc.constantFrom(ana, bea),
  mistake: fc.constantFrom(null, null, null, 'voided', 'corrected'),
  sentAs: fc.nat(50),
  mendedAfter: fc.nat(50),
});

test('every count finds just what went missing, whatever order phones report and correct in', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(happening, { minLength: 6, maxLength: 16 }), async (happenings) => {
      const drug = await countedDrug();
      const box = { at: START, tablets: 500, missing: 0 };
      const [sends, counts] = [[], []];

      for (const { type, tablets, gap, author, mistake, sentAs, mendedAfter } of happenings) {
        const at = (box.at += gap);
        const isVoid = mistake === 'voided';
        const isCorrected = mistake === 'corrected' && type === 'dose';
        const quantity = type === 'count' && !isVoid ? box.tablets : tablets;
        const sent = {};
        const give = () => (isCorrected ? drug.give(at - 9 * HOUR, 9) : drug.give(at, tablets / 2));
        const send = async () =>
          (sent.record = await (type === 'dose' ? give() : drug.add(type, quantity, at, author)));
        const mended = isVoid ? VOID : { givenAt: at, doseGiven: tablets / 2 };
        const mend = () => drug.change(type === 'dose' ? 'medAdmins' : 'supplyEntries', sent.record, mended);

        if (type !== 'theft') sends.push({ turn: sentAs, run: send });
        if (type !== 'theft' && (isVoid || isCorrected)) sends.push({ turn: sentAs + mendedAfter, run: mend });
        if (isVoid) continue;

        if (type === 'count') counts.push({ sent, at, author, missing: box.missing });
        else box.tablets += type === 'received' ? tablets : -tablets;
        if (type === 'theft') box.missing += tablets;
      }

      for (const { run } of sortBy(sends, 'turn')) await run();

      for (const [index, { sent, at, author, missing }] of counts.entries()) {
        const { difference, confirmedBy, flags = [] } = drug.stored(sent.record);
        const confirms = (other) =>
          other.author !== author && Math.abs(other.at - at) <= HOUR && other.missing === missing;

        expect(difference).toBe((counts[index - 1]?.missing ?? 0) - missing);
        expect(flags.includes('countDiffers')).toBe(difference !== 0);
        expect(confirmedBy.length > 0).toBe(counts.some(confirms));
        expect(difference === 0 || drug.alertOn(sent.record).status === 'open').toBe(true);
      }
    }),
    { seed: 8123, numRuns: 60 },
  );
}, 60_000);

test('a late dose explains a short count, which stays in Review until a supervisor has seen that', async () => {
  const drug = await countedDrug();
  const count = await drug.add('count', 498, START + 8 * HOUR);

  await drug.give(START + HOUR);

  expect(drug.stored(count)).toMatchObject({ difference: 0, flags: ['countUnconfirmed'] });
  expect(drug.alertOn(count)).toMatchObject({
    status: 'open',
    raisedOn: { difference: -2 },
    record: { difference: 0 },
  });
});

test('a settled count returns to Review when it differs by another amount', async () => {
  const drug = await countedDrug();
  const dose = await drug.give(START + HOUR);
  const count = await drug.add('count', 497, START + 8 * HOUR);

  await drug.settle(count);
  await drug.add('count', 497, count.at + MINUTE, bea);
  expect(drug.alertOn(count).status).not.toBe('open');
  expect(drug.stored(count).settlement.note).toBe('Found on the floor');

  await drug.change('medAdmins', dose, VOID);
  expect(drug.alertOn(count)).toMatchObject({ status: 'open', record: { difference: -3, settlement: null } });
});

test('a second count that agrees leaves nothing in Review', async () => {
  const drug = await countedDrug();
  const first = await drug.add('count', 500, START + HOUR);

  expect(drug.alertOn(first)).toMatchObject({ status: 'open', flags: ['countUnconfirmed'] });
  expect(drug.alertOn(await drug.add('count', 500, first.at + MINUTE, bea))).toBeNull();
  expect(drug.alertOn(first).status).toBe('closed');
});

test('the first count after counting was stopped and begun again starts a new balance', async () => {
  const drug = await countedDrug();

  await drug.add('count', 500, START + HOUR);
  await drug.give(START + 20 * DAY);
  await drug.change('medOrders', drug.order, { countingRestarts: [START + 40 * DAY] });

  const first = await drug.add('count', 60, START + 41 * DAY);
  const next = await drug.add('count', 59, START + 42 * DAY);

  expect(drug.stored(first)).toMatchObject({ opensLedger: true, flags: ['countUnconfirmed'] });
  expect(drug.stored(next)).toMatchObject({ opensLedger: false, difference: -1 });
});

test('waste that makes a count match is in Review until it is voided', async () => {
  const drug = await countedDrug();
  const waste = await drug.add('wasted', 10, START + HOUR);

  expect(drug.alertOn(drug.delivery)).toBeNull();
  expect(drug.alertOn(waste)).toMatchObject({ status: 'open', flags: ['supplyRemoved', 'wasteUnwitnessed'] });

  await drug.change('supplyEntries', waste, VOID);
  expect(drug.alertOn(waste).status).toBe('closed');
});

test('voiding the delivery or the count that a balance starts from reaches Review', async () => {
  const drug = await countedDrug();

  await drug.change('supplyEntries', drug.delivery, VOID);

  const first = await drug.add('count', 490, START + HOUR);

  await drug.change('supplyEntries', first, VOID);

  for (const entry of [drug.delivery, first])
    expect(drug.alertOn(entry)).toMatchObject({ status: 'open', flags: ['supplyVoided'] });
});

test('a short count that was voided before it was sent still reaches Review', async () => {
  const { database, order, alertOn } = await countedDrug();
  const now = START + HOUR;
  const fields = { clientId: 'mei', orderId: order.id, drugName: 'Lorazepam', unit: 'tablets', day: '2024-01-01' };
  const origin = { id: 'peek', agencyId: AGENCY.id, userId: ana.id, authorName: 'ana', createdAt: now, updatedAt: now };
  const count = { ...fields, ...origin, entryType: 'count', quantity: 0, at: now, deleted: false };
  const made = creation('supplyEntries', supplyEntrySchema.parse(count), { opId: 'one' });
  const items = [made, edit('supplyEntries', withChange(null, made), VOID, { opId: 'two', now: now + 1 })];

  await settlePush({ database, agency: AGENCY, user: ana, now: now + HOUR, sentAt: now + HOUR, items });

  expect(alertOn(made.record)).toMatchObject({ status: 'open', flags: ['countDiffers'], record: { voided: true } });
});

test('a counter can void her count, and cannot change its figure', async () => {
  const { database, add } = await countedDrug();
  const count = await add('count', 498, START + HOUR);

  async function push(opId, changes) {
    const now = Date.now();
    const items = [edit('supplyEntries', count, changes, { opId, now })];

    return (await settlePush({ database, agency: AGENCY, user: ana, now, sentAt: now, items })).answers[0].status;
  }

  expect([await push('one', { quantity: 500 }), await push('two', VOID)]).toEqual(['refused', 'applied']);
});

test('a day of doses and counts reads no more as history grows', async () => {
  const drug = await countedDrug();
  const reads = [];

  for (const day of range(1, 61)) {
    const at = START + day * DAY;

    drug.meter.reads = 0;
    await drug.give(at);
    await drug.add('count', 500 - 2 * day, at + 7 * HOUR);
    await drug.add('count', 500 - 2 * day, at + 7 * HOUR + MINUTE, bea);
    reads[day] = drug.meter.reads;
  }

  expect(reads[60]).toBe(reads[20]);
}, 60_000);

test('a first count that finds more than was delivered starts the balance, and a later one is over', async () => {
  const drug = await countedDrug();
  const first = await drug.add('count', 512, START + HOUR);
  const next = await drug.add('count', 513, START + DAY);

  expect(drug.stored(first)).toMatchObject({ opensLedger: true, difference: null, flags: ['countUnconfirmed'] });
  expect(drug.stored(next)).toMatchObject({ opensLedger: false, difference: 1 });
});

test('counts within the tolerance match, until small losses add up or a late record explains them', async () => {
  const drug = await countedDrug({ countTolerance: 1 });
  const counts = [];
  const differences = () => counts.map((count) => drug.stored(count).difference);

  for (const [index, found] of [500.5, 499.5, 499, 498.5].entries())
    counts.push(await drug.add('count', found, START + (index + 1) * DAY));
  expect(differences()).toEqual([0, 0, 0, -1.5]);

  await drug.change('medOrders', drug.order, { countTolerance: 0 });
  await drug.give(START + HOUR, 0.25);
  expect(differences()).toEqual([0, 0, 0, 0]);
});

test.for([
  ['wasted', 'witnessed'],
  ['witnessed', 'wasted'],
])('waste and its witness find each other when the %s entry arrives first', async (types) => {
  const drug = await countedDrug();
  const made = {};

  for (const type of types) made[type] = await drug.add(type, 2, START + HOUR, type === 'wasted' ? ana : bea);

  expect(drug.stored(made.wasted)).toMatchObject({ confirmedBy: ['bea'], flags: ['supplyRemoved'] });
  expect(drug.stored(made.witnessed).flags ?? []).toEqual([]);
  expect(drug.stored(await drug.add('count', 498, START + DAY)).difference).toBe(0);

  await drug.change('supplyEntries', made.witnessed, VOID);
  expect(drug.stored(made.wasted).flags).toEqual(['supplyRemoved', 'wasteUnwitnessed']);
});

test.for([
  ['her own', 2, 0, ana],
  ['for another amount', 1, 0, bea],
  ['over an hour later', 2, HOUR + MINUTE, bea],
])('a record that is %s does not witness a worker’s waste', async ([, quantity, after, author]) => {
  const drug = await countedDrug();
  const waste = await drug.add('wasted', 2, START + HOUR);
  const witness = await drug.add('witnessed', quantity, waste.at + after, author);

  expect(drug.stored(waste).confirmedBy).toEqual([]);
  expect(drug.alertOn(witness).flags).toEqual(['wasteNotRecorded']);
});

test('one witness’s record stands for one waste, and only she can void it', async () => {
  const drug = await countedDrug();
  const wastes = [await drug.add('wasted', 2, START + HOUR), await drug.add('wasted', 2, START + HOUR + 9 * MINUTE)];
  const witness = await drug.add('witnessed', 2, START + HOUR, bea);
  const now = Date.now();
  const items = [edit('supplyEntries', witness, VOID, { opId: 'one', now })];
  const { answers } = await settlePush({ database: drug.database, agency: AGENCY, user: ana, now, sentAt: now, items });

  expect(answers[0].status).toBe('refused');
  expect(wastes.map((waste) => drug.stored(waste).confirmedBy)).toEqual([['bea'], []]);
});
