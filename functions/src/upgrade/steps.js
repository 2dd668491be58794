import { checkDrugs } from './check-drugs.js';
import { conflictReadersStep } from './conflict-readers.js';
import { incidentDaysStep } from './incident-days.js';
import { lostClientsStep } from './lost-clients.js';
import { pastDecisionsSteps } from './past-decisions.js';
import { pastSetUpSteps } from './past-set-up.js';
import { signInTimesStep } from './sign-in-times.js';
import { unpaidWorkStep } from './unpaid-work.js';
import { addVisitSummaries } from './visit-summaries.js';
import { waitingChangesStep } from './waiting-changes.js';

/**
 * Brings one kind of stored document up to date. A step runs on documents of every release, also on those that it has
 * already upgraded, so it writes only where something is missing.
 *
 * @typedef {object} UpgradeStep
 * @property {string} title What the step does, for the operator.
 * @property {string} collection The collection whose documents it visits.
 * @property {(unit: object, record: object) => Promise<unknown>} upgrade Upgrades one document, inside a transaction.
 */

/** @type {UpgradeStep[]} In the order in which they run. */
export const UPGRADE_STEPS = [
  // Past decisions come first, since a later step may reopen a decided item.
  ...pastDecisionsSteps,
  checkDrugs,
  lostClientsStep,
  signInTimesStep,
  incidentDaysStep,
  waitingChangesStep,
  conflictReadersStep,
  addVisitSummaries,
  ...pastSetUpSteps,
  unpaidWorkStep,
];
