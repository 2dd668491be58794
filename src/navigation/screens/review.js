import { AuditTrailScreen } from '#src/app/review/audit-trail.jsx';
import { ReviewScreen } from '#src/app/review/review.jsx';
import { ReviewItemScreen } from '#src/app/review/review-item.jsx';
import { ReviewRoutineScreen } from '#src/app/review/review-routine.jsx';
import { MissedVisitScreen } from '#src/app/shifts/missed-visit.jsx';
import { MissedVisitsScreen } from '#src/app/shifts/missed-visits.jsx';
import { routes } from '#src/navigation/routes.js';

export const reviewScreens = [
  { name: routes.review, component: ReviewScreen, supervisorOnly: true },
  { name: routes.reviewItem, component: ReviewItemScreen, supervisorOnly: true },
  { name: routes.reviewRoutine, component: ReviewRoutineScreen, supervisorOnly: true },
  { name: routes.missedVisit, component: MissedVisitScreen, supervisorOnly: true },
  { name: routes.missedVisits, component: MissedVisitsScreen, supervisorOnly: true },
  { name: routes.auditTrail, component: AuditTrailScreen, supervisorOnly: true },
];
