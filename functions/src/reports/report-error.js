import { HttpsError } from 'firebase-functions/https';

// The phone puts `code` into its user's language.
export const reportError = (code, values = {}) =>
  new HttpsError('failed-precondition', 'The report was refused.', { code, values });
