import { test } from 'vitest';

import { HOUR, weekdayOf } from '#domain/calendar/days.js';
import { shiftIdOf } from '#domain/shifts/shift-ids.js';
import { eveningZone } from '#tests/support/medications.js';
import { expectStored, homeCare, phoneOf } from '#tests/support/visits.js';

test('a week is planned, changed and worked', async () => {
  const { agency, maria } = await homeCare({ timezone: eveningZone() });
  const [first, second] = [agency.day(1), agency.day(2)];
  const weekdayName = (day) => new Date(day).toLocaleDateString('en-US', { weekday: 'short', timeZone: 'UTC' });
  const shiftOn = (day) => new RegExp(`^${weekdayName(day)} \\d`);

  await agency.put('agency', { ...(await agency.get('agency', agency.id)), weekStart: weekdayOf(agency.day()) });
  await agency.addMember({ name: 'James Okafor' });
  await agency.add('holds', { kind: 'away', startAt: agency.time('00:00', 9), endAt: agency.time('20:00', 9) });

  const office = await phoneOf(agency.supervisor);

  await office.tap('Agency', 'tab');
  await office.tap(/^Schedule/);
  await office.sees('No shifts this week');
  await office.check('schedule-empty');
  await office.tap('Add shift');
  await office.fill('Day', first);
  await office.fill('Start', '9am');
  await office.fill('End', '1pm');
  await office.choose('Repeats', 'Every week');
  await office.tap(weekdayName(second), 'checkbox');
  await office.choose('Worker', 'Maria Delgado');
  await office.sees('Eleanor Vance is marked away on');
  await office.check('shift-editor');
  await office.tap('Save');
  await office.tap('Save anyway');

  await office.set({ airplane: true });
  await office.tap(shiftOn(second));
  await office.tap('Choose another worker');
  await office.sees('Free · No recent visits here · 4 h that week with this shift');
  await office.check('shift-cover');
  await office.tap('Give the shift to James Okafor');
  await office.tap('Give the shift');
  await office.tap('Cancel shift');
  await office.tap('Only this shift');
  await office.check('shift-cancelled');
  await office.tap(/^Undo: Cancelled for/);
  await office.page.getByRole('dialog').getByRole('button', { name: 'Undo' }).click();
  await office.sees('Undone');
  await office.tap('Back');
  await office.check('schedule-offline');
  await office.set({ airplane: false });
  await expectStored(agency, 'shiftPlans').toHaveLength(3);

  const pattern = (await agency.all('shiftPlans')).find(({ patternId }) => !patternId);
  const phone = await phoneOf(maria, { now: agency.time('08:55', 1) });

  await phone.sees(/9:00.AM – 1:00.PM/);
  await phone.tap(/^Clock in/);
  await expectStored(agency, 'visits').toMatchObject([{ shiftId: shiftIdOf(pattern.id, first) }]);
  await phone.advance(4 * HOUR);
  await phone.tap('Clock out');
  await expectStored(agency, 'visits').toMatchObject([{ status: 'closed' }]);

  await office.setClock(agency.time('14:00', 1));
  await office.tap('By client', 'radio');
  await office.tap(shiftOn(first));
  await office.sees('This shift has ended');
  await office.control(/^Maria Delgado, 8:55.AM/).waitFor();
  await office.seesNo('No clock-in');
  await office.check('shift-worked');

  await office.tap('Back');
  await office.tap('Back');
  await office.tap('Audit trail');
  await office.sees('Cancelled: Shift · Eleanor Vance');
  await office.sees('Changed: Shift · Eleanor Vance');
  await office.sees('Added: Shift · Eleanor Vance');
});
