import { expect, test } from 'vitest';

import { MINUTE } from '#domain/calendar/days.js';
import { eveningAgency } from '#tests/support/medications.js';
import { homeCare, phoneOf } from '#tests/support/visits.js';

const ASKED = 'Asked to allow notifications';

// Maria is clocked in with Eleanor, who has a dose at noon. A client elsewhere has one at five.
async function onVisit(controls) {
  const agency = await eveningAgency();
  const maria = await agency.addMember();

  await agency.add('medOrders', { times: ['12:00'], startDate: agency.day() });
  await agency.add('visits', { status: 'open' }, { author: maria, at: agency.time('09:00') });
  await agency.add('clients', { firstName: 'Mei', lastName: 'Chen' });
  await agency.add('medOrders', { times: ['17:00'], startDate: agency.day() });

  const phone = await phoneOf(maria, { now: agency.time('10:00'), ...controls });
  const todays = async () => (await phone.controls()).reminders.filter(({ at }) => at < agency.time('00:00', 1));
  const remindedAt = (...times) =>
    expect.poll(async () => (await todays()).map(({ at }) => at).sort()).toEqual(times.map((at) => agency.time(at)));

  await phone.tap('Meds', 'tab');

  return { phone, todays, remindedAt };
}

// The phone still lists these reminders, but will not ring them unless they are scheduled again.
async function loseAlarms(phone) {
  await phone.set({ reminders: (await phone.controls()).reminders.map((reminder) => ({ ...reminder, lost: true })) });
}

async function changeInSettings(phone, changes) {
  await phone.set({ background: true, notice: null, ...changes });
  await phone.set({ background: false });
}

test('reminders follow what she allows in Settings, without a restart or a second question', async () => {
  const { phone, todays, remindedAt } = await onVisit({ notifications: false, exactAlarms: false });
  const notice = async () => (await phone.controls()).notice;

  await phone.sees('Reminders are off');
  await phone.check('reminders-off');
  expect(await notice()).toBe(ASKED);
  await changeInSettings(phone, {});
  await phone.settle();
  expect(await notice()).toBeNull();

  await phone.tap('Open phone settings');
  await expect.poll(notice).toBe('Opened the notification settings');
  await changeInSettings(phone, { notifications: true });
  await remindedAt('12:00');
  await phone.sees('Reminders can come late');
  await phone.check('reminders-late');

  await phone.tap('Open phone settings');
  await expect.poll(notice).toBe('Opened the alarm settings');
  await loseAlarms(phone);
  await changeInSettings(phone, { exactAlarms: true });
  await phone.seesNo('Reminders can come late');
  await expect.poll(async () => (await todays()).map(({ lost }) => lost)).toEqual([undefined]);
});

test('Home gets ready unseen behind the lock screen, and asks about notifications only once unlocked', async () => {
  const { phone } = await onVisit({ notifications: false });
  const body = phone.page.locator('body');

  await expect.poll(phone.controls).toMatchObject({ notice: ASKED });
  await phone.set({ notice: null });
  await phone.restart({ unlock: false });
  await expect.poll(() => body.textContent()).toContain('Clock out');
  await phone.settle();
  expect(await body.innerText()).not.toContain('Vance');
  expect(await body.ariaSnapshot()).not.toContain('Vance');
  expect(await phone.controls()).toMatchObject({ notice: null });
  await phone.check('unlock-over-home');

  await phone.unlock();
  await phone.sees('Eleanor Vance');
  await expect.poll(phone.controls).toMatchObject({ notice: ASKED });
  await phone.check('home-after-unlock');
});

test('a restart keeps "All my clients", and schedules its reminders again', async () => {
  const { phone, todays, remindedAt } = await onVisit();

  await phone.tap('All my clients');
  await remindedAt('12:00', '17:00');
  await loseAlarms(phone);
  await phone.restart();
  await phone.tap('Meds', 'tab');
  await phone.sees('Chen');
  await expect.poll(async () => (await todays()).map(({ lost }) => lost)).toEqual([undefined, undefined]);
});

test('work left in a pocket sets a reminder, and a background run sends it behind the lock', async () => {
  const { agency, maria } = await homeCare();
  const phone = await phoneOf(maria);
  const reminders = async () => (await phone.controls()).reminders;

  await phone.control('Clock in').waitFor();
  await phone.set({ airplane: true });
  await phone.tap('Clock in');
  await phone.tap('1 record waiting to send');
  await phone.sees('can take hours unless Porchlight is open');
  await phone.check('unsent-waiting');

  const leftAt = await phone.now();

  await phone.set({ background: true });
  await expect.poll(reminders).toMatchObject([{ title: 'Some work has not been sent' }]);
  expect(Math.floor(((await reminders())[0].at - leftAt) / MINUTE)).toBe(30);

  await phone.restart({ unlock: false });
  await phone.page.getByTestId('cover').waitFor();
  await phone.set({ airplane: false, backgroundRuns: 1 });
  await expect.poll(() => agency.all('visits')).toHaveLength(1);
  await expect.poll(phone.controls).toMatchObject({ reminders: [], wakeRequested: false });
  expect(await phone.page.locator('body').textContent()).not.toContain('Vance');
});
