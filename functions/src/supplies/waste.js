import unionBy from 'lodash/unionBy.js';

import { sameValue } from '../../../domain/records/revisions.js';
import { stillCounts } from '../../../domain/records/voiding.js';
import { CONFIRM_WITHIN } from '../../../domain/supplies/ledger.js';
import { isAboutWaste, wasteConfirmedBy } from '../../../domain/supplies/witnesses.js';
import { findEntries } from './counts.js';

// An entry can take the partner of another that is two hours away, whose own partner may be an hour further.
const REACH = 2 * CONFIRM_WITHIN;

const findAround = async (unit, entry, span) =>
  unionBy([entry], await findEntries(unit, entry.orderId, entry.at - span, entry.at + span), 'id');

/** The field that the server keeps on waste and on a witness's record. */
export const judgeWaste = async (unit, entry) => ({
  confirmedBy: wasteConfirmedBy(entry, await findAround(unit, entry, REACH + CONFIRM_WITHIN)),
});

/** Judges again the waste and the witnesses' records that a new or voided one bears on. */
export async function judgeWasteAgain(unit, entry, annotate) {
  const [, ...others] = await findAround(unit, entry, REACH);

  for (const other of others.filter((one) => isAboutWaste(one) && stillCounts(one))) {
    const result = await judgeWaste(unit, other);

    if (!sameValue(result.confirmedBy, other.confirmedBy)) await annotate(unit, 'supplyEntries', other, result);
  }
}
