import { agencyCodeSchema } from '#domain/agency-code.js';
import { findSignInSettings } from '#functions/accounts/agencies.js';
import { applySteps } from '#functions/import/apply-steps.js';
import { batchesOf } from '#functions/import/batches.js';
import { firestoreDatabase } from '#functions/records/database.js';
import { fromFirestore } from '#functions/records/firestore-codec.js';

import { CommandError } from '../command-line.js';
import { openDatabase } from '../database.js';

export async function openAgency({ agency: typed, project }) {
  const db = await openDatabase(project);
  const { data: code } = agencyCodeSchema.safeParse(typed);
  const settings = code && (await findSignInSettings(db, code));

  if (!settings) throw new CommandError(`No agency has the code ${typed}.`);

  const agency = fromFirestore((await db.doc(`agencies/${settings.agencyId}`).get()).data());
  const database = firestoreDatabase(db);
  const actor = { id: 'operator', agencyId: agency.id, displayName: 'Operator' };

  async function apply(plan, onProgress) {
    let done = 0;

    for (const steps of batchesOf(plan)) {
      await applySteps(database, { agency, actor, now: Date.now() }, steps);
      onProgress((done += steps.length));
    }
  }

  return { agency, database, apply };
}
