import { toBase64 } from './base64.js';

const CHANNEL = 'sign-in-answers';
const CLOSED_CHECK_MS = 300;

const toBase64Url = (bytes) => toBase64(bytes).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
const randomText = () => toBase64Url(crypto.getRandomValues(new Uint8Array(32)));

/** Runs on the page that the agency's server returns to, and hands its answer to the app. */
export function passAnswerOn() {
  new BroadcastChannel(CHANNEL).postMessage(location.search);
  window.close();
}

// Gives the answer that has this `state`, or null once the person has closed the window. A sign-in page can cut its window off
// from ours, and it then looks closed while it is open. So answers come by a channel, and closing counts once she is back here.
function answerFrom(popup, state) {
  return new Promise((resolve) => {
    const channel = new BroadcastChannel(CHANNEL);
    let wasClosed = false;

    // It takes two checks, because the window closes itself while its answer is on the way.
    const timer = setInterval(() => {
      const isClosed = popup.closed && document.hasFocus();

      if (isClosed && wasClosed) finish(null);
      wasClosed = isClosed;
    }, CLOSED_CHECK_MS);

    function finish(answer) {
      clearInterval(timer);
      channel.close();
      resolve(answer);
    }

    channel.onmessage = ({ data }) => {
      const answer = new URLSearchParams(data);

      if (answer.get('state') === state) finish(answer);
    };
  });
}

// A page cannot return to the app's scheme, so it uses its own redirect whatever the request names.
export const createBrowserSignIn = (redirectUri) => ({
  async authorize({ authorizationEndpoint, clientId, scopes, nonce, parameters }) {
    const [state, codeVerifier] = [randomText(), randomText()];
    const page = new URL(authorizationEndpoint);
    const query = {
      ...parameters,
      response_type: 'code',
      client_id: clientId,
      redirect_uri: redirectUri,
      scope: scopes.join(' '),
      state,
      nonce,
      code_challenge: toBase64Url(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier))),
      code_challenge_method: 'S256',
    };

    for (const [name, value] of Object.entries(query)) page.searchParams.set(name, value);

    const popup = window.open(page, '_blank', 'popup,width=480,height=680');

    if (!popup)
      throw Object.assign(new Error('The window was blocked.'), {
        code: 'denied',
        details: { reason: 'popup-blocked' },
      });

    const answer = await answerFrom(popup, state);

    if (!answer || answer.get('error') === 'access_denied') return null;
    if (answer.has('error')) throw new Error(`The sign-in server answered ${answer.get('error')}.`);

    return { code: answer.get('code'), codeVerifier, iss: answer.get('iss'), redirectUri };
  },
});
