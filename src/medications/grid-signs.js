// Signs rather than letters, so that none can be taken for someone's initials. The legend lists them in this order.
export const SIGNS = {
  differs: '*',
  refused: '✕',
  omitted: '∅',
  heldByRule: '▽',
  notNeeded: '~',
  overdue: '!',
  doubleDose: '!!',
  givenAgainstNurse: '!∅',
  held: '‖',
  cancelled: '–',
  byFamily: '◇',
  byClient: '○',
  unknown: '?',
};

const TITLE_KEYS = {
  heldByRule: 'fields:value.heldByRule',
  notNeeded: 'fields:value.notNeeded',
  differs: 'flags:doseDiffers.title',
  doubleDose: 'flags:doubleDose.title',
  givenAgainstNurse: 'flags:givenAgainstNurse.title',
};

/** The words for a cell's status or clash, or for a mark's kind. */
export const signTitle = (t, name) => t(TITLE_KEYS[name] ?? `medications:status.${name}`);

/**
 * What a cell of the month grid shows, line by line, as [{ name, initials, amount }]. A dose is not called overdue while its entry
 * could be among the records that are not on the phone.
 */
export function cellLines({ status, clash, marks }, complete) {
  if (marks.length === 0) return [{ name: status === 'overdue' && !complete ? 'unknown' : status }];

  return [
    ...(clash ? [{ name: clash }] : []),
    ...marks.map(({ kind, initials, amount }) => ({ name: kind, initials, amount })),
  ];
}
