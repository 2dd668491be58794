import { initializeApp } from 'firebase-admin/app';

initializeApp();

export { updateMember } from './accounts/update-member.js';
export { countGoalTrials } from './goal-counts/trigger.js';
export { applyImport, previewImport } from './import/callables.js';
export { sweepAllMissedDoses, sweepMissedDoses } from './missed-doses/triggers.js';
export { pushChanges } from './push/push-changes.js';
export { exportReport } from './reports/export-report.js';
export { clearRoutineAlerts, resolveReview } from './review/resolve-review.js';
export { beginSignIn, exchangeFhirCode } from './sign-in/callables.js';
