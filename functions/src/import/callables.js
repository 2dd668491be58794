import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { COLUMN_FIELDS } from '../../../domain/import/column-fields.js';
import { limits } from '../../../domain/records/limits.js';
import { memberCallable } from '../callable.js';
import { applySteps } from './apply-steps.js';
import { batchesOf, packBatch, packedBatchSchema } from './batches.js';
import { prepareImport } from './prepare-import.js';
import { previewOf } from './preview.js';
import { ImportProblem } from './problems.js';

const LISTED_ON_PHONE = 500;

const label = z.string().max(1000);
const choices = (shape) =>
  z
    .array(z.object({ file: label, sheet: label.nullish(), ...shape }))
    .max(limits.importRecords)
    .default([]);

const filesSchema = z.object({
  files: z
    .array(z.object({ name: label, base64: z.string() }))
    .min(1)
    .max(limits.importFiles),
  matches: choices({ heading: label, field: z.enum(COLUMN_FIELDS).nullable() }),
  leftOutRows: choices({ row: z.int() }),
});

function explain(error) {
  if (!(error instanceof ImportProblem)) throw error;

  throw new HttpsError('failed-precondition', 'The import was refused.', { code: error.code, values: error.values });
}

// A workbook at the limits takes several hundred megabytes to read, so an instance reads one at a time.
export const previewImport = memberCallable(
  { supervisor: true, schema: filesSchema, options: { memory: '2GiB', concurrency: 1, timeoutSeconds: 300 } },
  async ({ database, agency, now, data: { files: sent, ...chosen } }) => {
    const files = sent.map(({ name, base64 }) => ({ name, bytes: Buffer.from(base64, 'base64') }));
    const plan = await prepareImport(files, { database, agency, now, ...chosen }).catch(explain);

    return { ...previewOf(plan, { limit: LISTED_ON_PHONE }), batches: batchesOf(plan).map(packBatch) };
  },
);

export const applyImport = memberCallable(
  {
    supervisor: true,
    schema: z.object({ packed: packedBatchSchema }),
    options: { memory: '1GiB', concurrency: 8, timeoutSeconds: 120 },
  },
  async ({ database, agency, user, now, data: { packed: steps } }) => {
    const editedMeanwhile = await applySteps(database, { agency, actor: user, now }, steps).catch(explain);

    return { applied: steps.length, editedMeanwhile };
  },
);
