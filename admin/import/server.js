import { applySteps } from '#functions/import/apply-steps.js';
import { batchesOf } from '#functions/import/batches.js';

import { findAgency } from '../database.js';

export async function openAgency({ agency: code, project }) {
  const { agency, database, actor } = await findAgency(code, project);

  async function apply(plan, onProgress) {
    let done = 0;

    for (const steps of batchesOf(plan)) {
      await applySteps(database, { agency, actor, now: Date.now() }, steps);
      onProgress((done += steps.length));
    }
  }

  return { agency, database, apply };
}
