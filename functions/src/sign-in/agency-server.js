import { warn } from 'firebase-functions/logger';

import { agencyCodeSchema } from '../../../domain/agency/agency-code.js';
import { findSignInSettings } from '../agency/agencies.js';
import { discover } from './discovery.js';
import { agencyUnreachable, signInFailed } from './errors.js';
import { callerAddress, countCall } from './guards.js';

/** Counts an HTTP request against its caller's limit, and gives the sign-in settings of the agency that it names. */
export async function settingsFor(db, request, typedCode) {
  await countCall(db, callerAddress(request), Date.now());

  const { data: code } = agencyCodeSchema.safeParse(typedCode);
  const settings = code && (await findSignInSettings(db, code));

  if (!settings) throw signInFailed();

  return settings;
}

/** The agency's endpoints. Their address comes from the stored settings alone, so none that a caller sends is ever contacted. */
export const serverOf = (settings) =>
  discover(settings).catch((error) => {
    warn('Discovery failed', { agencyId: settings.agencyId, problem: error.message });
    throw agencyUnreachable();
  });
