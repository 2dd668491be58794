import { useReviewItems } from '#src/review/use-review-events.js';
import { useWaitingMemberCount } from '#src/team/use-waiting-member-count.js';

/** Whether the Agency tab shows its dot: Review has open items, or someone waits to join the team. */
export const useAgencyAttention = () => useReviewItems().records.length + useWaitingMemberCount() > 0;
