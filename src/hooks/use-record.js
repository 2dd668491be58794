import { weakMapMemoize } from '@reduxjs/toolkit';

import { entities } from '#domain/entities.js';

import { useRecords } from './use-records.js';

export const byId = weakMapMemoize((records) => new Map(records.map((record) => [record.id, record])));

// One live record. A dated one also needs its day, and its clientId where its buckets are split by client.
export function useRecord(entity, { id, day, clientId } = {}) {
  const query = entities[entity].period ? { clientId, from: day, to: day } : { clientId };
  const { records, ...state } = useRecords(entity, id ? query : null);

  return { record: byId(records).get(id), ...state };
}

// A set-up entity's records as a Map by id, for looking names up.
export const useRecordsById = (entity) => byId(useRecords(entity).records);
