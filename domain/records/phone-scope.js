import { entities } from './registry.js';

/**
 * Whose changes a phone hears of. It is part of the stored progress.
 *
 * @typedef {object} Scope
 * @property {boolean} supervisor
 * @property {boolean} active False for a deactivated user, whose phone keeps no records.
 * @property {string[]} clientIds The clients that it follows, which means that it keeps their history.
 * @property {string[]} [assignedIds] The user's assigned clients. If it is absent, they are `clientIds`.
 * @property {string[]} [workerIds] The other workers that a supervisor's phone follows.
 * @property {string[]} [agencyEntities] The entities with `agencyOnDemand` for which it follows the whole agency.
 * @property {number} epoch Rises whenever stored records are to be purged, so that downloads under way start again.
 * @property {boolean} unswept True until the records that the user may no longer read have been purged.
 * @property {number} [serverFormat] The server's format when the streams were chosen.
 */

/** A phone follows every assigned client if there are at most this many. Their 35 days of care are about 7 MB. */
export const FEW_CLIENTS = 20;

export const assignedIdsOf = (scope) => scope.assignedIds ?? scope.clientIds;

export const hasFewClients = (scope) => assignedIdsOf(scope).length <= FEW_CLIENTS;

/** Whether this is a caregiver's phone that follows only some of her clients. */
export const isCaregiverOfMany = (scope) => !scope.supervisor && !hasFewClients(scope);

/** Whether the phone hears of all the agency's records of an entity without anyone asking. */
export function isAlwaysAgencyWide(entity, scope) {
  const { readers, agencyDays } = entities[entity];

  return readers === 'members' || (scope.supervisor && agencyDays !== null);
}

/** Whether it hears of the agency's or another worker's only while it follows them. */
export const isOnDemand = (entity, scope) => Boolean(scope.supervisor && entities[entity].agencyOnDemand);

/** Whether it hears of all the agency's now. */
export const isAgencyWide = (entity, scope) =>
  isAlwaysAgencyWide(entity, scope) || Boolean(scope.agencyEntities?.includes(entity));

/** Whether it may ask for one client's. */
export function isByClient(entity, scope) {
  const { readers, ofClient } = entities[entity];

  return readers === 'assignees' || Boolean(scope.supervisor && ofClient);
}

/** Whether it hears of every assigned client's, followed or not. */
export const isForAllAssigned = (entity, scope) =>
  !scope.supervisor && entities[entity].readers === 'assignees' && Boolean(entities[entity].assignedDays);

/** The clients whose records of an entity it keeps. */
export function clientsKept(entity, scope) {
  if (!isByClient(entity, scope)) return [];

  return isForAllAssigned(entity, scope) ? assignedIdsOf(scope) : scope.clientIds;
}

/** The other workers whose records of an entity it keeps. */
export const workersKept = (entity, scope) =>
  (entities[entity].ownField && isOnDemand(entity, scope) && scope.workerIds) || [];
