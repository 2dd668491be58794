export const PASSWORD = 'porchlight';

/**
 * Tests and seeds run in other processes than the server, so they add their people over HTTP. A person's subject is her
 * `username`. Her other fields are her claims: `name`, `fhirUser`, `email`, `email_verified` and so on.
 */
export async function addLogin({ issuer }, person) {
  const response = await fetch(`${issuer}/logins`, { method: 'POST', body: JSON.stringify(person) });

  if (!response.ok) throw new Error(`The OAuth server answered ${response.status} to a new login.`);

  return { username: person.username, password: PASSWORD };
}
