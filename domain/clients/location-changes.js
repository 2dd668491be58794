import pick from 'lodash/pick.js';

import { changedFields, sameValue, valuesOf } from '../records/revisions.js';
import { inConflict } from '../records/verdict-kinds.js';
import { pastValuesAfter, setUpAsOf } from './past-set-up.js';
import { addressKey, hasPin, hasSamePin, SHARED_FIELDS } from './places.js';

/*
 * A new address or pin is either a move or a correction. After a move, earlier visits keep the place that they had. A correction
 * says that they were at the new address and pin all along, so their punches are checked again. A supervisor marks one by
 * setting `correctedAt` in the same edit. The server's `pinSetAt` is when a correction last set the pin.
 */

export const hasSameAddressAndPin = (one, other) => addressKey(one) === addressKey(other) && hasSamePin(one, other);

export const isFirstPin = (before, after) =>
  !hasPin(before) && hasPin(after) && addressKey(before) === addressKey(after);

export const correctsLocation = (before, after) =>
  !hasSameAddressAndPin(before, after) &&
  (isFirstPin(before, after) || !sameValue(before.correctedAt, after.correctedAt));

/** The `pastValues` and `pinSetAt` of a location after an edit that arrived at `at`, if it has any. */
export function locationPastAfter(before, after, at) {
  const corrected = hasSamePin(before, after)
    ? valuesOf(after, ['address'])
    : { ...valuesOf(after, SHARED_FIELDS), pinSetAt: at };
  const correct = (values) =>
    correctsLocation(before, after) && hasSameAddressAndPin(values, before) ? { ...values, ...corrected } : values;
  const asCorrected = { ...correct(before), pastValues: before.pastValues?.map(correct) };
  const kept = pick(asCorrected, 'pinSetAt');
  const pastValues = pastValuesAfter('locations', asCorrected, { ...after, ...kept }, at);

  return { ...kept, ...(pastValues.length > 0 && { pastValues }) };
}

/** The `place` of a visit that began at `start`. It has `pinSetAt` only if the pin was set after that. */
export function placeAt(location, start) {
  const then = setUpAsOf(location, start);

  return pick(then, 'label', SHARED_FIELDS, hasPin(then) && then.pinSetAt > start ? 'pinSetAt' : []);
}

/**
 * The `merge` of a location's row. Merging field by field could put one supervisor's pin at the other's new address, so
 * edits that changed different parts of the address and pin are a conflict. It has its author's address and pin whole, for the
 * same reason.
 */
export function mergeLocations({ item, current, changes }) {
  const wanted = valuesOf(item.record, ['address', 'lat', 'lng']);
  const seen = { ...wanted, ...pick(item.before, Object.keys(wanted)) };
  const [own, unseen] = [item.record, current].map((copy) => changedFields(copy, seen));

  return own.length > 0 && unseen.length > 0 && !sameValue(own, unseen) ? inConflict({ ...changes, ...wanted }) : null;
}
