import { expect, test } from 'vitest';

import { expectStored, homeCare, phoneOf } from '#tests/support/visits.js';

test('a forgotten clock-out is ended, requested and approved, and only then counted', async () => {
  const { agency, maria } = await homeCare();
  const forgotten = await agency.add('visits', { status: 'open' }, { author: maria, at: agency.time('09:00', -2) });
  const [phone, office] = await Promise.all([phoneOf(maria), phoneOf(agency.supervisor)]);

  await office.tap('Open over 16 h, 1');
  await office.sees('Maria Delgado');
  await office.check('open-visits');
  await office.tap('Back');

  await phone.sees('Open over 16 hours');
  await phone.check('home-forgotten');
  await phone.tap('I forgot to clock out');
  await phone.tap('End visit');
  await phone.tap('Back');
  await phone.tap('Clock in');
  await phone.sees(/^0:00:\d\d$/);
  await phone.tap('Request the true time');
  await phone.fill('End, time', '12:30 PM');
  await phone.fill('Reason', 'I forgot to clock out');
  await phone.sees('That makes 3 h 30 min.');
  await phone.check('time-request');
  await phone.tap('Send request');
  await phone.tap('Hours, behavior and goals');
  await phone.tap('This week');
  await phone.tap('30 days');
  await phone.page.getByLabel('Time in visits, 0 min, +3 h 30 min requested').waitFor();
  await phone.sees('Waiting for approval');
  await phone.check('history-requested');

  await office.tap('To review');
  await office.tap(/Time request/);
  await office.tap('Approve');
  await phone.page.getByLabel('Time in visits, 3 h 30 min', { exact: true }).waitFor();
  await phone.seesNo('Missing clock-out');
  expect(await agency.get('visits', forgotten.id)).toMatchObject({
    status: 'corrected',
    inAt: forgotten.inAt,
    correctedOutAt: agency.time('12:30', -2),
    correctedBy: agency.supervisor.id,
  });
});

test('a visit that was never clocked is requested, and a refusal says why', async () => {
  const { agency, maria } = await homeCare();

  await agency.add('clients', { firstName: 'Walter', lastName: 'Okafor' });

  const phone = await phoneOf(maria);

  await phone.tap('This week');
  await phone.sees('No visits in this period');
  await phone.check('history-empty');
  await phone.tap('30 days');
  await phone.tap('Request an unclocked visit');
  await phone.tap('Send request');
  await phone.sees('Choose a client.');
  await phone.check('time-request-errors');
  await phone.choose('Client', 'Walter Okafor');
  await phone.sees('This client has no location.');
  await phone.choose('Client', 'Eleanor Vance');
  await phone.fill('Start, date', agency.day(-3));
  await phone.fill('Start, time', '1 pm');
  await phone.fill('End, time', '3 pm');
  await phone.fill('Reason', 'My phone was at home');
  await phone.tap('Send request');
  await expectStored(agency, 'alerts').toMatchObject([
    { record: { day: agency.day(-3), outAt: agency.time('15:00', -3) } },
  ]);

  const [{ id, updatedAt: seenAt }] = await agency.all('alerts');

  await agency.callAs(agency.supervisor, 'resolveReview', {
    collection: 'alerts',
    id,
    seenAt,
    decision: 'decline',
    reason: 'She was in hospital',
  });
  await phone.sees('Dana Whitfield: She was in hospital');
  await phone.seesNo('+2 h requested');
});

test('a correction needs a reason and an end after the start, keeps the punches and is audited', async () => {
  const { agency, maria } = await homeCare();
  const punches = { inAt: agency.time('09:00', -1), outAt: agency.time('11:00', -1) };
  const visit = await agency.add('visits', { ...punches, serviceCode: 'T1019', outLat: 39.9866 }, { author: maria });
  const [phone, office] = await Promise.all([phoneOf(maria), phoneOf(agency.supervisor)]);
  const reason = 'Stayed until the nurse came';

  for (const one of [phone, office]) {
    await one.tap('This week');
    await one.tap('30 days');
    await one.tap('9:00 AM – 11:00 AM');
  }

  await phone.sees(/On site, 17\d ft from Home\./);
  expect(await phone.page.getByTestId('map-pin').count()).toBe(2);
  expect(await phone.control(/Correct times|Remove visit/).count()).toBe(0);
  await office.tap('Correct times');
  await office.fill('End, time', '8:00 AM');
  await office.tap('Save correction');
  await office.sees('The end must be after the start.');
  await office.sees('This is required.');
  await office.check('time-correction-errors');
  await office.fill('End, time', '11:45 AM');
  await office.fill('Reason', reason);
  await office.tap('Save correction');

  await phone.sees('2 h 45 min');
  await phone.sees('Clocked as 9:00 AM – 11:00 AM');
  await phone.sees(reason);
  await phone.sees('Dana Whitfield');
  await phone.check('visit-corrected');
  await phone.text('Clock-in').last().scrollIntoViewIfNeeded();
  await phone.check('visit-map');
  expect(await agency.get('visits', visit.id)).toMatchObject({ ...punches, status: 'corrected' });
  expect((await agency.all('audit')).filter(({ recordId }) => recordId === visit.id)).toMatchObject([
    {
      userId: agency.supervisor.id,
      subjectId: maria.id,
      reason,
      before: { status: 'closed' },
      after: { status: 'corrected', correctedOutAt: agency.time('11:45', -1) },
    },
  ]);

  await office.tap('Remove visit');
  await office.fill('Reason', 'Entered for the wrong client');
  await office.tap('Remove');
  await office.sees('No visits in this period');
  await expectStored(agency, 'visits').toMatchObject([{ deleted: true }]);
});
