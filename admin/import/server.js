import { applySteps } from '#functions/import/apply-steps.js';
import { batchesOf } from '#functions/import/batches.js';

import { findAgency } from '../database.js';

export async function openAgency({ agency: code, project }) {
  const { agency, database, actor } = await findAgency(code, project);

  async function apply(plan, onProgress) {
    let [done, editedMeanwhile] = [0, 0];

    for (const steps of batchesOf(plan)) {
      editedMeanwhile += await applySteps(database, { agency, actor, now: Date.now() }, steps);
      onProgress((done += steps.length));
    }

    return editedMeanwhile;
  }

  return { agency, database, apply };
}
