const SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;
const INITIAL = /^\p{L}\.?$/u;

const isSuffix = (word) => SUFFIX.test(word);

/**
 * Whether a name without a comma, in this column, has the first name first. That cannot be assumed where the heading
 * or another name of the column puts the last name first.
 */
export const putsFirstNameFirst = (heading, names) =>
  !/last.*first|apellido.*nombre/i.test(heading) && !names.some((name) => splitName(name, { firstNameFirst: false }));

/**
 * Splits "Pine, Ada" or "Ada Pine" into { firstName, lastName }. It gives undefined for a name such as "Ana María
 * López", whose middle word could belong to either.
 */
export function splitName(name, { firstNameFirst }) {
  const pieces = name.split(/ ?, ?/).filter(Boolean);
  const parts = pieces.filter((piece) => !isSuffix(piece));

  if (parts.length === 2) return { firstName: parts[1], lastName: [parts[0], ...pieces.filter(isSuffix)].join(' ') };
  if (parts.length !== 1 || !firstNameFirst) return undefined;

  const words = pieces.join(' ').split(' ');
  const last = words.findLastIndex((word) => !isSuffix(word));

  if (last < 1 || !words.slice(1, last).every((word) => INITIAL.test(word))) return undefined;

  return { firstName: words.slice(0, last).join(' '), lastName: words.slice(last).join(' ') };
}
