import { OFFLINE_CODES } from '#src/errors/coded-error.js';

const EXPLAINED = [...OFFLINE_CODES, 'signed-out', 'denied', 'failed'];

// The server's failures all have one of these codes, so any other comes from the phone's storage.
export const failureKey = (code) => `sync:failure.${EXPLAINED.includes(code) ? code : 'storage'}`;
