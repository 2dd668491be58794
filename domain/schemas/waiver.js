import { z } from 'zod';

import { careRecord, id, name, paragraph, wholeBetween } from './fields.js';

export const waiverNoteSchema = careRecord({
  visitId: id,
  serviceCode: name,
  units: wholeBetween(1, 10_000),
  activities: paragraph,
  response: paragraph,
  attested: z.literal(true, 'validation:required'),
});
