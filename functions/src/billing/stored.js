import { gunzipSync, gzipSync } from 'node:zlib';
import { HttpsError } from 'firebase-functions/https';
import chunk from 'lodash/chunk.js';
import uniq from 'lodash/uniq.js';

import { MOST_IN_VALUES } from '../../../domain/records/query.js';

/*
 * What the server stores for billing. Supervisors read `billingFiles` and `billingSettlements`, and nobody reads the rest.
 *
 *   billingState/state     how far changes have been checked, the number of the last file, and the totals for Home
 *   billingClients/{id}    a client's findings and unsent lines, as last worked out
 *   billingInputs/{id}     what the last check took from a set-up record
 *   billingFiles/{no}      who made a file, and when
 *   billingFileDays/{id}   one file's lines for one date of service. These never change, and say what was exported
 *   billingSettlements/{id}   a Settlement, by its Finding's id, with who made it and why. One that was undone has no `at`
 */

export const billingError = (reason) => new HttpsError('failed-precondition', 'Billing refused this.', { reason });

// Compressed, a large agency's month of lines fits in the one transaction that exports it.
export const pack = (value) => gzipSync(JSON.stringify(value)).toString('base64');

export const unpack = (text) => JSON.parse(gunzipSync(Buffer.from(text, 'base64')));

const NEW_STATE = { id: 'state', readAt: 0, lastFileNo: 0, checkedFileNo: 0, settings: null, authorizedCodes: [] };

export const stateIn = async (unit) => (await unit.get('billingState', NEW_STATE.id)) ?? NEW_STATE;

export const find = ({ database, agency }, collection, where, fields) =>
  database.find(agency.id, { collection, where, fields });

export const readState = async (context) => (await find(context, 'billingState', []))[0] ?? NEW_STATE;

/** The records whose `field` has one of any number of `values`. */
export async function findAmong(context, collection, [field, values], { where = [], fields } = {}) {
  const parts = chunk(uniq(values), MOST_IN_VALUES);

  return (
    await Promise.all(parts.map((some) => find(context, collection, [[field, 'in', some], ...where], fields)))
  ).flat();
}

/** The documents in `billingClients` that have a finding or an unsent line. */
export const findPending = (context, fields) => find(context, 'billingClients', [['pending', '==', true]], fields);

export const linesOfFileDays = (fileDays) =>
  fileDays.flatMap(({ packed, fileNo }) => unpack(packed).map((line) => ({ ...line, fileNo })));
