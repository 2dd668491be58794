import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { dayOf } from '../calendar/days.js';
import { spansOf } from '../orders/order-spans.js';
import { amountsOf, withAmount } from '../orders/ordered-amounts.js';
import { foldName } from '../typing/fold-text.js';
import { doseKeyOf } from './month-grid.js';

/**
 * @typedef {object} GridSection The rows for one dose of one order, which share a heading.
 * @property {string} id
 * @property {string} orderId
 * @property {object} version
 * @property {object[]} earlier The order's versions before that one, oldest first.
 * @property {import('./month-grid.js').GridRow[]} rows
 * @property {?{ kind: 'stopped' | 'changed', at: number }} ending Set if this dose was stopped or changed by the month's end.
 */

/**
 * The sections of a `monthGrid`, for the screen and the PDF alike. An order that was in force gets a section even if
 * the month has no dose of it, as with an as-needed drug that was never needed.
 *
 * @returns {GridSection[]}
 */
export function gridSections({ days, rows }, { orders, timezone }) {
  const [firstDay, lastDay] = [days[0], days.at(-1)];
  const dayAt = (at) => dayOf(at, timezone);
  const spans = orders.flatMap((order) =>
    spansOf(order).map((span, index, all) => ({
      ...span,
      orderId: order.id,
      earlier: all.slice(0, index).map(({ version }) => version),
      next: all[index + 1]?.version,
    })),
  );
  const rowsOf = groupBy(rows, doseKeyOf);

  // A version whose amount varies has a section for each amount that the month has a dose of.
  function byAmount(span) {
    const charted = amountsOf(span.version)
      .map((amount) => ({ ...span, version: withAmount(span.version, amount) }))
      .filter((one) => rowsOf[doseKeyOf(one)]);

    return charted.length > 0 ? charted : span;
  }

  const inForce = groupBy(
    spans
      .filter(
        ({ version, from, until, next }) =>
          !version.stopped &&
          [dayAt(from), version.startDate].every((day) => day <= lastDay) &&
          [next && dayAt(until - 1), version.endDate].every((day) => !day || day >= firstDay),
      )
      .flatMap(byAmount),
    doseKeyOf,
  );
  const blankRow = (time) => ({ id: String(time), time, cells: days.map(() => null) });

  // A taper's step that was over before its times were changed is headed by the version that it was given under.
  function headingSpan(id) {
    const isLate = ({ version }) => version.steps && !rowsOf[id]?.some(({ time }) => version.times.includes(time));

    return inForce[id]?.findLast((span) => !isLate(span)) ?? (inForce[id] ?? rowsOf[id]).at(-1);
  }

  const sections = Object.keys({ ...inForce, ...rowsOf }).map((id) => {
    const { orderId, version, earlier = [], next, until } = headingSpan(id);
    const ending = next && dayAt(until) <= lastDay ? { kind: next.stopped ? 'stopped' : 'changed', at: until } : null;

    return {
      id,
      orderId,
      version,
      earlier,
      ending,
      rows: rowsOf[id] ?? (version.prn ? [null] : version.times).map(blankRow),
    };
  });

  return sortBy(
    sections,
    'version.prn',
    ({ version }) => foldName(version.drugName),
    'orderId',
    'version.effectiveFrom',
  );
}
