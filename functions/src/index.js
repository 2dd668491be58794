import { initializeApp } from 'firebase-admin/app';

initializeApp();

export { updateAgency } from './agency/update-agency.js';
export { recountProgramUnits } from './authorizations/recount-trigger.js';
export {
  listHeldLines,
  makeBillingFile,
  remakeBillingFile,
  settleFinding,
  viewDailyAudit,
} from './billing/callables.js';
export { desk } from './desk/desk.js';
export { countGoalTrials } from './goals/recount-trigger.js';
export { applyImport, previewImport } from './import/callables.js';
export { sweepAllMissedDoses, sweepMissedDoses } from './medications/sweep-triggers.js';
export { addTimeEntry } from './pay/callables.js';
export { closePayPeriod, exportPayroll, reopenPayPeriod, viewPayPeriod } from './payroll/callables.js';
export { pushChanges } from './push/push-changes.js';
export { exportReport } from './reports/export-report.js';
export { clearRoutineAlerts, resolveReview } from './review/resolve-review.js';
export { reopenMissedVisit, sweepAllNoClockIns } from './shifts/no-clock-in-triggers.js';
export { beginSignIn, exchangeFhirCode, finishSignIn } from './sign-in/callables.js';
export { relaySignIn } from './sign-in/relay.js';
export { assignQueuedClients } from './team/assign-trigger.js';
export { linkMember } from './team/link-member.js';
export { saveCredential } from './team/save-credential.js';
export { updateMember } from './team/update-member.js';
export { countTotals, recountTotals, sweepAllTotals } from './totals/triggers.js';
export { recheckLocationVisits } from './visits/recheck-trigger.js';
