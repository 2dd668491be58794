import { expect, test } from 'vitest';

import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { commit } from '#functions/records/commit.js';
import { FIRST_VERSION } from '#tests/support/defaults.js';

import { createWorld } from './rig/world.js';

async function eleanor() {
  const world = await createWorld();
  const change = (entity, id, changes, updatedAt) =>
    world.transact(async (unit) =>
      commit(unit, { entity, before: await unit.get(entity, id), changes, updatedAt, actor: world.staff.dana }),
    );
  const add = async (entity, fields, ago) => (await world.add([[entity, { clientId: 'eleanor', ...fields }]], ago))[0];

  return {
    world,
    change,
    add,
    setAllergies: (allergies, at) => change('clients', 'eleanor', { allergies }, at),
    order: (fields) =>
      add('medOrders', { versions: [{ ...FIRST_VERSION, prn: true, times: [], ...fields }] }, 20 * HOUR),
    give: ({ id, versions: [{ drugName, dose }] }, ago = 0) =>
      add(
        'medAdmins',
        { orderId: id, drugName, status: 'given', doseGiven: dose, givenAt: world.time.now() - ago },
        ago,
      ),
    openAlerts: async () =>
      Object.fromEntries(
        (await world.all('alerts'))
          .filter(({ status }) => status === 'open')
          .map((item) => [item.recordId, item.flags]),
      ),
  };
}

test('an allergy added offline flags the running order and the doses recorded since, and nothing older', async () => {
  const { world, order, give, setAllergies, openAlerts } = await eleanor();
  const bactrim = await order({ drugName: 'Bactrim DS' });

  await order({ drugName: 'Sulfadiazine', endDate: '2020-02-01' });
  await order({ drugName: 'Ferrous sulfate' });
  await give(bactrim, 9 * HOUR);

  const since = await give(bactrim, HOUR);

  await setAllergies(['Sulfa'], world.time.now() - 2 * HOUR);
  expect(await openAlerts()).toEqual({ [bactrim.id]: ['allergyMatch'], [since.id]: ['givenDespiteAllergy'] });
});

test('an imported order is checked before it is set up', async () => {
  const { add, setAllergies, openAlerts } = await eleanor();

  await setAllergies(['Penicillin V']);
  await add('medOrders', { versions: [], source: { drugName: 'Ampicillin 500 MG Oral Capsule', status: 'stopped' } });

  const draft = await add('medOrders', { versions: [], source: { drugName: 'Amoxicillin 250 MG Oral Capsule' } });

  expect(await openAlerts()).toEqual({ [draft.id]: ['allergyMatch'] });
});

test('a supervisor’s reason lets doses be given unflagged', async () => {
  const { world, change, order, give, setAllergies } = await eleanor();
  const bactrim = await order({ drugName: 'Bactrim' });
  const reason = {
    allergy: 'Sulfa',
    drugName: 'Bactrim',
    reason: 'Dr. Rao agrees',
    authorName: 'dana',
    at: world.time.now(),
  };

  await setAllergies(['Sulfa']);
  expect((await change('medOrders', bactrim.id, { allergyReasons: [reason] })).flags).toEqual([]);
  await world.time.pass(MINUTE);
  expect((await give(bactrim)).flags).toBeUndefined();
});

test('a second allergy opens an order’s item again after the first was acknowledged', async () => {
  const { world, order, setAllergies, openAlerts } = await eleanor();
  const { id } = await order({ drugName: 'Percocet' });

  await setAllergies(['Tylenol']);
  await world.transact(async (unit) =>
    unit.put('alerts', { ...(await unit.get('alerts', `medOrders_${id}`)), status: 'closed' }),
  );
  await setAllergies(['Tylenol', 'Latex']);
  expect(await openAlerts()).toEqual({});
  await setAllergies(['Tylenol', 'Latex', 'Opioids']);
  expect(await openAlerts()).toEqual({ [id]: ['allergyMatch'] });
});

test('the server counts a combination toward its ingredient’s maximum', async () => {
  const { order, give } = await eleanor();
  const tylenol = await order({ drugName: 'Tylenol', dose: 1000, maxPerDay: 3000 });
  const norco = await order({ drugName: 'Norco', strength: '5-325', dose: 1, unit: 'tablet' });

  for (const hours of [18, 12, 6]) expect((await give(tylenol, hours * HOUR)).flags).toBeUndefined();
  expect((await give(norco)).flags).toEqual(['overMaximum']);
});
