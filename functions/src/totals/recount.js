import isNull from 'lodash/isNull.js';
import omitBy from 'lodash/omitBy.js';
import uniq from 'lodash/uniq.js';

import { MINUTE } from '../../../domain/calendar/days.js';
import { inUnit } from '../records/unit-of-work.js';
import { countParts } from './count-parts.js';
import { keptDays, keptDaysRecord, putParts } from './shards.js';

/** @typedef {{ database: import('../records/database.js').Database, agency: object, clock: () => number }} TotalsCall */

export const WAITING_QUERY = { collection: 'recounts', orderBy: 'receivedAt', limit: 200 };

// A recount takes seconds, so one that has waited this long has failed or is held up.
const LATE_AFTER = 2 * MINUTE;

async function putBehindSince(unit, behindSince) {
  const record = await keptDaysRecord(unit);

  if ((record.behindSince ?? null) !== behindSince) unit.put('totals', { ...record, behindSince });
}

// Tells the phones if the `oldest` recount is late. That comes before the count, which may fail again or never end.
async function beginRun(unit, oldest) {
  if (oldest.receivedAt < unit.now - LATE_AFTER && (await unit.get('recounts', oldest.id)))
    await putBehindSince(unit, oldest.receivedAt);

  return keptDays(unit);
}

// While a day's first count is under way, an empty part is stored as null, so that the count does not put an older one there.
const mergeOn =
  ({ counted }) =>
  (stored, fresh) =>
    counted ? omitBy({ ...stored, ...fresh }, isNull) : { ...stored, ...fresh };

// Stores the parts and removes the `waiting` documents that asked for them. If another run has removed one of those first, it
// may have read newer records, so this run stores nothing.
async function store(unit, waiting, counts) {
  const [days, ...still] = await Promise.all([keptDays(unit), ...waiting.map(({ id }) => unit.get('recounts', id))]);

  if (!still.every(Boolean)) return false;

  for (const { id } of waiting) unit.remove('recounts', id);
  await putBehindSince(unit, null);
  await Promise.all(
    counts.map(({ begunAt, when, ...count }) => {
      const kept = days.find((one) => one.begunAt === begunAt && one.when.day === when.day);

      return kept && putParts(unit, kept, { ...count, merge: mergeOn(kept) });
    }),
  );

  return true;
}

/**
 * Counts afresh every part that is waiting in `recounts`. Runs may repeat and overlap.
 *
 * @param {TotalsCall} call
 */
export async function recountWaiting(call) {
  const { database, agency, clock } = call;
  const transact = (work) => inUnit(database, { agency, now: clock() }, work);

  for (let isDone = false; !isDone;) {
    const waiting = await database.find(agency.id, WAITING_QUERY);

    if (waiting.length === 0) return;

    const countKind = async ({ when, begunAt }, kind) => {
      const keys = uniq(waiting.flatMap((one) => one.keys[kind] ?? []));

      return { when, begunAt, kind, parts: await countParts(call, { kind, when, keys }) };
    };
    const days = await transact((unit) => beginRun(unit, waiting[0]));
    const counts = await Promise.all(days.flatMap((kept) => kept.kinds.map((kind) => countKind(kept, kind))));

    isDone = (await transact((unit) => store(unit, waiting, counts))) && waiting.length < WAITING_QUERY.limit;
  }
}
