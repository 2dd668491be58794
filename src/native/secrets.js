import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const PROTECTION = {
  // Never moves to another phone, and stays readable to a sync that finishes after the screen has locked.
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  // Android destroys a key that needs biometrics when a new finger is enrolled, which would make unsent work unreadable.
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

export const secrets = {
  names: () => getAllGenericPasswordServices(),

  async get(name) {
    const entry = await getGenericPassword({ service: name });

    return entry ? entry.password : null;
  },

  async set(name, text) {
    const stored = await setGenericPassword('porchlight', text, { ...PROTECTION, service: name });

    if (!stored) throw new Error('The keychain did not store the secret');
  },

  async remove(name) {
    await resetGenericPassword({ service: name });
  },
};
