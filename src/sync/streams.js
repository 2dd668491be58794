import chunk from 'lodash/chunk.js';

import { clientsKept, isAgencyWide, workersKept } from '#domain/records/phone-scope.js';
import { MOST_IN_VALUES, STORING_DELAY } from '#domain/records/query.js';
import { entities } from '#domain/records/registry.js';

// An older server's rules deny a collection that they do not know, which would fail the whole pull.
export const isUnknownToServer = (entity, scope) => entities[entity]?.sinceFormat > scope.serverFormat;

// The filter for one worker's own records.
export function ownFilter(entity, userId) {
  const { ownField } = entities[entity];

  return [ownField, ownField === 'userIds' ? 'array-contains' : '==', userId];
}

// A stream is one query for an entity's changes, { entity, key, where }, whose cursor is stored under `key`. Together these
// streams bring every change within the phone's scope.
export function streamsOf(scope, userId) {
  return Object.entries(entities).flatMap(([entity, { ownField }]) => {
    const stream = (name, ...where) => ({ entity, key: `${entity}:${name}`, where });

    if (isUnknownToServer(entity, scope)) return [];
    if (isAgencyWide(entity, scope)) return [stream('all')];

    const [clients, workers] = [clientsKept, workersKept].map((kept) => chunk(kept(entity, scope), MOST_IN_VALUES));

    return [
      ...clients.map((ids, index) => stream(index, ['clientId', 'in', ids])),
      ...workers.map((ids, index) => stream(`workers${index}`, [ownField, 'in', ids])),
      ...(ownField ? [stream('own', ownFilter(entity, userId))] : []),
    ];
  });
}

export const changesQuery = ({ entity, key, where }, cursors) => ({
  collection: entity,
  where: [...where, ['receivedAt', '>=', cursors[key] - STORING_DELAY]],
  orderBy: 'receivedAt',
});

// Moves these cursors forward to `to`, and never back.
export const movedCursors = ({ cursors }, keys, to) => ({
  cursors: { ...cursors, ...Object.fromEntries(keys.map((key) => [key, Math.max(cursors[key], to)])) },
});
