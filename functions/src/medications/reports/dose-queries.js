import { addDays } from '../../../../domain/calendar/days.js';

// A dose that moved across midnight may have been recorded on its other day, so these reach a day further each way.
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
