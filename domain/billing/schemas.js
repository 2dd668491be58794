import { z } from 'zod';

import { day } from '../records/fields.js';

/** The agency's `billing` setting. Care before `from` is neither checked nor exported. */
export const billingSettingsSchema = z.object({ from: day, needsNotes: z.boolean() });

/** What can be wrong with a visit, in the order in which it is best fixed. */
export const PROBLEMS = [
  'noClockOut',
  'openFlag',
  'noCode',
  'noNote',
  'fewerInNotes',
  'noSignature',
  'noAuthorization',
  'mixedUnits',
  'overAuthorization',
  'expiredCredential',
];

/** How a supervisor settles what cannot be fixed: bill it all, bill the units that are authorized and in notes, or bill none. */
export const OUTCOMES = ['billAll', 'billPart', 'writeOff'];

/** The two files that count as billed: of new lines, and of changes to exported ones. */
export const FILE_KINDS = ['billing', 'rebilling'];
