import { isUrgentItem } from '../../../domain/review/review.js';
import { tellResolution } from '../review/close-item.js';

// Format 1 wrote no `decisions`, so a change that was turned down would read "Sent", and a reviewed injury would seem
// to be still in Review. Routine acknowledgements are skipped: they are most of the closed items, and no screen is
// wrong without them.
export const pastDecisionsSteps = ['conflicts', 'alerts'].map((collection) => ({
  title: `Tell workers how the ${collection} on their work were decided`,
  collection,

  async upgrade(unit, item) {
    if (item.resolution && (item.resolution.decision !== 'acknowledge' || isUrgentItem(item)))
      await tellResolution(unit, item);
  },
}));
