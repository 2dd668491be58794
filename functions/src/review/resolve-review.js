import { z } from 'zod';

import { reasonCode } from '../../../domain/agency/reason-codes.js';
import { longText } from '../../../domain/records/fields.js';
import { limits } from '../../../domain/records/limits.js';
import { memberCallable } from '../callable.js';
import { inUnit } from '../records/unit-of-work.js';
import { clearRoutine } from './clear-routine.js';
import { decideReview } from './decide-review.js';

export const seenItem = z.object({ id: z.string().regex(/^[^/]{1,500}$/), seenAt: z.number() });

const schema = seenItem.extend({
  collection: z.enum(['alerts', 'conflicts']),
  decision: z.string(),
  reason: longText.nullish(),
  reasonCode: reasonCode.nullish(),
  seenRev: z.string().nullish(),
});

export const resolveReview = memberCallable({ supervisor: true, schema }, ({ database, agency, user, now, data }) =>
  inUnit(database, { agency, now }, (unit) => decideReview(unit, user, data)),
);

export const clearRoutineAlerts = memberCallable(
  { supervisor: true, schema: z.object({ alerts: z.array(seenItem).max(limits.alertsClearedAtOnce) }) },
  ({ database, agency, user, now, data }) =>
    inUnit(database, { agency, now }, (unit) => clearRoutine(unit, user, data)),
);
