import { expect, test } from 'vitest';

import { HOME } from '#tests/support/defaults.js';
import { eveningZone } from '#tests/support/medications.js';
import { openPhone } from '#tests/support/phone.js';
import { csvRows, exportAs } from '#tests/support/reports.js';
import { fixAt } from '#tests/support/visit-samples.js';
import { clockOutAnyway, expectStored, homeCare, phoneOf } from '#tests/support/visits.js';

test('during a visit Home leads with what is due, and sync takes room only while something waits', async () => {
  const { agency, maria, client } = await homeCare({ timezone: eveningZone() });

  await agency.edit('clients', client, { waiverId: 'W-1042' });
  for (const [drugName, time] of Object.entries({ Metformin: '08:00', Lisinopril: '12:00', Sertraline: '16:00' }))
    await agency.add('medOrders', { drugName, times: [time], startDate: agency.day() });

  const phone = await phoneOf(maria, { now: agency.time('12:00'), size: 'small' });

  await phone.sees('Nothing waiting to send');
  expect(await phone.control(/waiting to send/).count()).toBe(0);
  await phone.sees('Incidents in 7 days');
  await phone.check('home-before-visit');
  await phone.tap('Clock in');
  await phone.control('1 dose is overdue, Metformin, 8:00 AM').waitFor();
  await phone.control('Waiver note for this visit').waitFor();
  await phone.seesNo('Incidents in 7 days');
  await phone.seesNo(/^Clocked in at/);
  await phone.check('home-to-do');

  const [secondRow, clockOut] = await Promise.all(
    ['1 dose is due now', 'Clock out'].map((name) => phone.control(name).boundingBox()),
  );

  expect(secondRow.y + secondRow.height).toBeLessThan(clockOut.y);
  await phone.tap('Client profile');
  await phone.tap('Notes', 'tab');
  await phone.control('Add note').waitFor();
  await phone.tap('Back');

  await phone.set({ airplane: true });
  await phone.tap('1 dose is due now, Lisinopril');
  await phone.seesNo('To do');
  await phone.tap('Given', 'button');
  await phone.control('1 record waiting to send').waitFor();
  await phone.control('Next dose at 4:00 PM, Sertraline').waitFor();
  await phone.tap('Hours, behavior and goals');
  await phone.sees('Incidents in 7 days');
  await phone.set({ language: 'es', textScale: 1.4 });
  await phone.restart();
  await phone.sees('1 dosis atrasada');
  await phone.check('home-to-do-large');
});

test('a punch away from the home is saved, then asks where she is, and her answer reaches Review and the report', async () => {
  const { agency, maria } = await homeCare();
  const phone = await phoneOf(maria, { position: fixAt(1500, 0, HOME) });

  await phone.tap('Clock in');
  await phone.sees('Where are you?');
  await phone.sees('clock-in is saved. It was 0.9 mi from “Home”.');
  await expectStored(agency, 'visits').toMatchObject([{ status: 'open' }]);
  await phone.check('home-where');
  await phone.set({ airplane: true });
  await phone.tap('Somewhere else');
  await phone.seesNo('Where are you?');
  await phone.tap(/Away from the location/);
  await phone.tap('Out with the client');
  await phone.sees('Saved: Out with the client.');
  await phone.check('visit-where');
  await phone.tap('Back');
  await clockOutAnyway(phone);
  await phone.sees('clock-out is saved.');
  await phone.restart();
  await phone.tap('Errand for the client');
  await phone.set({ airplane: false });
  await expectStored(agency, 'visits').toMatchObject([{ inWhereabouts: 'withClient', outWhereabouts: 'onErrand' }]);

  const office = await phoneOf(agency.supervisor);

  await office.sees('Clocked in now');
  await office.check('home-supervisor');
  await office.tap('To review');
  await office.sees('Said at clock-in: Out with the client');
  await office.check('review-where');
  await office.tap(/Said at clock-in/);
  await office.sees(/^Errand for the client$/);

  const { bytes } = await exportAs(agency, { report: 'visitVerification', from: agency.day(-1), to: agency.day() });

  expect(csvRows(bytes)).toMatchObject([
    { 'Clock-in: worker said': 'Out with the client', 'Clock-out: worker said': 'Errand for the client' },
  ]);
});

test('a new phone holds back the clock-in while her open visits download, but not without a signal or for long', async () => {
  const { maria } = await homeCare();
  const phone = await openPhone({ size: 'small' });
  const checking = 'Checking whether you are already clocked in';
  const asksForOpenVisits = (body) => /"collectionId":"visits"/.test(body) && /"stringValue":"open"/.test(body);

  await phone.page.route(/:runQuery/, (route) => asksForOpenVisits(route.request().postData()) || route.fallback());
  await phone.signIn(maria);
  await phone.sees(checking);
  expect(await phone.control('Clock in').count()).toBe(0);
  await phone.advance(10_000);
  await phone.control('Clock in').waitFor();

  await phone.tap('Clock', 'tab');
  await phone.sees(checking);
  // Without the silence first, `set` would wait for the download to finish.
  await phone.set({ silentNetwork: true });
  await phone.set({ airplane: true, silentNetwork: false });
  await phone.tap('Clock in');
  await phone.sees('Clocked in since');
});
