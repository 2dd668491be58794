import { expect, test } from 'vitest';

import { DAY } from '#domain/calendar/days.js';
import { reviewOf, standingOf } from '#domain/standing/standing.js';
import { clearRoutine } from '#functions/review/clear-routine.js';
import { readOwnWork } from '#src/standing/own-work.js';

import { offlineWork } from './rig/offline-work.js';

const workOn = (phone) => phone.dispatch(readOwnWork());
const doseOn = async (phone) => (await phone.read('medAdmins'))[0];

// Maria's offline edit of a dose crosses Dana's, and waits. Gives the dose as Maria's phone had it after that edit.
async function crossedEdit({ maria, dana, sent, offline }, changes) {
  const dose = await sent(maria, 'medAdmins');
  let edited;

  await offline(maria, async () => {
    edited = await maria.edit('medAdmins', dose, changes);
    await dana.edit('medAdmins', dose, { notes: 'With water' }, { reason: 'From the paper sheet' });
  });

  return edited;
}

test('a reaction that gets worse after its review no longer reads as reviewed', async () => {
  const { maria, sent, settle, inReview, decide } = await offlineWork();
  const reviewer = async () => reviewOf(await doseOn(maria), ['reaction'], await workOn(maria))?.by.authorName;

  async function edit(changes) {
    await maria.edit('medAdmins', await doseOn(maria), changes);
    await settle();
  }

  await sent(maria, 'medAdmins', { reaction: 'A rash' });
  await decide((await inReview())[0], 'acknowledge');
  await edit({ notes: 'With juice' });
  expect(await reviewer()).toBe('dana');
  await edit({ reaction: 'A rash, and now wheezing' });
  expect(await reviewer()).toBeUndefined();
  await decide((await inReview())[0], 'acknowledge');
  expect(await reviewer()).toBe('dana');
});

test.for([
  ['keep', undefined],
  ['apply', 'A rash'],
])('an edit that was unsent during "%s" waits alone, without the decided reaction', async ([decision, reaction]) => {
  const stage = await offlineWork();
  const { maria, offline, inReview, decide } = stage;
  const edited = await crossedEdit(stage, { reaction: 'A rash' });

  await offline(maria, async () => {
    await maria.edit('medAdmins', edited, { doseGiven: 5 });
    await decide((await inReview())[0], decision);
  });

  expect((await inReview()).map(({ flags, changes }) => [flags, changes])).toEqual([[[], { doseGiven: 5 }]]);
  expect((await doseOn(maria)).reaction).toBe(reaction);
});

test.for([
  [{ doseGiven: 5 }, { doseGiven: 5 }, 'sent', [['doseDiffers']]],
  [{ voided: true, voidReason: 'Wrong client' }, { voided: true, voidReason: 'Not hers' }, 'sent', []],
  [{ reaction: 'A rash' }, { reaction: 'A rash' }, 'sent', [['reaction']]],
  [{ reaction: 'Wheezing' }, { reaction: 'Fine now' }, 'waiting', [['reaction'], ['reaction', 'conflict']]],
  [{ doseGiven: 5 }, { notes: 'With juice' }, 'waiting', [['conflict']]],
])('while %o waits she saves %o, and the dose reads %s', async ([first, second, state, flags]) => {
  const stage = await offlineWork();
  const { maria } = stage;

  await crossedEdit(stage, first);
  await maria.edit('medAdmins', await doseOn(maria), second);
  await stage.settle();

  expect(standingOf(await doseOn(maria), await workOn(maria)).state).toBe(state);
  expect(await stage.reviewFlags()).toEqual(flags);
});

test('a routine acknowledgement is not on Home, and after some weeks is read only in the full list', async () => {
  const { world, maria, sent, settle, inReview, decide } = await offlineWork();
  const visit = await sent(maria, 'visits', { inAccM: 140 });
  const [{ id, updatedAt: seenAt }] = await inReview();

  await world.transact((unit) => clearRoutine(unit, world.staff.dana, { alerts: [{ id, seenAt }] }));
  await settle();
  expect((await workOn(maria)).unseen).toEqual([]);
  expect((await workOn(maria)).decisionsOn(visit.id)).toMatchObject([{ flags: ['weakFix'] }]);

  await world.time.pass(60 * DAY);
  await sent(maria, 'incidents', { injury: true });
  await decide((await inReview())[0], 'acknowledge');
  expect((await workOn(maria)).decisions).toMatchObject([{ flags: ['injury'] }]);
  expect(await maria.read('decisions', { userId: maria.userId })).toHaveLength(2);
});
