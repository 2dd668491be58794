import { createQueue } from '#src/storage/task-queue.js';

const PROFILE = 'session-profile';
const AGENCY_CODE = 'agencyCode';

// Keeps the profile (who is signed in, and her PIN's hash) in the Keychain, and the last agency code in plain storage.
export function createProfileStore({ backend, secrets, storage }) {
  const phone = storage.open('session');
  const inTurn = createQueue();

  return {
    async load() {
      const { [AGENCY_CODE]: agencyCode } = await phone.getMany([AGENCY_CODE]);

      // iOS keeps the Keychain after an uninstall. Every sign-in stores the agency code first, so without a code any
      // profile or tokens are left over from an earlier install.
      if (agencyCode === null) await Promise.all([secrets.remove(PROFILE), backend.auth.signOut()]);

      return { agencyCode, profile: JSON.parse(await secrets.get(PROFILE)) };
    },

    saveAgencyCode: (code) => phone.setMany({ [AGENCY_CODE]: code }),

    // One write at a time, so that an older profile never lands last.
    save: (profile) =>
      inTurn(() => (profile ? secrets.set(PROFILE, JSON.stringify(profile)) : secrets.remove(PROFILE))),
  };
}
