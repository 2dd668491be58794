import difference from 'lodash/difference.js';
import intersection from 'lodash/intersection.js';
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import union from 'lodash/union.js';

import { DAY, dayOf } from '#domain/calendar/days.js';
import { assignedIdsOf, hasFewClients, isForAllAssigned, isOnDemand } from '#domain/records/phone-scope.js';
import { entities } from '#domain/records/registry.js';
import { currentBucketOf } from '#src/storage/bucket-names.js';

import {
  AGENCY,
  isClientParty,
  namedClientsOf,
  partiesOf,
  partiesOfRecord,
  streamedParties,
  userIdOfParty,
  workerParty,
} from './parties.js';
import { withoutOldDays } from './prune.js';
import { withScope } from './scope.js';

/*
 * A phone follows a client, a worker or the agency while it has a reason to. `progress.neededAt` has the server's time at
 * which each was last needed: under its party, or for the agency under "*" and the entity.
 */

/**
 * @typedef {object} Reason Why a phone needs records that no screen has asked for. Features list theirs in src/features.js.
 * @property {(scope: import('#domain/records/phone-scope.js').Scope) => boolean} appliesTo
 * @property {string[]} reads The entities whose changes can change its answer.
 * @property {(today: string) => Function} find Gives a thunk that resolves to Needs, from what the phone has stored.
 *
 * @typedef {object} Needs
 * @property {string[]} [clientIds] Clients to follow.
 * @property {[string, object][]} [queries] [entity, query] pairs to keep downloaded, as if a screen showed them.
 */

// Following the agency brings thousands of changes a day, so it outlasts only a long weekend.
const LAPSES_AFTER = { agency: 4 * DAY, others: 14 * DAY };

const entityOfKey = (key) => (key.startsWith(AGENCY) ? key.slice(1) : null);

// The keys in `neededAt` of those whom the phone must follow to answer a query.
function keysFor([entity, query], scope, userId) {
  if (!entities[entity].period || isForAllAssigned(entity, scope)) return [];

  const onDemand = isOnDemand(entity, scope);
  const named = namedClientsOf(query) ?? [];
  const others = (onDemand ? partiesOf(entity, query, scope, userId) : []).flatMap((party) => {
    if (party === AGENCY) return AGENCY + entity;

    return isClientParty(party) || userIdOfParty(party) === userId ? [] : party;
  });

  return [...(scope.supervisor ? named : intersection(named, assignedIdsOf(scope))), ...others];
}

// A need is noted once a day, which spares the disk a write for each screen.
const notNoted = (keys, { neededAt, serverTime }) => keys.filter((key) => !(neededAt[key] > serverTime - DAY));

/** Whether sync must hear of this query, to begin following someone or to go on with it. */
export const isNewNeed = (progress, userId, pair) =>
  Boolean(progress.scope) && notNoted(keysFor(pair, progress.scope, userId), progress).length > 0;

// The scope that follows just those with these keys. Lists keep their order, so that few listeners have to start again.
function following(scope, keys) {
  const inOrder = (before = [], wanted) => union(intersection(before, wanted), wanted);
  const clientIds = keys.filter((key) => !entityOfKey(key) && isClientParty(key));
  const assigned = assignedIdsOf(scope);
  const allowed = scope.supervisor ? clientIds : intersection(clientIds, assigned);

  return {
    ...scope,
    assignedIds: assigned,
    clientIds: inOrder(scope.clientIds, union(hasFewClients(scope) ? assigned : [], allowed)),
    workerIds: inOrder(scope.workerIds, keys.map(userIdOfParty).filter(Boolean)),
    agencyEntities: inOrder(scope.agencyEntities, keys.map(entityOfKey).filter(Boolean)),
  };
}

const keysOf = ({ clientIds, workerIds = [], agencyEntities = [] }) => [
  ...clientIds,
  ...workerIds.map(workerParty),
  ...agencyEntities.map((entity) => AGENCY + entity),
];

const followsSame = (one, other) => isEqual(keysOf(one), keysOf(other));

// A current record whose changes no stream brought may have stopped being current, and no download would say so. Only a
// supervisor's phone has such records: from a party that it has followed, or from the answer to a decision.
async function purgeUnstreamedCurrent({ records, userId }, scope, clientIds) {
  if (!scope.supervisor) return;

  for (const [entity, { current }] of Object.entries(entities)) {
    if (current !== 'latest' && !(current === 'open' && isOnDemand(entity, scope))) continue;

    const isStreamed = streamedParties(entity, true, scope, userId);
    const names = current === 'latest' ? clientIds.map((id) => currentBucketOf(entity, id)) : [currentBucketOf(entity)];

    await records.purge(names, (_, record) => partiesOfRecord(entity, record).some(isStreamed));
  }
}

/**
 * Follows those whom the features' reasons and the screens need. Gives the [entity, query] pairs that must be downloaded.
 *
 * @param {import('./engine.js').SyncContext} context
 */
export async function followNeeded(context) {
  const { records, account, clock, listeners, userId } = context;
  const needs = await context.findNeeds(dayOf(clock.now(), account.current().agency.timezone));
  const { open, closed } = context.screenQueries();
  const queries = [...open, ...needs.flatMap((need) => need.queries ?? [])];
  const regularIds = union(...needs.map((need) => need.clientIds)).sort();

  function change(progress) {
    const keys = union(regularIds, ...[...queries, ...closed].map((pair) => keysFor(pair, progress.scope, userId)));
    const noted = notNoted(keys, progress).map((key) => [key, progress.serverTime]);
    const scope = following(progress.scope, union(keysOf(progress.scope), keys));

    return {
      regularIds: needs.length > 0 ? regularIds : null,
      neededAt: { ...progress.neededAt, ...Object.fromEntries(noted) },
      ...(!followsSame(scope, progress.scope) && withScope(scope, progress, userId)),
    };
  }

  const { scope } = records.progress();
  const wider = change(records.progress()).scope;

  if (wider) await purgeUnstreamedCurrent(context, scope, difference(wider.clientIds, scope.clientIds));
  await records.updateProgress(change);
  if (records.progress().scope !== scope) listeners.renew();

  return queries;
}

/**
 * Once a day, stops following those who have long not been needed, and gives up the old days of those who are not followed.
 *
 * @param {import('./engine.js').SyncContext} context
 */
export async function stopFollowingUnneeded(context) {
  const { records, account, listeners, userId } = context;
  const today = dayOf(records.progress().serverTime, account.current().agency.timezone);

  if (records.progress().lapsesCheckedOn === today) return;

  const queries = await followNeeded(context);
  const before = records.progress().scope;

  await records.updateProgress((progress) => {
    const lasts = (key) => LAPSES_AFTER[entityOfKey(key) ? 'agency' : 'others'];
    const neededAt = pickBy(progress.neededAt, (at, key) => progress.serverTime - at <= lasts(key));
    const scope = following(progress.scope, Object.keys(neededAt));
    const narrowed = !followsSame(scope, progress.scope);
    const next = { ...progress, ...(narrowed && withScope({ ...scope, epoch: scope.epoch + 1 }, progress, userId)) };

    return { ...next, neededAt, lapsesCheckedOn: today, ...withoutOldDays(next, { userId, today, queries }) };
  });

  const { scope } = records.progress();

  if (scope === before) return;

  listeners.renew();
  await purgeUnstreamedCurrent(context, scope, difference(before.clientIds, scope.clientIds));
}
