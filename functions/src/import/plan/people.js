import { fullName } from '../../../../domain/clients/clients.js';
import { foldName } from '../../../../domain/typing/fold-text.js';
import { isCoveredBy } from '../merge-client.js';
import { attempt, ImportProblem } from '../problems.js';
import { stableId } from '../stable-id.js';
import { unpadded } from './described-client.js';
import { indexBy } from './index-by.js';

const numberOf = ({ recordNo }) => foldName(recordNo);
const TRAITS = ['firstName', 'lastName', 'dob'];
const identityOf = (client) => TRAITS.map((field) => foldName(client[field])).join('|');

// One difference among first name, last name and birth date may be a correction or a marriage. Two mean a different
// person.
const isSamePerson = (stored, stated) =>
  TRAITS.filter((field) => !isCoveredBy(stored[field], stated[field], field)).length <= 1;

// Several rows may describe one person, as when a roster has a row for each of her programs.
function groupByRecordNo(entries, problems) {
  const people = new Map();

  for (const entry of entries) {
    attempt(problems, entry.at, () => {
      const person = people.get(numberOf(entry.fields)) ?? { at: entry.at, fields: {}, entries: [], rows: [] };
      const field = Object.keys(person.fields).find(
        (name) => entry.fields[name] && foldName(entry.fields[name]) !== foldName(person.fields[name]),
      );

      if (field) throw new ImportProblem('repeatedNumber', { field, value: entry.fields.recordNo });
      person.fields = { ...entry.fields, ...person.fields };
      person.entries.push(entry);
      if (entry.at.place === 'row') person.rows.push(entry.at);
      if (entry.allergies) (person.allergies ??= []).push(...entry.allergies);
      people.set(numberOf(entry.fields), person);
    });
  }

  return people;
}

/*
 * Joins the files' client entries to the agency's clients. A person is
 * { id, at, fields, entries, rows, allergies, sourceIds, stored }, and `personOf` finds the one whom an order or an allergy names,
 * in these files or among those imported earlier.
 */
export function matchPeople(entries, { agencyId, clients, problems }) {
  const listed = groupByRecordNo(entries, problems);
  const present = clients.filter(({ deleted }) => !deleted);
  const withId = indexBy(clients, ({ id }) => [id]);
  const withNumber = indexBy(present, (client) => [numberOf(client)]);
  const withIdentity = indexBy(present, (client) => [identityOf(client)]);
  const withSource = indexBy(present, ({ sourceIds }) => sourceIds ?? []);
  const people = new Map();

  function storedAs({ fields, sourceIds }, id) {
    const numbered = withNumber(numberOf(fields));
    // The client whom this very row once made is the same person, however a supervisor has corrected her since.
    const same = (client) => client.id === id || isSamePerson(client, fields);
    const unclaimed = (client) => !listed.has(numberOf(client)) && !people.has(client.id);
    const namesakes = withIdentity(identityOf(fields)).filter(unclaimed);

    if (numbered.length > 0 && !numbered.some(same)) {
      throw new ImportProblem('numberTaken', { value: fields.recordNo, name: fullName(numbered[0]) });
    }

    const stored =
      numbered.find((client) => identityOf(client) === identityOf(fields)) ??
      numbered.find(same) ??
      withId(id)[0] ??
      sourceIds.flatMap(withSource).filter(unclaimed).find(same) ??
      namesakes.find((client) => unpadded(client) === unpadded(fields));

    if (!stored && namesakes.length > 0) {
      throw new ImportProblem('namesake', { value: namesakes[0].recordNo, name: fullName(namesakes[0]) });
    }

    return stored;
  }

  for (const person of listed.values()) {
    attempt(problems, person.at, () => {
      const sourceIds = [...new Set(person.entries.flatMap(({ sourceId }) => sourceId || []))];
      const newId = stableId(agencyId, numberOf(person.fields), identityOf(person.fields));
      const stored = storedAs({ ...person, sourceIds }, newId);
      const id = stored?.id ?? newId;

      if (people.has(id)) throw new ImportProblem('namesake', { value: stored.recordNo, name: fullName(stored) });
      people.set(id, { ...person, id, sourceIds, stored });
    });
  }

  const listedWithSource = indexBy(people.values(), ({ sourceIds }) => sourceIds);
  const listedWithNumber = indexBy(people.values(), ({ fields }) => [numberOf(fields)]);

  function personOf({ sourceId, recordNo, inFiles }, { optional = false } = {}) {
    const current = sourceId ? listedWithSource(sourceId) : listedWithNumber(foldName(recordNo));
    const earlier = sourceId ? withSource(sourceId) : withNumber(foldName(recordNo));
    const named = sourceId ? inFiles || current.length > 0 : listed.has(foldName(recordNo));
    const found = named ? current : earlier.map((stored) => people.get(stored.id) ?? { id: stored.id, stored });

    if (found.length === 0 && optional) return undefined;
    if (found.length === 0) throw new ImportProblem(named ? 'patientLeftOut' : 'unknownPatient');
    if (found.length > 1) throw new ImportProblem('ambiguousPatient');
    if (!people.has(found[0].id)) people.set(found[0].id, { ...found[0], fields: {}, entries: [], sourceIds: [] });

    return people.get(found[0].id);
  }

  return { people, personOf };
}
