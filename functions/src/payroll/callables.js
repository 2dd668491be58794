import { z } from 'zod';

import { LAYOUTS } from '../../../domain/payroll/payroll-files.js';
import { day, id, instant, name, paragraph } from '../../../domain/records/fields.js';
import { forSupervisors, LARGE, sendingFile } from '../office-callable.js';
import { inUnit } from '../records/unit-of-work.js';
import { closePeriod, reopenPeriod } from './close-period.js';
import { exportPeriod } from './export-period.js';
import { viewPeriod } from './view-period.js';

export const viewPayPeriod = forSupervisors({ from: day }, viewPeriod, LARGE);

export const closePayPeriod = forSupervisors({ from: day, fingerprint: name }, closePeriod, LARGE);

export const reopenPayPeriod = forSupervisors(
  { id, reason: paragraph, seenExportAt: instant.nullable() },
  (call, data) => inUnit(call.database, call, (unit) => reopenPeriod(unit, call.user, data)),
);

export const exportPayroll = forSupervisors({ id, layout: z.enum(LAYOUTS) }, sendingFile(exportPeriod));
