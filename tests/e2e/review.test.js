import { expect, test } from 'vitest';

import { DAY, HOUR } from '#domain/calendar/days.js';
import { withVersion } from '#domain/orders/order-versions.js';
import { newAgency } from '#tests/support/agency.js';
import { eveningAgency, onSlot } from '#tests/support/medications.js';
import { openPhone } from '#tests/support/phone.js';
import { pushAs } from '#tests/support/push-as.js';

async function openReview(agency, controls) {
  const phone = await openPhone(controls);

  await phone.signIn(agency.supervisor);
  await phone.tap('Agency', 'tab');
  await phone.tap('Review');

  return phone;
}

test('a waiting order and waiting allergies show what each decision leaves, and the audit trail opens them', async () => {
  const agency = await newAgency();
  const client = await agency.add('clients', { allergies: ['Latex'] });
  const order = await agency.add('medOrders', { prn: true, drugName: 'Ibuprofen', dose: 200 });
  const leaver = pushAs(agency, await agency.addMember({ role: 'supervisor', name: 'Priya Nair', active: false }));

  await leaver.edit('medOrders', order, { versions: withVersion(order, { dose: 400 }, Date.now(), agency.timezone) });
  await leaver.edit('clients', client, { allergies: ['Latex', 'Peanuts'] });
  await agency.edit('clients', client, { allergies: ['Latex', 'Shellfish'] });

  const phone = await openReview(agency, { size: 'small' });

  await phone.tap('Would change: Allergies');
  await phone.sees(/^Allergies: Latex, Shellfish, Peanuts$/);
  await phone.sees(/^Allergies: Latex, Shellfish$/);
  await phone.check('review-allergy-outcomes');
  await phone.tap('Apply this change');
  await phone.fill('Reason', 'Confirmed by phone');
  await phone.tap('Confirm');
  await phone.tap(/Priya Nair · Ibuprofen/);
  await phone.sees('Ibuprofen: 400 mg');
  await phone.check('review-order-outcomes');
  await phone.tap("Keep the server's copy");
  await phone.fill('Reason', 'The prescriber says 200');
  await phone.tap('Confirm');
  await phone.sees('Nothing to review');
  expect(await agency.get('clients', client.id)).toMatchObject({ allergies: ['Latex', 'Shellfish', 'Peanuts'] });

  await phone.tap('Back');
  await phone.tap('Audit trail');
  await phone.tap('Person');
  await phone.control('Priya Nair').waitFor();
  await phone.check('select-open');
  await phone.tap('Priya Nair', 'radio');
  await phone.choose('Client', 'Eleanor Vance');
  await phone.sees('Not applied: Medication order · Eleanor Vance');
  await phone.seesNo('Added: Client');
  await phone.text('Order: Ibuprofen: 400 mg').scrollIntoViewIfNeeded();
  await phone.check('audit-trail');
  await phone.tap(/^Open: Medication order · Eleanor Vance · Priya Nair · Ibuprofen/);
  await phone.page.getByRole('heading', { name: 'Edit order' }).waitFor();
  await phone.tap('Back');
  await phone.set({ airplane: true });
  await phone.sees('Offline.');
  await phone.sees('Not applied: Medication order · Eleanor Vance');
  await phone.tap('30 days');
  await phone.sees('reading it needs a connection');
  await phone.check('audit-trail-offline');
});

test('routine cards are cleared together, and an injury that was taken back is closed alone with a note', async () => {
  const agency = await newAgency();
  const author = await agency.addMember();
  const addVisit = (at, fields) => agency.add('visits', { outAt: at, ...fields }, { author, at });
  const now = Date.now();

  for (const days of [2, 3, 4]) await addVisit(now - days * DAY, { inAccM: 140 });
  await addVisit(now - DAY);
  await addVisit(now - DAY + HOUR / 2);

  const fall = { type: 'Fall', startAt: now, endAt: now, intensity: 3, behavior: 'Slipped', injury: true };

  await agency.edit('incidents', await agency.add('incidents', fall, { author }), { injury: false }, { author });

  const phone = await openReview(agency);

  await phone.sees('5 items, most urgent first');
  await phone.sees(/^Maria Delgado · Fall · /);
  await phone.check('review');
  await phone.tap('Medication', 'radio');
  await phone.sees('5 items wait under other topics.');
  await phone.check('review-empty-topic');
  await phone.tap('Show all');
  await phone.tap('Overlapping visits');
  await phone.sees('It overlaps');
  await phone.check('review-overlap');
  await phone.tap('Back');

  await phone.tap('Clear 4 routine items');
  await phone.tap(/^Overlapping visits/, 'checkbox');
  await phone.check('review-routine');
  await phone.set({ airplane: true });
  await phone.tap('Acknowledge 3 items');
  await phone.sees('Deciding needs a connection');
  await phone.check('review-routine-offline');
  await phone.set({ airplane: false });
  await phone.tap('Acknowledge 3 items');
  await phone.sees('2 items, most urgent first');

  await phone.tap('Injury');
  await phone.sees('At first');
  await phone.check('review-changed-since');
  await phone.tap('Acknowledge with a note');
  await phone.fill('What was done', 'Maria ticked it by mistake');
  await phone.tap('Confirm');
  await phone.sees('1 item, most urgent first');

  const acknowledged = (await agency.all('audit')).filter(({ action }) => action === 'acknowledge');

  expect(acknowledged.map(({ reason }) => reason).sort()).toEqual(['Maria ticked it by mistake', null, null, null]);
});

test('doses that were missed together share a card and are closed in turn, as are a double dose and its late entry', async () => {
  const agency = await eveningAgency();
  const addOrder = (drugName) => agency.add('medOrders', { drugName, startDate: agency.day() });
  const slot = onSlot(agency, await addOrder('Aspirin'));

  await addOrder('Lisinopril');
  await addOrder('Metformin');
  await agency.add('medAdmins', slot, { author: await agency.addMember() });
  await agency.add(
    'medAdmins',
    { ...slot, givenAt: slot.givenAt + 2 * HOUR },
    { author: await agency.addMember({ name: 'James Okafor' }) },
  );

  const phone = await openReview(agency, { size: 'small', textScale: 1.4 });

  await phone.sees('2 items, most urgent first');
  await phone.tap('Missed dose');
  await phone.sees('1 more after this one');
  await phone.check('review-missed-doses');
  await phone.tap('Acknowledge with a note');
  await phone.fill('What was done', 'Called the nurse');
  await phone.tap('Confirm');
  await phone.seesNo('1 more after this one');
  await phone.tap('Acknowledge with a note');
  await phone.tap('Confirm');
  await phone.sees('1 item, most urgent first');
  expect((await agency.all('audit')).filter(({ reason }) => reason === 'Called the nurse')).toHaveLength(2);

  await phone.sees('Maria Delgado, James Okafor · Aspirin');
  await phone.check('review-double-dose-card');
  await phone.tap('Possible double dose');
  await phone.tap('Acknowledge with a note');
  await phone.fill('What was done', 'Called poison control');
  await phone.tap('Confirm');
  await phone.seesNo('1 more after this one');
  await phone.tap('Acknowledge');
  await phone.sees('Nothing to review');
});
