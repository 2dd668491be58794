import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { attempt } from '../problems.js';
import { effectOf } from '../steps.js';
import { locationSteps } from './locations.js';
import { matchOrders } from './orders.js';
import { matchPeople } from './people.js';
import { matchPrograms } from './programs.js';

const deathOf = ({ entries }) => entries.find(({ deceased }) => deceased)?.deceased;

function whyLeftOut(person) {
  if (deathOf(person)) return 'deceased';

  const inactive = person.stored?.archived || person.stored?.deleted || person.entries.some((entry) => entry.inactive);

  return inactive ? 'inactiveClients' : null;
}

/**
 * Works out what the result of `readFiles` would do to an agency. `stored` has the agency's records by collection, and
 * is empty when there is no agency. Each step comes with the stored record (`before`), its `effect` and its `client`.
 */
export function planImport(reading, { agencyId = null, stored = {} } = {}) {
  const {
    client: listed = [],
    order: orders = [],
    allergy: allergies = [],
    other = [],
  } = groupBy(reading.entries, 'kind');
  const problems = [...reading.problems];
  const { people, personOf } = matchPeople(listed, { agencyId, clients: stored.clients ?? [], problems });
  const { programsIn, programNames } = matchPrograms(listed, { agencyId, programs: stored.programs ?? [] });
  const locationsOf = new Map(Object.entries(groupBy(stored.locations, 'clientId')));
  const records = new Map(
    Object.entries(stored).flatMap(([entity, list]) => list.map((record) => [`${entity}/${record.id}`, record])),
  );
  const leftOut = other.length > 0 ? { otherResources: other.length } : {};
  const leaveOut = (reason) => (leftOut[reason] = (leftOut[reason] ?? 0) + 1);
  const { takeOrder, orderSteps } = matchOrders({
    orders: stored.medOrders ?? [],
    today: reading.today,
    personOf,
    whyLeftOut,
    leaveOut,
  });
  const steps = new Map();

  function planned(step, person) {
    const before = records.get(`${step.entity}/${step.id}`);

    return { step, before, effect: effectOf(step, before), client: person.stored ?? person.fields };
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
      ...locationSteps(person, { stored: locationsOf.get(clientId), problems }),
      ...orderSteps(person),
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
    }
  }

  for (const entry of allergies) attempt(problems, entry.at, () => takeAllergy(entry));
  for (const entry of orders) attempt(problems, entry.at, () => takeOrder(entry));
  for (const person of people.values()) attempt(problems, person.at, () => takePerson(person));

  return {
    steps: [...steps.values()],
    programNames,
    leftOut,
    ignoredColumns: reading.ignoredColumns,
    problems: sortBy(problems, 'file', ({ row }) => row ?? 0),
  };
}
