import uniq from 'lodash/uniq.js';
import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { ChangeCard } from '#src/components/records/change-card.jsx';
import { ChangeLines } from '#src/components/standing/change-lines.jsx';
import { useRecordsById } from '#src/hooks/use-record.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { useMayOpen, useOpenRecord } from '#src/records/use-open-record.js';
import { useSubjectWords } from '#src/review/use-subject-words.js';
import { usePlanAuditWords } from '#src/shifts/use-plan-audit-words.js';

// One entry of the audit trail. An export and a change to the agency are about no record, so they have no subject.
export function AuditCard({ entry }) {
  const { t } = useTranslation();
  const open = useOpenRecord();
  const mayOpen = useMayOpen();
  const { action, entity, clientId, subject, subjectId, rejected } = entry;
  const worker = useRecordsById('users').get(subjectId)?.displayName;
  const { title, what, when } = useSubjectWords()(entity, subject ?? { clientId });
  const about = joinWithDots(uniq([subject?.authorName ?? worker, what, when]));
  const plan = usePlanAuditWords(entry);
  // A new record that a supervisor turned down has no screen to open. The card lists all of its values instead.
  const opens = subject && !rejected?.id && mayOpen(entity, subject);

  return (
    <ChangeCard
      about={plan?.lines.join('\n') || about}
      change={plan ? { ...entry, after: null } : entry}
      title={`${plan?.verb ?? t(`review:action.${action}`)}: ${title}`}
    >
      {rejected ? <ChangeLines changes={rejected} label={t('standing:notApplied')} /> : null}
      {opens ? (
        <Row>
          <Button
            compact
            label={`${t('sync:open')}: ${joinWithDots([title, about])}`}
            title={t('sync:open')}
            variant="outline"
            onPress={() => open(entity, subject)}
          />
        </Row>
      ) : null}
    </ChangeCard>
  );
}
