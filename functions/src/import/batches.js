import { gunzipSync, gzipSync } from 'node:zlib';
import { z } from 'zod';

import { stepSchema } from './steps.js';

// A step writes its record, an audit entry and at times an alert, and a transaction may carry 10 MiB.
const MAX_STEPS = 500;
const MAX_BYTES = 1_000_000;

// The steps that change something, in order, so that a record's parents are in its own batch or an earlier one.
export function batchesOf(plan) {
  const batches = [];
  let bytes = Infinity;

  for (const { step } of plan.steps.filter(({ effect }) => effect.status !== 'unchanged')) {
    const size = Buffer.byteLength(JSON.stringify(step));

    if (bytes + size > MAX_BYTES || batches.at(-1).length === MAX_STEPS) {
      batches.push([]);
      bytes = 0;
    }

    batches.at(-1).push(step);
    bytes += size;
  }

  return batches;
}

// The phone holds the batches between the preview and the import, so the server keeps no copy of a file and reads it once.
export const packBatch = (steps) => ({
  size: steps.length,
  packed: gzipSync(JSON.stringify(steps)).toString('base64'),
});

function unpack(packed) {
  try {
    return JSON.parse(gunzipSync(Buffer.from(packed, 'base64'), { maxOutputLength: 2 * MAX_BYTES }));
  } catch {
    return null;
  }
}

export const packedBatchSchema = z.string().transform(unpack).pipe(z.array(stepSchema).max(MAX_STEPS));
