/** An error whose `code` is a fixed word that callers act on. The message is for developers and has no client data. */
export const codedError = (code, message) => Object.assign(new Error(message), { code });

/** The codes of a request that got no answer: it found no connection, or its deadline passed. */
export const OFFLINE_CODES = ['unreachable', 'timeout'];

/** The code of work that stays on the phone because the server is too old to take it. */
export const SERVER_OUTDATED = 'server-outdated';

export const isOfflineError = (error) => OFFLINE_CODES.includes(error.code);
