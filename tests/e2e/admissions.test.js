import pick from 'lodash/pick.js';
import times from 'lodash/times.js';
import { expect, test } from 'vitest';

import { randomId } from '#functions/records/stored.js';
import { QUEUES } from '#functions/team/assign-clients.js';
import { groupHome } from '#tests/support/groups.js';
import { eveningAgency, eveningZone } from '#tests/support/medications.js';
import { phoneOf } from '#tests/support/visits.js';

// Its 51 members are too many to change with a client, so they change through the program's queue.
async function programOfManyWorkers() {
  const agency = await eveningAgency();
  const other = await agency.add('programs', { name: 'Respite' });
  const large = await agency.add('programs', { name: 'County' });
  const maria = await agency.addMember();

  await agency.add('clients');
  await agency.add('locations');
  await agency.add('medOrders', { startDate: agency.day() });

  const member = pick(await agency.get('users', maria.id), [
    'agencyId',
    'role',
    'active',
    'approved',
    'programIds',
    'clientIds',
    'updatedAt',
  ]);

  await agency.asOf(Date.now(), (unit) =>
    times(50, (index) => unit.put('users', { ...member, id: randomId(), displayName: `Worker ${index}` })),
  );

  const mei = await agency.add('clients', { firstName: 'Mei', lastName: 'Chen', programIds: [other.id] });

  await agency.add('locations', { address: '9 Harbor Road', lat: 41, lng: -72 });
  await agency.add('medOrders', { drugName: 'Warfarin', startDate: agency.day() });

  return { agency, large, maria, mei };
}

async function switchPrograms(office) {
  await office.tap('Edit client');
  for (const name of ['County', 'Respite']) await office.tap(name, 'checkbox');
  await office.tap('Save');
}

test('a client who joins a program of many workers reaches their rounds, and leaves them again', async () => {
  const { agency, large, maria } = await programOfManyWorkers();
  const [office, phone] = [await phoneOf(agency.supervisor), await phoneOf(maria)];

  await phone.control('Overdue, 1').waitFor();
  await office.tap('Clients', 'tab');
  await office.tap('Mei Chen');
  await switchPrograms(office);
  await phone.control('Overdue, 2').waitFor();
  await expect.poll(() => agency.get(QUEUES, large.id)).toMatchObject({ clientIds: [] });
  await office.check('admission-office');

  await phone.tap('Meds', 'tab');
  await phone.tap('Warfarin, 8:00 AM, Overdue');
  await phone.check('admission-dose');
  await switchPrograms(office);
  await phone.sees('This dose cannot be checked');
  await phone.check('admission-dose-gone');
  await phone.tap('Back');
  await phone.control('Lisinopril, 8:00 AM, Overdue').waitFor();
  await phone.seesNo('Mei Chen');
  await phone.seesNo('Not downloaded');
  await phone.check('admission-round-after');
});

test("a signal that drops before a new client's doses arrive leaves the other clients' round as it was", async () => {
  const { agency, large, maria, mei } = await programOfManyWorkers();
  const phone = await phoneOf(maria);
  const isDownloadOfDoses = (body) => /"collectionId":"medAdmins"/.test(body) && !/receivedAt/.test(body);
  const notice = 'Today’s doses for Mei Chen are not on this phone yet.';

  await phone.control('Overdue, 1').waitFor();
  await phone.seesNo('Downloading records');
  await phone.page.route(/:runQuery/, (route) => isDownloadOfDoses(route.request().postData()) || route.fallback());
  await agency.edit('clients', mei, { programIds: [large.id] });
  await phone.tap('Meds', 'tab');
  await phone.sees('Warfarin');
  // Without the silence first, `set` would wait for the download to finish.
  await phone.set({ silentNetwork: true });
  await phone.set({ airplane: true, silentNetwork: false });

  await phone.control('Warfarin, 8:00 AM, Not downloaded').waitFor();
  await phone.control('Lisinopril, 8:00 AM, Overdue').waitFor();
  await phone.sees(notice);
  await phone.check('admission-cut-round');
  await phone.tap('Home', 'tab');
  await phone.control('Overdue, 1').scrollIntoViewIfNeeded();
  await phone.sees(notice);
  await phone.check('admission-cut-home');
  await phone.tap('Choose a visit');
  await phone.choose('Client', 'Eleanor Vance');
  await phone.tap('Clock in');
  await phone.sees('Clocked in since');
  await phone.tap('Home', 'tab');
  await phone.control('1 dose is overdue, Lisinopril').waitFor();
  await phone.check('admission-cut-visit');

  await phone.page.unrouteAll();
  await phone.set({ airplane: false });
  await phone.restart();
  await phone.control('Overdue, 2').waitFor();
  await phone.seesNo(notice);
});

test("a worker is told when her visit's client leaves her program, and keeps the doses of the housemates in her care", async () => {
  const { agency, maria, residents } = await groupHome({ timezone: eveningZone() });
  const other = await agency.add('programs', { name: 'Respite' });

  for (const { id: clientId } of [residents.eleanor, residents.rosa])
    await agency.add('medOrders', { clientId, startDate: agency.day() });

  const phone = await phoneOf(maria);

  await phone.tap('Clock', 'tab');
  await phone.choose('Client', 'Eleanor Vance');
  await phone.tap('Clock in');
  await phone.control('Clock out').waitFor();
  await phone.tap('Home', 'tab');
  await phone.tap('Who is here');
  await phone.tap('Rosa Ibarra', 'checkbox');
  await phone.tap('Done');
  await phone.control('2 doses are overdue').waitFor();
  await expect.poll(() => agency.all('attendances')).not.toEqual([]);

  await agency.edit('clients', residents.eleanor, { programIds: [other.id] });
  await phone.control('1 dose is overdue, Rosa Ibarra').waitFor();
  await phone.sees('Eleanor Vance is no longer one of your clients');
  await phone.seesNo('Downloading records');
  await phone.check('admission-left-mid-visit');
});
