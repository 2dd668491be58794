import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';

import { awaitsSubject } from '#functions/sign-in/accounts.js';

// The old server may be gone, so its issuer is taken to be the one that most of the active team has. Others are from a server
// that the agency left earlier.
function usualIssuer(members) {
  const counts = countBy(
    members.filter(({ active, sub }) => active && sub),
    'issuer',
  );

  return maxBy(Object.keys(counts), (issuer) => counts[issuer]);
}

/**
 * The members whose `issuer` changes when their agency changes servers, each with her new one.
 *
 * @param {object[]} members
 * @param {object} move
 * @param {'same'|'new'} move.accounts Whether the new server has the old one's subjects and FHIR ids.
 * @param {object} move.from The sign-in settings before.
 * @param {object} move.to The sign-in settings after.
 * @param {string} move.issuer The issuer in the new server's tokens.
 */
export function moveAccounts(members, { accounts, from, to, issuer }) {
  const oldIssuer = usualIssuer(members);

  function issuerOf(member) {
    if (member.sub) return accounts === 'same' && member.issuer === oldIssuer ? issuer : member.issuer;
    // A member who is known only by her `fhirUser` is tied to the server that the agency leaves, and freed if it goes back.
    if (awaitsSubject(member)) return accounts === 'new' ? (from.fhirBaseUrl ?? from.issuer) : member.issuer;

    return member.issuer === to.fhirBaseUrl ? null : member.issuer;
  }

  return members.flatMap((member) =>
    issuerOf(member) === member.issuer ? [] : { ...member, issuer: issuerOf(member) },
  );
}
