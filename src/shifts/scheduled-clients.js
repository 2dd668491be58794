import { addDays } from '#domain/calendar/days.js';
import { isCaregiverOfMany } from '#domain/records/phone-scope.js';
import { MY_WEEK_DAYS } from '#domain/shifts/my-week.js';
import { shiftsBetween } from '#domain/shifts/shifts.js';
import { clientsAtVisits } from '#src/clients/clients-at-visits.js';
import { readRecords } from '#src/store/queries.js';
import { selectAccount } from '#src/store/storage-slice.js';

/**
 * A caregiver's phone follows the clients of the shifts in My week, and of last night's.
 *
 * @type {import('#src/sync/following.js').Reason}
 */
export const scheduledClients = {
  appliesTo: isCaregiverOfMany,
  reads: ['shiftPlans', 'locations'],
  find: (today) => async (dispatch, getState) => {
    const { user, agency } = selectAccount(getState());
    const plans = await dispatch(readRecords('shiftPlans', { current: true }));
    const wanted = { from: addDays(today, -1), to: addDays(today, MY_WEEK_DAYS - 1), workerId: user.id };
    const shifts = shiftsBetween(plans, wanted, agency.timezone).filter(({ cancelled }) => !cancelled);

    return { clientIds: await dispatch(clientsAtVisits(shifts)) };
  },
};
