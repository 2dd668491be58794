export const HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-porchlight';
export const DEFAULT_PORT = 4700;
export const OAUTH_CLIENT_ID = 'porchlight';

const REGION = 'us-central1';
const SERVERS = 'preview oauth auth firestore functions hub logging websocket eventarc tasks desk'.split(' ');

// Everything about one local stack follows from its first port, so that several can run side by side.
export function addressesFrom(firstPort) {
  const ports = Object.fromEntries(SERVERS.map((name, index) => [name, firstPort + index]));
  const origin = (name) => `http://${HOST}:${ports[name]}`;
  const functionsUrl = `${origin('functions')}/${PROJECT_ID}/${REGION}`;

  return {
    ports,
    previewUrl: origin('preview'),
    redirectUri: `${origin('preview')}/oauth.html`,
    deskUrl: `${origin('desk')}/desk/`,
    issuer: origin('oauth'),
    fhirBaseUrl: `${origin('oauth')}/fhir`,
    functionsUrl,
    relayUrl: `${functionsUrl}/relaySignIn`,
    firebase: {
      options: { projectId: PROJECT_ID, apiKey: 'emulator' },
      region: REGION,
      emulators: { host: HOST, auth: ports.auth, firestore: ports.firestore, functions: ports.functions },
    },
  };
}
