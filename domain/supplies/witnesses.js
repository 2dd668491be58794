import sortBy from 'lodash/sortBy.js';

import { sameUnit } from '../medications/dose-amounts.js';
import { stillCounts } from '../records/voiding.js';
import { CONFIRM_WITHIN } from './ledger.js';

/** Whether an entry is waste or a witness's record of it. */
export const isAboutWaste = ({ entryType }) => entryType === 'wasted' || entryType === 'witnessed';

const gapOf = ({ wasted, witnessed }) => Math.abs(wasted.at - witnessed.at);

const agree = ({ wasted, witnessed }) =>
  wasted.userId !== witnessed.userId &&
  wasted.orderId === witnessed.orderId &&
  wasted.quantity === witnessed.quantity &&
  sameUnit(wasted.unit, witnessed.unit);

// One witness's record stands for one waste, the nearest in time that she has not witnessed yet.
function pairsIn(entries) {
  const ofType = (type) => entries.filter((entry) => entry.entryType === type && stillCounts(entry));
  const witnessings = ofType('witnessed');
  const possible = ofType('wasted')
    .flatMap((wasted) => witnessings.map((witnessed) => ({ wasted, witnessed })))
    .filter((pair) => gapOf(pair) <= CONFIRM_WITHIN && agree(pair));

  return sortBy(possible, gapOf, 'wasted.id', 'witnessed.id').reduce((pairs, pair) => {
    const clashes = ({ wasted, witnessed }) =>
      witnessed === pair.witnessed || (wasted === pair.wasted && witnessed.userId === pair.witnessed.userId);

    return pairs.some(clashes) ? pairs : [...pairs, pair];
  }, []);
}

/**
 * The names of the other people whose `entries` bear out this one: the witnesses of waste, or the worker whose waste a witness
 * saw. Neither record names the other, so two phones without a signal can each make theirs.
 */
export const wasteConfirmedBy = ({ id }, entries) =>
  pairsIn(entries).flatMap(({ wasted, witnessed }) => {
    if (wasted.id === id) return witnessed.authorName;

    return witnessed.id === id ? wasted.authorName : [];
  });
