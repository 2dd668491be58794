import { expect, test } from 'vitest';

import { policyFor } from './policy.js';

test('a release may reach only Firebase, its own functions and Sentry, and runs no inline code', () => {
  const policy = policyFor({
    firebase: { options: { projectId: 'river' }, region: 'us-central1' },
    sentryDsn: 'https://key@o1.ingest.sentry.io/2',
  });

  expect(/connect-src ([^;]+)/.exec(policy)[1].split(' ')).toEqual([
    'https://firestore.googleapis.com',
    'https://identitytoolkit.googleapis.com',
    'https://securetoken.googleapis.com',
    'https://us-central1-river.cloudfunctions.net',
    'https://o1.ingest.sentry.io',
  ]);
  expect(policy).toMatch(/^default-src 'none'; script-src 'self';.*frame-ancestors 'none'$/);
  expect(policy).not.toMatch(/unsafe|\*/);
});
