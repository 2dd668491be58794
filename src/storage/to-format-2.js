import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';

// A form's draft was its typed fields alone. They move under `typed`, which is the name of no field in format 1.
async function wrapDrafts(journal) {
  const isBare = (value, key) => /^draft\/.+\//.test(key) && isPlainObject(value) && !value.typed;

  await journal.write(mapValues(pickBy(await journal.readAll(), isBare), (typed) => ({ typed })));
}

export async function toFormat2({ journal }) {
  await wrapDrafts(journal);
}
