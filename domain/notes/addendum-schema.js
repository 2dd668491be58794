import { careRecord, id, paragraph, wholeBetween } from '../records/fields.js';

// An addendum adds to a waiver note, or follows up an as-needed dose. It has that record's day, so the two load
// together.
export const addendumSchema = careRecord({
  waiverNoteId: id.nullish(),
  medAdminId: id.nullish(),
  text: paragraph,
  painScale: wholeBetween(0, 10).nullish(),
}).refine((addendum) => Boolean(addendum.waiverNoteId) !== Boolean(addendum.medAdminId), {
  path: ['waiverNoteId'],
  error: 'validation:required',
});
