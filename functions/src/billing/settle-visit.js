import pick from 'lodash/pick.js';
import union from 'lodash/union.js';

import { findingIdOf, mayBeBilled, settlementOf } from '../../../domain/billing/settlements.js';
import { subjectOf } from '../../../domain/records/record-subject.js';
import { sameValue } from '../../../domain/records/revisions.js';
import { recountAfterVisit } from '../authorizations/recount-visit.js';
import { readClientVisit } from '../groups/client-visits.js';
import { audit } from '../records/audit.js';
import { annotate } from '../records/commit.js';
import { inUnit } from '../records/unit-of-work.js';
import { catchUp } from './catch-up.js';
import { billingError, unpack } from './stored.js';

const decided = (settlement) => ({
  billedAs: settlement?.outcome ?? null,
  billingProblems: settlement?.problems ?? null,
});

async function readFinding(unit, { visitId, clientId }) {
  const stored = await unit.get('billingClients', clientId);

  return stored && unpack(stored.summary).findings.find((finding) => finding.visitId === visitId);
}

async function settle(unit, actor, { visitId, clientId, outcome, problems, reason, settledAt }) {
  const visit = await unit.get('visits', visitId);

  if (!visit) throw billingError('settled');

  const [own, finding] = await Promise.all(
    [readClientVisit, readFinding].map((read) => read(unit, { visitId, clientId })),
  );
  const before = settlementOf(own);
  const isAsSeen = outcome ? sameValue(finding?.problems, problems) : Boolean(before);

  if (!isAsSeen || (before?.at ?? null) !== settledAt) throw billingError('settled');
  if (outcome && outcome !== 'writeOff' && !mayBeBilled(problems)) throw billingError('mustBeFixed');

  const part = outcome === 'billPart' && { units: finding.supportedUnits };
  const after = outcome && { clientId, outcome, ...part, problems: union(before?.problems, problems), at: unit.now };
  const settlements = [
    ...(visit.settlements ?? []).filter((one) => one.clientId !== clientId),
    ...(after ? [after] : []),
  ];
  // The visit keeps its revision, so this crosses nobody's edit of it.
  const settled = unit.put('visits', { ...visit, settlements });

  await recountAfterVisit(unit, settled, { annotate });
  unit.put('billingSettlements', {
    ...{ id: findingIdOf({ visitId, clientId }), visitId, clientId },
    ...(after && {
      ...after,
      ...pick(finding, 'day', 'visitDay', 'clientName', 'workerName'),
      ...{ reason, authorName: actor.displayName },
    }),
  });
  audit(unit, {
    ...{ actor, clientId, reason, action: outcome ? 'settle' : 'unsettle' },
    ...{ entity: 'visits', recordId: visitId, recordDay: visit.day, subjectId: visit.userId },
    ...{ subject: subjectOf('visits', own), before: decided(before), after: decided(after) },
  });
}

/**
 * Settles one client's part of a visit, or with a null `outcome` takes that back. `problems` and `settledAt` are those that the
 * supervisor saw. If either has changed this is refused, so that she neither writes off a visit whose note has just arrived nor
 * replaces a colleague's settlement.
 */
export async function settleVisit(context, request) {
  const { database, agency, user, clock } = context;

  if (request.outcome) await catchUp(context);
  await inUnit(database, { agency, now: clock() }, (unit) => settle(unit, user, request));

  return {};
}
