import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore/lite';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { isSupervisor, mayRead } from '#domain/records/access.js';
import { entities } from '#domain/records/registry.js';
import { streamsOf } from '#src/sync/streams.js';
import { ACTIVE, assembleCast, EVERYONE, expecting } from '#tests/support/cast.js';

// matrix.test.js spells out who may do what. This file takes its expectations from the rows, so that the two cannot drift apart.

let stage;

beforeAll(async () => {
  stage = await assembleCast();
});

afterAll(() => stage.close());

describe.for(Object.entries(entities))('the rules for %s', ([entity, { belongsTo, ownField = 'userId' }]) => {
  const folder = ({ firestore }) => collection(firestore, 'agencies', stage.agency.id, entity);

  // Every field by which a rule could let someone in is set, so that a rule which is wider than the row shows too.
  const recordOf = ({ user }, clientId) => ({
    id: `${user.id}-${clientId}`,
    userId: user.id,
    [ownField]: user.id,
    userIds: [user.id],
    ...(clientId && { clientId }),
    // The trigger that counts trials would fail without these, and end the process that other tests' calls run in.
    ...(entity === 'goalTrials' && { goalId: 'goal', day: '1970-01-01', result: 'success', at: 1 }),
  });

  test('let in exactly those whom mayRead lets in', async () => {
    const records = [
      recordOf(stage.cast.unassigned, stage.client.id),
      recordOf(stage.cast.owner, belongsTo === 'client' ? 'another' : null),
      recordOf(stage.cast.deactivated, stage.client.id),
    ];

    await stage.agency.asOf(Date.now(), (unit) => records.map((record) => unit.put(entity, record)));

    for (const record of records) {
      const allowed = EVERYONE.filter((name) => mayRead(stage.cast[name].user, entity, record));
      const outcomes = await stage.outcomes((person) => getDoc(doc(folder(person), record.id)).then(() => 'allowed'));

      expect(outcomes).toEqual(expecting('permission-denied', { allowed }));
    }
  });

  test("allow the queries by which each member's phone pulls changes", async () => {
    for (const person of ACTIVE.map((name) => stage.cast[name])) {
      const { id, active, clientIds } = person.user;
      const streams = streamsOf({ supervisor: isSupervisor(person.user), active, clientIds }, id);

      for (const stream of streams.filter((one) => one.entity === entity)) {
        const filters = stream.where.map((filter) => where(...filter));

        await expect(getDocs(query(folder(person), ...filters))).resolves.toBeDefined();
      }
    }
  });
});
