import { setWaitingReports } from '../handover/waiting-reports.js';
import { waitingCreationOf } from '../push/find-conflicts.js';
import { urgencyOf } from '../push/urgency.js';
import { keepingUrgent } from '../records/alerts.js';
import { reviseReviewItem, setAsideFor } from '../records/review-items.js';

async function withUrgency(unit, conflict) {
  const { entity, recordId, userId, changes } = conflict;
  const [current, user] = await Promise.all([unit.get(entity, recordId), unit.get('users', userId)]);
  const item = { entity, record: { ...conflict.record, ...changes } };

  return { flags: await urgencyOf(unit, { user, item, current }, changes), ...conflict };
}

// In format 1 a change that waited had no urgency, and each edit of a new record that waited made another copy in Review.
export const waitingChangesStep = {
  title: 'Rank the changes that wait in Review, and join the copies of each record that needs approval',
  collection: 'conflicts',

  async upgrade(unit, stored) {
    if (stored.status !== 'open' || !stored.changes || stored.flags) return;

    const conflict = await withUrgency(unit, stored);
    const newest = stored.changes.id ? waitingCreationOf(await setAsideFor(unit, stored)) : stored;

    if (newest.id === stored.id || newest.status !== 'open') {
      reviseReviewItem(unit, 'conflicts', conflict);
      await setWaitingReports(unit, conflict, conflict.flags);
    } else {
      const joined = await withUrgency(unit, newest);

      if (!newest.flags) await setWaitingReports(unit, joined, joined.flags);
      reviseReviewItem(unit, 'conflicts', joined, keepingUrgent(conflict, joined));
      reviseReviewItem(unit, 'conflicts', conflict, { status: 'closed', deleted: true });
    }
  },
};
