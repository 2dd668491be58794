import { expect, test } from 'vitest';

import { demoAbout } from '#dev/demo/about.js';
import { NO_PIN } from '#domain/clients/places.js';
import { eveningZone } from '#tests/support/medications.js';
import { expectStored, homeCare, phoneOf } from '#tests/support/visits.js';

const ON_CALL = '(614) 555-0142';

const expectNotice = (phone) => expect.poll(async () => (await phone.controls()).notice);

test('with no signal, a worker finds the way in, calls, and prints a sheet with the dose that she just gave', async () => {
  const { agency, maria, client, location } = await homeCare({ timezone: eveningZone(), onCallPhone: ON_CALL });

  await agency.edit('clients', client, { ...demoAbout.eleanor, allergies: ['Penicillin'] });
  await agency.add('medOrders', { drugName: 'Lisinopril', times: ['12:00'], startDate: agency.day() });

  const phone = await phoneOf(maria, { now: agency.time('12:00') });

  await phone.tap('About');
  await phone.sees('code 4417');
  await phone.tap('Hospital sheet');
  await phone.sees('Last dose recorded: None');
  await phone.set({ airplane: true });
  await phone.restart();
  await phone.tap('Call on-call');
  await expectNotice(phone).toBe(`Dialed ${ON_CALL}`);
  await phone.tap('About');
  await phone.sees('Ellie');
  await phone.check('about');
  expect(await phone.control('Edit About').count()).toBe(0);
  await phone.tap('Directions');
  await expectNotice(phone).toBe(`Opened maps at ${location.lat},${location.lng}`);
  await phone.tap('Call Dr. Anita Rao');
  await expectNotice(phone).toBe('Dialed (614) 555-0161');
  await phone.check('about-contacts');
  await phone.tap('Back');

  await phone.tap('Clock in');
  await phone.sees('Now: Do not resuscitate (DNR)');
  await phone.check('about-handover');
  await phone.tap('1 dose is due now, Lisinopril');
  await phone.seesNo('To do');
  await phone.sees('Choking risk');
  await phone.check('about-dose-form');
  await phone.tap('Given', 'button');
  await phone.sees('2 records waiting to send');

  await phone.set({ language: 'es', textScale: 1.4 });
  await phone.restart();
  await phone.tap('Ficha');
  await phone.sees('No reanimar');
  await phone.check('about-large');
  await phone.tap('Abrir el perfil');
  await phone.seesNo('Ellie');
  await phone.check('about-profile-large');
  await phone.tap('Ficha');
  await phone.tap('Hoja para el hospital');
  await phone.sees(/Last dose recorded: .* PM \(10 mg\)/);
  await phone.check('hospital-sheet');
  await phone.tap('Imprimir o guardar');

  const page = await phone.page.locator('#printed').getAttribute('srcdoc');

  expect(page).toMatch(/Eleanor Vance.*Do not resuscitate.*Penicillin.*Lisinopril.*PM \(10 mg\).*Ruth Vance/s);
  expect(page).not.toContain('Lockbox');
});

test('a supervisor fills in About while a colleague does, and confirms the code status', async () => {
  const { agency, client } = await homeCare({ onCallPhone: ON_CALL });
  const [ruth] = demoAbout.eleanor.contacts;

  await agency.add('locations', { ...NO_PIN, label: 'Day center', address: '900 Foundry Row' });

  const phone = await phoneOf(agency.supervisor);

  await phone.sees(ON_CALL);
  await phone.check('home-on-call');
  await phone.tap('Clients', 'tab');
  await phone.tap('Eleanor Vance');
  await phone.tap('About');
  await phone.tap('Directions, Day center');
  await expectNotice(phone).toBe('Opened maps at 900 Foundry Row');
  await phone.check('about-to-fill-in');
  await phone.tap('Fill in');
  await phone.fill('Preferred name', 'Ellie');
  await phone.check('about-editor');
  await agency.edit('clients', client, { contacts: [ruth], risks: ['falls'] });
  await phone.tap('Add contact');
  await phone.fill('Contact’s name', 'Dr. Rao');
  await phone.fill('Phone', '555');
  await phone.tap('Choking', 'checkbox');
  await phone.tap('Do not resuscitate (DNR)', 'radio');
  await phone.check('about-editor-health');
  await phone.tap('Save');
  await phone.sees('Enter one phone number');
  await phone.check('about-editor-errors');
  await phone.tap('Doctor', 'radio');
  await phone.fill('Phone', '614-555-0161');
  await phone.tap('Save');
  await phone.sees('Change the code status of Eleanor Vance?');
  await phone.tap('Change it');

  await expectStored(agency, 'clients').toMatchObject([
    {
      preferredName: 'Ellie',
      codeStatus: 'dnr',
      risks: ['falls', 'choking'],
      contacts: [ruth, { role: 'doctor', name: 'Dr. Rao', phone: '614-555-0161' }],
    },
  ]);
  await phone.control('Call Ruth Vance').waitFor();
  await phone.tap('Open profile');
  await phone.seesNo('Ellie');
  await phone.sees('Choking risk');
  await phone.check('about-profile');
});
