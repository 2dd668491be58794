import { dayOf } from '../../../domain/calendar/days.js';
import { planImport } from './plan/plan-import.js';
import { readFiles } from './read-files.js';
import { supervisorEdits } from './supervisor-edits.js';

// Only what these entries could touch is read, so a roster never loads the agency's orders.
async function storedFor(database, agencyId, entries) {
  const queries = [
    entries.length > 0 && { collection: 'clients' },
    entries.some(({ programs }) => programs?.length) && { collection: 'programs' },
    entries.some(({ location }) => location) && { collection: 'locations' },
    entries.some(({ kind }) => kind === 'order' || kind === 'orderRow') && { collection: 'medOrders' },
    entries.some(({ kind }) => kind === 'authorization') && { collection: 'authorizations' },
    entries.some(({ deceased }) => deceased) && { collection: 'alerts', where: [['entity', '==', 'clients']] },
  ].filter(Boolean);

  return Object.fromEntries(
    await Promise.all(queries.map(async (query) => [query.collection, await database.find(agencyId, query)])),
  );
}

// The records on which a plan could undo an edit: the edited clients, locations and authorizations that it changes and,
// since a program that seems new may only have been renamed, the programs.
function idsAtRisk({ steps }, { programs = [] }) {
  const changed = steps.filter(
    ({ step, effect }) =>
      ['clients', 'locations', 'authorizations'].includes(step.entity) && effect.status === 'changed',
  );
  const addsProgram = steps.some(({ step, effect }) => step.entity === 'programs' && effect.status === 'new');

  return [...changed.map(({ before }) => before), ...(addsProgram ? programs : [])]
    .filter(({ pastRevs }) => pastRevs)
    .map(({ id }) => id);
}

/**
 * Reads the files and plans their import, writing nothing. Without an agency, the plan is that for an empty one.
 * `readFiles` describes `matches` and `leftOutRows`.
 */
export async function prepareImport(files, { database, agency, now, matches, leftOutRows }) {
  const reading = await readFiles(files, { today: dayOf(now, agency?.timezone ?? 'UTC'), matches, leftOutRows });

  if (!agency) return planImport(reading, { now });

  const stored = await storedFor(database, agency.id, reading.entries);
  const plan = planImport(reading, { now, agencyId: agency.id, stored });
  const findAudit = (where) => database.find(agency.id, { collection: 'audit', where });
  const edits = await supervisorEdits(findAudit, idsAtRisk(plan, stored));

  return edits.length > 0 ? planImport(reading, { now, agencyId: agency.id, stored, edits }) : plan;
}
