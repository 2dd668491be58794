import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import sortBy from 'lodash/sortBy.js';

import { sameValue } from '../records/revisions.js';

/**
 * A billing line as a file has it. Beside these it has the CLAIM_FIELDS, and the client's and workers' names.
 *
 * @typedef {object} FileLine
 * @property {string} id Its BillingLine's.
 * @property {string} clientId
 * @property {string} day
 * @property {string[]} visitIds
 * @property {'new' | 'add' | 'replace' | 'void'} action All but 'new' are rebilling. With 'add', its units come from an
 *   exported line, as when a visit has moved to another day or group size.
 * @property {object} [before] The CLAIM_FIELDS as last exported, with that file's `fileNo`.
 * @property {string[]} [heldBy] The problems that keep it out of every file.
 */

// What a payer is told. A correction that changes none of these needs no rebilling.
const CLAIM_FIELDS = ['serviceCode', 'modifiers', 'units', 'payer', 'authorizationNo', 'waiverId'];

const claimOf = (line) => pick(line, CLAIM_FIELDS);

const beforeOf = (line) => ({ ...claimOf(line), fileNo: line.fileNo });

/** What payers have now, by line id: the newest export of each line, unless that voided it. */
export const standingLines = (exported) => pickBy(keyBy(sortBy(exported, 'fileNo'), 'id'), 'units');

/** @returns {FileLine[]} What must be sent for payers to have `lines` from the day `from` on, in place of the `standing` ones. */
export function linesToSend(lines, standing, from) {
  const current = keyBy(lines, 'id');
  const sent = Object.values(standing);
  const sentVisits = new Set(sent.flatMap(({ clientId, visitIds }) => visitIds.map((id) => id + clientId)));

  const changed = lines.flatMap((line) => {
    const before = standing[line.id];

    if (!before)
      return { ...line, action: line.visitIds.some((id) => sentVisits.has(id + line.clientId)) ? 'add' : 'new' };

    return sameValue(claimOf(line), claimOf(before)) ? [] : { ...line, action: 'replace', before: beforeOf(before) };
  });
  const vanished = sent
    .filter(({ id, day }) => day >= from && !current[id])
    .map((line) => ({ ...line, units: 0, minutes: 0, action: 'void', before: beforeOf(line) }));

  return [...changed, ...vanished];
}

export const isRebilling = ({ action }) => action !== 'new';

export const isClean = ({ heldBy }) => heldBy.length === 0;
