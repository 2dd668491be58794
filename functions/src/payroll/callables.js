import { z } from 'zod';

import { LAYOUTS } from '../../../domain/payroll/payroll-files.js';
import { day, id, instant, name, paragraph } from '../../../domain/records/fields.js';
import { memberCallable } from '../callable.js';
import { inUnit } from '../records/unit-of-work.js';
import { closePeriod, reopenPeriod } from './close-period.js';
import { exportPeriod } from './export-period.js';
import { viewPeriod } from './view-period.js';

// Working out a period reads as much as a timesheet does.
const LARGE = { memory: '2GiB', concurrency: 1, timeoutSeconds: 300 };

const forSupervisors = (shape, handler, options) =>
  memberCallable({ supervisor: true, schema: z.object(shape), options }, (call) =>
    handler({ ...call, clock: Date.now }, call.data),
  );

export const viewPayPeriod = forSupervisors({ from: day }, viewPeriod, LARGE);

export const closePayPeriod = forSupervisors({ from: day, fingerprint: name }, closePeriod, LARGE);

export const reopenPayPeriod = forSupervisors(
  { id, reason: paragraph, seenExportAt: instant.nullable() },
  (call, data) => inUnit(call.database, call, (unit) => reopenPeriod(unit, call.user, data)),
);

export const exportPayroll = forSupervisors({ id, layout: z.enum(LAYOUTS) }, async (call, data) => {
  const { bytes, ...file } = await exportPeriod(call, data);

  return { ...file, base64: bytes.toString('base64') };
});
