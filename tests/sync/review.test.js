import map from 'lodash/map.js';
import pick from 'lodash/pick.js';
import { beforeEach, expect, test } from 'vitest';

import { DAY, MINUTE } from '#domain/calendar/days.js';
import { withVersion } from '#domain/orders/order-versions.js';
import { outcomeOf } from '#domain/review/review-outcome.js';
import { clearRoutine } from '#functions/review/clear-routine.js';
import { decideReview } from '#functions/review/decide-review.js';

import { createWorld } from './rig/world.js';

let world;

beforeEach(async () => {
  world = await createWorld();
});

const settle = () => world.time.pass(MINUTE);
const openIn = async (collection) => (await world.all(collection)).filter(({ status }) => status === 'open');
const seen = ({ id, updatedAt }) => ({ id, seenAt: updatedAt });
const decide = (request) => world.transact((unit) => decideReview(unit, world.staff.owner, request));
const clear = (alerts) => world.transact((unit) => clearRoutine(unit, world.staff.dana, { alerts }));
const acknowledged = async () => (await world.all('audit')).filter(({ action }) => action === 'acknowledge');
const addInjury = () => world.add([['incidents', { ...world.sample('incidents', 'eleanor'), injury: true }]]);

async function addRoutineAlerts(count) {
  for (let days = 1; days <= count; days += 1) await world.addOld('omissions', 'eleanor', days * DAY);

  return openIn('alerts');
}

test('fifty routine items are cleared in one call, with one audit entry each however often it is sent', async () => {
  const alerts = await addRoutineAlerts(50);

  await clear(alerts.map(seen));
  await clear([...alerts, alerts[0]].map(seen));

  expect(alerts).toHaveLength(50);
  expect(await openIn('alerts')).toEqual([]);
  expect(map(await acknowledged(), 'subject.id').sort()).toEqual(map(alerts, 'recordId').sort());
  expect(await world.all('decisions')).toHaveLength(50);
});

test('an item that has changed since the supervisor saw it stays open while the rest are cleared', async () => {
  const [changed, same] = await addRoutineAlerts(2);

  expect(await clear([{ id: changed.id, seenAt: 1 }, seen(same)])).toMatchObject({
    alerts: [{ status: 'open' }, { status: 'closed' }],
  });
});

test('an urgent item is closed only alone and with a note', async () => {
  await addInjury();

  const alerts = await addRoutineAlerts(1);
  const request = {
    ...seen(alerts.find(({ entity }) => entity === 'incidents')),
    collection: 'alerts',
    decision: 'acknowledge',
  };

  await expect(clear(alerts.map(seen))).rejects.toMatchObject({ code: 'invalid-argument' });
  await expect(decide(request)).rejects.toMatchObject({ code: 'invalid-argument' });
  expect(await openIn('alerts')).toHaveLength(2);
  await decide({ ...request, reason: 'The nurse has seen her' });
  expect(await acknowledged()).toMatchObject([{ reason: 'The nurse has seen her', subject: { what: 'fall' } }]);
});

const newDose = (dose) => (order) => ({
  versions: withVersion(order, { dose }, world.time.now(), world.server.agency.timezone),
});

// Each has a record, Priya's change that will wait, Dana's later change, and what applying Priya's must leave.
const CROSSINGS = {
  clients: {
    record: () => world.get('clients', 'ruth'),
    waiting: () => ({ allergies: ['Latex'] }),
    later: () => ({ allergies: ['Peanuts'] }),
    applied: { allergies: ['Peanuts', 'Latex'] },
  },
  medOrders: {
    record: () => world.get('medOrders', 'ruth-order'),
    waiting: newDose(20),
    later: newDose(5),
    applied: { versions: [{ dose: 10 }, { dose: 5 }, { dose: 20 }] },
  },
  medAdmins: {
    record: async () => (await world.addOld('medAdmins', 'ruth', 0))[0],
    waiting: () => ({ doseGiven: 5 }),
    later: () => ({ notes: 'With water' }),
    applied: { doseGiven: 5, notes: 'With water' },
  },
};

test.for(
  Object.keys(CROSSINGS).flatMap((entity) => [
    [entity, 'apply'],
    [entity, 'keep'],
  ]),
)('on %s, "%s" leaves what Review showed', async ([entity, decision]) => {
  const { record: make, waiting, later, applied } = CROSSINGS[entity];
  const [priya, dana] = [await world.phoneOf('priya'), await world.phoneOf('dana')];
  const record = await make();
  const reason = 'Checked';

  priya.set({ airplane: true });
  await priya.edit(entity, record, waiting(record), { reason });
  await dana.edit(entity, record, later(record), { reason });
  await settle();
  await world.changeMember(world.staff.priya, { active: false });
  priya.set({ airplane: false });
  await settle();

  const [item] = await openIn('conflicts');
  const current = await world.get(entity, record.id);
  const fields = Object.keys(applied);
  const shown = pick(
    outcomeOf(item, decision, current, { now: world.time.now(), timezone: world.server.agency.timezone }),
    fields,
  );

  await decide({ ...seen(item), collection: 'conflicts', decision, reason, seenRev: current.rev });

  expect(shown).toMatchObject(decision === 'apply' ? applied : pick(current, fields));
  expect(pick(await world.get(entity, record.id), fields)).toEqual(shown);
});
