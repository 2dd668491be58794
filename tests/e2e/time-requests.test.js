import { expect, test } from 'vitest';

import { HOUR } from '#domain/calendar/days.js';
import { correction } from '#domain/visits/corrections.js';
import { expectStored, homeCare, phoneOf } from '#tests/support/visits.js';

const seesCounted = (phone, words) => phone.page.getByLabel(`Time in visits, ${words}`, { exact: true }).waitFor();

async function openHistory(phone) {
  await phone.tap('This week');
  await phone.tap('30 days');
}

function addRequest({ agency, maria, client, location }, inAt, outAt) {
  const service = { clientName: 'Eleanor Vance', programId: client.programIds[0], locationId: location.id };
  const fields = { ...service, serviceCode: 'T1019', day: agency.day(-3), inAt, outAt, reason: 'My phone was at home' };

  return agency.add('timeRequests', fields, { author: maria });
}

test('the first of two failed clock-ins is offered as the start, and is approved while the visit runs', async () => {
  const { agency, maria } = await homeCare();
  const time = (text) => agency.time(text, -1);
  const phone = await phoneOf(maria, { permission: 'denied', now: time('07:50') });

  await phone.sees('Eleanor Vance');
  await phone.setClock(time('08:00'));
  await phone.tap('Clock in');
  await phone.sees('Your 8:00 AM clock-in was not recorded.');
  await phone.setClock(time('08:40'));
  await phone.tap('Clock in');
  await phone.sees('You first tried at 8:00 AM.');
  await phone.tap('Request this visit');
  expect(await phone.page.getByLabel('Start, time', { exact: true }).inputValue()).toMatch(/^8:00/);
  await phone.tap('Back');

  await phone.set({ permission: 'granted' });
  await phone.tap('Clock in');
  await phone.sees(/counts only from 8:4\d AM/);
  await phone.check('home-missed-clock-in');
  await phone.tap('Request 8:00 AM');
  await phone.fill('Reason', 'Location was off');
  await phone.check('time-request-start');
  await phone.tap('Send request');
  await phone.seesNo('clock-in was not recorded');

  const office = await phoneOf(agency.supervisor);

  await office.tap('To review');
  await office.tap(/Time request/);
  await office.sees('Since 8:00 AM');
  await office.check('review-start');
  await office.tap('Approve');
  await phone.sees('Clocked in since 8:00 AM');
  await phone.setClock(time('12:00'));
  await phone.tap('Clock out');
  await openHistory(phone);
  await seesCounted(phone, '4 h');
});

test('overlapping requests are pointed out, and one is changed and the other withdrawn without signal', async () => {
  const care = await homeCare();
  const { agency, maria } = care;
  const time = (text) => agency.time(text, -3);

  await addRequest(care, time('08:00'), time('12:20'));

  const [phone, office] = await Promise.all([phoneOf(maria), phoneOf(agency.supervisor, { size: 'regular' })]);

  await openHistory(phone);
  await phone.tap('Request an unclocked visit');
  await phone.fill('Start, date', agency.day(-3));
  await phone.fill('Start, time', '10 am');
  await phone.fill('End, time', '2:05 pm');
  await phone.fill('Reason', 'I forgot to clock in');
  await phone.sees('If both count, 2 h 20 min is in both and is paid once.');
  await phone.check('time-request-overlap');
  await phone.tap('Send request');

  await office.tap('To review');
  await office
    .control(/Time request/)
    .first()
    .click();
  await office.sees('If both count, 2 h 20 min is in both and is paid once.');
  await office.check('review-request-overlap');
  await office.tap('Back');

  await phone.set({ airplane: true });
  await phone.control('Withdraw').last().click();
  await phone.tap('Withdraw request');
  await phone.sees('Withdrawn');
  await phone.tap('Edit');
  await phone.fill('Start, time', '8 am');
  await phone.seesNo('Overlaps another');
  await phone.tap('Send request');
  await seesCounted(phone, '0 min, +6 h 5 min requested');
  await phone.text('Withdrawn').scrollIntoViewIfNeeded();
  await phone.check('history-withdrawn-offline');
  await phone.set({ airplane: false });

  await expectStored(agency, 'timeRequests').toHaveLength(4);
  await expect.poll(() => office.control(/Time request/).count(), { timeout: 45_000 }).toBe(1);
  await office.tap(/Time request/);
  await office.sees('6 h 5 min paid');
  await office.tap('Approve');
  await seesCounted(phone, '6 h 5 min');
});

test('an overnight request is listed on both its days, and a visit moved a day is headed by its new day', async () => {
  const care = await homeCare();
  const { agency, maria } = care;
  const reason = 'The phone had the wrong date';
  const visit = await agency.add('visits', {}, { author: maria, at: agency.time('10:00', -2) });
  const moved = { start: agency.time('09:00', -1), end: agency.time('10:00', -1) };
  const weekday = new Date(agency.day(-1)).toLocaleDateString('en-US', { weekday: 'long', timeZone: 'UTC' });

  await addRequest(care, agency.time('22:00', -3), agency.time('01:00', -2));
  await agency.edit('visits', visit, correction(moved, { userId: agency.supervisor.id, reason }), { reason });

  const phone = await phoneOf(maria, { size: 'regular' });

  await openHistory(phone);
  await phone.sees('Requested: 1 h');
  await phone.sees('Requested: 2 h');
  await phone.check('history-overnight-request');
  await phone.tap('9:00 AM – 10:00 AM');
  await phone.sees(new RegExp(`^${weekday}, `));
  await phone.check('visit-moved');
});

test('"Start another visit" leads to clocking out of the open one', async () => {
  const { agency, maria } = await homeCare();

  await agency.add('visits', { status: 'open' }, { author: maria, at: Date.now() - HOUR });

  const phone = await phoneOf(maria, { size: 'regular' });

  await phone.tap('Clock', 'tab');
  await phone.sees('Clock out of this one first');
  await phone.check('clock-under-way');
  await phone.tap('Start another visit');
  await phone.tap('Clock out of this visit');
  await phone.control('Clock in').waitFor();
  await expectStored(agency, 'visits').toMatchObject([{ status: 'closed', outAt: expect.any(Number) }]);
});
