import groupBy from 'lodash/groupBy.js';

import { addDays } from '#domain/calendar/days.js';
import { limitReachDays } from '#domain/medications/dose-limits.js';
import { hasRemovalTime, patchReachDays } from '#domain/medications/patches.js';
import { carriedDays } from '#domain/medications/rare-doses.js';
import { isCaregiverOfMany } from '#domain/records/phone-scope.js';
import { entities } from '#domain/records/registry.js';
import { readRecords } from '#src/store/queries.js';

// How many days before today the round and the dose form look for one client's orders. The form reads a day more than the limits reach.
const reachOf = (orders) =>
  Math.max(carriedDays(orders) + limitReachDays(orders) + 1, orders.some(hasRemovalTime) ? patchReachDays(orders) : 0);

/**
 * A patch, a monthly or once-only dose, and an as-needed drug with days between doses cannot be judged by the few days of doses
 * that a phone keeps for every client. It keeps more for the clients who have such an order, without following them.
 *
 * @type {import('#src/sync/following.js').Reason}
 */
export const longerDoseHistory = {
  appliesTo: isCaregiverOfMany,
  reads: ['medOrders'],
  find: (today) => async (dispatch) => {
    const orders = groupBy(await dispatch(readRecords('medOrders', { current: true })), 'clientId');
    const byReach = groupBy(Object.keys(orders), (clientId) => reachOf(orders[clientId]));

    return {
      queries: Object.entries(byReach)
        .filter(([days]) => days >= entities.medAdmins.assignedDays)
        .flatMap(([days, clientIds]) =>
          ['medAdmins', 'omissions', 'addenda'].map((entity) => [entity, { clientIds, from: addDays(today, -days) }]),
        ),
    };
  },
};
