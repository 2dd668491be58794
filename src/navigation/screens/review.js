import { AuditTrailScreen } from '#src/app/review/audit-trail.jsx';
import { RemovedRecordScreen } from '#src/app/review/removed-record.jsx';
import { ReviewScreen } from '#src/app/review/review.jsx';
import { ReviewItemScreen } from '#src/app/review/review-item.jsx';
import { ReviewRoutineScreen } from '#src/app/review/review-routine.jsx';
import { DecisionsScreen } from '#src/app/standing/decisions.jsx';
import { UnsentWorkScreen } from '#src/app/sync/unsent-work.jsx';

import { routes } from '../routes.js';

export const reviewScreens = [
  { name: routes.review, component: ReviewScreen, supervisorOnly: true },
  { name: routes.reviewItem, component: ReviewItemScreen, supervisorOnly: true },
  { name: routes.reviewRoutine, component: ReviewRoutineScreen, supervisorOnly: true },
  { name: routes.auditTrail, component: AuditTrailScreen, supervisorOnly: true },
  { name: routes.removedRecord, component: RemovedRecordScreen },
  { name: routes.unsentWork, component: UnsentWorkScreen },
  { name: routes.decisions, component: DecisionsScreen },
];
