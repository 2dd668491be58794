import { dayOf } from '#domain/calendar/days.js';
import { ABUSE, entityOfEvent } from '#domain/events/events.js';
import { createRecord, editRecord } from '#src/store/record-thunks.js';
import { selectAccount } from '#src/store/storage-slice.js';

/** Saves a new report. `fields` needs `clientId`, `eventType` and `at`. */
export const reportEvent = (fields) => (dispatch, getState) => {
  const day = dayOf(fields.at, selectAccount(getState()).agency.timezone);

  return dispatch(createRecord(entityOfEvent(fields), { ...fields, day }));
};

/**
 * Edits a report and gives the result. A change of type to or from abuse changes who may read it, so a new record of the other
 * entity takes its place. `voidReason` is for the report of abuse that is then left over.
 */
export const changeEvent =
  (original, fields, { reason, voidReason } = {}) =>
  async (dispatch) => {
    const { id, clientId } = original;
    const entity = entityOfEvent(original);

    if (entityOfEvent({ ...original, ...fields }) === entity)
      return dispatch(editRecord(entity, original, fields, { reason }));
    if (fields.eventType === ABUSE) return dispatch(reportEvent({ ...fields, clientId, replacesEventId: id }));

    const event = await dispatch(reportEvent({ ...fields, clientId }));

    await dispatch(editRecord(entity, original, { voided: true, voidReason }, { reason }));

    return event;
  };
