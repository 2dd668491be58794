import {
  ab2str,
  binaryLikeToArrayBuffer,
  Buffer,
  createCipheriv,
  createDecipheriv,
  pbkdf2,
  randomBytes,
} from 'react-native-quick-crypto';

import { createCipher } from '#src/storage/create-cipher.js';

// The library's Buffer converts text a byte at a time in JavaScript, which Hermes interprets. These two do it in C++.
export const cipher = createCipher(
  { Buffer, createCipheriv, createDecipheriv, pbkdf2, randomBytes },
  {
    toBytes: (text, encoding) => new Uint8Array(binaryLikeToArrayBuffer(text, encoding)),
    toText: ({ buffer, byteOffset, byteLength }, encoding) =>
      ab2str(buffer, encoding, byteOffset, byteOffset + byteLength),
  },
);
