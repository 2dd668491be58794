import { z } from 'zod';

import { billingSettingsSchema } from '../billing/schemas.js';
import { overtimeRulesSchema } from '../pay/schemas.js';
import { payrollSettingsSchema } from '../payroll/schemas.js';
import { name, phoneNumber } from '../records/fields.js';
import { reasonCodeList } from './reason-codes.js';

/** The fields of the agency's document that supervisors change. docs/agency-settings.md has the steps for adding one. */
export const agencySettingsSchema = z.object({
  name: name.max(120, 'validation:tooLong'),
  onCallPhone: phoneNumber.nullable(),
  showFirstSteps: z.boolean(),
  correctionCodes: reasonCodeList.nullable(),
  missedVisitCodes: reasonCodeList.nullable(),
  overtimeRules: overtimeRulesSchema.nullable(),
  payroll: payrollSettingsSchema,
  billing: billingSettingsSchema,
});

// What a setting means in a document that was stored without it.
const DEFAULTS = { showFirstSteps: false };

export const settingsOf = (agency) =>
  Object.fromEntries(
    Object.keys(agencySettingsSchema.shape).map((field) => [field, agency[field] ?? DEFAULTS[field] ?? null]),
  );
