import { auditEntry } from '#functions/records/audit.js';
import { toFirestore } from '#functions/records/firestore-codec.js';

import { agencyOptions } from './agency-options.js';
import { describeOptions, readOptions } from './command-line.js';
import { findAgency } from './database.js';

const optionsSchema = agencyOptions.pick({ code: true, 'on-call': true, project: true });

export const usage = `npm run agency -- on-call OPTIONS
Changes the number that an agency's caregivers call for help.

${describeOptions(optionsSchema)}`;

export async function run(args) {
  const { code, project, 'on-call': onCallPhone } = readOptions(args, optionsSchema);
  const { db, agency, actor } = await findAgency(code, project);
  // Phones ignore a copy of the agency whose receivedAt is not later, and this computer's clock may be behind.
  const now = Math.max(Date.now(), Math.floor(agency.receivedAt) + 1);
  const change = { before: { onCallPhone: agency.onCallPhone }, after: { onCallPhone } };
  const entry = auditEntry(
    { agency, now },
    { actor, action: 'edit', entity: 'agency', recordId: agency.id, ...change },
  );

  await db
    .batch()
    .update(db.doc(`agencies/${agency.id}`), toFirestore({ onCallPhone, updatedAt: now, receivedAt: now }))
    .create(db.doc(`agencies/${agency.id}/audit/${entry.id}`), toFirestore(entry))
    .commit();
  console.log(`Phones at ${agency.name} will call ${onCallPhone} from their next sync.`);
}
