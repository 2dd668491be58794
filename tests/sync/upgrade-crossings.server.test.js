import { expect, test } from 'vitest';

import { DAY } from '#domain/calendar/days.js';
import { releasedAgency } from '#tests/support/released-agency.js';

test('the upgrade dates lost clients, moves a redated incident and leaves one ranked item for each held record', async () => {
  const agency = await releasedAgency(1);
  const { james, priya } = agency.staff;
  const fall = await agency.get('incidents', 'fall');
  const everything = () => Promise.all(['users', 'incidents', 'conflicts'].map(agency.all));

  await agency.asOf(Date.now(), (unit) => unit.put('incidents', { ...fall, startAt: fall.startAt - 10 * DAY }));
  await agency.upgrade();

  const open = (await agency.all('conflicts')).filter(({ status }) => status === 'open');
  const about = (id) => open.filter(({ recordId }) => recordId === id);

  expect((await agency.get('users', james.id)).clientLostAt).toEqual({ walter: james.updatedAt });
  expect((await agency.get('users', priya.id)).demotedAt).toBe(priya.updatedAt);
  expect(await agency.get('incidents', 'fall')).toMatchObject({ day: '2025-05-23', pastDays: ['2025-06-02'] });
  expect(about('handed-over')).toMatchObject([{ changes: { status: 'closed' } }]);
  expect(about('held-injury')).toMatchObject([{ flags: ['injury'] }]);

  const upgraded = await everything();

  await agency.upgrade();

  expect(await everything()).toEqual(upgraded);
});
