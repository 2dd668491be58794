import { randomBytes } from 'node:crypto';

import { newRecord } from '../../../domain/records/new-record.js';

export const randomId = () => randomBytes(12).toString('hex');

/** A new record with the server's own fields, as if the user `author` had pushed it at the instant `at`. */
export function storedRecord(entity, fields, { author, at, timezone }) {
  return {
    rev: randomId(),
    firstReceivedAt: at,
    receivedAt: at,
    ...fields,
    ...newRecord(entity, fields, { id: randomId(), author, at, timezone }),
  };
}
