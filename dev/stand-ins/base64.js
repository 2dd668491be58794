export const toBase64 = (bytes) =>
  btoa(Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join(''));

export function fromBase64(text) {
  const characters = atob(text);

  return new Uint8Array(characters.length).map((_, index) => characters.charCodeAt(index));
}
