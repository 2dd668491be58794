import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';

import { limits } from '../../../../domain/records/limits.js';
import { foldName } from '../../../../domain/typing/fold-text.js';
import { attempt, ImportProblem } from '../problems.js';
import { shortened } from '../values.js';
import { describedClientFinder } from './described-client.js';

function joinedSource(sources) {
  const active = sources.filter(({ status }) => status === 'active');
  const all = (field, separator) => uniq(active.flatMap((source) => source[field] || [])).join(separator);
  const dosageText = all('dosageText', '\n');

  if (active.length === 0) return { status: sources[0].status };
  if (dosageText.length > limits.longText)
    throw new ImportProblem('tooLong', { field: 'dosageText', limit: limits.longText });

  return {
    ...active[0],
    dosageText: dosageText || null,
    prescriber: shortened(all('prescriber', ', ')) || null,
    purpose: shortened(all('purpose', ', ')) || null,
  };
}

/**
 * The order entries for the rows of medication lists. A client's rows for one drug, such as a morning and an evening
 * row, are one order. A stopped row beside an active one is that order's past, and is left out of it.
 */
export function listedOrders(rows, { clients, problems }) {
  if (rows.length === 0) return [];

  const recordNoOf = describedClientFinder(clients);
  const [placed, orders] = [[], []];

  for (const row of rows)
    attempt(row.source ? problems : [], row.at, () => placed.push({ ...row, recordNo: recordNoOf(row.described) }));

  for (const group of Object.values(
    groupBy(placed, ({ recordNo, key }) => JSON.stringify([foldName(recordNo), key])),
  )) {
    const read = group.filter(({ source }) => source);
    const [{ at, recordNo, key, drugName }] = [...read, ...group];
    const order = { kind: 'order', at, patient: { recordNo }, key, drugName };
    // The row that was not read may be the active one.
    const isUnknown = read.length < group.length && !read.some(({ source }) => source.status === 'active');

    attempt(problems, at, () =>
      orders.push(
        isUnknown
          ? order
          : { ...order, rows: read.map((row) => row.at), source: joinedSource(read.map(({ source }) => source)) },
      ),
    );
  }

  return orders;
}
