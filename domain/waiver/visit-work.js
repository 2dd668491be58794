import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { MINUTE } from '../calendar/days.js';
import { countTrials } from '../goals/goal-rates.js';
import { isClockedIn, visitSpan } from '../visits/visit-span.js';

// The trials, by goal, and the doses that a visit's own worker recorded during it.
export function workDuring(visit, { goals, trials, doses }) {
  const { start, end } = visitSpan(visit);
  // A dose's time is in whole minutes, so one given just after the clock-in can read as just before it.
  const from = Math.floor(start / MINUTE) * MINUTE;
  const to = isClockedIn(visit) ? Infinity : (end ?? start);
  const during = (records, field) =>
    records.filter((record) => record.userId === visit.userId && record[field] >= from && record[field] <= to);
  const byGoal = groupBy(during(trials, 'at'), 'goalId');

  return {
    goals: sortBy(goals, 'createdAt').flatMap((goal) =>
      byGoal[goal.id] ? [{ goal, counts: countTrials(byGoal[goal.id]) }] : [],
    ),
    doses: sortBy(during(doses, 'givenAt'), 'givenAt').filter(({ voided }) => !voided),
  };
}
