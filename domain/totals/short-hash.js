const PRIME = 2_147_483_647;

/** A whole number below 2³¹ for a text, which is the same on every phone and on the server. It is not for secrets. */
export function shortHash(text) {
  let hash = 0;

  for (let index = 0; index < text.length; index++) hash = (hash * 48_271 + text.charCodeAt(index)) % PRIME;

  return hash;
}
