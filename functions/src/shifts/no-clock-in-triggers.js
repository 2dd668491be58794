import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { memberCallable } from '../callable.js';
import { sweepEveryAgency } from '../records/sweep-every-agency.js';
import { inUnit } from '../records/unit-of-work.js';
import { seenItem } from '../review/resolve-review.js';
import { reopenMissed } from './missed-visits.js';
import { sweepNoClockIns } from './no-clock-in-sweep.js';

// Every minute, since a client may be waiting. A minute in which no shift is due costs an agency one query and two writes.
export const sweepAllNoClockIns = onSchedule(
  { schedule: 'every 1 minutes', memory: '512MiB', timeoutSeconds: 540 },
  () => sweepEveryAgency(getFirestore(), [sweepNoClockIns]),
);

export const reopenMissedVisit = memberCallable(
  { supervisor: true, schema: seenItem },
  ({ database, user, data, ...call }) => inUnit(database, call, (unit) => reopenMissed(unit, user, data)),
);
