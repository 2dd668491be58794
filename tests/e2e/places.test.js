import { expect, test } from 'vitest';

import { NO_PIN } from '#domain/clients/places.js';
import { punchFields } from '#domain/visits/punches.js';
import { newAgency } from '#tests/support/agency.js';
import { HOME } from '#tests/support/defaults.js';
import { fixAt } from '#tests/support/visit-samples.js';
import { phoneOf } from '#tests/support/visits.js';

const expectRecord = (agency, entity, { id }) => expect.poll(() => agency.get(entity, id), { timeout: 45_000 });

test('a housemate shares a place, gets its pin, and later moves out alone', async () => {
  const agency = await newAgency();
  const hers = await agency.add('locations', NO_PIN);
  const walter = await agency.add('clients', { firstName: 'Walter', lastName: 'Brandt' });
  const phone = await phoneOf(agency.supervisor);

  await phone.tap('Clients', 'tab');
  await phone.tap('Walter Brandt');
  await phone.tap('Edit client');
  await phone.tap('Add location');
  await phone.tap('Save');
  await phone.sees('Enter an address or coordinates');
  await phone.fill('Address', '218 alder court.');
  await phone.sees('This is also the address of Eleanor Vance');
  await phone.check('location-same-address');
  await phone.tap('Share that place');
  await phone.check('location-shared');
  await phone.tap('Save');
  await phone.tap(/No map pin yet/);
  await phone.tap('Use my position');
  await phone.sees('Position found');
  await phone.tap('Save');
  await phone.sees('This also changes the place of Eleanor Vance');
  await phone.tap('Change for everyone');
  await expectRecord(agency, 'locations', hers).toMatchObject(HOME);

  await phone.tap('218 Alder Court');
  await phone.choose('Shared with', 'Nobody');
  await phone.fill('Address', '74 Quarry Bend');
  await phone.tap('It has moved');
  await phone.sees('still those of the old address');
  await phone.check('location-moved');
  await phone.fill('Coordinates', '');
  await phone.tap('Save');

  const his = (await agency.all('locations')).find(({ clientId }) => clientId === walter.id);

  await expectRecord(agency, 'locations', his).toMatchObject({ address: '74 Quarry Bend', ...NO_PIN });
  expect(await agency.get('locations', hers.id)).toMatchObject({ address: '218 Alder Court', ...HOME });
});

test('a supervisor sees what a corrected pin would do, offline, and the visits are checked again', async () => {
  const agency = await newAgency();
  const maria = await agency.addMember();
  const visitAt = (fix, daysAgo) =>
    agency.add(
      'visits',
      {
        ...punchFields('in', agency.time('09:00', -daysAgo), fix),
        ...punchFields('out', agency.time('10:00', -daysAgo), { ...fix, accM: 140 }),
      },
      { author: maria },
    );
  const [atPin, away] = [await visitAt(fixAt(0, 10, HOME), 2), await visitAt(fixAt(900, 10, HOME), 1)];
  const phone = await phoneOf(agency.supervisor);

  await phone.tap('Agency', 'tab');
  await phone.tap('Review');
  await phone.tap('Outside the radius');
  await phone.tap('Correct the map pin');
  await phone.sees('1 visit that is on site now would be flagged');
  await phone.set({ airplane: true });
  await phone.tap('Clock-out', 'radio');
  await phone.sees('This position is rough');
  await phone.check('pin-correction');
  await phone.tap('Clock-in', 'radio');
  await phone.tap('Use this position');
  await phone.sees('Pin saved');
  await phone.set({ airplane: false });
  await expectRecord(agency, 'visits', away).toMatchObject({ outsideRadius: false, flags: ['weakFix'] });
  await expectRecord(agency, 'visits', atPin).toMatchObject({ outsideRadius: true });
});
