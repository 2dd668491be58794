import omit from 'lodash/omit.js';
import { beforeEach, expect, test } from 'vitest';
import { z } from 'zod';

import { MINUTE } from '#domain/calendar/days.js';
import { orderedFields } from '#domain/medications/dose-record.js';
import { withStop } from '#domain/orders/order-versions.js';
import { selectAccount } from '#src/store/storage-slice.js';
import { FIRST_VERSION } from '#tests/support/defaults.js';

import { narrowSchema, relayPushes } from './rig/older-release.js';
import { createWorld } from './rig/world.js';

const BY_FAMILY = { ...FIRST_VERSION, givenBy: { [FIRST_VERSION.times[0]]: 'family' } };

let world, dana;

const add = async (entity, fields) =>
  (await world.add([[entity, { ...world.sample(entity, 'eleanor'), ...fields }]]))[0];
const inVersions = (narrow) => (shape) => ({
  ...shape,
  versions: z.array(z.object(narrow(shape.versions.element.shape))),
});

// Edits a record under a narrower schema, sends the edit to today's server, and gives the server's copy.
async function editAsOlder(entity, narrow, original, changes) {
  const restore = narrowSchema(entity, narrow);

  dana.set({ airplane: true });
  await dana.edit(entity, original, changes, { reason: 'Checked with the nurse' }).finally(restore);
  dana.set({ airplane: false });
  await world.time.pass(MINUTE);

  return world.get(entity, original.id);
}

beforeEach(async () => {
  world = await createWorld();
  dana = await world.phoneOf('dana');
});

test('an edit keeps a choice that its phone does not know, and is still checked', async () => {
  const [program] = await world.add([['programs', { name: 'East', serviceCodes: [], rounding: 'completed' }]]);
  const edit = (changes) =>
    editAsOlder('programs', (shape) => ({ ...shape, rounding: z.enum(['started']) }), program, changes);

  await expect(edit({ name: '' })).rejects.toThrow('validation:required');
  await expect(edit({ rounding: 'hourly' })).rejects.toThrow('invalid_value');
  expect(await edit({ name: 'West' })).toMatchObject({ name: 'West', rounding: 'completed' });
});

test.for([
  ['field', inVersions((shape) => omit(shape, 'givenBy'))],
  ['choice', inVersions((shape) => ({ ...shape, givenBy: z.record(z.string(), z.enum(['client'])) }))],
])("a stop keeps an unknown %s in the order's versions", async ([, narrow]) => {
  const order = await add('medOrders', { id: 'shared', versions: [BY_FAMILY] });
  const { versions } = await editAsOlder('medOrders', narrow, order, { versions: withStop(order, dana.now()) });

  expect(versions).toMatchObject([BY_FAMILY, { stopped: true, givenBy: BY_FAMILY.givenBy }]);
});

test('an edit that builds an object anew keeps its unknown fields', async () => {
  const dose = await add('medAdmins', orderedFields(FIRST_VERSION));
  const narrow = (shape) => ({ ...shape, ordered: z.object({ drugName: z.string() }) });
  const { ordered } = await editAsOlder('medAdmins', narrow, dose, { ordered: { drugName: 'Zestril' } });

  expect(ordered).toMatchObject({ drugName: 'Zestril', dose: FIRST_VERSION.dose, route: FIRST_VERSION.route });
});

test("the server raises the agency's oldest format when an order needs it, and phones hear of it", async () => {
  const oldestFormat = async (version, id) => {
    await dana.create('medOrders', { id, clientId: 'eleanor', versions: [version] });
    await world.time.pass(MINUTE);

    return selectAccount(dana.state()).agency.oldestFormat;
  };

  expect(await oldestFormat(FIRST_VERSION, 'plain')).toBeUndefined();
  expect(await oldestFormat(BY_FAMILY, 'shared')).toBe(2);
  expect(await oldestFormat(FIRST_VERSION, 'another')).toBe(2);
});

test.for([
  [
    'names no format',
    ({ userId, phoneTime, items }) => ({ userId, sentAt: phoneTime, items: items.map((one) => omit(one, 'format')) }),
  ],
  ['was updated before it sent them', (data) => ({ ...data, items: data.items.map((one) => ({ ...one, format: 1 })) })],
])('all records of a phone that is too old are stored, and its doses flagged, if it %s', async ([, asFormat1]) => {
  const maria = await world.phoneOf('maria');
  const record = (entity, clientId) => maria.create(entity, world.sample(entity, clientId));

  relayPushes(maria, (data, send) => send(asFormat1(data)));
  await record('medAdmins', 'walter');
  await world.time.pass(MINUTE);
  await add('medOrders', { id: 'shared', versions: [BY_FAMILY] });

  const charted = [await record('medAdmins', 'eleanor'), await record('omissions', 'walter')];

  await record('visits', 'eleanor');
  await world.time.pass(MINUTE);

  const flagged = (await world.all('alerts')).filter(({ flags }) => flags.includes('outdatedApp'));

  expect(flagged.map(({ recordId }) => recordId).sort()).toEqual(charted.map(({ id }) => id).sort());
  expect(await world.all('visits')).toHaveLength(1);
  expect(maria.unsent()).toEqual([]);
});
