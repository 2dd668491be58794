import { z } from 'zod';

// A sign-in makes several requests in a row, and the phone waits 20 s for them all.
export const REQUEST_TIMEOUT_S = 6;

// For a request whose answer a sign-in can usually do without.
export const OPTIONAL_TIMEOUT_S = 3;

export const OPENID_DOCUMENT = '.well-known/openid-configuration';

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];

// SMART documents seldom list their algorithms, and the library would then accept RS256 alone. Medplum signs with ES384.
const USUAL_ALGORITHMS = ['RS256', 'RS384', 'ES256', 'ES384'];

export const withoutEndSlash = (address) => address.replace(/\/+$/, '');

export function isSecureAddress(address) {
  if (!URL.canParse(address)) return false;

  const { protocol, hostname } = new URL(address);

  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK.includes(hostname));
}

const endpoint = z.string('is missing').refine(isSecureAddress, 'must be an https address');
const pkceMethods = z
  .array(z.string(), 'is missing')
  .refine((methods) => methods.includes('S256'), 'must include S256');

const smartSchema = z.looseObject(
  {
    issuer: endpoint,
    jwks_uri: endpoint,
    authorization_endpoint: endpoint,
    token_endpoint: endpoint,
    userinfo_endpoint: endpoint.optional().catch(undefined),
    code_challenge_methods_supported: pkceMethods,
    id_token_signing_alg_values_supported: z.array(z.string()).catch(USUAL_ALGORITHMS),
  },
  'it is not a JSON object',
);

// Microsoft does PKCE without listing it.
const openIdSchema = smartSchema.extend({ code_challenge_methods_supported: pkceMethods.optional() });

async function readDocument(address, schema, timeoutS = REQUEST_TIMEOUT_S) {
  const response = await fetch(address, {
    headers: { accept: 'application/json' },
    redirect: 'manual',
    signal: AbortSignal.timeout(timeoutS * 1000),
  }).catch((cause) => {
    throw new Error(`${address} could not be reached.`, { cause });
  });

  if (!response.ok) throw new Error(`${address} answered with status ${response.status}.`);

  const { data, error } = schema.safeParse(await response.json().catch(() => null));

  if (error) {
    const problems = error.issues.map(({ path, message }) => [...path, message].join(' '));

    throw new Error(`${address} cannot be used: ${problems.join('; ')}.`);
  }

  return data;
}

async function discoverIssuer(issuer, timeoutS) {
  const base = withoutEndSlash(issuer);
  const server = await readDocument(`${base}/${OPENID_DOCUMENT}`, openIdSchema, timeoutS);

  if (withoutEndSlash(server.issuer) !== base) throw new Error(`${base} says that its issuer is ${server.issuer}.`);

  return server;
}

/** Fetches and checks the document that lists an agency's sign-in endpoints: its FHIR server's, or its OpenID issuer's. */
export const discover = ({ fhirBaseUrl, issuer }) =>
  fhirBaseUrl ? readDocument(`${fhirBaseUrl}/.well-known/smart-configuration`, smartSchema) : discoverIssuer(issuer);

/**
 * Completes a SMART document from the OpenID document of the same token endpoint, if there is one. Only that has the userinfo
 * endpoint. It also has the issuer that is really in the tokens: OpenEMR's SMART document gives its FHIR address instead.
 */
export async function withOpenIdDetails(smart) {
  const places = [smart.issuer, new URL('.', smart.token_endpoint).href].map(withoutEndSlash);
  const documents = await Promise.all(
    [...new Set(places)].map((issuer) => discoverIssuer(issuer, OPTIONAL_TIMEOUT_S).catch(() => null)),
  );
  const own = documents.find((document) => document?.token_endpoint === smart.token_endpoint) ?? smart;

  return { ...smart, issuer: own.issuer, userinfo_endpoint: smart.userinfo_endpoint ?? own.userinfo_endpoint };
}
