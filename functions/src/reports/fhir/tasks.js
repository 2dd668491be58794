import { taskTitle } from '../../tasks/reports/task-lines.js';
import { choiceTitle } from '../format.js';
import { notesOf } from './bundle.js';

const STATUS = { done: 'completed', refused: 'not-done', notNeeded: 'not-done' };

/** A Procedure for each task's result. It has only a day, because a worker may record a task long after doing it. */
export function taskResources({ taskResults, visits }, { resource, link, subject, authorOf }) {
  const present = new Set(visits.map(({ id }) => id));

  return taskResults.map((record) => {
    const status = STATUS[record.result] ?? 'entered-in-error';

    return resource('Procedure', record.id, {
      status,
      statusReason: status === 'not-done' ? { text: choiceTitle(record.result) } : null,
      code: { text: taskTitle(record) },
      subject,
      encounter: present.has(record.visitId) ? link('Encounter', record.visitId) : null,
      performedDateTime: record.day,
      recorder: authorOf(record),
      note: notesOf([record.notes]),
    });
  });
}
