import { z } from 'zod';

import { careRecord, instant, longText, name, paragraph, wholeBetween } from '../records/fields.js';

export const incidentSchema = careRecord({
  type: name,
  startAt: instant,
  endAt: instant,
  intensity: wholeBetween(1, 5),
  antecedent: longText.nullish(),
  behavior: paragraph,
  consequence: longText.nullish(),
  injury: z.boolean(),
  notes: longText.nullish(),
}).refine((incident) => incident.endAt >= incident.startAt, { path: ['endAt'], error: 'validation:invalid' });
