// Many keys end in a stored value, such as a flag or a status, and a later release can store one that has no words here.
const FALLBACKS = [
  [/^flags:.*\.title$/, 'versions:unknown.flag'],
  [/^flags:.*\.detail$/, 'versions:unknown.flagDetail'],
  [/^fields:entity\./, 'versions:unknown.record'],
  [/^sync:setAside\./, 'versions:unknown.whyWaiting'],
];

/** The key of the words to show in place of a key that has none. */
export const fallbackKey = (missingKey) =>
  FALLBACKS.find(([pattern]) => pattern.test(missingKey))?.[1] ?? 'versions:unknown.value';
