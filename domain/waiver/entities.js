import { care } from '../records/rows.js';
import { waiverNoteSchema } from './schemas.js';

export const waiverEntities = {
  waiverNotes: {
    ...care,
    schema: waiverNoteSchema,
    datedBy: ['visitId'],
    correctable: ['units', 'serviceCode', 'voided', 'voidReason'],
    history: true,
    parents: { visitId: 'visits', attendanceId: 'attendances' },
    period: 'week',
    describe: ({ visitId, serviceCode }) => ({ visitId, what: serviceCode }),
  },
};
