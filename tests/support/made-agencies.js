import { HOST, PROJECT_ID } from '#dev/addresses.js';
import { testAddresses } from '#dev/stack/settings.js';

const DOCUMENTS = `http://${HOST}:${testAddresses.ports.firestore}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

/** The ids of the agencies that this test file has put in the emulator. */
export const madeAgencies = new Set();

/**
 * The emulator answers a query by reading that collection in every agency, so those that are left slow all later tests. It
 * refuses a deletion that meets another test's locks, which costs only time.
 */
export async function deleteMadeAgencies() {
  for (const id of madeAgencies) await fetch(`${DOCUMENTS}/agencies/${id}`, { method: 'DELETE' });
  madeAgencies.clear();
}
