import { expect, test } from 'vitest';

import { entities } from '#domain/records/registry.js';
import { routes } from '#src/navigation/routes.js';

import { recordScreens } from './record-screens.js';

const SUBJECT = { id: 'one', day: '2026-06-09', clientId: 'eleanor', userId: 'maria' };

// Review, the audit trail and Unsent work offer to open whatever a phone has written.
test.for(Object.keys(entities).filter((entity) => entities[entity].schema))('%s have a screen', (entity) => {
  expect(Object.values(routes)).toContain(recordScreens[entity]?.(SUBJECT)[0]);
});
