const hasWording = (values) => Boolean(values) && ('text' in values || 'category' in values);

/**
 * What a note said before each edit, newest first: [{ text, category, at, authorName, superseded }]. `at` and `authorName` are
 * the edit's. A `superseded` version is an edit that arrived after a later one, and so never showed.
 */
export function earlierVersionsOf({ text, category, history = [] }) {
  const versions = [];
  let wording = { text, category };

  for (const { at, madeAt = at, authorName, before, superseded } of [...history].reverse()) {
    if (hasWording(superseded)) versions.push({ ...wording, ...superseded, at, authorName, superseded: true });
    wording = { ...wording, ...before };
    if (hasWording(before)) versions.push({ ...wording, at: madeAt, authorName, superseded: false });
  }

  return versions;
}
