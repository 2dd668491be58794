import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, dayOf } from '#domain/calendar/days.js';
import { drugLabel } from '#domain/drugs/drug-label.js';
import { orderState, versionAt } from '#domain/orders/order-versions.js';
import { entities } from '#domain/records/registry.js';
import { daysLeftIfLow } from '#domain/supplies/days-left.js';
import { isCount, ledgerOf } from '#domain/supplies/ledger.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { jointState, useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

import { BACKDATING_DAYS } from './supply-form.js';

export const KEPT_DAYS = entities.supplyEntries.keepDays;

/**
 * What the phone knows of one order's stock.
 *
 * @typedef {object} Supply
 * @property {object} order
 * @property {string} name The drug and its strength, with its times if another counted order is for the same.
 * @property {boolean} running Whether the order still has doses to come.
 * @property {import('#domain/supplies/ledger.js').Line[]} lines Their balances are null unless the period is downloaded.
 * @property {import('#domain/supplies/ledger.js').Line[]} counts
 * @property {object[]} entries Its supply entries. Voided ones and witnesses' records have no line.
 * @property {?number} balance
 * @property {?number} daysLeft Null unless the supply is low.
 */

const withoutBalance = (line) => ({ ...line, opens: false, balance: null, expected: null, difference: null });

/** A client's `orders`, and the `supplies` of those that are or were counted, over the last `days`. */
export function useSupplies(clientId, days = KEPT_DAYS) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const today = useToday();
  const { timezone } = useAccount().agency;
  const orders = useRecords('medOrders', { clientId });
  const from = addDays(today, 1 - days);
  const period = orders.records.some(({ countedIn }) => countedIn) ? { clientId, from, to: addDays(today, 1) } : null;
  const entries = useRecords('supplyEntries', period);
  const doses = useRecords('medAdmins', period);
  const state = jointState([orders, entries, doses]);
  const isWhole = entries.complete && doses.complete && !state.loading;
  const ledgers = useMemo(
    () =>
      orders.records
        .filter(({ countedIn }) => countedIn)
        .map((order) => {
          const fromStart = dayOf(order.countedFrom ?? 0, timezone) >= addDays(from, BACKDATING_DAYS);
          const lines = ledgerOf({ order, entries: entries.records, doses: doses.records, fromStart });

          return { order, lines: isWhole ? lines : lines.map(withoutBalance) };
        }),
    [orders.records, entries.records, doses.records, from, isWhole, timezone],
  );

  function nameOf(order) {
    const version = versionAt(order, now);
    const namesakes = ledgers.filter((other) => drugLabel(versionAt(other.order, now)) === drugLabel(version));
    const times = version.prn ? t('medications:asNeeded.title') : version.times.map(format.time).join(', ');

    return joinWithDots([drugLabel(version), namesakes.length > 1 && times]);
  }

  const supplies = ledgers.map(({ order, lines }) => ({
    order,
    name: nameOf(order),
    running: ['active', 'upcoming'].includes(orderState(order, now, timezone)),
    lines,
    counts: lines.filter(isCount),
    entries: entries.records.filter(({ orderId }) => orderId === order.id),
    balance: lines.at(-1)?.balance ?? null,
    daysLeft: order.countingStopped ? null : daysLeftIfLow({ order, lines, at: now, timezone }),
  }));

  return { ...state, orders: orders.records, supplies: state.loading ? [] : sortBy(supplies, 'name') };
}

/** One order's `supply`, with the state of its records. */
export function useSupply({ clientId, orderId }, days) {
  const { supplies, ...state } = useSupplies(clientId, days);

  return { ...state, supply: supplies.find(({ order }) => order.id === orderId) };
}
