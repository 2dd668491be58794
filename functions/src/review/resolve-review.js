import { z } from 'zod';

import { longText } from '../../../domain/schemas/fields.js';
import { memberCallable } from '../callable.js';
import { inUnit } from '../records/unit-of-work.js';
import { decideReview } from './decide-review.js';

const schema = z.object({
  collection: z.enum(['alerts', 'conflicts']),
  id: z.string().regex(/^[^/]{1,500}$/),
  decision: z.string(),
  reason: longText.nullish(),
  seenAt: z.number(),
});

export const resolveReview = memberCallable({ supervisor: true, schema }, ({ database, agency, user, now, data }) =>
  inUnit(database, { agency, now }, (unit) => decideReview(unit, user, data)),
);
