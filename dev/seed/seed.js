import chunk from 'lodash/chunk.js';
import pick from 'lodash/pick.js';

import { toFirestore } from '#functions/records/firestore-codec.js';
import { AGENCY_DOCUMENT } from '#functions/records/unit-of-work.js';

import { HOST } from '../addresses.js';
import { composeDemo } from '../demo/compose.js';
import { demoReasonCodes } from '../demo/reason-codes.js';
import { addLogin } from '../oauth/logins.js';
import { buildAgency } from './agency-builder.js';
import { withOpaqueIds } from './opaque-ids.js';
import { demoAgency, emptyAgency, outsiders, TIMEZONE } from './people.js';

const BATCH_SIZE = 500;

// A program's key is its id, so the staff can be assigned before the programs are written.
async function seedAgency(stack, { staff, ...settings }) {
  const agency = await buildAgency(stack, { timezone: TIMEZONE, ...settings });
  const members = {};

  for (const { programs, ...person } of staff) {
    members[person.username] = await agency.addMember({ ...person, programIds: programs });
  }

  return { agency, members };
}

async function switchTriggers({ ports }, action) {
  const { ok } = await fetch(`http://${HOST}:${ports.hub}/functions/${action}BackgroundTriggers`, { method: 'PUT' });

  if (!ok) throw new Error(`The emulators did not ${action} their triggers.`);
}

export async function seed(stack, now = Date.now()) {
  const { db, addresses } = stack;

  await seedAgency(stack, emptyAgency);
  for (const person of outsiders) await addLogin(addresses, person);

  const { agency, members } = await seedAgency(stack, demoAgency);
  const documents = withOpaqueIds(await composeDemo(agency, members, now));

  await db.doc(`agencies/${agency.id}`).update(demoReasonCodes);

  // Triggers are off for these writes. The demo already has its goal counts, and a trigger for each trial would take
  // minutes.
  await switchTriggers(addresses, 'disable');
  for (const part of chunk(documents, BATCH_SIZE)) {
    const batch = db.batch();

    for (const { collection, record } of part) {
      if (collection === AGENCY_DOCUMENT)
        batch.update(
          db.doc(`agencies/${agency.id}`),
          pick(record, 'oldestFormat', 'payroll', 'lastPayClose', 'billing'),
        );
      else batch.set(db.doc(`agencies/${agency.id}/${collection}/${record.id}`), toFirestore(record));
    }

    await batch.commit();
  }

  await switchTriggers(addresses, 'enable');
}
