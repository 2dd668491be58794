import { z } from 'zod';

import { APP_REDIRECT, APP_REDIRECT_WITH_HOST } from '../../../domain/agency/redirects.js';
import { isSecureAddress, OPENID_DOCUMENT, withoutEndSlash } from './discovery.js';

const address = z.string().trim().refine(isSecureAddress);

/**
 * How an agency's staff sign in. It has a `fhirBaseUrl` or an `issuer`, never both. `redirect` is the address that is registered
 * on the agency's server: one of the app's own, by default APP_REDIRECT, or that of the `relaySignIn` function.
 */
export const signInSettingsSchema = z.object({
  fhirBaseUrl: address.transform(withoutEndSlash).optional(),
  // Providers' consoles often show the address of the document, and not the issuer itself.
  issuer: address.transform((typed) => withoutEndSlash(typed.replace(OPENID_DOCUMENT, ''))).optional(),
  clientId: z.string().trim().min(1),
  clientSecret: z.string().min(1).optional(),
  redirect: z.union([z.enum([APP_REDIRECT, APP_REDIRECT_WITH_HOST]), address]).optional(),
});

export const usesRelay = ({ redirect }) => isSecureAddress(redirect);

/** The settings are stored outside the agency's tree, where no phone can read them. */
export const signInSettingsRef = (db, code) => db.doc(`signInSettings/${code}`);
