import { entities } from '../../../domain/records/registry.js';

/** The id of the worker to whom a record belongs, or who recorded it as her own work. Null for any other record. */
export function workerOf(entity, record) {
  const { belongsTo, writer, ownField = 'userId' } = entities[entity];

  if (belongsTo === 'worker') return record[ownField];

  return writer === 'author' ? record.userId : null;
}

/**
 * Whether `child` may name `parent`, each given as { entity, record }. No record names another client's or another worker's.
 * Any record may name one of the agency's, or one of its row's `sharedParents`.
 */
export function mayName(child, parent) {
  const { belongsTo } = entities[parent.entity];
  const { clientId } = child.record;
  const workerId = workerOf(child.entity, child.record);

  if (entities[child.entity].sharedParents?.includes(parent.entity)) return true;
  if (belongsTo === 'client' && clientId) return parent.record.clientId === clientId;

  return !workerId || (workerOf(parent.entity, parent.record) ?? workerId) === workerId;
}
