import { OFFLINE_CODES, SERVER_OUTDATED, SIGN_IN_LAPSED } from '#src/errors/coded-error.js';

const EXPLAINED = [...OFFLINE_CODES, SERVER_OUTDATED, SIGN_IN_LAPSED, 'signed-out', 'denied', 'failed'];

/**
 * The translation key for a sync failure. Every server failure has a code in EXPLAINED, so any other code comes from
 * the phone's storage.
 */
export const failureKey = (code) => `sync:failure.${EXPLAINED.includes(code) ? code : 'storage'}`;
