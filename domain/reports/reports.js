import { z } from 'zod';

import { monthOf, monthRange } from '../calendar/days.js';
import { day, id } from '../records/fields.js';

/*
 * client      whether the report is about one: 'never', 'optional' or 'required'
 * maxDays     its longest period; a `monthly` one takes a whole calendar month
 * maxRecords  the most records of one kind that it reads, set so that a file which would be too large is refused early
 * ofEvent     it prints the one serious event that `eventId` names
 */
export const reports = {
  timesheet: { client: 'never', maxDays: 366, maxRecords: 100_000 },
  visitVerification: { client: 'optional', maxDays: 366, maxRecords: 50_000 },
  missedVisits: { client: 'optional', maxDays: 366, maxRecords: 50_000 },
  medicationRecord: { client: 'required', maxDays: 31, maxRecords: 10_000, monthly: true },
  auditPacket: { client: 'required', maxDays: 366, maxRecords: 1500 },
  fhirRecord: { client: 'required', maxDays: 3660, maxRecords: 20_000 },
  eventReport: { client: 'required', maxDays: 1, ofEvent: true },
};

// A file of this size, sent as base64, stays under the 32 MB that a Cloud Function may answer with.
export const MAX_REPORT_MB = 20;

const isWholeMonth = ({ from, to }) => from.endsWith('-01') && to === monthRange(monthOf(from)).to;

export const reportRequestSchema = z
  .object({ report: z.enum(Object.keys(reports)), from: day, to: day, clientId: id.nullish(), eventId: id.nullish() })
  .pipe(
    z
      .any()
      .refine(({ from, to }) => from <= to, { path: ['to'] })
      .refine((request) => !reports[request.report].monthly || isWholeMonth(request), { path: ['from'] })
      .refine(({ report, eventId }) => Boolean(reports[report].ofEvent) === Boolean(eventId), { path: ['eventId'] })
      .refine(({ report, clientId }) => reports[report].client !== (clientId ? 'never' : 'required'), {
        path: ['clientId'],
      }),
  );
