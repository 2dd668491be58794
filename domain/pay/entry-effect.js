import { DAY, FIRST_DAY, LAST_DAY } from '../calendar/days.js';
import { isClockedIn, visitLength } from '../visits/visit-span.js';
import { countedEntries, paidBetween, paidDays } from './paid-time.js';
import { LEAST_SLEEP, timeSlept } from './sleep.js';
import { lengthOf, spanOf } from './spans.js';

function whySleepIsPaid(entry, visit) {
  if (!entry.sleepAgreed) return 'notAgreed';
  if (timeSlept(entry) < LEAST_SLEEP) return 'tooLittle';
  if (visit && isClockedIn(visit)) return 'stillOpen';

  return visit && visitLength(visit) >= DAY ? 'beyondLimits' : 'shortVisit';
}

/**
 * What one entry does to its worker's pay, given her visits and entries around it. `ms` is the time that it adds, or for
 * sleep takes away. `alreadyPaid` is the rest of its time, which a visit or another entry pays. `cause` says why a sleep
 * takes nothing away, or is 'replaced' for travel that she confirmed again.
 */
export function entryEffect(entry, { visits, entries }, timezone) {
  const others = entries.filter(({ id }) => id !== entry.id);
  const counted = countedEntries([...others, entry]);
  const paidWith = (some) =>
    paidBetween(paidDays({ visits, entries: some }, timezone), { from: FIRST_DAY, to: LAST_DAY }).ms;
  const ms = paidWith(counted) - paidWith(counted.filter((other) => other !== entry));
  const visit = visits.find(({ id }) => id === entry.visitId);

  if (!counted.includes(entry)) return { ms: 0, alreadyPaid: 0, cause: 'replaced' };
  if (entry.timeType === 'sleep') return { ms, alreadyPaid: 0, cause: ms < 0 ? null : whySleepIsPaid(entry, visit) };

  return { ms, alreadyPaid: lengthOf([spanOf(entry)]) - ms, cause: null };
}
