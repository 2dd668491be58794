// The documents in `billingClients`, each of which has one client's findings and unsent lines.
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import map from 'lodash/map.js';
import min from 'lodash/min.js';
import sumBy from 'lodash/sumBy.js';

import { isClean, isRebilling } from '../../../domain/billing/exported-lines.js';
import { inUnit } from '../records/unit-of-work.js';
import { pack, stateIn, unpack } from './stored.js';

const CLIENTS_AT_ONCE = 200;

// `summary` has all that the screens show, so that they need not read every line that is ready.
function clientDocument(id, { findings, lines }, readAt) {
  const ready = lines.filter((line) => isClean(line) && !isRebilling(line));
  const summary = {
    findings,
    rebilling: lines.filter(isRebilling),
    heldCount: lines.filter((line) => !isClean(line)).length,
    ready: Object.entries(groupBy(ready, 'day')).map(([day, own]) => ({
      day,
      lineCount: own.length,
      units: sumBy(own, 'units'),
    })),
  };
  const firstDay = min(map([...findings, ...lines], 'day')) ?? null;

  return { id, readAt, firstDay, pending: Boolean(firstDay), summary: pack(summary), lines: pack(lines) };
}

/** Stores what a check that began at `readAt` found for a client, in place of what was stored for the days `from` on. */
export async function storeResult(unit, clientId, { findings, lines }, { from, readAt }) {
  const stored = await unit.get('billingClients', clientId);
  const merge = (earlier, checked) => [
    ...earlier.filter(({ day }) => day < from && day >= unit.agency.billing.from),
    ...checked.filter((one) => one.clientId === clientId),
  ];

  // A check that began later has seen every change that this one has.
  if (stored?.readAt > readAt) return;

  const merged = {
    findings: merge(stored ? unpack(stored.summary).findings : [], findings),
    lines: merge(stored ? unpack(stored.lines) : [], lines),
  };

  unit.put('billingClients', clientDocument(clientId, merged, readAt));
}

// Gives false, and stores nothing, if another check has changed the client's lines since the export read them.
async function storeUnsent(unit, { id, lines, unsent }) {
  const stored = await unit.get('billingClients', id);

  if (stored.lines !== lines) return false;
  unit.put(
    'billingClients',
    clientDocument(id, { findings: unpack(stored.summary).findings, lines: unsent }, stored.readAt),
  );

  return true;
}

/**
 * Takes a file's lines out of their clients' results, which spares the next look from checking those clients again. It does
 * check them if this is cut short. This is only for new lines, since rebilling one line can change the action of another.
 *
 * @param {{ id: string, lines: string, unsent: object[] }[]} clients Each one's packed `lines` as the export read them, and
 *   those that are not in the file.
 */
export async function removeExported({ database, agency, clock }, fileNo, clients) {
  const store = (work) => inUnit(database, { agency, now: clock() }, work);

  for (const some of chunk(clients, CLIENTS_AT_ONCE)) {
    const stored = await store((unit) => Promise.all(some.map((client) => storeUnsent(unit, client))));

    if (stored.includes(false)) return;
  }

  await store(async (unit) => {
    const state = await stateIn(unit);

    if (state.checkedFileNo === fileNo - 1) unit.put('billingState', { ...state, checkedFileNo: fileNo });
  });
}
