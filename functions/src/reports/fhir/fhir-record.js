import mapValues from 'lodash/mapValues.js';

import { clientVisits, wasPresent } from '../../../../domain/groups/client-visits.js';
import { withGroups } from '../../groups/reports/group-queries.js';
import { doseQueries } from '../../medications/reports/dose-queries.js';
import { recordsInPeriod } from '../source.js';
import { bundleOf, fhirWriter } from './bundle.js';
import { noteResources, observationResources, visitResources } from './care.js';
import { doseResources, orderResources } from './medications.js';
import { authorResources, clientResources } from './people.js';
import { readingResources } from './readings.js';
import { supplyResources } from './supplies.js';
import { taskResources } from './tasks.js';

const each = (entities, query) => Object.fromEntries(entities.map((entity) => [entity, { entity, ...query }]));

// An Encounter has one patient, so a visit that names a housemate gets an id of this client's own.
function withOwnVisits({ attendances, visits, ...found }, client) {
  const housemates = new Set(visits.filter(({ clientId }) => clientId !== client.id).map(({ id }) => id));
  const ownId = (id) => (housemates.has(id) ? `${id}/${client.id}` : id);
  const relinked = (records) => records.map((record) => ({ ...record, visitId: ownId(record.visitId) }));

  return {
    ...found,
    visits: clientVisits(visits, attendances)
      .filter((visit) => visit.clientId === client.id && wasPresent(visit))
      .map((visit) => ({ ...visit, id: ownId(visit.id) })),
    waiverNotes: relinked(found.waiverNotes),
    taskResults: relinked(found.taskResults),
  };
}

/** A client's FHIR bundle: her present details, all her orders and goals, and the care recorded in the period. */
export async function fhirRecord({ source, agency, client, period, now }) {
  const asked = {
    ...doseQueries(period),
    ...each(['supplyEntries'], { days: period }),
    ...each(['programs', 'locations', 'goals']),
    ...each(['visits', 'notes', 'waiverNotes', 'incidents', 'readings', 'goalTrials', 'taskResults'], { days: period }),
  };
  const queries = await withGroups({ source, client }, asked);
  const found = withOwnVisits(
    mapValues(await source.read(queries), (records, name) =>
      queries[name].days ? recordsInPeriod(records, period) : records,
    ),
    client,
  );
  const care = Object.keys(found).flatMap((name) => (queries[name].days ? found[name] : []));
  const writer = fhirWriter(agency, client);
  const resources = [
    ...clientResources({ agency, client }, writer),
    ...authorResources(care, writer),
    ...orderResources(found, { now, timezone: agency.timezone }, writer),
    ...[
      doseResources,
      supplyResources,
      visitResources,
      noteResources,
      observationResources,
      readingResources,
      taskResources,
    ].flatMap((write) => write(found, writer)),
  ];

  return {
    bytes: Buffer.from(JSON.stringify(bundleOf(resources, writer.time(now)))),
    summary: {
      visits: found.visits.length,
      orders: found.orders.length,
      doses: found.entries.length + found.omissions.length,
      notes: found.notes.length + found.waiverNotes.length,
    },
  };
}
