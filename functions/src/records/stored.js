import { randomBytes } from 'node:crypto';

import { newRecord } from '../../../domain/records/new-record.js';

export const randomId = () => randomBytes(12).toString('hex');

// A record that the server makes itself, in the shape of one that `author`, a user document, pushed at `at`.
export function storedRecord(entity, fields, { author, at, timezone }) {
  return {
    rev: randomId(),
    firstReceivedAt: at,
    receivedAt: at,
    ...fields,
    ...newRecord(entity, fields, { id: randomId(), author, at, timezone }),
  };
}
