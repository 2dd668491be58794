import { expect, test } from 'vitest';

import { authorizationRequest } from './authorization-request.js';

test.each([
  ['https://accounts.google.com', 'select_account'],
  ['https://riverside.okta.com', 'login'],
])('%s is asked with the prompt %s, and for nothing of FHIR', (issuer, prompt) => {
  const { scopes, parameters } = authorizationRequest('RIVER', { issuer, clientId: 'porchlight' }, { issuer });

  expect({ scopes, parameters }).toEqual({ scopes: ['openid', 'profile', 'email'], parameters: { prompt } });
});
