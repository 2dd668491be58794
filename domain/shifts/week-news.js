import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import sortBy from 'lodash/sortBy.js';

import { isHers } from './my-week.js';
import { latestReplies } from './replies.js';

/**
 * A worker's week as she last saw it. Only her phone keeps this.
 *
 * @typedef {object} SeenWeek
 * @property {string} to The last day that it covers.
 * @property {Record<string, object>} shifts The shifts that she was to work, by id.
 * @property {string[]} replyIds The replies whose answers she had.
 */

/**
 * One thing to point out to her.
 *
 * @typedef {object} WeekNews
 * @property {string} id The shift's.
 * @property {'added'|'changed'|'cancelled'|'moved'|'removed'|'answered'} kind 'answered' is the server's answer to her offer.
 * @property {object} shift Its day, times and client, as they are or last were.
 * @property {object} [was] For 'changed', the shift as she saw it.
 * @property {string} [movedTo] For 'moved', the id of her shift on the new day.
 * @property {string} [outcome] For 'answered'.
 */

const kept = (shift) =>
  pick(shift, 'id', 'day', 'startAt', 'endAt', 'clientId', 'placeId', 'locationId', 'serviceCode');

// A house's shift names another resident when one leaves, which changes nothing for the worker.
const termsOf = ({ startAt, endAt, serviceCode, placeId, locationId }) => [
  startAt,
  endAt,
  serviceCode,
  placeId ?? locationId,
];

/** @returns {SeenWeek} */
export const seenWeekOf = ({ shifts, replies, to }) => ({
  to,
  shifts: keyBy(shifts.filter(isHers).map(kept), 'id'),
  replyIds: replies.filter(({ outcome }) => outcome).map(({ id }) => id),
});

/**
 * `seen` with what needs no pointing out: the days that have since come into view, and her own call-outs. A phone's first
 * sight of her week is no change either.
 */
export function keptUp(seen, week, now) {
  const present = seenWeekOf(week);

  if (!seen) return present;

  const calledOut = new Set(week.shifts.filter(({ state }) => state === 'calledOut').map(({ id }) => id));
  const shifts = {
    ...pickBy(seen.shifts, ({ id, day, endAt }) => endAt > now && day <= week.to && !calledOut.has(id)),
    ...pickBy(present.shifts, ({ day }) => day > seen.to),
  };

  return { ...seen, to: week.to, shifts };
}

function lossOf({ cancelled, movedTo, movedFromHer } = {}) {
  if (!cancelled || movedFromHer) return { kind: 'removed' };

  return movedTo ? { kind: 'moved', movedTo } : { kind: 'cancelled' };
}

function changeOf(was, shift) {
  if (!shift || !isHers(shift)) return was && { ...lossOf(shift), shift: was };
  if (!was) return { kind: 'added', shift };

  return isEqual(termsOf(was), termsOf(shift)) ? null : { kind: 'changed', shift, was };
}

/**
 * What has changed in the shifts that she has yet to work, since she last saw her week.
 *
 * @param {SeenWeek} seen As `keptUp` gives it.
 * @param {{ shifts: import('./my-week.js').MyShift[], replies: object[] }} week
 * @returns {WeekNews[]} In time order, one for each shift at most.
 */
export function weekNews(seen, { shifts, replies }, now) {
  const byId = keyBy(shifts, 'id');
  const latest = latestReplies(replies);

  function newsOf(id) {
    const [shift, reply] = [byId[id], latest[id]];
    const isNewAnswer = reply?.replyType === 'offer' && !seen.replyIds.includes(reply.id);

    if (shift?.state === 'worked' || (reply && !reply.outcome)) return null;
    // An answer that a later change has overtaken would mislead her.
    if (isNewAnswer && (reply.outcome === 'assigned') === (shift?.state === 'planned'))
      return { id, kind: 'answered', outcome: reply.outcome, shift: shift ?? reply };

    const change = changeOf(seen.shifts[id], shift);

    return change && { id, ...change };
  }

  const news = Object.keys({ ...seen.shifts, ...byId, ...latest }).map(newsOf);

  return sortBy(
    news.filter((one) => one && one.shift.endAt > now),
    'shift.startAt',
  );
}
