import { fromByteArray, toByteArray } from 'base64-js';

export const toBase64 = (bytes) => fromByteArray(new Uint8Array(bytes));

export const fromBase64 = toByteArray;
