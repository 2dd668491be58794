import pickBy from 'lodash/pickBy.js';
import uniq from 'lodash/uniq.js';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { codedError } from '#src/errors/coded-error.js';
import { FORMAT_KEY } from '#src/storage/formats.js';
import { openWorkspace } from '#src/store/workspace.js';
import { isItemKey } from '#src/sync/outbox.js';
import { createSessionPhone } from '#tests/sync/rig/session-phone.js';
import { createWorld } from '#tests/sync/rig/world.js';

// The real workspace runs. The spy only lets a test call the handlers that the session gave it.
vi.mock('#src/store/workspace.js', { spy: true });

let world, phone, maria, james;

const settle = () => world.time.pass(MINUTE);
const state = () => phone.session.getState();
const ownedBy = (user, all) => pickBy(all, (value, name) => name.endsWith(user.id) && Object.keys(value).length > 0);
const databasesOf = (user) => structuredClone(ownedBy(user, phone.disk.contents.databases));
const keyNameOf = (user) => Object.keys(ownedBy(user, phone.disk.contents.secrets))[0];
const journalOf = (user) => phone.disk.contents.databases[`journal-${user.id}`] ?? {};
const unsentOf = (user) => Object.keys(journalOf(user)).filter(isItemKey);
const takeCrashCodes = () => uniq(phone.crashes.splice(0).map(({ code }) => code));

async function restart() {
  phone.kill();
  await phone.open();
  await settle();
}

// Maria is signed in on a phone with no signal, and has recorded a dose that the server does not have.
async function startWithUnsentDose() {
  world = await createWorld();
  phone = createSessionPhone(world);
  ({ maria, james } = world.staff);
  await phone.signIn('maria');
  phone.set({ airplane: true });
  await phone.create('medAdmins', world.sample('medAdmins', 'eleanor'));
  await settle();
}

function expectWiped(farewell) {
  expect(state()).toMatchObject({ profile: null, farewell });
  expect(phone.screen()).toBe('sign-in');
  expect(databasesOf(maria)).toEqual({});
  expect(phone.disk.contents.secrets).toEqual({});
}

async function expectDoseArrives() {
  phone.set({ airplane: false });
  await settle();
  expect(await world.all('medAdmins')).toMatchObject([{ userId: maria.id }]);
}

beforeEach(startWithUnsentDose);

afterEach(() => expect(phone.crashes).toEqual([]));

describe('a sign-out', () => {
  test('erases her records, key, PIN, tokens and reminders', async () => {
    const signOut = vi.spyOn(phone.services.backend.auth, 'signOut');
    const onUnsent = vi.fn();

    await phone.services.reminders.schedule({ id: 'dose', at: phone.now() + HOUR });
    phone.session.onUnsentChange(onUnsent);
    expect(Object.keys(databasesOf(maria))).toHaveLength(2);
    phone.session.signOut();
    await settle();

    expectWiped('signed-out');
    expect(signOut).toHaveBeenCalledOnce();
    expect(await phone.services.reminders.list()).toEqual([]);
    expect(onUnsent).toHaveBeenLastCalledWith({ waiting: 0, refused: 0 });
  });

  test('refuses a save that comes after it', async () => {
    const store = phone.session.store();

    phone.session.signOut();
    await settle();

    const saving = store.dispatch((dispatch, getState, { drafts }) => drafts.put('note/eleanor', { typed: {} }));

    await expect(phone.finish(saving)).rejects.toMatchObject({ code: 'wiped' });
    expectWiped('signed-out');
  });

  test('is finished by the next start, whichever of its writes the app was killed after', async () => {
    let kills = 0;

    for (;;) {
      Object.assign(phone.faults, { writesUntilKill: kills + 1, lastWriteLands: true });
      phone.session.signOut();
      await settle();
      if (phone.faults.writesUntilKill !== null) break;

      kills += 1;
      await restart();
      expect([phone.screen(), databasesOf(maria), phone.disk.contents.secrets]).toEqual(['sign-in', {}, {}]);
      await startWithUnsentDose();
    }

    // The mark on the profile, the two databases, the key and the profile itself.
    expect(kills).toBeGreaterThanOrEqual(5);
  });

  test('that fails offers a retry, which finishes it', async () => {
    vi.spyOn(phone.services.secrets, 'remove').mockRejectedValueOnce(codedError('locked', 'The Keychain is locked'));
    phone.session.signOut();
    await settle();
    expect([phone.screen(), takeCrashCodes()]).toEqual(['key-unreadable', ['locked']]);

    await phone.finish(phone.session.retry());
    expectWiped('signed-out');
  });

  test('that fails is finished when someone else signs in', async () => {
    vi.spyOn(phone.services.secrets, 'remove').mockRejectedValueOnce(codedError('locked', 'The Keychain is locked'));
    phone.session.signOut();
    await settle();
    expect(takeCrashCodes()).toEqual(['locked']);

    await phone.signIn('james');
    expect([state().profile.userId, keyNameOf(maria), databasesOf(maria)]).toEqual([james.id, undefined, {}]);
  });
});

describe('a deactivated worker', () => {
  const deactivate = () => world.changeMember(maria, { active: false });

  test('with nothing unsent is wiped at once', async () => {
    await expectDoseArrives();
    await deactivate();
    await settle();

    expectWiped('deactivated');
  });

  test('keeps her unsent work until the server has it, also over a restart', async () => {
    const { connection } = phone;

    phone.connection = (now) => ({ ...connection(now), call: () => Promise.reject(codedError('unreachable')) });
    await deactivate();
    phone.set({ airplane: false });
    await world.time.pass(HOUR);
    await restart();
    expect(phone.screen()).toBe('send-last-work');
    expect(unsentOf(maria)).toHaveLength(1);

    phone.connection = connection;
    await world.time.pass(HOUR);
    expect(await world.all('conflicts')).toMatchObject([{ entity: 'medAdmins' }]);
    expectWiped('deactivated');
  });

  test('who gives up her unsent work is told that something was lost', async () => {
    phone.session.leaveDeactivated();
    await settle();

    expectWiped('deactivated-with-loss');
  });
});

describe('when someone else signs in', () => {
  test("neither that nor his sign-out touches the last person's records", async () => {
    const before = databasesOf(maria);

    await phone.signIn('james');
    expect(state()).toMatchObject({ profile: { userId: james.id }, sealedWork: true });
    expect(phone.status().pendingCount).toBe(0);
    phone.set({ airplane: false });
    await settle();
    phone.session.signOut();
    await settle();

    expect([databasesOf(james), databasesOf(maria)]).toEqual([{}, before]);
    expect(await world.all('medAdmins')).toEqual([]);
    await phone.signIn('maria');
    await expectDoseArrives();
  });

  test.for(['onDeactivated', 'onSignInNeeded'])('a late %s from the last workspace is ignored', async (name) => {
    const handlers = openWorkspace.mock.lastCall.at(-1);

    await phone.signIn('james');
    handlers[name]();
    await settle();

    expect([phone.screen(), state().profile.userId]).toEqual(['app', james.id]);
    expect(unsentOf(maria)).toHaveLength(1);
  });

  test('a wipe that was waiting behind his sign-in is dropped', async () => {
    const { auth } = phone.services.backend;
    const { signIn } = auth;

    vi.spyOn(auth, 'signIn').mockImplementation(() => {
      phone.session.signOut();

      return signIn();
    });
    await phone.signIn('james');

    expect([phone.screen(), state().profile.userId]).toEqual(['app', james.id]);
    expect(unsentOf(maria)).toHaveLength(1);
  });
});

describe('a sign-in that does not succeed leaves the last person signed in, with her work', () => {
  const never = () => new Promise(() => {});
  const failing = (code) => () => Promise.reject(codedError(code));

  test.for([
    ['the server is unreachable', ({ backend }) => [backend, 'call'], failing('unreachable'), 'unreachable'],
    ['the server is silent', ({ backend }) => [backend, 'call'], never, 'timeout'],
    ['he backs out', ({ browserSignIn }) => [browserSignIn, 'authorize'], async () => null, null],
    ['Firebase refuses the token', ({ backend }) => [backend.auth, 'signIn'], failing('denied'), 'failed'],
    ['Firebase is silent', ({ backend }) => [backend.auth, 'signIn'], never, 'timeout'],
  ])('when %s', async ([, stepOf, outcome, problem]) => {
    vi.spyOn(...stepOf(phone.services)).mockImplementationOnce(outcome);
    await phone.chooseUser('james');

    expect(await phone.finish(phone.session.signIn('RIVER'))).toBe(problem);
    expect(state()).toMatchObject({ profile: { userId: maria.id }, vault: 'open' });
    expect(databasesOf(james)).toEqual({});
    await expectDoseArrives();
  });

  test('and tells Firebase to drop an answer that comes after the deadline', async () => {
    const signIn = vi.spyOn(phone.services.backend.auth, 'signIn').mockImplementationOnce(never);

    await phone.chooseUser('james');
    phone.session.signIn('RIVER');
    await world.time.pass(1000);

    const [, isWanted] = signIn.mock.lastCall;

    expect([isWanted(), state().vault]).toEqual([true, 'closed']);
    await settle();
    expect([isWanted(), state().vault]).toEqual([false, 'open']);
  });
});

test('a refused token asks for a new sign-in and keeps her work, also over a restart', async () => {
  const { connection } = phone;

  phone.connection = (now) => ({ ...connection(now), auth: { ready: () => Promise.reject(codedError('signed-out')) } });
  phone.set({ airplane: false });
  await settle();
  await restart();
  expect([phone.screen(), phone.session.needsSignIn()]).toEqual(['sign-in', true]);
  expect(unsentOf(maria)).toHaveLength(1);

  await phone.signIn('maria');
  await expectDoseArrives();
});

describe('records that do not open', () => {
  async function expectKeptAfterRestart(screen) {
    const before = databasesOf(maria);

    await restart();
    await phone.unlock();
    await phone.finish(phone.session.retry());
    expect([phone.screen(), takeCrashCodes()]).toEqual([screen, [screen]]);
    expect(databasesOf(maria)).toEqual(before);
  }

  async function loseKey() {
    delete phone.disk.contents.secrets[keyNameOf(maria)];
    await expectKeptAfterRestart('key-missing');
  }

  test('are kept while their key cannot be read, and open when she returns to the app', async () => {
    const { get } = phone.disk.secrets;
    let isLocked = true;

    phone.disk.secrets.get = (name) =>
      isLocked && name === keyNameOf(maria) ? Promise.reject(new Error()) : get(name);
    await expectKeptAfterRestart('key-unreadable');

    isLocked = false;
    phone.set({ background: true });
    phone.set({ background: false });
    await expectDoseArrives();
    expect(phone.screen()).toBe('app');
  });

  test('are kept when a newer app stored them, also through a new sign-in', async () => {
    const format = journalOf(maria)[FORMAT_KEY];

    journalOf(maria)[FORMAT_KEY] = String(Number(format) + 1);
    await expectKeptAfterRestart('format-newer');
    await phone.signIn('maria');
    expect([phone.screen(), takeCrashCodes()]).toEqual(['format-newer', ['format-newer']]);

    journalOf(maria)[FORMAT_KEY] = format;
    await restart();
    await expectDoseArrives();
  });

  test('get no new key when theirs is gone, and erasing them signs her out', async () => {
    await loseKey();
    expect(keyNameOf(maria)).toBeUndefined();

    await phone.session.eraseUnreadable();
    await settle();
    expectWiped('signed-out');
  });

  test('outlast a new sign-in when their key is gone, and erasing them then leaves her signed in', async () => {
    await loseKey();
    await phone.signIn('maria');
    expect([phone.screen(), takeCrashCodes()]).toEqual(['key-missing', ['key-missing']]);
    expect(unsentOf(maria)).toHaveLength(1);

    await phone.finish(phone.session.eraseUnreadable());
    expect([phone.screen(), state().profile.userId, unsentOf(maria)]).toEqual(['app', maria.id, []]);
  });
});
