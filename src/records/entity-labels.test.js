import { expect, test } from 'vitest';

import { entities } from '#domain/records/registry.js';
import { en } from '#src/i18n/en.js';

// Review, the audit trail and Unsent work look this label up by the entity's name, which keys.test.js cannot follow.
test('every entity that a phone writes has a label', () => {
  expect(Object.keys(entities).filter((entity) => entities[entity].schema && !en.fields.entity[entity])).toEqual([]);
});
