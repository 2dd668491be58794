import { z } from 'zod';

import { between, careRecord, id, instant, longText, name, record } from '../records/fields.js';

export const TRIAL_RESULTS = ['success', 'fail', 'prompted'];

export const goalSchema = record({
  clientId: id,
  title: name,
  targetRate: between(0, 100),
  // One step on each line.
  teachingSteps: longText.nullish(),
  active: z.boolean().default(true),
});

export const trialSchema = careRecord({ goalId: id, result: z.enum(TRIAL_RESULTS), at: instant });
