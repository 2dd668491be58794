import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

// The client editor refuses a number that is taken, but two phones without a signal cannot see each other's clients.

/**
 * The other clients who have a client's record number, as typed or in upper or lower case. An import has compared the
 * numbers already, and sets `recordNosChecked` to skip the queries.
 */
export async function sharingRecordNo(unit, { id, recordNo, flags }) {
  if (unit.recordNosChecked && !flags?.includes('sameRecordNo')) return [];

  const spellings = uniq([recordNo, recordNo.toUpperCase(), recordNo.toLowerCase()]);
  const found = await Promise.all(spellings.map((spelling) => unit.find('clients', [['recordNo', '==', spelling]])));

  return found.flat().filter((other) => other.id !== id && !other.deleted);
}

/** The client who was stored first is not flagged, so that Review has one item for a pair. */
export const recordNoFlags = (client, sharing) =>
  sortBy([client, ...sharing], 'firstReceivedAt', 'id')[0] === client ? [] : ['sameRecordNo'];

/**
 * Updates the flags of the other clients who have a client's old or new record number, after that number has changed.
 */
export async function recheckRecordNos(unit, client, { before, annotate }) {
  if (before?.recordNo === client.recordNo) return;

  for (const version of before ? [before, client] : [client])
    for (const other of await sharingRecordNo(unit, version)) await annotate(unit, 'clients', other);
}
