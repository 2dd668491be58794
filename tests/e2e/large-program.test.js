import times from 'lodash/times.js';
import { expect, test } from 'vitest';

import { FEW_CLIENTS } from '#domain/records/phone-scope.js';
import { eveningAgency, onSlot } from '#tests/support/medications.js';
import { openPhone } from '#tests/support/phone.js';
import { openClient } from '#tests/support/profile.js';
import { db } from '#tests/support/servers.js';
import { addCountedOrder } from '#tests/support/supplies.js';
import { addTask } from '#tests/support/tasks.js';

const DOOR = { lat: 41, lng: -72 };

// Maria has visited Eleanor, and has never met Mei or the others. Each has a dose that is overdue by now.
async function largeProgram() {
  const agency = await eveningAgency();
  const maria = await agency.addMember();
  const james = await agency.addMember({ name: 'James Okoro' });
  const startDate = agency.day();

  for (const index of times(FEW_CLIENTS)) {
    await agency.add('clients', { firstName: `Other${index}`, lastName: 'Stone' });
    await agency.add('medOrders', { drugName: 'Metformin', startDate });
  }

  await agency.add('clients');
  await agency.add('medOrders', { startDate });
  await agency.add('visits', { inAt: agency.time('09:00', -2) }, { author: maria });

  await agency.add('clients', { firstName: 'Mei', lastName: 'Chen', allergies: ['Penicillin'] });
  await agency.add('locations', { address: '9 Harbor Road', ...DOOR });

  const warfarin = await agency.add('medOrders', {
    drugName: 'Warfarin',
    times: ['08:00', '12:00', '17:00'],
    startDate,
  });
  const byJames = { author: james };

  await agency.add('medAdmins', onSlot(agency, warfarin), byJames);
  await agency.add('medOrders', { drugName: 'Ibuprofen', prn: true, minIntervalHours: 6 });
  await agency.add('medAdmins', { givenAt: agency.time('15:00'), prnReason: 'Headache' }, byJames);
  await agency.add('medOrders', { drugName: 'Fentanyl', route: 'transdermal', prn: true, removeAfterHours: 96 });
  await agency.add('medAdmins', { prnReason: 'Pain' }, { ...byJames, at: agency.time('12:00', -4) });
  await agency.add('medOrders', { drugName: 'Alendronate', startDate: agency.day(-5), endDate: agency.day(-5) });
  await addCountedOrder(agency, { drugName: 'Lorazepam', prn: true });
  await addTask(agency, { taskType: 'bathing' });
  await agency.add('goals', { title: 'Walks to the mailbox', targetRate: 80 });
  await agency.add('notes', { text: 'Likes the radio on' }, byJames);

  return { agency, maria };
}

test('in a large program, Home counts her regular clients, and an unplanned visit is safe without a signal', async () => {
  const { agency, maria } = await largeProgram();
  const phone = await openPhone({ size: 'small', position: DOOR });

  await phone.signIn(maria);
  await phone.sees('These figures are for your regular clients');
  await phone.control('Overdue, 1').scrollIntoViewIfNeeded();
  await phone.check('program-home');
  await phone.tap('Meds', 'tab');
  await phone.sees('Lisinopril');
  await phone.seesNo('Warfarin');
  await phone.check('program-round');
  await phone.tap('All my clients');
  await phone.fill('Search by client', 'chen');
  await phone.sees('Fentanyl');
  await phone.sees('Alendronate');
  await phone.check('program-round-all');
  await phone.tap('Home', 'tab');
  await phone.control('Overdue, 1').waitFor();

  await phone.set({ airplane: true });
  await phone.restart();
  await phone.tap('Choose another visit');
  await phone.choose('Client', 'Mei Chen');
  await phone.tap('Clock in');
  await phone.sees('Count Lorazepam');
  await phone.tap('Home', 'tab');
  await phone.sees('Remove patch: Fentanyl');
  await phone.tap(/^Show \d+ more$/);
  await phone.sees('Missed: Warfarin');
  await phone.tap(/^\d+ more to do$/);
  await phone.sees('What others did today is not on this phone');
  await phone.sees('Not downloaded');
  await phone.check('program-door');
  await phone.tap('About');
  await phone.sees('Penicillin');
  await phone.tap('Back');

  await phone.tap('Count Lorazepam');
  await phone.fill('Amount you counted', '11');
  await phone.tap('Save');
  await phone.sees('Not checked');
  await phone.check('program-count');
  await phone.tap('Back');

  await openClient(phone, 'Meds', 'Mei Chen');
  await phone.control('Warfarin, 8:00 AM, Given').waitFor();
  await phone.control('Warfarin, 12:00 PM, Overdue').waitFor();
  await phone.sees('Patches to remove');
  await phone.sees('Alendronate');
  await phone.seesNo('Not downloaded');
  await phone.check('program-client-meds');
  await phone.tap('Ibuprofen, As needed');
  await phone.sees('Too soon');
  await phone.check('program-too-soon');
  await phone.tap('Back');

  for (const tab of ['Behavior', 'Goals', 'Waiver', 'Visits', 'Notes']) {
    await phone.tap(tab, 'tab');
    await phone.sees('Not downloaded');
    await phone.check(`program-${tab.toLowerCase()}`);
  }

  await phone.tap('Add note');
  await phone.fill('Note', 'Covered for James');
  await phone.tap('Save');
  await phone.sees('Covered for James');

  await phone.set({ airplane: false });
  await phone.sees('Likes the radio on');
  await phone.seesNo('Not downloaded');
  await expect.poll(() => agency.all('notes')).toHaveLength(2);
});

test('a new phone shows no figure for her regular clients before it knows who they are', async () => {
  const { agency, maria } = await largeProgram();
  const phone = await openPhone({ size: 'small' });
  const asksForVisits = (body) => /"collectionId":"visits"/.test(body) && !/receivedAt|"open"/.test(body);
  const [visit] = await agency.all('visits');
  const held = [];

  // A visit that arrived within the last minutes would come with the first pull.
  await db.doc(`agencies/${agency.id}/visits/${visit.id}`).update({ receivedAt: new Date(visit.inAt) });
  await phone.page.route(/:runQuery/, (route) => {
    const body = route.request().postData();

    return asksForVisits(body) && !body.includes(agency.day(-1)) ? held.push(route) : route.fallback();
  });
  await phone.signIn(maria);
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await phone.sees('Top goals');
  await phone.settle();
  expect(await phone.control(/^(Incidents in 7 days|Overdue), /).count()).toBe(0);
  await phone.tap('Meds', 'tab');
  await phone.sees('Downloading records…');

  await phone.page.unrouteAll();
  await phone.restart();
  await phone.control('Overdue, 1').waitFor();
  await phone.control('Incidents in 7 days, 0').waitFor();
});
