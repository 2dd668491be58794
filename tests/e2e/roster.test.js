import { expect, test } from 'vitest';

import { newAgency } from '#tests/support/agency.js';
import { HOME } from '#tests/support/defaults.js';
import { openPhone } from '#tests/support/phone.js';

test('acceptance 1: a supervisor’s first sign-in shows zeros and an empty roster', async () => {
  const agency = await newAgency();
  const phone = await openPhone({ size: 'small' });

  await phone.signIn(agency.supervisor);
  await phone.sees('0 min');
  await phone.check('home-new-agency');
  await phone.tap('Clients', 'tab');
  await phone.sees('No clients yet');
  await phone.check('roster-empty');
  expect(await phone.control('Add client').count()).toBe(1);
});

test('acceptance 2: a client added with a program and a location is found by part of the surname', async () => {
  const agency = await newAgency();
  const phone = await openPhone({ size: 'small' });

  await phone.signIn(agency.supervisor);
  await phone.tap('Clients', 'tab');
  await phone.tap('Add client');
  await phone.fill('First name', 'José');
  await phone.tap('Save');
  await phone.sees('This is required.');
  await phone.check('client-editor-errors');

  await phone.tap('Add program');
  await phone.fill('Name', 'Supported Living');
  await phone.fill('Service codes', 'T1019; S5125');
  await phone.check('program-editor');
  await phone.tap('Save');

  await phone.fill('Last name', 'Quiñones');
  await phone.fill('Date of birth', 'March 4, 1950');
  await phone.fill('Record number', '0042');
  await phone.tap('Has allergies');
  await phone.fill('Allergic to', 'Penicillin, latex');
  await phone.control('Save').dblclick();

  await phone.fill('Coordinates', '0, 0');
  await phone.tap('Save');
  await phone.sees('0, 0 is in the ocean');
  await phone.tap('Use my position');
  await phone.sees('Position found');
  await phone.check('location-editor');
  await phone.tap('Save');

  await phone.fill('Search by name or record number', 'QUINO');
  await phone.sees('José Quiñones');
  await expect.poll(() => agency.all('locations')).toMatchObject([{ ...HOME, radiusM: 150 }]);

  const [program] = await agency.all('programs');

  expect(program.serviceCodes).toEqual(['T1019', 'S5125']);
  expect(await agency.all('clients')).toMatchObject([
    { dob: '1950-03-04', recordNo: '0042', programIds: [program.id], allergies: ['Penicillin', 'latex'] },
  ]);
});

test('the roster filters by program, and a caregiver sees only her own clients', async () => {
  const agency = await newAgency();
  const caregiver = await agency.addMember();

  await agency.add('clients');
  await agency.add('programs', { name: 'Day Habilitation' });
  await agency.add('clients', { firstName: 'Maximiliana Wilhelmina', lastName: 'Featherstonehaugh-Cholmondeley' });

  const phone = await openPhone({ size: 'small' });

  await phone.signIn(agency.supervisor);
  await phone.tap('Clients', 'tab');
  await phone.sees('Eleanor Vance');
  await phone.set({ airplane: true });
  await phone.check('roster-offline');
  await phone.tap('Day Habilitation', 'radio');
  await phone.seesNo('Eleanor Vance');
  await phone.fill('Search by name or record number', 'vance');
  await phone.sees('Nothing matches');

  const hers = await openPhone();

  await hers.signIn(caregiver);
  await hers.tap('Clients', 'tab');
  await hers.sees('Eleanor Vance');
  expect(await hers.text('Maximiliana').count()).toBe(0);
  expect(await hers.control('Add client').count()).toBe(0);
});

test('a supervisor edits, archives and restores set-up records', async () => {
  const agency = await newAgency();
  const place = await agency.add('locations');
  const phone = await openPhone({ size: 'small' });
  const archive = async () => {
    await phone.tap('Archive');
    await phone.sees('Archive this record?');
    await phone.tap('Archive');
  };

  await phone.signIn(agency.supervisor);
  await phone.tap('Clients', 'tab');
  await phone.tap('Eleanor Vance');
  await phone.tap('Edit client');
  await phone.tap('Home', 'button');
  await phone.sees('Edit location');
  await archive();
  await expect.poll(() => agency.get('locations', place.id)).toMatchObject({ archived: true });

  // A colleague's change to another field, made while this form is open, survives the save.
  await agency.edit('clients', { id: place.clientId }, { allergies: ['Sulfa'] });
  await phone.fill('Waiver type', 'HCBS');
  await phone.tap('Save');
  await expect
    .poll(() => agency.get('clients', place.clientId))
    .toMatchObject({ waiverType: 'HCBS', allergies: ['Sulfa'] });

  await phone.tap('Edit client');
  await archive();
  await phone.seesNo('Edit client');
  await phone.tap('Back');
  await phone.tap('Archived', 'radio');
  await phone.tap('Eleanor Vance');
  await phone.tap('Edit client');
  await phone.tap('Restore');
  await expect.poll(() => agency.get('clients', place.clientId)).toMatchObject({ archived: false });

  await phone.seesNo('Edit client');
  await phone.tap('Back');
  await phone.tap('Agency', 'tab');
  await phone.tap('Programs');
  await phone.sees('1 client');
  await phone.check('programs');
  await phone.tap('Personal Care');
  await archive();
  await expect.poll(() => agency.all('programs')).toMatchObject([{ archived: true }]);
});
