import difference from 'lodash/difference.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import union from 'lodash/union.js';

import { isSupervisor, mayFollowChange, mayRead } from '#domain/records/access.js';
import { sameValue } from '#domain/records/revisions.js';

import { streamsOf } from './streams.js';

// The stored scope decides, not the user's document, because only the scope changes in one step with cursors and coverage.
export function isInScope(scope, user, entity, record) {
  const { active, clientIds, supervisor } = scope ?? {};
  const reader = scope ? { id: user.id, active, clientIds, role: supervisor && 'supervisor' } : user;

  return mayRead(reader, entity, record) && (entity !== 'conflicts' || mayFollowChange(reader, record));
}

// Clients may move from one stream to another, so each starts from the oldest cursor of its kind.
function withScope(followed, { cursors, serverTime, serverFormat }, userId) {
  const scope = { ...followed, serverFormat };
  const oldest = (entity) => {
    const known = Object.entries(cursors).filter(([key]) => key.startsWith(`${entity}:`));

    return known.length > 0 ? Math.min(...known.map(([, cursor]) => cursor)) : serverTime;
  };

  return {
    scope,
    cursors: Object.fromEntries(streamsOf(scope, userId).map(({ key, entity }) => [key, oldest(entity)])),
  };
}

// `epoch` rises whenever the phone loses the right to something, and voids the downloads that are under way.
function scopeChange(progress, user) {
  const { scope, coverage } = progress;
  const role = { supervisor: isSupervisor(user), active: user.active };

  if (scope?.supervisor !== role.supervisor || scope.active !== role.active) {
    const fresh = { ...role, clientIds: user.clientIds, epoch: (scope?.epoch ?? 0) + 1, unswept: true };

    return { ...withScope(fresh, progress, user.id), coverage: {}, resume: {} };
  }

  const removed = role.supervisor ? [] : difference(scope.clientIds, user.clientIds);
  const clientIds = union(difference(scope.clientIds, removed), user.clientIds);
  // An update of the app can add a kind of record, whose stream then has no cursor yet.
  const hasCursors = streamsOf(scope, user.id).every(({ key }) => key in progress.cursors);

  if (hasCursors && scope.serverFormat === progress.serverFormat && sameValue(clientIds, scope.clientIds))
    return undefined;
  if (removed.length === 0) return withScope({ ...scope, clientIds }, progress, user.id);

  return {
    ...withScope({ ...scope, clientIds, epoch: scope.epoch + 1, unswept: true }, progress, user.id),
    coverage: mapValues(coverage, (holders) => omit(holders, removed)),
    resume: {},
  };
}

// Brings what the phone follows in line with the user's document, as the server has just given it.
export async function adoptScope({ records, listeners }, user) {
  if (scopeChange(records.progress(), user)) {
    await listeners.stop();
    await records.merge({}, (progress) => scopeChange(progress, user));
  }

  if (records.progress().scope.unswept) {
    await records.sweep();
    await records.merge({}, ({ scope }) => ({ scope: { ...scope, unswept: false } }));
  }
}

// A supervisor's phone follows each client that she opens, as a caregiver's would.
export async function followClients({ records, listeners, userId }, clientIds) {
  const { scope } = records.progress();

  if (!scope.supervisor || difference(clientIds, scope.clientIds).length === 0) return;

  await records.merge({}, (progress) =>
    progress.scope.supervisor
      ? withScope({ ...progress.scope, clientIds: union(progress.scope.clientIds, clientIds) }, progress, userId)
      : undefined,
  );
  listeners.renew();
}
