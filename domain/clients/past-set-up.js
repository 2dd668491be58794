import { addDays } from '../calendar/days.js';
import { changedFields, valuesOf } from '../records/revisions.js';

/*
 * A visit is judged and reported by the set-up in force when it happened, however late it reaches the server. For that
 * the server keeps earlier values, oldest first:
 *
 *   pastValues    on a program or location: its DATED_FIELDS, and `until`, the instant at which they were replaced
 *   pastWaivers   on a client: her WAIVER_FIELDS, and `until`, the first day of the next waiver
 *
 * A new waiver ID on its own corrects a typing mistake, but it may be the first half of a renewal. So the last of `pastWaivers`
 * can have a `renamedOn` day in place of `until`. It covers no day unless new dates follow within RENEWAL_DAYS.
 */
const DATED_FIELDS = {
  programs: ['rounding', 'signaturesFrom', 'serviceCodes'],
  locations: ['label', 'address', 'lat', 'lng', 'radiusM', 'pinSetAt'],
};

export const WAIVER_FIELDS = ['waiverType', 'waiverId', 'waiverStart', 'waiverEnd'];

const RENEWAL_DAYS = 14;

/** A program or location with the values that it had at the instant `at`. */
export const setUpAsOf = (record, at) => record && { ...record, ...record.pastValues?.find(({ until }) => at < until) };

// The `pastValues` of a program or location after an edit that took effect at `at`.
export function pastValuesAfter(entity, before, after, at) {
  const past = before.pastValues ?? [];
  const values = valuesOf(before, DATED_FIELDS[entity]);

  return changedFields(after, values).length > 0 ? [...past, { ...values, until: at }] : past;
}

/** The waiver that a client had on `day`. The day may still lie outside that waiver's dates. */
export const waiverOn = (client, day) =>
  valuesOf(client.pastWaivers?.find(({ until }) => day < until) ?? client, WAIVER_FIELDS);

const isRenamed = (before, after) =>
  ['waiverType', 'waiverId'].some((field) => before[field] && before[field] !== after[field]);

// The day from which an edit replaces the client's waiver with a new waiver, or null if the edit is only a correction.
function replacedFrom(before, after, today) {
  const isLater = (field) => Boolean(before[field] && after[field]) && after[field] > before[field];
  const renamed = isRenamed(before, after);
  const startsLater = Boolean(after.waiverStart) && after.waiverStart > (before.waiverStart ?? '');
  const follows = Boolean(before.waiverEnd) && after.waiverStart >= before.waiverEnd;

  if (startsLater && (renamed || follows || isLater('waiverEnd'))) return after.waiverStart;
  if (renamed && isLater('waiverEnd')) return addDays(before.waiverEnd, 1);

  return renamed && !after.waiverStart ? today : null;
}

// Correcting the present waiver's start also moves the day on which the waiver before it ended. A start that is moved
// back to or before an earlier waiver's start drops that waiver, which undoes a mistaken renewal.
function withStartCorrected(past, before, { waiverStart: start }) {
  if (!start || start === before.waiverStart) return past;

  return past
    .filter(({ waiverStart }) => !waiverStart || waiverStart < start)
    .map((waiver) =>
      waiver.until > start || waiver.until === before.waiverStart ? { ...waiver, until: start } : waiver,
    );
}

// The waivers that a client had before her present one.
export const earlierWaivers = ({ pastWaivers = [] }) => pastWaivers.filter(({ until }) => until);

// A client's `pastWaivers` after an edit made on `today`.
export function pastWaiversAfter(before, after, today) {
  const past = earlierWaivers(before);
  const renamed = before.pastWaivers?.find(({ renamedOn }) => renamedOn && today <= addDays(renamedOn, RENEWAL_DAYS));
  const keepsEnd = Boolean(after.waiverEnd) && after.waiverEnd === before.waiverEnd;
  const old = renamed && !isRenamed(before, after) && !keepsEnd ? renamed : before;
  const until = replacedFrom(old, after, today);

  if (until) return [...past, { ...valuesOf(old, WAIVER_FIELDS), until }];

  const remembered =
    renamed ?? (isRenamed(before, after) ? { ...valuesOf(before, WAIVER_FIELDS), renamedOn: today } : []);

  return withStartCorrected(past, before, after).concat(remembered);
}
