import { authorize } from 'react-native-app-auth';

import { APP_REDIRECT } from '#domain/agency/redirects.js';

// A closed browser has no error code of its own. AppAuth gives general error -3 on iOS and a fixed sentence on Android.
const isCancel = ({ domain, message }) =>
  /User cancelled flow|Data intent is null/.test(message) ||
  (/org\.openid\.appauth\.general/.test(`${domain} ${message}`) && /-3\b/.test(message));

export const browserSignIn = {
  async authorize({
    authorizationEndpoint,
    tokenEndpoint,
    clientId,
    scopes,
    nonce,
    parameters,
    redirectUri = APP_REDIRECT,
  }) {
    try {
      // AppAuth makes the state and the PKCE pair, and rejects an answer whose state differs.
      const answer = await authorize({
        serviceConfiguration: { authorizationEndpoint, tokenEndpoint },
        clientId,
        scopes,
        redirectUrl: redirectUri,
        // The library never returns a nonce of its own making, and the server needs it.
        additionalParameters: { ...parameters, nonce },
        skipCodeExchange: true,
        // On a shared phone the next person must not find the last one signed in.
        iosPrefersEphemeralSession: true,
        androidPrefersEphemeralSession: true,
      });

      return {
        code: answer.authorizationCode,
        codeVerifier: answer.codeVerifier,
        iss: answer.additionalParameters?.iss,
        redirectUri,
      };
    } catch (error) {
      if (isCancel(error)) return null;
      throw error;
    }
  },
};
