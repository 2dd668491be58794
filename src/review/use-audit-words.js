import uniq from 'lodash/uniq.js';
import { useTranslation } from 'react-i18next';

import { useRecordsById } from '#src/hooks/use-record.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { usePlanAuditWords } from '#src/shifts/use-plan-audit-words.js';

import { useSubjectWords } from './use-subject-words.js';

/**
 * Puts an audit entry into words: a `title` that says what was done, what it was `about`, and a short `name` for its record. With
 * `isTold`, `about` has all that its fields would say.
 */
export function useAuditWords() {
  const { t } = useTranslation();
  const users = useRecordsById('users');
  const subjectWords = useSubjectWords();
  const planWords = usePlanAuditWords();

  return (entry) => {
    const { action, entity, clientId, subject, subjectId } = entry;
    // An export and a change to the agency are about no record, so they have no subject.
    const { title, what, when } = subjectWords(entity, subject ?? { clientId });
    const about = joinWithDots(uniq([subject?.authorName ?? users.get(subjectId)?.displayName, what, when]));
    const plan = planWords(entry);

    return {
      title: `${plan?.verb ?? t(`review:action.${action}`)}: ${title}`,
      about: plan?.lines.join('\n') || about,
      name: joinWithDots([title, about]),
      isTold: Boolean(plan),
    };
  };
}
