import { expect, test } from 'vitest';

import { DAY } from '#domain/calendar/days.js';
import { openClient } from '#tests/support/profile.js';
import { expectStored, homeCare, phoneOf } from '#tests/support/visits.js';

const GOAL = { title: 'Buttons her cardigan without help', targetRate: 70 };

test('acceptance 8: three successes and one fail show as 75%', async () => {
  const { agency, maria } = await homeCare();

  await agency.add('goals', GOAL);

  const phone = await phoneOf(maria);

  await openClient(phone, 'Goals');
  await phone.sees(/^—$/);
  await phone.check('goal-without-trials');
  for (const result of ['Success', 'Success', 'Success', 'Fail']) await phone.tap(result);
  await phone.sees(/^75%$/);
  await phone.sees('3 of 4 trials');
  await phone.tap('Prompted');
  await phone.sees('3 of 5 trials');
  await phone.sees(/^60%$/);
  await phone.tap('Undo');
  await phone.sees('3 of 4 trials');
  await phone.check('goal-rate');
});

test("fast taps offline all count, last through a restart and reach a supervisor's phone", async () => {
  const { agency, maria } = await homeCare();
  const goal = await agency.add('goals', GOAL);

  for (const [daysAgo, result] of [
    [10, 'fail'],
    [50, 'success'],
  ]) {
    const at = Date.now() - daysAgo * DAY;

    await agency.add('goalTrials', { goalId: goal.id, result, at }, { at });
  }

  const phone = await phoneOf(maria);

  await phone.tap(GOAL.title);
  await phone.sees('0 of 1 trial');
  await phone.set({ airplane: true });
  await phone.control('Success').evaluate((button) => Array.from({ length: 20 }, () => button.click()));
  // A double tap on Undo takes back one trial.
  await phone.control('Undo').evaluate((button) => Array.from({ length: 2 }, () => button.click()));
  await phone.sees('19 of 20 trials');
  await phone.check('goal-offline');
  await phone.restart();
  await openClient(phone, 'Goals');
  await phone.sees('19 of 20 trials');
  await phone.page.getByRole('img', { name: /target of 70%\. On target 1 of 2 weeks\. .*: 0%\. .*: 100%$/ }).waitFor();
  await phone.tap('90 days');
  await phone.sees('Rate not known yet');
  await phone.check('goal-not-downloaded');
  await phone.set({ airplane: false });
  await phone.sees('20 of 21 trials');

  const office = await phoneOf(agency.supervisor);

  await office.sees('Eleanor Vance · 20 trials');
  await office.sees(/^95%$/);
  await office.tap(GOAL.title);
  await office.sees('19 of 20 trials');
  expect(await office.control('Undo').count()).toBe(0);
});

test('a supervisor adds a goal, whose draft lasts through a restart, and archives it', async () => {
  const { agency } = await homeCare();
  const phone = await phoneOf(agency.supervisor);

  await openClient(phone, 'Goals');
  await phone.sees('No active goals');
  await phone.check('goals-empty');
  await phone.tap('Add goal');
  await phone.fill('Goal', GOAL.title);
  await phone.fill('Target rate', '120');
  await phone.tap('Save');
  await phone.sees('Enter a rate from 0 to 100.');
  await phone.check('goal-editor');
  await phone.restart();
  await openClient(phone, 'Goals');
  await phone.tap('Add goal');
  await phone.fill('Target rate', '70%');
  await phone.tap('Save');
  await phone.sees('Target 70%');
  await phone.tap('Edit goal');
  await phone.tap('Archived', 'switch');
  await phone.tap('Save');
  await phone.tap('Show archived (1)');
  await phone.sees('No trials in this period');
  await phone.seesNo('0 today');
  await phone.check('goal-archived');
  await expectStored(agency, 'goals').toMatchObject([{ ...GOAL, active: false }]);
});

test("a goal's teaching steps reach the caregiver, numbered", async () => {
  const { agency, maria } = await homeCare();

  await agency.add('goals', GOAL);

  const [office, phone] = await Promise.all([phoneOf(agency.supervisor), phoneOf(maria)]);

  for (const one of [office, phone]) await openClient(one, 'Goals');
  await office.tap('Edit goal');
  await office.fill('Teaching steps', '- Line up the bottom button with its hole.\n- Help only if she asks.');
  await office.check('goal-form-steps');
  await office.tap('Save');
  await phone.sees(/^Help only if she asks\.$/);
  await phone.sees(/^2\.$/);
  await phone.check('goal-steps');
});
