import { entities } from '../records/registry.js';
import { hasUnknownParts } from '../versions/unknown-parts.js';
import { flagsOf, isKnownFlag } from './review.js';

/** Whether a Review item has a kind of record, a flag or a change that this release cannot show, and so must not decide. */
export function isFromLaterRelease(item) {
  const { entity, record, changes } = item;

  if (!entities[entity] || !flagsOf(item).every(isKnownFlag)) return true;
  if (!changes) return false;

  const { schema } = entities[entity];

  return !schema || hasUnknownParts(schema, { ...record, ...changes }, Object.keys(changes));
}
