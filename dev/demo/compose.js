import keyBy from 'lodash/keyBy.js';

import { createMemoryDatabase } from '#dev/seed/memory-database.js';
import { addDays, DAY, dayOf } from '#domain/calendar/days.js';

import { recordWriter } from '../seed/agency-builder.js';
import { TIMEZONE } from '../seed/people.js';
import { demoClients, demoPrograms } from '../seed/roster.js';
import { demoAbout } from './about.js';
import { addBilling } from './billing.js';
import { addHistory } from './history.js';
import { addPayroll } from './payroll.js';
import { addWorkerDetails } from './team.js';

const SET_UP_DAYS_AGO = 45;

async function addRoster(agency, author, now) {
  const made = { author, at: now - SET_UP_DAYS_AGO * DAY };
  const [clients, locations] = [{}, {}];

  for (const [id, fields] of Object.entries(demoPrograms)) await agency.add('programs', { id, ...fields }, made);

  for (const { key: id, programs: programIds, locations: places, waiverDaysLeft, ...fields } of demoClients) {
    const waiverEnd = waiverDaysLeft && addDays(dayOf(now, TIMEZONE), waiverDaysLeft);
    const waiverYear = waiverEnd && { waiverStart: addDays(waiverEnd, -364), waiverEnd };

    clients[id] = await agency.add('clients', { id, programIds, ...waiverYear, ...fields, ...demoAbout[id] }, made);
    locations[id] = await Promise.all(places.map((place) => agency.add('locations', { clientId: id, ...place }, made)));
  }

  return { clients, locations };
}

// Runs the demo agency's past through the server's code in memory, which takes a fraction of the time that thousands of
// transactions would. `members` are by username. Resolves to the documents, as [{ collection, record }].
export async function composeDemo(settings, members, now) {
  const database = createMemoryDatabase();
  const agency = recordWriter(database, settings);
  const writes = [];

  database.store(Object.values(members).map(({ login, ...record }) => ({ collection: 'users', record })));
  database.watch((stored) => writes.push(...stored));
  await addHistory({ agency, members, ...(await addRoster(agency, members.dana, now)) }, now);
  await addWorkerDetails(agency, members, now);
  await addPayroll({ database, agency, settings, members }, now);
  await addBilling({ database, agency, settings, members }, now);

  return Object.values(keyBy(writes, ({ collection, record }) => `${collection}/${record.id}`));
}
