import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import keyBy from 'lodash/keyBy.js';

import { recordWriter } from '#dev/seed/agency-builder.js';
import { firestoreDatabase } from '#functions/records/database.js';
import { toFirestore } from '#functions/records/firestore-codec.js';
import { randomId } from '#functions/records/stored.js';

import { callAs } from './agency.js';
import { db } from './servers.js';

const usersIn = (documents) => Object.values(documents).filter(({ fhirUser }) => fhirUser);

// Tests run side by side, so each copy of the sample has its own agency id, agency code and user ids.
function readSample(format, id) {
  const text = readFileSync(new URL(`../sync/formats/${format}.firestore.json`, import.meta.url), 'utf8');
  const renamed = usersIn(JSON.parse(text)).reduce((all, user) => all.replaceAll(user.id, randomId()), text);

  return JSON.parse(renamed.replaceAll('sample-agency', id).replaceAll('SAMPLE-CODE', id.toUpperCase()));
}

/**
 * Puts a made-up agency in the emulator, exactly as the release with this format stored it. Its care is from June 2 to 4,
 * 2025. `staff` are by first name, and `upgrade()` runs the operator's command.
 */
export async function releasedAgency(format) {
  const id = randomId();
  const documents = readSample(format, id);
  const agency = documents[`agencies/${id}`];
  const writer = recordWriter(firestoreDatabase(db, { backdated: true }), agency);
  const staff = keyBy(usersIn(documents), ({ fhirUser }) => fhirUser.split('/')[1]);
  const batch = db.batch();

  for (const [path, data] of Object.entries(documents))
    batch.create(db.doc(path), data.receivedAt ? toFirestore(data) : data);
  await batch.commit();

  return {
    ...agency,
    ...writer,
    staff,
    supervisor: staff.dana,
    callAs,
    get: (entity, recordId) => writer.asOf(Date.now(), (unit) => unit.get(entity, recordId)),
    upgrade: () => promisify(execFile)(process.execPath, ['admin/agency.js', 'upgrade', '--code', agency.code]),
  };
}
