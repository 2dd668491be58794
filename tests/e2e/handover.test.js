import { expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '#domain/calendar/days.js';
import { withVersion } from '#domain/orders/order-versions.js';
import { openClient } from '#tests/support/profile.js';
import { clockOutAnyway, homeCare, phoneOf } from '#tests/support/visits.js';

const ago = (hours) => Date.now() - hours * HOUR;

async function lastHere(hours) {
  const care = await homeCare();
  const { agency, maria } = care;

  await agency.add('visits', { inAt: ago(hours + 1), outAt: ago(hours) }, { author: maria, at: ago(hours) });

  return { ...care, kim: await agency.addMember({ name: 'Kim Osei' }) };
}

test("clocking in from Clock names what is serious first, and gives today's dose before next week's", async () => {
  const { agency, maria, kim, client } = await lastHere(48);
  const fall = { type: 'Fall', startAt: ago(70), endAt: ago(70), intensity: 2, behavior: 'Slipped', injury: false };
  const incident = await agency.add('incidents', fall, { author: kim, at: ago(70) });
  const note = await agency.add('notes', { text: 'Ate well.' }, { author: kim, at: ago(60) });
  let order = await agency.add('medOrders', {}, { at: ago(100) });

  for (const [dose, from] of [
    [20, ago(30)],
    [40, Date.now() + 7 * DAY],
  ])
    order = await agency.edit(
      'medOrders',
      order,
      { versions: withVersion(order, { dose }, from, agency.timezone) },
      { at: ago(30) },
    );

  await agency.add('medAdmins', { doseGiven: 20, reaction: 'Swollen lips' }, { author: kim, at: ago(5) });
  await agency.edit('incidents', incident, { injury: true, notes: 'Bruised hip' }, { author: kim });
  await agency.edit('notes', note, { text: 'Ate nothing.' }, { author: kim });
  for (const text of ['Slept well.', 'Her son called.']) await agency.add('notes', { text }, { author: kim });
  await agency.edit('clients', client, { allergies: ['Latex'] });
  await agency.add('holds', { kind: 'hold', orderId: order.id, startAt: ago(1), reason: 'Until the doctor calls' });

  const phone = await phoneOf(maria);

  await phone.tap('Clock', 'tab');
  await phone.tap('Clock in');
  for (const words of [
    'New allergy: Latex',
    'Reaction to Lisinopril',
    'Swollen lips',
    'Injury: Fall',
    'Bruised hip',
    'Hold: Lisinopril',
  ])
    await phone.sees(words);
  await phone.sees(/^Now: 20 mg.*\sStarting .*: 40 mg/s);
  await phone.check('clock-handover');

  // A small screen shows what is serious without scrolling.
  const [allergy, button] = await Promise.all(
    [phone.text('New allergy'), phone.control('Clock out')].map((one) => one.boundingBox()),
  );

  expect(allergy.y + allergy.height).toBeLessThan(button.y);
  await phone.tap(/^Show \d+ more/);
  await phone.sees(/Ate nothing\.\s+Changed by Kim Osei/);
  await phone.set({ language: 'es', textScale: 1.4 });
  // The same visit keeps its news after a restart.
  await phone.restart();
  await phone.text('Orden cambiada').evaluate((row) => row.scrollIntoView());
  await phone.check('clock-handover-spanish');
});

test('a phone that has not synced says so, and what it missed is news at the next visit, once', async () => {
  const { agency, maria, kim } = await lastHere(3);
  const phone = await phoneOf(maria);

  async function visitAgain() {
    await clockOutAnyway(phone);
    await phone.sees('Not clocked in');
    await phone.advance(HOUR);
    await phone.tap('Clock in');
  }

  await phone.tap('Clock in');
  await phone.sees('Nothing new since');
  await phone.set({ airplane: true });
  await agency.add('notes', { text: 'The back door sticks.' }, { author: kim });
  await visitAgain();
  await phone.sees(/^Last synced 1 h/);
  await phone.sees(/^Offline\. Last synced 1 h/);
  await phone.seesNo('Nothing new since');
  await phone.text('is not on this phone').scrollIntoViewIfNeeded();
  await phone.check('home-handover-stale');

  // The note was on the server before she left, and her phone learns of it only afterwards.
  await clockOutAnyway(phone);
  await phone.sees('Not clocked in');
  await phone.set({ airplane: false });
  await phone.restart();
  await phone.tap('Clock in');
  await phone.sees('The back door sticks.');

  await visitAgain();
  await phone.sees('Nothing new since');
  expect(await phone.text('The back door sticks.').count()).toBe(0);
});

test("a client's Visits tab shows a caregiver who came and when, and opens only her own visits", async () => {
  const { agency, maria, kim } = await lastHere(26);

  await agency.add('visits', { inAt: ago(3), outAt: ago(2), inLat: 10, inLng: 10 }, { author: kim });

  const phone = await phoneOf(maria, { size: 'regular' });

  await openClient(phone, 'Visits');
  await phone.sees('Kim Osei');
  await phone.check('client-visits-caregiver');
  expect(await phone.control('Kim Osei').count()).toBe(0);
  expect(await phone.control('Maria Delgado').count()).toBe(1);
});

test('a phone that was off for six months calls no dose overdue until it has today, and then gives the news it lacked', async () => {
  const { agency, maria } = await homeCare();

  await agency.add('medOrders');

  const phone = await phoneOf(maria, { size: 'regular', now: agency.time('12:00', -180) });

  await phone.sees('Overdue');
  await phone.set({ airplane: true });
  await agency.add('notes', { text: 'She now uses a walker.' }, { at: agency.time('12:00', -2) });
  await phone.setClock(agency.time('12:00'));
  await phone.restart();
  await phone.sees('Not downloaded');
  await phone.seesNo('Overdue');
  await phone.check('home-after-months');
  await phone.tap('Clock in');
  await phone.control('Today\u2019s doses are not on this phone yet').waitFor();
  await phone.seesNo(/doses? (is|are) overdue/);
  await phone.check('home-doses-unknown');
  await phone.sees('In the last week');
  await clockOutAnyway(phone);
  await phone.sees('Not clocked in');
  await phone.set({ airplane: false, silentNetwork: true });
  await phone.sees(/^Last synced 1\d\d days ago/);
  await phone.set({ airplane: true, silentNetwork: false });
  await phone.set({ airplane: false });
  await phone.advance(MINUTE);
  await phone.sees('Overdue');
  await phone.seesNo('Last synced');
  await phone.tap('Clock in');
  await phone.tap(/^Show \d+ more/);
  await phone.sees('She now uses a walker.');
});
