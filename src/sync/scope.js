import difference from 'lodash/difference.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import pickBy from 'lodash/pickBy.js';
import union from 'lodash/union.js';

import { isSupervisor, mayFollowChange, mayRead } from '#domain/records/access.js';
import { assignedIdsOf, FEW_CLIENTS } from '#domain/records/phone-scope.js';
import { sameValue } from '#domain/records/revisions.js';

import { withoutUnstreamed } from './prune.js';
import { isUnknownToServer, streamsOf } from './streams.js';

// Whether the phone may keep a record. This goes by the stored scope, and by the user's document only before there is one,
// because cursors and coverage change in the same write as the scope and must agree with what is kept.
export function isInScope(scope, user, entity, record) {
  const reader = scope
    ? { id: user.id, active: scope.active, clientIds: assignedIdsOf(scope), role: scope.supervisor && 'supervisor' }
    : user;

  return mayRead(reader, entity, record) && (entity !== 'conflicts' || mayFollowChange(reader, record));
}

// The fields of the progress for a new scope. A change of parties can move one to another stream, so every stream of an entity
// starts from the oldest cursor that the entity had. A new entity starts now, and its earlier records are downloaded.
export function withScope(next, progress, userId) {
  const { cursors, serverTime, serverFormat } = progress;
  const scope = { ...next, serverFormat };
  const oldest = (entity) => {
    const known = Object.entries(cursors).filter(([key]) => key.startsWith(`${entity}:`));

    return known.length > 0 ? Math.min(...known.map(([, cursor]) => cursor)) : serverTime;
  };
  const ofStreams = Object.fromEntries(streamsOf(scope, userId).map(({ key, entity }) => [key, oldest(entity)]));
  // If the server is rolled back, its next update must bring the changes since these, as their days still count as downloaded.
  const paused = pickBy(cursors, (_, key) => isUnknownToServer(key.split(':')[0], scope));

  return { scope, cursors: { ...paused, ...ofStreams }, ...withoutUnstreamed({ ...progress, scope }, userId) };
}

// False after an update of the app has added an entity, until the next pull gives its streams their cursors.
export const hasAllCursors = ({ scope, cursors }, userId) =>
  streamsOf(scope, userId).every(({ key }) => key in cursors);

// The fields of the progress that must change for it to match the user's document, or undefined if none must.
function scopeChange(progress, user) {
  const { scope, coverage, neededAt } = progress;
  const role = { supervisor: isSupervisor(user), active: user.active };
  const alwaysFollowed = user.clientIds.length <= FEW_CLIENTS ? user.clientIds : [];

  if (scope?.supervisor !== role.supervisor || scope.active !== role.active) {
    const clients = { clientIds: alwaysFollowed, assignedIds: user.clientIds };
    const fresh = { ...role, ...clients, epoch: (scope?.epoch ?? 0) + 1, unswept: true };

    return { ...withScope(fresh, progress, user.id), coverage: {}, resume: {}, neededAt: {} };
  }

  const before = assignedIdsOf(scope);
  const unassigned = difference(before, user.clientIds);
  const removed = role.supervisor ? [] : unassigned;
  const assignedIds = union(difference(before, unassigned), user.clientIds);
  const next = { ...scope, assignedIds, clientIds: union(difference(scope.clientIds, removed), alwaysFollowed) };
  const hasCursors = hasAllCursors(progress, user.id);

  if (hasCursors && scope.serverFormat === progress.serverFormat && sameValue(assignedIds, scope.assignedIds))
    return undefined;
  if (removed.length === 0) return withScope(next, progress, user.id);

  const left = { ...progress, coverage: mapValues(coverage, (parties) => omit(parties, removed)) };

  return {
    ...withScope({ ...next, epoch: scope.epoch + 1, unswept: true }, left, user.id),
    resume: {},
    neededAt: omit(neededAt, removed),
  };
}

// Sets the scope from the user's document, as the server has just given it, and purges the records that are now outside it.
export async function adoptScope({ records, listeners }, user) {
  if (scopeChange(records.progress(), user)) {
    await listeners.stop();
    await records.updateProgress((progress) => scopeChange(progress, user));
  }

  if (records.progress().scope.unswept) {
    await records.purge();
    await records.updateProgress(({ scope }) => ({ scope: { ...scope, unswept: false } }));
  }
}
