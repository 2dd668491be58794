import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';

import { HOUR, weekdayOf } from '#domain/calendar/days.js';
import { shiftsBetween } from '#domain/shifts/shifts.js';
import { HOME } from '#tests/support/defaults.js';
import { openDesk } from '#tests/support/desk.js';
import { eveningZone } from '#tests/support/medications.js';
import { setUpPayroll } from '#tests/support/payroll.js';
import { expectStored, homeCare, phoneOf } from '#tests/support/visits.js';

const dayName = (day, parts) => new Date(day).toLocaleDateString('en-US', { ...parts, timeZone: 'UTC' });
const weekdayName = (day) => dayName(day, { weekday: 'short' });

async function press({ page }, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

const focusedName = ({ page }) => page.evaluate(() => document.activeElement.ariaLabel ?? '');

async function tabTo(desk, name) {
  for (let left = 60; left > 0 && !name.test(await focusedName(desk)); left--) await press(desk, 'Tab');
  expect(await focusedName(desk)).toMatch(name);
}

async function drag({ page }, from, to) {
  const { x, y, width, height } = await to.boundingBox();

  await from.hover();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test('a supervisor plans a week, sees a clock-in, clears Review by keyboard and closes a pay period', async () => {
  const { agency, maria } = await homeCare({ timezone: eveningZone() });
  const james = await agency.addMember({ name: 'James Okafor' });
  const days = [0, 1, 2, 3, 4].map((offset) => agency.day(offset));
  const where = (name, offset) =>
    `${name}, ${dayName(days[offset], { weekday: 'short', month: 'short', day: 'numeric' })}`;
  const expectPlanned = () =>
    expect.poll(
      async () =>
        shiftsBetween(await agency.all('shiftPlans'), { from: days[0], to: days[4] }, agency.timezone)
          .filter(({ cancelled }) => !cancelled)
          .map(({ day, workerId }) => [days.indexOf(day), workerId]),
      { timeout: 45_000 },
    );

  await agency.put('agency', { ...(await agency.get('agency', agency.id)), weekStart: weekdayOf(days[0]) });
  await agency.add('holds', { kind: 'away', startAt: agency.time('00:00', 4), endAt: agency.time('23:00', 4) });
  await setUpPayroll(agency, { every: 'week', from: agency.day(-7) });

  for (const [author, offset, hours] of [
    [maria, -5, 3],
    [james, -4, 5],
  ]) {
    const inAt = agency.time('09:00', offset);

    await agency.add(
      'visits',
      { inAt, outAt: inAt + hours * HOUR, inLat: HOME.lat + 0.1 },
      { author, at: inAt + hours * HOUR },
    );
  }

  const desk = await openDesk();
  const menu = (name) => desk.page.getByRole('navigation').getByRole('button', { name });
  const shiftOf = (name, offset) => desk.control(new RegExp(`Eleanor Vance.*${where(name, offset)}`));
  const freeDayOf = (name, offset) => desk.control(`Add shift: ${where(name, offset)}`);
  const tableRows = desk.page.getByRole('table').getByRole('row');

  await desk.signIn(agency.supervisor);
  await desk.sees('No shifts today');
  await desk.check('desk-today-empty');

  // The week is planned from a free day of Maria's row.
  await desk.tap('Plan the week');
  await freeDayOf('Maria Delgado', 0).click();
  await desk.fill('Start', '4pm');
  await desk.fill('End', '10pm');
  await desk.choose('Repeats', 'Every week');
  for (const day of days.slice(1, 3)) await desk.tap(weekdayName(day), 'checkbox');
  await desk.tap('Save');
  await expectPlanned().toEqual([0, 1, 2].map((day) => [day, maria.id]));

  await drag(desk, shiftOf('Maria Delgado', 1), freeDayOf('James Okafor', 3));
  await shiftOf('James Okafor', 3).waitFor();
  await desk.tap('Undo');
  await desk.sees('Undone');
  await expectStored(agency, 'shiftPlans').toHaveLength(3);
  await expectPlanned().toEqual([0, 1, 2].map((day) => [day, maria.id]));

  await shiftOf('Maria Delgado', 1).focus();
  await press(desk, 'Space', 'ArrowLeft', 'Escape', 'Space', 'ArrowUp');
  await desk.check('desk-week-moving');
  await press(desk, 'Space');
  await expect.poll(() => focusedName(desk)).toMatch(new RegExp(`Eleanor Vance.*${where('James Okafor', 1)}`));

  // A move meets the warnings of the shift's form.
  await press(desk, 'ArrowDown', 'ArrowRight', 'Space', 'ArrowRight', 'ArrowRight', 'Enter');
  await desk.sees('Eleanor Vance is marked away on');
  await tabTo(desk, /^Save anyway/);
  await press(desk, 'Enter');
  await expectPlanned().toEqual([
    [0, maria.id],
    [1, james.id],
    [4, maria.id],
  ]);
  await expect.poll(() => focusedName(desk)).toMatch(new RegExp(`Client away.*${where('Maria Delgado', 4)}`));
  await desk.check('desk-week');

  await menu('Today').click();
  await desk.control('Late (1)').waitFor();

  const phone = await phoneOf(maria);

  await phone.tap(/^Clock in/);
  await desk.control('Under way (1)').waitFor();
  await desk.control('Late (0)').waitFor();
  await desk.check('desk-today');

  await tabTo(desk, /^Review, 2 open/);
  await press(desk, 'Enter');

  for (const left of [1, 0]) {
    await tabTo(desk, /Eleanor Vance/);
    await press(desk, 'Enter');
    await desk.control('Acknowledge').waitFor();
    await tabTo(desk, /^Acknowledge/);
    await press(desk, 'Enter');
    await menu(left ? /^Review, 1 open/ : /^Review$/).waitFor();
  }

  await menu('Payroll').click();
  await desk.tap(/Ready to close/);
  await desk.sees('Nothing is unresolved');
  await desk.tap('Paid time');
  await desk.tap('Paid time');
  expect((await tableRows.allTextContents()).slice(1)).toEqual(['Maria Delgado3 h3 h—', 'James Okafor5 h5 h—']);
  await desk.fill('Search', 'okafor');
  await desk.sees('1 of 2 rows');
  await desk.tap('James Okafor');
  await desk.sees('Week by week');
  await desk.check('desk-pay-period');
  await desk.tap('Close period');
  await desk.tap('Yes, close it');
  await expectStored(agency, 'payStatements').toHaveLength(2);
  await desk.page.locator('[aria-label="Download payroll file"]:not([aria-busy=true])').click();

  const file = await desk.download('Spreadsheet');

  expect(await readFile(file.path, 'utf8')).toMatch(/James Okafor,.*,5,5,0,[^]*Maria Delgado,.*,3,3,0,/);
});
