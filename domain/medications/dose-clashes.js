import uniqBy from 'lodash/uniqBy.js';

import { stillCounts } from '../records/voiding.js';
import { nurseHoldOn } from './dose-checks.js';
import { entriesOfSameDose } from './double-doses.js';
import { wasGiven } from './slot-status.js';

/**
 * Records of one dose that repeat or contradict each other, so that their authors must be told.
 *
 * @typedef {object} DoseClash
 * @property {'doubleDose' | 'givenAgainstNurse' | 'recordedTwice'} kind
 * @property {object} entry The worker's own entry, or else the one that says that the dose was given.
 * @property {object[]} records All that are involved, a "not given" record included.
 */

function clashOn(entry, { orders, entries, omissions }) {
  const order = orders.find(({ id }) => id === entry.orderId) ?? { versions: [] };
  const records = [entry, ...entriesOfSameDose(entry, order, entries)].filter(stillCounts);
  const given = records.filter(wasGiven);
  const omission = nurseHoldOn(entry, omissions);

  if (given.length > 1) return { kind: 'doubleDose', entry, records };
  if (given.length > 0 && omission) return { kind: 'givenAgainstNurse', entry, records: [...records, omission] };

  return entry.slotId && uniqBy(records, 'userId').length > 1 ? { kind: 'recordedTwice', entry, records } : [];
}

/** @returns {DoseClash[]} The clashes that one worker's records are part of. */
export function clashesOf(userId, known) {
  const isOwn = (record) => record.userId === userId && stillCounts(record);
  const ownOmittedSlotIds = new Set(known.omissions.filter(isOwn).map(({ slotId }) => slotId));
  const clashes = [
    ...known.entries.filter(isOwn),
    ...known.entries.filter((one) => ownOmittedSlotIds.has(one.slotId) && wasGiven(one)),
  ]
    .flatMap((entry) => clashOn(entry, known))
    .filter(({ records }) => records.some(isOwn));

  return uniqBy(clashes, ({ records }) => String(records.map(({ id }) => id).sort()));
}
