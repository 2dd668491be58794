import { onTestFinished } from 'vitest';
import { z } from 'zod';

import { entities } from '#domain/records/registry.js';

/**
 * Changes an entity's row until the function that it returns is called, or the test ends. Phones and the server share the rows
 * here, so a test keeps one side idle meanwhile.
 */
export function changeRow(entity, changes) {
  const row = entities[entity];
  const restore = () => void (entities[entity] = row);

  entities[entity] = { ...row, ...changes };
  onTestFinished(restore);

  return restore;
}

/** Plays an older release, whose schema for an entity has the fields that `narrow` makes of today's. */
export const narrowSchema = (entity, narrow) =>
  changeRow(entity, { schema: z.object(narrow(entities[entity].schema.shape)) });

/** Passes each of a phone's pushes through `relay(data, send)`, until the function that it returns is called. */
export function relayPushes(phone, relay) {
  const { connection } = phone;

  phone.connection = (now) => ({
    ...connection(now),
    call: async (name, data) => relay(data, (sent) => connection(now).call(name, sent)),
  });

  return () => void (phone.connection = connection);
}
