import { z } from 'zod';

import { day } from '../records/fields.js';

export const PAY_FREQUENCIES = ['week', 'twoWeeks', 'halfMonth', 'month'];

export const adpCode = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9]{1,3}$/, 'payroll:settings.badCode');

/** The agency's `payroll` setting. `from` is the first day of a pay period, and until one is closed, of the first. */
export const payrollSettingsSchema = z.object({
  every: z.enum(PAY_FREQUENCIES),
  from: day,
  adpCompanyCode: adpCode.nullable(),
  adpDoubleCode: adpCode.nullable(),
});
