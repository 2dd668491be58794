import { isOfflineError } from './coded-error.js';

/**
 * For the `catch` of a request to the server. It throws the error again, with a `messageKey` if the server was out of
 * reach or refused for one of the reasons in `keys`.
 *
 * @param {Record<string, string>} keys Translation keys, by the server's reason.
 */
export const explainRefusal = (keys) => (error) => {
  throw Object.assign(error, {
    messageKey: isOfflineError(error) ? 'team:refusal.offline' : keys[error.details?.reason],
  });
};
