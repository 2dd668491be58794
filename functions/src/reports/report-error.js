import { HttpsError } from 'firebase-functions/https';

/** The error for a report that cannot be made. The phone translates `code`, filling in `values`. */
export const reportError = (code, values = {}) =>
  new HttpsError('failed-precondition', 'The report was refused.', { code, values });
