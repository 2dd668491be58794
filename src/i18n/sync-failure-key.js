import { OFFLINE_CODES, SERVER_OUTDATED } from '#src/errors/coded-error.js';

const EXPLAINED = [...OFFLINE_CODES, SERVER_OUTDATED, 'signed-out', 'denied', 'failed'];

/**
 * The translation key for a sync failure. Every server failure has a code in EXPLAINED, so any other code comes from
 * the phone's storage.
 */
export const failureKey = (code) => `sync:failure.${EXPLAINED.includes(code) ? code : 'storage'}`;
