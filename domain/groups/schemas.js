import { z } from 'zod';

import { careRecord, id, instant, longText } from '../records/fields.js';
import { serviceFields } from '../visits/schemas.js';
import { areInOrder, MOST_STAYS } from './stays.js';

// One client's presence in a group visit. It names no housemate.
export const attendanceSchema = careRecord({
  ...serviceFields,
  visitId: id,
  // Empty for a client who was ticked by mistake.
  stays: z
    .array(z.object({ from: instant.nullable(), to: instant.nullable() }))
    .max(MOST_STAYS)
    .refine(areInOrder, 'validation:invalid'),
  // Why a supervisor added her to a worker's visit.
  reason: longText.nullish(),
});
