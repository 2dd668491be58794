import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';

import { ImportProblem } from '../problems.js';
import { stableId } from '../stable-id.js';
import { orderWarner } from './order-warnings.js';

const UNLISTED = { status: 'active', listed: false };

const originOf = (source) => source.origin ?? 'fhir';

function isRunning({ source, versions, archived, deleted }, today) {
  const last = versions.at(-1);

  return source?.status === 'active' && !archived && !deleted && !last?.stopped && (last?.endDate ?? today) >= today;
}

/**
 * Joins the files' orders to the agency's. `takeOrder` is called with each order entry, and then `orderSteps` gives a
 * person's steps. An entry without a `source` stands for an order that is in the files but is not being imported, and
 * one with `partial` comes from a list that is known to be incomplete.
 */
export function matchOrders({ orders, now, today, personOf, whyLeftOut, leaveOut }) {
  const storedIds = new Set(orders.map(({ id }) => id));
  const archivedIds = new Set(orders.filter(({ archived }) => archived).map(({ id }) => id));
  const storedOf = new Map(Object.entries(groupBy(orders, 'clientId')));
  const foundFor = memoize(() => ({
    sources: new Map(),
    unmatched: new Map(),
    ids: new Set(),
    origins: new Set(),
    partial: false,
  }));
  const rowsOfOrder = new Map();
  const warningsFor = orderWarner({ orders, now, today });
  let repeatsAnExport = false;

  function takeOrder(entry) {
    const { patient, key, source, rows, partial = false } = entry;
    const active = source?.status === 'active';
    const person = personOf(patient, { optional: !active });
    const id = person && stableId(person.id, 'order', key);
    const found = person && foundFor(person.id);
    const earlier = found?.sources.get(id);

    found?.ids.add(id);
    if (!source) return;
    if (!active && !storedIds.has(id) && !earlier) leaveOut('inactiveOrders');
    else if (whyLeftOut(person)) leaveOut('theirOrders');
    if (!person) return;

    rowsOfOrder.set(id, rows);
    found.partial ||= partial;
    if (active) found.origins.add(originOf(source));
    repeatsAnExport ||= active && !partial && storedIds.has(id) && originOf(source) === 'fhir';
    // When the files have an order twice, they do not say which copy is newer. A copy that is not active wins, so that
    // no stop is missed.
    if (!earlier || !active) {
      found.sources.set(id, source);
      if (!storedIds.has(id) || (!active && archivedIds.has(id))) found.unmatched.set(id, entry);
    }

    if (earlier && !isEqual(earlier, source)) throw new ImportProblem('repeatedOrder');
  }

  // An export of active orders shows a stop only by lacking the order. When a client's last order stops, such an export
  // has only her Patient, beside the other clients' orders.
  function missingOrders(person) {
    const { ids, origins, partial } = foundFor(person.id);
    const isExpected = (origin) =>
      origins.has(origin) || (origin === 'fhir' && repeatsAnExport && person.sourceIds.length > 0);

    return (storedOf.get(person.id) ?? []).filter(
      (order) => !partial && !ids.has(order.id) && isRunning(order, today) && isExpected(originOf(order.source)),
    );
  }

  const orderSteps = (person) =>
    [
      ...[...foundFor(person.id).sources].filter(([id, { status }]) => status === 'active' || storedIds.has(id)),
      ...missingOrders(person).map(({ id }) => [id, UNLISTED]),
    ].map(([id, source]) => ({ entity: 'medOrders', id, fields: { clientId: person.id, source } }));

  function orderWarnings(person) {
    const { sources, unmatched } = foundFor(person.id);
    const activeSources = [...sources.values()].filter(({ status }) => status === 'active');

    return warningsFor(person, { entries: [...unmatched.values()], activeSources });
  }

  return { takeOrder, orderSteps, orderWarnings, rowsOfOrder };
}
