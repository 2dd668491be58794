import { addDays, DAY, dayOf } from '#domain/calendar/days.js';

import { TIMEZONE } from '../seed/people.js';

const LASTS_DAYS = { CPR: 730, 'Medication training': 365 };

// The days that are left on a worker's credential, where it needs renewal.
const DAYS_LEFT = { james: { CPR: 12 }, andre: { 'Medication training': -2 } };

/** Gives each member a phone number, an employee number and credentials. */
export async function addWorkerDetails(agency, members, now) {
  const today = dayOf(now, TIMEZONE);

  for (const [index, [username, { id }]] of Object.entries(members).entries()) {
    const credentials = Object.entries(LASTS_DAYS).map(([name, days], serial) => {
      const expiresOn = addDays(today, DAYS_LEFT[username]?.[name] ?? days - 60 - 30 * index);

      return { id: `credential-${serial}`, name, issuedOn: addDays(expiresOn, -days), expiresOn };
    });
    const details = { phone: `(614) 555-0${160 + index}`, employeeNo: String(1041 + index), credentials };

    await agency.asOf(now - DAY, async (unit) => unit.put('users', { ...(await unit.get('users', id)), ...details }));
  }
}
