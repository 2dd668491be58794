import { z } from 'zod';

import { careRecord, id, longText, name, paragraph, wholeBetween } from '../records/fields.js';

export const waiverNoteSchema = careRecord({
  visitId: id,
  // In a group visit, the client's attendance.
  attendanceId: id.nullish(),
  serviceCode: name,
  units: wholeBetween(1, 10_000),
  activities: paragraph,
  response: paragraph,
  attested: z.literal(true, 'validation:required'),
  // Only a supervisor voids a note. It stays readable, and its units no longer count.
  voided: z.boolean().nullish(),
  voidReason: longText.nullish(),
});
