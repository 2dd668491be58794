// Lets ESLint follow our imports as Node does, the "#src/…" kind included.
const { createRequire } = require('node:module');

exports.interfaceVersion = 2;

exports.resolve = (source, file) => {
  if (!/^[.#]/.test(source)) return { found: true, path: null };

  try {
    return { found: true, path: createRequire(file).resolve(source) };
  } catch {
    return { found: false };
  }
};
