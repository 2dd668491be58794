import { z } from 'zod';

import { FILE_KINDS, OUTCOMES, PROBLEMS } from '../../../domain/billing/schemas.js';
import { day, id, instant, paragraph } from '../../../domain/records/fields.js';
import { forSupervisors, LARGE, sendingFile } from '../office-callable.js';
import { copyBillingFile, exportBilling, exportHeldLines } from './export-billing.js';
import { settleVisit } from './settle-visit.js';
import { billingTotals, viewBilling } from './view-billing.js';

const fileNo = z.int().min(0);

export const viewDailyAudit = forSupervisors(
  { onlyTotals: z.boolean() },
  async (call, { onlyTotals }) => (onlyTotals ? { totals: await billingTotals(call) } : viewBilling(call)),
  LARGE,
);

export const settleFinding = forSupervisors(
  {
    ...{ visitId: id, clientId: id, reason: paragraph, settledAt: instant.nullable() },
    outcome: z.enum(OUTCOMES).nullable(),
    problems: z.array(z.enum(PROBLEMS)).max(PROBLEMS.length),
  },
  settleVisit,
  LARGE,
);

export const makeBillingFile = forSupervisors(
  { kind: z.enum(FILE_KINDS), to: day.nullable(), lastFileNo: fileNo },
  sendingFile(exportBilling),
  LARGE,
);

export const remakeBillingFile = forSupervisors({ fileNo }, sendingFile(copyBillingFile), LARGE);

export const listHeldLines = forSupervisors({}, sendingFile(exportHeldLines), LARGE);
