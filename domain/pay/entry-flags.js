import { DAY, HOUR, MINUTE } from '../calendar/days.js';
import { LEAST_SLEEP, timeSlept } from './sleep.js';
import { spanOf } from './spans.js';

const USUAL_LENGTH = { travel: 90 * MINUTE, meeting: 3 * HOUR, training: 8 * HOUR };
const USUAL_MILES = 60;
const FASTEST_MPH = 80;
// Miles that are believed however short the time, since she may have clocked out on the way.
const FEW_MILES = 10;
const USUAL_DELAY = 7 * DAY;

/**
 * What is unusual about a time entry. It is paid meanwhile, and a supervisor sees it in Review. `visit` is the one that
 * it names.
 */
export function entryFlags(entry, visit) {
  if (entry.voided) return [];

  const { timeType, userId, miles, firstReceivedAt, enteredBy } = entry;
  const { start, end } = spanOf(entry);
  const history = entry.history ?? [];
  const ownEdits = history.filter((edit) => edit.userId === userId);
  const isTravel = timeType === 'travel';
  const hasVisit = Boolean(visit) && !visit.deleted;
  const raised = {
    longEntry: end - start > USUAL_LENGTH[timeType],
    manyMiles: miles > USUAL_MILES || (isTravel && miles > Math.max(FEW_MILES, ((end - start) / HOUR) * FASTEST_MPH)),
    noVisit: !hasVisit && (timeType === 'clientMiles' || (isTravel && (end > start || miles > 0))),
    shortSleep: timeType === 'sleep' && entry.sleepAgreed && timeSlept(entry) < LEAST_SLEEP,
    lateEntry: (ownEdits.at(-1)?.at ?? (enteredBy ? end : firstReceivedAt)) > end + USUAL_DELAY,
    changedAgain: history.at(-1)?.userId === userId && (Boolean(enteredBy) || ownEdits.length < history.length),
  };

  return Object.keys(raised).filter((flag) => raised[flag]);
}
