import {
  clientsKept,
  isAgencyWide,
  isAlwaysAgencyWide,
  isByClient,
  isOnDemand,
  workersKept,
} from '#domain/records/phone-scope.js';
import { entities } from '#domain/records/registry.js';

// A party says whose records are meant: a client's id, a worker's id after "@", or AGENCY, which includes everyone.

export const AGENCY = '*';
export const workerParty = (userId) => `@${userId}`;
export const userIdOfParty = (party) => (party.startsWith('@') ? party.slice(1) : null);
export const isClientParty = (party) => party !== AGENCY && !userIdOfParty(party);

export const namedClientsOf = ({ clientId, clientIds }) => (clientId ? [clientId] : clientIds);

/** Whether a query or a job is for clients' latest records. These are never fetched for a worker or the whole agency. */
export const isForLatest = (entity, current) => Boolean(current) && entities[entity].current === 'latest';

/** The parties whose records together answer a query. */
export function partiesOf(entity, query, scope, userId) {
  const { ownField } = entities[entity];
  const byClient = isByClient(entity, scope);
  const forLatest = isForLatest(entity, query.current);
  const forWorker = ownField && query.userId && (scope.supervisor || query.userId === userId);

  if (forWorker && !forLatest) return [workerParty(query.userId)];
  if (byClient && namedClientsOf(query)) return namedClientsOf(query);
  if (query.followed) return byClient ? scope.clientIds : [];
  if (forLatest) return clientsKept(entity, scope);
  if (isAlwaysAgencyWide(entity, scope) || isOnDemand(entity, scope)) return [AGENCY];

  return [...clientsKept(entity, scope), ...(ownField ? [workerParty(userId)] : [])];
}

/** The parties that a record is among the records of. */
export function partiesOfRecord(entity, record) {
  const { ownField } = entities[entity];

  return [AGENCY, record.clientId, ...[record[ownField] ?? []].flat().map(workerParty)].filter(Boolean);
}

/** Gives the test of whether a stream brings the changes to a party's records of an entity, or to its current ones. */
export function streamedParties(entity, current, scope, userId) {
  if (isAgencyWide(entity, scope) && !isForLatest(entity, current)) return () => true;

  const parties = new Set([...clientsKept(entity, scope), ...[userId, ...workersKept(entity, scope)].map(workerParty)]);

  return (party) => parties.has(party);
}

/** The parties whose records of an entity stay on the phone however old they get: the user, and those that it follows. */
export const partiesWithHistory = (entity, scope, userId) => [
  ...(isByClient(entity, scope) ? scope.clientIds : []),
  ...(entities[entity].ownField ? [userId, ...workersKept(entity, scope)].map(workerParty) : []),
];
