import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { DAY, MINUTE } from '#domain/calendar/days.js';
import { entityOfEvent, EVENT_TYPES, newestEvents } from '#domain/events/events.js';
import { mayRead } from '#domain/records/access.js';
import { decisionsFor, isUrgentItem } from '#domain/review/review.js';
import { decideReview } from '#functions/review/decide-review.js';
import { changeEvent, reportEvent } from '#src/events/event-thunks.js';

import { createWorld } from './rig/world.js';

const WORDS = 'She says that James pushed her';
const SECRET = new RegExp(`${WORDS}|abuse`, 'i');

let world, maria, james;

const settle = () => world.time.pass(MINUTE);
const open = async (collection) => (await world.all(collection)).filter(({ status }) => status === 'open');
const stored = (event) => world.get(entityOfEvent(event), event.id);
const report = (fields) => maria.dispatch(reportEvent({ clientId: 'eleanor', at: world.time.now(), ...fields }));
const told = (party) => ({ party, name: null, at: world.time.now() });
const asAbuse = (event) => changeEvent(event, { eventType: 'abuse', at: event.at, whatHappened: event.whatHappened });

async function sent(saving) {
  const event = await saving;

  await settle();

  return stored(event);
}

async function decide(collection, { id, updatedAt: seenAt }, decision) {
  const request = { collection, id, decision, reason: 'Nurse visited', seenAt };

  await world.transact((unit) => decideReview(unit, world.staff.dana, request));
  await settle();
}

const close = async () => decide('alerts', (await open('alerts'))[0], 'acknowledge');

// All that James's phone holds, and all that he could ask the server for.
async function knownToJames() {
  const user = await world.get('users', james.userId);
  const readable = Object.entries(await world.everything()).map(([entity, records]) =>
    records.filter((record) => mayRead(user, entity, record)),
  );

  return JSON.stringify([Object.values(await james.stored()), readable]);
}

// Maria's next push then needs approval.
async function deactivateWhileOffline(work) {
  maria.set({ airplane: true });
  await work();
  await world.changeMember(world.staff.maria, { active: false });
  maria.set({ airplane: false });
  await settle();
}

beforeEach(async () => {
  world = await createWorld();
  [maria, james] = [await world.phoneOf('maria'), await world.phoneOf('james')];
});

afterEach(() => expect([...maria.crashes, ...james.crashes, ...world.server.failures]).toEqual([]));

describe('a serious event', () => {
  test('of any type needs only its time, and is closed only with a note', async () => {
    for (const eventType of EVENT_TYPES) await report({ eventType });
    await settle();

    const items = await open('alerts');

    expect(items.filter(isUrgentItem)).toHaveLength(8);
    for (const item of items) expect(decisionsFor(item)).toEqual([{ name: 'acknowledge', needsReason: true }]);
  });

  test('shows its closing note to a colleague, and stays closed when more people are told', async () => {
    const fall = await sent(report({ eventType: 'fall' }));

    await close();
    await sent(maria.dispatch(changeEvent(await stored(fall), { told: [told('guardianOrFamily')] })));

    expect(await open('alerts')).toEqual([]);
    expect(await james.read('seriousEvents')).toMatchObject([
      { closedAt: expect.any(Number), closings: [{ authorName: 'dana', note: 'Nurse visited' }], told: [{}] },
    ]);
  });

  test.for([{ whatHappened: 'She hit her head' }, { voided: true, voidReason: 'Wrong client' }])(
    'that was closed while its author, offline, saved %o returns to Review',
    async (changes) => {
      const fall = await sent(report({ eventType: 'fall' }));

      maria.set({ airplane: true });
      await maria.dispatch(changeEvent(fall, changes));
      await close();
      maria.set({ airplane: false });
      await settle();

      expect(await stored(fall)).toMatchObject({ ...changes, closedAt: null });
      await close();
      expect((await stored(fall)).closings).toHaveLength(2);
    },
  );

  test('keeps the calls that a worker and a supervisor add at once', async () => {
    const fall = await sent(report({ eventType: 'fall', told: [told('emergencyServices')] }));
    const dana = await world.phoneOf('dana');
    const adding = (party) => changeEvent(fall, { told: [...fall.told, told(party)] }, { reason: 'Called' });

    await Promise.all([maria.dispatch(adding('onCall')), dana.dispatch(adding('caseManager'))]);
    await settle();

    expect((await stored(fall)).told.map(({ party }) => party).sort()).toEqual([
      'caseManager',
      'emergencyServices',
      'onCall',
    ]);
  });

  test('that needs approval is urgent, warns colleagues, and is still to be closed once accepted', async () => {
    await deactivateWhileOffline(() => report({ eventType: 'fall' }));

    const [waiting] = await open('conflicts');

    expect(isUrgentItem(waiting)).toBe(true);
    expect((await world.get('clients', 'eleanor')).waitingReports).toMatchObject([
      { kind: 'eventWaiting', what: 'fall' },
    ]);
    await decide('conflicts', waiting, 'apply');
    expect(await open('alerts')).toMatchObject([{ flags: ['seriousEvent'] }]);
  });
});

describe('a report of abuse', () => {
  test('leaves no trace that a colleague can read, from its saving to its closing', async () => {
    const before = await knownToJames();
    const abuse = await sent(report({ eventType: 'abuse' }));

    await sent(maria.dispatch(changeEvent(abuse, { whatHappened: WORDS })));
    await close();

    expect(await knownToJames()).toBe(before);
    expect(await maria.read('abuseReports')).toMatchObject([{ whatHappened: WORDS, closedAt: expect.any(Number) }]);
  });

  test('that needs approval is urgent, and warns no colleague', async () => {
    const before = await knownToJames();

    await deactivateWhileOffline(() => report({ eventType: 'abuse', whatHappened: WORDS, injury: true }));

    expect(await open('conflicts')).toMatchObject([{ flags: ['suspectedAbuse'] }]);
    expect(await knownToJames()).toBe(before);
  });

  test('leaves the phone of a supervisor who is demoted', async () => {
    await sent(report({ eventType: 'abuse', whatHappened: WORDS }));

    const dana = await world.phoneOf('dana');

    expect(await dana.read('abuseReports')).toHaveLength(1);
    await world.changeMember(world.staff.dana, { role: 'caregiver', programIds: ['north'] });
    await world.time.pass(10 * MINUTE);
    expect(JSON.stringify(await dana.stored())).not.toContain(WORDS);
  });

  test("that was first saved as an injury leaves a colleague's phone, and keeps the injury's history", async () => {
    const first = await sent(report({ eventType: 'injury', whatHappened: `${WORDS} down` }));
    const injury = await sent(maria.dispatch(changeEvent(first, { whatHappened: WORDS, at: first.at - 8 * DAY })));

    expect(await knownToJames()).toMatch(SECRET);

    const abuse = await sent(maria.dispatch(asAbuse(injury)));

    expect(await knownToJames()).not.toMatch(SECRET);
    expect(JSON.stringify(await stored(injury))).not.toContain('maria');
    expect(await james.read('seriousEvents')).toEqual([]);
    expect(abuse.history).toMatchObject([
      { before: { whatHappened: `${WORDS} down` } },
      { before: { eventType: 'injury' } },
    ]);
    expect(await open('alerts')).toMatchObject([{ flags: ['suspectedAbuse'] }]);
  });

  test('that replaces an unsent event is listed once, and that event never reaches a colleague', async () => {
    maria.set({ airplane: true });
    await maria.dispatch(asAbuse(await report({ eventType: 'injury', whatHappened: WORDS })));

    expect(newestEvents(await maria.read('seriousEvents'), await maria.read('abuseReports'))).toMatchObject([
      { eventType: 'abuse' },
    ]);
    maria.set({ airplane: false });
    await settle();
    expect(await knownToJames()).not.toMatch(SECRET);
    expect(await maria.read('seriousEvents')).toEqual([]);
    expect(await open('alerts')).toMatchObject([{ flags: ['suspectedAbuse'] }]);
  });

  test.for([
    ['abuseReports', 'seriousEvents'],
    ['seriousEvents', 'abuseReports'],
  ])('hides the event that it replaces if a supervisor accepts %s and then %s', async (order) => {
    await deactivateWhileOffline(async () =>
      maria.dispatch(asAbuse(await report({ eventType: 'injury', whatHappened: WORDS }))),
    );
    for (const accepted of order)
      await decide(
        'conflicts',
        (await open('conflicts')).find(({ entity }) => entity === accepted),
        'apply',
      );

    expect(await knownToJames()).not.toMatch(SECRET);
    expect(await open('alerts')).toMatchObject([{ flags: ['suspectedAbuse'] }]);
  });

  test("can replace a worker's event if a supervisor makes it, and a late edit brings no words back", async () => {
    const injury = await sent(report({ eventType: 'injury', whatHappened: WORDS }));
    const dana = await world.phoneOf('dana');

    expect(await sent(james.dispatch(asAbuse(injury)))).toBeFalsy();
    maria.set({ airplane: true });
    await maria.dispatch(changeEvent(injury, { actionTaken: WORDS }));
    expect(await sent(dana.dispatch(asAbuse(injury)))).toMatchObject({ firstReportedBy: 'maria' });
    maria.set({ airplane: false });
    await settle();

    expect(JSON.stringify(await stored(injury))).not.toMatch(SECRET);
    expect(await maria.read('decisions')).toMatchObject([{ kind: 'removed' }]);
    expect(JSON.stringify(await maria.read('decisions'))).not.toMatch(SECRET);
  });

  test('that was really a fall becomes one that says nothing of abuse, and stays in Review', async () => {
    const abuse = await sent(report({ eventType: 'abuse', whatHappened: WORDS }));
    const fields = { eventType: 'fall', at: abuse.at, whatHappened: 'She slipped' };

    await sent(maria.dispatch(changeEvent(abuse, fields, { voidReason: 'A fall' })));

    expect(await james.read('seriousEvents')).toMatchObject([fields]);
    expect(await knownToJames()).not.toMatch(SECRET);
    expect(await stored(abuse)).toMatchObject({ voided: true, whatHappened: WORDS });
    expect((await open('alerts')).flatMap(({ flags }) => flags).sort()).toEqual(['seriousEvent', 'suspectedAbuse']);
  });
});

test('a behavior is urgent at intensity 5, and not at 4', async () => {
  for (const intensity of [4, 5])
    await maria.create('incidents', { ...world.sample('incidents', 'eleanor'), intensity });
  await settle();

  expect((await open('alerts')).filter(isUrgentItem)).toMatchObject([
    { flags: ['severeBehavior'], record: { intensity: 5 } },
  ]);
});
