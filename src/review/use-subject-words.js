import { useTranslation } from 'react-i18next';

import { eventLabel } from '#src/events/event-words.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { timeTypeLabel } from '#src/pay/pay-words.js';
import { readingLabel } from '#src/readings/reading-words.js';
import { useRecordTitle } from '#src/records/use-record-title.js';
import { taskLabel } from '#src/tasks/task-words.js';
import { useServiceName } from '#src/waiver/use-service-name.js';

import { useSubjectTimes } from './use-subject-times.js';

/**
 * Puts a Subject (domain/records/record-subject.js) into words: a `title` such as "Dose · Eleanor Vance", `what` it was about,
 * such as the drug or a visit's program, its `start`, and `when` it was, which for a visit includes its end.
 */
export function useSubjectWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const titleOf = useRecordTitle();
  const programs = useRecordsById('programs');
  const serviceNameOf = useServiceName();
  const timesOf = useSubjectTimes();

  return (entity, subject) => {
    const { what, clientId, programId, at, reading, gap } = subject;
    const measured = reading ? readingLabel(t, reading) : gap && t('common:format.days', { count: gap.days });
    const service = entity === 'waiverNotes' ? serviceNameOf({ clientId, serviceCode: what }) : null;
    const event = subject.eventType && eventLabel(t, subject);
    const shift = subject.shiftDay && !at ? format.day(subject.shiftDay) : null;

    return {
      title: titleOf(entity, subject),
      what:
        service ??
        measured ??
        event ??
        (subject.timeType && timeTypeLabel(t, subject.timeType)) ??
        (subject.task && taskLabel(subject.task)) ??
        shift ??
        what ??
        programs.get(programId)?.name,
      ...timesOf(subject),
    };
  };
}
