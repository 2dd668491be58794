import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import once from 'lodash/once.js';
import uniq from 'lodash/uniq.js';

import { liveFrom } from '../../../domain/records/matters-until.js';
import { MOST_IN_VALUES } from '../../../domain/records/query.js';
import { entities } from '../../../domain/records/registry.js';
import { countPart, totalsKinds } from '../../../domain/totals/kinds.js';
import { logFailure } from '../log-failure.js';

/** The query for one of a kind's reads, for the parts with these `keys` or else for the whole agency. */
export function readQuery([entity, queryOn], { by, keys, when, now }) {
  const { from, to, current } = queryOn?.(when) ?? {};
  const isLive = entities[entity].current === 'live';
  const where = [
    keys && [by, 'in', keys],
    current && (isLive ? ['mattersUntil', '>=', liveFrom(now)] : ['status', '==', 'open']),
    from && ['day', '>=', from],
    to && ['day', '<=', to],
  ];

  return { collection: entity, where: where.filter(Boolean) };
}

/**
 * Counts the parts of a kind that have these `keys`, or else all, and gives them by key. It reads outside any transaction, whose
 * locks would delay the phones that are sending more records.
 */
export async function countParts({ database, agency, clock }, { kind, when, keys }) {
  const { by, reads } = totalsKinds[kind];
  const batches = keys ? chunk(keys, MOST_IN_VALUES) : [undefined];

  async function readByKey([name, read]) {
    const queries = batches.map((some) => readQuery(read, { by, keys: some, when, now: clock() }));
    const records = (await Promise.all(queries.map((query) => database.find(agency.id, query)))).flat();

    return [
      name,
      groupBy(
        records.filter((record) => !record.deleted && record[by]),
        by,
      ),
    ];
  }

  const found = Object.fromEntries(await Promise.all(Object.entries(reads).map(readByKey)));
  const recordsOf = (key) => mapValues(found, (byKey) => byKey[key] ?? []);
  const logFirstFailure = once(logFailure);

  return Object.fromEntries(
    (keys ?? uniq(Object.values(found).flatMap(Object.keys))).map((key) => [
      key,
      countPart(totalsKinds[kind], recordsOf(key), when, logFirstFailure),
    ]),
  );
}
