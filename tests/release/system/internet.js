import { HOST } from '#dev/addresses.js';
import { testAddresses } from '#dev/stack/settings.js';
import { HOUR } from '#domain/calendar/days.js';

import { SAMPLE_SETTINGS } from '../../../scripts/bundle/build.js';

const { FIREBASE_API_KEY: apiKey, FIREBASE_PROJECT_ID: project, FIREBASE_REGION: region, SENTRY_DSN } = SAMPLE_SETTINGS;
const emulator = (name) => `http://${HOST}:${testAddresses.ports[name]}`;

export const ORIGINS = {
  accounts: 'https://identitytoolkit.googleapis.com',
  firestore: 'https://firestore.googleapis.com',
  functions: `https://${region}-${project}.cloudfunctions.net`,
  sentry: new URL(SENTRY_DSN).origin,
  tokens: 'https://securetoken.googleapis.com',
};

/** Each request gets a new connection. A kept one can close unnoticed while a slow computer is busy running the app. */
export const fetchLocally = (url, request) =>
  fetch(url, { ...request, headers: { ...request.headers, connection: 'close' }, redirect: 'manual' });

const forward = (base, { pathname, search }, request) => fetchLocally(base + pathname + search, request);
const refusal = (code, status) => Response.json({ error: { code, message: status, status } }, { status: code });

/**
 * All that the phone can reach. Firebase's production addresses lead to the emulators, Sentry's is answered here, and a
 * request for any other fails the test without being sent.
 */
export function createInternet({ clock, events, problems }) {
  const tokenExpiries = new Map();
  const crashReports = [];
  const requests = [];
  let connected = true;
  let outage = null;

  async function auth(url, request) {
    if (url.searchParams.get('key') !== apiKey) return refusal(400, 'INVALID_ARGUMENT');

    const response = await forward(`${emulator('auth')}/${url.host}`, url, request);
    const answer = await response.clone().json();
    const token = answer.idToken ?? answer.id_token;

    if (token) tokenExpiries.set(`Bearer ${token}`, clock.trueNow() + HOUR);

    return response;
  }

  // The emulators accept a token of any age. Firebase accepts one for an hour.
  const withFreshToken = (base) => async (url, request) =>
    tokenExpiries.get(request.headers.authorization) <= clock.trueNow()
      ? refusal(401, 'UNAUTHENTICATED')
      : forward(base, url, request);

  // An envelope is lines of JSON: its own header, then a header and a payload for each item.
  async function sentry(url, { body }) {
    const lines = body
      .toString()
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));

    crashReports.push(...lines.filter((_, index) => lines[index - 1]?.type === 'event'));

    return Response.json({});
  }

  const servers = {
    [ORIGINS.accounts]: auth,
    [ORIGINS.firestore]: withFreshToken(emulator('firestore')),
    [ORIGINS.functions]: withFreshToken(`${emulator('functions')}/${project}/${region}`),
    [ORIGINS.sentry]: sentry,
    [ORIGINS.tokens]: auth,
  };

  return {
    /** The events that have reached Sentry. */
    crashReports,
    /** Each answered request, as `{ origin, path, status }`. */
    requests,
    isConnected: () => connected,

    setConnected(value) {
      connected = value;
      events.emit('connection', connected);
    },

    /** A network that the phone takes for a connection: each request is 'refused', or stays 'silent'. Null ends it. */
    setOutage(kind) {
      outage = kind;
      events.emit('outage');
    },

    isSilent: () => connected && outage === 'silent',

    /** Like `fetch`, with the headers as a plain object in lower case. */
    async fetch(address, request) {
      const url = URL.canParse(address) ? new URL(address) : {};
      const server = servers[url.origin];

      if (!server) problems.push(`The app sent a ${request.method} to ${address}, which is not a production address.`);
      if (!server || !connected || outage) throw new Error('The host cannot be reached.');

      const response = await server(url, request);

      requests.push({ origin: url.origin, path: url.pathname, status: response.status });

      return response;
    },
  };
}
