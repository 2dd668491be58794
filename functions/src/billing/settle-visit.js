import map from 'lodash/map.js';
import max from 'lodash/max.js';
import union from 'lodash/union.js';

import { mayBeBilled, settlementOf } from '../../../domain/billing/settlements.js';
import { subjectOf } from '../../../domain/records/record-subject.js';
import { readClientVisit } from '../groups/client-visits.js';
import { audit } from '../records/audit.js';
import { billingError } from './stored.js';

/**
 * Settles one client's part of a visit, or with a null `outcome` takes that back. `settledAt` is the time of the settlement
 * that the supervisor saw, if any, so that she never replaces a colleague's unseen.
 */
export async function settleVisit(unit, actor, { visitId, clientId, outcome, problems, reason, settledAt }) {
  const visit = await unit.get('visits', visitId);
  const own = visit && (await readClientVisit(unit, { visitId, clientId }));

  if (!own || (outcome && own.deleted)) throw billingError('settled');

  const before = settlementOf(own);

  if ((before?.at ?? null) !== settledAt || !(before || outcome)) throw billingError('settled');
  if (outcome !== 'writeOff' && !mayBeBilled(problems)) throw billingError('mustBeFixed');

  const after = outcome && {
    ...{ clientId, clientName: own.clientName, outcome, reason, authorName: actor.displayName, at: unit.now },
    problems: union(before?.outcome === 'writeOff' ? [] : before?.problems, problems),
  };
  const settlements = [
    ...(visit.settlements ?? []).filter((one) => one.clientId !== clientId),
    ...(after ? [after] : []),
  ];
  const decided = (settlement) => ({
    billedAs: settlement?.outcome ?? null,
    billingProblems: settlement?.problems ?? null,
  });

  // The visit keeps its revision, so this crosses nobody's edit of it.
  unit.put('visits', { ...visit, settlements, settledAt: max(map(settlements, 'at')) ?? null });
  audit(unit, {
    ...{ actor, clientId, reason, action: outcome ? 'settle' : 'unsettle' },
    ...{ entity: 'visits', recordId: visitId, recordDay: visit.day, subjectId: visit.userId },
    ...{ subject: subjectOf('visits', own), before: decided(before), after: decided(after) },
  });

  return {};
}
