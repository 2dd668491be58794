import { createCipheriv, createDecipheriv, getCipherInfo, pbkdf2Sync, randomFillSync } from 'node:crypto';

const bytes = (arrayBuffer) => Buffer.from(arrayBuffer);

function createCipher({ isCipher, cipherType, cipherKey, iv, authTagLen }) {
  const create = isCipher ? createCipheriv : createDecipheriv;
  const cipher = create(cipherType, bytes(cipherKey), bytes(iv), { authTagLength: authTagLen });

  return {
    final: () => cipher.final(),
    getAuthTag: () => cipher.getAuthTag(),
    setAAD: (data) => Boolean(cipher.setAAD(bytes(data))),
    setAuthTag: (tag) => Boolean(cipher.setAuthTag(bytes(tag))),
    update: (data) => cipher.update(bytes(data)),
  };
}

const HYBRID_OBJECTS = {
  Cipher: { getCipherInfo: (name, keyLength, ivLength) => getCipherInfo(name, { keyLength, ivLength }) },
  CipherFactory: { createCipher },
  Pbkdf2: { pbkdf2: async (secret, salt, ...rest) => pbkdf2Sync(bytes(secret), bytes(salt), ...rest) },
  Random: { randomFillSync: (buffer, offset, size) => randomFillSync(buffer, offset, size) },
  Utils: {
    bufferToString: (buffer, ...rest) => bytes(buffer).toString(...rest),
    stringToBuffer: (text, encoding) => Buffer.from(text, encoding),
  },
};

/** react-native-quick-crypto with Nitro and quick-base64. Node's OpenSSL takes the place of their C++. */
export const quickCrypto = () => ({
  modules: ({ global, toApp }) => ({
    NitroModules: {
      install() {
        global.NitroModulesProxy = toApp({ createHybridObject: (name) => HYBRID_OBJECTS[name] });
      },
    },
    QuickBase64: {
      base64FromArrayBuffer: (buffer, urlSafe) => bytes(buffer).toString(urlSafe ? 'base64url' : 'base64'),
      base64ToArrayBuffer: (text) => Buffer.from(text, 'base64'),
    },
  }),
});
