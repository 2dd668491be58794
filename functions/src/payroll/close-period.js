import map from 'lodash/map.js';
import uniq from 'lodash/uniq.js';

import { dayOf } from '../../../domain/calendar/days.js';
import { firstPayDay, hasEnded, openPeriod } from '../../../domain/payroll/pay-periods.js';
import { linesOf, paidHours, sumFigures } from '../../../domain/payroll/statements.js';
import { nextUpdatedAt } from '../../../domain/records/revisions.js';
import { audit } from '../records/audit.js';
import { randomId } from '../records/stored.js';
import { AGENCY_DOCUMENT, inUnit } from '../records/unit-of-work.js';
import { workOutOpenPeriod } from './open-period.js';
import { statementsQuery } from './read-pay.js';
import { payrollError } from './view-period.js';

export const auditPeriod = (unit, { id, from, to, hours }, { after, ...details }) =>
  audit(unit, { ...details, entity: 'payPeriods', recordId: id, after: { from, to, paidHours: hours, ...after } });

const putLastClose = (unit, agency, lastPayClose) =>
  unit.put(AGENCY_DOCUMENT, { ...agency, lastPayClose, updatedAt: nextUpdatedAt(agency, unit.now) });

/**
 * Fixes the open period's figures, if they are still those of the `fingerprint` that the supervisor saw. All of the
 * statements are stored in one transaction, or none. Gives the agency's document.
 *
 * @param {object} context The `database`, the `agency`, the supervisor as `user`, and a `clock` that gives the time.
 */
export async function closePeriod(context, { from, fingerprint }) {
  const { database, agency, user, clock } = context;
  const readAt = clock();
  const period = openPeriod(agency);

  if (period?.from !== from) throw payrollError('crossed');
  if (!hasEnded(period, dayOf(readAt, agency.timezone))) throw payrollError('notEnded');

  const open = await workOutOpenPeriod(context);
  const previous = agency.lastPayClose ?? null;
  const id = randomId();

  return inUnit(database, { agency, now: clock() }, async (unit) => {
    const current = await unit.get(AGENCY_DOCUMENT, agency.id);
    const stamps = { createdAt: unit.now, updatedAt: unit.now, deleted: false };

    if (current.lastPayClose?.id !== previous?.id) throw payrollError('crossed');
    if (open.fingerprint !== fingerprint) throw payrollError('figuresChanged');

    for (const statement of open.statements) {
      unit.put('payStatements', {
        ...{ id: `${id}_${statement.userId}`, periodId: id, ...period, ...statement, ...stamps },
        weekStarts: uniq(map(linesOf(statement), 'week')),
      });
    }

    const closed = unit.put('payPeriods', {
      ...{ id, ...period, previous, closedAt: unit.now, closedBy: user.displayName, ...stamps },
      hours: paidHours(sumFigures(open.statements.flatMap(linesOf))),
      workerCount: open.statements.length,
      unresolvedCount: open.unresolved.length,
    });

    auditPeriod(unit, closed, { actor: user, action: 'closePeriod' });

    return putLastClose(unit, current, {
      ...{ id, firstDay: firstPayDay(agency), to: period.to, readAt },
      overtimeRules: agency.overtimeRules ?? null,
    });
  });
}

/**
 * Takes back the newest close. Its documents are kept, marked as removed. `seenExportAt` is the period's `exportedAt` as
 * the supervisor saw it, since she must know of every file that may have been paid. Gives the agency's document.
 */
export async function reopenPeriod(unit, actor, { id, reason, seenExportAt }) {
  const [agency, period] = await Promise.all([unit.get(AGENCY_DOCUMENT, unit.agency.id), unit.get('payPeriods', id)]);
  const { collection, where } = statementsQuery(id);
  const removed = (record) => ({ ...record, deleted: true, updatedAt: nextUpdatedAt(record, unit.now) });

  if (agency.lastPayClose?.id !== id || (period.exportedAt ?? null) !== seenExportAt) throw payrollError('crossed');

  for (const statement of await unit.find(collection, where)) unit.put(collection, removed(statement));
  unit.put('payPeriods', removed(period));
  auditPeriod(unit, period, { actor, action: 'reopenPeriod', reason });

  return putLastClose(unit, agency, period.previous);
}
