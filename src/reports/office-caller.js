import { MINUTE } from '#domain/calendar/days.js';
import { explainRefusal } from '#src/errors/explain-refusal.js';
import { callServer } from '#src/store/server-requests.js';

/**
 * Gives a `callServer` for the functions that may read a month of a large agency's records, and so take minutes.
 *
 * @param {Record<string, string>} refusalKeys Translation keys, by the server's reason for refusing.
 */
export const officeCaller = (refusalKeys) => (name, data) => (dispatch) =>
  dispatch(callServer(name, data, { timeoutMs: 5 * MINUTE })).catch(explainRefusal(refusalKeys));
