import difference from 'lodash/difference.js';
import map from 'lodash/map.js';
import max from 'lodash/max.js';

import { REVIEWED, visitIdOfItem } from '../../../domain/billing/findings.js';
import { addDays } from '../../../domain/calendar/days.js';
import { MOST_DAYS_MOVED, visitDaysFor } from '../../../domain/visits/visit-span.js';
import { find, findAmong } from './stored.js';

/**
 * A client who must be checked again, from one day on. Later days are included because her units count toward their limits.
 *
 * @typedef {{ clientId: string, from: string }} Recheck
 */

const KEYS = ['id', 'visitId', 'clientId', 'day'];

const recheckOf = ({ clientId, day }) => ({ clientId, from: addDays(day, -MOST_DAYS_MOVED) });

// Everyone who was at these visits, since one resident's stay sets the others' group size.
async function withHousemates(context, visits, visitIds) {
  const ids = [...map(visits, 'id'), ...visitIds];
  const others = await Promise.all([
    findAmong(context, 'visits', ['id', difference(visitIds, map(visits, 'id'))], { fields: KEYS }),
    findAmong(context, 'attendances', ['visitId', ids], { fields: KEYS }),
  ]);

  return [...visits, ...others.flat()].map(recheckOf);
}

/** @returns {Promise<Recheck[]>} For the visits, and the records and Review items on them, written since an instant. */
export async function rechecksForCare(context, since) {
  const written = (collection, fields = KEYS) => find(context, collection, [['receivedAt', '>=', since]], fields);
  const [visits, attendances, notes, signatures, ...items] = await Promise.all([
    ...['visits', 'attendances', 'waiverNotes', 'signatures'].map((collection) => written(collection)),
    ...['alerts', 'conflicts'].map((collection) => written(collection, ['entity', 'record'])),
  ]);
  const reviewed = items.flat().filter(({ entity }) => REVIEWED.includes(entity));
  const visitIds = [...map(attendances, 'visitId'), ...reviewed.map(visitIdOfItem)];

  return [...(await withHousemates(context, visits, visitIds)), ...[...notes, ...signatures].map(recheckOf)];
}

/** @returns {Promise<Recheck[]>} For one result of `findSetUpChanges`. */
export async function rechecksForSetUp(context, { entity, record, from: changedFrom }) {
  if (record.clientId) return [{ clientId: record.clientId, from: changedFrom }];

  const from = max([changedFrom, context.agency.billing.from]);

  // A client who has left a program still has visits in it, so a program's change is checked for everybody.
  if (entity === 'programs') return rechecksForAll(context, from);

  const where = [
    ['userId', '==', record.id],
    ['day', '>=', visitDaysFor({ from, to: from }).from],
  ];

  return withHousemates(context, await find(context, 'visits', where, KEYS), []);
}

/** @returns {Promise<Recheck[]>} */
export const rechecksForAll = async (context, from) =>
  (await find(context, 'clients', [], ['id'])).map(({ id }) => ({ clientId: id, from }));

/** @returns {Promise<Recheck[]>} For the lines in the files that follow `fileNo`. */
export async function rechecksForFiles(context, fileNo) {
  const fileDays = await find(context, 'billingFileDays', [['fileNo', '>=', fileNo + 1]], ['day', 'clientIds']);

  // A voided line decides whether its visit is new on a day nearby.
  return fileDays.flatMap(({ day, clientIds }) => clientIds.map((clientId) => recheckOf({ clientId, day })));
}
