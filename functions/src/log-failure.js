import * as logger from 'firebase-functions/logger';

// An error's message can quote a record, so the log gets only its kind and where it was thrown.
export function logFailure(error) {
  const frames = String(error?.stack)
    .split('\n')
    .filter((line) => /^\s+at /.test(line));

  logger.error('A call failed', { name: error?.name, code: error?.code, frames });
}
