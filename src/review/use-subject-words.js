import { useRecordTitle } from '#src/components/records/use-record-title.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecordsById } from '#src/hooks/use-record.js';

export const joined = (parts) => parts.filter(Boolean).join(' · ');

/**
 * Puts a Subject (domain/record-subject.js) into words: a `title` such as "Dose · Eleanor Vance", `what` it was about,
 * such as the drug or a visit's program, and `when`.
 */
export function useSubjectWords() {
  const format = useFormat();
  const titleOf = useRecordTitle();
  const programs = useRecordsById('programs');

  function period({ at, until }) {
    if (!until) return format.dateTime(at);

    return `${format.dateTime(at)} – ${format.date(at) === format.date(until) ? format.time(until) : format.dateTime(until)}`;
  }

  return (entity, subject) => ({
    title: titleOf(entity, subject),
    what: subject.what ?? programs.get(subject.programId)?.name,
    when: subject.at && period(subject),
  });
}
