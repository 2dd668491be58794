import { isSupervisor } from '../records/access.js';

const unarchived = (records) => records.filter(({ archived }) => !archived);

/**
 * The steps from a new agency to its first visit, in order, as [{ name, done }]. Each is judged so that a caregiver can
 * clock in once all before the last are done. The location's step also has the `client` to give one to, if there is one.
 */
export function firstSteps({ agency, programs, clients, locations, users, hasVisits }) {
  const ready = unarchived(programs).filter(({ serviceCodes }) => serviceCodes.length > 0);
  const programsOf = ({ programIds }) => ready.filter(({ id }) => programIds.includes(id));
  const enrolled = unarchived(clients).filter((client) => programsOf(client).length > 0);
  const locatedIds = new Set(unarchived(locations).map(({ clientId }) => clientId));
  const located = enrolled.filter(({ id }) => locatedIds.has(id));
  // Until a client can be visited, any program will do for the caregiver.
  const wanted = new Set(located.length > 0 ? located.flatMap(programsOf) : ready);
  const canVisit = (user) => user.active && !isSupervisor(user) && programsOf(user).some((one) => wanted.has(one));

  return [
    { name: 'onCall', done: Boolean(agency.onCallPhone) },
    { name: 'program', done: ready.length > 0 },
    { name: 'client', done: enrolled.length > 0 },
    { name: 'location', done: located.length > 0, client: enrolled[0] },
    { name: 'caregiver', done: users.some(canVisit) },
    { name: 'visit', done: hasVisits },
  ];
}
