/** An error whose `code` is a fixed word that callers act on. The message is for developers and has no client data. */
export const codedError = (code, message) => Object.assign(new Error(message), { code });

/** The codes of a request that got no answer: it found no connection, or its deadline passed. */
export const OFFLINE_CODES = ['unreachable', 'timeout'];

/** The code of work that stays on the phone because the server is too old to take it. */
export const SERVER_OUTDATED = 'server-outdated';

/** The code of a read that the phone does not try, because the server gives it nothing until its user signs in again. */
export const SIGN_IN_LAPSED = 'sign-in-lapsed';

export const isOfflineError = (error) => OFFLINE_CODES.includes(error.code);
