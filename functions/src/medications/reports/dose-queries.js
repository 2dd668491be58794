import { addDays } from '../../../../domain/calendar/days.js';

/**
 * The queries for a period's doses. They read one more day on each side, because a dose that was moved across midnight
 * may have been recorded on its other day.
 */
export function doseQueries({ from, to }) {
  const days = { from: addDays(from, -1), to: addDays(to, 1) };

  return {
    orders: { entity: 'medOrders', match: { deleted: false } },
    holds: { entity: 'holds' },
    entries: { entity: 'medAdmins', days },
    omissions: { entity: 'omissions', days },
    addenda: { entity: 'addenda', days },
  };
}
