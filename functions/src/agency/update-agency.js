import { z } from 'zod';

import { agencySettingsSchema } from '../../../domain/agency/settings.js';
import { memberCallable } from '../callable.js';
import { inUnit } from '../records/unit-of-work.js';
import { changeSettings } from './change-settings.js';

const schema = z.object({
  // Strict, so that a later app's setting is refused and not reported as saved.
  changes: agencySettingsSchema.partial().strict(),
  seen: z.looseObject({}),
});

export const updateAgency = memberCallable({ supervisor: true, schema }, ({ database, user, data, ...call }) =>
  inUnit(database, call, (unit) => changeSettings(unit, { ...data, actor: user })),
);
