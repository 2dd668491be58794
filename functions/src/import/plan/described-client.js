import uniqBy from 'lodash/uniqBy.js';

import { fullName } from '../../../../domain/clients/clients.js';
import { foldName } from '../../../../domain/typing/fold-text.js';
import { ImportProblem } from '../problems.js';
import { indexBy } from './index-by.js';

export const unpadded = ({ recordNo }) => foldName(recordNo).replace(/^0+/, '');

// A name's words in alphabetical order, so that "Pine, Ada M." and "Ada Pine" are one name.
const nameKey = (name) =>
  foldName(name)
    .replace(/[.']/g, '')
    .split(/[ ,-]+/)
    .filter((word) => !/^[a-z]?$/.test(word))
    .sort()
    .join(' ');

// A list may leave out a client's second given name.
const nameKeysOf = ({ firstName, lastName }) =>
  [firstName, firstName.split(' ')[0]].map((given) => nameKey(`${given} ${lastName}`));

/**
 * Gives a function that finds the record number of the one among `clients` whom a medication list describes. All that
 * the list says must fit her, or a mistyped number would give her someone else's medication.
 */
export function describedClientFinder(clients) {
  const withNumber = indexBy(clients, (client) => [unpadded(client)]);
  const withName = indexBy(clients, nameKeysOf);

  return (described) => {
    const { recordNo, dob } = described;
    const nameFor = (client) => nameKey(described.fullName ?? fullName({ ...client, ...described }));
    const near = recordNo ? withNumber(unpadded(described)) : withName(nameFor({}));
    const exact = near.filter((client) => recordNo && foldName(client.recordNo) === foldName(recordNo));
    const candidates = exact.length > 0 ? exact : near;
    const fitting = uniqBy(
      candidates.filter((client) => nameKeysOf(client).includes(nameFor(client)) && (!dob || dob === client.dob)),
      (client) => foldName(client.recordNo),
    );

    if (candidates.length === 0) throw new ImportProblem('unknownClient');
    if (fitting.length === 0)
      throw new ImportProblem('otherClient', { name: fullName(candidates[0]), value: candidates[0].recordNo });
    if (fitting.length > 1) throw new ImportProblem('ambiguousClient');

    return fitting[0].recordNo;
  };
}
