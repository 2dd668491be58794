import { z } from 'zod';

// A sign-in makes up to three requests in a row, and the phone waits 20 s for them.
export const REQUEST_TIMEOUT_S = 6;

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];

export function isSecureAddress(address) {
  if (!URL.canParse(address)) return false;

  const { protocol, hostname } = new URL(address);

  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK.includes(hostname));
}

const endpoint = z.string('is missing').refine(isSecureAddress, 'must be an https address');

const smartConfigurationSchema = z.looseObject(
  {
    issuer: endpoint,
    jwks_uri: endpoint,
    authorization_endpoint: endpoint,
    token_endpoint: endpoint,
    code_challenge_methods_supported: z
      .array(z.string(), 'is missing')
      .refine((methods) => methods.includes('S256'), 'must include S256'),
  },
  'it is not a JSON object',
);

/** Fetches and checks the SMART configuration of an agency's FHIR server, which lists its sign-in endpoints. */
export async function discover(fhirBaseUrl) {
  const address = `${fhirBaseUrl}/.well-known/smart-configuration`;
  const response = await fetch(address, {
    headers: { accept: 'application/json' },
    redirect: 'manual',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_S * 1000),
  }).catch((cause) => {
    throw new Error(`${address} could not be reached.`, { cause });
  });

  if (!response.ok) throw new Error(`${address} answered with status ${response.status}.`);

  const { data, error } = smartConfigurationSchema.safeParse(await response.json().catch(() => null));

  if (error) {
    const problems = error.issues.map(({ path, message }) => [...path, message].join(' '));

    throw new Error(`${address} cannot be used: ${problems.join('; ')}.`);
  }

  return data;
}
