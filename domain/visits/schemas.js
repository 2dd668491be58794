import { z } from 'zod';

import { reasonCode } from '../agency/reason-codes.js';
import { careRecord, id, instant, latitude, longitude, longText, paragraph, shortText } from '../records/fields.js';
import { spanProblem } from './corrections.js';
import { visitSpan } from './visit-span.js';
import { WHEREABOUTS } from './whereabouts.js';

export const serviceFields = {
  clientName: z.string().min(1).max(401),
  programId: id,
  locationId: id,
  serviceCode: shortText.nullish(),
};

// A punch without GPS has a time and no position. A correction has fields of its own, and never overwrites a punch.
export const visitSchema = careRecord({
  ...serviceFields,
  // The shift that she clocked in for, if any; see domain/shifts/shift-visits.js.
  shiftId: id.nullish(),
  // Set if a supervisor has said that the visit was that shift, whatever its hours.
  shiftLinked: z.boolean().nullish(),
  // When that shift was to end. The server checks it if it is late enough to matter; see `latestUsualEnd`.
  shiftEndAt: instant.nullish(),
  status: z.enum(['open', 'closed', 'corrected']),
  inAt: instant.nullish(),
  inLat: latitude.nullish(),
  inLng: longitude.nullish(),
  inAccM: z.number().nonnegative().nullish(),
  inMocked: z.boolean().nullish(),
  inWhereabouts: z.enum(WHEREABOUTS).nullish(),
  outAt: instant.nullish(),
  outLat: latitude.nullish(),
  outLng: longitude.nullish(),
  outAccM: z.number().nonnegative().nullish(),
  outMocked: z.boolean().nullish(),
  outWhereabouts: z.enum(WHEREABOUTS).nullish(),
  outsideRadius: z.boolean().default(false),
  correctedInAt: instant.nullish(),
  correctedOutAt: instant.nullish(),
  correctedBy: id.nullish(),
  correctionReason: longText.nullish(),
  correctionCode: reasonCode.nullish(),
});

// A request has the day of the visit that it would change or make.
export const timeRequestSchema = careRecord({
  ...serviceFields,
  // Absent for a visit that was never clocked.
  visitId: id.nullish(),
  // The first request for a visit that was never clocked. Set on later requests that change or withdraw that request.
  firstRequestId: id.nullish(),
  withdrawn: z.boolean().nullish(),
  inAt: instant,
  // Absent when only the start of a running visit is asked for.
  outAt: instant.nullish(),
  reason: paragraph,
  reasonCode: reasonCode.nullish(),
}).refine((request) => !spanProblem(visitSpan(request), { endOptional: Boolean(request.visitId) }), {
  path: ['outAt'],
  error: 'validation:invalid',
});
