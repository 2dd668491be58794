import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';

import { memberCallable } from '../callable.js';
import { sweepBowelGaps } from '../readings/bowel-alerts.js';
import { sweepEveryAgency } from '../records/sweep-every-agency.js';
import { sweepNoClockIns } from '../shifts/no-clock-in-sweep.js';
import { sweepQueues } from '../team/assign-clients.js';
import { sweepPatches } from './patch-alerts.js';
import { sweepAgency } from './sweep.js';

// A sweep may load all of a large agency's orders and days of its doses, which do not fit in the default 256 MiB.
const options = { memory: '1GiB', concurrency: 4, timeoutSeconds: 540 };

// Each sweep looks for something that nobody recorded. The two functions run them all, and keep the names that are deployed.
// The sweep for shifts without a clock-in has a schedule of its own.
const SWEEPS = [sweepAgency, sweepPatches, sweepBowelGaps];

export const sweepMissedDoses = memberCallable({ supervisor: true, schema: z.unknown(), options }, async (call) => {
  for (const sweep of [sweepNoClockIns, ...SWEEPS]) await sweep(call);
});

export const sweepAllMissedDoses = onSchedule({ ...options, schedule: 'every 15 minutes' }, () =>
  sweepEveryAgency(getFirestore(), [...SWEEPS, sweepQueues]),
);
