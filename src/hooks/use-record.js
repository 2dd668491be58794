import { weakMapMemoize } from '@reduxjs/toolkit';

import { entities } from '#domain/records/registry.js';

import { useRecords } from './use-records.js';

// A list's records as a Map by id, made once for each list.
export const byId = weakMapMemoize((records) => new Map(records.map((record) => [record.id, record])));

/**
 * One record. A dated record also needs its `day`, and its `clientId` where buckets are split by client. A `userId`
 * keeps a supervisor's phone from downloading the whole agency's day for one worker's record. A record
 * that the server refused is found too, so that its author can correct it, and so is a record that has moved to another
 * day. Unless `withRemoved` is set, a removed record is given as `removed` and not as `record`.
 */
export function useRecord(entity, { id, day, clientId, userId, withRemoved } = {}) {
  const place = entities[entity].period ? { clientId, userId, from: day, to: day } : { clientId };
  const { records, ...state } = useRecords(
    entity,
    id ? { ...place, withRemoved: true, withRefused: true, withMoved: true } : null,
  );
  const found = byId(records).get(id);

  return { id, entity, [found?.deleted && !withRemoved ? 'removed' : 'record']: found, ...state };
}

// A set-up entity's records as a Map by id, for looking names up.
export const useRecordsById = (entity) => byId(useRecords(entity).records);
