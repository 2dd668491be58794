import { addDays } from '#domain/calendar/days.js';
import { isCaregiverOfMany } from '#domain/records/phone-scope.js';
import { entities } from '#domain/records/registry.js';
import { clientsAtVisits } from '#src/clients/clients-at-visits.js';
import { readRecords } from '#src/store/queries.js';
import { selectAccount } from '#src/store/storage-slice.js';

/**
 * A phone follows the clients that its user has visited, for as long as Home looks for the visits' paperwork. A supervisor's
 * does too, since she may work a visit herself.
 *
 * @type {import('#src/sync/following.js').Reason}
 */
export const visitedClients = {
  appliesTo: (scope) => scope.supervisor || isCaregiverOfMany(scope),
  reads: ['visits'],
  find: (today) => async (dispatch, getState) => {
    const userId = selectAccount(getState()).user.id;
    const period = { from: addDays(today, 1 - entities.visits.keepDays), to: addDays(today, 1) };
    const visits = await dispatch(readRecords('visits', { userId, ...period }));

    return { clientIds: await dispatch(clientsAtVisits(visits)) };
  },
};
