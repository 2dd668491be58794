import { gunzipSync, gzipSync } from 'node:zlib';
import map from 'lodash/map.js';
import pick from 'lodash/pick.js';
import { z } from 'zod';

import { previewedStep } from './merge-client.js';
import { stepSchema } from './steps.js';

// A step writes its record, an audit entry and at times an alert, and a transaction may carry 10 MiB.
const MAX_STEPS = 500;
const MAX_BYTES = 1_000_000;
// Storing an authorization reads all the visits that it covers, which can be a year's.
const MAX_AUTHORIZATIONS = 20;

const isFull = (batch) =>
  batch.length === MAX_STEPS || batch.filter(({ entity }) => entity === 'authorizations').length === MAX_AUTHORIZATIONS;

// The step for a stored record, without the values against which a supervisor's edit stands.
function asPreviewed(step, before, { changes, overruled }) {
  if (step.entity === 'clients') return previewedStep(step, before, changes);

  return { ...step, fields: { ...step.fields, ...pick(before, map(overruled, 'field')) } };
}

/**
 * Splits the steps that change something into batches. The order is kept, so that a record's parents are never in a
 * later batch.
 */
export function batchesOf(plan) {
  const batches = [];
  let bytes = Infinity;

  for (const { step: whole, before, effect } of plan.steps) {
    if (effect.status === 'unchanged') continue;

    const step = before ? asPreviewed(whole, before, effect) : whole;
    const size = Buffer.byteLength(JSON.stringify(step));

    if (bytes + size > MAX_BYTES || isFull(batches.at(-1))) {
      batches.push([]);
      bytes = 0;
    }

    batches.at(-1).push(step);
    bytes += size;
  }

  return batches;
}

/**
 * Packs a batch for the phone, which keeps it between the preview and the import. The server thus reads a file once and
 * keeps no copy.
 */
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
