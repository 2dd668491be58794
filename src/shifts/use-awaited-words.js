import { useTranslation } from 'react-i18next';

import { subjectOfItem } from '#domain/review/item-subject.js';
import { useSubjectTimes } from '#src/review/use-subject-times.js';

/** Puts the alert of a shift without a clock-in into words: its `client` or house, its `worker`, and `when` it was planned. */
export function useAwaitedWords() {
  const { t } = useTranslation();
  const timesOf = useSubjectTimes();

  return (item) => ({
    client: item.record.clientName,
    worker: item.authorName ?? t('missed:openShift'),
    when: timesOf(subjectOfItem(item)).when,
  });
}
