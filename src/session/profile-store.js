import { createQueue } from '#src/storage/task-queue.js';

const PROFILE = 'session-profile';
const AGENCY_CODE = 'agencyCode';

export function createProfileStore({ backend, secrets, storage }) {
  const phone = storage.open('session');
  const inTurn = createQueue();

  return {
    async load() {
      const { [AGENCY_CODE]: agencyCode } = await phone.getMany([AGENCY_CODE]);

      // Every sign-in stores its code first, so without one the Keychain holds only what iOS kept after an uninstall.
      if (agencyCode === null) await Promise.all([secrets.remove(PROFILE), backend.auth.signOut()]);

      return { agencyCode, profile: JSON.parse(await secrets.get(PROFILE)) };
    },

    saveAgencyCode: (code) => phone.setMany({ [AGENCY_CODE]: code }),

    // One write at a time, so that an older profile never lands last.
    save: (profile) =>
      inTurn(() => (profile ? secrets.set(PROFILE, JSON.stringify(profile)) : secrets.remove(PROFILE))),
  };
}
