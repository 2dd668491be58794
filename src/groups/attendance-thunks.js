import pick from 'lodash/pick.js';

import { isSupervisor } from '#domain/records/access.js';
import { CHOICE_FIELDS } from '#domain/visits/visit-choice.js';
import { createRecord, editRecord } from '#src/store/record-thunks.js';
import { selectAccount } from '#src/store/storage-slice.js';

/**
 * Saves a resident's `stays`, and perhaps her `programId` and `serviceCode`. A worker cannot edit an attendance that a
 * supervisor added, so she saves one of her own, which then counts in its place.
 *
 * @param {import('./use-residents.js').Resident} resident As the person saw her.
 */
export const saveAttendance =
  ({ visit, attendance }, changes, reason) =>
  (dispatch, getState) => {
    const { user } = selectAccount(getState());

    if (attendance && (attendance.userId === user.id || isSupervisor(user)))
      return dispatch(editRecord('attendances', attendance, changes, { reason }));

    const service = pick(visit, CHOICE_FIELDS, 'clientName', 'day');

    return dispatch(createRecord('attendances', { ...service, visitId: visit.id, ...changes, reason }));
  };
