import { addDays, DAY, dayOf } from '#domain/days.js';

import { addLogin } from '../oauth/logins.js';
import { buildAgency } from './agency-builder.js';
import { demoAgency, emptyAgency, outsiders, TIMEZONE } from './people.js';
import { demoClients, demoPrograms } from './roster.js';

const SET_UP_DAYS_AGO = 90;

// A program's key is its id, so the staff can be assigned before the programs are written.
async function seedAgency(stack, { staff, ...settings }) {
  const agency = await buildAgency(stack, { timezone: TIMEZONE, ...settings });
  const members = {};

  for (const { programs, ...person } of staff) {
    members[person.username] = await agency.addMember({ ...person, programIds: programs });
  }

  return { agency, members };
}

async function seedRoster(agency, made) {
  const waiverStart = dayOf(made.at, TIMEZONE);
  const waiverYear = { waiverStart, waiverEnd: addDays(waiverStart, 364) };
  const [programs, clients, locations] = [{}, {}, {}];

  for (const [id, fields] of Object.entries(demoPrograms)) {
    programs[id] = await agency.add('programs', { id, ...fields }, made);
  }

  for (const { key: id, programs: programIds, locations: places, ...fields } of demoClients) {
    clients[id] = await agency.add(
      'clients',
      { id, programIds, ...(fields.waiverType && waiverYear), ...fields },
      made,
    );
    locations[id] = await agency.addAll(
      'locations',
      places.map((place) => ({ ...made, fields: { clientId: id, ...place } })),
    );
  }

  return { programs, clients, locations };
}

// Resolves to the demo agency, with its members by username and its programs, clients and locations by key.
export async function seed(stack, now = Date.now()) {
  await seedAgency(stack, emptyAgency);
  for (const person of outsiders) await addLogin(stack.addresses, person);

  const { agency, members } = await seedAgency(stack, demoAgency);
  const roster = await seedRoster(agency, { author: members.dana, at: now - SET_UP_DAYS_AGO * DAY });

  return { agency, members, ...roster };
}
