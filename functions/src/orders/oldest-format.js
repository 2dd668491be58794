import { formatOfOrder } from '../../../domain/orders/order-format.js';
import { FIRST_FORMAT, FORMAT } from '../../../domain/versions/format.js';
import { AGENCY_DOCUMENT } from '../records/unit-of-work.js';

/** Raises the agency's `oldestFormat` to what an order needs, in the transaction that stores the order. Nothing lowers it. */
export async function raiseOldestFormat(unit, order) {
  // A server that has been rolled back must not ask for a format that it does not have itself.
  const needed = Math.min(formatOfOrder(order), FORMAT);
  const isTooLow = ({ oldestFormat = FIRST_FORMAT }) => oldestFormat < needed;

  if (!isTooLow(unit.agency)) return;

  // `unit.agency` was read before the transaction, so writing that copy back could undo a change to the settings.
  const agency = (await unit.get(AGENCY_DOCUMENT, unit.agency.id)) ?? unit.agency;

  if (isTooLow(agency)) unit.put(AGENCY_DOCUMENT, { ...agency, oldestFormat: needed });
}
