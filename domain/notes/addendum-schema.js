import { z } from 'zod';

import { careRecord, id, instant, paragraph, shortText, wholeBetween } from '../records/fields.js';

// An addendum adds to a waiver note, or follows up an as-needed dose. It has that record's day, so the two load
// together.
export const addendumSchema = careRecord({
  waiverNoteId: id.nullish(),
  medAdminId: id.nullish(),
  text: paragraph,
  painScale: wholeBetween(0, 10).nullish(),
  // On a dose that was a patch. False takes back an earlier addendum's word that it was removed.
  patchRemoved: z.boolean().nullish(),
  patchRemovedAt: instant.nullish(),
  patchNotes: shortText.nullish(),
}).refine((addendum) => Boolean(addendum.waiverNoteId) !== Boolean(addendum.medAdminId), {
  path: ['waiverNoteId'],
  error: 'validation:required',
});
