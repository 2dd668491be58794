import { dayOf } from '../../../domain/calendar/days.js';
import { planImport } from './plan/plan-import.js';
import { readFiles } from './read-files.js';

// Only what these entries could touch is read, so a roster never loads the agency's orders.
async function storedFor(database, agencyId, entries) {
  const queries = [
    entries.length > 0 && { collection: 'clients' },
    entries.some(({ programs }) => programs?.length) && { collection: 'programs' },
    entries.some(({ location }) => location) && { collection: 'locations' },
    entries.some(({ kind }) => kind === 'order') && { collection: 'medOrders' },
    entries.some(({ deceased }) => deceased) && { collection: 'alerts', where: [['entity', '==', 'clients']] },
  ].filter(Boolean);

  return Object.fromEntries(
    await Promise.all(queries.map(async (query) => [query.collection, await database.find(agencyId, query)])),
  );
}

// Reads the files and plans their import, writing nothing. Without an agency, the plan is that for an empty one.
export async function prepareImport(files, { database, agency, now }) {
  const reading = await readFiles(files, { today: dayOf(now, agency?.timezone ?? 'UTC') });

  if (!agency) return planImport(reading);

  return planImport(reading, { agencyId: agency.id, stored: await storedFor(database, agency.id, reading.entries) });
}
