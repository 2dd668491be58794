import isNull from 'lodash/isNull.js';
import omitBy from 'lodash/omitBy.js';

import { addDays, dayOf, HOUR } from '../../../domain/calendar/days.js';
import { totalsDay, totalsKinds } from '../../../domain/totals/kinds.js';
import { findKeptDay } from '../../../domain/totals/stored-totals.js';
import { inUnit } from '../records/unit-of-work.js';
import { countParts } from './count-parts.js';
import { recountWaiting } from './recount.js';
import { keptDays, putKeptDays, putParts } from './shards.js';

// A phone that syncs as the office closes then has the next morning's totals. Meanwhile each change is counted for both days.
const COUNT_AHEAD = 8 * HOUR;

// A part that is stored already was recounted after the day was begun, and so is as new as this count's, or newer.
const fillIn = (stored, fresh) => omitBy({ ...fresh, ...stored }, isNull);

// Stops keeping the days that are over, or that a new time zone has put too far ahead. Their shards are emptied, since every
// supervisor's phone reads them when it starts.
async function dropOtherDays(unit) {
  const today = dayOf(unit.now, unit.agency.timezone);
  const days = await keptDays(unit);
  const others = days.filter(({ when }) => when.day < today || when.day > addDays(today, 1));

  for (const { when } of others)
    for (const shard of await unit.find('totals', [['day', '==', when.day]]))
      unit.put('totals', { ...shard, parts: '{}' });
  if (others.length > 0)
    await putKeptDays(
      unit,
      days.filter((one) => !others.includes(one)),
    );
}

// Lists the day as kept, from which moment every change to a record has its part recounted.
async function begin(unit, when) {
  const kinds = Object.keys(totalsKinds);

  await dropOtherDays(unit);

  const days = await keptDays(unit);
  const known = findKeptDay(days, when, kinds);
  const fresh = { when, kinds, begunAt: unit.now, counted: false };

  if (!known) await putKeptDays(unit, [...days.filter((one) => one.when.day !== when.day), fresh]);

  return known ?? fresh;
}

async function finish(unit, begun, counts) {
  const days = await keptDays(unit);
  const kept = findKeptDay(days, begun.when, begun.kinds);

  if (kept?.begunAt !== begun.begunAt || kept.counted) return;

  await Promise.all(counts.map((count) => putParts(unit, kept, { ...count, merge: fillIn })));
  await putKeptDays(
    unit,
    days.map((one) => (one === kept ? { ...one, counted: true } : one)),
  );
}

/**
 * Counts the whole agency's totals for today or tomorrow, unless that has been done.
 *
 * @param {import('./recount.js').TotalsCall} call
 */
export async function countDay(call, day) {
  const { database, agency, clock } = call;
  const transact = (work) => inUnit(database, { agency, now: clock() }, work);
  const when = totalsDay(agency, day);
  const begun = await transact((unit) => begin(unit, when));
  const counts = [];

  if (begun.counted) return;

  // One kind at a time, so that only its records are in memory. Empty parts, such as discharged clients', would each cost a
  // shard's read.
  for (const kind of begun.kinds) counts.push({ kind, parts: omitBy(await countParts(call, { kind, when }), isNull) });
  await transact((unit) => finish(unit, begun, counts));
}

/** Has today's totals ready, and tomorrow's from the late afternoon. It also makes up for a recount that failed. */
export async function sweepTotals({ database, agency, now, clock = Date.now }) {
  const call = { database, agency, clock };

  for (const day of new Set([now, now + COUNT_AHEAD].map((at) => dayOf(at, agency.timezone))))
    await countDay(call, day);
  await recountWaiting(call);
}
