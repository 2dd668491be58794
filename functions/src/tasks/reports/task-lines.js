import groupBy from 'lodash/groupBy.js';

import { addDays, DAY } from '../../../../domain/calendar/days.js';
import { TASK_RESULTS } from '../../../../domain/tasks/schemas.js';
import { resultsOfVisit } from '../../../../domain/tasks/visit-tasks.js';
import { LONGEST_VISIT, visitDaysFor, visitSpan } from '../../../../domain/visits/visit-span.js';
import { choiceTitle, formatChangedFields, formatDay, joinNonEmpty, labelled } from '../../reports/format.js';

// Twenty for each of the most visits that a packet takes.
const MOST_RESULTS = 30_000;

/** The results of every visit that began in a period, which may run on past its last day. */
export const taskResultsQuery = ({ from, to }) => ({
  entity: 'taskResults',
  days: visitDaysFor({ from, to: addDays(to, LONGEST_VISIT / DAY) }),
  maxRecords: MOST_RESULTS,
});

export const taskTitle = ({ taskType, taskName }) => (taskType === 'ownWords' ? taskName : choiceTitle(taskType));

export const resultsByVisit = (results) =>
  groupBy(
    results.filter(({ deleted }) => !deleted),
    'visitId',
  );

/** A visit's tasks for the audit packet, as [label, text]: a line for each result, then one for each task that has more to tell. */
export function taskLines({ visit, day }, results, clock) {
  const recorded = resultsOfVisit(visit, results);
  const { end } = visitSpan(visit);
  const nameOf = (one) => joinNonEmpty([taskTitle(one), one.day !== day && `(${formatDay(one.day)})`], ' ');
  const remarksOn = ({ notes, createdAt, history = [] }) => [
    notes,
    end && createdAt > end && `Recorded after the visit, on ${clock.long(createdAt)}`,
    ...history.map((change) =>
      joinNonEmpty([
        `Changed by ${change.authorName}`,
        clock.long(change.madeAt ?? change.at),
        ...formatChangedFields(change, clock),
        labelled('Reason', change.reason),
      ]),
    ),
  ];

  return [
    ...TASK_RESULTS.map((result) => [
      `Tasks ${choiceTitle(result).toLowerCase()}`,
      recorded
        .filter((one) => one.result === result)
        .map(nameOf)
        .join('; '),
    ]),
    ...recorded.map((one) => ['About a task', labelled(nameOf(one), joinNonEmpty(remarksOn(one), '\n'))]),
  ];
}
