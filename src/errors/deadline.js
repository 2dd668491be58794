import { codedError } from './coded-error.js';

/** Settles as `promise` does, or rejects with the code 'timeout' after `ms`. The work itself is not cancelled. */
export function withDeadline(clock, ms, promise) {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(ms, () => reject(codedError('timeout', 'No answer in time')));

    promise.then(resolve, reject).finally(cancel);
  });
}
