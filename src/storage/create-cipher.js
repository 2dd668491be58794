const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const STRETCH_ROUNDS = 600_000;

// The cipher service, on any library with the interface of Node's crypto module. `toBytes` and `toText` take an encoding.
export const createCipher = (
  { Buffer, createCipheriv, createDecipheriv, pbkdf2, randomBytes },
  { toBytes = Buffer.from, toText = (bytes, encoding) => bytes.toString(encoding) } = {},
) => ({
  randomId: () => randomBytes(12).toString('hex'),

  createKey: async () => toText(randomBytes(KEY_BYTES), 'base64'),

  async seal(key, text, label) {
    const nonce = randomBytes(NONCE_BYTES);
    const sealer = createCipheriv(ALGORITHM, toBytes(key, 'base64'), nonce).setAAD(toBytes(label, 'utf8'));

    return toText(Buffer.concat([nonce, sealer.update(text, 'utf8'), sealer.final(), sealer.getAuthTag()]), 'base64');
  },

  async open(key, sealed, label) {
    const bytes = toBytes(sealed, 'base64');
    const opener = createDecipheriv(ALGORITHM, toBytes(key, 'base64'), bytes.subarray(0, NONCE_BYTES))
      .setAAD(toBytes(label, 'utf8'))
      .setAuthTag(bytes.subarray(-TAG_BYTES));
    const plain = opener.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));

    // In GCM, update() has already given all the text. This call only checks the tag, and throws if it is wrong.
    opener.final();

    return toText(plain, 'utf8');
  },

  stretch: (secret, salt) =>
    new Promise((resolve, reject) => {
      pbkdf2(secret, salt, STRETCH_ROUNDS, KEY_BYTES, 'sha256', (error, key) =>
        error ? reject(error) : resolve(key.toString('hex')),
      );
    }),
});
