import sortBy from 'lodash/sortBy.js';

import { drugLabel } from '../../../../domain/drugs/drug-label.js';
import { unitFor } from '../../../../domain/medications/unit-words.js';
import { versionAt } from '../../../../domain/orders/order-versions.js';
import { choiceTitle, joinNonEmpty } from '../../reports/format.js';

const amountText = (amount, unit) => (amount == null ? '' : `${amount} ${unitFor(amount, unit)}`);

const countRemarks = ({ opensLedger, difference, quantity, expectedQuantity, tolerance, unit, confirmedBy }) => [
  difference === 0 &&
    tolerance > 0 &&
    quantity !== expectedQuantity &&
    `Within the tolerance of ${amountText(tolerance, unit)}`,
  opensLedger ? 'First count' : difference == null && 'Could not be checked',
  difference ? `${amountText(Math.abs(difference), unit)} ${difference < 0 ? 'short' : 'over'}` : null,
  confirmedBy.length > 0 ? `Confirmed by ${confirmedBy.join(', ')}` : 'Not confirmed',
];

function wasteRemark({ entryType, confirmedBy }) {
  const names = confirmedBy?.join(', ');

  if (entryType === 'wasted') return names ? `Witnessed by ${names}` : 'Not witnessed';

  return entryType === 'witnessed' && (names ? `Wasted by ${names}` : 'No such waste recorded');
}

/** What a report says of an entry besides its amount. Some of the list's items are empty. */
export const entryRemarks = ({ voided, voidReason, notes, settlement, ...entry }) => [
  voided && `Voided: ${voidReason}`,
  ...(entry.entryType === 'count' && !voided ? countRemarks(entry) : []),
  !voided && wasteRemark(entry),
  notes,
  settlement && `Settled by ${settlement.authorName}: ${settlement.note}`,
];

// A drug often has both a scheduled and an as-needed order, each with its own balance.
function medicationText({ orderId, drugName, at }, orders) {
  const order = orders.find(({ id }) => id === orderId);
  const version = order ? versionAt(order, at) : { drugName };

  return joinNonEmpty([drugLabel(version), version.prn && 'as needed'], ', ');
}

/** The medication record's table of counts, receipts and waste, in a list that is empty if there are none. */
export function supplyLists(entries, orders, clock) {
  const rows = sortBy(entries, 'drugName', 'orderId', 'at').map((entry) => [
    medicationText(entry, orders),
    clock.long(entry.at),
    choiceTitle(entry.entryType),
    amountText(entry.quantity, entry.unit),
    amountText(entry.expectedQuantity, entry.unit),
    entry.authorName,
    joinNonEmpty(entryRemarks(entry), '\n'),
  ]);
  const columns = { Medication: 110, Time: 112, Entry: 56, Amount: 60, Expected: 60, Worker: 90, Remarks: null };

  return rows.length > 0 ? [{ title: 'Counted drugs', columns, rows }] : [];
}
