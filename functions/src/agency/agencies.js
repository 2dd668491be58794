import pickBy from 'lodash/pickBy.js';
import moment from 'moment-timezone';
import { z } from 'zod';

import { agencyCodeSchema } from '../../../domain/agency/agency-code.js';
import { agencySettingsSchema } from '../../../domain/agency/settings.js';
import { fromFirestore, toFirestore } from '../records/firestore-codec.js';
import { signInSettingsRef, signInSettingsSchema } from '../sign-in/settings.js';

const settings = agencySettingsSchema.shape;

export const newAgencySchema = z.object({
  code: agencyCodeSchema,
  name: settings.name,
  timezone: z
    .string()
    .transform((name) => moment.tz.zone(name.trim())?.name)
    .pipe(z.string()),
  weekStart: z.int().min(1).max(7).default(7),
  onCallPhone: settings.onCallPhone.default(null),
  showFirstSteps: settings.showFirstSteps.default(true),
});

/** Creates an agency and its sign-in settings. `input` has the fields of both. */
export async function createAgency(db, { id = db.collection('agencies').doc().id, ...input }) {
  const fields = newAgencySchema.parse(input);
  const signIn = pickBy(signInSettingsSchema.parse(input));
  const now = Date.now();
  const agency = { id, ...fields, updatedAt: now, receivedAt: now };

  await db
    .batch()
    .create(signInSettingsRef(db, agency.code), { agencyId: id, ...signIn })
    .create(db.doc(`agencies/${id}`), toFirestore(agency))
    .commit();

  return agency;
}

export async function findSignInSettings(db, code) {
  return (await signInSettingsRef(db, code).get()).data() ?? null;
}

export const readAgency = async (db, id) => fromFirestore((await db.doc(`agencies/${id}`).get()).data());
