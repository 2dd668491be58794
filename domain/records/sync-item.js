import { z } from 'zod';

import { id, longText } from './fields.js';
import { limits } from './limits.js';
import { entities } from './registry.js';

const envelope = z.object({
  opId: id,
  // The format of the app that made the item, which may have been updated before it sent it.
  format: z.int().positive().optional(),
  entity: z.string().refine((entity) => Object.hasOwn(entities, entity) && Boolean(entities[entity].schema)),
  // The revision that an edit was made on, and the values that its fields had in that revision.
  base: id.nullish(),
  before: z.record(z.string(), z.unknown()).nullish(),
  // The edit was made while its record had not yet been sent.
  unsent: z.boolean().nullish(),
  reason: longText.nullish(),
  record: z.looseObject({}),
});

/** Checks an outbox item that a phone sent. Gives it with its record as the schema reads it, or null if it is malformed. */
export function parseSyncItem(raw) {
  const { data: item } = envelope.safeParse(raw);

  if (!item || JSON.stringify(item).length > limits.itemLength) return null;

  const { schema } = entities[item.entity];
  const { data: record } = schema.safeParse(item.record);
  const knownFields = Object.keys(item.before ?? {}).every((field) => Object.hasOwn(schema.shape, field));

  return record && knownFields ? { ...item, record } : null;
}
