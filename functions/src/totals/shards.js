import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';

import { isShardOf, KEPT_DAYS_ID, shardIdOf } from '../../../domain/totals/stored-totals.js';

export const keptDaysRecord = async (unit) =>
  (await unit.get('totals', KEPT_DAYS_ID)) ?? { id: KEPT_DAYS_ID, days: [] };

/** @returns {Promise<import('../../../domain/totals/stored-totals.js').KeptDay[]>} */
export const keptDays = async (unit) => (await keptDaysRecord(unit)).days;

export async function putKeptDays(unit, days) {
  unit.put('totals', { ...(await keptDaysRecord(unit)), days });
}

/** Puts parts, given by key, into their shards. `merge(stored, fresh)` gives a shard's parts. An unchanged shard is not written. */
export function putParts(unit, kept, { kind, parts, merge }) {
  const { day } = kept.when;

  async function putShard([id, keys]) {
    const shard = await unit.get('totals', id);
    const before = isShardOf(kept, shard) ? shard.parts : '{}';
    const after = JSON.stringify(merge(JSON.parse(before), pick(parts, keys)));

    if (after !== before) unit.put('totals', { ...shard, id, kind, day, begunAt: kept.begunAt, parts: after });
  }

  return Promise.all(Object.entries(groupBy(Object.keys(parts), (key) => shardIdOf(kind, day, key))).map(putShard));
}
