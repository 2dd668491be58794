import sortBy from 'lodash/sortBy.js';

import { foldName } from '../typing/fold-text.js';

// People leave out apostrophes, spaces and hyphens, so "ohagan" must find O'Hagan and "vanzandt" Van Zandt.
const withoutSeparators = (name) => foldName(name).replace(/['. -]/g, '');

// Folds and sorts the roster once, so that each keystroke is only a scan.
export const indexRoster = (clients) =>
  sortBy(
    clients.map((client) => ({
      client,
      text: [client.lastName, client.firstName, client.recordNo ?? '', client.preferredName ?? '']
        .map(withoutSeparators)
        .join(' '),
    })),
    'text',
  );

// Every word typed must occur somewhere, so "vance, el" and "El Vance" both find Eleanor Vance.
export function searchRoster(index, search) {
  const words = search.split(/[\s,]+/).map(withoutSeparators);

  return index.filter(({ text }) => words.every((word) => text.includes(word))).map(({ client }) => client);
}

/** Whether a record other than `ownId` already has this value in `field`, ignoring case and accents. */
export const isTaken = (records, field, value, ownId) =>
  records.some((record) => record.id !== ownId && foldName(record[field]) === foldName(value ?? ''));
