import { toBase64 } from '#src/browser/base64.js';

const CLOSED_CHECK_MS = 300;

const toBase64Url = (bytes) => toBase64(bytes).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
const randomText = () => toBase64Url(crypto.getRandomValues(new Uint8Array(32)));

// Gives the query that oauth.html was sent to, or null once the person has closed the window.
function answerFrom(popup) {
  return new Promise((resolve) => {
    const timer = setInterval(() => popup.closed && finish(null), CLOSED_CHECK_MS);

    function onMessage({ source, origin, data }) {
      if (source === popup && origin === window.origin) finish(new URLSearchParams(data));
    }

    function finish(answer) {
      clearInterval(timer);
      window.removeEventListener('message', onMessage);
      popup.close();
      resolve(answer);
    }

    window.addEventListener('message', onMessage);
  });
}

// A page cannot return to the app's scheme, so it uses its own redirect whatever the request names.
export const createBrowserSignIn = (controls, redirectUri) => ({
  async authorize({ authorizationEndpoint, clientId, scopes, nonce, parameters }) {
    const [state, codeVerifier] = [randomText(), randomText()];
    const query = new URLSearchParams({
      ...parameters,
      response_type: 'code',
      client_id: clientId,
      redirect_uri: redirectUri,
      scope: scopes.join(' '),
      state,
      nonce,
      code_challenge: toBase64Url(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier))),
      code_challenge_method: 'S256',
    });
    const popup = window.open(`${authorizationEndpoint}?${query}`, '_blank', 'popup,width=420,height=640');

    if (!popup) {
      controls.set({ notice: 'The browser blocked the sign-in window. Allow pop-ups here and sign in again.' });

      return null;
    }

    const answer = await answerFrom(popup);

    if (!answer) return null;
    if (answer.get('state') !== state) throw new Error('The answer belongs to another sign-in.');
    if (answer.get('error') === 'access_denied') return null;
    if (answer.has('error')) throw new Error(`The sign-in server answered ${answer.get('error')}.`);

    return { code: answer.get('code'), codeVerifier, iss: answer.get('iss'), redirectUri };
  },
});
