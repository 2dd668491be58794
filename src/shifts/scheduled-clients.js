import { addDays } from '#domain/calendar/days.js';
import { isCaregiverOfMany } from '#domain/records/phone-scope.js';
import { MY_WEEK_DAYS } from '#domain/shifts/my-week.js';
import { shiftsBetween } from '#domain/shifts/shifts.js';
import { clientsAtVisits } from '#src/clients/clients-at-visits.js';
import { readRecords } from '#src/store/queries.js';
import { selectAccount } from '#src/store/storage-slice.js';

/**
 * A phone follows the clients of the shifts in My week, and of last night's. A supervisor's does too, since she may cover one.
 *
 * @type {import('#src/sync/following.js').Reason}
 */
export const scheduledClients = {
  appliesTo: (scope) => scope.supervisor || isCaregiverOfMany(scope),
  reads: ['shiftPlans', 'locations'],
  find: (today) => async (dispatch, getState) => {
    const { user, agency } = selectAccount(getState());
    const readPlans = (query) => dispatch(readRecords('shiftPlans', { current: true, ...query }));
    // Most supervisors work no shifts, and are spared reading the agency's plans.
    const isNamed = (await readPlans({ mine: true })).some(({ workerId }) => workerId === user.id);
    const plans = isNamed ? await readPlans() : [];
    const wanted = { from: addDays(today, -1), to: addDays(today, MY_WEEK_DAYS - 1), workerId: user.id };
    const shifts = shiftsBetween(plans, wanted, agency.timezone).filter(({ cancelled }) => !cancelled);

    return { clientIds: await dispatch(clientsAtVisits(shifts)) };
  },
};
