import { Buffer, createCipheriv, createDecipheriv, pbkdf2, randomBytes } from 'react-native-quick-crypto';

import { createCipher } from '#src/storage/create-cipher.js';

export const cipher = createCipher({ Buffer, createCipheriv, createDecipheriv, pbkdf2, randomBytes });
