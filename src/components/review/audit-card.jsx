import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { ChangeCard } from '#src/components/records/change-card.jsx';
import { ChangeLines } from '#src/components/standing/change-lines.jsx';
import { useMayOpen, useOpenRecord } from '#src/records/use-open-record.js';
import { useAuditWords } from '#src/review/use-audit-words.js';

// One entry of the audit trail.
export function AuditCard({ entry }) {
  const { t } = useTranslation();
  const open = useOpenRecord();
  const mayOpen = useMayOpen();
  const { entity, subject, rejected } = entry;
  const { title, about, name, isTold } = useAuditWords()(entry);
  // A new record that a supervisor turned down has no screen to open. The card lists all of its values instead.
  const opens = subject && !rejected?.id && mayOpen(entity, subject);

  return (
    <ChangeCard about={about} change={isTold ? { ...entry, after: null } : entry} title={title}>
      {rejected ? <ChangeLines changes={rejected} label={t('standing:notApplied')} /> : null}
      {opens ? (
        <Row>
          <Button
            compact
            label={`${t('sync:open')}: ${name}`}
            title={t('sync:open')}
            variant="outline"
            onPress={() => open(entity, subject)}
          />
        </Row>
      ) : null}
    </ChangeCard>
  );
}
