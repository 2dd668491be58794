import moment from 'moment-timezone';
import { z } from 'zod';

import { agencyCodeSchema } from '../../../domain/agency/agency-code.js';
import { fromFirestore, toFirestore } from '../records/firestore-codec.js';
import { isSecureAddress } from '../sign-in/discovery.js';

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
  fhirBaseUrl: z
    .string()
    .trim()
    .refine(isSecureAddress)
    .transform((address) => address.replace(/\/+$/, '')),
  clientId: z.string().trim().min(1),
});

const settingsRef = (db, code) => db.doc(`signInSettings/${code}`);

/**
 * Creates an agency and its sign-in settings. The settings are stored outside the agency's tree, where no phone can
 * read them.
 */
export async function createAgency(db, { id = db.collection('agencies').doc().id, ...input }) {
  const { fhirBaseUrl, clientId, ...fields } = newAgencySchema.parse(input);
  const now = Date.now();
  const agency = { id, ...fields, updatedAt: now, receivedAt: now };

  await db
    .batch()
    .create(settingsRef(db, agency.code), { agencyId: id, fhirBaseUrl, clientId })
    .create(db.doc(`agencies/${id}`), toFirestore(agency))
    .commit();

  return agency;
}

export async function findSignInSettings(db, code) {
  return (await settingsRef(db, code).get()).data() ?? null;
}

export const readAgency = async (db, id) => fromFirestore((await db.doc(`agencies/${id}`).get()).data());
