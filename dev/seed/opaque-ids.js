import cloneDeepWith from 'lodash/cloneDeepWith.js';
import isPlainObject from 'lodash/isPlainObject.js';

import { stableId } from '#functions/import/stable-id.js';

import { demoClients } from './roster.js';

/** The id that the demo's client with this `key` has on the server. */
export const demoClientId = (key) => stableId('demo', key);

/**
 * The demo's code names each client by her first name, and each order by its drug. This swaps those for ids like a real
 * agency's, in values and keys alike, since the desk's addresses show ids.
 *
 * @param {{ collection: string, record: object }[]} documents
 */
export function withOpaqueIds(documents) {
  const orderIds = documents.filter(({ collection }) => collection === 'medOrders').map(({ record }) => record.id);
  const names = [...demoClients.map(({ key }) => key), ...orderIds];
  const name = new RegExp(`(?<![a-zA-Z])(${names.join('|')})(?![a-zA-Z])`, 'g');

  const swap = (value) =>
    cloneDeepWith(value, (part) => {
      // A text with a space is a sentence, in which a drug keeps its name.
      if (typeof part === 'string')
        return part.includes(' ') ? part : part.replace(name, (key) => stableId('demo', key));

      return isPlainObject(part) ? Object.fromEntries(swap(Object.entries(part))) : undefined;
    });

  return swap(documents);
}
