import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { DAY, MINUTE } from '#domain/calendar/days.js';
import { bearsOnDose } from '#src/medications/sealed-doses.js';
import { keepDraft } from '#src/store/drafts.js';
import { keepPreference } from '#src/store/preferences.js';

import { createSessionPhone } from './rig/session-phone.js';
import { createWorld } from './rig/world.js';

let world, phone;

const record = (entity, fields) => phone.create(entity, { ...world.sample(entity, 'eleanor'), ...fields });
const setActive = (active) => world.changeMember(world.staff.maria, { active });
const losses = () => phone.session.selectLosses(phone.session.store().getState());
const journal = () => phone.disk.contents.databases[`journal-${world.staff.maria.id}`] ?? {};

async function restart() {
  phone.kill();
  await phone.open();
  await world.time.pass(MINUTE);
}

async function reconnect() {
  phone.set({ airplane: false });
  await world.time.pass(MINUTE);
}

// The server refuses a malformed item from anyone, so a deactivated worker cannot send it either.
async function leaveRefusedTrial() {
  const item = { opId: 'malformed', op: 'create', entity: 'goalTrials', record: { id: 'trial' } };

  await phone.finish(phone.session.store().dispatch((dispatch, getState, { outbox }) => outbox.append(item)));
  await phone.finish(phone.session.sendAll());
  expect(phone.status().refusedCount).toBe(1);
}

async function leaveUnreadableDose() {
  phone.set({ airplane: true });
  await record('medAdmins');
  journal()['item/1'] = 'damaged';
  await restart();
  await reconnect();
}

beforeEach(async () => {
  world = await createWorld();
  phone = createSessionPhone(world);
  await phone.signIn('maria');
});

afterEach(() => expect(phone.crashes).toEqual([]));

describe('a deactivated worker', () => {
  test('sends an item that was refused earlier, and is then let go', async () => {
    await record('goalTrials', { goalId: 'no-such-goal' });
    await world.time.pass(MINUTE);
    expect(phone.status().refusedCount).toBe(1);
    await setActive(false);
    await world.time.pass(MINUTE);

    expect(await world.all('conflicts')).toMatchObject([{ entity: 'goalTrials' }]);
    expect(phone.session.getState()).toMatchObject({ profile: null, farewell: 'deactivated' });
  });

  test.for([
    ['a refused item', leaveRefusedTrial, 'fields:entity.goalTrials'],
    ['an unreadable item', leaveUnreadableDose, 'settings:signOut.unreadable'],
  ])('with %s sends the rest, is shown what is left, and can finish', async ([, leaveItem, labelKey]) => {
    await leaveItem();
    phone.set({ airplane: true });
    await record('incidents');
    await setActive(false);
    await reconnect();

    expect(phone.screen()).toBe('send-last-work');
    expect(await world.all('conflicts')).toContainEqual(expect.objectContaining({ entity: 'incidents' }));
    expect(losses()).toEqual([{ labelKey, count: 1 }]);

    phone.session.leaveDeactivated();
    await world.time.pass(MINUTE);
    expect(phone.session.getState()).toMatchObject({ profile: null, farewell: 'deactivated-with-loss' });
    expect([journal(), phone.disk.contents.secrets]).toEqual([{}, {}]);
  });

  test('is not told that her agency has everything when an unfinished form was erased', async () => {
    await phone.finish(phone.session.store().dispatch(keepDraft('incident/eleanor', { typed: { injury: true } })));
    await setActive(false);
    await world.time.pass(MINUTE);

    expect(phone.session.getState()).toMatchObject({ profile: null, farewell: 'deactivated-with-loss' });
  });

  test('is back in the app once she is reactivated, with her refused item, also after a restart', async () => {
    await leaveRefusedTrial();
    await setActive(false);
    await world.time.pass(MINUTE);
    expect(phone.screen()).toBe('send-last-work');

    await setActive(true);
    await world.time.pass(6 * MINUTE);
    expect(phone.screen()).toBe('app');
    expect(phone.status().refusedCount).toBe(1);
    await restart();
    expect(phone.screen()).toBe('unlock');
  });

  test('is not let go if she was reactivated before her last work went out', async () => {
    const { connection } = phone;

    phone.connection = (now) => ({ ...connection(now), call: () => Promise.reject({ code: 'unreachable' }) });
    await record('medAdmins');
    await setActive(false);
    await world.time.pass(MINUTE);
    expect(phone.screen()).toBe('send-last-work');

    phone.set({ airplane: true });
    phone.connection = connection;
    await setActive(true);
    await reconnect();
    expect(phone.screen()).toBe('app');
    expect(await world.all('medAdmins')).toHaveLength(1);
  });
});

describe('on a shared phone', () => {
  const sealedWork = () => phone.session.getState().sealedWork;

  test('the next worker is told of sealed unsent work, until its author has sent it', async () => {
    phone.set({ silentNetwork: true });
    await record('medAdmins');
    expect(sealedWork()).toBe(false);

    await phone.signIn('james');
    expect(sealedWork()).toBe(true);
    phone.set({ silentNetwork: false });
    await restart();
    expect(sealedWork()).toBe(true);
    expect(await world.all('medAdmins')).toEqual([]);

    await phone.signIn('maria');
    expect(sealedWork()).toBe(false);
    await phone.signIn('james');
    expect(sealedWork()).toBe(false);
    expect(await world.all('medAdmins')).toMatchObject([{ userId: world.staff.maria.id }]);
  });

  test('sealed work bears on doses for two days from each time that its author left', async () => {
    const warnsOfDoseNow = () => bearsOnDose(phone.session.getState().sealedAt, world.time.now());

    phone.set({ silentNetwork: true });
    await record('medAdmins');
    await phone.signIn('james');
    await world.time.pass(DAY);
    expect(warnsOfDoseNow()).toBe(true);

    await world.time.pass(DAY);
    await restart();
    expect([sealedWork(), warnsOfDoseNow()]).toEqual([true, false]);

    await phone.signIn('maria');
    await phone.signIn('james');
    expect(warnsOfDoseNow()).toBe(true);
  });
});

describe('before a sign-out', () => {
  test.for([
    [{}, true],
    [{ airplane: true }, false],
    [{ silentNetwork: true }, false],
  ])('with the network %o, the server counts as reached: %s', async ([network, reached]) => {
    phone.set(network);

    expect(await phone.finish(phone.session.sendAll())).toBe(reached);
  });

  test('a failed punch counts once, and not as an unfinished form', async () => {
    const { dispatch } = phone.session.store();
    const punch = { side: 'in', at: world.time.now(), service: { clientId: 'eleanor' } };

    await phone.finish(dispatch(keepDraft('punch', { ...punch, failure: 'noFix' })));
    await phone.finish(dispatch(keepDraft('missedPunches', [punch])));

    expect(losses()).toEqual([{ labelKey: 'settings:signOut.punch', count: 1 }]);
  });

  test('a draft counts as a loss, and a preference does not', async () => {
    const { dispatch } = phone.session.store();

    await phone.finish(dispatch(keepPreference('roundWidenedFor', 'visit')));
    expect(losses()).toEqual([]);
    await phone.finish(dispatch(keepDraft('note/eleanor', { typed: { text: 'Walked to' } })));
    expect(losses()).toEqual([{ labelKey: 'settings:signOut.draft', count: 1 }]);
  });
});
