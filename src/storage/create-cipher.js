const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const STRETCH_ROUNDS = 600_000;

// The cipher service, on any library with the interface of Node's crypto module.
export const createCipher = ({ Buffer, createCipheriv, createDecipheriv, pbkdf2, randomBytes }) => ({
  randomId: () => randomBytes(12).toString('hex'),

  createKey: async () => randomBytes(KEY_BYTES).toString('base64'),

  async seal(key, text, label) {
    const nonce = randomBytes(NONCE_BYTES);
    const sealer = createCipheriv(ALGORITHM, Buffer.from(key, 'base64'), nonce).setAAD(Buffer.from(label));

    return Buffer.concat([nonce, sealer.update(text, 'utf8'), sealer.final(), sealer.getAuthTag()]).toString('base64');
  },

  async open(key, sealed, label) {
    const bytes = Buffer.from(sealed, 'base64');
    const opener = createDecipheriv(ALGORITHM, Buffer.from(key, 'base64'), bytes.subarray(0, NONCE_BYTES))
      .setAAD(Buffer.from(label))
      .setAuthTag(bytes.subarray(-TAG_BYTES));

    return Buffer.concat([opener.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), opener.final()]).toString('utf8');
  },

  stretch: (secret, salt) =>
    new Promise((resolve, reject) => {
      pbkdf2(secret, salt, STRETCH_ROUNDS, KEY_BYTES, 'sha256', (error, key) =>
        error ? reject(error) : resolve(key.toString('hex')),
      );
    }),
});
