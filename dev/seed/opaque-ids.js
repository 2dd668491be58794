import cloneDeepWith from 'lodash/cloneDeepWith.js';
import isPlainObject from 'lodash/isPlainObject.js';

import { stableId } from '#functions/import/stable-id.js';

import { demoClients } from './roster.js';

const CLIENT_KEY = new RegExp(`(?<![a-zA-Z])(${demoClients.map(({ key }) => key).join('|')})(?![a-zA-Z])`, 'g');

/** The id that the demo's client with this `key` has on the server. */
export const demoClientId = (key) => stableId('demo', key);

/**
 * The demo's code names each client by her first name. This swaps those for ids like a real agency's, in values and keys
 * alike, since the desk's addresses show ids.
 */
export const withOpaqueIds = (value) =>
  cloneDeepWith(value, (part) => {
    if (typeof part === 'string') return part.replace(CLIENT_KEY, (key) => demoClientId(key));

    return isPlainObject(part) ? Object.fromEntries(withOpaqueIds(Object.entries(part))) : undefined;
  });
