import { OUTCOMES } from './schemas.js';

/**
 * A supervisor's decision on one client's part of a visit. The server keeps these in the visit's `settlements`, so its
 * worker's phone stops asking her for what was settled. Who decided and why is in `billingSettlements`, which she cannot read.
 *
 * @typedef {object} Settlement
 * @property {string} clientId
 * @property {'billAll' | 'billPart' | 'writeOff'} outcome
 * @property {string[]} problems Those that she accepted. Another one holds the visit again, unless it is written off.
 * @property {number} [units] For 'billPart', the most that the visit bills.
 * @property {number} at
 */

// A supervisor can always fix these herself, and the visit's units are in doubt until she has.
const MUST_BE_FIXED = ['noClockOut', 'openFlag'];

/** Names one client's part of a visit. It is the id of her Finding, and of its document in `billingSettlements`. */
export const findingIdOf = ({ visitId, clientId }) => `${visitId}_${clientId}`;

/** @returns {Settlement | undefined} A ClientVisit's settlement. */
export const settlementOf = ({ settlements, clientId }) => settlements?.find((one) => one.clientId === clientId);

export const isWrittenOff = (visit) => settlementOf(visit)?.outcome === 'writeOff';

export const unsettledProblems = (visit, problems) =>
  isWrittenOff(visit) ? [] : problems.filter((problem) => !settlementOf(visit)?.problems.includes(problem));

export const mayBeBilled = (problems) => !problems.some((problem) => MUST_BE_FIXED.includes(problem));

/** The outcomes that a supervisor can choose for a Finding. */
export const outcomesFor = ({ problems, units, supportedUnits }) =>
  OUTCOMES.filter(
    (outcome) =>
      outcome === 'writeOff' ||
      (mayBeBilled(problems) && (outcome === 'billAll' || (supportedUnits > 0 && supportedUnits < units))),
  );
