import difference from 'lodash/difference.js';
import groupBy from 'lodash/groupBy.js';
import pickBy from 'lodash/pickBy.js';
import sortBy from 'lodash/sortBy.js';

import { fullName } from '../../../../domain/clients/clients.js';
import { attempt, problemAt } from '../problems.js';
import { effectOf } from '../steps.js';
import { matchAuthorizations } from './authorizations.js';
import { indexBy } from './index-by.js';
import { listedOrders } from './listed-orders.js';
import { locationPlanner } from './locations.js';
import { matchOrders } from './orders.js';
import { matchPeople } from './people.js';
import { matchPrograms, programWarnings } from './programs.js';

const deathOf = ({ entries }) => entries.find(({ deceased }) => deceased)?.deceased;

function whyLeftOut(person) {
  if (deathOf(person)) return 'deceased';

  const inactive = person.stored?.archived || person.stored?.deleted || person.entries.some((entry) => entry.inactive);
  // A roster with a row for each program may show a client as discharged from only one of them.
  const discharged = person.entries.length > 0 && person.entries.every((entry) => entry.discharged);

  return inactive || discharged ? 'inactiveClients' : null;
}

/**
 * Works out what the result of `readFiles` would do to an agency. `stored` has the agency's records by collection, and
 * is empty when there is no agency. `edits` are the audit entries of supervisors' edits to them. Each step comes with the
 * stored record (`before`), its `effect`, its `client` and the spreadsheet `rows` that it is from.
 */
export function planImport(reading, { now, agencyId = null, stored = {}, edits = [] }) {
  const {
    client: listed = [],
    order: resourceOrders = [],
    orderRow: orderRows = [],
    allergy: allergies = [],
    authorization: authorizations = [],
    other = [],
  } = groupBy(reading.entries, 'kind');
  const problems = [...reading.problems];
  const clients = [...listed.map(({ fields }) => fields), ...(stored.clients ?? []).filter(({ deleted }) => !deleted)];
  const orders = [...resourceOrders, ...listedOrders(orderRows, { clients, problems })];
  const { people, personOf } = matchPeople(listed, { agencyId, clients: stored.clients ?? [], problems });
  const editsOf = indexBy(edits, ({ recordId }) => [recordId]);
  const { programsIn, programNames } = matchPrograms(listed, { agencyId, programs: stored.programs ?? [], editsOf });
  const locationSteps = locationPlanner({ stored: stored.locations, problems });
  const records = new Map(
    Object.entries(stored).flatMap(([entity, list]) => list.map((record) => [`${entity}/${record.id}`, record])),
  );
  const leftOut = pickBy({ otherResources: other.length, chosenRows: reading.rowsLeftOut });
  const leaveOut = (reason) => (leftOut[reason] = (leftOut[reason] ?? 0) + 1);
  const { takeOrder, orderSteps, orderWarnings, rowsOfOrder } = matchOrders({
    orders: stored.medOrders ?? [],
    now,
    today: reading.today,
    personOf,
    whyLeftOut,
    leaveOut,
  });
  const { takeAuthorization, rowsOfAuthorization } = matchAuthorizations({
    stored: stored.authorizations ?? [],
    clients,
    personOf,
    whyLeftOut,
    leaveOut,
  });
  const steps = new Map();

  function planned(step, person) {
    const before = records.get(`${step.entity}/${step.id}`);
    const effect = effectOf(step, before, { edits: editsOf(step.id) });
    const rows =
      step.entity === 'medOrders' ? rowsOfOrder.get(step.id) : (rowsOfAuthorization.get(step.id) ?? person.rows);

    return { step, before, effect, client: person.stored ?? person.fields, rows };
  }

  function warningsOf({ before, client, effect: { changes, overruled } }, at) {
    const joined = difference(changes.programIds, before?.programIds).flatMap(
      (id) => records.get(`programs/${id}`) ?? [],
    );
    const editsKept = overruled.map(({ field, value }) => ({
      code: 'editStands',
      values: { field, name: fullName(client), value: field === 'programIds' ? programNames.get(value) : value },
    }));

    return [...programWarnings(joined, at), ...editsKept.map((problem) => problemAt(at, 'value', problem))];
  }

  function takeAllergy({ patient, names }) {
    if (!names) return leaveOut('inactiveAllergies');

    const person = personOf(patient);

    if (whyLeftOut(person)) return leaveOut('theirAllergies');
    (person.allergies ??= []).push(...names);
  }

  function stepsFor(person) {
    const { id: clientId, entries, fields, sourceIds } = person;
    const programs = [...new Set(entries.flatMap((entry) => entry.programs ?? []).flatMap(programsIn))];
    const programIds = programs.map(({ id }) => id);

    return [
      ...programs.map(({ id, name }) => ({ entity: 'programs', id, fields: { name } })),
      { entity: 'clients', id: clientId, fields: { ...fields, programIds, sourceIds, allergies: person.allergies } },
      ...locationSteps(person),
      ...orderSteps(person),
      ...(person.authorizationSteps ?? []),
    ];
  }

  function takePerson(person) {
    const reason = whyLeftOut(person);
    const fields = { clientId: person.id, detail: deathOf(person)?.on };
    const notices =
      reason === 'deceased' && person.stored && !person.stored.archived
        ? [{ entity: 'alerts', id: `importDeceased_${person.id}`, fields }]
        : [];

    if (reason) leaveOut(reason);
    for (const one of (reason ? notices : stepsFor(person)).map((step) => planned(step, person))) {
      steps.set(`${one.step.entity}/${one.step.id}`, one);
      if (one.step.entity === 'clients') problems.push(...warningsOf(one, person.at));
      if (one.step.entity === 'authorizations') problems.push(...warningsOf(one, one.rows[0]));
    }

    if (!reason) problems.push(...orderWarnings(person));
  }

  for (const entry of allergies) attempt(problems, entry.at, () => takeAllergy(entry));
  for (const entry of orders) attempt(problems, entry.at, () => takeOrder(entry));
  for (const entry of authorizations) attempt(problems, entry.at, () => takeAuthorization(entry));
  for (const person of people.values()) attempt(problems, person.at, () => takePerson(person));

  return {
    steps: [...steps.values()],
    programNames,
    leftOut,
    tables: reading.tables,
    problems: sortBy(problems, 'file', ({ row }) => row ?? 0),
  };
}
