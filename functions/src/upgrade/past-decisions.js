import { isUrgentItem } from '../../../domain/review/review.js';
import { tellResolution } from '../review/close-item.js';

// Format 1 told nobody of a decision, so a change that was turned down would read "Sent", and a reviewed injury as if it
// were still in Review. No screen is wrong without the routine acknowledgements, which are most of the closed items.
export const pastDecisionsSteps = ['conflicts', 'alerts'].map((collection) => ({
  title: `Tell workers how the ${collection} on their work were decided`,
  collection,

  async upgrade(unit, item) {
    if (item.resolution && (item.resolution.decision !== 'acknowledge' || isUrgentItem(item)))
      await tellResolution(unit, item);
  },
}));
