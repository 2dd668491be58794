import { DOSE_DAYS } from '../medications/entities.js';
import { care } from '../records/rows.js';
import { addendumSchema } from './addendum-schema.js';
import { noteSchema } from './schemas.js';

export const noteEntities = {
  notes: {
    ...care,
    schema: noteSchema,
    datedBy: ['createdAt'],
    edits: 'latest',
    history: true,
    authorDeletes: true,
    direct: true,
    period: 'week',
    splitBy: 'client',
    keepDays: Infinity,
  },
  addenda: {
    ...care,
    schema: addendumSchema,
    datedBy: ['waiverNoteId', 'medAdminId'],
    parents: { waiverNoteId: 'waiverNotes', medAdminId: 'medAdmins' },
    period: 'week',
    // An addendum says that a patch came off, or how an as-needed dose worked.
    assignedDays: DOSE_DAYS,
    describe: ({ waiverNoteId, medAdminId }) => ({ waiverNoteId, medAdminId }),
  },
};
