import { dayOf } from '#domain/calendar/days.js';
import { limitsFor } from '#domain/readings/reading-limits.js';
import { readRecords } from '#src/store/queries.js';
import { createRecord } from '#src/store/record-thunks.js';
import { selectAccount } from '#src/store/storage-slice.js';

/**
 * Saves a reading with the limits that this phone has for its client, and gives the saved record.
 *
 * @param {{ clientId: string, readingType: string, at: number }} fields Also the values of its type, and any `notes`.
 */
export const recordReading = (fields) => async (dispatch, getState) => {
  const { clientId, readingType, at } = fields;
  const { timezone } = selectAccount(getState()).agency;
  const [client] = await dispatch(readRecords('clients', { clientId }));

  return dispatch(
    createRecord('readings', { ...fields, day: dayOf(at, timezone), limits: limitsFor(client, readingType) }),
  );
};
