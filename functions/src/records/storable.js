import pick from 'lodash/pick.js';

// Firestore limits a document to 1 MiB. It counts bytes differently from JSON, so this leaves a margin.
const MOST_BYTES = 900_000;
// Firestore allows 20 levels. A conflict or a history entry puts a record's values a few levels deeper.
const MOST_LEVELS = 10;

/**
 * A copy that Firestore's client can encode: without undefined values, and with U+FFFD in place of half a surrogate pair,
 * which is what cutting an emoji in two leaves behind.
 */
export const encodable = (data) =>
  JSON.parse(JSON.stringify(data, (key, value) => (typeof value === 'string' ? value.toWellFormed() : value)));

const isFieldName = (name) => /^(?!__.*__$).{1,200}$/s.test(name) && name.isWellFormed();

/** Whether Firestore takes data of this shape: no list directly inside a list, no reserved field name, and not too deep. */
export function hasStorableShape(data, levelsLeft = MOST_LEVELS) {
  if (typeof data !== 'object' || data === null) return true;

  const fits = ([key, value]) =>
    (Array.isArray(data) ? !Array.isArray(value) : isFieldName(key)) && hasStorableShape(value, levelsLeft - 1);

  return levelsLeft > 0 && Object.entries(data).every(fits);
}

/** Whether a record still fits in a document after an edit, whose old and new values are both added to its history. */
export const hasRoomFor = (record, changes) =>
  Buffer.byteLength(JSON.stringify([{ ...record, ...changes }, pick(record, Object.keys(changes)), changes])) <
  MOST_BYTES;
