import difference from 'lodash/difference.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import pickBy from 'lodash/pickBy.js';
import union from 'lodash/union.js';

import { isSupervisor, mayFollowChange, mayRead } from '#domain/records/access.js';
import { sameValue } from '#domain/records/revisions.js';

import { isUnknownToServer, streamsOf } from './streams.js';

/**
 * @typedef {object} Scope Which records a phone follows. It is part of the stored progress, and each pull renews it.
 * @property {boolean} supervisor
 * @property {boolean} active False for a deactivated user, whose phone keeps no records.
 * @property {string[]} clientIds The user's assigned clients and, for a supervisor, those that she has opened.
 * @property {number} epoch Rises whenever stored records are to be purged, so that downloads under way start again.
 * @property {boolean} unswept True until the records that are outside this scope have been purged.
 * @property {number} [serverFormat] The server's format when the streams were chosen.
 */

// Whether the phone may keep a record. This goes by the stored scope, and by the user's document only before there is one,
// because cursors and coverage change in the same write as the scope and must agree with what is kept.
export function isInScope(scope, user, entity, record) {
  const { active, clientIds, supervisor } = scope ?? {};
  const reader = scope ? { id: user.id, active, clientIds, role: supervisor && 'supervisor' } : user;

  return mayRead(reader, entity, record) && (entity !== 'conflicts' || mayFollowChange(reader, record));
}

// A scope with cursors for its streams. A change of clients can move a client to another stream, so every stream of an entity
// starts from the oldest cursor that the entity had. A new entity starts now, and its earlier records are downloaded.
function withScope(followed, { cursors, serverTime, serverFormat }, userId) {
  const scope = { ...followed, serverFormat };
  const oldest = (entity) => {
    const known = Object.entries(cursors).filter(([key]) => key.startsWith(`${entity}:`));

    return known.length > 0 ? Math.min(...known.map(([, cursor]) => cursor)) : serverTime;
  };
  const ofStreams = Object.fromEntries(streamsOf(scope, userId).map(({ key, entity }) => [key, oldest(entity)]));
  // If the server is rolled back, its next update must bring the changes since these, as their days still count as downloaded.
  const paused = pickBy(cursors, (_, key) => isUnknownToServer(key.split(':')[0], scope));

  return { scope, cursors: { ...paused, ...ofStreams } };
}

// False after an update of the app has added an entity, until the next pull gives its streams their cursors.
export const hasAllCursors = ({ scope, cursors }, userId) =>
  streamsOf(scope, userId).every(({ key }) => key in cursors);

// The fields of the progress that must change for it to match the user's document, or undefined if none must.
function scopeChange(progress, user) {
  const { scope, coverage } = progress;
  const role = { supervisor: isSupervisor(user), active: user.active };

  if (scope?.supervisor !== role.supervisor || scope.active !== role.active) {
    const fresh = { ...role, clientIds: user.clientIds, epoch: (scope?.epoch ?? 0) + 1, unswept: true };

    return { ...withScope(fresh, progress, user.id), coverage: {}, resume: {} };
  }

  const removed = role.supervisor ? [] : difference(scope.clientIds, user.clientIds);
  const clientIds = union(difference(scope.clientIds, removed), user.clientIds);
  const hasCursors = hasAllCursors(progress, user.id);

  if (hasCursors && scope.serverFormat === progress.serverFormat && sameValue(clientIds, scope.clientIds))
    return undefined;
  if (removed.length === 0) return withScope({ ...scope, clientIds }, progress, user.id);

  return {
    ...withScope({ ...scope, clientIds, epoch: scope.epoch + 1, unswept: true }, progress, user.id),
    coverage: mapValues(coverage, (parties) => omit(parties, removed)),
    resume: {},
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

// A supervisor's phone follows each client that she opens, as a caregiver's would.
export async function followClients({ records, listeners, userId }, clientIds) {
  const { scope } = records.progress();

  if (!scope.supervisor || difference(clientIds, scope.clientIds).length === 0) return;

  await records.updateProgress((progress) =>
    progress.scope.supervisor
      ? withScope({ ...progress.scope, clientIds: union(progress.scope.clientIds, clientIds) }, progress, userId)
      : undefined,
  );
  listeners.renew();
}
