export const PASSWORD = 'porchlight';

// Tests and seeds run in other processes than the server, so they add their people over HTTP.
export async function addLogin({ issuer }, { username, name, fhirUser }) {
  const response = await fetch(`${issuer}/logins`, {
    method: 'POST',
    body: JSON.stringify({ username, name, fhirUser }),
  });

  if (!response.ok) throw new Error(`The OAuth server answered ${response.status} to a new login.`);

  return { username, password: PASSWORD };
}
