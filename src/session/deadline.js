import { ANSWER_TIMEOUT_MS } from './rules.js';

// Rejects with the code 'timeout' when the server takes longer than a person should wait.
export function withDeadline(clock, promise) {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(ANSWER_TIMEOUT_MS, () =>
      reject(Object.assign(new Error('No answer in time.'), { code: 'timeout' })),
    );

    promise.then(resolve, reject).finally(cancel);
  });
}
