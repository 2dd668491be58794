import { useReviewEvents } from '#src/review/use-review-events.js';
import { useWaitingCount } from '#src/team/use-waiting-count.js';

/** Whether the Agency tab shows its dot: Review has open items, or someone waits to join the team. */
export const useAgencyAttention = () => useReviewEvents().records.length + useWaitingCount() > 0;
