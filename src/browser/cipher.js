import * as base64 from './base64.js';

const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const STRETCH_ROUNDS = 600_000;

const utf8 = (text) => new TextEncoder().encode(text);
const randomBytes = (count) => crypto.getRandomValues(new Uint8Array(count));
const toHex = (bytes) => Array.from(new Uint8Array(bytes), (byte) => byte.toString(16).padStart(2, '0')).join('');
const importKey = (bytes) => crypto.subtle.importKey('raw', bytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
const gcm = (iv, label) => ({ name: 'AES-GCM', iv, additionalData: utf8(label) });

// WebCrypto, so it works in a browser and in Node.
export const createCipher = ({ fromBase64, toBase64 }) => ({
  randomId: () => toHex(randomBytes(12)),

  createKey: async () => toBase64(randomBytes(KEY_BYTES)),

  async seal(key, text, label) {
    const nonce = randomBytes(NONCE_BYTES);
    const body = new Uint8Array(
      await crypto.subtle.encrypt(gcm(nonce, label), await importKey(fromBase64(key)), utf8(text)),
    );
    const sealed = new Uint8Array(NONCE_BYTES + body.length);

    sealed.set(nonce);
    sealed.set(body, NONCE_BYTES);

    return toBase64(sealed);
  },

  async open(key, sealed, label) {
    const bytes = fromBase64(sealed);
    const [nonce, body] = [bytes.subarray(0, NONCE_BYTES), bytes.subarray(NONCE_BYTES)];

    return new TextDecoder().decode(
      await crypto.subtle.decrypt(gcm(nonce, label), await importKey(fromBase64(key)), body),
    );
  },

  async stretch(secret, salt) {
    const key = await crypto.subtle.importKey('raw', utf8(secret), 'PBKDF2', false, ['deriveBits']);
    const recipe = { name: 'PBKDF2', hash: 'SHA-256', salt: utf8(salt), iterations: STRETCH_ROUNDS };

    return toHex(await crypto.subtle.deriveBits(recipe, key, KEY_BYTES * 8));
  },
});

export const cipher = createCipher(base64);
