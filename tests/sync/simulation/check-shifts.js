// Checks the server's schedule: its past, its answers to replies and its "No clock-in" items.
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import max from 'lodash/max.js';
import omit from 'lodash/omit.js';
import uniq from 'lodash/uniq.js';

import { shiftIdOfReply } from '#domain/shifts/replies.js';
import { patternIdOf } from '#domain/shifts/shift-ids.js';
import { visitsByShift } from '#domain/shifts/shift-visits.js';
import { shiftsBetween } from '#domain/shifts/shifts.js';

const written = (writes, name) => writes.filter(({ entity }) => entity === name);

// Each transaction that stored a plan or a reply, with its time and the shifts of their patterns before and after it, by id.
function scheduleChanges({ log, first, days, timezone }) {
  const plans = keyBy(first.shiftPlans, 'id');

  return log.flatMap((writes) => {
    const [planWrites, replyWrites] = ['shiftPlans', 'shiftReplies'].map((name) => written(writes, name));
    const records = [...planWrites, ...replyWrites].map(({ after }) => after);
    const patternIds = records.map(patternIdOf);
    const bearing = () => Object.values(plans).filter((plan) => patternIds.includes(patternIdOf(plan)));
    const shifts = () => keyBy(shiftsBetween(bearing(), days, timezone), 'id');

    if (records.length === 0) return [];

    const before = shifts();

    for (const { after } of planWrites) plans[after.id] = after;

    return { at: max(records.map(({ receivedAt }) => receivedAt)), before, after: shifts(), planWrites, replyWrites };
  });
}

// A house's shift names any present resident.
const termsOf = (shift) => (shift?.placeId ? omit(shift, 'clientId', 'locationId') : shift);

function endedShifts({ at, before, after }, count) {
  const ended = [before, after].flatMap(Object.values).filter(({ endAt }) => endAt < at);
  const ids = uniq(ended.map(({ id }) => id));

  count('checked: ended shift', ids.length);

  return ids.filter((id) => !isEqual(termsOf(before[id]), termsOf(after[id]))).map((id) => `PAST CHANGED: ${id}`);
}

// Whether a reply's answer is true of its shift as that was, and as it then is.
function isRightAnswer({ replyType, outcome, userId, startAt, endAt }, was, is, at) {
  const [had, has] = [was, is].map((shift) => (shift && !shift.cancelled ? shift.workerId : undefined));

  if (replyType === 'cannotCome') return outcome === 'opened' ? had === userId && has === null : has === had;
  if (outcome === 'assigned') return (had === null || had === userId) && has === userId;

  const isAsSheSaw = had === null && at < was.endAt && was.startAt === startAt && was.endAt === endAt;
  // 'gone' is also the answer to a worker who has lost the client.
  const fitting = had ? ['taken', 'gone'] : ['gone', 'busy', ...(isAsSheSaw ? [] : ['ended', 'changed'])];

  return has === had && fitting.includes(outcome);
}

function answers({ at, before, after, planWrites, replyWrites }, count) {
  const arrived = replyWrites.filter((write) => !write.before).map((write) => write.after);
  const planned = planWrites.filter((write) => !write.before || write.before.voided !== write.after.voided);
  // Where one push had several things to say about a pattern, the shifts between them are not known.
  const isAlone = (reply) =>
    [...arrived, ...planned.map((write) => write.after)].every(
      (other) => other === reply || other.id === reply.planId || patternIdOf(other) !== reply.patternId,
    );

  return arrived.filter(isAlone).flatMap((reply) => {
    const id = shiftIdOfReply(reply);

    count(`checked: reply ${reply.outcome}`);

    return isRightAnswer(reply, before[id], after[id], at) ? [] : [`WRONG ANSWER: ${reply.outcome} to ${reply.id}`];
  });
}

function noClockIns({ server, sweptShifts: swept, days, timezone }, count) {
  const shifts = shiftsBetween(server.shiftPlans, days, timezone);
  const served = visitsByShift(shifts, server.visits, new Map(server.locations.map((one) => [one.id, one])));
  const overdue = shifts.filter(
    ({ startAt, cancelled }) => !cancelled && startAt >= swept.since && startAt < swept.until,
  );
  const unserved = overdue.filter(({ id }) => !served.has(id)).map(({ id }) => `noClockIn_${id}`);
  const raised = server.alerts
    .filter(({ id, status, missed }) => id.startsWith('noClockIn_') && (status === 'open' || missed))
    .map(({ id }) => id);

  count('checked: shift without a clock-in', unserved.length);
  count('checked: shift with a clock-in', overdue.length - unserved.length);

  return [
    ...unserved.filter((id) => !raised.includes(id)).map((id) => `NO-SHOW NOT IN REVIEW: ${id}`),
    ...raised.filter((id) => !unserved.includes(id)).map((id) => `NO NO-SHOW, YET IN REVIEW: ${id}`),
  ];
}

export const checkShifts = ({ count }, facts) => [
  ...scheduleChanges(facts).flatMap((change) => [...endedShifts(change, count), ...answers(change, count)]),
  ...noClockIns(facts, count),
];
