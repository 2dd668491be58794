import { z } from 'zod';

import { valueSchemas } from '../readings/schemas.js';
import { careRecord, id, instant, longText, shortText } from '../records/fields.js';
import { voidFields, voidHasReason } from '../records/voiding.js';
import { ABUSE, MOST_TOLD, PARTIES, SHARED_TYPES } from './events.js';

const toldEntry = z.object({ party: z.enum(PARTIES), name: shortText.nullish(), at: instant });

// Only the type and the time are required, so that a report can be saved in seconds and completed later.
const reportOf = (types, shape) =>
  careRecord({
    eventType: z.enum(types),
    at: instant,
    injury: z.boolean().nullish(),
    whatHappened: longText.nullish(),
    actionTaken: longText.nullish(),
    told: z.array(toldEntry).max(MOST_TOLD).default([]),
    ...voidFields,
    ...shape,
  }).refine(...voidHasReason);

export const seriousEventSchema = reportOf(SHARED_TYPES, { seizureSeconds: valueSchemas.seizureSeconds.nullish() });

// `replacesEventId` names the serious event that this report was first saved as.
export const abuseReportSchema = reportOf([ABUSE], { replacesEventId: id.nullish() });
