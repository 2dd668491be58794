import pickBy from 'lodash/pickBy.js';
import moment from 'moment-timezone';
import { z } from 'zod';

import { agencyCodeSchema } from '../../../domain/agency/agency-code.js';
import { fromFirestore, toFirestore } from '../records/firestore-codec.js';
import { signInSettingsRef, signInSettingsSchema } from '../sign-in/settings.js';

export const newAgencySchema = z.object({
  code: agencyCodeSchema,
  name: z.string().trim().min(1).max(120),
  timezone: z
    .string()
    .transform((name) => moment.tz.zone(name.trim())?.name)
    .pipe(z.string()),
  weekStart: z.int().min(1).max(7).default(7),
  onCallPhone: z
    .string()
    .trim()
    .regex(/^\+?(?:[\s().-]*\d){7,15}$/)
    .nullable()
    .default(null),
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
