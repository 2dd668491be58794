import { expect, test } from 'vitest';

import { eveningAgency } from '#tests/support/medications.js';
import { auth } from '#tests/support/servers.js';
import { homeCare, phoneOf } from '#tests/support/visits.js';

const STAY_LOCKED = { unlock: false };

async function withUnsentVisit() {
  const { agency, maria } = await homeCare();
  const phone = await phoneOf(maria);

  await phone.control('Clock in').waitFor();
  await phone.set({ airplane: true });
  await phone.tap('Clock in');
  await phone.sees('1 record waiting to send');

  return { agency, maria, phone };
}

// The names of all that the phone holds for this person.
const keptFor = (phone, { id }) =>
  phone.page.evaluate(async (userId) => {
    const { secrets, storage } = window.phone.services;
    const names = [`records-key-${userId}`, 'firebase-user', 'session-profile'];
    const kept = await Promise.all([
      ...names.map(async (name) => ((await secrets.get(name)) ? [name] : [])),
      ...['journal', 'records'].map((name) => storage.open(`${name}-${userId}`).getAllKeys()),
    ]);

    return kept.flat();
  }, id);

test('a refused token asks for sign-in only once online, and the unsent visit goes out afterwards', async () => {
  const { agency, maria, phone } = await withUnsentVisit();

  await auth.updateUser(maria.id, { disabled: true });
  await phone.restart();
  await phone.sees('1 record waiting to send');
  await phone.set({ airplane: false });
  await phone.sees('Please sign in again');
  await phone.check('sign-in-forced');
  expect(await agency.all('visits')).toEqual([]);

  await auth.updateUser(maria.id, { disabled: false });
  await phone.logIn(maria.login);
  await phone.sees('Nothing waiting to send');
  expect(await agency.all('visits')).toMatchObject([{ userId: maria.id }]);
});

test('on a shared phone, unsent work stays sealed until its author returns', async () => {
  const { agency, maria, phone } = await withUnsentVisit();
  const omar = await agency.addMember({ name: 'Omar Haddad' });

  await auth.updateUser(maria.id, { disabled: true });
  await phone.restart(STAY_LOCKED);
  await phone.tap('Forgot it, or not you?');
  await phone.sees('stays sealed on this phone until Maria Delgado returns');
  await phone.set({ airplane: false });
  await phone.signIn(omar, { pin: '246802' });
  await phone.sees('Not clocked in');
  await phone.sees('A colleague has unsent work on this phone');
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.sees('You are signed out');
  expect([await keptFor(phone, omar), await agency.all('visits')]).toEqual([[], []]);

  await auth.updateUser(maria.id, { disabled: false });
  await phone.signIn(maria);
  await expect.poll(() => agency.all('visits')).toMatchObject([{ userId: maria.id }]);
});

test("a colleague's sealed dose is pointed out, with no details, wherever the next worker could miss it", async () => {
  const agency = await eveningAgency();
  const maria = await agency.addMember();
  const omar = await agency.addMember({ name: 'Omar Haddad' });

  await agency.add('medOrders', { drugName: 'Lisinopril', startDate: agency.day() });

  const phone = await phoneOf(maria, { now: agency.time('08:00') });

  await phone.tap('Meds', 'tab');
  await phone.tap('Lisinopril');
  await phone.set({ airplane: true });
  await phone.tap('Given');
  await phone.control('Lisinopril, 8:00 AM, Given').waitFor();
  await auth.updateUser(maria.id, { disabled: true });
  await phone.restart(STAY_LOCKED);
  await phone.tap('Forgot it, or not you?');
  await phone.set({ airplane: false });
  await phone.signIn(omar);
  await phone.seesNo('Nothing waiting to send');
  await phone.check('sealed-home');

  await phone.tap('A colleague has unsent work on this phone');
  await phone.sees('All your work is sent');
  await phone.seesNo('The server has all');
  await phone.check('sealed-unsent');
  await phone.tap('Back');
  await phone.tap('Meds', 'tab');
  await phone.tap('Lisinopril');
  await phone.sees('It may include a dose that is not shown here');
  await phone.seesNo('Maria');
  await phone.check('sealed-dose');
});

test('sign-out says what would be lost, and wipes only on confirmation', async () => {
  const { maria, phone } = await withUnsentVisit();

  await phone.set({ textScale: 1.4 });
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.sees('Visit: 1');
  await phone.check('sign-out-unsent');

  // The question is longer than the screen, and its answers must not be below it.
  const stay = await phone.control('Stay signed in').boundingBox();

  expect(stay.y + stay.height).toBeLessThan(phone.page.viewportSize().height);
  await phone.tap('Stay signed in');
  await phone.sees('1 waiting to be sent');
  await phone.tap('Sign out');
  await phone.tap('Erase it and sign out');
  await phone.sees('You are signed out');
  expect(await keptFor(phone, maria)).toEqual([]);
});

test('sign-out first sends what it can', async () => {
  const { agency, maria, phone } = await withUnsentVisit();

  // Four failed tries put the next one ten minutes away, so only signing out can send the visit.
  await phone.page.evaluate(() => {
    const { backend } = window.phone.services;
    const { call } = backend;

    backend.call = () => Promise.reject(Object.assign(new Error('Down'), { code: 'unreachable' }));
    window.endOutage = () => void Object.assign(backend, { call });
  });
  await phone.set({ airplane: false });
  await phone.tap('Settings');
  for (const wait of [5000, 30_000, 120_000]) await phone.advance(wait);
  await phone.sees('The last sync did not finish');
  await phone.page.evaluate(() => window.endOutage());
  await phone.tap('Sign out');
  await phone.sees('You are still clocked in');
  await phone.check('sign-out-clocked-in');
  await phone.tap('Sign out anyway');
  await phone.sees('You are signed out');
  expect(await agency.all('visits')).toMatchObject([{ userId: maria.id }]);
});

test('a deactivated worker sends her unsent visit for review, and then her records leave the phone', async () => {
  const { agency, maria, phone } = await withUnsentVisit();

  await agency.callAs(agency.supervisor, 'updateMember', { id: maria.id, action: 'deactivate' });
  await phone.set({ airplane: false });
  await phone.sees('Your account was deactivated');
  await phone.check('deactivated');
  expect(await agency.all('conflicts')).toMatchObject([{ entity: 'visits', userId: maria.id }]);
  expect(await keptFor(phone, maria)).toEqual([]);
});

test('a deactivated worker whose work cannot be sent is told what it is, and can finish', async () => {
  const { agency, maria, phone } = await withUnsentVisit();

  await phone.page.evaluate(
    (id) => window.phone.services.storage.open(`journal-${id}`).setMany({ 'item/1': 'damaged' }),
    maria.id,
  );
  await phone.restart();
  await phone.set({ airplane: false });
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.sees('Unreadable change: 1');
  await phone.tap('Stay signed in');

  await agency.callAs(agency.supervisor, 'updateMember', { id: maria.id, action: 'deactivate' });
  await phone.sees('Some work could not be sent');
  await phone.sees('Unreadable change: 1');
  await phone.check('send-last-work-stuck');
  await phone.tap('Erase it and finish');
  await phone.sees('with the work that could not be sent');
  expect(await keptFor(phone, maria)).toEqual([]);
});

test('a deactivated worker who must sign in again sees only her last work being sent', async () => {
  const { agency, maria, phone } = await withUnsentVisit();
  const heldPushes = [];

  await agency.callAs(agency.supervisor, 'updateMember', { id: maria.id, action: 'deactivate' });
  await auth.deleteUser(maria.id);
  await phone.restart(STAY_LOCKED);
  await phone.set({ airplane: false });
  await phone.page.route('**/pushChanges', (route) => heldPushes.push(route));
  await phone.logIn(maria.login);
  await phone.sees('Sending your last work');
  await phone.check('send-last-work');
  await phone.page.unroute('**/pushChanges');
  await Promise.allSettled(heldPushes.map((route) => route.continue()));
  await phone.sees('Your account was deactivated');
  expect(await agency.all('conflicts')).toMatchObject([{ entity: 'visits', userId: maria.id }]);
});

test('records whose key is gone are erased only on confirmation', async () => {
  const { maria, phone } = await withUnsentVisit();

  await phone.page.evaluate((id) => window.phone.services.secrets.remove(`records-key-${id}`), maria.id);
  phone.allow(/key-missing/);

  await phone.restart();
  await phone.sees('The key to your records is gone');

  const kept = await keptFor(phone, maria);

  await phone.tap('Try again');
  await phone.tap('Start afresh');
  await phone.check('key-missing');
  expect(await keptFor(phone, maria)).toEqual(kept);
  await phone.tap('Erase these records');
  await phone.sees('You are signed out');
  expect(await keptFor(phone, maria)).toEqual([]);
});

test('a wipe that is cut short is finished at the next start', async () => {
  const { maria, phone } = await withUnsentVisit();

  phone.allow(/The Keychain is busy/);
  await phone.page.evaluate(() => {
    window.phone.services.secrets.remove = () => Promise.reject(new Error('The Keychain is busy'));
  });
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.tap('Erase it and sign out');
  await phone.sees("The phone's storage did not answer");
  await phone.check('storage-trouble');
  await phone.restart(STAY_LOCKED);
  await phone.sees('You are signed out');
  expect(await keptFor(phone, maria)).toEqual([]);
});
