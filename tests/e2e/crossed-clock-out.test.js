import { expect, test } from 'vitest';

import { HOUR } from '#domain/calendar/days.js';
import { correction } from '#domain/visits/corrections.js';
import { GPS_WAIT } from '#domain/visits/gps-fix.js';
import { expectStored, homeCare, phoneOf } from '#tests/support/visits.js';

// Maria clocked in yesterday at 9:00, and on her phone it is now 12:30 of that day.
async function atHalfPastTwelve(controls) {
  const { agency, maria } = await homeCare();
  const time = (text) => agency.time(text, -1);
  const visit = await agency.add('visits', { status: 'open' }, { author: maria, at: time('09:00') });
  const phone = await phoneOf(maria, { now: time('12:00'), ...controls });
  const reason = 'The family said that she had left';

  await phone.sees(/^Clocked in since/);
  await phone.setClock(time('12:30'));

  const endAtEleven = () =>
    agency.edit(
      'visits',
      visit,
      correction({ start: time('09:00'), end: time('11:00') }, { userId: agency.supervisor.id, reason }),
      { reason },
    );

  return { agency, phone, time, endAtEleven };
}

test.for([
  ['Apply this change', '3 h 30 min', 3.5],
  ["Keep the server's copy", '2 h', 2],
])('an offline clock-out crosses a correction, and "%s" pays %s', async ([decision, shown, hours]) => {
  const { agency, phone, endAtEleven } = await atHalfPastTwelve();

  await phone.set({ airplane: true });
  await phone.tap('Clock out');
  await phone.sees('Not clocked in');
  await endAtEleven();
  await phone.setClock(Date.now());
  await phone.set({ airplane: false });

  const office = await phoneOf(agency.supervisor, { size: 'regular' });

  await office.tap('To review');
  await office.tap(/Conflict/);
  await office.sees('3 h 30 min paid');
  await office.sees('9:00 AM – 12:30 PM');
  await office.sees(/^2 h paid/);
  await office.check('review-crossed-clock-out');
  await office.tap(decision);
  await office.fill('Reason', 'Checked with the family');
  await office.tap('Confirm');
  await office.sees('Nothing to review');

  await phone.tap('This week');
  await phone.tap('30 days');
  await phone.page.getByLabel(`Time in visits, ${shown}`, { exact: true }).waitFor();

  const period = { from: agency.day(-1), to: agency.day(-1) };
  const { summary } = await agency.callAs(agency.supervisor, 'exportReport', { report: 'timesheet', ...period });

  expect(summary.workedMs / HOUR).toBeCloseTo(hours, 1);
  expect(summary.unresolved).toBe(0);
});

test('a clock-out that is waiting for GPS when the correction arrives reaches Review', async () => {
  const { agency, phone, time, endAtEleven } = await atHalfPastTwelve({ noFix: true });

  await phone.tap('Clock out');
  await phone.sees('Finding your position…');
  await endAtEleven();
  await phone.sees('Not clocked in');
  await phone.set({ noFix: false });
  await expectStored(agency, 'conflicts').toMatchObject([{ status: 'open', entity: 'visits' }]);
  expect(((await agency.all('conflicts'))[0].changes.outAt - time('09:00')) / HOUR).toBeCloseTo(3.5, 1);
});

test('a clock-out that failed before the correction arrived reaches Review once, and she can change it', async () => {
  const { agency, phone, time, endAtEleven } = await atHalfPastTwelve({ noFix: true });

  await phone.tap('Clock', 'tab');
  await phone.tap('Home', 'tab');
  await phone.tap('Clock out');
  await phone.sees('Finding your position…');
  await phone.advance(GPS_WAIT);
  await phone.sees('No GPS position found');
  await endAtEleven();
  await phone.sees('counts only 9:00 AM – 11:00 AM');
  await phone.sees('Porchlight has made a request for your time.');
  await phone.check('home-missed-clock-out');
  await expectStored(agency, 'alerts').toMatchObject([{ status: 'open', flags: ['timeRequest'] }]);
  await phone.set({ noFix: false });
  await phone.tap('Clock in');
  await phone.sees(/^Clocked in since/);
  await phone.restart();
  await phone.tap('Change the request');
  await phone.sees('That makes 3 h 30 min.');
  expect(await agency.all('timeRequests')).toMatchObject([{ inAt: time('09:00') }]);
});
