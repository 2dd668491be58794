import xor from 'lodash/xor.js';

// The hand-over's kinds of news about a client's About, each with the fields whose change raises it.
const FIELDS_BY_KIND = {
  codeStatusChanged: ['codeStatus'],
  risksChanged: ['risks', 'otherRisks'],
  dietChanged: ['diet', 'foodTexture', 'drinkThickness'],
};

export const ABOUT_NEWS_KINDS = Object.keys(FIELDS_BY_KIND);

// A list in another order is no change.
const differ = (one, other) => xor([one ?? []].flat(), [other ?? []].flat()).length > 0;

/** The server keeps on a client when each kind of change last reached it, as `aboutChanges: { dietChanged: instant }`. */
export function aboutChangesAfter(before, client, now) {
  const changes = ABOUT_NEWS_KINDS.filter(
    (kind) => before && FIELDS_BY_KIND[kind].some((field) => differ(before[field], client[field])),
  ).map((kind) => [kind, now]);

  return changes.length > 0 ? { aboutChanges: { ...before.aboutChanges, ...Object.fromEntries(changes) } } : {};
}

/** The hand-over's news of a client's diet, risks and code status. See domain/handover/handover.js. */
export const aboutNews = (client, { since }) =>
  ABOUT_NEWS_KINDS.flatMap((kind) => {
    const at = client?.aboutChanges?.[kind];

    return at > since ? { kind, at, key: `${kind}@${at}`, record: client } : [];
  });
