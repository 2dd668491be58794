import { fakeNativeModule, IS_IOS, nativeError } from '#tests/native/native-modules.js';

const native = fakeNativeModule('RNAppAuth', { authorize: jest.fn() });
const { browserSignIn } = require('./browser-sign-in.js');

const endpoints = { authorizationEndpoint: 'https://id.example/auth', tokenEndpoint: 'https://id.example/token' };
const request = {
  ...endpoints,
  clientId: 'porchlight',
  scopes: ['openid'],
  nonce: 'n-1',
  parameters: { aud: 'https://fhir.example' },
};
const generalError = (code) => `The operation couldn’t be completed. (org.openid.appauth.general error ${code}.)`;

test('asks for a code with PKCE and our nonce, in a browser that keeps no session', async () => {
  native.authorize.mockResolvedValue({
    authorizationCode: 'c-1',
    codeVerifier: 'v-1',
    additionalParameters: { iss: 'https://id.example' },
  });

  expect(await browserSignIn.authorize(request)).toEqual({
    code: 'c-1',
    codeVerifier: 'v-1',
    iss: 'https://id.example',
    redirectUri: 'app.porchlight.care:/oauth',
  });

  const [, redirect, , , , parameters, service, skipsExchange, , ...flags] = native.authorize.mock.lastCall;
  const [usesNonce, usesPkce] = flags.slice(IS_IOS ? 1 : 0);

  expect({ redirect, parameters, service, skipsExchange, usesNonce, usesPkce, ephemeral: flags.at(-1) }).toEqual({
    redirect: 'app.porchlight.care:/oauth',
    parameters: { aud: 'https://fhir.example', nonce: 'n-1' },
    service: endpoints,
    skipsExchange: true,
    usesNonce: true,
    usesPkce: true,
    ephemeral: true,
  });
});

test.each(
  IS_IOS
    ? [generalError(-3), 'No se ha podido completar la operación. (Error de org.openid.appauth.general -3).']
    : ['User cancelled flow', 'Data intent is null'],
)('backing out (%s) gives null', async (message) => {
  native.authorize.mockRejectedValue(nativeError(IS_IOS ? 'authentication_failed' : 'authentication_error', message));
  expect(await browserSignIn.authorize(request)).toBeNull();
});

test.each([
  ['access_denied', 'The account is disabled'],
  ['authentication_failed', IS_IOS ? generalError(-5) : 'Response state param did not match request state'],
])('%s is a failure', async (code, message) => {
  native.authorize.mockRejectedValue(nativeError(code, message));
  await expect(browserSignIn.authorize(request)).rejects.toMatchObject({ code });
});
