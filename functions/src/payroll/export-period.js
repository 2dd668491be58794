import { lacksAdpCode } from '../../../domain/payroll/payroll-files.js';
import { inUnit } from '../records/unit-of-work.js';
import { auditPeriod } from './close-period.js';
import { payrollFile } from './layouts.js';
import { payrollError, viewClosedPeriod } from './view-period.js';

/** A closed period's payroll file, as { name, mimeType, bytes }. The period and the audit trail note who made it. */
export async function exportPeriod(context, { id, layout }) {
  const { database, agency, user, clock } = context;
  const { workers } = await viewClosedPeriod(context, { id });

  return inUnit(database, { agency, now: clock() }, async (unit) => {
    const period = await unit.get('payPeriods', id);

    if (!period || period.deleted) throw payrollError('crossed');
    if (layout === 'adp' && lacksAdpCode(agency.payroll, workers)) throw payrollError('noAdpCode');

    unit.put('payPeriods', { ...period, exportedAt: unit.now, exportedBy: user.displayName });
    auditPeriod(unit, period, { actor: user, action: 'export', after: { payrollFile: layout } });

    return payrollFile(layout, { period, workers, settings: agency.payroll });
  });
}
