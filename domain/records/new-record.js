import { dayOf } from '../calendar/days.js';
import { entities } from './registry.js';

// Completes a record with its author and times and checks it. It throws a ZodError if the fields are not valid.
export function newRecord(entity, fields, { id, author, at, timezone }) {
  return entities[entity].schema.parse({
    id,
    // A client is her own record's client, so that one query and one rule serve her and all that belongs to her.
    ...(entity === 'clients' && { clientId: fields.id ?? id }),
    day: dayOf(at, timezone),
    createdAt: at,
    updatedAt: at,
    deleted: false,
    ...Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)),
    agencyId: author.agencyId,
    userId: author.id,
    authorName: author.displayName,
  });
}
